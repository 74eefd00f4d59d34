import { MAX_IMPORT_ROWS } from '@rotaloom/core/contract/imports';
import Papa from 'papaparse';
import { createUnreadableFileError } from './fileErrors';
import {
  compareHeaderMatches,
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
} from './headerRow';
import { hasContent, toTextCell, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t'];
// Exports write ="007" to stop Excel dropping the zeros.
const TEXT_FORMULA = /^="([^"]*)"$/;

interface TextRow extends SheetRow {
  hasUnmatchedQuote: boolean;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createUnreadableFileError();
  }
}

/** Papa Parse recognises a quoted cell only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(
    new RegExp(`(^|${delimiter}) *("[^"]*(?:""[^"]*)*")`, 'gm'),
    '$1$2',
  );
}

function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): TextRow[] {
  const rows: TextRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const row = {
        rowNumber,
        cells: data.map((cell) => toTextCell(cell.replace(TEXT_FORMULA, '$1'))),
        hasUnmatchedQuote: errors.length > 0,
      };
      if (hasContent(row)) rows.push(row);
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** The header decides, because titles, lists in cells and decimal commas mislead a count of delimiters. */
function chooseDelimiter(
  text: string,
  knownHeaders: ReadonlySet<string>,
): string {
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    ...findHeaderRow(
      parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT),
      knownHeaders,
    ),
  }));
  return candidates.reduce((best, candidate) =>
    compareHeaderMatches(candidate, best) < 0 ? candidate : best,
  ).delimiter;
}

/** Reads CSV or TSV, and stops once the file is certain to exceed the row limit. */
export function readDelimitedText(
  bytes: Uint8Array,
  knownHeaders: ReadonlySet<string>,
): Sheet {
  const text = decodeText(bytes)
    .replace(/\r\n?/g, '\n')
    // Excel does not show this directive as a row.
    .replace(/^sep=.\n/, '');
  const rows = parseRows(
    text,
    chooseDelimiter(text, knownHeaders),
    HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROWS + 1,
  );
  const malformedRow = rows.find((row) => row.hasUnmatchedQuote);
  if (malformedRow)
    throw createUnreadableFileError(
      `Row ${malformedRow.rowNumber} has a quotation mark (") out of place.`,
    );
  return { name: null, rows };
}
