import type {
  MemberFacts,
  ShiftFacts,
} from '@rotaloom/core/rules/eligibilityFacts';
import type { Interval, PlainDate } from '@rotaloom/core/rules/time';
import {
  getAverageLimitMinutes,
  getWeekIndex,
  toWeeklyRange,
} from '@rotaloom/core/rules/workingTime';
import { sql } from 'kysely';
import type { QueryContext } from '../../platform/actions/context';
import { prepareOrganisationQuery } from '../../platform/actions/organisationQuery';
import { matchAnyId } from '../../platform/database/bulk';
import { selectJsonArray } from '../../platform/database/json';
import { selectLinkedIds } from '../../platform/database/memberLinks';
import type { Placeholders } from '../../platform/database/preparedQuery';
import { getBookingWindow, selectBookings, toBooking } from './bookings';
import { selectCoverage } from './coverage';
import { loadWeekTotals } from './workload';

/** The interval is the window of the bookings. */
interface MemberValues extends Interval {
  memberIds: readonly string[];
  firstDate: PlainDate;
}

const fetchMembers = prepareOrganisationQuery(
  (scope, { memberIds, firstDate, start, end }: Placeholders<MemberValues>) =>
    scope.db
      .selectFrom('members')
      .select((eb) => [
        'id',
        'displayName',
        'status',
        'maxWeeklyHours',
        'optedOut',
        'unavailable',
        sql<PlainDate>`coalesce(joined_at, created_at)::date`.as('joinedOn'),
        selectLinkedIds('jobIds'),
        selectLinkedIds('locationIds'),
        selectLinkedIds('barredLocationIds'),
        selectCoverage(),
        selectBookings(scope, { start, end }).as('bookings'),
        selectJsonArray(
          eb
            .selectFrom('timeOff')
            .select(['from', 'to'])
            .whereRef('timeOff.orgId', '=', 'members.orgId')
            .whereRef('timeOff.memberId', '=', 'members.id')
            // The cast rules out the index by status, which reads everyone's time off.
            .where(sql`time_off.status::text`, '=', 'approved')
            .where('to', '>=', firstDate),
        ).as('timeOff'),
      ])
      .where('orgId', '=', scope.orgId)
      .where(matchAnyId('id', memberIds)),
);

/** `shifts` must not be empty. The facts hold only what can affect those shifts. */
export async function loadMemberFacts(
  context: QueryContext,
  memberIds: readonly string[],
  shifts: readonly ShiftFacts[],
  averagingWeekStart: PlainDate | undefined,
): Promise<MemberFacts[]> {
  const firstDate = shifts
    .map((shift) => shift.date)
    .reduce((earliest, date) => (date < earliest ? date : earliest));

  const [members, weekTotals] = await Promise.all([
    fetchMembers(context, {
      memberIds,
      firstDate,
      ...getBookingWindow(shifts),
    }),
    averagingWeekStart
      ? loadWeekTotals(context, memberIds, averagingWeekStart)
      : undefined,
  ]);

  return members.map((member) => ({
    id: member.id,
    displayName: member.displayName,
    isActive: member.status === 'active',
    jobIds: new Set(member.jobIds),
    locationIds: new Set(member.locationIds),
    barredLocationIds: member.barredLocationIds,
    coveredUntilByTypeId: new Map(member.coverage),
    timeOff: member.timeOff,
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
    bookings: member.bookings.map(toBooking),
  }));
}
