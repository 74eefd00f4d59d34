import { expect, test } from 'vitest';
import { parseDate } from './dates';
import { identifierSchema } from './field';
import { moneyCellSchema } from './numbers';
import { timeCellSchema } from './times';

test.each([
  ['12.5', '12.50'],
  ['12,50', '12.50'],
  ['£12.50', '12.50'],
  ['12,50 €', '12.50'],
  ['0', '0.00'],
  ['1,250.00', '1250.00'],
  ['1.250,00', '1250.00'],
  ['1 250', '1250.00'],
  ['1.25E+01', '12.50'],
])('the amount %s is %s', (text, expected) => {
  expect(moneyCellSchema.parse(text)).toBe(expected);
});

test.each([
  ['1,250', 'thousands or decimals'],
  ['12.3456', 'two decimals'],
  ['-12', 'cannot be negative'],
  ['about 12', 'Enter an amount'],
])('the amount %s is rejected with "%s"', (text, expectedMessage) => {
  expect(() => moneyCellSchema.parse(text)).toThrow(expectedMessage);
});

test.each([
  '2027-03-15',
  '2027/3/15',
  '15 March 2027',
  '15th Mar 2027',
  '15-Mar-27',
  'March 15, 2027',
  'Mon 15 Mar 2027',
  '46461',
  '2027-03-15T00:00:00',
])('the date %s is 15 March 2027', (text) => {
  expect(parseDate(text)).toBe('2027-03-15');
});

test.each(['2027-02-30', '15 Smarch 2027', 'March 2027', '2027', '12345'])(
  '%s is not a date',
  (text) => {
    expect(parseDate(text)).toBeNull();
  },
);

test.each([
  ['9:30', '09:30'],
  ['09:30:00', '09:30'],
  ['9.30', '09:30'],
  ['0930', '09:30'],
  ['5pm', '17:00'],
  ['12:15 AM', '00:15'],
  ['12 pm', '12:00'],
  ['0.375', '09:00'],
])('the time %s is %s', (text, clockTime) => {
  expect(timeCellSchema.parse(text)).toEqual({ clockTime });
});

test.each(['9', '9.5', '25:00', '13pm', '2027-03-15'])(
  '%s is not a time',
  (text) => {
    expect(timeCellSchema.safeParse(text).success).toBe(false);
  },
);

test('a phone that a spreadsheet shortened is rejected', () => {
  expect(() => identifierSchema.parse('4.47701E+11')).toThrow(
    'shortened this number',
  );
});
