import { memberEndpoints } from '@rotaloom/core/contract/members';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { Button, Card, Text } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import {
  useApiMutation,
  useApiQuery,
  useDisclosure,
  useHasAccess,
  useToast,
} from '@/hooks';
import { describePeople } from './peopleText';

/** Renders nothing unless an Admin has people left to invite. */
export function UnsentInvitationsCard(): ReactNode {
  const isAdmin = useHasAccess('admin');
  const { showToast } = useToast();
  const dialog = useDisclosure();
  const { data } = useApiQuery(
    memberEndpoints.countUnsentInvitations,
    isAdmin ? {} : null,
  );
  const send = useApiMutation(memberEndpoints.sendInvitations);
  if (!data?.unsentCount) return null;
  const people = describePeople(data.unsentCount);

  async function sendInvitations(): Promise<void> {
    const { sentCount } = await send.mutateAsync({});
    showToast(`${describeCount(sentCount, 'invitation')} sent`);
  }

  return (
    <>
      <Card
        tone="warning"
        title={`${people} not yet invited`}
        actions={
          <Button
            label="Send invitations"
            icon="send"
            variant="tinted"
            size="small"
            onPress={dialog.open}
          />
        }
      >
        <Text color="muted">They have not had an e-mail about Rotaloom.</Text>
      </Card>
      {dialog.isOpen && (
        <ConfirmDialog
          title={`Invite ${people}?`}
          message="Each gets one e-mail that says how to sign in."
          confirmLabel="Send"
          onConfirm={sendInvitations}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
