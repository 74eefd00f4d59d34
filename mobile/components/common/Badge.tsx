import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_CLASSES, type Tone } from '@/theme/tones';
import { joinClasses } from '@/utils/classNames';
import { formatBadgeCount } from '@/utils/format';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  // The outer row keeps the badge from stretching inside a column.
  return (
    <View className="max-w-full flex-row">
      <View
        className={joinClasses(
          'shrink rounded-md px-2 py-1',
          TONE_CLASSES[tone].tint,
        )}
      >
        <Text variant="caption" weight="medium" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-destructive px-1">
      <Text
        variant="caption"
        weight="semibold"
        color="on-primary"
        maxFontSizeMultiplier={1.2}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
