import { findTimingError } from '@rotaloom/core/rules/shiftTiming';
import { joinSentences } from '../parsing/text';
import { visitRows } from '../../../platform/visitRows';
import type { ImportReport } from '../report';
import type { ResolvedRow } from './resolveRows';
import { toShiftIdentity, toShiftKey } from './storedShifts';

/** `firstRow` is the first that resolves to the same shift as `row`. */
function findTimingProblem(
  { timing, values }: ResolvedRow,
  firstRow: ResolvedRow,
): string | null {
  if (timing.skippedTimeNote !== firstRow.timing.skippedTimeNote)
    return joinSentences(
      firstRow.timing.skippedTimeNote,
      timing.skippedTimeNote,
      `That makes this the same shift as row ${firstRow.rowNumber}. Correct the time on one of the two rows.`,
    );
  const error = findTimingError({
    ...timing,
    breakMinutes: values.breakMinutes ?? 0,
  });
  return (
    error &&
    joinSentences(
      timing.skippedTimeNote,
      timing.repeatedTimeNote,
      `${error.message}.`,
    )
  );
}

/** Returns the rows whose times are valid, and reports every time that a clock change skips or repeats. */
export async function validateTimings(
  rows: ResolvedRow[],
  report: ImportReport,
): Promise<ResolvedRow[]> {
  const firstRowsByKey = new Map<string, ResolvedRow>();
  await visitRows(rows, (row) => {
    const { rowNumber, timing } = row;
    const key = toShiftKey(toShiftIdentity(row));
    const firstRow = firstRowsByKey.get(key) ?? row;
    firstRowsByKey.set(key, firstRow);

    const problem = findTimingProblem(row, firstRow);
    const note = joinSentences(timing.skippedTimeNote, timing.repeatedTimeNote);
    if (problem) report.addProblem(rowNumber, problem);
    else if (note) report.addWarning(rowNumber, note);
  });
  return rows.filter((row) => !report.hasProblem(row.rowNumber));
}
