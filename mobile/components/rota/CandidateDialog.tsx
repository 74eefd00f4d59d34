import { memberEndpoints } from '@rotaloom/core/contract/members';
import type {
  Candidate,
  ManagedShiftDetail,
} from '@rotaloom/core/contract/shifts';
import type { ReactNode } from 'react';
import { ConfirmDialog, ReasonDialog } from '@/components/modals';
import { useApiMutation } from '@/hooks';
import type { AssignOptions } from '@/hooks/useShiftEditing';
import { RecordWorkDialog } from './AssigneeActions';

interface CandidateDialogProps {
  shift: ManagedShiftDetail;
  candidate: Candidate;
  onAssign: (options?: AssignOptions) => Promise<void>;
  /** The shift has ended, so assigning needs a reason. */
  isRecording: boolean;
  onClose: () => void;
}

/** The extra step before assigning: borrow the person, override their documents, or say why past work is recorded. */
export function CandidateDialog({
  shift,
  candidate,
  isRecording,
  onAssign,
  onClose,
}: CandidateDialogProps): ReactNode {
  const borrow = useApiMutation(memberEndpoints.borrow);
  const { memberId, displayName, explanations } = candidate;

  async function borrowMember(): Promise<void> {
    await borrow.mutateAsync({
      params: { id: memberId },
      body: { locationId: shift.locationId },
    });
    if (!isRecording) await onAssign();
  }

  if (candidate.canBorrow) {
    return (
      <ConfirmDialog
        title={`Borrow ${displayName}?`}
        message={`This adds ${shift.locationName} to their locations. It is logged, and the Admins are told.`}
        confirmLabel={isRecording ? 'Borrow' : 'Borrow and assign'}
        onConfirm={borrowMember}
        onClose={onClose}
      />
    );
  }
  if (candidate.canOverride) {
    return (
      <ReasonDialog
        title={`Override for ${displayName}?`}
        message={`${explanations.join('. ')}. An override covers this shift only.`}
        hint="Kept in the audit trail with your name."
        confirmLabel="Override"
        onConfirm={(reason) => onAssign({ overrideReason: reason, reason })}
        onClose={onClose}
      />
    );
  }
  return (
    <RecordWorkDialog
      displayName={displayName}
      onConfirm={(reason) => onAssign({ reason })}
      onClose={onClose}
    />
  );
}
