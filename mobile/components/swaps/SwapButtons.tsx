import { swapEndpoints, type Swap } from '@rotaloom/core/contract/swaps';
import type { SwapAction } from '@rotaloom/core/rules/swaps';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/common';
import { useDisclosure, useMembership, useQueuedAction } from '@/hooks';
import { formatShiftTime, toSeenTerms } from '@/utils/shiftText';
import { TradeSheet } from './TradeSheet';

export function SwapButtons({
  swap,
  actions,
}: {
  swap: Swap;
  actions: readonly SwapAction[];
}): ReactNode {
  const { memberId, swapNeedsApproval } = useMembership();
  const acceptSwap = useQueuedAction(swapEndpoints.accept);
  const rejectSwap = useQueuedAction(swapEndpoints.reject);
  const cancelSwap = useQueuedAction(swapEndpoints.cancel);
  const tradeSheet = useDisclosure();

  const params = { id: swap.id };
  const summary = {
    recordId: swap.id,
    description: formatShiftTime(swap.shift),
  };
  const receivedShift = swap.returnShift ?? swap.shift;
  const seen = toSeenTerms(receivedShift, receivedShift.rate);
  const canAccept = actions.includes('accept');
  const acceptLabel = swap.status === 'open' ? 'Take' : 'Accept';
  const hasAgreed =
    memberId === swap.toMemberId &&
    (swap.status === 'pending_manager' || swap.returnShift !== null);
  const rejectLabel = hasAgreed ? 'Withdraw' : 'Decline';

  return (
    <>
      <ButtonRow>
        {actions.includes('reject') && (
          <Button
            label={rejectLabel}
            variant="secondary"
            onPress={() =>
              rejectSwap(
                { params, body: {} },
                { ...summary, label: rejectLabel },
              )
            }
          />
        )}
        {actions.includes('cancel') && !actions.includes('reject') && (
          <Button
            label="Cancel swap"
            variant="secondary"
            onPress={() =>
              cancelSwap({ params }, { ...summary, label: 'Cancel' })
            }
          />
        )}
        {canAccept && (
          <Button
            label={acceptLabel}
            onPress={() =>
              acceptSwap(
                { params, body: { seen } },
                {
                  ...summary,
                  label: acceptLabel,
                  successMessage: swapNeedsApproval
                    ? 'Agreed. A manager must now approve it.'
                    : 'The shift is yours',
                },
              )
            }
          />
        )}
      </ButtonRow>
      {actions.includes('trade') && (
        <Button
          label="Propose a trade"
          icon="repeat"
          variant="plain"
          size="small"
          className="-mb-2"
          onPress={tradeSheet.open}
        />
      )}
      {tradeSheet.isOpen && (
        <TradeSheet swap={swap} onClose={tradeSheet.close} />
      )}
    </>
  );
}
