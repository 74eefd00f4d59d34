import type { AutoFill } from '@rotaloom/core/contract/autoFills';
import {
  weekOverviewEndpoints,
  type LocationWeek,
} from '@rotaloom/core/contract/weekOverview';
import { useAllPages } from '@/hooks';

/** The current state of the rotas that `run` covers, or undefined until it has loaded. */
export function useRunWeeks(
  run: AutoFill | undefined,
): LocationWeek[] | undefined {
  const { data: weeks } = useAllPages(
    weekOverviewEndpoints.list,
    run ? { query: { weekStart: run.weekStart } } : null,
  );
  return weeks?.filter(({ locationId }) =>
    run?.locationIds.includes(locationId),
  );
}
