import type { Swap } from '@rotaloom/core/contract/swaps';
import {
  isLiveSwapStatus,
  listSwapActions,
  resolveSwapStatus,
} from '@rotaloom/core/rules/swaps';
import type { ReactNode } from 'react';
import { Card, DetailRow, Text, type BadgeProps } from '@/components/common';
import { ReasonQuote } from '@/components/documents/ReasonQuote';
import { usePendingBadge } from '@/components/myShifts/badges';
import { ShiftSummaryCard } from '@/components/myShifts/ShiftSummaryCard';
import { useMembership, useNow } from '@/hooks';
import { SwapButtons } from './SwapButtons';
import { describeSwap, SWAP_BADGES } from './swapText';
import { TradedShift } from './TradedShift';

interface SwapPresentation {
  badge: BadgeProps;
  description: string;
  buttons: ReactNode;
  isInitiator: boolean;
}

function getStatusBadge(
  { status, returnShift }: Swap,
  isInitiator: boolean,
): BadgeProps {
  if (isInitiator && status === 'open')
    return { label: 'On the board', tone: 'accent' };
  if (returnShift && status === 'pending_target')
    return { label: 'Trade offered', tone: 'accent' };
  return SWAP_BADGES[status];
}

function useSwapPresentation(storedSwap: Swap): SwapPresentation {
  const { memberId } = useMembership();
  const now = useNow();
  const pendingBadge = usePendingBadge(storedSwap.id);
  const swap = { ...storedSwap, status: resolveSwapStatus(storedSwap, now) };
  const actions = pendingBadge ? [] : listSwapActions(swap, memberId, now);
  const isInitiator = memberId === swap.fromMemberId;
  return {
    badge: pendingBadge ?? getStatusBadge(swap, isInitiator),
    description: describeSwap(swap, memberId),
    buttons: actions.length > 0 && (
      <SwapButtons swap={swap} actions={actions} />
    ),
    isInitiator,
  };
}

export function SwapCard({
  swap,
  showDate,
}: {
  swap: Swap;
  showDate?: boolean;
}): ReactNode {
  const { badge, description, buttons, isInitiator } =
    useSwapPresentation(swap);
  const { shift, returnShift, reason } = swap;
  const notes =
    !isInitiator && isLiveSwapStatus(swap.status) ? shift.notes : null;
  return (
    <ShiftSummaryCard
      shift={shift}
      terms={shift}
      badge={badge}
      showDate={showDate}
      actions={buttons}
    >
      <DetailRow icon="user" text={description} />
      {notes ? <DetailRow icon="file-text" text={notes} /> : null}
      <ReasonQuote reason={reason} />
      {returnShift && (
        <TradedShift
          label={isInitiator ? 'You work in return' : 'You give in return'}
          shift={returnShift}
        />
      )}
    </ShiftSummaryCard>
  );
}

/** For Shift detail, which already shows the shift that the user gives up. */
export function LiveSwapCard({ swap }: { swap: Swap }): ReactNode {
  const { badge, description, buttons, isInitiator } =
    useSwapPresentation(swap);
  return (
    <Card
      tone={badge.tone}
      title={swap.returnShift ? 'Trade' : 'Swap'}
      badge={badge}
      actions={buttons}
    >
      <Text color="muted">{`${description}. The shift stays yours until the swap is confirmed.`}</Text>
      {swap.returnShift && (
        <TradedShift
          label="You work in return"
          shift={isInitiator ? swap.returnShift : swap.shift}
        />
      )}
    </Card>
  );
}
