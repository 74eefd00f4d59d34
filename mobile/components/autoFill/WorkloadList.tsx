import {
  autoFillEndpoints,
  type Workload,
} from '@rotaloom/core/contract/autoFills';
import { OVERTIME_THRESHOLD_MINUTES } from '@rotaloom/core/rules/overtime';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList, Text, TrailingRow } from '@/components/common';
import { Legend, StackedBar } from '@/components/weekOverview/StackedBar';
import { usePagedQuery } from '@/hooks';
import { formatHours } from '@/utils/format';

const LEGEND_ENTRIES = [
  { label: 'Already booked', tone: 'neutral' },
  { label: 'Proposed', tone: 'info' },
  { label: 'Proposed overtime', tone: 'warning' },
] as const;

function getWeekMinutes({
  existingMinutes,
  proposedMinutes,
}: Workload): number {
  return existingMinutes + proposedMinutes;
}

function WorkloadBar({
  workload,
  maxMinutes,
}: {
  workload: Workload;
  maxMinutes: number;
}): ReactNode {
  const { displayName, existingMinutes, proposedMinutes, overtimeMinutes } =
    workload;
  return (
    <View accessible className="gap-1 pb-3">
      <TrailingRow
        trailing={
          <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1">
            <Text
              variant="caption"
              color="muted"
            >{`${formatHours(proposedMinutes / 60)} proposed, of`}</Text>
            <Text variant="label">
              {formatHours(getWeekMinutes(workload) / 60)}
            </Text>
          </View>
        }
      >
        <Text>{displayName}</Text>
      </TrailingRow>
      {overtimeMinutes > 0 && (
        <Text
          variant="caption"
          color="warning"
        >{`${formatHours(overtimeMinutes / 60)} of overtime`}</Text>
      )}
      <StackedBar
        maxValue={maxMinutes}
        segments={[
          { value: existingMinutes, tone: 'neutral' },
          { value: proposedMinutes - overtimeMinutes, tone: 'info' },
          { value: overtimeMinutes, tone: 'warning' },
        ]}
      />
    </View>
  );
}

export function WorkloadList({
  runId,
  header,
}: {
  runId: string;
  header: ReactNode;
}): ReactNode {
  const workloads = usePagedQuery(autoFillEndpoints.listWorkloads, {
    params: { id: runId },
  });
  const [largest] = workloads.items;
  const maxMinutes = Math.max(
    OVERTIME_THRESHOLD_MINUTES,
    largest ? getWeekMinutes(largest) : 0,
  );
  return (
    <PagedList
      query={workloads}
      dense
      header={
        <>
          {header}
          {workloads.items.length > 0 && <Legend entries={LEGEND_ENTRIES} />}
        </>
      }
      getKey={({ memberId }) => memberId}
      renderItem={(workload) => (
        <WorkloadBar workload={workload} maxMinutes={maxMinutes} />
      )}
      empty={{
        icon: 'bar-chart-2',
        title: 'No hours to show',
        message: 'The plan gives nobody a shift.',
      }}
    />
  );
}
