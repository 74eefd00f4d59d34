import { reportEndpoints } from '@rotaloom/core/contract/reports';
import { useState, type ReactNode } from 'react';
import {
  EmptyState,
  Pill,
  PillRow,
  QueryView,
  Screen,
} from '@/components/common';
import { LocationFilter } from '@/components/locations/LocationFilter';
import { ReportCharts } from '@/components/reports/ReportCharts';
import { useApiQuery, useMembership } from '@/hooks';
import { formatDateRange, getToday } from '@/utils/format';
import {
  listPresetOptions,
  resolvePreset,
  type PeriodPreset,
} from '@/utils/periods';

const PERIOD_OPTIONS = listPresetOptions([
  'fourWeeks',
  'quarter',
  'thisWeek',
  'lastWeek',
  'lastMonth',
  'upcoming',
]);

export function ReportsScreen(): ReactNode {
  const { timeZone } = useMembership();
  const [preset, setPreset] = useState<PeriodPreset>('fourWeeks');
  const [locationId, setLocationId] = useState<string>();
  const period = resolvePreset(preset, getToday(timeZone));
  const query = useApiQuery(reportEndpoints.get, {
    query: { ...period, locationId },
  });

  return (
    <Screen
      title="Reports"
      subtitle={formatDateRange(period.from, period.to)}
      onRefresh={query.refetch}
      toolbar={
        <PillRow>
          <LocationFilter locationId={locationId} onChange={setLocationId} />
          {PERIOD_OPTIONS.map(({ value, label }) => (
            <Pill
              key={value}
              label={label}
              selected={value === preset}
              onPress={() => setPreset(value)}
            />
          ))}
        </PillRow>
      }
    >
      <QueryView query={query}>
        {(report) =>
          report.totals.headcount === 0 ? (
            <EmptyState
              icon="bar-chart-2"
              title="Nothing to report"
              message="No shifts are published in this period. Try another."
            />
          ) : (
            <ReportCharts report={report} />
          )
        }
      </QueryView>
    </Screen>
  );
}
