import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_CLASSES, type Tone } from '@/theme/tones';
import { joinClasses } from '@/utils/classNames';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** For screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({
  fraction,
  label,
  tone = 'info',
}: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View
        className={joinClasses('h-full rounded-full', TONE_CLASSES[tone].solid)}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
