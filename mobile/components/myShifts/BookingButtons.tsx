import {
  assignmentEndpoints,
  type AssignmentWithShift,
} from '@rotaloom/core/contract/assignments';
import { hasSwapNotice, SWAP_NOTICE_HOURS } from '@rotaloom/core/rules/swaps';
import type { ReactNode } from 'react';
import { Button, ButtonRow, Notice, Text } from '@/components/common';
import { ReasonDialog } from '@/components/modals';
import { SwapSheet } from '@/components/swaps/SwapSheet';
import {
  useDisclosure,
  useNow,
  usePendingAction,
  useQueuedAction,
} from '@/hooks';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLiveSwap } from '@/hooks/useSwaps';
import { formatShiftTime } from '@/utils/shiftText';

export function useCanReleaseBooking(
  assignment: AssignmentWithShift | null | undefined,
): boolean {
  const now = useNow();
  const pendingAction = usePendingAction(assignment?.id);
  return (
    assignment?.status === 'accepted' &&
    assignment.shift.start > now &&
    !pendingAction
  );
}

/** The two ways out of an accepted shift that has not started. */
export function BookingButtons({
  assignment,
}: {
  assignment: AssignmentWithShift;
}): ReactNode {
  const { id, shift } = assignment;
  const declineShift = useQueuedAction(assignmentEndpoints.decline);
  const reasonDialog = useDisclosure();
  const swapSheet = useDisclosure();
  const isOnline = useIsOnline();
  const liveSwap = useLiveSwap(id);
  const hasNotice = hasSwapNotice(shift.start, useNow());
  const description = formatShiftTime(shift);

  return (
    <>
      {!hasNotice && !liveSwap && (
        <Text variant="caption" color="muted" className="text-center">
          {`Swaps close ${SWAP_NOTICE_HOURS} hours before a shift starts.`}
        </Text>
      )}
      <ButtonRow>
        <Button
          label="Can’t make it"
          variant="secondary"
          onPress={reasonDialog.open}
        />
        {hasNotice && !liveSwap && (
          <Button label="Swap" icon="repeat" onPress={swapSheet.open} />
        )}
      </ButtonRow>
      {swapSheet.isOpen && (
        <SwapSheet assignment={assignment} onClose={swapSheet.close} />
      )}
      {reasonDialog.isOpen && (
        <ReasonDialog
          title="Can’t make it?"
          message={`You will come off ${description}, and your manager will be told so they can find cover.`}
          hint="Only managers see this."
          confirmLabel="Give up shift"
          cancelLabel="Keep shift"
          destructive
          onConfirm={(reason) =>
            declineShift(
              { params: { id }, body: { reason } },
              { recordId: id, label: 'Decline', description },
            )
          }
          onClose={reasonDialog.close}
        >
          {!isOnline && (
            <Notice
              tone="warning"
              icon="wifi-off"
              message="You’re offline, so they won’t hear until you reconnect. If the shift is soon, phone them too."
            />
          )}
        </ReasonDialog>
      )}
    </>
  );
}
