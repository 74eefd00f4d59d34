/** An amount with two decimals, such as "12.00". Adjustments and margins may be negative. */
export type Money = string;
/** A decimal string with at most four decimals, such as "1.25". */
export type Multiplier = string;

export const ZERO_MONEY: Money = '0.00';

const MONEY_DECIMALS = 2;
const FACTOR_DECIMALS = 4;
const FACTOR_SCALE = 10_000n;
const MINUTES_PER_HOUR = 60n;

// All arithmetic is on scaled integers: exact, and cheap enough to price a whole rota per request.
function toScaledInteger(decimal: string, decimalCount: number): bigint {
  const pointIndex = decimal.includes('.')
    ? decimal.indexOf('.')
    : decimal.length;
  const whole = decimal.slice(0, pointIndex);
  const fraction = decimal.slice(pointIndex + 1);
  if (fraction.length > decimalCount)
    throw new RangeError(`${decimal} has more than ${decimalCount} decimals`);
  return BigInt(whole + fraction.padEnd(decimalCount, '0'));
}

function toMinorUnits(amount: Money): bigint {
  return toScaledInteger(amount, MONEY_DECIMALS);
}

function toScaledFactor(factor: string): bigint {
  return factor === '1'
    ? FACTOR_SCALE
    : toScaledInteger(factor, FACTOR_DECIMALS);
}

function toMoney(minorUnits: bigint): Money {
  if (minorUnits < 0n) return `-${toMoney(-minorUnits)}`;
  const digits = minorUnits.toString().padStart(MONEY_DECIMALS + 1, '0');
  return `${digits.slice(0, -MONEY_DECIMALS)}.${digits.slice(-MONEY_DECIMALS)}`;
}

/** Halves round away from zero, so a reversal is the exact negative of its original. */
function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  if (dividend < 0n) return -divideHalfUp(-dividend, divisor);
  return (2n * dividend + divisor) / (2n * divisor);
}

function scaleMoney(
  amount: Money,
  numerator: bigint,
  denominator: bigint,
): Money {
  return toMoney(divideHalfUp(toMinorUnits(amount) * numerator, denominator));
}

export function sumMoney(amounts: readonly Money[]): Money {
  // Most prices have one line, which needs no parsing.
  if (amounts.length <= 1) return amounts[0] ?? ZERO_MONEY;
  let total = 0n;
  for (const amount of amounts) total += toMinorUnits(amount);
  return toMoney(total);
}

export function subtractMoney(minuend: Money, subtrahend: Money): Money {
  return toMoney(toMinorUnits(minuend) - toMinorUnits(subtrahend));
}

/** Negative, zero or positive, as for `Array.sort`. */
export function compareMoney(first: Money, second: Money): number {
  return Number(toMinorUnits(first) - toMinorUnits(second));
}

/** `amount` × `factor`, rounded half up. */
export function multiplyMoney(amount: Money, factor: number | string): Money {
  if (factor === 1) return amount;
  return scaleMoney(amount, toScaledFactor(String(factor)), FACTOR_SCALE);
}

/** `percent` % of `amount`, rounded half up. */
export function calculatePercentage(amount: Money, percent: string): Money {
  return scaleMoney(amount, toScaledFactor(percent), 100n * FACTOR_SCALE);
}

/** `hourlyRate` × `multiplier` for `minutes`, rounded half up once. */
export function calculateHourlyAmount(
  hourlyRate: Money,
  minutes: number,
  multiplier: Multiplier,
): Money {
  return scaleMoney(
    hourlyRate,
    BigInt(minutes) * toScaledFactor(multiplier),
    MINUTES_PER_HOUR * FACTOR_SCALE,
  );
}
