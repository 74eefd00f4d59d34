import { Readable } from 'node:stream';
import { escapeFormula } from './formulaEscape';
import { splitIntoBatches, type Column, type Table } from './table';

const LINE_ENDING = '\r\n';
const BYTE_ORDER_MARK = '\uFEFF';
const NEEDS_QUOTES = /[",\r\n\uFEFF]|^ | $/;

/** RFC 4180 quoting. Papa.unparse gives the same text, but took a sixth of a full export's time. */
function quoteField(text: string): string {
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function formatCell<Row>(column: Column<Row>, row: Row): string {
  const { type = 'text' } = column;
  const text = String(column.getValue(row) ?? '');
  return type === 'text' ? escapeFormula(text) : text;
}

function formatLines(lines: string[][]): string {
  return lines
    .map((fields) => fields.map(quoteField).join(',') + LINE_ENDING)
    .join('');
}

async function* generateCsv<Row>({
  columns,
  rows,
  hasByteOrderMark = true,
}: Table<Row>): AsyncGenerator<string> {
  const headers = columns.map((column) => escapeFormula(column.header));
  yield (hasByteOrderMark ? BYTE_ORDER_MARK : '') + formatLines([headers]);
  for await (const batch of splitIntoBatches(rows)) {
    yield formatLines(
      batch.map((row) => columns.map((column) => formatCell(column, row))),
    );
  }
}

export function createCsvStream<Row>(table: Table<Row>): Readable {
  return Readable.from(generateCsv(table), { objectMode: false });
}
