import {
  shiftEndpoints,
  type ManagedShiftDetail,
} from '@rotaloom/core/contract/shifts';
import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import { getPaidMinutes } from '@rotaloom/core/rules/pricing';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { AuditHistory } from '@/components/audit/AuditHistory';
import { Button, ButtonRow, Card, Notice, ValueRow } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { OpenShiftControls } from '@/components/openShifts/OpenShiftControls';
import { describePeople } from '@/components/people/peopleText';
import { useApiMutation, useDisclosure, useMembership, useNow } from '@/hooks';
import { useShiftEditing } from '@/hooks/useShiftEditing';
import { formatDuration, formatMoney, formatRate } from '@/utils/format';
import { AssigneeList } from './AssigneeList';
import { EditShiftSheet } from './EditShiftSheet';
import { countVacancies } from './shiftStatus';

interface ShiftActionProps {
  shift: ManagedShiftDetail;
  onRemoved: () => void;
}

function CancelShiftButton({ shift, onRemoved }: ShiftActionProps): ReactNode {
  const dialog = useDisclosure();
  const { removeShift } = useShiftEditing();
  const cancel = useApiMutation(shiftEndpoints.cancel, {
    successMessage: 'Shift cancelled',
  });
  const isDraft = shift.rotaStatus === 'draft';
  const assigneeCount = shift.assignments.filter(isActiveAssignment).length;
  const verb = isDraft ? 'Remove' : 'Cancel';
  const audience = assigneeCount > 0 ? describePeople(assigneeCount) : 'Nobody';

  return (
    <>
      <Button
        label={`${verb} shift`}
        variant="dangerTinted"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          destructive
          title={`${verb} this shift?`}
          message={
            isDraft
              ? 'It is still a draft, so nobody is told.'
              : `${audience} will be told. This cannot be undone.`
          }
          confirmLabel={`${verb} shift`}
          cancelLabel="Keep it"
          onConfirm={() =>
            isDraft
              ? removeShift(shift).then(onRemoved)
              : cancel.mutateAsync({ params: { id: shift.id }, body: {} })
          }
          onClose={dialog.close}
        />
      )}
    </>
  );
}

export function ShiftActions({
  shift,
  onRemoved,
}: ShiftActionProps): ReactNode {
  const editor = useDisclosure();
  return (
    <>
      <ButtonRow>
        <CancelShiftButton shift={shift} onRemoved={onRemoved} />
        <Button
          label="Edit"
          icon="edit-2"
          variant="secondary"
          onPress={editor.open}
        />
      </ButtonRow>
      {editor.isOpen && <EditShiftSheet shift={shift} onClose={editor.close} />}
    </>
  );
}

function ShiftCostCard({ shift }: { shift: ManagedShiftDetail }): ReactNode {
  const { currency } = useMembership();
  const { breakMinutes, jobRate, cost, charge, margin } = shift;
  return (
    <Card>
      <ValueRow
        label="Paid time"
        value={formatDuration(getPaidMinutes(shift))}
      />
      {breakMinutes > 0 && (
        <ValueRow label="Unpaid break" value={formatDuration(breakMinutes)} />
      )}
      <ValueRow
        label="Rate"
        value={
          jobRate
            ? formatRate(jobRate.amount, jobRate.unit, currency)
            : 'No pay rate'
        }
      />
      <ValueRow
        label={`Cost for ${describeCount(shift.headcount, 'place')}`}
        value={formatMoney(cost, currency)}
      />
      {charge !== null && (
        <ValueRow
          label="Charge to client"
          value={formatMoney(charge, currency)}
        />
      )}
      {margin !== null && (
        <ValueRow label="Margin" value={formatMoney(margin, currency)} />
      )}
    </Card>
  );
}

export function ShiftDetailsTab({
  shift,
  header,
}: {
  shift: ManagedShiftDetail;
  header: ReactNode;
}): ReactNode {
  const now = useNow();
  const { assignments, notes } = shift;
  const canPostToBoard =
    shift.end > now &&
    shift.rotaStatus === 'published' &&
    countVacancies(shift) > 0;
  const formerAssignments = assignments.filter(
    ({ status, reason }) =>
      status === 'declined' || status === 'swapped_out' || reason !== null,
  );

  return (
    <>
      {header}
      {shift.cancelled && (
        <Notice tone="warning" message="This shift was cancelled." />
      )}
      {notes ? <Notice icon="file-text" message={notes} /> : null}
      <AssigneeList
        title="On this shift"
        shift={shift}
        assignments={assignments.filter(isActiveAssignment)}
      />
      <AssigneeList
        title="No longer on it"
        shift={shift}
        assignments={formerAssignments}
      />
      {canPostToBoard && <OpenShiftControls shift={shift} />}
      {!shift.cancelled && <ShiftCostCard shift={shift} />}
      <AuditHistory shiftId={shift.id} />
    </>
  );
}
