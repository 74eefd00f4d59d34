import { sumBy } from '@rotaloom/core/collections';
import {
  earningsEndpoints,
  type EarningsWeek,
} from '@rotaloom/core/contract/earnings';
import { sumMoney } from '@rotaloom/core/rules/money';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  EmptyState,
  PillTabs,
  QueryView,
  Screen,
  Text,
  VirtualList,
} from '@/components/common';
import { EarningsWeekSection } from '@/components/payRuns/EarningsWeekSection';
import { useApiQuery, useMembership } from '@/hooks';
import { formatDuration, formatMoney, getToday } from '@/utils/format';
import {
  listPresetOptions,
  resolvePreset,
  type PeriodPreset,
} from '@/utils/periods';

const PERIOD_OPTIONS = listPresetOptions(['thisWeek', 'fourWeeks', 'year']);

function EarningsTotal({
  weeks,
}: {
  weeks: readonly EarningsWeek[];
}): ReactNode {
  const { currency, holidayPayPercent } = useMembership();
  const gross = sumMoney(weeks.map((week) => week.gross));
  const paidMinutes = sumBy(weeks, (week) => week.paidMinutes);
  const workedEntries = weeks
    .flatMap((week) => week.entries)
    .filter((entry) => entry.status !== 'no_show');
  return (
    <Card tone="success">
      <View accessible>
        <Text color="muted">Pay before tax</Text>
        <Text variant="display">{formatMoney(gross, currency)}</Text>
        <Text variant="label">{`${formatDuration(paidMinutes)} · ${describeCount(workedEntries.length, 'shift')}`}</Text>
      </View>
      {Number(holidayPayPercent) > 0 && (
        <Text
          variant="caption"
          color="muted"
        >{`Holiday pay of ${holidayPayPercent}% is added when hours go to payroll.`}</Text>
      )}
    </Card>
  );
}

export function MyPayScreen(): ReactNode {
  const { timeZone } = useMembership();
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
      <QueryView scrollsError query={earnings}>
        {({ weeks }) => (
          <VirtualList
            items={weeks}
            getKey={({ weekStart }) => weekStart}
            renderItem={(week) => <EarningsWeekSection week={week} />}
            onRefresh={earnings.refetch}
            header={
              weeks.length > 0 ? (
                <EarningsTotal weeks={weeks} />
              ) : (
                <EmptyState
                  icon="credit-card"
                  title="No pay in this period"
                  message="Each shift you work shows here with its pay, line by line."
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
