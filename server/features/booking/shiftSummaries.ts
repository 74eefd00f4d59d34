import { indexById, removeDuplicates } from '@rotaloom/core/collections';
import type { AssignmentWithShift } from '@rotaloom/core/contract/assignments';
import type { PayTerms } from '@rotaloom/core/rules/payTerms';
import { priceWork, type WorkPeriod } from '@rotaloom/core/rules/pricing';
import { compareByStart } from '@rotaloom/core/rules/time';
import { describeInterval } from '@rotaloom/core/text/messageFormat';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type {
  MemberContext,
  QueryContext,
} from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  prepareOrganisationQuery,
  selectTimeZone,
  type QueryScope,
} from '../../platform/actions/organisationQuery';
import type { Placeholders } from '../../platform/database/preparedQuery';
import type {
  DB,
  RotaStatus,
  Shifts,
} from '../../platform/database/schema.generated';
import { NotFoundError } from '../../platform/errors';

export interface ShiftSummary extends Selectable<Shifts> {
  rotaStatus: RotaStatus;
  jobName: string;
  locationName: string;
  addressText: string;
  /** The location's, or else the organisation's. */
  timeZone: string;
}

export function selectShiftSummaries({
  db,
  orgId,
  organisation,
}: QueryScope): SelectQueryBuilder<
  DB,
  'shifts' | 'rotas' | 'jobs' | 'locations',
  ShiftSummary
> {
  return db
    .selectFrom('shifts')
    .innerJoin('rotas', (join) =>
      join
        .on('rotas.orgId', '=', orgId)
        .onRef('rotas.id', '=', 'shifts.rotaId'),
    )
    .innerJoin('jobs', (join) =>
      join.on('jobs.orgId', '=', orgId).onRef('jobs.id', '=', 'shifts.jobId'),
    )
    .innerJoin('locations', (join) =>
      join
        .on('locations.orgId', '=', orgId)
        .onRef('locations.id', '=', 'shifts.locationId'),
    )
    .selectAll('shifts')
    .select([
      'rotas.status as rotaStatus',
      'jobs.name as jobName',
      'locations.name as locationName',
      'locations.addressText',
      selectTimeZone(organisation).as('timeZone'),
    ])
    .where('shifts.orgId', '=', orgId);
}

export async function loadShiftSummaries(
  context: QueryContext,
  shiftIds: readonly string[],
): Promise<Map<string, ShiftSummary>> {
  if (shiftIds.length === 0) return new Map();
  return indexById(
    await selectShiftSummaries(context)
      .where(matchAnyId('shifts.id', removeDuplicates(shiftIds)))
      .execute(),
  );
}

const fetchShiftSummary = prepareOrganisationQuery(
  (scope, { shiftId }: Placeholders<{ shiftId: string }>) =>
    selectShiftSummaries(scope).where('shifts.id', '=', shiftId),
);

export async function getShiftSummary(
  context: QueryContext,
  shiftId: string,
): Promise<ShiftSummary> {
  const [shift] = await fetchShiftSummary(context, { shiftId });
  if (!shift) throw new NotFoundError('shift');
  return shift;
}

export async function getManagedShiftSummary(
  context: MemberContext,
  shiftId: string,
): Promise<ShiftSummary> {
  const shift = await getShiftSummary(context, shiftId);
  assertManagesLocation(context, shift.locationId);
  return shift;
}

/** "Carer at Elm House, Fri 15 Jan, 20:00–08:00" */
export function describeShift(
  shift: Pick<
    ShiftSummary,
    'jobName' | 'locationName' | 'start' | 'end' | 'timeZone'
  >,
): string {
  return `${shift.jobName} at ${shift.locationName}, ${describeInterval(shift, shift.timeZone)}`;
}

const MAX_LISTED_SHIFTS = 14;

/** `introduction`, then the only shift inline or one line for each, so that the mail is complete without the app. */
export function appendShifts(
  introduction: string,
  shifts: readonly ShiftSummary[],
): string {
  const lines = [...shifts]
    .sort(compareByStart)
    .slice(0, MAX_LISTED_SHIFTS)
    .map(describeShift);
  if (lines.length === 1) return `${introduction}: ${lines[0]}.`;
  if (shifts.length > lines.length)
    lines.push(`And ${shifts.length - lines.length} more`);
  return [`${introduction}:`, ...lines].join('\n');
}

/** The part of `terms` that a worker may see, and what they come to for `shift`. */
export function toVisiblePay(
  terms: PayTerms | null,
  shift: WorkPeriod,
): Pick<AssignmentWithShift, 'rate' | 'unit' | 'pay'> {
  if (!terms) return { rate: null, unit: null, pay: null };
  return {
    rate: terms.rate,
    unit: terms.unit,
    pay: priceWork(terms, shift).total,
  };
}
