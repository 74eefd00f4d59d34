import { getOffsetMinutes, MINUTE_MS, type Interval } from './time';

export const MINUTES_PER_DAY = 1440;

/** Whole minutes since 1970-01-01 00:00, from `start`, inclusive, to `end`, exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

/** Binary search for the first minute whose offset differs from the offset at `start`. */
function findTransition(timeZone: string, { start, end }: MinuteRange): number {
  if (end - start === 1) return end;
  const middle = Math.floor((start + end) / 2);
  return getOffsetMinutes(timeZone, middle) ===
    getOffsetMinutes(timeZone, start)
    ? findTransition(timeZone, { start: middle, end })
    : findTransition(timeZone, { start, end: middle });
}

/** Seconds are dropped from both ends. */
export function toMinuteRange({ start, end }: Interval): MinuteRange {
  return {
    start: Math.floor(Date.parse(start) / MINUTE_MS),
    end: Math.floor(Date.parse(end) / MINUTE_MS),
  };
}

/**
 * What the clocks of `timeZone` show during a UTC range of about a day: one range,
 * or two if the clocks change during it. Their lengths add up to the elapsed time.
 */
export function toWallClockRanges(
  { start, end }: MinuteRange,
  timeZone: string,
): MinuteRange[] {
  // Sampling at UTC midnights lets all the shifts of a day share cache entries.
  const wholeDays = {
    start: Math.floor(start / MINUTES_PER_DAY) * MINUTES_PER_DAY,
    end: Math.ceil(end / MINUTES_PER_DAY) * MINUTES_PER_DAY,
  };
  const offsetBefore = getOffsetMinutes(timeZone, wholeDays.start);
  const offsetAfter = getOffsetMinutes(timeZone, wholeDays.end);
  if (offsetBefore === offsetAfter)
    return [{ start: start + offsetBefore, end: end + offsetBefore }];

  const transition = findTransition(timeZone, wholeDays);
  return [
    {
      start: start + offsetBefore,
      end: Math.min(end, transition) + offsetBefore,
    },
    {
      start: Math.max(start, transition) + offsetAfter,
      end: end + offsetAfter,
    },
  ].filter((range) => range.start < range.end);
}
