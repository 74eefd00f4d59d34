import { swapEndpoints, type Swap } from '@rotaloom/core/contract/swaps';
import { hasSwapNotice } from '@rotaloom/core/rules/swaps';
import type { ReactNode } from 'react';
import { PagedList, Text } from '@/components/common';
import { Sheet } from '@/components/modals';
import { useNow, useQueuedAction } from '@/hooks';
import { useMyAssignments } from '@/hooks/useMyAssignments';
import { findLiveSwap, useSwaps } from '@/hooks/useSwaps';
import { formatShiftTime } from '@/utils/shiftText';
import { OfferRow } from './OfferRow';

export function TradeSheet({
  swap,
  onClose,
}: {
  swap: Swap;
  onClose: () => void;
}): ReactNode {
  const now = useNow();
  const assignments = useMyAssignments('upcoming');
  const ownSwaps = useSwaps('mine');
  const proposeTrade = useQueuedAction(swapEndpoints.proposeTrade);
  const description = formatShiftTime(swap.shift);
  const tradableAssignments = assignments.items.filter(
    ({ id, status, shift }) =>
      status === 'accepted' &&
      hasSwapNotice(shift.start, now) &&
      !findLiveSwap(ownSwaps.items, id, now),
  );

  function offerInReturn(assignmentId: string): void {
    onClose();
    proposeTrade(
      { params: { id: swap.id }, body: { assignmentId } },
      { recordId: swap.id, label: 'Trade', description },
    );
  }

  return (
    <Sheet
      title="Propose a trade"
      subtitle={`You take ${description}`}
      scroll={false}
      onClose={onClose}
    >
      <PagedList
        dense
        query={{ ...assignments, items: tradableAssignments }}
        getKey={({ id }) => id}
        header={
          <Text color="muted">
            {`Choose a shift of yours for ${swap.fromDisplayName} to work in return. Both change hands, or neither does.`}
          </Text>
        }
        renderItem={({ id, shift }) => (
          <OfferRow
            title={formatShiftTime(shift)}
            subtitle={`${shift.jobName} · ${shift.locationName}`}
            accessibilityLabel={`Offer ${formatShiftTime(shift)}`}
            onOffer={() => offerInReturn(id)}
          />
        )}
        empty={{
          icon: 'calendar',
          title: 'Nothing to trade',
          message:
            'You need an accepted shift that is not about to start or already in a swap.',
        }}
      />
    </Sheet>
  );
}
