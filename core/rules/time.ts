import { DateTime, IANAZone } from 'luxon';

/** A UTC instant in `Date.toISOString()` form, so instants compare correctly as strings. */
export type Instant = string;
/** A calendar date, `YYYY-MM-DD`, in no time zone. */
export type PlainDate = string;
/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;

/** From `start`, inclusive, to `end`, exclusive. */
export interface Interval {
  start: Instant;
  end: Instant;
}

/** Both dates are included. */
export interface DateRange {
  from: PlainDate;
  to: PlainDate;
}

/** 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMilliseconds(
  instant: Instant,
  milliseconds: number,
): Instant {
  return toInstant(Date.parse(instant) + milliseconds);
}

export function getElapsedMinutes({ start, end }: Interval): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

/** Earliest first, as for `Array.sort`. */
export function compareByStart(first: Interval, second: Interval): number {
  return Date.parse(first.start) - Date.parse(second.start);
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

// Date.parse reads a plain date as UTC midnight, so date arithmetic ignores the machine's zone.
export function addDays(date: PlainDate, dayCount: number): PlainDate {
  return toInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: PlainDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: PlainDate): PlainDate {
  return addDays(date, 1 - getWeekday(date));
}

export function listWeekDates(weekStart: PlainDate): PlainDate[] {
  return Array.from({ length: 7 }, (_, dayIndex) =>
    addDays(weekStart, dayIndex),
  );
}

export function getMonthStart(date: PlainDate): PlainDate {
  return `${date.slice(0, 7)}-01`;
}

export function toMinuteOfDay(clockTime: ClockTime): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

// A zone look-up goes through Intl and costs more than pricing a shift, so offsets are memoised.
const MAX_CACHED_OFFSETS = 10_000;
const offsetCache = new Map<string, number>();

export function getOffsetMinutes(
  timeZone: string,
  epochMinute: number,
): number {
  const key = `${timeZone} ${epochMinute}`;
  let offset = offsetCache.get(key);
  if (offset === undefined) {
    if (offsetCache.size >= MAX_CACHED_OFFSETS) offsetCache.clear();
    offset = Math.round(
      IANAZone.create(timeZone).offset(epochMinute * MINUTE_MS),
    );
    offsetCache.set(key, offset);
  }
  return offset;
}

function toLocalIsoText(instant: Instant, timeZone: string): string {
  const epochMinute = Math.floor(Date.parse(instant) / MINUTE_MS);
  return toInstant(
    (epochMinute + getOffsetMinutes(timeZone, epochMinute)) * MINUTE_MS,
  );
}

export function getLocalDate(instant: Instant, timeZone: string): PlainDate {
  return toLocalIsoText(instant, timeZone).slice(0, 10);
}

export function getLocalClockTime(
  instant: Instant,
  timeZone: string,
): ClockTime {
  return toLocalIsoText(instant, timeZone).slice(11, 16);
}

/** A clock time that a clock change skips moves forward. One that occurs twice takes the first. */
export function resolveLocalTime(
  date: PlainDate,
  clockTime: ClockTime,
  timeZone: string,
): Instant {
  const candidates = DateTime.fromISO(`${date}T${clockTime}`, {
    zone: timeZone,
  }).getPossibleOffsets();
  return toInstant(
    Math.min(...candidates.map((candidate) => candidate.toMillis())),
  );
}

/** An `end` at or before `start` means the next day. */
export function resolveLocalInterval(
  date: PlainDate,
  { start, end }: { start: ClockTime; end: ClockTime },
  timeZone: string,
): Interval {
  const endDate = end <= start ? addDays(date, 1) : date;
  return {
    start: resolveLocalTime(date, start, timeZone),
    end: resolveLocalTime(endDate, end, timeZone),
  };
}
