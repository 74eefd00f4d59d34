import {
  addDays,
  addMilliseconds,
  getLocalClockTime,
  getLocalDate,
  HOUR_MS,
  resolveLocalInterval,
  type ClockTime,
  type Instant,
  type Interval,
} from './time';

/** Where a timesheet's times come from. */
export const TIMESHEET_SOURCES = [
  'planned',
  'clocked',
  'entered',
  'corrected',
] as const;
export type TimesheetSource = (typeof TIMESHEET_SOURCES)[number];

/** `planned`, `matching` and `differing` await approval, by how their times compare with the plan. */
export const TIMESHEET_STATUSES = [
  'in_progress',
  'planned',
  'matching',
  'differing',
  'queried',
  'approved',
] as const;
export type TimesheetStatus = (typeof TIMESHEET_STATUSES)[number];

/** A start or end this close to the plan matches it. Pay always follows the recorded times. */
export const MATCH_TOLERANCE_MINUTES = 5;
export const MAX_WORKED_MINUTES = 24 * 60;
export const CLOCK_IN_LEAD_HOURS = 2;

export function canClockIn(shift: Interval, at: Instant): boolean {
  const opensAt = addMilliseconds(shift.start, -CLOCK_IN_LEAD_HOURS * HOUR_MS);
  return opensAt <= at && at < shift.end;
}

/** Clock times as instants, starting within 12 hours of the `current` start. */
export function resolveWorkedInterval(
  current: Interval,
  times: { start: ClockTime; end: ClockTime },
  timeZone: string,
): Interval {
  const earliestStart = addMilliseconds(current.start, -12 * HOUR_MS);
  const dayOffset =
    times.start < getLocalClockTime(earliestStart, timeZone) ? 1 : 0;
  const date = addDays(getLocalDate(earliestStart, timeZone), dayOffset);
  const resolved = resolveLocalInterval(date, times, timeZone);

  // An unedited time keeps its instant, which matters in the hour that a clock change repeats.
  function selectInstant(field: keyof Interval): Instant {
    const isUnedited =
      getLocalClockTime(current[field], timeZone) === times[field] &&
      getLocalDate(current[field], timeZone) ===
        getLocalDate(resolved[field], timeZone);
    return isUnedited ? current[field] : resolved[field];
  }

  return { start: selectInstant('start'), end: selectInstant('end') };
}
