import { visitRows } from '../../../platform/visitRows';
import type { LocationRecord, NamedRecord } from '../nameIndex';
import type { ParsedRow } from '../parsing/field';
import type { PlanInput } from '../planner';
import type { Resolvers } from '../references';
import type { SHIFT_FIELDS } from './fields';
import { resolveTiming, type Timing } from './timing';

export interface ResolvedRow extends ParsedRow<typeof SHIFT_FIELDS> {
  location: LocationRecord;
  job: NamedRecord;
  timing: Timing;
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
