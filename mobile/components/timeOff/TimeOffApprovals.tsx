import {
  timeOffEndpoints,
  type TimeOff,
} from '@rotaloom/core/contract/timeOff';
import type { ReactNode } from 'react';
import { Button, ButtonRow, DetailRow, PagedList } from '@/components/common';
import { ReasonDialog } from '@/components/modals';
import {
  useApiMutation,
  useDisclosure,
  usePagedQuery,
  useToast,
} from '@/hooks';
import { ConflictNotice } from './ConflictNotice';
import { TimeOffCard } from './TimeOffCard';
import { describeOutcome } from './timeOffText';

function TimeOffApprovalCard({ timeOff }: { timeOff: TimeOff }): ReactNode {
  const { id, displayName, conflicts = [] } = timeOff;
  const { showToast } = useToast();
  const rejectDialog = useDisclosure();
  const approve = useApiMutation(timeOffEndpoints.approve);
  const reject = useApiMutation(timeOffEndpoints.reject, {
    successMessage: 'Time off rejected',
  });
  return (
    <TimeOffCard
      timeOff={timeOff}
      showMember
      actions={
        <ButtonRow>
          <Button
            label="Reject"
            variant="secondary"
            disabled={approve.isPending}
            onPress={rejectDialog.open}
          />
          <Button
            label="Approve"
            loading={approve.isPending}
            onPress={() =>
              approve.mutate(
                { params: { id } },
                { onSuccess: (result) => showToast(describeOutcome(result)) },
              )
            }
          />
        </ButtonRow>
      }
    >
      {conflicts.length === 0 && (
        <DetailRow icon="check" tone="success" text="No shifts on these days" />
      )}
      <ConflictNotice titlePrefix="Approving frees" conflicts={conflicts} />
      {rejectDialog.isOpen && (
        <ReasonDialog
          title="Reject this time off?"
          hint={`${displayName} will see this.`}
          confirmLabel="Reject"
          destructive
          onConfirm={(reason) =>
            reject.mutateAsync({ params: { id }, body: { reason } })
          }
          onClose={rejectDialog.close}
        />
      )}
    </TimeOffCard>
  );
}

export function TimeOffApprovals(): ReactNode {
  const requests = usePagedQuery(timeOffEndpoints.list, {
    query: { view: 'approvals' },
  });
  return (
    <PagedList
      query={requests}
      getKey={({ id }) => id}
      renderItem={(timeOff) => <TimeOffApprovalCard timeOff={timeOff} />}
      empty={{
        icon: 'sun',
        title: 'No time off to approve',
        message:
          'Requests wait for you here, with the shifts that they clash with.',
      }}
    />
  );
}
