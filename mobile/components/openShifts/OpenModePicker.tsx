import {
  OPEN_MODES,
  type OpenMode,
} from '@rotaloom/core/contract/shiftRecords';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill, Text } from '@/components/common';

const OPEN_MODE_TEXT: Record<OpenMode, { label: string; hint: string }> = {
  no: {
    label: 'Off',
    hint: 'Open places are not on the board. You fill them yourself.',
  },
  first_come: {
    label: 'First come',
    hint: 'Eligible people are told, and the first to take a place is booked.',
  },
  manager_picks: {
    label: 'I pick',
    hint: 'Eligible people are told and can ask. You choose who is booked.',
  },
};

export function OpenModePicker({
  value,
  onChange,
}: {
  value: OpenMode;
  onChange: (value: OpenMode) => void;
}): ReactNode {
  return (
    <View className="gap-1">
      <View
        role="radiogroup"
        aria-label="Post to the board"
        className="flex-row flex-wrap gap-x-2"
      >
        {OPEN_MODES.map((mode) => (
          <Pill
            key={mode}
            role="radio"
            label={OPEN_MODE_TEXT[mode].label}
            selected={mode === value}
            onPress={() => onChange(mode)}
          />
        ))}
      </View>
      <Text color="muted">{OPEN_MODE_TEXT[value].hint}</Text>
    </View>
  );
}
