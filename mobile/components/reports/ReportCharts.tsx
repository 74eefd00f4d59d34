import type {
  Report,
  ReportFigures,
  ReportRow,
} from '@rotaloom/core/contract/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  BarChart,
  FormCard,
  Text,
  TONE_CLASSES,
  Touchable,
} from '@/components/common';
import { useFontScale, useMembership, usePreference } from '@/hooks';
import { joinClasses } from '@/utils/classNames';
import { formatNumber, formatWeek } from '@/utils/format';
import { FILL_RATE, METRICS, type Metric } from './metrics';

const MIN_TAB_WIDTH = 140;

function formatMetric(
  metric: Metric,
  figures: ReportFigures,
  currency: string,
): string {
  if (figures.headcount + figures.filledCount === 0) return 'No shifts';
  const value = metric.getValue(figures);
  return value === null ? 'None' : metric.formatValue(value, currency);
}

interface ChartCardProps {
  title: string;
  metric: Metric;
  rows: readonly ReportRow[];
}

function ChartCard({ title, metric, rows }: ChartCardProps): ReactNode {
  const { currency } = useMembership();
  const bars = rows.map((row) => ({
    label: row.name,
    value: metric.getValue(row) ?? 0,
    valueLabel: formatMetric(metric, row, currency),
    tone: metric.tone,
  }));
  return (
    <FormCard title={title}>
      <BarChart bars={bars} maxValue={metric.maxValue} />
    </FormCard>
  );
}

/** The totals are tabs, which choose the metric that the charts show. */
export function ReportCharts({ report }: { report: Report }): ReactNode {
  const { currency } = useMembership();
  const { value: metricLabel, setValue: setMetricLabel } = usePreference(
    'reportMetric',
    'Cost',
  );
  const minTabWidth = MIN_TAB_WIDTH * useFontScale();
  const { totals } = report;
  const metrics = METRICS.filter((option) => option.getValue(totals) !== null);
  const metric =
    metrics.find(({ label }) => label === metricLabel) ?? FILL_RATE;
  const weekRows = report.byWeek.map((row) => ({
    ...row,
    name: row.key ? formatWeek(row.key) : row.name,
  }));

  return (
    <>
      <View role="tablist" className="flex-row flex-wrap gap-3">
        {metrics.map((option) => (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={option === metric}
            onPress={() => setMetricLabel(option.label)}
            style={{ minWidth: minTabWidth }}
            className={joinClasses(
              'flex-1 rounded-xl border border-l-4 border-border p-3',
              TONE_CLASSES[option.tone].edge,
              option === metric ? TONE_CLASSES[option.tone].tint : 'bg-card',
            )}
          >
            <Text
              variant="section"
              weight="bold"
              numberOfLines={1}
              adjustsFontSizeToFit
              color={option === metric ? option.tone : 'foreground'}
            >
              {formatMetric(option, totals, currency)}
            </Text>
            <Text
              variant="caption"
              color={option === metric ? option.tone : 'muted'}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
      <View className="gap-3 wide:flex-row">
        <View className="gap-3 wide:flex-1">
          {weekRows.length > 1 && (
            <ChartCard
              title={`${metric.label} by week`}
              metric={metric}
              rows={weekRows}
            />
          )}
          <ChartCard
            title={`${metric.label} by client`}
            metric={metric}
            rows={report.byClient}
          />
        </View>
        <View className="wide:flex-1">
          <ChartCard
            title={`${metric.label} by job`}
            metric={metric}
            rows={report.byJob}
          />
        </View>
      </View>
      <Text variant="caption" color="muted">
        {`${formatNumber(totals.filledCount)} of ${formatNumber(totals.headcount)} published places accepted. Hours are as recorded, or else as planned. Cost and margin are before overtime and holiday pay.`}
      </Text>
    </>
  );
}
