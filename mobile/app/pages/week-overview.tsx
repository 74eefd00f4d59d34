import { sumBy } from '@rotaloom/core/collections';
import {
  weekOverviewEndpoints,
  type LocationWeek,
} from '@rotaloom/core/contract/weekOverview';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Checkbox,
  Figure,
  Grid,
  QueryView,
  Screen,
  VirtualList,
  WeekSwitcher,
} from '@/components/common';
import { NoLocationState } from '@/components/locations/NoLocationState';
import { LocationWeekRow } from '@/components/weekOverview/LocationWeekRow';
import {
  countFilledSlots,
  listLocationIds,
} from '@/components/weekOverview/locationWeeks';
import { WeekActions } from '@/components/weekOverview/WeekActions';
import { useAllPages, useAppNavigation, useRouteParams } from '@/hooks';
import { useWeekParam } from '@/hooks/useWeekParam';
import { toggleItem } from '@/utils/toggleItem';

function WeekFigures({ weeks }: { weeks: readonly LocationWeek[] }): ReactNode {
  const headcount = sumBy(weeks, (week) => week.headcount);
  const filledCount = sumBy(weeks, countFilledSlots);
  const publishedCount = weeks.filter(
    ({ status }) => status === 'published',
  ).length;
  return (
    <Grid columns={3}>
      <Figure
        value={
          headcount > 0
            ? `${Math.floor((100 * filledCount) / headcount)}%`
            : '–'
        }
        label="Places filled"
      />
      <Figure
        value={headcount - filledCount}
        label="Open places"
        singularLabel="Open place"
        tone="accent"
      />
      <Figure value={`${publishedCount}/${weeks.length}`} label="Published" />
    </Grid>
  );
}

export function WeekOverviewScreen(): ReactNode {
  const { navigate, setParams } = useAppNavigation();
  const weekStart = useWeekParam(useRouteParams<'WeekOverview'>()?.weekStart);
  const query = useAllPages(weekOverviewEndpoints.list, {
    query: { weekStart },
  });
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const selectedWeeks = (query.data ?? []).filter(
    ({ locationId }) => !excludedIds.includes(locationId),
  );

  function renderWeeks(weeks: LocationWeek[]): ReactNode {
    if (weeks.length === 0)
      return (
        <ScrollView>
          <NoLocationState />
        </ScrollView>
      );
    return (
      <VirtualList
        items={weeks}
        getKey={({ locationId }) => locationId}
        onRefresh={query.refetch}
        header={
          <>
            <WeekFigures weeks={weeks} />
            <Checkbox
              label={
                selectedWeeks.length === weeks.length
                  ? 'All locations'
                  : `${selectedWeeks.length} of ${weeks.length} locations`
              }
              value={selectedWeeks.length === weeks.length}
              onChange={(selectsAll) =>
                setExcludedIds(selectsAll ? [] : listLocationIds(weeks))
              }
            />
          </>
        }
        renderItem={(week) => (
          <LocationWeekRow
            week={week}
            selected={!excludedIds.includes(week.locationId)}
            onToggle={() =>
              setExcludedIds(toggleItem(excludedIds, week.locationId))
            }
            onPress={() =>
              navigate('Rota', { locationId: week.locationId, weekStart })
            }
          />
        )}
      />
    );
  }

  return (
    <Screen
      title="Week overview"
      scroll={false}
      toolbar={
        <View className="wide:self-start">
          <WeekSwitcher
            weekStart={weekStart}
            onChange={(value) =>
              setParams<'WeekOverview'>({ weekStart: value })
            }
          />
        </View>
      }
      footer={
        query.data &&
        query.data.length > 0 && (
          <WeekActions weekStart={weekStart} selectedWeeks={selectedWeeks} />
        )
      }
    >
      <QueryView scrollsError query={query}>
        {renderWeeks}
      </QueryView>
    </Screen>
  );
}
