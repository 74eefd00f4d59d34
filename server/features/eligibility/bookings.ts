import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import type {
  Booking,
  ShiftFacts,
} from '@rotaloom/core/rules/eligibilityFacts';
import type { WorkPeriod } from '@rotaloom/core/rules/pricing';
import {
  DAY_MS,
  getWeekStart,
  MINUTE_MS,
  toInstant,
  type Interval,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { createBookedPeriod } from '@rotaloom/core/rules/workingTime';
import { sql, type RawBuilder } from 'kysely';
import {
  selectTimeZone,
  type QueryScope,
} from '../../platform/actions/organisationQuery';
import { formatInstant, selectJsonArray } from '../../platform/database/json';
import type { SqlValues } from '../../platform/database/preparedQuery';

interface BookingRow extends WorkPeriod {
  id: string;
  shiftId: string;
  status: string;
  weekStart: PlainDate;
  locationName: string;
  timeZone: string;
}

/** Holds the start of every assignment that shares a capped week with a shift, or is within its rest. */
export function getBookingWindow(shifts: readonly ShiftFacts[]): Interval {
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

/** For a query on `members`: the active assignments that start within `window`. */
export function selectBookings(
  { db, orgId, organisation }: QueryScope,
  window: SqlValues<Interval>,
): RawBuilder<BookingRow[]> {
  return selectJsonArray(
    db
      .selectFrom('assignments')
      .innerJoin('shifts', (join) =>
        join.on('shifts.orgId', '=', orgId).onRef('shifts.id', '=', 'shiftId'),
      )
      .innerJoin('locations', (join) =>
        join
          .on('locations.orgId', '=', orgId)
          .onRef('locations.id', '=', 'locationId'),
      )
      .select([
        'assignments.id',
        'shiftId',
        'status',
        'assignments.weekStart',
        'assignments.breakMinutes',
        formatInstant('assignments.start').as('start'),
        formatInstant('assignments.end').as('end'),
        'locations.name as locationName',
        selectTimeZone(organisation).as('timeZone'),
      ])
      .where('assignments.orgId', '=', orgId)
      .where('memberId', '=', sql.ref<string>('members.id'))
      .where('assignments.start', '>=', window.start)
      .where('assignments.start', '<', window.end)
      .where('status', 'in', ACTIVE_ASSIGNMENT_STATUSES),
  );
}

export function toBooking(row: BookingRow): Booking {
  return {
    assignmentId: row.id,
    shiftId: row.shiftId,
    locationName: row.locationName,
    isAccepted: row.status === 'accepted',
    ...createBookedPeriod(row),
  };
}
