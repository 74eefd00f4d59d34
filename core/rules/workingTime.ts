import { memoize } from '../memoize';
import { sumBy } from '../collections';
import { getPaidMinutes, type WorkPeriod } from './pricing';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  resolveLocalTime,
  toMinuteOfDay,
  type ClockTime,
  type PlainDate,
} from './time';
import { MINUTES_PER_DAY } from './wallClock';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const WEEK_MS = 7 * DAY_MS;
const FIRST_MONDAY_MS = Date.parse('1970-01-05');
const MAX_ZONE_OFFSET_MS = 14 * HOUR_MS;
const MAX_AVERAGE_WEEKLY_MINUTES = 48 * 60;

export const AVERAGING_WEEK_COUNT = 17;

/** A shift's time as plain numbers, because eligibility compares many of them. */
export interface BookedPeriod {
  startMs: number;
  endMs: number;
  weekIndex: number;
  /** Elapsed minutes without the unpaid break. All of them count in the rota's week. */
  paidMinutes: number;
  /** Minutes past Sunday midnight, which count toward the next week's cap as well. */
  nextWeekMinutes: number;
}

/** Wall-clock minutes since Monday 00:00. `endMinute` may pass the end of the week. */
export interface WeeklyRange {
  startMinute: number;
  endMinute: number;
}

/** Consecutive Monday-to-Sunday weeks have consecutive indexes. */
export function getWeekIndex(date: PlainDate): number {
  return Math.floor((Date.parse(date) - FIRST_MONDAY_MS) / WEEK_MS);
}

const getWeekEndMs = memoize((weekStart: PlainDate, timeZone: string) =>
  Date.parse(resolveLocalTime(addDays(weekStart, 7), '00:00', timeZone)),
);

function countMinutesPastWeekEnd(
  endMs: number,
  weekStart: PlainDate,
  timeZone: string,
): number {
  // Zone look-ups are slow, and most shifts end before the week does in any zone.
  if (endMs <= Date.parse(weekStart) + WEEK_MS - MAX_ZONE_OFFSET_MS) return 0;
  return Math.max(0, endMs - getWeekEndMs(weekStart, timeZone)) / MINUTE_MS;
}

export function createBookedPeriod(
  shift: WorkPeriod & { weekStart: PlainDate; timeZone: string },
): BookedPeriod {
  const { weekStart, timeZone } = shift;
  const endMs = Date.parse(shift.end);
  const paidMinutes = getPaidMinutes(shift);
  return {
    startMs: Date.parse(shift.start),
    endMs,
    weekIndex: getWeekIndex(weekStart),
    paidMinutes,
    nextWeekMinutes: Math.min(
      paidMinutes,
      countMinutesPastWeekEnd(endMs, weekStart, timeZone),
    ),
  };
}

export function sumPaidMinutes(
  periods: readonly BookedPeriod[],
  weekIndex: number,
): number {
  return periods.reduce(
    (sum, period) =>
      sum + (period.weekIndex === weekIndex ? period.paidMinutes : 0),
    0,
  );
}

/** What counts toward the weekly cap: the week's own shifts, and what ran over from the week before. */
export function sumCappedMinutes(
  periods: readonly BookedPeriod[],
  weekIndex: number,
): number {
  return periods.reduce(
    (sum, period) =>
      sum + (period.weekIndex === weekIndex - 1 ? period.nextWeekMinutes : 0),
    sumPaidMinutes(periods, weekIndex),
  );
}

/** The periods that end past the weekly cap, counting each week in the order of `periods`. */
export function listPeriodsOverCap<Period extends BookedPeriod>(
  periods: readonly Period[],
  maxWeeklyMinutes: number,
): Period[] {
  return periods.filter(({ weekIndex }, index) => {
    const countedPeriods = periods.slice(0, index + 1);
    return sumCappedMinutes(countedPeriods, weekIndex) > maxWeeklyMinutes;
  });
}

/** Negative when the periods overlap, and zero when they touch. */
export function getGapMinutes(
  first: BookedPeriod,
  second: BookedPeriod,
): number {
  return (
    Math.max(first.startMs - second.endMs, second.startMs - first.endMs) /
    MINUTE_MS
  );
}

export type WeekTotal = Pick<BookedPeriod, 'weekIndex' | 'paidMinutes'>;

/**
 * The most paid minutes in week `weekIndex` that keep the average at 48 hours or less,
 * at the end of that week and of each later week that already has work.
 */
export function getAverageLimitMinutes({
  weekIndex,
  firstWeekIndex,
  otherWeeks,
}: {
  weekIndex: number;
  /** The week in which the member joined. */
  firstWeekIndex: number;
  /** The weeks with work among the 16 on either side of `weekIndex`. */
  otherWeeks: readonly WeekTotal[];
}): number {
  const otherIndexes = otherWeeks.map((week) => week.weekIndex);
  // Work can be recorded for weeks before the member had the app.
  const earliestIndex = Math.min(firstWeekIndex, weekIndex, ...otherIndexes);
  const endIndexes = [
    weekIndex,
    ...otherIndexes.filter((index) => index > weekIndex),
  ];
  const limits = endIndexes.map((endIndex) => {
    const startIndex = Math.max(
      earliestIndex,
      endIndex - AVERAGING_WEEK_COUNT + 1,
    );
    const otherMinutes = sumBy(
      otherWeeks.filter(
        (week) => startIndex <= week.weekIndex && week.weekIndex <= endIndex,
      ),
      (week) => week.paidMinutes,
    );
    return (
      (endIndex - startIndex + 1) * MAX_AVERAGE_WEEKLY_MINUTES - otherMinutes
    );
  });
  return Math.min(...limits);
}

/** An `end` at or before `start` means the next day. */
export function toWeeklyRange({
  weekday,
  start,
  end,
}: {
  weekday: number;
  start: ClockTime;
  end: ClockTime;
}): WeeklyRange {
  const dayStartMinute = (weekday - 1) * MINUTES_PER_DAY;
  return {
    startMinute: dayStartMinute + toMinuteOfDay(start),
    endMinute:
      dayStartMinute +
      toMinuteOfDay(end) +
      (end <= start ? MINUTES_PER_DAY : 0),
  };
}

/** A range that runs past Sunday midnight wraps round to Monday. */
export function hasWeeklyOverlap(
  first: WeeklyRange,
  second: WeeklyRange,
): boolean {
  return [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK].some(
    (offset) =>
      first.startMinute + offset < second.endMinute &&
      second.startMinute < first.endMinute + offset,
  );
}
