import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';

/** Renders nothing without a `reason`. */
export function ReasonQuote({
  reason,
}: {
  reason: string | null | undefined;
}): ReactNode {
  if (!reason) return null;
  return (
    <View className="rounded-lg bg-inset px-3 py-2.5">
      <Text>{reason}</Text>
    </View>
  );
}
