import {
  assignmentEndpoints,
  type AssignmentQuery,
  type AssignmentWithShift,
} from '@rotaloom/core/contract/assignments';
import { useState, type ReactNode } from 'react';
import { Card, DetailRow, ExpandableList, Section } from '@/components/common';
import { ShiftSheet } from '@/components/rota/ShiftSheet';
import { getAssignmentBadge } from '@/components/rota/shiftStatus';
import { usePagedQuery } from '@/hooks';
import { formatInterval } from '@/utils/format';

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
        emptyMessage={`No ${when} shifts.`}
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
