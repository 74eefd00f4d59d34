import type { DateOrder, FileLayout } from '@rotaloom/core/contract/imports';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { buildDate, splitDateTime } from './dates';
import type { SheetRow } from './sheet';

const YEAR_LAST_DATE = /^(\d{1,2})[-/. ](\d{1,2})[-/. ](\d{4}|\d\d)$/;

interface DateOrderEvidence {
  /** The order that every date with only one valid reading agrees on. */
  provenOrder: DateOrder | undefined;
  /** The first date with two readings, if no order is proven. */
  ambiguousDate: (FileLayout['ambiguousDate'] & { rowNumber: number }) | null;
}

function parseBothOrders(dateText: string): {
  dayFirst: PlainDate | null;
  monthFirst: PlainDate | null;
} {
  const [, first, second, year] = YEAR_LAST_DATE.exec(dateText) ?? [];
  if (!first || !second || !year) return { dayFirst: null, monthFirst: null };
  return {
    dayFirst: buildDate(year, second, first),
    monthFirst: buildDate(year, first, second),
  };
}

export function inferDateOrder(
  rows: SheetRow[],
  columnIndexes: number[],
): DateOrderEvidence {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: DateOrderEvidence['ambiguousDate'] = null;
  for (const { rowNumber, cells } of rows) {
    for (const columnIndex of columnIndexes) {
      const { dateText } = splitDateTime(String(cells[columnIndex] ?? ''));
      const { dayFirst, monthFirst } = parseBothOrders(dateText);
      if (dayFirst === monthFirst) continue;
      if (dayFirst && monthFirst)
        ambiguousDate ??= { rowNumber, text: dateText, dayFirst, monthFirst };
      else provenOrders.add(dayFirst ? 'day_first' : 'month_first');
    }
  }
  const [provenOrder] = provenOrders;
  return provenOrders.size === 1
    ? { provenOrder, ambiguousDate: null }
    : { provenOrder: undefined, ambiguousDate };
}

/** Rewrites a date such as 03/04/2027 with the year first. `order` decides only if both readings exist. */
export function applyDateOrder(
  text: string,
  order: DateOrder | undefined,
): string {
  const { dateText, timeText } = splitDateTime(text);
  const { dayFirst, monthFirst } = parseBothOrders(dateText);
  const date =
    order === 'month_first'
      ? (monthFirst ?? dayFirst)
      : (dayFirst ?? monthFirst);
  if (!date) return text;
  return timeText ? `${date} ${timeText}` : date;
}
