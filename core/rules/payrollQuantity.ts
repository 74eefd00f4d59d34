import Big from 'big.js';
import { multiplyMoney, type Money } from './money';
import { isHourlyLine, type PriceLine } from './pricing';

/** Hours to two decimals: 440 minutes are "7.33". */
export function formatDecimalHours(minutes: number): string {
  return new Big(minutes).div(60).toFixed(2);
}

/**
 * A line as quantity × rate, for payroll packages that multiply for themselves.
 * Where rounded hours × rate would not give the line's amount, it is 1 × the amount.
 */
export function toPayrollQuantity(line: PriceLine): {
  quantity: string;
  rate: Money;
} {
  const quantity = formatDecimalHours(line.minutes);
  const rate = multiplyMoney(line.rate, line.multiplier);
  return isHourlyLine(line) && multiplyMoney(rate, quantity) === line.amount
    ? { quantity, rate }
    : { quantity: '1', rate: line.amount };
}
