import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import type { Tone } from '@/theme/tones';
import { formatNumber } from '@/utils/format';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The longest value that fits a third of a phone's width at full size. */
const MAX_LARGE_VALUE_LENGTH = 5;

interface FigureProps {
  value: string | number;
  label: string;
  /** Replaces `label` when `value` is 1. */
  singularLabel?: string;
  /** Not applied to a count of 0, which needs no attention. */
  tone?: Tone;
  /** Centred and without a card, as above the rota grid on a phone. */
  compact?: boolean;
  onPress?: () => void;
}

export function Figure({
  value,
  label,
  singularLabel = label,
  tone,
  compact = false,
  onPress,
}: FigureProps): ReactNode {
  const valueText = typeof value === 'number' ? formatNumber(value) : value;
  const fitsLargeText =
    useIsWide() || valueText.length <= MAX_LARGE_VALUE_LENGTH;
  const className = compact
    ? 'min-h-11 grow items-center justify-center'
    : 'grow rounded-xl border border-border bg-card p-3';
  const content = (
    <>
      <View className={compact ? undefined : 'min-h-8 justify-center'}>
        <Text
          variant={fitsLargeText && !compact ? 'figure' : 'title'}
          weight="bold"
          color={value === 0 ? 'neutral' : tone}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {valueText}
        </Text>
      </View>
      <Text
        variant="caption"
        color="muted"
        className={compact ? 'text-center' : undefined}
      >
        {value === 1 ? singularLabel : label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={className}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={className}>
      {content}
    </View>
  );
}
