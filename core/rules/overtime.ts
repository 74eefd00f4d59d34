import Big from 'big.js';
import { groupByKey } from '../collections';
import { calculateHourlyAmount } from './money';
import type { PayTerms } from './payTerms';
import { getPaidMinutes, type PriceLine, type WorkPeriod } from './pricing';
import { compareByStart, type PlainDate } from './time';

export const OVERTIME_THRESHOLD_MINUTES = 40 * 60;

export interface MemberWork extends WorkPeriod {
  memberId: string;
  weekStart: PlainDate;
}

/** The paid minutes of each period that lie past its worker's 40 hours in its week, where there are any. */
export function allocateOvertime<Work extends MemberWork>(
  periods: readonly Work[],
): Map<Work, number> {
  const overtimeMinutes = new Map<Work, number>();
  const weeks = groupByKey(
    periods,
    ({ memberId, weekStart }) => `${memberId} ${weekStart}`,
  );
  for (const week of weeks.values()) {
    week.sort(compareByStart);
    let weekMinutes = 0;
    for (const period of week) {
      const paidMinutes = getPaidMinutes(period);
      weekMinutes += paidMinutes;
      const minutes = Math.min(
        paidMinutes,
        weekMinutes - OVERTIME_THRESHOLD_MINUTES,
      );
      if (minutes > 0) overtimeMinutes.set(period, minutes);
    }
  }
  return overtimeMinutes;
}

/** The premium, (multiplier − 1) × base rate. Null for pay per shift or a multiplier of 1. */
export function priceOvertime(
  { rate, unit, overtimeMultiplier }: PayTerms,
  minutes: number,
): PriceLine | null {
  if (unit === 'shift' || Number(overtimeMultiplier) === 1) return null;
  const multiplier = new Big(overtimeMultiplier).minus(1).toString();
  return {
    kind: 'overtime',
    description: 'Overtime',
    rate,
    multiplier,
    minutes,
    amount: calculateHourlyAmount(rate, minutes, multiplier),
  };
}
