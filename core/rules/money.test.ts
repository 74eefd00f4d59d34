import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateHourlyAmount,
  calculatePercentage,
  multiplyMoney,
  subtractMoney,
  sumMoney,
} from './money';

const SEED = { seed: 8 };
const anyAmount = fc
  .integer({ min: 0, max: 9_999_999_999 })
  .map((pence) => new Big(pence).div(100).toFixed(2));
const anyMultiplier = fc
  .integer({ min: 10_000, max: 100_000 })
  .map((scaled) => new Big(scaled).div(10_000).toString());

test.each([
  ['13.50', 440, '99.00'],
  ['10.03', 450, '75.23'],
  ['12.35', 450, '92.63'],
  ['0.00', 480, '0.00'],
])('%s an hour for %i minutes is %s', (rate, minutes, expected) => {
  expect(calculateHourlyAmount(rate, minutes, '1')).toBe(expected);
});

test('an hourly amount equals exact decimal arithmetic rounded half up', () => {
  fc.assert(
    fc.property(
      anyAmount,
      fc.nat(1500),
      anyMultiplier,
      (rate, minutes, multiplier) => {
        const expected = new Big(rate)
          .times(minutes)
          .times(multiplier)
          .div(60)
          .toFixed(2, Big.roundHalfUp);
        expect(calculateHourlyAmount(rate, minutes, multiplier)).toBe(expected);
      },
    ),
    SEED,
  );
});

test('subtracting an amount and adding it again restores the original', () => {
  fc.assert(
    fc.property(anyAmount, anyAmount, (first, second) => {
      expect(sumMoney([subtractMoney(first, second), second])).toBe(first);
    }),
    SEED,
  );
});

test('a negative amount under one keeps its sign', () => {
  expect(subtractMoney('0.10', '0.15')).toBe('-0.05');
});

test('a sum beyond the range of a float stays exact', () => {
  expect(sumMoney([multiplyMoney('99999999.99', 10_000_000), '0.01'])).toBe(
    '999999999900000.01',
  );
});

test('a negative percentage rounds to the negative of the positive one', () => {
  expect(calculatePercentage('50.00', '12.07')).toBe('6.04');
  expect(calculatePercentage('-50.00', '12.07')).toBe('-6.04');
});
