import { clockTimeSchema, instantSchema } from '@rotaloom/core/contract/fields';
import {
  MINUTE_MS,
  toInstant,
  type ClockTime,
  type Instant,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { MINUTES_PER_DAY } from '@rotaloom/core/rules/wallClock';
import { parseDate, splitDateTime } from './dates';
import { createCellSchema } from './field';

/** A local time with or without its date, or an instant if the cell states an offset. */
export type TimeValue =
  { clockTime: ClockTime; date?: PlainDate } | { instant: Instant };

const TWELVE_HOUR_TIME =
  /^(0?[1-9]|1[0-2])(?:[:.](\d\d)(?::00)?)? ?([ap])\.?m\.?$/i;
// A bare hour is rejected, because "9" to "5" would be a shift of 20 hours.
const TWENTY_FOUR_HOUR_TIME = /^(\d{1,2})[:.h]?(\d\d)(?::00(?:\.0+)?)?$/;
// Three decimals at least, because 0.25 could also be 00:25.
const DAY_FRACTION = /^0\.\d{3,}$/;
const SERIAL_DATE_TIME = /^\d{5}\.\d+$/;

function buildClockTime(hour: number, minutes = '00'): ClockTime | null {
  const clockTime = `${String(hour).padStart(2, '0')}:${minutes}`;
  // ISO 8601 and luxon read 24:00 as the end of the day.
  if (clockTime === '24:00') return clockTime;
  return clockTimeSchema.safeParse(clockTime).data ?? null;
}

function getSerialClockTime(serialText: string): ClockTime {
  const minuteCount = Math.round((Number(serialText) % 1) * MINUTES_PER_DAY);
  return toInstant(minuteCount * MINUTE_MS).slice(11, 16);
}

function parseClockTime(text: string): ClockTime | null {
  if (DAY_FRACTION.test(text)) return getSerialClockTime(text);
  const [, hour, minutes, meridiem] =
    TWELVE_HOUR_TIME.exec(text) ?? TWENTY_FOUR_HOUR_TIME.exec(text) ?? [];
  if (!hour) return null;
  if (!meridiem) return buildClockTime(Number(hour), minutes);
  return buildClockTime(
    (Number(hour) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0),
    minutes,
  );
}

function parseTime(text: string): TimeValue | null {
  if (/(Z|[+-]\d\d:\d\d)$/.test(text)) {
    const instant = instantSchema.safeParse(text.replace(' ', 'T')).data;
    return instant ? { instant } : null;
  }
  if (SERIAL_DATE_TIME.test(text)) {
    const date = parseDate(text);
    return date ? { date, clockTime: getSerialClockTime(text) } : null;
  }
  const { dateText, timeText } = splitDateTime(text);
  const clockTime = parseClockTime(timeText ?? text.normalize('NFKC'));
  if (!clockTime) return null;
  if (!timeText) return { clockTime };
  const date = parseDate(dateText);
  return date ? { date, clockTime } : null;
}

export const timeCellSchema = createCellSchema(
  parseTime,
  'Enter a time, like 09:30 or 5pm',
);
