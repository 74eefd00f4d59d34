import { getRequired, groupByKey } from '@rotaloom/core/collections';
import type {
  MemberFacts,
  ShiftFacts,
} from '@rotaloom/core/rules/eligibilityFacts';
import type { PlainDate } from '@rotaloom/core/rules/time';
import {
  getAverageLimitMinutes,
  getWeekIndex,
  toWeeklyRange,
} from '@rotaloom/core/rules/workingTime';
import { sql, type RawBuilder } from 'kysely';
import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { loadCoverage } from './coverage';
import { listRequiredTypeIds } from './requirements';
import { loadBookings, loadWeekTotals } from './workload';

function selectLinkedIds(
  table: 'memberJobs' | 'memberLocations',
  column: string,
): RawBuilder<string[]> {
  return sql<string[]>`array(
    select ${sql.ref(column)} from ${sql.table(table)} where org_id = members.org_id and member_id = members.id
  )`;
}

/** `shifts` must not be empty. The facts hold only what can affect those shifts. */
export async function loadMemberFacts(
  context: QueryContext,
  memberIds: readonly string[],
  shifts: readonly ShiftFacts[],
  averagingWeekStart: PlainDate | undefined,
): Promise<MemberFacts[]> {
  const { db, orgId } = context;
  const firstDate = shifts
    .map((shift) => shift.date)
    .reduce((earliest, date) => (date < earliest ? date : earliest));

  const [members, bars, timeOff, coverage, bookings, weekTotals] =
    await Promise.all([
      db
        .selectFrom('members')
        .select([
          'id',
          'displayName',
          'status',
          'maxWeeklyHours',
          'optedOut',
          'unavailable',
          sql<PlainDate>`coalesce(joined_at, created_at)::date`.as('joinedOn'),
          selectLinkedIds('memberJobs', 'jobId').as('jobIds'),
          selectLinkedIds('memberLocations', 'locationId').as('locationIds'),
        ])
        .where('orgId', '=', orgId)
        .where(matchAnyId('id', memberIds))
        .execute(),
      db
        .selectFrom('locationBars')
        .select(['memberId', 'locationId'])
        .where('orgId', '=', orgId)
        .where(matchAnyId('memberId', memberIds))
        .execute(),
      db
        .selectFrom('timeOff')
        .select(['memberId', 'from', 'to'])
        .where('orgId', '=', orgId)
        .where(matchAnyId('memberId', memberIds))
        .where('status', '=', 'approved')
        .where('to', '>=', firstDate)
        .execute(),
      loadCoverage(context, memberIds, listRequiredTypeIds(shifts)),
      loadBookings(context, memberIds, shifts),
      averagingWeekStart
        ? loadWeekTotals(context, memberIds, averagingWeekStart)
        : undefined,
    ]);
  const barsByMemberId = groupByKey(bars, (bar) => bar.memberId);
  const timeOffByMemberId = groupByKey(timeOff, (period) => period.memberId);

  return members.map((member) => ({
    id: member.id,
    displayName: member.displayName,
    isActive: member.status === 'active',
    jobIds: new Set(member.jobIds),
    locationIds: new Set(member.locationIds),
    barredLocationIds:
      barsByMemberId.get(member.id)?.map((bar) => bar.locationId) ?? [],
    coveredUntilByTypeId: getRequired(coverage, member.id),
    timeOff: timeOffByMemberId.get(member.id) ?? [],
    unavailable: member.unavailable.map(toWeeklyRange),
    maxWeeklyMinutes: Math.round((member.maxWeeklyHours ?? Infinity) * 60),
    averageLimitMinutes:
      averagingWeekStart && !member.optedOut
        ? getAverageLimitMinutes({
            weekIndex: getWeekIndex(averagingWeekStart),
            firstWeekIndex: getWeekIndex(member.joinedOn),
            otherWeeks: weekTotals?.get(member.id) ?? [],
          })
        : Infinity,
    bookings: bookings.get(member.id) ?? [],
  }));
}
