import type { ReactNode } from 'react';
import { Button, Text, TrailingRow } from '@/components/common';
import { useAppNavigation } from '@/hooks';

/** Explains that accepted shifts keep their snapshot, with a link to change that. */
export function RepriceHint({ message }: { message: string }): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <TrailingRow
      trailing={
        <Button
          label="Reprice"
          size="small"
          variant="tinted"
          onPress={() => navigate('Reprice')}
        />
      }
    >
      <Text color="muted">{message}</Text>
    </TrailingRow>
  );
}
