import {
  requiresMembership,
  type Endpoint,
} from '@rotaloom/core/contract/endpoint';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import type { Topic } from '@rotaloom/core/contract/topics';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { RequestParts } from './apiClient';
import { isCachedOffline } from './offlineCache';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

type QueryMeta = {
  organisationId: string | null;
  path: string;
  topics: readonly Topic[];
};

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Requests are attempted while offline too, so that they fail visibly instead of pausing.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        // A suspended phone app misses live events. A background browser tab does not.
        refetchOnWindowFocus: Platform.OS === 'web' || 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** `shape` separates the cache entries of hooks that store one endpoint's data differently. */
export function getQueryOptions(
  endpoint: Endpoint,
  input: RequestParts | null,
  currentOrganisationId: string | undefined,
  shape: 'single' | 'paged' | 'allPages' | 'image',
): { queryKey: QueryKey; meta: QueryMeta; gcTime?: number } {
  const { access, path, topics } = endpoint;
  const organisationId = requiresMembership(access)
    ? (currentOrganisationId ?? null)
    : null;
  return {
    queryKey: [organisationId, path, shape, input],
    meta: { organisationId, path, topics },
    // Garbage collection would also drop the query from the stored cache.
    gcTime: isCachedOffline(path) ? Infinity : undefined,
  };
}

/** Resolves when the affected queries that are in use have been refetched. */
export async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly Topic[],
): Promise<void> {
  function isAffected({ meta }: Query): boolean {
    return meta?.topics.some((topic) => topics.includes(topic)) ?? false;
  }
  // Invalidation does not restart a query's first fetch, whose response may predate the change.
  await queryClient.cancelQueries({
    predicate: (query) => isAffected(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate: isAffected });
}

export function refetchFailedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  );
}

export function invalidateMemberships(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      meta?.path === organisationEndpoints.listMemberships.path,
  });
}
