import type { ReactNode } from 'react';
import { Figure, Grid } from '@/components/common';
import { useAppNavigation } from '@/hooks';
import { useApprovalCount, useDashboard } from '@/hooks/useDashboard';
import { UrgentCover } from './UrgentCover';

const APPROVAL_TABS = ['swaps', 'documents', 'timeOff', 'requests'] as const;

export function ManagerOverview(): ReactNode {
  const { navigate } = useAppNavigation();
  const { data: dashboard } = useDashboard();
  const approvalCount = useApprovalCount();
  const firstPendingTab = APPROVAL_TABS.find(
    (tab) => dashboard?.approvalCounts[tab],
  );
  return (
    <>
      <Grid columns={3}>
        <Figure
          value={dashboard?.vacancyCount ?? '–'}
          label="Open places"
          tone={dashboard?.vacancyCount ? 'accent' : 'neutral'}
          onPress={() => navigate('CoverBoard', { issue: 'vacancy' })}
        />
        <Figure
          value={dashboard ? approvalCount : '–'}
          label="To approve"
          tone={approvalCount ? 'warning' : 'neutral'}
          onPress={() => navigate('Approvals', { tab: firstPendingTab })}
        />
        <Figure
          value={dashboard?.expiringDocumentCount ?? '–'}
          label="Expiring soon"
          tone={dashboard?.expiringDocumentCount ? 'danger' : 'neutral'}
          onPress={() => navigate('Compliance', { status: 'expiring' })}
        />
      </Grid>
      <UrgentCover />
    </>
  );
}
