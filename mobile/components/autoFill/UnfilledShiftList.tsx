import { autoFillEndpoints } from '@rotaloom/core/contract/autoFills';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { DetailRow, PagedList, RowCard } from '@/components/common';
import { usePagedQuery } from '@/hooks';
import { formatInterval } from '@/utils/format';

export function UnfilledShiftList({
  runId,
  header,
}: {
  runId: string;
  header: ReactNode;
}): ReactNode {
  const shifts = usePagedQuery(autoFillEndpoints.listUnfilledShifts, {
    params: { id: runId },
  });
  return (
    <PagedList
      query={shifts}
      header={header}
      getKey={({ shiftId }) => shiftId}
      renderItem={(shift) => (
        <RowCard
          tone="accent"
          title={formatInterval(shift, shift.timeZone)}
          badge={{
            label: describeCount(shift.unfilledCount, 'place'),
            tone: 'accent',
          }}
        >
          <DetailRow
            icon="map-pin"
            text={`${shift.locationName} · ${shift.jobName}`}
          />
          <DetailRow icon="users" text={shift.explanation} />
          <DetailRow icon="life-buoy" tone="accent" text={shift.suggestion} />
        </RowCard>
      )}
      empty={{
        icon: 'check-circle',
        title: 'Nothing left empty',
        message:
          'The plan found someone for every open place. Only those that you drop stay open.',
      }}
    />
  );
}
