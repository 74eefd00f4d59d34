import type { PlainDate } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  DateTimeInput,
  FieldFrame,
  IconButton,
} from '@/components/common';
import { useField, type FieldProps } from '@/hooks';

/** Holds an array of dates, with one input for each. */
export function DateListField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactNode {
  const { value, onChange, error } = useField(control, name);
  const { isSubmitted } = useFormState({ control });
  const dates: PlainDate[] = value ?? [];

  function replaceDate(index: number, replacement: PlainDate[]): void {
    onChange([
      ...dates.slice(0, index),
      ...replacement,
      ...dates.slice(index + 1),
    ]);
  }

  return (
    <FieldFrame label={label} error={error}>
      {dates.map((date, index) => (
        <View key={index} className="flex-row items-end gap-2 pb-1">
          <View className="flex-1">
            <DateTimeInput
              mode="date"
              label={`Date ${index + 1}`}
              value={date}
              error={isSubmitted && !date ? 'Choose a date' : undefined}
              onChange={(newDate) => replaceDate(index, [newDate])}
            />
          </View>
          <IconButton
            icon="x"
            color="muted"
            label={`Remove date ${index + 1}`}
            onPress={() => replaceDate(index, [])}
          />
        </View>
      ))}
      <Button
        label="Add a date"
        icon="plus"
        size="small"
        variant="tinted"
        onPress={() => onChange([...dates, ''])}
      />
    </FieldFrame>
  );
}
