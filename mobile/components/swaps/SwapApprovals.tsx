import { sumMoney } from '@rotaloom/core/rules/money';
import type { ReactNode } from 'react';
import { Figure, Grid, PagedList } from '@/components/common';
import { useMembership } from '@/hooks';
import { useSwaps } from '@/hooks/useSwaps';
import { SwapApprovalCard } from './SwapApprovalCard';
import { formatMoneyChange } from './swapText';

export function SwapApprovals(): ReactNode {
  const { currency } = useMembership();
  const swaps = useSwaps('approvals');
  const impacts = swaps.items.flatMap((swap) => swap.impact ?? []);
  const scope = swaps.hasMore ? `, first ${impacts.length}` : '';

  function formatTotal(field: 'costChange' | 'overtimeChange'): string {
    return formatMoneyChange(
      sumMoney(impacts.map((impact) => impact[field])),
      currency,
    );
  }

  return (
    <PagedList
      query={swaps}
      getKey={({ id }) => id}
      header={
        swaps.total ? (
          <Grid columns={3}>
            <Figure value={swaps.total} label="To approve" tone="accent" />
            <Figure
              value={formatTotal('costChange')}
              label={`Extra cost${scope}`}
            />
            <Figure
              value={formatTotal('overtimeChange')}
              label={`Overtime${scope}`}
            />
          </Grid>
        ) : null
      }
      renderItem={(swap) => <SwapApprovalCard swap={swap} />}
      empty={{
        icon: 'repeat',
        title: 'No swaps to approve',
        message:
          'When two people agree a swap that needs a manager, it will wait for you here.',
      }}
    />
  );
}
