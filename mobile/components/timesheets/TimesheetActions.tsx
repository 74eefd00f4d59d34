import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import {
  timesheetEndpoints,
  type Timesheet,
} from '@rotaloom/core/contract/timesheets';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/common';
import { ReasonQuote } from '@/components/documents/ReasonQuote';
import { ReasonDialog } from '@/components/modals';
import { useApiMutation, useDisclosure } from '@/hooks';
import { formatDate } from '@/utils/format';
import { HoursSheet } from './HoursSheet';

interface TimesheetProps {
  timesheet: Timesheet;
}

interface ManagerActionProps extends TimesheetProps {
  /** For a row of a list. */
  compact?: boolean;
  onDone?: () => void;
}

export function OwnTimesheetActions({ timesheet }: TimesheetProps): ReactNode {
  const { id, approvedAt, source, queryText } = timesheet;
  const hoursSheet = useDisclosure();
  const queryDialog = useDisclosure();
  const raiseQuery = useApiMutation(timesheetEndpoints.raiseQuery, {
    successMessage: 'Query sent',
  });

  return (
    <>
      <ButtonRow>
        <Button
          label={queryText ? 'Query sent' : 'Query'}
          variant="secondary"
          disabled={queryText !== null}
          onPress={queryDialog.open}
        />
        {approvedAt === null && source !== 'corrected' && (
          <Button
            label={source === 'planned' ? 'Enter hours' : 'Edit hours'}
            variant="tinted"
            onPress={hoursSheet.open}
          />
        )}
      </ButtonRow>
      {hoursSheet.isOpen && (
        <HoursSheet timesheet={timesheet} onClose={hoursSheet.close} />
      )}
      {queryDialog.isOpen && (
        <ReasonDialog
          title="Query these hours"
          message="Say what looks wrong with the hours or the pay."
          hint="Your manager will see this."
          confirmLabel="Send query"
          onConfirm={(reason) =>
            raiseQuery.mutateAsync({ params: { id }, body: { reason } })
          }
          onClose={queryDialog.close}
        />
      )}
    </>
  );
}

export function ApproveButton({
  timesheet,
  compact,
  onDone,
}: ManagerActionProps): ReactNode {
  const { id, displayName, start, end, breakMinutes, queryText } = timesheet;
  const replyDialog = useDisclosure();
  const approve = useApiMutation(timesheetEndpoints.approve, {
    successMessage: 'Hours approved',
  });
  const seen = { start, end, breakMinutes };

  function handlePress(): void {
    if (queryText) replyDialog.open();
    else
      approve.mutate({ params: { id }, body: { seen } }, { onSuccess: onDone });
  }

  return (
    <>
      <Button
        label="Approve"
        accessibilityLabel={`Approve hours for ${displayName}`}
        size={compact ? 'small' : 'regular'}
        variant={compact ? 'tinted' : 'primary'}
        loading={approve.isPending}
        onPress={handlePress}
      />
      {replyDialog.isOpen && (
        <ReasonDialog
          title="Approve without a change?"
          message={`${displayName} queried these hours. Say why they stand.`}
          hint="They will see this."
          confirmLabel="Approve"
          onConfirm={(reason) =>
            approve
              .mutateAsync({ params: { id }, body: { seen, reason } })
              .then(onDone)
          }
          onClose={replyDialog.close}
        >
          <ReasonQuote reason={queryText} />
        </ReasonDialog>
      )}
    </>
  );
}

export function NoShowButton({
  timesheet,
  compact,
  onDone,
}: ManagerActionProps): ReactNode {
  const { id, displayName, date, payRunId } = timesheet;
  const dialog = useDisclosure();
  const cancelAssignment = useApiMutation(assignmentEndpoints.cancel, {
    successMessage: 'Marked as a no-show',
  });
  const day = formatDate(date, 'heading');

  return (
    <>
      <Button
        label="No-show"
        accessibilityLabel={`Mark ${displayName} as a no-show`}
        size={compact ? 'small' : 'regular'}
        variant={compact ? 'secondary' : 'dangerTinted'}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ReasonDialog
          title={`Mark ${displayName} as a no-show?`}
          message={
            payRunId
              ? `The next pay run takes back their pay for ${day}.`
              : `They will not be paid for ${day}, and the client will not be charged.`
          }
          hint="They will see this."
          confirmLabel="Mark no-show"
          destructive
          onConfirm={(reason) =>
            cancelAssignment
              .mutateAsync({ params: { id }, body: { reason } })
              .then(onDone)
          }
          onClose={dialog.close}
        />
      )}
    </>
  );
}

export function isAwaitingApproval({ status }: Timesheet): boolean {
  return status !== 'approved' && status !== 'in_progress';
}

export function ManagerTimesheetActions({
  timesheet,
  onDone,
}: Omit<ManagerActionProps, 'compact'>): ReactNode {
  const hoursSheet = useDisclosure();
  return (
    <>
      <ButtonRow>
        <NoShowButton timesheet={timesheet} onDone={onDone} />
        <Button
          label="Edit hours"
          variant="secondary"
          onPress={hoursSheet.open}
        />
      </ButtonRow>
      {isAwaitingApproval(timesheet) && (
        <ApproveButton timesheet={timesheet} onDone={onDone} />
      )}
      {hoursSheet.isOpen && (
        <HoursSheet
          timesheet={timesheet}
          isCorrection
          onClose={hoursSheet.close}
        />
      )}
    </>
  );
}
