import {
  addDays,
  getLocalClockTime,
  getLocalDate,
  resolveLocalTime,
  type Instant,
  type Interval,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { describeInterval } from '@rotaloom/core/text/messageFormat';
import type { LocationRecord, NamedRecord } from '../nameIndex';
import type { ParsedRow } from '../parsing/field';
import type { TimeValue } from '../parsing/times';
import { visitRows, type PlanInput } from '../planner';
import type { Resolvers } from '../references';
import type { SHIFT_FIELDS } from './fields';

type ShiftRow = ParsedRow<typeof SHIFT_FIELDS>;

interface Timing extends Interval {
  date: PlainDate;
  /** The local day and clock times. */
  description: string;
}

export interface ResolvedRow extends ShiftRow {
  location: LocationRecord;
  job: NamedRecord;
  timing: Timing;
}

/** Null if neither the cell nor `defaultDate` gives a date. */
function resolveStart(
  start: TimeValue,
  defaultDate: PlainDate | undefined,
  timeZone: string,
): Instant | null {
  if ('instant' in start) return start.instant;
  const date = start.date ?? defaultDate;
  return date ? resolveLocalTime(date, start.clockTime, timeZone) : null;
}

/** Without a date, an end at or before the start means the next day. */
function resolveEnd(
  end: TimeValue,
  endDate: PlainDate | undefined,
  start: Instant,
  timeZone: string,
): Instant {
  if ('instant' in end) return end.instant;
  const startDate = getLocalDate(start, timeZone);
  const impliedDate =
    end.clockTime <= getLocalClockTime(start, timeZone)
      ? addDays(startDate, 1)
      : startDate;
  return resolveLocalTime(
    end.date ?? endDate ?? impliedDate,
    end.clockTime,
    timeZone,
  );
}

function resolveTiming(
  values: ShiftRow['values'],
  timeZone: string,
): Timing | null {
  const start =
    values.start && resolveStart(values.start, values.date, timeZone);
  if (!start || !values.end) return null;
  const end = resolveEnd(values.end, values.endDate, start, timeZone);
  return {
    start,
    end,
    date: getLocalDate(start, timeZone),
    description: describeInterval({ start, end }, timeZone),
  };
}

/** The rows that name a known location and job and a valid time. The others get a problem. */
export async function resolveRows(
  { rows, report }: Pick<PlanInput<typeof SHIFT_FIELDS>, 'rows' | 'report'>,
  resolvers: Resolvers,
): Promise<ResolvedRow[]> {
  // Zone conversions are slow, and a rota repeats few distinct times.
  const timingCache = new Map<string, Timing | null>();
  const resolvedRows: ResolvedRow[] = [];
  await visitRows(rows, ({ rowNumber, values }) => {
    const location =
      values.location &&
      resolvers.location.resolveName(rowNumber, values.location);
    const job = values.job && resolvers.job.resolveName(rowNumber, values.job);
    if (!location || !job || report.hasProblem(rowNumber)) return;

    const cacheKey = JSON.stringify([
      location.timeZone,
      values.date,
      values.start,
      values.endDate,
      values.end,
    ]);
    const timing =
      timingCache.get(cacheKey) ?? resolveTiming(values, location.timeZone);
    timingCache.set(cacheKey, timing);
    if (timing) resolvedRows.push({ rowNumber, values, location, job, timing });
    else
      report.addProblem(
        rowNumber,
        'This shift has no date. Put it in a Date column, or with the time under Start.',
      );
  });
  return resolvedRows;
}
