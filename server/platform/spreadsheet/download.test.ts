import { EventEmitter, once } from 'node:events';
import type { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { readSheet } from 'read-excel-file/node';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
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

test('xlsx continues on a second sheet after a million rows', async () => {
  const workbook = await buffer(
    createXlsxStream({
      columns: columns.slice(0, 1),
      rows: [...Array<CellValue[]>(1_000_000).fill([]), ['Last']],
    }),
  );
  expect(await readSheet(workbook, 2)).toEqual([['Name'], ['Last']]);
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

describe('downloads that nobody reads', () => {
  const manyRows = Array.from({ length: 20_000 }, () => rows).flat();

  function startDownload(
    memberId: string,
    tableRows: Iterable<CellValue[]> = manyRows,
  ): Readable {
    const { body } = createSpreadsheetDownload(
      { actor: { id: memberId } },
      'rows',
      'csv',
      { columns, rows: tableRows },
    );
    onTestFinished(() => void body.destroy());
    return body;
  }

  test("do not block another member's download", async () => {
    for (const memberId of ['a', 'a', 'a', 'a', 'b', 'c', 'd', 'e'])
      startDownload(memberId);
    expect(await text(startDownload('other', rows))).toContain('-12.50');
  });

  test("make the same member's third download wait until one closes", async () => {
    let hasStarted = false;
    function* generateRows() {
      hasStarted = true;
      yield* rows;
    }
    const firstBody = startDownload('member');
    startDownload('member');
    const thirdBody = startDownload('member', generateRows());
    await once(firstBody, 'finish');
    expect(hasStarted).toBe(false);

    firstBody.destroy();
    expect(await text(thirdBody)).toContain('-12.50');
  });
});
