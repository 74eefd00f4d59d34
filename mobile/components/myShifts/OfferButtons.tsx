import {
  assignmentEndpoints,
  type AssignmentWithShift,
} from '@rotaloom/core/contract/assignments';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import {
  useDisclosure,
  useNow,
  usePendingAction,
  useQueuedAction,
} from '@/hooks';
import { isLiveOffer, useAcceptOffer } from '@/hooks/useMyAssignments';
import { formatShiftTime } from '@/utils/shiftText';

export function useNeedsResponse(
  assignment: AssignmentWithShift | null | undefined,
): boolean {
  const now = useNow();
  const pendingAction = usePendingAction(assignment?.id);
  return !!assignment && isLiveOffer(assignment, now) && !pendingAction;
}

export function OfferButtons({
  assignment,
}: {
  assignment: AssignmentWithShift;
}): ReactNode {
  const { id, shift } = assignment;
  const acceptOffer = useAcceptOffer();
  const declineOffer = useQueuedAction(assignmentEndpoints.decline);
  const declineDialog = useDisclosure();
  const description = formatShiftTime(shift);

  return (
    <>
      <ButtonRow>
        <Button
          label="Decline"
          variant="secondary"
          onPress={declineDialog.open}
        />
        <Button label="Accept" onPress={() => acceptOffer(assignment)} />
      </ButtonRow>
      {declineDialog.isOpen && (
        <ConfirmDialog
          title="Decline this shift?"
          message={`${description} at ${shift.locationName}. Your manager will be told, and can offer it to someone else.`}
          confirmLabel="Decline shift"
          cancelLabel="Not now"
          destructive
          onConfirm={() =>
            declineOffer(
              { params: { id }, body: {} },
              { recordId: id, label: 'Decline', description },
            )
          }
          onClose={declineDialog.close}
        />
      )}
    </>
  );
}
