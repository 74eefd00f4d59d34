import { sumBy } from '@rotaloom/core/collections';
import { weekOverviewEndpoints } from '@rotaloom/core/contract/weekOverview';
import { useState, type ReactNode } from 'react';
import { RecentRuns } from '@/components/autoFill/RecentRuns';
import { ScopeSummary } from '@/components/autoFill/ScopeSummary';
import {
  Button,
  FormCard,
  QueryView,
  Screen,
  SelectInput,
  WeekSwitcher,
} from '@/components/common';
import { useAllPages, useAppNavigation, useRouteParams } from '@/hooks';
import { useLocationPicker } from '@/hooks/usePickers';
import { useStartAutoFill } from '@/hooks/useStartAutoFill';
import { useWeekParam } from '@/hooks/useWeekParam';

export function AutoFillScreen(): ReactNode {
  const { navigate, setParams } = useAppNavigation();
  const params = useRouteParams<'AutoFill'>();
  const weekStart = useWeekParam(params?.weekStart);
  const [locationIds, setLocationIds] = useState(
    params?.locationId ? [params.locationId] : [],
  );
  const locationPicker = useLocationPicker();
  const weeks = useAllPages(weekOverviewEndpoints.list, {
    query: { weekStart },
  });
  const { startAutoFill, isStarting } = useStartAutoFill();
  const selectedWeeks = (weeks.data ?? []).filter(
    ({ locationId }) =>
      locationIds.length === 0 || locationIds.includes(locationId),
  );
  const vacancyCount = sumBy(
    selectedWeeks,
    (week) => week.upcomingVacancyCount,
  );

  return (
    <Screen
      title="Auto-fill"
      width="narrow"
      toolbar={
        <WeekSwitcher
          weekStart={weekStart}
          onChange={(value) => setParams<'AutoFill'>({ weekStart: value })}
        />
      }
      footer={
        <Button
          label="Preview a plan"
          icon="zap"
          loading={isStarting}
          disabled={vacancyCount === 0}
          onPress={() => startAutoFill({ weekStart, locationIds })}
        />
      }
    >
      <FormCard>
        <SelectInput
          {...locationPicker}
          label="Locations"
          hint="Filling them all together covers the most hours."
          placeholder="All my locations"
          multiple
          clearable
          values={locationIds}
          onChange={setLocationIds}
        />
      </FormCard>
      <QueryView query={weeks}>
        {() => (
          <>
            <ScopeSummary
              hasShifts={selectedWeeks.some((week) => week.headcount > 0)}
              vacancyCount={vacancyCount}
              onOpenRota={() =>
                navigate('Rota', { weekStart, locationId: locationIds[0] })
              }
            />
            <RecentRuns weekStart={weekStart} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
