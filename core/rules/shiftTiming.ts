import type { WorkPeriod } from './pricing';
import {
  addDays,
  getElapsedMinutes,
  getLocalClockTime,
  getLocalDate,
  resolveLocalTime,
  type ClockTime,
  type Instant,
} from './time';
import { MINUTES_PER_DAY } from './wallClock';
import { toWeeklyRange } from './workingTime';

export const BREAK_TOO_LONG_MESSAGE =
  'The break must be shorter than the shift';

interface TimingError {
  field: 'end' | 'breakMinutes';
  message: string;
}

/** The limits are on elapsed time, so a clock change can break them. */
export function findTimingError(period: WorkPeriod): TimingError | null {
  const elapsedMinutes = getElapsedMinutes(period);
  if (elapsedMinutes <= 0)
    return { field: 'end', message: 'The end must be after the start' };
  if (elapsedMinutes > MINUTES_PER_DAY)
    return { field: 'end', message: 'A shift can last at most 24 hours' };
  if (period.breakMinutes >= elapsedMinutes)
    return { field: 'breakMinutes', message: BREAK_TOO_LONG_MESSAGE };
  return null;
}

/** For a pattern of clock times, which has no date. */
export function fitsBreak({
  start,
  end,
  breakMinutes,
}: {
  start: ClockTime;
  end: ClockTime;
  breakMinutes: number;
}): boolean {
  const { startMinute, endMinute } = toWeeklyRange({ weekday: 1, start, end });
  return breakMinutes < endMinute - startMinute;
}

/** The same clock time `dayCount` days later. */
export function addLocalDays(
  instant: Instant,
  dayCount: number,
  timeZone: string,
): Instant {
  return resolveLocalTime(
    addDays(getLocalDate(instant, timeZone), dayCount),
    getLocalClockTime(instant, timeZone),
    timeZone,
  );
}
