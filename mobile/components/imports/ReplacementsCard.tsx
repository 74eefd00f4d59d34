import {
  NEW_RECORD_ID,
  type Replacement,
} from '@rotaloom/core/contract/imports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/common';
import { useJobPicker, useLocationPicker } from '@/hooks/usePickers';

interface ReplacementsCardProps {
  replacements: Replacement[];
  onChange: (replacements: Replacement[]) => void;
}

export function ReplacementsCard({
  replacements,
  onChange,
}: ReplacementsCardProps): ReactNode {
  const pickers = { job: useJobPicker(), location: useLocationPicker() };

  function describeReplacement({ type, name, id }: Replacement): string {
    if (id === null) return `“${name}” is left out`;
    if (id === NEW_RECORD_ID) return `“${name}” will be added as a new ${type}`;
    const option = pickers[type].options.find(({ value }) => value === id);
    return `“${name}” is ${option?.label ?? `another ${type}`}`;
  }

  return (
    <Card tone="success" title="Names you fixed">
      {replacements.map((replacement) => (
        <View
          key={`${replacement.type} ${replacement.name}`}
          className="flex-row items-center gap-3"
        >
          <Text className="flex-1">{describeReplacement(replacement)}</Text>
          <Button
            label="Undo"
            accessibilityLabel={`Undo ${replacement.name}`}
            variant="plain"
            size="small"
            onPress={() =>
              onChange(replacements.filter((other) => other !== replacement))
            }
          />
        </View>
      ))}
    </Card>
  );
}
