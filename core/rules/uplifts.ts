import type { Multiplier } from './money';
import {
  DAY_MS,
  toInstant,
  toMinuteOfDay,
  type ClockTime,
  type PlainDate,
} from './time';
import {
  MINUTES_PER_DAY,
  toWallClockRanges,
  type MinuteRange,
} from './wallClock';

/** A multiplier on hourly pay, on any of `weekdays` or `dates`. */
export interface UpliftRule {
  name: string;
  multiplier: Multiplier;
  weekdays: number[];
  dates: PlainDate[];
  /** Both are null for all day. An `end` at or before `start` is on the next day. */
  start: ClockTime | null;
  end: ClockTime | null;
  /** Whether the client's charge takes the multiplier too. */
  chargeable: boolean;
}

/** The minutes worked at one multiplier. */
export interface RateBand {
  multiplier: Multiplier;
  upliftNames: string[];
  minutes: number;
}

interface UpliftWindow extends MinuteRange {
  uplift: UpliftRule;
}

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

function isActiveOnDay(uplift: UpliftRule, epochDay: number): boolean {
  const weekday = (epochDay + EPOCH_WEEKDAY) % 7 || 7;
  if (uplift.weekdays.includes(weekday)) return true;
  return (
    uplift.dates.length > 0 &&
    uplift.dates.includes(toInstant(epochDay * DAY_MS).slice(0, 10))
  );
}

/** The parts of the wall-clock `range` that each uplift covers, highest multiplier first. */
function listWindows(
  uplifts: readonly UpliftRule[],
  range: MinuteRange,
): UpliftWindow[] {
  const windows: UpliftWindow[] = [];
  // A window past midnight belongs to the day it starts, so the previous day counts too.
  const firstDay = Math.floor(range.start / MINUTES_PER_DAY) - 1;
  for (let day = firstDay; day * MINUTES_PER_DAY < range.end; day++) {
    for (const uplift of uplifts) {
      if (!isActiveOnDay(uplift, day)) continue;
      const startMinute = toMinuteOfDay(uplift.start ?? '00:00');
      const endMinute = toMinuteOfDay(uplift.end ?? '00:00');
      const endDay = endMinute <= startMinute ? day + 1 : day;
      const start = Math.max(range.start, day * MINUTES_PER_DAY + startMinute);
      const end = Math.min(range.end, endDay * MINUTES_PER_DAY + endMinute);
      if (start < end) windows.push({ uplift, start, end });
    }
  }
  return windows.sort((first, second) =>
    compareMultipliers(second.uplift, first.uplift),
  );
}

function compareMultipliers(
  first: { multiplier: Multiplier },
  second: { multiplier: Multiplier },
): number {
  return Number(first.multiplier) - Number(second.multiplier);
}

function addToBand(
  bands: RateBand[],
  uplift: UpliftRule | undefined,
  minutes: number,
): void {
  // Normalised, so that "1.5" and "1.50" share a band.
  const multiplier = String(Number(uplift?.multiplier ?? 1));
  let band = bands.find((candidate) => candidate.multiplier === multiplier);
  if (!band) {
    band = { multiplier, upliftNames: [], minutes: 0 };
    bands.push(band);
  }
  band.minutes += minutes;
  if (uplift && !band.upliftNames.includes(uplift.name))
    band.upliftNames.push(uplift.name);
}

/** Groups the minutes of `utcRange` by the highest multiplier that covers each, lowest band first. */
export function splitIntoRateBands(
  uplifts: readonly UpliftRule[],
  utcRange: MinuteRange,
  timeZone: string,
): RateBand[] {
  const bands: RateBand[] = [];
  if (uplifts.length === 0) {
    addToBand(bands, undefined, utcRange.end - utcRange.start);
    return bands;
  }
  for (const range of toWallClockRanges(utcRange, timeZone)) {
    const windows = listWindows(uplifts, range);
    const boundaries = [range.end];
    for (const { start, end } of windows) boundaries.push(start, end);
    boundaries.sort((first, second) => first - second);

    let minute = range.start;
    for (const boundary of boundaries) {
      if (boundary === minute) continue;
      const highest = windows.find(
        ({ start, end }) => start <= minute && minute < end,
      );
      addToBand(bands, highest?.uplift, boundary - minute);
      minute = boundary;
    }
  }
  return bands.sort(compareMultipliers);
}
