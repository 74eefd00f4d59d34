import type { ReportFigures } from '@rotaloom/core/contract/reports';
import type { Tone } from '@/components/common';
import { formatHours, formatMoney, formatNumber } from '@/utils/format';

export interface Metric {
  label: string;
  tone: Tone;
  /** The value of a full-width bar. Defaults to the largest. */
  maxValue?: number;
  /** Null where the metric does not apply. */
  getValue(figures: ReportFigures): number | null;
  formatValue(value: number, currency: string): string;
}

function createMoneyMetric(
  label: string,
  tone: Tone,
  field: 'cost' | 'charge' | 'margin',
): Metric {
  return {
    label,
    tone,
    getValue: (figures) =>
      figures[field] === null ? null : Number(figures[field]),
    formatValue: (value, currency) => formatMoney(String(value), currency),
  };
}

export const FILL_RATE: Metric = {
  label: 'Fill rate',
  tone: 'accent',
  maxValue: 100,
  getValue: ({ filledCount, headcount }) =>
    headcount === 0 ? null : (100 * filledCount) / headcount,
  // Rounded down, so that 100% means no vacancy at all.
  formatValue: (value) => `${formatNumber(Math.floor(value * 10) / 10)}%`,
};

export const METRICS: Metric[] = [
  FILL_RATE,
  {
    label: 'Hours',
    tone: 'warning',
    getValue: ({ paidMinutes }) => paidMinutes / 60,
    formatValue: formatHours,
  },
  createMoneyMetric('Cost', 'info', 'cost'),
  createMoneyMetric('Charge', 'info', 'charge'),
  createMoneyMetric('Margin', 'success', 'margin'),
];
