import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { MenuRow } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { useAuth, useSession } from '@/hooks';
import { countUnsentActions } from '@/services/userStorage';

/** Signs out at once, unless that would discard queued actions. */
export function SignOutRow(): ReactNode {
  const { signOut } = useAuth();
  const { userId, email } = useSession();
  const [unsentCount, setUnsentCount] = useState(0);

  async function requestSignOut(): Promise<void> {
    const count = await countUnsentActions(userId);
    if (count === 0) signOut();
    else setUnsentCount(count);
  }

  return (
    <>
      <MenuRow
        icon="log-out"
        tone="danger"
        title="Sign out"
        subtitle={email}
        onPress={() => void requestSignOut()}
      />
      {unsentCount > 0 && (
        <ConfirmDialog
          title={`${describeCount(unsentCount, 'action')} not sent yet`}
          message="If you sign out now, your agency will never get what is waiting. Stay signed in and it goes as soon as you have a connection."
          confirmLabel="Sign out"
          cancelLabel="Stay"
          destructive
          onConfirm={signOut}
          onClose={() => setUnsentCount(0)}
        />
      )}
    </>
  );
}
