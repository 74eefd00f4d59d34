import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import type { Page } from '@rotaloom/core/contract/pagination';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { useRegisterQuery } from '@/contexts/RouteStatusContext';
import type { ApiInput, RequestParts } from '@/services/apiClient';
import { getQueryOptions } from '@/services/queryClient';
import { useApi, type SessionApi } from './useApi';

export interface PagedEndpoint<Item = unknown> extends Endpoint {
  response: z.ZodType<Page<Item>>;
}

export type PageItem<E extends PagedEndpoint> = z.output<
  E['response']
>['items'][number];

export interface PagedQuery<Item> {
  items: Item[];
  total: number | undefined;
  /** True until the first page has loaded or failed. */
  isPending: boolean;
  /** True once there is a first page, even a cached or empty one. */
  hasData: boolean;
  error: Error | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

function fetchPage<Item>(
  api: SessionApi,
  endpoint: PagedEndpoint<Item>,
  input: RequestParts,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Item>> {
  return api.request(
    endpoint,
    { ...input, query: { ...(input.query ?? {}), cursor } },
    { signal },
  );
}

/** Reads a list one page at a time, for `<PagedList>`. A null `input` disables it. */
export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: ApiInput<E> | null,
  { keepPrevious = false }: { keepPrevious?: boolean } = {},
): PagedQuery<PageItem<E>> {
  type ItemPage = Page<PageItem<E>>;
  const api = useApi();
  const query = useInfiniteQuery<
    ItemPage,
    Error,
    InfiniteData<ItemPage>,
    QueryKey,
    string | undefined
  >({
    ...getQueryOptions(endpoint, input, api.organisationId, 'paged'),
    queryFn: input
      ? ({ pageParam, signal }) =>
          fetchPage(api, endpoint, input, pageParam, signal)
      : skipToken,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  useRegisterQuery(query);
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap((page) => page.items) ?? [],
    [pages],
  );

  return {
    items,
    total: pages?.[0]?.total,
    isPending: query.isPending,
    hasData: pages !== undefined,
    error: query.error,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refetch: query.refetch,
  };
}

/** Reads every page of a short list, such as jobs or locations. A null `input` disables it. */
export function useAllPages<E extends PagedEndpoint>(
  endpoint: E,
  input: ApiInput<E> | null,
  { refetchInterval }: { refetchInterval?: number | false } = {},
): UseQueryResult<PageItem<E>[]> {
  const api = useApi();

  async function fetchAllPages(
    parts: RequestParts,
    signal: AbortSignal,
  ): Promise<PageItem<E>[]> {
    const items: PageItem<E>[] = [];
    let cursor: string | undefined;
    do {
      const page = await fetchPage(api, endpoint, parts, cursor, signal);
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  }

  const query = useQuery({
    ...getQueryOptions(endpoint, input, api.organisationId, 'allPages'),
    queryFn: input ? ({ signal }) => fetchAllPages(input, signal) : skipToken,
    refetchInterval,
  });
  useRegisterQuery(query);
  return query;
}
