import { memberEndpoints, type Member } from '@rotaloom/core/contract/members';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  ChoiceField,
  Grid,
  IconButton,
  Text,
  TimeField,
  WeekdaysField,
} from '@/components/common';
import { FormSheet } from '@/components/modals';
import { useApiForm, useApiMutation } from '@/hooks';
import { formatWeekday } from '@/utils/format';
import {
  applyDayForm,
  dayFormSchema,
  DEFAULT_PERIOD,
  toDayForm,
  type DayForm,
} from './dayAvailability';

const MODE_OPTIONS = [
  { value: 'available', label: 'Any time' },
  { value: 'partial', label: 'Part of it' },
  { value: 'unavailable', label: 'Not at all' },
];

interface DayAvailabilitySheetProps {
  member: Member;
  weekday: number;
  onClose: () => void;
}

function PeriodFields({
  control,
}: {
  control: Control<DayForm, unknown, DayForm>;
}): ReactNode {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'periods',
  });
  return (
    <View className="gap-3">
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row gap-2">
          <View className="flex-1">
            <Grid columns={2}>
              <TimeField
                control={control}
                name={`periods.${index}.start`}
                label="Can’t work from"
              />
              <TimeField
                control={control}
                name={`periods.${index}.end`}
                label="Until"
              />
            </Grid>
          </View>
          {fields.length > 1 && (
            <View className="-ml-2 -mr-3 mt-7">
              <IconButton
                icon="trash-2"
                label={`Remove time ${index + 1}`}
                color="muted"
                onPress={() => remove(index)}
              />
            </View>
          )}
        </View>
      ))}
      <Text variant="caption" color="muted">
        An end before the start runs into the next day, as for nights.
      </Text>
      <Button
        label="Add another time"
        icon="plus"
        variant="secondary"
        size="small"
        onPress={() => append(DEFAULT_PERIOD)}
      />
    </View>
  );
}

export function DayAvailabilitySheet({
  member,
  weekday,
  onClose,
}: DayAvailabilitySheetProps): ReactNode {
  const updateMember = useApiMutation(memberEndpoints.update, {
    successMessage: 'Availability saved',
  });
  const form = useApiForm({
    schema: dayFormSchema,
    defaultValues: toDayForm(member.unavailable, weekday),
    onSubmit: (values) =>
      updateMember
        .mutateAsync({
          params: { id: member.id },
          body: { unavailable: applyDayForm(member.unavailable, values) },
        })
        .then(onClose),
  });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });
  return (
    <FormSheet
      title={formatWeekday(weekday)}
      subtitle="Every week"
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="mode"
        label="Available to work"
        options={MODE_OPTIONS}
      />
      {mode === 'partial' && <PeriodFields control={control} />}
      <WeekdaysField control={control} name="weekdays" label="Apply to" />
    </FormSheet>
  );
}
