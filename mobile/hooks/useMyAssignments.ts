import {
  assignmentEndpoints,
  type AssignmentQuery,
  type AssignmentWithShift,
} from '@rotaloom/core/contract/assignments';
import type { Instant } from '@rotaloom/core/rules/time';
import { useNow } from './useNow';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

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

export function useLiveOfferCount(): number {
  const now = useNow();
  return useMyAssignments('upcoming').items.filter((assignment) =>
    isLiveOffer(assignment, now),
  ).length;
}
