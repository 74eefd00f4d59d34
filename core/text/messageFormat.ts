import { DateTime } from 'luxon';
import { memoize } from '../memoize';
import {
  getLocalClockTime,
  getLocalDate,
  type Interval,
  type PlainDate,
} from '../rules/time';

// Text that the server writes (notifications, mail, errors) is British English.
// Screens format with the device's locale instead.

const countFormat = new Intl.NumberFormat('en-GB');

// An export formats the same few dates many times. The contract's range of years bounds the cache.
const formatDate = memoize((date: PlainDate, pattern: string): string =>
  DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat(pattern),
);

/** "15 January 2027" */
export function describeDate(date: PlainDate): string {
  return formatDate(date, 'd LLLL yyyy');
}

/** "Fri 15 Jan, 20:00–08:00" */
export function describeInterval(
  { start, end }: Interval,
  timeZone: string,
): string {
  const day = formatDate(getLocalDate(start, timeZone), 'ccc d LLL');
  return `${day}, ${getLocalClockTime(start, timeZone)}–${getLocalClockTime(end, timeZone)}`;
}

/** "1 shift", "3 shifts" */
export function describeCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** "Ann, Bo and Cy" */
export function describeList(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "on", "none", "40" or "Ann and Bo" */
export function describeValue(
  value: string | number | boolean | string[] | null | undefined,
): string {
  if (Array.isArray(value)) return describeList(value);
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  return String(value ?? 'none');
}

export function appendReason(sentence: string, reason: string | null): string {
  return reason ? `${sentence} Reason: ${reason}` : sentence;
}
