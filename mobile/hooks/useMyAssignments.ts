import {
  assignmentEndpoints,
  type AssignmentQuery,
  type AssignmentWithShift,
} from '@rotaloom/core/contract/assignments';
import type { Instant } from '@rotaloom/core/rules/time';
import { formatShiftTime, toSeenTerms } from '@/utils/shiftText';
import { useNow } from './useNow';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import {
  findPendingAction,
  useQueuedAction,
  useQueuedActions,
} from './useQueuedAction';

/** The user's assignments of every status. Screens that use this share one offline copy. */
export function useMyAssignments(
  when: AssignmentQuery['when'],
): PagedQuery<AssignmentWithShift> {
  return usePagedQuery(assignmentEndpoints.list, { query: { when } });
}

export function isLiveOffer(
  { status, shift }: AssignmentWithShift,
  now: Instant,
): boolean {
  return status === 'offered' && shift.end > now;
}

/** Live offers with no response in the offline queue. */
export function usePendingOffers(): AssignmentWithShift[] {
  const now = useNow();
  const actions = useQueuedActions();
  return useMyAssignments('upcoming').items.filter(
    (assignment) =>
      isLiveOffer(assignment, now) &&
      !findPendingAction(actions, assignment.id),
  );
}

export function usePendingOfferCount(): number {
  return usePendingOffers().length;
}

export function useAcceptOffer(): (offer: AssignmentWithShift) => void {
  const accept = useQueuedAction(assignmentEndpoints.accept);
  return ({ id, shift, rate }) =>
    accept(
      { params: { id }, body: { seen: toSeenTerms(shift, rate) } },
      { recordId: id, label: 'Accept', description: formatShiftTime(shift) },
    );
}
