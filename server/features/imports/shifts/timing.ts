import {
  addDays,
  getLocalClockTime,
  getLocalDate,
  resolveLocalTime,
  type ClockTime,
  type Instant,
  type Interval,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import {
  describeDate,
  describeInterval,
} from '@rotaloom/core/text/messageFormat';
import { DateTime } from 'luxon';
import type { ParsedRow } from '../parsing/field';
import { joinSentences } from '../parsing/text';
import type { TimeValue } from '../parsing/times';
import type { SHIFT_FIELDS } from './fields';

export interface Timing extends Interval {
  date: PlainDate;
  /** The local day and clock times. */
  description: string;
  /** A sentence for each time that a clock change skips. Empty if there is none. */
  skippedTimeNote: string;
  /** A sentence for each time that a clock change repeats. Empty if there is none. */
  repeatedTimeNote: string;
}

interface ResolvedTime {
  instant: Instant;
  /** As the file writes it, even if a clock change skips it. */
  clockTime: ClockTime;
  skippedTimeNote?: string;
  repeatedTimeNote?: string;
}

function isRepeatedLocalTime(instant: Instant, zone: string): boolean {
  return DateTime.fromISO(instant, { zone }).getPossibleOffsets().length > 1;
}

function resolveClockTime(
  date: PlainDate,
  clockTime: ClockTime,
  timeZone: string,
): ResolvedTime {
  if (clockTime === '24:00')
    return resolveClockTime(addDays(date, 1), '00:00', timeZone);
  const instant = resolveLocalTime(date, clockTime, timeZone);
  const actualClockTime = getLocalClockTime(instant, timeZone);
  if (actualClockTime !== clockTime)
    return {
      instant,
      clockTime,
      skippedTimeNote: `The clocks go forward on ${describeDate(date)}, so ${clockTime} becomes ${actualClockTime}.`,
    };
  if (isRepeatedLocalTime(instant, timeZone))
    return {
      instant,
      clockTime,
      repeatedTimeNote: `The clocks go back on ${describeDate(date)}, so ${clockTime} happens twice. The first is used.`,
    };
  return { instant, clockTime };
}

/** Null if neither `time` nor `defaultDate` gives a date. */
function resolveTime(
  time: TimeValue,
  defaultDate: PlainDate | undefined,
  timeZone: string,
): ResolvedTime | null {
  if ('instant' in time)
    return { ...time, clockTime: getLocalClockTime(time.instant, timeZone) };
  const date = time.date ?? defaultDate;
  return date ? resolveClockTime(date, time.clockTime, timeZone) : null;
}

/** Null if the row has no date. Without an end date, an end at or before the start means the next day. */
export function resolveTiming(
  values: ParsedRow<typeof SHIFT_FIELDS>['values'],
  timeZone: string,
): Timing | null {
  const start =
    values.start && resolveTime(values.start, values.date, timeZone);
  if (!start || !values.end) return null;
  const date = getLocalDate(start.instant, timeZone);
  const endsNextDay =
    'clockTime' in values.end && values.end.clockTime <= start.clockTime;
  const end = resolveTime(
    values.end,
    values.endDate ?? addDays(date, endsNextDay ? 1 : 0),
    timeZone,
  );
  if (!end) return null;

  const interval = { start: start.instant, end: end.instant };
  return {
    ...interval,
    date,
    description: describeInterval(interval, timeZone),
    skippedTimeNote: joinSentences(start.skippedTimeNote, end.skippedTimeNote),
    repeatedTimeNote: joinSentences(
      start.repeatedTimeNote,
      end.repeatedTimeNote,
    ),
  };
}
