import type { Swap } from '@rotaloom/core/contract/swaps';
import {
  compareMoney,
  ZERO_MONEY,
  type Money,
} from '@rotaloom/core/rules/money';
import type { SwapStatus } from '@rotaloom/core/rules/swaps';
import type { BadgeProps } from '@/components/common';
import { formatMoney } from '@/utils/format';

export const SWAP_BADGES: Record<SwapStatus, BadgeProps> = {
  open: { label: 'Swap', tone: 'accent' },
  pending_target: { label: 'Swap offered', tone: 'accent' },
  pending_manager: { label: 'Awaiting approval', tone: 'warning' },
  approved: { label: 'Swapped', tone: 'success' },
  rejected: { label: 'Turned down', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'danger' },
};

function describeForInitiator({
  status,
  toDisplayName,
  returnShift,
}: Swap): string {
  if (toDisplayName === null) return 'You posted this to the board';
  if (status === 'pending_target' && returnShift)
    return `${toDisplayName} proposes a trade`;
  if (status === 'pending_manager')
    return `${toDisplayName} takes this once a manager approves`;
  if (status === 'approved') return `${toDisplayName} took this from you`;
  return `You offered this to ${toDisplayName}`;
}

function describeForTarget({
  status,
  fromDisplayName,
  returnShift,
}: Swap): string {
  if (status === 'pending_target')
    return returnShift
      ? `You proposed a trade to ${fromDisplayName}`
      : `${fromDisplayName} is offering you this shift`;
  if (status === 'pending_manager')
    return `Agreed with ${fromDisplayName}, if a manager approves`;
  if (status === 'approved') return `You took this from ${fromDisplayName}`;
  return `From ${fromDisplayName}`;
}

export function describeSwap(swap: Swap, viewerId: string): string {
  return viewerId === swap.fromMemberId
    ? describeForInitiator(swap)
    : describeForTarget(swap);
}

/** "+£8.00", "-£8.00" or "£0.00" */
export function formatMoneyChange(amount: Money, currency: string): string {
  const isIncrease = compareMoney(amount, ZERO_MONEY) > 0;
  return `${isIncrease ? '+' : ''}${formatMoney(amount, currency)}`;
}
