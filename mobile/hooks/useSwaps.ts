import {
  swapEndpoints,
  type Swap,
  type SwapQuery,
} from '@rotaloom/core/contract/swaps';
import {
  isLiveSwapStatus,
  listSwapActions,
  resolveSwapStatus,
} from '@rotaloom/core/rules/swaps';
import type { Instant } from '@rotaloom/core/rules/time';
import { useMembership } from '@/contexts/MembershipContext';
import { useNow } from './useNow';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useSwaps(view: SwapQuery['view']): PagedQuery<Swap> {
  return usePagedQuery(swapEndpoints.list, { query: { view } });
}

/** The undecided swap that gives or returns an assignment. */
export function findLiveSwap(
  swaps: readonly Swap[],
  assignmentId: string,
  now: Instant,
): Swap | undefined {
  return swaps.find(
    (swap) =>
      [swap.assignmentId, swap.returnAssignmentId].includes(assignmentId) &&
      isLiveSwapStatus(resolveSwapStatus(swap, now)),
  );
}

export function useLiveSwap(assignmentId: string): Swap | undefined {
  return findLiveSwap(useSwaps('mine').items, assignmentId, useNow());
}

/** The offers and proposed trades that await the user's response. */
export function useIncomingSwaps(): Swap[] {
  const { memberId } = useMembership();
  const now = useNow();
  return useSwaps('mine').items.filter((swap) =>
    listSwapActions(swap, memberId, now).includes('accept'),
  );
}

export function useIncomingSwapCount(): number {
  return useIncomingSwaps().length;
}
