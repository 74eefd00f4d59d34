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

/** What one query or error message says about its route. */
interface Report {
  /** Absent or 0 without data. */
  updatedAtMs?: number;
  hasServerError?: boolean;
  isErrorMessage?: boolean;
}

interface RouteStatus {
  /** When the oldest data was fetched, in epoch milliseconds. */
  lastUpdatedMs: number | undefined;
  /** A query's 5xx response that no error message on the route shows. After `refetch` it still has data. */
  silentFailure: 'firstFetch' | 'refetch' | undefined;
}

type ReportsById = Record<string, Report>;

const ReportsContext = createContext<ReportsById>({});
const SetReportsContext = createContext<Dispatch<
  SetStateAction<ReportsById>
> | null>(null);

/** Collects the state of one route's queries, for `<SyncStatus>`. */
export function RouteStatusProvider({
  children,
}: PropsWithChildren): ReactNode {
  const [reports, setReports] = useState<ReportsById>({});
  return (
    <SetReportsContext value={setReports}>
      <ReportsContext value={reports}>{children}</ReportsContext>
    </SetReportsContext>
  );
}

function useReport({
  updatedAtMs,
  hasServerError,
  isErrorMessage,
}: Report): void {
  const setReports = use(SetReportsContext);
  const id = useId();
  useEffect(() => {
    const report = { updatedAtMs, hasServerError, isErrorMessage };
    setReports?.((reports) => ({ ...reports, [id]: report }));
    return () => setReports?.(({ [id]: removedReport, ...reports }) => reports);
  }, [setReports, id, updatedAtMs, hasServerError, isErrorMessage]);
}

export function useReportQuery(query: {
  dataUpdatedAt: number;
  error: Error | null;
}): void {
  useReport({
    updatedAtMs: query.dataUpdatedAt,
    hasServerError: isServerError(query.error),
  });
}

/** For a component that shows a failed read with Retry, so that `<SyncStatus>` does not repeat it. */
export function useReportErrorMessage(): void {
  useReport({ isErrorMessage: true });
}

function findSilentFailure(reports: Report[]): RouteStatus['silentFailure'] {
  const failures = reports.filter((report) => report.hasServerError);
  if (failures.length === 0 || reports.some((report) => report.isErrorMessage))
    return undefined;
  return failures.some((report) => report.updatedAtMs)
    ? 'refetch'
    : 'firstFetch';
}

export function useRouteStatus(): RouteStatus {
  const reports = Object.values(use(ReportsContext));
  const updateTimes = reports.flatMap((report) => report.updatedAtMs || []);
  return {
    lastUpdatedMs:
      updateTimes.length > 0 ? Math.min(...updateTimes) : undefined,
    silentFailure: findSilentFailure(reports),
  };
}
