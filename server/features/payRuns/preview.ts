import type { RunPreview } from '@rotaloom/core/contract/payRuns';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { DateRange } from '@rotaloom/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { countRows } from '../../platform/database/pagination';
import {
  joinTimesheets,
  matchExpiredOffer,
  matchPeriod,
  matchShiftDates,
  matchStarted,
} from '../timesheets/rows';
import {
  addToBalances,
  finaliseBalances,
  sumBalances,
  type AccountBalance,
  type Balance,
} from './balances';
import { generateSettlements } from './ledger';
import { getBacklog } from './ledgerRows';

const MAX_PREVIEW_NAME_COUNT = 10;

async function listDueAccounts(
  context: MemberContext,
  kind: RunKind,
  period: DateRange,
): Promise<AccountBalance[]> {
  const balances = new Map<string, Balance>();
  await context.db.transaction().execute(async (db) => {
    const settlements = generateSettlements({ ...context, db }, kind, period);
    for await (const settlement of settlements)
      addToBalances(balances, settlement);
  });
  return finaliseBalances(context, kind, balances);
}

/** Work at a location with no client is never charged. */
function matchRunLocation(orgId: string, kind: RunKind): RawBuilder<boolean> {
  return kind === 'pay'
    ? sql.lit(true)
    : sql`shifts.location_id in (select id from locations where org_id = ${orgId} and client_id is not null)`;
}

function countOmittedTimesheets(
  context: MemberContext,
  kind: RunKind,
  period: DateRange,
): Promise<Pick<RunPreview, 'unapprovedCount' | 'unratedCount'>> {
  const isUnrated = sql`${kind === 'charge'} and approved_at is not null and not has_charge_rate`;
  return joinTimesheets(context)
    .select([
      sql<number>`count(*) filter (where approved_at is null)`.as(
        'unapprovedCount',
      ),
      sql<number>`count(*) filter (where ${isUnrated})`.as('unratedCount'),
    ])
    .where('assignments.status', '=', 'accepted')
    .where(matchPeriod(period))
    .where(matchStarted(context.now))
    .where(matchRunLocation(context.orgId, kind))
    .executeTakeFirstOrThrow();
}

function countExpiredOfferShifts(
  context: MemberContext,
  kind: RunKind,
  period: DateRange,
): Promise<number> {
  const { db, orgId } = context;
  const shifts = db
    .selectFrom('shifts')
    .select('id')
    .where('orgId', '=', orgId)
    .where(matchShiftDates(period))
    .where(matchExpiredOffer(context, period))
    .where(matchRunLocation(orgId, kind));
  return countRows(db, shifts);
}

export async function previewRun(
  context: MemberContext,
  kind: RunKind,
  period: DateRange,
): Promise<RunPreview> {
  const [accounts, backlog, omittedCounts, expiredOfferShiftCount] =
    await Promise.all([
      listDueAccounts(context, kind, period),
      getBacklog(context, kind, period),
      countOmittedTimesheets(context, kind, period),
      countExpiredOfferShifts(context, kind, period),
    ]);
  const missingReferenceNames = accounts
    .filter((account) => !account.reference)
    .map((account) => account.name)
    .sort((left, right) => left.localeCompare(right));
  return {
    ...sumBalances(accounts),
    ...omittedCounts,
    backlog,
    missingReferenceCount: missingReferenceNames.length,
    missingReferenceNames: missingReferenceNames.slice(
      0,
      MAX_PREVIEW_NAME_COUNT,
    ),
    expiredOfferShiftCount,
  };
}
