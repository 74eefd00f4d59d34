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

type TimesByQueryId = Record<string, number>;

const TimesContext = createContext<TimesByQueryId>({});
const SetTimesContext = createContext<Dispatch<
  SetStateAction<TimesByQueryId>
> | null>(null);

/** Collects when each query of one route was last fetched, for the offline notice. */
export function LastUpdatedProvider({
  children,
}: PropsWithChildren): ReactNode {
  const [times, setTimes] = useState<TimesByQueryId>({});
  return (
    <SetTimesContext value={setTimes}>
      <TimesContext value={times}>{children}</TimesContext>
    </SetTimesContext>
  );
}

/** `updatedAtMs` is 0 for a query without data. */
export function useReportLastUpdated(updatedAtMs: number): void {
  const setTimes = use(SetTimesContext);
  const queryId = useId();
  useEffect(() => {
    if (!setTimes || updatedAtMs === 0) return undefined;
    setTimes((times) => ({ ...times, [queryId]: updatedAtMs }));
    return () => setTimes(({ [queryId]: removedTime, ...times }) => times);
  }, [setTimes, queryId, updatedAtMs]);
}

/** When the oldest data on the current route was fetched, in epoch milliseconds. */
export function useLastUpdated(): number | undefined {
  const times = Object.values(use(TimesContext));
  return times.length > 0 ? Math.min(...times) : undefined;
}
