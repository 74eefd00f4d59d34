import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { escapeFormula } from './formulaEscape';
import { splitIntoBatches, type Column, type Table } from './table';

const LINE_ENDING = '\r\n';

function formatCell<Row>(column: Column<Row>, row: Row): string {
  const { type = 'text' } = column;
  const text = String(column.getValue(row) ?? '');
  return type === 'text' ? escapeFormula(text) : text;
}

function formatLines(lines: string[][]): string {
  return Papa.unparse(lines, { newline: LINE_ENDING }) + LINE_ENDING;
}

async function* generateCsv<Row>({
  columns,
  rows,
  hasByteOrderMark = true,
}: Table<Row>): AsyncGenerator<string> {
  const headers = columns.map((column) => escapeFormula(column.header));
  yield (hasByteOrderMark ? Papa.BYTE_ORDER_MARK : '') + formatLines([headers]);
  for await (const batch of splitIntoBatches(rows)) {
    yield formatLines(
      batch.map((row) => columns.map((column) => formatCell(column, row))),
    );
  }
}

export function createCsvStream<Row>(table: Table<Row>): Readable {
  return Readable.from(generateCsv(table), { objectMode: false });
}
