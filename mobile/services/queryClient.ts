import {
  requiresMembership,
  type Endpoint,
} from '@rotaloom/core/contract/endpoint';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import type { Topic } from '@rotaloom/core/contract/topics';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { RequestParts } from './apiClient';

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
        refetchOnReconnect: 'always',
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
): { queryKey: QueryKey; meta: QueryMeta } {
  const { access, path, topics } = endpoint;
  const organisationId = requiresMembership(access)
    ? (currentOrganisationId ?? null)
    : null;
  return {
    queryKey: [organisationId, path, shape, input],
    meta: { organisationId, path, topics },
  };
}

/** Resolves when the affected queries that are in use have been refetched. */
export function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly Topic[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      meta?.topics.some((topic) => topics.includes(topic)) ?? false,
  });
}

export function invalidateMemberships(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      meta?.path === organisationEndpoints.listMemberships.path,
  });
}
