import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, TONE_CLASSES, type Tone } from '@/components/common';
import { joinClasses } from '@/utils/classNames';

interface StackedBarProps {
  segments: readonly { value: number; tone: Tone }[];
  /** The value of the full width. */
  maxValue: number;
}

/** Decorative: the text beside it must give the same values. */
export function StackedBar({ segments, maxValue }: StackedBarProps): ReactNode {
  return (
    <View
      aria-hidden
      className="h-3 flex-row overflow-hidden rounded bg-border"
    >
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, tone }) => (
          <View
            key={tone}
            className={TONE_CLASSES[tone].solid}
            style={{ width: `${(100 * value) / maxValue}%` }}
          />
        ))}
    </View>
  );
}

export function Legend({
  entries,
}: {
  entries: readonly { label: string; tone: Tone }[];
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {entries.map(({ label, tone }) => (
        <View key={tone} className="flex-row items-center gap-1.5">
          <View
            className={joinClasses(
              'h-2 w-2 rounded-full',
              TONE_CLASSES[tone].solid,
            )}
          />
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
