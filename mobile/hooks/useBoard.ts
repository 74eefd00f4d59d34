import {
  openShiftEndpoints,
  type OpenShift,
} from '@rotaloom/core/contract/openShifts';
import type { Swap, SwapShift } from '@rotaloom/core/contract/swaps';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useIncomingSwaps, useSwaps } from './useSwaps';

export type BoardEntry =
  | { kind: 'openShift'; id: string; shift: OpenShift }
  | {
      kind: 'boardSwap' | 'incomingSwap';
      id: string;
      shift: SwapShift;
      swap: Swap;
    };

interface Board {
  /** The swaps that await the user's response, then open shifts and board swaps by start. */
  entries: PagedQuery<BoardEntry>;
  openShiftCount: number | undefined;
  boardSwapCount: number | undefined;
  incomingSwapCount: number;
}

function toSwapEntries(
  kind: 'boardSwap' | 'incomingSwap',
  swaps: readonly Swap[],
): BoardEntry[] {
  return swaps.map((swap) => ({ kind, id: swap.id, shift: swap.shift, swap }));
}

/** Stops at the last entry of any source with more pages, so that loading one only appends. */
function mergeByStart(
  sources: { entries: BoardEntry[]; hasMore: boolean }[],
): BoardEntry[] {
  const lastLoadedStarts = sources
    .filter((source) => source.hasMore)
    .flatMap((source) => source.entries.at(-1)?.shift.start ?? []);
  return sources
    .flatMap((source) => source.entries)
    .filter(({ shift }) =>
      lastLoadedStarts.every((start) => shift.start <= start),
    )
    .sort(
      (first, second) =>
        Date.parse(first.shift.start) - Date.parse(second.shift.start),
    );
}

export function useBoard(): Board {
  const openShifts = usePagedQuery(openShiftEndpoints.list, {});
  const boardSwaps = useSwaps('board');
  const ownSwaps = useSwaps('mine');
  const incomingSwaps = useIncomingSwaps();
  const mergedQueries = [openShifts, boardSwaps];
  const queries = [...mergedQueries, ownSwaps];
  const mergedEntries = mergeByStart([
    {
      entries: openShifts.items.map((shift) => ({
        kind: 'openShift',
        id: shift.id,
        shift,
      })),
      hasMore: openShifts.hasMore,
    },
    {
      entries: toSwapEntries('boardSwap', boardSwaps.items),
      hasMore: boardSwaps.hasMore,
    },
  ]);

  return {
    entries: {
      items: [
        ...toSwapEntries('incomingSwap', incomingSwaps),
        ...mergedEntries,
      ],
      total: undefined,
      isPending: queries.some((query) => query.isPending),
      hasData: queries.every((query) => query.hasData),
      error: openShifts.error ?? boardSwaps.error ?? ownSwaps.error,
      hasMore: mergedQueries.some((query) => query.hasMore),
      isLoadingMore: mergedQueries.some((query) => query.isLoadingMore),
      loadMore: () => mergedQueries.forEach((query) => query.loadMore()),
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    },
    openShiftCount: openShifts.total,
    boardSwapCount: boardSwaps.total,
    incomingSwapCount: incomingSwaps.length,
  };
}
