import type { Rate } from './jobTree';
import {
  calculateHourlyAmount,
  sumMoney,
  type Money,
  type Multiplier,
} from './money';
import type { Interval } from './time';
import { splitIntoRateBands, type UpliftRule } from './uplifts';
import { toMinuteRange } from './wallClock';

/** Planned or worked time. */
export interface WorkPeriod extends Interval {
  breakMinutes: number;
}

export interface Tariff extends Rate {
  uplifts: readonly UpliftRule[];
  /** The zone whose clock the uplifts follow. */
  timeZone: string;
}

export interface PriceLine extends Rate {
  description: string;
  multiplier: Multiplier;
  minutes: number;
  amount: Money;
}

export interface Price {
  /** One for each multiplier, lowest first. */
  lines: PriceLine[];
  paidMinutes: number;
  total: Money;
}

export function getPaidMinutes(period: WorkPeriod): number {
  const { start, end } = toMinuteRange(period);
  return Math.max(0, end - start - period.breakMinutes);
}

function listHourlyLines(
  { rate, unit, uplifts, timeZone }: Tariff,
  period: WorkPeriod,
): PriceLine[] {
  const bands = splitIntoRateBands(uplifts, toMinuteRange(period), timeZone);
  const lines: PriceLine[] = [];
  let remainingBreakMinutes = period.breakMinutes;
  for (const { multiplier, upliftNames, minutes: bandMinutes } of bands) {
    const breakMinutes = Math.min(remainingBreakMinutes, bandMinutes);
    remainingBreakMinutes -= breakMinutes;
    const minutes = bandMinutes - breakMinutes;
    if (minutes === 0) continue;
    lines.push({
      description: upliftNames.join(', ') || 'Basic hours',
      rate,
      unit,
      multiplier,
      minutes,
      amount: calculateHourlyAmount(rate, minutes, multiplier),
    });
  }
  return lines;
}

function createShiftLine({ rate, unit }: Rate, period: WorkPeriod): PriceLine {
  return {
    description: 'Shift',
    rate,
    unit,
    multiplier: '1',
    minutes: getPaidMinutes(period),
    amount: rate,
  };
}

/**
 * The one pricing function, for pay and charges alike. The break comes off the
 * lowest-paid minutes. A rate per shift takes neither uplifts nor a deduction.
 */
export function priceWork(tariff: Tariff, period: WorkPeriod): Price {
  const lines =
    tariff.unit === 'hour'
      ? listHourlyLines(tariff, period)
      : [createShiftLine(tariff, period)];
  return {
    lines,
    paidMinutes: lines.reduce((total, line) => total + line.minutes, 0),
    total: sumMoney(lines.map((line) => line.amount)),
  };
}
