import { sumBy } from '@rotaloom/core/collections';
import {
  weekOverviewEndpoints,
  type LocationWeek,
} from '@rotaloom/core/contract/weekOverview';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { describePeople } from '@/components/people/peopleText';
import { SkippedDialog, type Outcome } from '@/components/rota/SkippedDialog';
import { useApiMutation, useDisclosure, useToast } from '@/hooks';
import { formatWeek } from '@/utils/format';
import { listLocationIds, needsPublishing } from './locationWeeks';

interface PublishWeekButtonProps {
  weekStart: PlainDate;
  weeks: readonly LocationWeek[];
}

/** Publishes those of `weeks` that need it. */
export function PublishWeekButton({
  weekStart,
  weeks,
}: PublishWeekButtonProps): ReactNode {
  const { showToast } = useToast();
  const dialog = useDisclosure();
  const [outcome, setOutcome] = useState<Outcome>();
  const publish = useApiMutation(weekOverviewEndpoints.publish);
  const unpublishedWeeks = weeks.filter(needsPublishing);
  const rotas = describeCount(unpublishedWeeks.length, 'rota');
  const offerCount = sumBy(unpublishedWeeks, (week) => week.draftCount);

  async function publishWeeks(): Promise<void> {
    const { rotaCount, notifiedCount, skipped } = await publish.mutateAsync({
      body: { weekStart, locationIds: listLocationIds(unpublishedWeeks) },
    });
    const title = `${describeCount(rotaCount, 'rota')} published · ${describePeople(notifiedCount)} told`;
    if (skipped.length > 0)
      setOutcome({ title, message: 'These stay as drafts:', skipped });
    else showToast(title);
  }

  return (
    <>
      <Button
        label={
          unpublishedWeeks.length > 0
            ? `Publish ${rotas}`
            : 'Nothing to publish'
        }
        disabled={unpublishedWeeks.length === 0}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={`Publish ${formatWeek(weekStart)}?`}
          message={
            offerCount > 0
              ? `This sends ${describeCount(offerCount, 'offer')} across ${rotas}. Each person gets one message, however many shifts they have.`
              : 'Nobody is waiting to be told. Anyone you assign afterwards gets their offer at once.'
          }
          confirmLabel="Publish"
          onConfirm={publishWeeks}
          onClose={dialog.close}
        />
      )}
      {outcome && !dialog.isOpen && (
        <SkippedDialog {...outcome} onClose={() => setOutcome(undefined)} />
      )}
    </>
  );
}
