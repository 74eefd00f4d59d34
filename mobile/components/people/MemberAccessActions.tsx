import { memberEndpoints, type Member } from '@rotaloom/core/contract/members';
import type { ReactNode } from 'react';
import { Button, ButtonRow, Card, Text } from '@/components/common';
import { useApiMutation, useHasAccess, useMembership } from '@/hooks';
import { formatDateTime } from '@/utils/format';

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
