import { memoize } from '../memoize';
import type { Money } from '../rules/money';

// Creating a formatter is slow, and a pay run formats an amount for every worker.
const getMoneyFormatter = memoize(
  (currency: string) =>
    new Intl.NumberFormat('en-GB', {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
    }),
);

/** "£1,234.50", for text that the server writes. */
export function describeMoney(amount: Money, currency: string): string {
  return getMoneyFormatter(currency).format(Number(amount));
}
