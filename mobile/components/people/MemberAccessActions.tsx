import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { memberEndpoints, type Member } from '@rotaloom/core/contract/members';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { Button, ButtonRow, Card, Notice, Text } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import {
  useApiMutation,
  useApiQuery,
  useDisclosure,
  useHasAccess,
  useMembership,
  useNow,
} from '@/hooks';
import { formatDateTime } from '@/utils/format';
import { formatShiftTime } from '@/utils/shiftText';

export function SendInvitationButton({
  member,
}: {
  member: Member;
}): ReactNode {
  const send = useApiMutation(memberEndpoints.resendInvitation, {
    successMessage: 'Invitation sent',
  });
  return (
    <Button
      label={member.invitationSentAt ? 'Resend invite' : 'Send invite'}
      variant="secondary"
      size="small"
      loading={send.isPending}
      onPress={() => send.mutate({ params: { id: member.id } })}
    />
  );
}

export function InvitationCard({ member }: { member: Member }): ReactNode {
  const { timeZone } = useMembership();
  const isAdmin = useHasAccess('admin');
  const activate = useApiMutation(memberEndpoints.activate, {
    successMessage: `${member.displayName} can now be booked`,
  });
  const canActivate = isAdmin && member.role === 'worker';
  return (
    <Card
      tone="warning"
      title="Has not joined yet"
      actions={
        isAdmin && (
          <ButtonRow>
            <SendInvitationButton member={member} />
            {canActivate && (
              <Button
                label="Activate"
                size="small"
                loading={activate.isPending}
                onPress={() =>
                  activate.mutate({ body: { memberIds: [member.id] } })
                }
              />
            )}
          </ButtonRow>
        )
      }
    >
      <Text color="muted">
        {member.invitationSentAt
          ? `Invited on ${formatDateTime(member.invitationSentAt, timeZone)}.`
          : 'No invitation has been sent.'}
        {canActivate &&
          ' Activate them to book shifts before they have the app.'}
      </Text>
    </Card>
  );
}

export function RemovedCard({ member }: { member: Member }): ReactNode {
  const isAdmin = useHasAccess('admin');
  const invite = useApiMutation(memberEndpoints.invite, {
    successMessage: 'Invitation sent',
  });
  const { email, role, jobIds, locationIds } = member;
  return (
    <Card
      tone="neutral"
      title="No longer a member"
      actions={
        isAdmin &&
        email !== null && (
          <Button
            label="Invite again"
            variant="tinted"
            size="small"
            loading={invite.isPending}
            onPress={() =>
              invite.mutate({ body: { email, role, jobIds, locationIds } })
            }
          />
        )
      }
    >
      <Text color="muted">
        They have no access and cannot be booked. Their past work is kept.
      </Text>
    </Card>
  );
}

function FreedShiftsNotice({ memberId }: { memberId: string }): ReactNode {
  const now = useNow();
  const { data } = useApiQuery(assignmentEndpoints.list, {
    query: { memberId, activeOnly: true },
  });
  const { items = [], total = 0 } = data ?? {};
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
  const { fileRetentionYears, nameRetentionYears } = useMembership();
  const dialog = useDisclosure();
  const remove = useApiMutation(memberEndpoints.remove, {
    successMessage: `${member.displayName} has been removed`,
  });
  return (
    <>
      <Button
        label="Remove from organisation"
        icon="user-x"
        variant="dangerTinted"
        size="small"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={`Remove ${member.displayName}?`}
          message={`They lose access at once. Their future shifts and swaps are cancelled, and they and their managers are told.\n\nTheir documents are kept for ${describeCount(fileRetentionYears, 'year')} and their name on worked shifts for ${describeCount(nameRetentionYears, 'year')}, then erased.`}
          confirmLabel="Remove"
          destructive
          onConfirm={() => remove.mutateAsync({ params: { id: member.id } })}
          onClose={dialog.close}
        >
          <FreedShiftsNotice memberId={member.id} />
        </ConfirmDialog>
      )}
    </>
  );
}
