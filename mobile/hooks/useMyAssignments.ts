import {
  assignmentEndpoints,
  type AssignmentQuery,
  type AssignmentWithShift,
} from '@rotaloom/core/contract/assignments';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** The user's assignments of every status. Screens that use this share one offline copy. */
export function useMyAssignments(
  when: AssignmentQuery['when'],
): PagedQuery<AssignmentWithShift> {
  return usePagedQuery(assignmentEndpoints.list, { query: { when } });
}
