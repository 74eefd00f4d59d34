import AsyncStorage from '@react-native-async-storage/async-storage';
import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { coverEndpoints } from '@rotaloom/core/contract/cover';
import { dashboardEndpoints } from '@rotaloom/core/contract/dashboard';
import { documentEndpoints } from '@rotaloom/core/contract/documents';
import { earningsEndpoints } from '@rotaloom/core/contract/earnings';
import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import { rotaEndpoints } from '@rotaloom/core/contract/rotas';
import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import { swapEndpoints } from '@rotaloom/core/contract/swaps';
import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import { uploadEndpoints } from '@rotaloom/core/contract/uploads';
import { DAY_MS } from '@rotaloom/core/rules/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { isUnavailable } from './apiErrors';
import { decodeData, encodeData, type EncodedData } from './cacheEncoding';
import { getStorageKey } from './userStorage';

/** Android cannot read an AsyncStorage value larger than 2 MB. */
const MAX_CACHE_BYTES = 1_800_000;
const MAX_CACHE_AGE_MS = 30 * DAY_MS;

/** The only responses that are stored, in order of priority, with how many of the newest to keep. */
const ALLOW_LIST: [endpoint: Endpoint, maxEntries: number][] = [
  [organisationEndpoints.listMemberships, 1],
  [assignmentEndpoints.list, 8],
  [timesheetEndpoints.listCurrent, 2],
  [documentEndpoints.list, 8],
  [swapEndpoints.list, 8],
  [openShiftEndpoints.list, 2],
  [organisationEndpoints.get, 4],
  [locationEndpoints.list, 4],
  [jobEndpoints.getTree, 2],
  [rotaEndpoints.list, 8],
  [rotaEndpoints.get, 3],
  [shiftEndpoints.get, 50],
  [earningsEndpoints.get, 2],
  [documentEndpoints.get, 20],
  [uploadEndpoints.listForDocument, 20],
  [notificationEndpoints.list, 2],
  [notificationEndpoints.countUnread, 2],
  [dashboardEndpoints.get, 1],
  [coverEndpoints.list, 2],
  [shiftEndpoints.listCandidates, 5],
];

type StoredQuery = PersistedClient['clientState']['queries'][number];

interface StoredCache extends Omit<PersistedClient, 'clientState'> {
  entries: { query: StoredQuery; data: EncodedData }[];
}

export function isCachedOffline(path: string | undefined): boolean {
  return ALLOW_LIST.some(([endpoint]) => endpoint.path === path);
}

/** Also drops the error of a failed refetch, and marks the query to be refetched after a restart. */
function replaceData(query: StoredQuery, data: unknown): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Queries of mounted screens come first: the rota last viewed need not be the one last fetched. */
function listByPriority(
  queries: StoredQuery[],
  queryClient: QueryClient,
): StoredQuery[] {
  function getUsageRank({ queryHash }: StoredQuery): number {
    return queryClient.getQueryCache().get(queryHash)?.isActive() ? 0 : 1;
  }
  function compareUsage(first: StoredQuery, second: StoredQuery): number {
    return getUsageRank(first) - getUsageRank(second);
  }
  const sorted = queries
    .filter(({ state }) => Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS)
    .sort(
      (first, second) =>
        compareUsage(first, second) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  return ALLOW_LIST.flatMap(([{ path }, maxEntries]) =>
    sorted.filter(({ meta }) => meta?.path === path).slice(0, maxEntries),
  ).sort(compareUsage);
}

function serializeCache(
  { clientState, ...header }: PersistedClient,
  queryClient: QueryClient,
): string {
  const cache: StoredCache = { ...header, entries: [] };
  let freeBytes = MAX_CACHE_BYTES;
  for (const candidate of listByPriority(clientState.queries, queryClient)) {
    const query = replaceData(candidate, undefined);
    const data = encodeData(candidate.state.data);
    const sizeBytes = data.sizeBytes + JSON.stringify(query).length;
    if (sizeBytes > freeBytes) continue;
    freeBytes -= sizeBytes;
    cache.entries.push({ query, data });
  }
  return JSON.stringify(cache);
}

function deserializeCache(json: string): PersistedClient {
  const { entries, ...header }: StoredCache = JSON.parse(json);
  const queries = entries.map(({ query, data }) =>
    replaceData(query, decodeData(data)),
  );
  return { ...header, clientState: { queries, mutations: [] } };
}

interface OfflineCache {
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Writes are throttled, so one could otherwise restore the cache after sign-out deleted it. */
  setWritable: (isWritable: boolean) => void;
}

export function createOfflineCache(
  userId: string,
  queryClient: QueryClient,
): OfflineCache {
  let isWritable = true;
  const persister = createAsyncStoragePersister({
    key: getStorageKey('cache', userId),
    serialize: (client) => serializeCache(client, queryClient),
    deserialize: deserializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      async setItem(key, value) {
        if (isWritable) await AsyncStorage.setItem(key, value);
      },
    },
  });

  return {
    persistOptions: {
      persister,
      maxAge: MAX_CACHE_AGE_MS,
      // Another version of the app may expect other response shapes.
      buster: Constants.expoConfig?.version,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) =>
          state.data !== undefined &&
          isCachedOffline(meta?.path) &&
          !isUnavailable(state.error),
      },
    },
    setWritable(value) {
      isWritable = value;
    },
  };
}
