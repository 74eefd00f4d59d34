import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { isServerError } from '@/services/apiErrors';

/** A query or a Retry button that is mounted on the route. */
interface Entry {
  /** Absent or 0 without data. */
  updatedAtMs?: number;
  hasServerError?: boolean;
  isRetryButton?: boolean;
}

interface RouteStatus {
  /** When the oldest data was fetched, in epoch milliseconds. */
  lastUpdatedMs: number | undefined;
  /** A query's 5xx response while the route shows no Retry button. With `refetch`, every failed query still has data. */
  silentFailure: 'firstFetch' | 'refetch' | undefined;
}

type EntriesById = Record<string, Entry>;

const EntriesContext = createContext<EntriesById>({});
const SetEntriesContext = createContext<Dispatch<
  SetStateAction<EntriesById>
> | null>(null);

/** Collects the state of one route's queries, for `<SyncStatus>`. */
export function RouteStatusProvider({
  children,
}: PropsWithChildren): ReactNode {
  const [entries, setEntries] = useState<EntriesById>({});
  return (
    <SetEntriesContext value={setEntries}>
      <EntriesContext value={entries}>{children}</EntriesContext>
    </SetEntriesContext>
  );
}

function useRegisterEntry({
  updatedAtMs,
  hasServerError,
  isRetryButton,
}: Entry): void {
  const setEntries = use(SetEntriesContext);
  const id = useId();
  useEffect(() => {
    const entry = { updatedAtMs, hasServerError, isRetryButton };
    setEntries?.((entries) => ({ ...entries, [id]: entry }));
    return () => setEntries?.(({ [id]: removedEntry, ...entries }) => entries);
  }, [setEntries, id, updatedAtMs, hasServerError, isRetryButton]);
}

export function useRegisterQuery(query: {
  dataUpdatedAt: number;
  error: Error | null;
}): void {
  useRegisterEntry({
    updatedAtMs: query.dataUpdatedAt,
    hasServerError: isServerError(query.error),
  });
}

/** For a component that shows a failed read with Retry, so that `<SyncStatus>` does not repeat it. */
export function useRegisterRetryButton(): void {
  useRegisterEntry({ isRetryButton: true });
}

function findSilentFailure(entries: Entry[]): RouteStatus['silentFailure'] {
  const failures = entries.filter((entry) => entry.hasServerError);
  if (failures.length === 0 || entries.some((entry) => entry.isRetryButton))
    return undefined;
  return failures.every((entry) => entry.updatedAtMs)
    ? 'refetch'
    : 'firstFetch';
}

export function useRouteStatus(): RouteStatus {
  const entries = Object.values(use(EntriesContext));
  const updateTimes = entries.flatMap((entry) => entry.updatedAtMs || []);
  return {
    lastUpdatedMs:
      updateTimes.length > 0 ? Math.min(...updateTimes) : undefined,
    silentFailure: findSilentFailure(entries),
  };
}
