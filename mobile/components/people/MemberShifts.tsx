import {
  assignmentEndpoints,
  type AssignmentQuery,
  type AssignmentWithShift,
} from '@rotaloom/core/contract/assignments';
import { useState, type ReactNode } from 'react';
import {
  Card,
  DetailRow,
  EmptyState,
  ExpandableList,
  Section,
} from '@/components/common';
import { ShiftSheet } from '@/components/rota/ShiftSheet';
import { getAssignmentBadge } from '@/components/rota/shiftStatus';
import { usePagedQuery } from '@/hooks';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { formatInterval } from '@/utils/format';

type Period = AssignmentQuery['when'];

function useMemberAssignments(
  memberId: string,
  when: Period,
): PagedQuery<AssignmentWithShift> {
  return usePagedQuery(assignmentEndpoints.list, {
    query: { memberId, when, activeOnly: when === 'upcoming' },
  });
}

function ShiftRows({
  assignments,
  emptyMessage,
}: {
  assignments: PagedQuery<AssignmentWithShift>;
  emptyMessage: string;
}): ReactNode {
  const [openShiftId, setOpenShiftId] = useState<string>();

  function renderShift({
    shift,
    ...assignment
  }: AssignmentWithShift): ReactNode {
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
  }

  return (
    <>
      <ExpandableList
        query={assignments}
        emptyMessage={emptyMessage}
        expandLabel="Show more shifts"
      >
        {(items) => items.map(renderShift)}
      </ExpandableList>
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
  const upcoming = useMemberAssignments(memberId, 'upcoming');
  const past = useMemberAssignments(memberId, 'past');
  if (upcoming.total === 0 && past.total === 0)
    return (
      <EmptyState
        icon="calendar"
        title="No shifts yet"
        message="Shifts that you assign to them on the rota show here."
      />
    );
  return (
    <>
      <Section title="Upcoming">
        <ShiftRows assignments={upcoming} emptyMessage="No upcoming shifts." />
      </Section>
      {(upcoming.hasData || past.hasData) && (
        <Section title="Past">
          <ShiftRows assignments={past} emptyMessage="No past shifts." />
        </Section>
      )}
    </>
  );
}
