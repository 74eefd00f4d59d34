import {
  autoFillEndpoints,
  type AutoFillDetail,
} from '@rotaloom/core/contract/autoFills';
import type { LocationWeek } from '@rotaloom/core/contract/weekOverview';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { Button, ButtonRow, EmptyState } from '@/components/common';
import { needsPublishing } from '@/components/weekOverview/locationWeeks';
import { PublishWeekButton } from '@/components/weekOverview/PublishWeekButton';
import { useApiMutation, useAppNavigation } from '@/hooks';

export function AppliedSummary({ run }: { run: AutoFillDetail }): ReactNode {
  const { navigate } = useAppNavigation();
  const { weekStart, locationIds, appliedCount, draftCount } = run;
  const openAction =
    locationIds.length === 1
      ? {
          label: 'Open the rota',
          onPress: () =>
            navigate('Rota', { weekStart, locationId: locationIds[0] }),
        }
      : {
          label: 'See the week',
          onPress: () => navigate('WeekOverview', { weekStart }),
        };
  return (
    <EmptyState
      icon="check-circle"
      title={`${describeCount(appliedCount, 'place')} filled`}
      message={
        draftCount > 0
          ? `Nobody sees the ${describeCount(draftCount, 'draft')} until you publish, and until then you can undo.`
          : 'Nothing from this plan is waiting to be published.'
      }
      action={{ ...openAction, variant: 'tinted' }}
    />
  );
}

export function AppliedActions({
  run,
  weeks,
}: {
  run: AutoFillDetail;
  weeks: readonly LocationWeek[];
}): ReactNode {
  const { navigate } = useAppNavigation();
  const undo = useApiMutation(autoFillEndpoints.undo);
  const canUndo = run.draftCount > 0;
  if (!canUndo && !weeks.some(needsPublishing))
    return <Button label="Done" onPress={() => navigate('Home')} />;
  return (
    <ButtonRow>
      {canUndo && (
        <Button
          label="Undo"
          icon="rotate-ccw"
          variant="secondary"
          loading={undo.isPending}
          onPress={() => undo.mutate({ params: { id: run.id } })}
        />
      )}
      <PublishWeekButton weekStart={run.weekStart} weeks={weeks} />
    </ButtonRow>
  );
}
