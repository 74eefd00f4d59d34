import type { Page } from '@rotaloom/core/contract/pagination';
import type {
  PayCodes,
  Run,
  RunAccount,
  RunLine,
  RunPreview,
} from '@rotaloom/core/contract/payRuns';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { DateRange, PlainDate } from '@rotaloom/core/rules/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { countRows, fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { NotFoundError } from '../../platform/errors';
import {
  joinTimesheets,
  matchExpiredOffer,
  matchPeriod,
  matchStarted,
  selectAcceptedRows,
} from '../timesheets/rows';
import {
  addToBalances,
  finaliseBalances,
  sumBalances,
  type Balance,
} from './balances';
import { generateSettlements, HAS_CHARGE_RATE, matchUnsettled } from './ledger';

const MAX_PREVIEW_NAME_COUNT = 10;

type RunRow = Run & { payCodes: PayCodes };

function selectRuns(
  { db, orgId }: MemberContext,
  kind: RunKind,
): SelectQueryBuilder<DB, 'runs', RunRow> {
  return db
    .selectFrom('runs')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('kind', '=', kind);
}

export function listRuns(
  context: MemberContext,
  kind: RunKind,
  cursor: string | undefined,
): Promise<Page<Run>> {
  return fetchPage(context.db, selectRuns(context, kind), {
    cursor,
    sortKeys: [['number', 'bigint']],
    direction: 'desc',
  });
}

export function getRun(
  context: MemberContext,
  kind: RunKind,
  id: string,
): Promise<RunRow> {
  return selectRuns(context, kind)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError(`${kind} run`));
}

function selectRunAccounts(
  { db, orgId }: MemberContext,
  runId: string,
): SelectQueryBuilder<DB, 'runAccounts', RunAccount> {
  return db
    .selectFrom('runAccounts')
    .select(['accountId as id', 'name', 'reference', 'paidMinutes', 'total'])
    .where('orgId', '=', orgId)
    .where('runId', '=', runId);
}

export async function listRunAccounts(
  context: MemberContext,
  kind: RunKind,
  runId: string,
  cursor: string | undefined,
): Promise<Page<RunAccount>> {
  await getRun(context, kind, runId);
  return fetchPage(context.db, selectRunAccounts(context, runId), {
    cursor,
    sortKeys: [
      ['name', 'text'],
      ['accountId', 'uuid'],
    ],
  });
}

export function getRunAccount(
  context: MemberContext,
  runId: string,
  accountId: string,
): Promise<RunAccount> {
  return selectRunAccounts(context, runId)
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow(() => new NotFoundError('worker or client'));
}

export async function listRunLines(
  context: MemberContext,
  kind: RunKind,
  runId: string,
  { accountId, cursor }: { accountId: string; cursor?: string },
): Promise<Page<RunLine>> {
  const { db, orgId } = context;
  await getRun(context, kind, runId);
  await getRunAccount(context, runId, accountId);
  const query = db
    .selectFrom('runLines')
    .selectAll()
    .where((eb) => eb.and({ orgId, runId, accountId }));
  return fetchPage(db, query, { cursor, sortKeys: [['sequence', 'bigint']] });
}

function getBacklog(
  context: MemberContext,
  kind: RunKind,
  period: DateRange,
): Promise<RunPreview['backlog']> {
  return joinTimesheets(context)
    .select([
      sql<number>`count(*)`.as('count'),
      sql<PlainDate | null>`min(shifts.date)`.as('from'),
    ])
    .where(matchUnsettled(kind))
    .where('shifts.date', '<', period.from)
    .executeTakeFirstOrThrow();
}

export async function previewRun(
  context: MemberContext,
  kind: RunKind,
  period: DateRange,
): Promise<RunPreview> {
  const { db, orgId, now } = context;
  const balances = new Map<string, Balance>();
  for await (const settlement of generateSettlements(context, kind, period))
    addToBalances(balances, settlement);
  const accounts = await finaliseBalances(context, kind, balances);

  const clientLocationIds = db
    .selectFrom('locations')
    .select('id')
    .where('orgId', '=', orgId)
    .where('clientId', 'is not', null);
  // Work at a location with no client is never charged.
  const isInRun = sql<boolean>`(${kind === 'pay'} or shifts.location_id in ${clientLocationIds})`;
  const timesheets = selectAcceptedRows(context)
    .where(matchPeriod(period))
    .where(matchStarted(now))
    .where(isInRun);
  const unrated = timesheets
    .where('approvedAt', 'is not', null)
    .where(sql<boolean>`not ${HAS_CHARGE_RATE}`);
  const expiredOfferShifts = db
    .selectFrom('shifts')
    .select('id')
    .where('orgId', '=', orgId)
    .where((eb) => eb.between('date', period.from, period.to))
    .where(matchExpiredOffer(context))
    .where(isInRun);
  const missingReferenceNames = accounts
    .filter((account) => !account.reference)
    .map((account) => account.name)
    .sort((left, right) => left.localeCompare(right));
  return {
    ...sumBalances(accounts),
    backlog: await getBacklog(context, kind, period),
    unapprovedCount: await countRows(
      db,
      timesheets.where('approvedAt', 'is', null),
    ),
    unratedCount: kind === 'charge' ? await countRows(db, unrated) : 0,
    missingReferenceCount: missingReferenceNames.length,
    missingReferenceNames: missingReferenceNames.slice(
      0,
      MAX_PREVIEW_NAME_COUNT,
    ),
    expiredOfferShiftCount: await countRows(db, expiredOfferShifts),
  };
}
