import {
  newUpliftSchema,
  upliftEndpoints,
  type Uplift,
} from '@rotaloom/core/contract/uplifts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Grid,
  SelectField,
  Switch,
  SwitchField,
  Text,
  TextField,
  TimeField,
  WeekdaysField,
} from '@/components/common';
import { DeleteButton, FormSheet } from '@/components/modals';
import { useApiForm, useApiMutation, useEditBaseline } from '@/hooks';
import { useJobPicker } from '@/hooks/usePickers';
import { ClientField } from './ClientField';
import { DateListField } from './DateListField';

const DEFAULT_WINDOW = { start: '22:00', end: '06:00' };
const BLANK_UPLIFT = {
  name: '',
  multiplier: '',
  weekdays: [],
  dates: [],
  start: null,
  end: null,
  jobId: null,
  clientId: null,
  chargeable: false,
};

interface UpliftSheetProps {
  /** Omitted to add one. */
  uplift?: Uplift;
  onClose: () => void;
}

export function UpliftSheet({ uplift, onClose }: UpliftSheetProps): ReactNode {
  const jobPicker = useJobPicker();
  const createUplift = useApiMutation(upliftEndpoints.create);
  const updateUplift = useApiMutation(upliftEndpoints.update);
  const deleteUplift = useApiMutation(upliftEndpoints.delete, {
    successMessage: 'Uplift deleted',
  });
  const defaultValues = uplift ?? BLANK_UPLIFT;
  const pickChanges = useEditBaseline(defaultValues);
  const form = useApiForm({
    schema: newUpliftSchema,
    defaultValues,
    async onSubmit(body) {
      if (uplift)
        await updateUplift.mutateAsync({
          params: { id: uplift.id },
          body: pickChanges(body),
        });
      else await createUplift.mutateAsync({ body });
      onClose();
    },
  });
  const { control } = form;
  const isAllDay = useWatch({ control, name: 'start' }) === null;

  function setAllDay(value: boolean): void {
    form.setValue('start', value ? null : DEFAULT_WINDOW.start, {
      shouldDirty: true,
    });
    form.setValue('end', value ? null : DEFAULT_WINDOW.end, {
      shouldDirty: true,
    });
  }

  return (
    <FormSheet
      title={uplift ? 'Edit uplift' : 'Add uplift'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Nights"
      />
      <TextField
        control={control}
        name="multiplier"
        label="Multiplier"
        kind="decimal"
        prefix="×"
        placeholder="1.25"
        hint="Applies to hourly pay. 1.5 is time and a half."
      />
      <WeekdaysField control={control} name="weekdays" label="Every week on" />
      <DateListField
        control={control}
        name="dates"
        label="Or on certain dates"
      />
      <Switch label="All day" value={isAllDay} onChange={setAllDay} />
      {!isAllDay && (
        <View className="gap-1.5">
          <Grid columns={2}>
            <TimeField control={control} name="start" label="From" />
            <TimeField control={control} name="end" label="Until" />
          </Grid>
          <Text variant="caption" color="muted">
            Hours past midnight belong to the day before.
          </Text>
        </View>
      )}
      <SelectField
        control={control}
        name="jobId"
        label="Job"
        hint="Includes the jobs under it."
        placeholder="All jobs"
        clearable
        {...jobPicker}
      />
      <ClientField
        control={control}
        name="clientId"
        placeholder="All clients"
      />
      <SwitchField
        control={control}
        name="chargeable"
        label="Raise the client’s charge too"
      />
      {uplift && (
        <DeleteButton
          label="Delete uplift"
          recordName={uplift.name}
          message="Shifts already accepted keep it."
          onDelete={() =>
            deleteUplift
              .mutateAsync({ params: { id: uplift.id } })
              .then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}
