import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale, useIsLargeText } from '@/hooks/useFontScale';
import type { Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TrailingRow } from './TrailingRow';

interface DetailRowProps {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export function DetailRow({ icon, text, tone }: DetailRowProps): ReactNode {
  const iconSize = 16 * useFontScale();
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon
          name={icon}
          size={iconSize}
          color={tone ? `${tone}-text` : 'muted'}
        />
      </View>
      <Text color={tone ?? 'muted'} className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  /** For a total. */
  strong?: boolean;
}

export function ValueRow({ label, value, strong }: ValueRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <TrailingRow
      alignTop
      trailing={
        <Text
          variant={strong ? 'title' : 'label'}
          className={isLargeText ? undefined : 'text-right'}
        >
          {value}
        </Text>
      }
    >
      <Text
        variant={strong ? 'title' : 'body'}
        color={strong ? 'foreground' : 'muted'}
      >
        {label}
      </Text>
    </TrailingRow>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}
