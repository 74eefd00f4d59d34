import { earningsEndpoints } from '@rotaloom/core/contract/earnings';
import { sumMoney } from '@rotaloom/core/rules/money';
import { useState, type ReactNode } from 'react';
import {
  EmptyState,
  Figure,
  Grid,
  PillTabs,
  QueryView,
  Screen,
  Text,
  VirtualList,
} from '@/components/common';
import { EarningsWeekSection } from '@/components/payRuns/EarningsWeekSection';
import { useApiQuery, useMembership } from '@/hooks';
import { formatHours, formatMoney, getToday } from '@/utils/format';
import {
  listPresetOptions,
  resolvePreset,
  type PeriodPreset,
} from '@/utils/periods';

const PERIOD_OPTIONS = listPresetOptions([
  'thisWeek',
  'lastWeek',
  'fourWeeks',
  'year',
]);

export function MyPayScreen(): ReactNode {
  const { timeZone, currency } = useMembership();
  const [preset, setPreset] = useState<PeriodPreset>('fourWeeks');
  const earnings = useApiQuery(earningsEndpoints.get, {
    query: resolvePreset(preset, getToday(timeZone)),
  });

  return (
    <Screen
      title="My pay"
      width="narrow"
      scroll={false}
      toolbar={
        <PillTabs
          options={PERIOD_OPTIONS}
          value={preset}
          onChange={setPreset}
        />
      }
    >
      <QueryView query={earnings}>
        {({ weeks }) => {
          const gross = sumMoney(weeks.map((week) => week.gross));
          const paidMinutes = weeks.reduce(
            (total, week) => total + week.paidMinutes,
            0,
          );
          const workedEntries = weeks
            .flatMap((week) => week.entries)
            .filter((entry) => entry.status !== 'no_show');
          return (
            <VirtualList
              items={weeks}
              getKey={({ weekStart }) => weekStart}
              renderItem={(week) => <EarningsWeekSection week={week} />}
              onRefresh={earnings.refetch}
              header={
                weeks.length > 0 && (
                  <Grid columns={3}>
                    <Figure
                      label="Gross pay"
                      value={formatMoney(gross, currency)}
                      tone="success"
                    />
                    <Figure
                      label="Hours"
                      value={formatHours(paidMinutes / 60)}
                    />
                    <Figure label="Shifts" value={workedEntries.length} />
                  </Grid>
                )
              }
              footer={
                weeks.length === 0 ? (
                  <EmptyState
                    icon="credit-card"
                    title="No pay in this period"
                    message="Each shift you work shows here with its pay, line by line."
                  />
                ) : (
                  <Text variant="caption" color="muted" className="text-center">
                    Amounts are before tax. Any holiday pay is added when your
                    hours go to payroll.
                  </Text>
                )
              }
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
