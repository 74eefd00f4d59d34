import {
  timeOffEndpoints,
  type TimeOff,
} from '@rotaloom/core/contract/timeOff';
import { canCancelTimeOff } from '@rotaloom/core/rules/timeOff';
import type { ReactNode } from 'react';
import { Button } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { useApiMutation, useDisclosure, useMembership } from '@/hooks';
import { formatDateRange, getToday } from '@/utils/format';

export function useCanCancelTimeOff(): (timeOff: TimeOff) => boolean {
  const { memberId, role, timeZone } = useMembership();
  return (timeOff) =>
    canCancelTimeOff(timeOff, {
      isManager: role === 'admin' || timeOff.memberId !== memberId,
      today: getToday(timeZone),
    });
}

export function CancelTimeOffButton({
  timeOff,
}: {
  timeOff: TimeOff;
}): ReactNode {
  const isOwn = useMembership().memberId === timeOff.memberId;
  const dialog = useDisclosure();
  const cancel = useApiMutation(timeOffEndpoints.cancel, {
    successMessage: 'Time off cancelled',
  });

  const isPending = timeOff.status === 'pending';
  const label = isPending ? 'Withdraw request' : 'Cancel time off';
  const dates = formatDateRange(timeOff.from, timeOff.to);
  return (
    <>
      <Button
        label={label}
        variant="secondary"
        size="small"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={isOwn ? `${label}?` : `${label} for ${timeOff.displayName}?`}
          message={
            isPending
              ? `The request for ${dates} will no longer wait for approval.`
              : `Shifts can be booked for ${dates} again. Shifts that it freed do not come back.`
          }
          confirmLabel={label}
          cancelLabel="Keep it"
          destructive
          onConfirm={() => cancel.mutateAsync({ params: { id: timeOff.id } })}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
