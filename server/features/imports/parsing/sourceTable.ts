import {
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  type RowMessage,
} from '@rotaloom/core/contract/imports';
import { InvalidInputError } from '../../../platform/errors';
import { toColumnLetters } from '../../../platform/spreadsheet/xlsxWriter';
import { readDelimitedText } from './delimitedText';
import { createColumnLimitError, createRowLimitError } from './fileErrors';
import { compareHeaderMatches, findHeaderRow } from './headerRow';
import { listFilledCells, type SheetRow } from './sheet';
import { collapseWhitespace, quoteText, toKeyword, truncateText } from './text';
import { isWorkbook, readWorkbook } from './workbook';

const TOTAL_KEYWORDS = ['total', 'totals', 'grandtotal'];

export interface SourceColumn {
  index: number;
  /** Unique in the table, and never blank. */
  header: string;
  example: string;
}

export interface SourceTable {
  sheetName: string | null;
  sheetNames: string[];
  headerRow: SheetRow;
  columns: SourceColumn[];
  rows: SheetRow[];
  warnings: RowMessage[];
}

function listColumns(headerRow: SheetRow, rows: SheetRow[]): SourceColumn[] {
  const headers = headerRow.cells.map((cell) =>
    collapseWhitespace(String(cell)),
  );
  return headers.flatMap((header, index) => {
    const example = String(
      rows.find((row) => row.cells[index])?.cells[index] ?? '',
    );
    if (header === '' && example === '') return [];
    const isUnique = header !== '' && headers.indexOf(header) === index;
    return {
      index,
      header: isUnique
        ? header
        : `${header} (column ${toColumnLetters(index)})`.trim(),
      example: truncateText(example.replace(/ 00:00$/, '')),
    };
  });
}

function isTotalRow(row: SheetRow): boolean {
  const [label, ...amounts] = listFilledCells(row).map(String);
  return (
    TOTAL_KEYWORDS.includes(toKeyword(label ?? '')) &&
    !amounts.some((amount) => /\p{L}/u.test(amount))
  );
}

function hasSameCells(first: SheetRow, second: SheetRow): boolean {
  return first.cells.every((cell, index) => cell === second.cells[index]);
}

/** Finds the table in a file: on `sheetName`, or else on the sheet with the most `knownHeaders`. */
export async function readSourceTable(
  bytes: Buffer,
  knownHeaders: ReadonlySet<string>,
  sheetName?: string,
): Promise<SourceTable> {
  const allSheets = isWorkbook(bytes)
    ? await readWorkbook(bytes)
    : [readDelimitedText(bytes, knownHeaders)];
  const sheets = allSheets.filter((sheet) => sheet.rows.length > 0);
  const sheetNames = sheets.flatMap(({ name }) => name ?? []);
  if (sheetName !== undefined && !sheetNames.includes(sheetName))
    throw new InvalidInputError({
      sheetName: 'The file has no sheet with this name',
    });

  const [sheet, nextBestSheet] = sheets
    .filter(({ name }) => sheetName === undefined || name === sheetName)
    .map((candidate) => ({
      ...candidate,
      ...findHeaderRow(candidate.rows, knownHeaders),
    }))
    .sort(compareHeaderMatches);
  const headerRow = sheet?.rows[sheet.rowIndex];
  if (!sheet || !headerRow)
    throw new InvalidInputError({ file: 'This file is empty.' }, 'file_empty');

  const rowsBelowHeader = sheet.rows.slice(sheet.rowIndex + 1);
  if (rowsBelowHeader.length > MAX_IMPORT_ROWS) throw createRowLimitError();
  if (headerRow.cells.length > MAX_IMPORT_COLUMNS)
    throw createColumnLimitError();

  const rows = rowsBelowHeader.filter((row) => !hasSameCells(headerRow, row));
  const warnings: RowMessage[] = [];
  if (
    nextBestSheet?.name &&
    nextBestSheet.knownHeaderCount === sheet.knownHeaderCount
  ) {
    warnings.push({
      row: headerRow.rowNumber,
      message: `One sheet is imported at a time, so ${quoteText(nextBestSheet.name)} is left out.`,
    });
  }
  const lastRow = rows.at(-1);
  if (lastRow && isTotalRow(lastRow)) {
    rows.pop();
    warnings.push({
      row: lastRow.rowNumber,
      message: 'This row of totals is left out.',
    });
  }
  return {
    sheetName: sheet.name,
    sheetNames,
    headerRow,
    columns: listColumns(headerRow, rows),
    rows,
    warnings,
  };
}
