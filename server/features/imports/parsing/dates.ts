import { dateSchema } from '@rotaloom/core/contract/fields';
import { addDays, type PlainDate } from '@rotaloom/core/rules/time';
import { Info } from 'luxon';
import { EXCEL_EPOCH } from '../../../platform/spreadsheet/xlsxWriter';
import { createCellSchema } from './field';

const MONTH_NAMES = Info.months('long', { locale: 'en' }).map((name) =>
  name.toLowerCase(),
);
const LAST_TWO_DIGIT_YEAR_OF_2000S = 69;

const LEADING_WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[,.]? +/i;
const TRAILING_TIME = /(?<=\d)(?:,? +|T)(?=\d{1,2}(?::\d\d| ?[ap]m$))/i;
const SERIAL_NUMBER = /^\d{5}(\.\d+)?$/;

// dateOrder.ts has already rewritten dates such as 03/04/2027 with the year first.
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<day>\d{1,2})(st|nd|rd|th)?[-/. ]+(?<month>[a-z]{3,9})[-/., ]+(?<year>\d{4}|\d\d)$/i,
  /^(?<month>[a-z]{3,9})\.? (?<day>\d{1,2})(st|nd|rd|th)?,? (?<year>\d{4})$/i,
];

/** Splits "Mon 15/03/2027 09:00" into "15/03/2027" and "09:00". */
export function splitDateTime(text: string): {
  dateText: string;
  timeText: string | undefined;
} {
  const [dateText = '', ...timeParts] = text
    .normalize('NFKC')
    .replace(LEADING_WEEKDAY, '')
    .split(TRAILING_TIME);
  return { dateText, timeText: timeParts.join(' ') || undefined };
}

function expandYear(year: string): string {
  if (year.length === 4) return year;
  return (Number(year) <= LAST_TWO_DIGIT_YEAR_OF_2000S ? '20' : '19') + year;
}

/** `month` is a number or the start of an English name. Null if the date does not exist. */
export function buildDate(
  year: string,
  month: string,
  day: string,
): PlainDate | null {
  const monthNumber =
    Number(month) ||
    MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase())) + 1;
  const date = [
    expandYear(year),
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return dateSchema.safeParse(date).data ?? null;
}

/** Ignores a weekday before the date and a time after it. */
export function parseDate(text: string): PlainDate | null {
  const { dateText } = splitDateTime(text);
  if (SERIAL_NUMBER.test(dateText))
    return (
      dateSchema.safeParse(addDays(EXCEL_EPOCH, Math.floor(Number(dateText))))
        .data ?? null
    );
  for (const pattern of DATE_PATTERNS) {
    const { year, month, day } = pattern.exec(dateText)?.groups ?? {};
    if (year && month && day) return buildDate(year, month, day);
  }
  return null;
}

export const DATE_MESSAGE =
  'Enter a real date, like 2027-03-15 or 15 March 2027';
export const dateCellSchema = createCellSchema(parseDate, DATE_MESSAGE);
