import {
  addMilliseconds,
  getLocalClockTime,
  getLocalDate,
  getWeekday,
  type Interval,
  type PlainDate,
} from './time';
import {
  createBookedPeriod,
  toWeeklyRange,
  type WeeklyRange,
  type BookedPeriod,
} from './workingTime';

/** How long an approved upload with no expiry date covers its owner. */
export const NO_EXPIRY_DATE: PlainDate = '9999-12-31';

export interface RequiredType {
  id: string;
  name: string;
  cannotBeOverridden: boolean;
}

/** A member's draft, offered or accepted assignment. */
export interface Booking extends BookedPeriod {
  assignmentId: string;
  shiftId: string;
  locationName: string;
  isAccepted: boolean;
}

export interface MemberFacts {
  id: string;
  displayName: string;
  isActive: boolean;
  jobIds: ReadonlySet<string>;
  locationIds: ReadonlySet<string>;
  barredLocationIds: readonly string[];
  /** The latest expiry among the approved uploads of each type. */
  coveredUntilByTypeId: ReadonlyMap<string, PlainDate>;
  /** Approved only. Both dates are included. */
  timeOff: readonly { from: PlainDate; to: PlainDate }[];
  unavailable: readonly WeeklyRange[];
  /** `Infinity` without a cap. */
  maxWeeklyMinutes: number;
  /** From `getAverageLimitMinutes`, or `Infinity` for a member who opted out. */
  averageLimitMinutes: number;
  bookings: Booking[];
}

export interface ShiftRequirements {
  /** The job and its ancestors. Any of them qualifies a member. */
  jobLineageIds: readonly string[];
  /** Those of the job, its ancestors and the location. */
  requiredTypes: readonly RequiredType[];
  minRestMinutes: number;
}

export interface ScheduledShift extends Interval {
  id: string;
  jobId: string;
  locationId: string;
  locationName: string;
  timeZone: string;
  weekStart: PlainDate;
  date: PlainDate;
  breakMinutes: number;
}

export interface ShiftFacts extends BookedPeriod, ShiftRequirements {
  id: string;
  locationId: string;
  locationName: string;
  timeZone: string;
  date: PlainDate;
  /** The local date of the shift's last moment. */
  lastDate: PlainDate;
  weeklyRange: WeeklyRange;
}

export function createShiftFacts(
  shift: ScheduledShift,
  requirements: ShiftRequirements,
): ShiftFacts {
  const { id, locationId, locationName, timeZone, date, start, end } = shift;
  return {
    id,
    locationId,
    locationName,
    timeZone,
    date,
    lastDate: getLocalDate(addMilliseconds(end, -1), timeZone),
    weeklyRange: toWeeklyRange({
      weekday: getWeekday(date),
      start: getLocalClockTime(start, timeZone),
      end: getLocalClockTime(end, timeZone),
    }),
    ...requirements,
    ...createBookedPeriod(shift),
  };
}

/** Makes later evaluations in the same batch count this assignment. */
export function addBooking(
  member: MemberFacts,
  shift: ShiftFacts,
  assignment: Pick<Booking, 'assignmentId' | 'isAccepted'>,
): void {
  member.bookings.push({ ...shift, ...assignment, shiftId: shift.id });
}

/** Makes later evaluations in the same batch count this offer as accepted. */
export function markBookingAccepted(
  member: MemberFacts,
  assignmentId: string,
): void {
  for (const booking of member.bookings)
    if (booking.assignmentId === assignmentId) booking.isAccepted = true;
}

/** Eligibility ignores the member's own assignment to the shift, so this is a separate check. */
export function isAssigned(member: MemberFacts, shiftId: string): boolean {
  return member.bookings.some((booking) => booking.shiftId === shiftId);
}
