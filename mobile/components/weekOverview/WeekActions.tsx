import {
  weekOverviewEndpoints,
  type LocationWeek,
} from '@rotaloom/core/contract/weekOverview';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/common';
import { CopyWeekDialog } from '@/components/rota/CopyWeekDialog';
import { SkippedDialog, type Outcome } from '@/components/rota/SkippedDialog';
import { useApiMutation, useDisclosure, useToast } from '@/hooks';
import { useStartAutoFill } from '@/hooks/useStartAutoFill';
import { listLocationIds } from './locationWeeks';
import { PublishWeekButton } from './PublishWeekButton';

interface WeekActionsProps {
  weekStart: PlainDate;
  selectedWeeks: readonly LocationWeek[];
}

export function WeekActions({
  weekStart,
  selectedWeeks,
}: WeekActionsProps): ReactNode {
  const { showToast } = useToast();
  const copyDialog = useDisclosure();
  const [outcome, setOutcome] = useState<Outcome>();
  const copy = useApiMutation(weekOverviewEndpoints.copyLastWeek);
  const { startAutoFill, isStarting } = useStartAutoFill();
  const scope = { weekStart, locationIds: listLocationIds(selectedWeeks) };

  async function copyLastWeek(withPeople: boolean): Promise<void> {
    const { createdCount, skipped } = await copy.mutateAsync({
      body: { ...scope, withPeople },
    });
    const title = `${describeCount(createdCount, 'shift')} added`;
    if (skipped.length > 0) setOutcome({ title, skipped });
    else showToast(title);
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Copy last week"
          variant="secondary"
          disabled={!selectedWeeks.some((week) => week.hasPreviousShifts)}
          onPress={copyDialog.open}
        />
        <Button
          label="Auto-fill"
          icon="zap"
          variant="secondary"
          loading={isStarting}
          disabled={selectedWeeks.every(
            (week) => week.upcomingVacancyCount === 0,
          )}
          onPress={() => startAutoFill(scope)}
        />
        <PublishWeekButton weekStart={weekStart} weeks={selectedWeeks} />
      </ButtonRow>
      {copyDialog.isOpen && (
        <CopyWeekDialog
          weekStart={weekStart}
          isPublished={selectedWeeks.some(
            ({ status }) => status === 'published',
          )}
          onCopy={copyLastWeek}
          onClose={copyDialog.close}
        />
      )}
      {outcome && !copyDialog.isOpen && (
        <SkippedDialog {...outcome} onClose={() => setOutcome(undefined)} />
      )}
    </>
  );
}
