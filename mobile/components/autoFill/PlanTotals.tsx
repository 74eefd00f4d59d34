import type { AutoFillTotals } from '@rotaloom/core/contract/autoFills';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text, ValueRow } from '@/components/common';
import { Legend, StackedBar } from '@/components/weekOverview/StackedBar';
import { useMembership } from '@/hooks';
import { formatHours, formatMoney, formatNumber } from '@/utils/format';

export function PlanTotals({ totals }: { totals: AutoFillTotals }): ReactNode {
  const { currency } = useMembership();
  const { requiredMinutes, assignedMinutes, proposedMinutes, overtimeCost } =
    totals;
  const segments = [
    {
      label: `${formatHours(assignedMinutes / 60)} already`,
      value: assignedMinutes,
      tone: 'neutral',
    },
    {
      label: `${formatHours(proposedMinutes / 60)} proposed`,
      value: proposedMinutes,
      tone: 'info',
    },
  ] as const;

  // Rounded down, so that 100% always means fully covered.
  function formatCover(minutes: number): string {
    return `${Math.floor((100 * minutes) / requiredMinutes)}%`;
  }

  return (
    <View className="gap-3 wide:flex-row">
      <Card className="wide:flex-1">
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="figure" color="info">
            {formatCover(assignedMinutes + proposedMinutes)}
          </Text>
          <Text color="muted">
            of hours covered
            {proposedMinutes > 0 && `, up from ${formatCover(assignedMinutes)}`}
          </Text>
        </View>
        <StackedBar segments={segments} maxValue={requiredMinutes} />
        <Legend entries={segments} />
      </Card>
      <Card className="wide:flex-1">
        <ValueRow
          label="Places filled"
          value={`${formatNumber(totals.assignedCount + totals.proposalCount)} of ${formatNumber(totals.headcount)}`}
        />
        <ValueRow
          label="Pay for the proposals"
          value={formatMoney(totals.cost, currency)}
        />
        <ValueRow
          label="Overtime added"
          value={
            totals.overtimeMinutes > 0
              ? `${formatHours(totals.overtimeMinutes / 60)}, about ${formatMoney(overtimeCost, currency)} extra`
              : 'None'
          }
        />
      </Card>
    </View>
  );
}
