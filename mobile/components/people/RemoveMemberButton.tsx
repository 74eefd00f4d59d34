import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { memberEndpoints, type Member } from '@rotaloom/core/contract/members';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { Button, Notice, RetryNotice, Text } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import {
  useApiMutation,
  useApiQuery,
  useDisclosure,
  useMembership,
  useNow,
} from '@/hooks';
import { formatShiftTime } from '@/utils/shiftText';

function FreedShiftsNotice({ memberId }: { memberId: string }): ReactNode {
  const now = useNow();
  const { data, error } = useApiQuery(assignmentEndpoints.list, {
    query: { memberId, activeOnly: true },
  });
  if (!data)
    return error ? (
      <RetryNotice message="Couldn’t check for booked shifts" />
    ) : (
      <Notice message="Checking for booked shifts…" />
    );
  const { items, total = items.length } = data;
  // The list is sorted by start, and a shift in progress is not cancelled.
  const nextIndex = items.findIndex(({ shift }) => shift.start > now);
  const nextShift = items[nextIndex]?.shift;
  if (!nextShift) return null;
  return (
    <Notice
      tone="warning"
      title={`This frees ${describeCount(total - nextIndex, 'shift')}`}
      message={`The next is ${formatShiftTime(nextShift)} at ${nextShift.locationName}.`}
    />
  );
}

export function RemoveMemberButton({ member }: { member: Member }): ReactNode {
  const {
    memberId: viewerId,
    name: organisationName,
    fileRetentionYears,
    nameRetentionYears,
  } = useMembership();
  const dialog = useDisclosure();
  const { label, successMessage, ...dialogTexts } =
    member.id === viewerId
      ? {
          label: 'Leave organisation',
          title: `Leave ${organisationName}?`,
          message:
            'You lose access at once, and your future shifts and swaps are cancelled. Another Admin must remain.',
          confirmLabel: 'Leave',
          successMessage: `You have left ${organisationName}`,
        }
      : {
          label: 'Remove from organisation',
          title: `Remove ${member.displayName}?`,
          message:
            'They lose access at once. Their future shifts and swaps are cancelled, and they and their managers are told.',
          confirmLabel: 'Remove',
          successMessage: `${member.displayName} has been removed`,
        };
  const remove = useApiMutation(memberEndpoints.remove, { successMessage });
  return (
    <>
      <Button
        label={label}
        icon="user-x"
        variant="dangerTinted"
        size="small"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          {...dialogTexts}
          destructive
          onConfirm={() => remove.mutateAsync({ params: { id: member.id } })}
          onClose={dialog.close}
        >
          <FreedShiftsNotice memberId={member.id} />
          <Text color="muted">
            {`Documents are kept for ${describeCount(fileRetentionYears, 'year')} and the name on worked shifts for ${describeCount(nameRetentionYears, 'year')}, then erased.`}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
