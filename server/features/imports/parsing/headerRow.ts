import { listFilledCells, type SheetRow } from './sheet';
import { toKeyword } from './text';

export const HEADER_SEARCH_ROW_COUNT = 30;

interface HeaderMatch {
  rowIndex: number;
  knownHeaderCount: number;
  cellCount: number;
}

/** Sorts the likelier header first. */
export function compareHeaderMatches(
  first: HeaderMatch,
  second: HeaderMatch,
): number {
  return (
    second.knownHeaderCount - first.knownHeaderCount ||
    second.cellCount - first.cellCount
  );
}

/** Finds the header below any title rows: the row with the most `knownHeaders`, or else the widest. */
export function findHeaderRow(
  rows: readonly SheetRow[],
  knownHeaders: ReadonlySet<string>,
): HeaderMatch {
  let bestMatch: HeaderMatch = {
    rowIndex: 0,
    knownHeaderCount: 0,
    cellCount: 0,
  };
  for (const [rowIndex, row] of rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .entries()) {
    const cells = listFilledCells(row);
    const knownHeaderCount = cells.filter((cell) =>
      knownHeaders.has(toKeyword(String(cell))),
    ).length;
    const match = { rowIndex, knownHeaderCount, cellCount: cells.length };
    const order = compareHeaderMatches(match, bestMatch);
    // The title "Locations" ties with the single header "Name" below it.
    const isBelowTitle =
      order === 0 &&
      knownHeaderCount > 0 &&
      rowIndex === bestMatch.rowIndex + 1;
    if (order < 0 || isBelowTitle) bestMatch = match;
  }
  return bestMatch;
}
