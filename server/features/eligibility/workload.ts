import { groupByKey } from '@rotaloom/core/collections';
import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import type {
  Booking,
  ShiftFacts,
} from '@rotaloom/core/rules/eligibilityFacts';
import {
  addDays,
  DAY_MS,
  getWeekStart,
  MINUTE_MS,
  toInstant,
  type Interval,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import {
  AVERAGING_WEEK_COUNT,
  createBookedPeriod,
  getWeekIndex,
  type WeekTotal,
} from '@rotaloom/core/rules/workingTime';
import { sql, type RawBuilder } from 'kysely';
import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import type { SqlValue } from '../../platform/database/preparedQuery';

/** Holds the start of every assignment that shares a capped week with a shift, or is within its rest. */
function getBookingWindow(shifts: readonly ShiftFacts[]): Interval {
  let startMs = Infinity;
  let endMs = -Infinity;
  for (const shift of shifts) {
    const weekStartMs = Date.parse(getWeekStart(shift.date));
    const restMs = shift.minRestMinutes * MINUTE_MS;
    const dayCount = shift.nextWeekMinutes > 0 ? 14 : 7;
    // One day allows for the zone's offset, and one for a shift that began the day before.
    startMs = Math.min(
      startMs,
      weekStartMs - 2 * DAY_MS,
      shift.startMs - restMs - DAY_MS,
    );
    endMs = Math.max(
      endMs,
      weekStartMs + (dayCount + 1) * DAY_MS,
      shift.endMs + restMs,
    );
  }
  return { start: toInstant(startMs), end: toInstant(endMs) };
}

/** By member id, the assignments that can affect eligibility for `shifts`. */
export async function loadBookings(
  { db, orgId, organisation }: QueryContext,
  memberIds: readonly string[],
  shifts: readonly ShiftFacts[],
): Promise<Map<string, Booking[]>> {
  const window = getBookingWindow(shifts);
  const rows = await db
    .selectFrom('assignments')
    .innerJoin('shifts', (join) =>
      join
        .onRef('shifts.orgId', '=', 'assignments.orgId')
        .onRef('shifts.id', '=', 'assignments.shiftId'),
    )
    .innerJoin('locations', (join) =>
      join
        .onRef('locations.orgId', '=', 'shifts.orgId')
        .onRef('locations.id', '=', 'shifts.locationId'),
    )
    .select([
      'assignments.id',
      'assignments.shiftId',
      'assignments.memberId',
      'assignments.status',
      'assignments.weekStart',
      'assignments.breakMinutes',
      'assignments.start',
      'assignments.end',
      'locations.name as locationName',
      sql<string>`coalesce(locations.time_zone, ${organisation.timeZone})`.as(
        'timeZone',
      ),
    ])
    .where('assignments.orgId', '=', orgId)
    .where(matchAnyId('assignments.memberId', memberIds))
    .where('assignments.start', '>=', window.start)
    .where('assignments.start', '<', window.end)
    .where('assignments.status', 'in', ACTIVE_ASSIGNMENT_STATUSES)
    .execute();

  const bookings = rows.map((row) => ({
    assignmentId: row.id,
    shiftId: row.shiftId,
    memberId: row.memberId,
    locationName: row.locationName,
    isAccepted: row.status === 'accepted',
    ...createBookedPeriod(row),
  }));
  return groupByKey(bookings, (booking) => booking.memberId);
}

/** The assignments of these weeks, in a query that also filters by member. */
export function matchMemberWeeks(
  firstWeekStart: SqlValue<PlainDate>,
  lastWeekStart: SqlValue<PlainDate>,
): RawBuilder<boolean> {
  // The bounds on start serve the index by member. `+ 0` rules out the index by week, which reads everyone.
  return sql`(assignments.start >= (${firstWeekStart}::date - 1)::timestamptz
    and assignments.start < (${lastWeekStart}::date + 8)::timestamptz
    and assignments.week_start + 0 between ${firstWeekStart} and ${lastWeekStart})`;
}

/** By member id, the work in the weeks on either side that are averaged with the week of `weekStart`. */
export async function loadWeekTotals(
  { db, orgId }: QueryContext,
  memberIds: readonly string[],
  weekStart: PlainDate,
): Promise<Map<string, WeekTotal[]>> {
  const radiusDays = 7 * (AVERAGING_WEEK_COUNT - 1);
  const rows = await db
    .selectFrom('assignments')
    .select([
      'memberId',
      'weekStart',
      sql<number>`sum(date_part('epoch', "end" - start) / 60 - break_minutes)`.as(
        'paidMinutes',
      ),
    ])
    .where('orgId', '=', orgId)
    .where(matchAnyId('memberId', memberIds))
    .where(
      matchMemberWeeks(
        addDays(weekStart, -radiusDays),
        addDays(weekStart, radiusDays),
      ),
    )
    .where('weekStart', '<>', weekStart)
    .where('status', 'in', ACTIVE_ASSIGNMENT_STATUSES)
    .groupBy(['memberId', 'weekStart'])
    .execute();
  return groupByKey(
    rows.map((row) => ({
      memberId: row.memberId,
      weekIndex: getWeekIndex(row.weekStart),
      paidMinutes: row.paidMinutes,
    })),
    (total) => total.memberId,
  );
}
