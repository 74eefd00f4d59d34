import type {
  AssignmentWithShift,
  SeenTerms,
} from '@rotaloom/core/contract/assignments';
import type { LocatedShift } from '@rotaloom/core/contract/shiftRecords';
import { getLocalDate, type Interval } from '@rotaloom/core/rules/time';
import { formatDate, formatInterval, formatMoney, formatRate } from './format';

export type VisiblePay = Pick<AssignmentWithShift, 'rate' | 'unit' | 'pay'>;

/** "Thu 14 Jan, 22:00–06:00" */
export function formatShiftTime(shift: LocatedShift): string {
  return formatInterval(shift, shift.timeZone);
}

/** "ends Friday", for a shift that crosses midnight. */
export function formatEndDay({
  date,
  end,
  timeZone,
}: LocatedShift): string | undefined {
  const endDate = getLocalDate(end, timeZone);
  return endDate === date
    ? undefined
    : `ends\u00a0${formatDate(endDate, 'weekday')}`;
}

/** "Carer · £13.10/h · £104.80" */
export function formatJobAndPay(
  jobName: string,
  terms: VisiblePay | undefined,
  currency: string,
): string {
  const parts = [jobName];
  if (terms?.rate && terms.unit)
    parts.push(formatRate(terms.rate, terms.unit, currency));
  if (terms?.pay && terms.pay !== terms.rate)
    parts.push(formatMoney(terms.pay, currency));
  return parts.join(' · ');
}

/** The terms on screen. The server rejects an accept or a claim if they have changed. */
export function toSeenTerms(
  { start, end }: Interval,
  rate: string | null,
): SeenTerms | undefined {
  return rate === null ? undefined : { start, end, rate };
}
