import { sumBy } from '../collections';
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

export const LINE_KINDS = [
  'basic',
  'uplift',
  'shift',
  'overtime',
  'holiday',
] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export interface PriceLine {
  kind: LineKind;
  description: string;
  /** Per hour, or for the kinds `shift` and `holiday` the whole amount. */
  rate: Money;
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
  { rate, uplifts, timeZone }: Tariff,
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
      kind: multiplier === '1' ? 'basic' : 'uplift',
      description: multiplier === '1' ? 'Basic hours' : upliftNames.join(', '),
      rate,
      multiplier,
      minutes,
      amount: calculateHourlyAmount(rate, minutes, multiplier),
    });
  }
  return lines;
}

function createShiftLine(rate: Money, period: WorkPeriod): PriceLine {
  return {
    kind: 'shift',
    description: 'Shift rate',
    rate,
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
      : [createShiftLine(tariff.rate, period)];
  return { lines, ...sumLines(lines) };
}

export function isHourlyLine({ kind }: PriceLine): boolean {
  return kind !== 'shift' && kind !== 'holiday';
}

/** An overtime line is a premium on minutes that another line already counts. */
export function sumLines(lines: readonly PriceLine[]): Omit<Price, 'lines'> {
  return {
    paidMinutes: sumBy(
      lines.filter((line) => line.kind !== 'overtime'),
      (line) => line.minutes,
    ),
    total: sumMoney(lines.map((line) => line.amount)),
  };
}
