import { isDeepStrictEqual } from 'node:util';
import { PAGE_SIZE } from '@rotaloom/core/contract/pagination';
import type {
  RepricedAssignment,
  Repricing,
  RepricingScope,
} from '@rotaloom/core/contract/repricing';
import {
  isBelowMinimumWage,
  listJobAndDescendants,
} from '@rotaloom/core/rules/jobTree';
import { sumMoney, ZERO_MONEY } from '@rotaloom/core/rules/money';
import {
  getCurrentTerms,
  toSnapshot,
  type AssignmentSnapshot,
  type PayTerms,
  type Pricing,
} from '@rotaloom/core/rules/payTerms';
import { calculateCosting } from '@rotaloom/core/rules/shiftCost';
import type { MemberContext } from '../../platform/actions/context';
import { assertRecordsExist } from '../../platform/actions/records';
import { matchAnyId } from '../../platform/database/bulk';
import { countRows } from '../../platform/database/pagination';
import { ConflictError } from '../../platform/errors';
import { loadPricing } from '../pricing/loadPricing';
import { buildLocationFilter } from '../timesheets/queries';
import {
  getAcceptedTerms,
  matchPeriod,
  selectAcceptedRows,
  type TimesheetRow,
  type TimesheetSelect,
} from '../timesheets/rows';

const MAX_ASSIGNMENT_COUNT = 50_000;
const STREAM_CHUNK_SIZE = 500;

export interface PriceChange
  extends
    RepricedAssignment,
    Pick<TimesheetRow, 'memberId' | 'shiftId' | 'locationId'> {
  snapshot: AssignmentSnapshot;
  /** False when only the client's charge changes, which the worker must not learn of. */
  affectsPay: boolean;
}

/** The current rates, and a query for the accepted assignments in `scope`. */
export async function resolveScope(
  context: MemberContext,
  { jobId, locationId, ...period }: RepricingScope,
): Promise<{ pricing: Pricing; query: TimesheetSelect<TimesheetRow> }> {
  if (jobId) await assertRecordsExist(context, 'jobs', [jobId]);
  const pricing = await loadPricing(context);
  let query = selectAcceptedRows(context)
    .where(matchPeriod(period))
    .where(await buildLocationFilter(context, locationId))
    .where((eb) => eb('payRunId', 'is', null).or('chargeRunId', 'is', null));
  if (jobId) {
    const jobIds = listJobAndDescendants(pricing.jobTree, jobId).map(
      (job) => job.id,
    );
    query = query.where(matchAnyId('shifts.jobId', jobIds));
  }
  if ((await countRows(context.db, query)) > MAX_ASSIGNMENT_COUNT) {
    throw new ConflictError(
      'too_many_assignments',
      'That is too many shifts to reprice at once. Choose fewer days, one job or one location.',
    );
  }
  return { pricing, query };
}

/** Paid hours keep their pay terms, but take a charge rate until they are charged. */
function getNewTerms(pricing: Pricing, row: TimesheetRow): PayTerms | null {
  const terms = getCurrentTerms(pricing, row);
  if (!terms || row.payRunId === null) return terms;
  return { ...getAcceptedTerms(row), charge: terms.charge };
}

function findPriceChange(
  pricing: Pricing,
  row: TimesheetRow,
): PriceChange | null {
  const oldTerms = getAcceptedTerms(row);
  const newTerms = getNewTerms(pricing, row);
  if (!newTerms) return null;
  const before = calculateCosting(oldTerms, row);
  const after = calculateCosting(newTerms, row);
  const snapshot = toSnapshot(newTerms, row.date);
  // An uplift outside the current times still prices an overrun or a later correction.
  const affectsPay =
    before.cost !== after.cost ||
    !isDeepStrictEqual(oldTerms.uplifts, getAcceptedTerms(snapshot).uplifts) ||
    Number(oldTerms.overtimeMultiplier) !== Number(newTerms.overtimeMultiplier);
  const affectsCharge =
    before.charge !== after.charge ||
    oldTerms.charge?.clientId !== newTerms.charge?.clientId;
  if (!affectsPay && !affectsCharge) return null;
  const { id, memberId, shiftId, locationId, displayName, jobName, date } = row;
  return {
    id,
    memberId,
    shiftId,
    locationId,
    displayName,
    jobName,
    date,
    snapshot,
    affectsPay,
    payBefore: before.cost,
    payAfter: after.cost,
    chargeBefore: before.charge ?? ZERO_MONEY,
    chargeAfter: after.charge ?? ZERO_MONEY,
  };
}

/** Earliest first. The rows are streamed, so only those that change are held in memory. */
export async function listPriceChanges(
  pricing: Pricing,
  query: TimesheetSelect<TimesheetRow>,
): Promise<PriceChange[]> {
  const rows = query.orderBy('assignments.start').stream(STREAM_CHUNK_SIZE);
  const changes: PriceChange[] = [];
  for await (const row of rows) {
    const change = findPriceChange(pricing, row);
    if (change) changes.push(change);
  }
  return changes;
}

export function summariseChanges(
  { organisation }: MemberContext,
  changes: readonly PriceChange[],
): Repricing {
  const payChanges = changes.filter((change) => change.affectsPay);

  return {
    assignmentCount: changes.length,
    workerCount: new Set(payChanges.map((change) => change.memberId)).size,
    belowMinimumWageCount: payChanges.filter(({ snapshot }) =>
      isBelowMinimumWage(getAcceptedTerms(snapshot), organisation.minimumWage),
    ).length,
    payBefore: sumMoney(changes.map((change) => change.payBefore)),
    payAfter: sumMoney(changes.map((change) => change.payAfter)),
    chargeBefore: sumMoney(changes.map((change) => change.chargeBefore)),
    chargeAfter: sumMoney(changes.map((change) => change.chargeAfter)),
    sample: changes.slice(0, PAGE_SIZE),
  };
}

export async function previewRepricing(
  context: MemberContext,
  scope: RepricingScope,
): Promise<Repricing> {
  const { pricing, query } = await resolveScope(context, scope);
  return summariseChanges(context, await listPriceChanges(pricing, query));
}
