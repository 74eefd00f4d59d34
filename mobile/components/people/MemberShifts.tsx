import {
  assignmentEndpoints,
  type AssignmentQuery,
} from '@rotaloom/core/contract/assignments';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  DetailRow,
  ErrorState,
  LoadingState,
  Section,
  Text,
} from '@/components/common';
import { ShiftSheet } from '@/components/rota/ShiftSheet';
import { getAssignmentBadge } from '@/components/rota/shiftStatus';
import { usePagedQuery } from '@/hooks';
import { formatInterval } from '@/utils/format';

const INITIAL_SHIFT_COUNT = 5;
const SHIFT_COUNT_STEP = 20;

type Period = AssignmentQuery['when'];

function ShiftRows({
  memberId,
  when,
}: {
  memberId: string;
  when: Period;
}): ReactNode {
  const assignments = usePagedQuery(assignmentEndpoints.list, {
    query: { memberId, when, activeOnly: when === 'upcoming' },
  });
  const [visibleCount, setVisibleCount] = useState(INITIAL_SHIFT_COUNT);
  const [openShiftId, setOpenShiftId] = useState<string>();

  function showMoreShifts(): void {
    setVisibleCount(visibleCount + SHIFT_COUNT_STEP);
    if (visibleCount + SHIFT_COUNT_STEP > assignments.items.length)
      assignments.loadMore();
  }

  if (assignments.isPending) return <LoadingState />;
  if (!assignments.hasData)
    return (
      <ErrorState error={assignments.error} onRetry={assignments.refetch} />
    );
  return (
    <>
      {assignments.items.length === 0 && (
        <Text color="muted">{`No ${when} shifts.`}</Text>
      )}
      {assignments.items
        .slice(0, visibleCount)
        .map(({ shift, ...assignment }) => {
          const badge = getAssignmentBadge(assignment);
          return (
            <Card
              key={assignment.id}
              tone={badge.tone}
              title={formatInterval(shift, shift.timeZone)}
              badge={badge}
              onPress={() => setOpenShiftId(shift.id)}
            >
              <DetailRow
                icon="briefcase"
                text={`${shift.jobName} · ${shift.locationName}`}
              />
            </Card>
          );
        })}
      {(assignments.hasMore || assignments.items.length > visibleCount) && (
        <Button
          label="Show more shifts"
          variant="plain"
          loading={assignments.isLoadingMore}
          onPress={showMoreShifts}
        />
      )}
      {openShiftId !== undefined && (
        <ShiftSheet
          shiftId={openShiftId}
          initialTab="details"
          onClose={() => setOpenShiftId(undefined)}
        />
      )}
    </>
  );
}

export function MemberShifts({ memberId }: { memberId: string }): ReactNode {
  return (
    <>
      <Section title="Upcoming">
        <ShiftRows memberId={memberId} when="upcoming" />
      </Section>
      <Section title="Past">
        <ShiftRows memberId={memberId} when="past" />
      </Section>
    </>
  );
}
