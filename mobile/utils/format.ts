import { memoize } from '@rotaloom/core/memoize';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getLocalClockTime,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  type Instant,
  type Interval,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { getCalendars, getLocales } from 'expo-localization';

const LOCALE = getLocales()[0].languageTag;

// The examples are en-GB.
const DATE_STYLES = {
  /** 14 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 14 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thu 14 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 14 January */
  heading: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};
const MAX_BADGE_COUNT = 99;
const REFERENCE_MONDAY = '2024-01-01';

// Constructing an Intl formatter is far slower than using one.
const getDateFormatter = memoize(
  (style: DateStyle) =>
    new Intl.DateTimeFormat(LOCALE, { ...DATE_STYLES[style], timeZone: 'UTC' }),
);
const getMoneyFormatter = memoize(
  (currency: string) =>
    new Intl.NumberFormat(LOCALE, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
    }),
);
const numberFormatter = new Intl.NumberFormat(LOCALE, {
  maximumFractionDigits: 2,
});

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getToday(timeZone: string): PlainDate {
  return getLocalDate(toInstant(Date.now()), timeZone);
}

export function formatDate(date: PlainDate, style: DateStyle = 'long'): string {
  return getDateFormatter(style).format(new Date(date));
}

/** "Today", "Tomorrow" or "Thursday 14 January" */
export function formatDayHeading(date: PlainDate, timeZone: string): string {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(getToday(timeZone), date)] ??
    formatDate(date, 'heading')
  );
}

/** `weekday` is 1 (Monday) to 7. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayShort' = 'weekday',
): string {
  return formatDate(addDays(REFERENCE_MONDAY, weekday - 1), style);
}

/** "11–17 January" or "28 Dec – 3 Jan". Both dates are inclusive. */
export function formatDateRange(from: PlainDate, to: PlainDate): string {
  const endText = formatDate(to, 'dayMonth');
  if (from === to) return endText;
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  const isDayFirstLocale = endText.startsWith(formatDate(to, 'day'));
  return isSameMonth && isDayFirstLocale
    ? `${formatDate(from, 'day')}–${endText}`
    : `${formatDate(from, 'dayMonthShort')} – ${formatDate(to, 'dayMonthShort')}`;
}

export function formatWeek(weekStart: PlainDate): string {
  return formatDateRange(weekStart, addDays(weekStart, 6));
}

/** "22:00–06:00". Times use the 24-hour clock in every locale, as mail and PDFs do. */
export function formatTimeRange(
  { start, end }: Interval,
  timeZone: string,
): string {
  return `${getLocalClockTime(start, timeZone)}–${getLocalClockTime(end, timeZone)}`;
}

/** "Thu 14 Jan, 22:00" */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatDate(getLocalDate(instant, timeZone), 'short')}, ${getLocalClockTime(instant, timeZone)}`;
}

/** "Thu 14 Jan, 22:00–06:00" */
export function formatInterval(
  { start, end }: Interval,
  timeZone: string,
): string {
  return `${formatDateTime(start, timeZone)}–${getLocalClockTime(end, timeZone)}`;
}

/** "Now", "12 min", "3 h", then the date. */
export function formatAge(instant: Instant, now: Instant): string {
  const ageMs = Date.parse(now) - Date.parse(instant);
  if (ageMs < MINUTE_MS) return 'Now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h`;
  return formatDate(
    getLocalDate(instant, getDeviceTimeZone()),
    'dayMonthShort',
  );
}

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** "7.5 h" */
export function formatHours(hours: number): string {
  return `${formatNumber(hours)} h`;
}

/** "7 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (minutes === 0) return formatHours(hours);
  return hours === 0
    ? `${minutes} min`
    : `${formatHours(hours)} ${minutes} min`;
}

export function formatMoney(amount: string, currency: string): string {
  return getMoneyFormatter(currency).format(Number(amount));
}

/** "£15.20/h" or "£110.00/shift" */
export function formatRate(
  rate: string,
  unit: 'hour' | 'shift',
  currency: string,
): string {
  return `${formatMoney(rate, currency)}/${unit === 'hour' ? 'h' : 'shift'}`;
}

// Hermes on iOS has no NumberFormat.formatToParts.
export function getCurrencySymbol(currency: string): string {
  return formatMoney('0', currency)
    .replace(/0[.,]0+/, '')
    .trim();
}
