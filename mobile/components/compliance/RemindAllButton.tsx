import {
  complianceEndpoints,
  type ComplianceFilter,
  type ReminderResult,
} from '@rotaloom/core/contract/compliance';
import type { ReactNode } from 'react';
import { Button } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { describePeople } from '@/components/people/peopleText';
import { useApiMutation, useDisclosure, useToast } from '@/hooks';

function describeResult({
  remindedCount,
  skippedCount,
}: ReminderResult): string {
  if (remindedCount === 0)
    return skippedCount > 0
      ? 'Everyone was already reminded in the last 24 hours'
      : 'Nobody needs a reminder';
  const skipped =
    skippedCount > 0
      ? `. ${skippedCount} had a reminder in the last 24 hours.`
      : '';
  return `Reminded ${describePeople(remindedCount)}${skipped}`;
}

export function RemindAllButton({
  filter,
}: {
  filter: ComplianceFilter;
}): ReactNode {
  const dialog = useDisclosure();
  const { showToast } = useToast();
  const sendReminders = useApiMutation(complianceEndpoints.sendReminders);
  return (
    <>
      <Button
        label="Remind all"
        icon="bell"
        variant="tinted"
        size="small"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title="Remind everyone in this list?"
          message="Each person gets one message that says what to upload. Anyone reminded in the last 24 hours is left out."
          confirmLabel="Send reminders"
          onConfirm={async () =>
            showToast(
              describeResult(await sendReminders.mutateAsync({ body: filter })),
            )
          }
          onClose={dialog.close}
        />
      )}
    </>
  );
}
