import { sumBy } from '@rotaloom/core/collections';
import { rotaEndpoints, type RotaDetail } from '@rotaloom/core/contract/rotas';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { Badge, Button, Notice } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { describePeople } from '@/components/people/peopleText';
import { useApiMutation, useIsLargeText } from '@/hooks';
import { formatWeek } from '@/utils/format';
import { countVacancies } from './shiftStatus';
import type { Outcome } from './SkippedDialog';

function countRecipients({ shifts }: RotaDetail): number {
  const drafts = shifts
    .flatMap((shift) => shift.assignments)
    .filter((assignment) => assignment.status === 'draft');
  return new Set(drafts.map((draft) => draft.memberId)).size;
}

export function PublishButton({
  rota,
  onPress,
}: {
  rota: RotaDetail;
  onPress: () => void;
}): ReactNode {
  const recipientCount = countRecipients(rota);
  const isLargeText = useIsLargeText();
  const label = recipientCount > 0 ? `Publish to ${recipientCount}` : 'Publish';
  if (rota.status === 'published' && recipientCount === 0)
    return <Badge label="Published" tone="success" />;
  return (
    <Button
      size="small"
      // With large text the count would leave no width for the location's name.
      label={isLargeText ? 'Publish' : label}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}

export function PublishDialog({
  rota,
  onPublished,
  onClose,
}: {
  rota: RotaDetail;
  onPublished: (outcome: Outcome) => void;
  onClose: () => void;
}): ReactNode {
  const publish = useApiMutation(rotaEndpoints.publish);
  const recipientCount = countRecipients(rota);
  const vacancyCount = sumBy(rota.shifts, countVacancies);
  const audience =
    recipientCount > 0
      ? `${describePeople(recipientCount)} will be told and asked to accept.`
      : 'Nobody is assigned yet.';

  async function publishRota(): Promise<void> {
    const { notifiedCount, skipped } = await publish.mutateAsync({
      params: { id: rota.id },
    });
    onPublished({
      title:
        notifiedCount > 0
          ? `Published to ${describePeople(notifiedCount)}`
          : 'Rota published',
      message:
        'These are still drafts, because the person is no longer eligible:',
      skipped,
    });
  }

  return (
    <ConfirmDialog
      title={`Publish ${formatWeek(rota.weekStart)}?`}
      message={`${audience} After this, people hear of each change as you make it.`}
      confirmLabel="Publish"
      onConfirm={publishRota}
      onClose={onClose}
    >
      {vacancyCount > 0 && (
        <Notice
          tone="accent"
          icon="users"
          message={`${describeCount(vacancyCount, 'open place')} can be filled later.`}
        />
      )}
    </ConfirmDialog>
  );
}
