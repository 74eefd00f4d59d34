import { EventEmitter, once } from 'node:events';
import { buffer, text } from 'node:stream/consumers';
import { readSheet } from 'read-excel-file/node';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createCsvStream } from './csvWriter';
import { createSpreadsheetDownload } from './download';
import { escapeFormula, unescapeFormula } from './formulaEscape';
import type { CellValue, Column } from './table';
import { createXlsxStream } from './xlsxWriter';

const columns: Column<CellValue[]>[] = [
  { header: 'Name', getValue: (row) => row[0] },
  { header: 'Amount', type: 'money', getValue: (row) => row[1] },
  { header: 'Date', type: 'date', getValue: (row) => row[2] },
];
const rows = [['=1+<b>&', '-12.50', '2027-03-28']];

afterEach(() => vi.useRealTimers());

test('CSV escapes text that starts like a formula, but not a negative number', async () => {
  expect(await text(createCsvStream({ columns, rows }))).toBe(
    "Name,Amount,Date\r\n'=1+<b>&,-12.50,2027-03-28\r\n",
  );
});

test('xlsx holds text, number and date cells', async () => {
  const [, row] = await readSheet(
    await buffer(createXlsxStream({ columns, rows })),
  );
  expect(row).toEqual(['=1+<b>&', -12.5, new Date('2027-03-28')]);
});

test.each(['=A1', '+44', '-1', '@home', "'=A1", "'Tis"])(
  'the formula escape of %s is reversible',
  (value) => {
    expect(unescapeFormula(escapeFormula(value))).toBe(value);
  },
);

describe.each([
  ['CSV', createCsvStream],
  ['xlsx', createXlsxStream],
])('%s', (_name, createStream) => {
  test('the same rows give the same bytes on another day', async () => {
    const firstBytes = await buffer(createStream({ columns, rows }));
    vi.setSystemTime('2031-05-06T07:08:09Z');
    expect(await buffer(createStream({ columns, rows }))).toEqual(firstBytes);
  });

  test('a failure of the row source fails the stream', async () => {
    function* generateRows() {
      yield* rows;
      throw new Error('Connection lost');
    }
    await expect(
      buffer(createStream({ columns, rows: generateRows() })),
    ).rejects.toThrow('Connection lost');
  });

  test('destroying the stream closes the row source', async () => {
    const source = new EventEmitter();
    function* generateRows() {
      source.emit('open');
      try {
        while (true) yield* rows;
      } finally {
        source.emit('close');
      }
    }
    const stream = createStream({ columns, rows: generateRows() }).resume();
    source.on('open', () => stream.destroy());
    await expect(once(source, 'close')).resolves.toEqual([]);
  });
});

test('a fifth download reads no row until one of four stalled downloads closes', async () => {
  let startedCount = 0;
  async function* generateInfiniteRows() {
    startedCount++;
    while (true) yield rows[0];
  }
  const bodies = Array.from(
    { length: 5 },
    () =>
      createSpreadsheetDownload('rows', 'csv', {
        columns,
        rows: generateInfiniteRows(),
      }).body,
  );
  await expect.poll(() => startedCount).toBe(4);
  bodies[0].destroy();
  await expect.poll(() => startedCount).toBe(5);
  for (const body of bodies) body.destroy();
});
