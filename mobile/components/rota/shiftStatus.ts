import type {
  ManagedAssignment,
  ManagedShift,
  UnqualifiedReason,
} from '@rotaloom/core/contract/shiftRecords';
import {
  isActiveAssignment,
  type AssignmentStatus,
} from '@rotaloom/core/rules/assignments';
import { describeList } from '@rotaloom/core/text/messageFormat';
import type { BadgeProps } from '@/components/common';

export type StaffedShift = Pick<
  ManagedShift,
  'headcount' | 'cancelled' | 'assignments'
>;

const ASSIGNMENT_BADGES: Record<AssignmentStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  offered: { label: 'Offered', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  swapped_out: { label: 'Swapped out', tone: 'accent' },
  cancelled: { label: 'Taken off', tone: 'neutral' },
};

/** A full shift shows the first of these that any of its assignments has. */
const STATUS_PRECEDENCE = ['draft', 'offered'] as const;

const UNQUALIFIED_TEXTS: Record<UnqualifiedReason, string> = {
  job: 'No longer has this job',
  location: 'No longer based at this location',
  hours: 'Over their weekly hours limit',
};

export function isAtRisk({
  atRiskTypeNames,
  unqualifiedReason,
}: ManagedAssignment): boolean {
  return atRiskTypeNames.length > 0 || unqualifiedReason !== null;
}

export function describeRisk(
  unqualifiedReason: UnqualifiedReason | null,
  missingTypeNames: readonly string[] = [],
): string {
  return unqualifiedReason
    ? UNQUALIFIED_TEXTS[unqualifiedReason]
    : `No valid ${describeList(missingTypeNames)} on this day`;
}

export function getAssignmentBadge({
  status,
  noShow,
}: Pick<ManagedAssignment, 'status' | 'noShow'>): BadgeProps {
  return noShow
    ? { label: 'No-show', tone: 'danger' }
    : ASSIGNMENT_BADGES[status];
}

export function countVacancies({
  headcount,
  cancelled,
  assignments,
}: StaffedShift): number {
  return cancelled
    ? 0
    : headcount - assignments.filter(isActiveAssignment).length;
}

export function getShiftBadge({
  headcount,
  cancelled,
  assignments,
}: StaffedShift): BadgeProps {
  if (cancelled) return { label: 'Cancelled', tone: 'neutral' };
  const statuses = assignments
    .filter(isActiveAssignment)
    .map((assignment) => assignment.status);
  if (statuses.length < headcount) {
    return {
      label: `${statuses.length}/${headcount} · ${headcount - statuses.length} open`,
      tone: 'accent',
    };
  }
  const status =
    STATUS_PRECEDENCE.find((candidate) => statuses.includes(candidate)) ??
    'accepted';
  const statusCount = statuses.filter((other) => other === status).length;
  return {
    label:
      statusCount === headcount
        ? `${headcount}/${headcount} ${status}`
        : `Full · ${statusCount} ${status}`,
    tone: ASSIGNMENT_BADGES[status].tone,
  };
}
