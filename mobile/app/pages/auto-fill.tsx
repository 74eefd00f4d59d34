import { sumBy } from '@rotaloom/core/collections';
import { weekOverviewEndpoints } from '@rotaloom/core/contract/weekOverview';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { RecentRuns } from '@/components/autoFill/RecentRuns';
import {
  Button,
  Card,
  DetailRow,
  FormCard,
  QueryView,
  Screen,
  SelectInput,
  Text,
  WeekSwitcher,
} from '@/components/common';
import { useAllPages, useAppNavigation, useRouteParams } from '@/hooks';
import { useLocationPicker } from '@/hooks/usePickers';
import { useStartAutoFill } from '@/hooks/useStartAutoFill';
import { useWeekParam } from '@/hooks/useWeekParam';

function ScopeSummary({ vacancyCount }: { vacancyCount: number }): ReactNode {
  if (vacancyCount === 0)
    return (
      <Card tone="neutral" title="No open places">
        <Text color="muted">
          Add shifts to the rota first, or choose another week.
        </Text>
      </Card>
    );
  return (
    <Card tone="accent" title={describeCount(vacancyCount, 'open place')}>
      <DetailRow
        icon="zap"
        text="Covers as many hours as it can, then keeps overtime low and shares the hours evenly."
      />
      <DetailRow
        icon="shield"
        text="Keeps to documents, time off, availability, rest and weekly limits."
      />
      <DetailRow
        icon="eye"
        text="Nothing changes until you have seen the plan and applied it."
      />
    </Card>
  );
}

export function AutoFillScreen(): ReactNode {
  const { setParams } = useAppNavigation();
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
  const vacancyCount = sumBy(
    (weeks.data ?? []).filter(
      ({ locationId }) =>
        locationIds.length === 0 || locationIds.includes(locationId),
    ),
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
        {() => <ScopeSummary vacancyCount={vacancyCount} />}
      </QueryView>
      <RecentRuns weekStart={weekStart} />
    </Screen>
  );
}
