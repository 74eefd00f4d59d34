import { text as readText } from 'node:stream/consumers';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createCsvStream } from './csvWriter';

test.each([
  'Ann',
  '',
  'Ash, Ann',
  'Ann "Annie" Ash',
  'Ann\nAsh',
  'Ann\rAsh',
  ' Ann',
  'Ann ',
  'Ann\uFEFF',
])('quotes %j as Papa Parse does', async (name) => {
  const stream = createCsvStream({
    columns: [{ header: 'Name', getValue: (row: string) => row }],
    rows: [name],
    hasByteOrderMark: false,
  });
  expect(await readText(stream)).toBe(
    `${Papa.unparse([['Name'], [name]])}\r\n`,
  );
});
