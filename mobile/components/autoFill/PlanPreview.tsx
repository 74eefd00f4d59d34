import type { AutoFillTotals } from '@rotaloom/core/contract/autoFills';
import { useState, type ReactNode } from 'react';
import { PillTabs } from '@/components/common';
import { NothingToFillState } from './NothingToFillState';
import { PlanTotals } from './PlanTotals';
import { ProposalList } from './ProposalList';
import { UnfilledShiftList } from './UnfilledShiftList';
import { WorkloadList } from './WorkloadList';

const LISTS = {
  proposals: ProposalList,
  unfilled: UnfilledShiftList,
  workloads: WorkloadList,
};

export function PlanPreview({
  runId,
  totals,
}: {
  runId: string;
  totals: AutoFillTotals;
}): ReactNode {
  const [tab, setTab] = useState<keyof typeof LISTS>(
    totals.proposalCount > 0 ? 'proposals' : 'unfilled',
  );
  if (totals.assignedCount === totals.headcount) return <NothingToFillState />;

  const List = LISTS[tab];
  return (
    <List
      runId={runId}
      header={
        <>
          <PlanTotals totals={totals} />
          <PillTabs
            options={[
              { value: 'proposals', label: 'Proposals' },
              {
                value: 'unfilled',
                label: 'Left empty',
                count: totals.unfilledCount,
              },
              { value: 'workloads', label: 'Hours' },
            ]}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    />
  );
}
