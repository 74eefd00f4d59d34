import type { Money } from '../rules/money';

// Creating a formatter is slow, and a pay run formats an amount for every worker.
const formattersByCurrency = new Map<string, Intl.NumberFormat>();

/** "£1,234.50", for text that the server writes. */
export function describeMoney(amount: Money, currency: string): string {
  let formatter = formattersByCurrency.get(currency);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en-GB', {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
    });
    formattersByCurrency.set(currency, formatter);
  }
  return formatter.format(Number(amount));
}
