import {
  autoFillEndpoints,
  type AutoFillDetail,
} from '@rotaloom/core/contract/autoFills';
import type { SkippedItem } from '@rotaloom/core/contract/rotas';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import {
  AppliedActions,
  AppliedSummary,
} from '@/components/autoFill/AppliedRun';
import { PlanActions } from '@/components/autoFill/PlanActions';
import { PlanPreview } from '@/components/autoFill/PlanPreview';
import { EndedRun, RunProgress } from '@/components/autoFill/RunStates';
import { useRunWeeks } from '@/components/autoFill/useRunWeeks';
import { QueryView, Screen } from '@/components/common';
import { SkippedDialog } from '@/components/rota/SkippedDialog';
import { useApiQuery, useRouteParams } from '@/hooks';
import { formatWeek } from '@/utils/format';

const POLL_INTERVAL_MS = 500;

function renderRun(run: AutoFillDetail): ReactNode {
  switch (run.status) {
    case 'running':
      return <RunProgress run={run} />;
    case 'ready':
      return (
        run.totals && (
          <PlanPreview key={run.id} runId={run.id} totals={run.totals} />
        )
      );
    case 'applied':
      return <AppliedSummary run={run} />;
    default:
      return <EndedRun run={run} status={run.status} />;
  }
}

export function AutoFillRunScreen(): ReactNode {
  const { autoFillId } = useRouteParams<'AutoFillRun'>();
  const [skipped, setSkipped] = useState<SkippedItem[]>([]);
  const query = useApiQuery(
    autoFillEndpoints.get,
    { params: { id: autoFillId } },
    {
      refetchInterval: ({ state }) =>
        state.data?.status === 'running' ? POLL_INTERVAL_MS : false,
    },
  );
  const run = query.data;
  const weeks = useRunWeeks(run);

  function renderFooter(): ReactNode {
    // Without `weeks` it is unknown whether applying sends offers, or what is left to publish.
    if (!run || !weeks) return null;
    if (run.status === 'ready')
      return <PlanActions run={run} weeks={weeks} onApplied={setSkipped} />;
    return (
      run.status === 'applied' && <AppliedActions run={run} weeks={weeks} />
    );
  }

  return (
    <Screen
      title="Auto-fill"
      subtitle={
        run &&
        `${formatWeek(run.weekStart)} · ${describeCount(run.locationIds.length, 'location')}`
      }
      scroll={run?.status !== 'ready'}
      footer={renderFooter()}
    >
      <QueryView query={query}>{renderRun}</QueryView>
      {skipped.length > 0 && (
        <SkippedDialog
          title={`${describeCount(skipped.length, 'proposal')} left out`}
          message="The rest were applied. These no longer hold, as things changed after the plan was made:"
          skipped={skipped}
          onClose={() => setSkipped([])}
        />
      )}
    </Screen>
  );
}
