import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text, TrailingRow } from '@/components/common';

interface OfferRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  accessibilityLabel: string;
  onOffer: () => void;
}

/** A colleague or a shift that can be chosen for a swap. */
export function OfferRow({
  title,
  subtitle,
  leading,
  accessibilityLabel,
  onOffer,
}: OfferRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 py-2">
      {leading}
      <TrailingRow
        className="flex-1"
        trailing={
          <Button
            label="Offer"
            variant="tinted"
            size="small"
            accessibilityLabel={accessibilityLabel}
            onPress={onOffer}
          />
        }
      >
        <Text variant="title" weight="medium">
          {title}
        </Text>
        {subtitle ? <Text color="muted">{subtitle}</Text> : null}
      </TrailingRow>
    </View>
  );
}
