import type { Money } from '@rotaloom/core/rules/money';
import { useMembership } from '@/contexts/MembershipContext';
import { formatMoney } from '@/utils/format';

/** `formatMoney` in the organisation's currency. */
export function useFormatMoney(): (amount: Money) => string {
  const { currency } = useMembership();
  return (amount) => formatMoney(amount, currency);
}
