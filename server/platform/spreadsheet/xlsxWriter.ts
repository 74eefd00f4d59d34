import { Readable } from 'node:stream';
import { countDaysBetween } from '@rotaloom/core/rules/time';
import escapeMarkup from 'escape-html';
import { createZipStream, type AddZipEntry } from '../zip';
import { escapeFormula, isEscapedFormula } from './formulaEscape';
import {
  splitIntoBatches,
  type CellValue,
  type Column,
  type Table,
} from './table';
import {
  buildIndexParts,
  CONSTANT_PARTS,
  getSheetPath,
  MAIN_NAMESPACE,
  STYLE_INDEXES,
  XML_DECLARATION,
} from './xlsxParts';

// write-excel-file builds the whole sheet in memory and stamps the archive with the
// current time. Exports have to stream, and a pay run's file has to be reproducible.

/** The date whose serial number is 0. */
export const EXCEL_EPOCH = '1899-12-30';

// Excel drops the rows of a sheet past 1,048,576.
const MAX_ROWS_PER_SHEET = 1_000_000;
const MIN_COLUMN_WIDTH = 14;
const LETTER_COUNT = 26;
// Characters that XML 1.0 forbids, and an underscore that would read as the start of an escape.
const UNSAFE_CHARACTERS = /[^\t\n\r\x20-\ufffd]|_(?=x[\dA-Fa-f]{4}_)/g;

interface Cell {
  style: keyof typeof STYLE_INDEXES;
  value: CellValue;
}

/** 0 is "A" and 26 is "AA". */
export function toColumnLetters(index: number): string {
  const letter = String.fromCharCode(
    'A'.charCodeAt(0) + (index % LETTER_COUNT),
  );
  return index < LETTER_COUNT
    ? letter
    : toColumnLetters(Math.floor(index / LETTER_COUNT) - 1) + letter;
}

function encodeText(text: string): string {
  // A string cell is never evaluated, but an import would strip what looks like an escape.
  const importSafeText = isEscapedFormula(text) ? escapeFormula(text) : text;
  return escapeMarkup(importSafeText).replace(
    UNSAFE_CHARACTERS,
    (character) =>
      `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

function renderCell({ style, value }: Cell, address: string): string {
  const text = String(value ?? '');
  if (text === '') return '';
  const attributes = `r="${address}" s="${STYLE_INDEXES[style]}"`;
  if (style === 'text' || style === 'header')
    return `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${encodeText(text)}</t></is></c>`;
  const number =
    style === 'date' ? countDaysBetween(EXCEL_EPOCH, text) : Number(text);
  return `<c ${attributes}><v>${number}</v></c>`;
}

function renderRow(cells: Cell[], rowNumber: number): string {
  const content = cells.map((cell, index) =>
    renderCell(cell, toColumnLetters(index) + rowNumber),
  );
  return `<row r="${rowNumber}">${content.join('')}</row>`;
}

function renderColumnWidth<Row>(
  { header, width }: Column<Row>,
  index: number,
): string {
  const characterCount = width ?? Math.max(MIN_COLUMN_WIDTH, header.length + 2);
  return `<col min="${index + 1}" max="${index + 1}" width="${characterCount}" customWidth="1"/>`;
}

async function* generateSheet<Row>(
  columns: Table<Row>['columns'],
  batches: AsyncIterable<Row[]>,
): AsyncGenerator<string> {
  yield `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">`;
  yield '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';
  yield `<cols>${columns.map(renderColumnWidth).join('')}</cols><sheetData>`;

  let rowNumber = 1;
  yield renderRow(
    columns.map(({ header }) => ({ style: 'header', value: header })),
    rowNumber,
  );
  for await (const batch of batches) {
    let chunk = '';
    for (const row of batch) {
      rowNumber += 1;
      chunk += renderRow(
        columns.map((column) => ({
          style: column.type ?? 'text',
          value: column.getValue(row),
        })),
        rowNumber,
      );
    }
    yield chunk;
  }
  yield '</sheetData></worksheet>';
}

/** Returns the number of sheets. */
async function addSheets<Row>(
  addEntry: AddZipEntry,
  { columns, rows }: Table<Row>,
): Promise<number> {
  const batches = splitIntoBatches(rows);
  let next = await batches.next();

  async function* takeSheetBatches(): AsyncGenerator<Row[]> {
    let rowCount = 0;
    while (!next.done && rowCount < MAX_ROWS_PER_SHEET) {
      rowCount += next.value.length;
      yield next.value;
      next = await batches.next();
    }
  }

  let sheetCount = 0;
  try {
    do {
      sheetCount += 1;
      await addEntry(
        `xl/${getSheetPath(sheetCount)}`,
        Readable.from(generateSheet(columns, takeSheetBatches()), {
          objectMode: false,
        }),
      );
    } while (!next.done);
  } finally {
    await batches.return(undefined);
  }
  return sheetCount;
}

async function addParts(
  addEntry: AddZipEntry,
  parts: Record<string, string>,
): Promise<void> {
  for (const [path, xml] of Object.entries(parts))
    await addEntry(path, XML_DECLARATION + xml);
}

export function createXlsxStream<Row>(table: Table<Row>): Readable {
  return createZipStream(async (addEntry) => {
    await addParts(addEntry, CONSTANT_PARTS);
    await addParts(addEntry, buildIndexParts(await addSheets(addEntry, table)));
  });
}
