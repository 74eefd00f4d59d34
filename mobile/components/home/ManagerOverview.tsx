import type { ReactNode } from 'react';
import { Figure, Grid } from '@/components/common';
import { useAppNavigation } from '@/hooks';
import { useApprovalCount, useDashboard } from '@/hooks/useDashboard';
import { PendingHours } from './PendingHours';
import { UrgentCover } from './UrgentCover';

export function ManagerOverview(): ReactNode {
  const { navigate } = useAppNavigation();
  const { data: dashboard } = useDashboard();
  const approvalCount = useApprovalCount();
  return (
    <>
      <Grid columns={3}>
        <Figure
          value={dashboard?.vacancyCount ?? '–'}
          label="Open places"
          singularLabel="Open place"
          tone="accent"
          onPress={() => navigate('CoverBoard', { issue: 'vacancy' })}
        />
        <Figure
          value={dashboard ? approvalCount : '–'}
          label="To approve"
          tone="warning"
          onPress={() => navigate('Approvals')}
        />
        <Figure
          value={dashboard?.expiringDocumentCount ?? '–'}
          label="Expiring soon"
          tone="danger"
          onPress={() => navigate('Compliance', { status: 'expiring' })}
        />
      </Grid>
      <UrgentCover />
      <PendingHours />
    </>
  );
}
