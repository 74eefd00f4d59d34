import type { SwapShift } from '@rotaloom/core/contract/swaps';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { useMembership } from '@/hooks';
import { formatJobAndPay, formatShiftTime } from '@/utils/shiftText';

/** The other half of a trade, inside the card of the first. */
export function TradedShift({
  label,
  shift,
}: {
  label: string;
  shift: SwapShift;
}): ReactNode {
  const { currency } = useMembership();
  return (
    <View className="mt-1 gap-0.5 rounded-lg bg-accent-tint px-3 py-2.5">
      <Text variant="caption" weight="semibold" color="accent">
        {label}
      </Text>
      <Text variant="label">{formatShiftTime(shift)}</Text>
      <Text color="muted-inset">
        {formatJobAndPay(shift.jobName, shift, currency)}
      </Text>
      <Text color="muted-inset">{shift.locationName}</Text>
    </View>
  );
}
