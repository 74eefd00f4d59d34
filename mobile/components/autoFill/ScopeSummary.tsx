import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { Card, DetailRow, EmptyState } from '@/components/common';
import { NothingToFillState } from './NothingToFillState';

interface ScopeSummaryProps {
  hasShifts: boolean;
  vacancyCount: number;
  onOpenRota: () => void;
}

/** What a run would have to fill in the selected week and locations. */
export function ScopeSummary({
  hasShifts,
  vacancyCount,
  onOpenRota,
}: ScopeSummaryProps): ReactNode {
  if (!hasShifts)
    return (
      <EmptyState
        icon="calendar"
        title="No shifts to fill"
        message="Add shifts to the rota first, or choose another week."
        action={{ label: 'Open the rota', onPress: onOpenRota }}
      />
    );
  if (vacancyCount === 0) return <NothingToFillState />;
  return (
    <Card tone="accent" title={describeCount(vacancyCount, 'open place')}>
      <DetailRow
        icon="zap"
        text="Covers as many hours as it can, then keeps overtime low and shares the hours evenly."
      />
      <DetailRow
        icon="shield"
        text="Keeps to documents, time off, availability, rest and weekly limits."
      />
      <DetailRow
        icon="eye"
        text="Nothing changes until you have seen the plan and applied it."
      />
    </Card>
  );
}
