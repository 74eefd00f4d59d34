import { removeDuplicates } from '@rotaloom/core/collections';
import { dateSchema } from '@rotaloom/core/contract/fields';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button, DateTimeInput, FormError } from '@/components/common';
import { useField, type FieldProps } from '@/hooks';
import { formatDate } from '@/utils/format';

/** Holds a sorted array of dates. */
export function DateListField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactNode {
  const { value, onChange, error } = useField(control, name);
  const dates: PlainDate[] = value ?? [];
  const [draftDate, setDraftDate] = useState('');

  function addDraftDate(): void {
    onChange(removeDuplicates([...dates, draftDate]).sort());
    setDraftDate('');
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <DateTimeInput
            mode="date"
            label={label}
            value={draftDate}
            onChange={setDraftDate}
          />
        </View>
        <Button
          label="Add date"
          variant="tinted"
          disabled={!dateSchema.safeParse(draftDate).success}
          onPress={addDraftDate}
        />
      </View>
      {dates.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {dates.map((date) => (
            <Button
              key={date}
              label={formatDate(date, 'medium')}
              accessibilityLabel={`Remove ${formatDate(date, 'medium')}`}
              icon="x"
              size="small"
              variant="secondary"
              onPress={() => onChange(dates.filter((other) => other !== date))}
            />
          ))}
        </View>
      )}
      <FormError message={error} />
    </View>
  );
}
