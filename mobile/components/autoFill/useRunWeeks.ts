import type { AutoFill } from '@rotaloom/core/contract/autoFills';
import {
  weekOverviewEndpoints,
  type LocationWeek,
} from '@rotaloom/core/contract/weekOverview';
import { useAllPages } from '@/hooks';

/** The current state of the rotas that a run covers. */
export function useRunWeeks({
  weekStart,
  locationIds,
}: AutoFill): LocationWeek[] {
  const { data: weeks = [] } = useAllPages(weekOverviewEndpoints.list, {
    query: { weekStart },
  });
  return weeks.filter(({ locationId }) => locationIds.includes(locationId));
}
