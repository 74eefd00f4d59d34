import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_CLASSES, type Tone } from '@/theme/tones';
import { joinClasses } from '@/utils/classNames';
import { ValueRow } from './DetailRow';

interface Bar {
  label: string;
  value: number;
  /** `value` as the user reads it, such as "£1,204.00". */
  valueLabel: string;
  tone?: Tone;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** The value of a full-width bar. Defaults to the largest absolute value. */
  maxValue?: number;
}

/** Bars are horizontal, so long labels and large text fit on a phone. A negative value has the danger tone. */
export function BarChart({
  bars,
  maxValue = Math.max(...bars.map(({ value }) => Math.abs(value))),
}: BarChartProps): ReactNode {
  return (
    <View className="gap-3">
      {bars.map(({ label, value, valueLabel, tone = 'info' }, index) => (
        <View key={index} accessible className="gap-1">
          <ValueRow label={label} value={valueLabel} />
          <View className="h-3 overflow-hidden rounded bg-inset">
            <View
              className={joinClasses(
                'h-full rounded',
                TONE_CLASSES[value < 0 ? 'danger' : tone].solid,
              )}
              testID="bar"
              style={{
                width: `${value === 0 ? 0 : (100 * Math.abs(value)) / maxValue}%`,
              }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
