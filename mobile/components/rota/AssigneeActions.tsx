import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import type {
  Assignee,
  ManagedShiftDetail,
} from '@rotaloom/core/contract/shifts';
import { hasWorkStarted } from '@rotaloom/core/rules/assignments';
import { getLocalClockTime } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { IconButton, Notice } from '@/components/common';
import { ConfirmDialog, ReasonDialog } from '@/components/modals';
import { useApiMutation, useDisclosure, useNow, useToast } from '@/hooks';
import { useShiftEditing } from '@/hooks/useShiftEditing';

export interface AssigneeProps {
  shift: ManagedShiftDetail;
  assignment: Assignee;
}

export function AcceptForButton({
  shift,
  assignment: { id, displayName },
}: AssigneeProps): ReactNode {
  const dialog = useDisclosure();
  const accept = useApiMutation(assignmentEndpoints.accept);
  const hasEnded = shift.end <= useNow();
  const acceptForMember = (reason?: string): Promise<unknown> =>
    accept.mutateAsync({ params: { id }, body: { reason } });

  return (
    <>
      <IconButton
        icon="check"
        color="success-text"
        label={`Accept for ${displayName}`}
        onPress={dialog.open}
      />
      {dialog.isOpen && hasEnded && (
        <RecordWorkDialog
          displayName={displayName}
          onConfirm={acceptForMember}
          onClose={dialog.close}
        />
      )}
      {dialog.isOpen && !hasEnded && (
        <ConfirmDialog
          title={`Accept for ${displayName}?`}
          message="Do this when they have agreed by phone or in person. It is logged, and they are told."
          confirmLabel="Accept for them"
          onConfirm={acceptForMember}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

export function RecordWorkDialog({
  displayName,
  ...dialogProps
}: {
  displayName: string;
  onConfirm: (reason: string) => unknown;
  onClose: () => void;
}): ReactNode {
  return (
    <ReasonDialog
      {...dialogProps}
      title={`Record that ${displayName} worked?`}
      message="This shift has ended. They get a timesheet for it, and are told."
      hint="Kept in the audit trail."
      confirmLabel="Record"
    />
  );
}

export function UnassignDialog({
  displayName,
  ...dialogProps
}: {
  displayName: string;
  onConfirm: () => unknown;
  onClose: () => void;
}): ReactNode {
  return (
    <ConfirmDialog
      {...dialogProps}
      destructive
      title={`Take ${displayName} off this shift?`}
      message="They are told, and the place becomes open."
      confirmLabel="Take off"
    />
  );
}

export function UnassignButton({
  shift,
  assignment,
}: AssigneeProps): ReactNode {
  const { displayName, status, clockedInAt } = assignment;
  const dialog = useDisclosure();
  const { showError } = useToast();
  const { cancelAssignment } = useShiftEditing();
  const now = useNow();
  const isNoShow = hasWorkStarted({ ...assignment, start: shift.start }, now);
  const unassignMember = (reason?: string): Promise<void> =>
    cancelAssignment(shift, assignment, reason);

  return (
    <>
      <IconButton
        icon={isNoShow ? 'user-x' : 'x'}
        color="muted"
        label={
          isNoShow
            ? `Mark ${displayName} as a no-show`
            : `Take ${displayName} off`
        }
        onPress={
          status === 'draft'
            ? () => unassignMember().catch(showError)
            : dialog.open
        }
      />
      {dialog.isOpen && isNoShow && (
        <ReasonDialog
          destructive
          title={`Mark ${displayName} as a no-show?`}
          message="They will not be paid for this shift."
          hint="They are told this reason."
          confirmLabel="Mark no-show"
          onConfirm={unassignMember}
          onClose={dialog.close}
        >
          {clockedInAt ? (
            <Notice
              tone="warning"
              message={`They clocked in at ${getLocalClockTime(clockedInAt, shift.timeZone)}.`}
            />
          ) : null}
        </ReasonDialog>
      )}
      {dialog.isOpen && !isNoShow && (
        <UnassignDialog
          displayName={displayName}
          onConfirm={unassignMember}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
