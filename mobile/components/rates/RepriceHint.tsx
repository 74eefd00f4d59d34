import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/common';
import { useAppNavigation } from '@/hooks';

/** Explains that accepted shifts keep their snapshot, with a link to change that. */
export function RepriceHint({ message }: { message: string }): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <Text color="muted" className="flex-1">
        {message}
      </Text>
      <Button
        label="Reprice"
        size="small"
        variant="tinted"
        onPress={() => navigate('Reprice')}
      />
    </View>
  );
}
