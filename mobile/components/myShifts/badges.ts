import type { AssignmentWithShift } from '@rotaloom/core/contract/assignments';
import type { AssignmentStatus } from '@rotaloom/core/rules/assignments';
import type { BadgeProps } from '@/components/common';
import { useNow, usePendingAction } from '@/hooks';

const STATUS_BADGES: Record<AssignmentStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  offered: { label: 'Offered', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  swapped_out: { label: 'Swapped out', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

/** "Accept pending", while the record has an action in the offline queue. */
export function usePendingBadge(recordId: string): BadgeProps | undefined {
  const action = usePendingAction(recordId);
  return action && { label: `${action.label} pending`, tone: 'warning' };
}

export function useAssignmentBadge({
  id,
  status,
  noShow,
  shift,
}: AssignmentWithShift): BadgeProps {
  const now = useNow();
  const pendingBadge = usePendingBadge(id);
  if (pendingBadge) return pendingBadge;
  if (noShow) return { label: 'No-show', tone: 'danger' };
  if (status === 'offered' && shift.end <= now)
    return { label: 'Not answered', tone: 'neutral' };
  return STATUS_BADGES[status];
}
