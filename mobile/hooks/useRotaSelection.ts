import type { Location } from '@rotaloom/core/contract/locations';
import { dateSchema } from '@rotaloom/core/contract/fields';
import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import { getWeekStart, type PlainDate } from '@rotaloom/core/rules/time';
import { getToday } from '@/utils/format';
import { useApiQuery } from './useApiQuery';
import { useAppNavigation, useRouteParams } from './useAppNavigation';
import { useIsOnline } from './useIsOnline';
import { usePreference } from './usePreference';

interface SelectionKey {
  locationId?: string;
  weekStart?: PlainDate;
}

export interface RotaSelection {
  location: Location;
  weekStart: PlainDate;
  shiftId: string | undefined;
  selectWeek: (changes: SelectionKey) => void;
  selectShift: (shiftId: string | undefined) => void;
}

/** What the Rota tab shows: the link's week, or else the one last viewed. Null while loading, or with no location. */
export function useRotaSelection(
  locations: readonly Location[],
): RotaSelection | null {
  const params = useRouteParams<'Rota'>();
  const { setParams } = useAppNavigation();
  const isOnline = useIsOnline();
  const lastViewed = usePreference<SelectionKey>('rotaWeek', {});

  // A notification links to a shift alone, which then gives the location and week.
  const linkedShift = useApiQuery(
    shiftEndpoints.get,
    params?.shiftId ? { params: { id: params.shiftId } } : null,
  ).data;

  const locationId =
    params?.locationId ??
    linkedShift?.locationId ??
    lastViewed.value.locationId;
  const location =
    locations.find(({ id }) => id === locationId) ??
    locations.find(({ archived }) => !archived) ??
    locations[0];
  if (!location || !lastViewed.isLoaded) return null;

  const thisWeekStart = getWeekStart(getToday(location.effectiveTimeZone));
  const { weekStart: lastWeekStart = thisWeekStart } = lastViewed.value;
  // A past week is reopened only offline, where it may be the only one cached.
  const defaultWeekStart =
    lastWeekStart < thisWeekStart && isOnline ? thisWeekStart : lastWeekStart;
  const weekStart = getWeekStart(
    dateSchema.safeParse(params?.weekStart).data ??
      linkedShift?.date ??
      defaultWeekStart,
  );

  return {
    location,
    weekStart,
    shiftId: params?.shiftId,
    selectWeek(changes) {
      const selection = { locationId: location.id, weekStart, ...changes };
      lastViewed.setValue(selection);
      setParams<'Rota'>({ ...selection, shiftId: undefined });
    },
    selectShift: (shiftId) =>
      setParams<'Rota'>({ locationId: location.id, weekStart, shiftId }),
  };
}
