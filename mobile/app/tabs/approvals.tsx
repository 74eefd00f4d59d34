import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import type { ComponentType, ReactNode } from 'react';
import type { ApprovalsTab } from '@/app/navigation/areas/worker';
import { PillTabs, Screen } from '@/components/common';
import { DocumentApprovals } from '@/components/documents/DocumentApprovals';
import { ClaimApprovals } from '@/components/openShifts/ClaimApprovals';
import { SwapApprovals } from '@/components/swaps/SwapApprovals';
import { useAppNavigation, usePagedQuery, useRouteParams } from '@/hooks';
import { useDocumentApprovalCount } from '@/hooks/useDocuments';
import { useSwaps } from '@/hooks/useSwaps';

interface ApprovalQueue {
  value: ApprovalsTab;
  label: string;
  count: number;
  List: ComponentType;
}

function useApprovalQueues(): [ApprovalQueue, ...ApprovalQueue[]] {
  const swapCount = useSwaps('approvals').total ?? 0;
  const documentCount = useDocumentApprovalCount();
  const claimCount =
    usePagedQuery(openShiftEndpoints.listClaims, {}).total ?? 0;
  return [
    { value: 'swaps', label: 'Swaps', count: swapCount, List: SwapApprovals },
    {
      value: 'documents',
      label: 'Documents',
      count: documentCount,
      List: DocumentApprovals,
    },
    {
      value: 'requests',
      label: 'Shift requests',
      count: claimCount,
      List: ClaimApprovals,
    },
  ];
}

export function useApprovalCount(): number {
  return useApprovalQueues().reduce((total, { count }) => total + count, 0);
}

export function ApprovalsScreen(): ReactNode {
  const { setParams } = useAppNavigation();
  const requestedTab = useRouteParams<'Approvals'>()?.tab;
  const queues = useApprovalQueues();
  const { value, List } =
    queues.find((queue) => queue.value === requestedTab) ?? queues[0];
  return (
    <Screen
      title="Approvals"
      width="full"
      scroll={false}
      toolbar={
        <PillTabs
          options={queues}
          value={value}
          onChange={(tab) => setParams<'Approvals'>({ tab })}
        />
      }
    >
      <List />
    </Screen>
  );
}
