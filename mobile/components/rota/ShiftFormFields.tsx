import {
  MAX_BREAK_MINUTES,
  MAX_HEADCOUNT,
  shiftEndpoints,
  type RecentTime,
} from '@rotaloom/core/contract/shifts';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  FieldFrame,
  Grid,
  Pill,
  PillRow,
  SelectField,
  StepperField,
  TextField,
  TimeField,
} from '@/components/common';
import { OpenModePicker } from '@/components/openShifts/OpenModePicker';
import { useApiQuery, useField } from '@/hooks';
import { useJobPicker } from '@/hooks/usePickers';
import type { ShiftForm } from './shiftForm';

/** Job, days, times, places and break. `children` is the field for the days. */
export function ShiftPatternFields({
  form,
  locationId,
  children,
}: PropsWithChildren<{ form: ShiftForm; locationId: string }>): ReactNode {
  const { control } = form;
  const jobPicker = useJobPicker();
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const recentTimes =
    useApiQuery(shiftEndpoints.listRecentTimes, { params: { id: locationId } })
      .data?.times ?? [];

  function selectTime(time: RecentTime): void {
    for (const name of ['start', 'end', 'breakMinutes'] as const)
      form.setValue(name, time[name], {
        shouldDirty: true,
        shouldValidate: true,
      });
  }

  const timePills = recentTimes.map((time) => (
    <Pill
      key={`${time.start} ${time.end}`}
      label={`${time.start}–${time.end}`}
      selected={time.start === start && time.end === end}
      onPress={() => selectTime(time)}
    />
  ));

  return (
    <>
      <SelectField control={control} name="jobId" label="Job" {...jobPicker} />
      {children}
      {recentTimes.length > 0 && (
        <FieldFrame label="Recent times">
          <PillRow>{timePills}</PillRow>
        </FieldFrame>
      )}
      <Grid columns={2}>
        <TimeField control={control} name="start" label="Start" />
        <TimeField
          control={control}
          name="end"
          label="End"
          hint={end && end <= start ? 'The next day' : undefined}
        />
        <StepperField
          control={control}
          name="headcount"
          label="Places"
          min={1}
          max={MAX_HEADCOUNT}
        />
        <StepperField
          control={control}
          name="breakMinutes"
          label="Unpaid break (min)"
          min={0}
          max={MAX_BREAK_MINUTES}
          step={15}
        />
      </Grid>
    </>
  );
}

export function ShiftOfferFields({
  form: { control },
  isPublished,
}: {
  form: ShiftForm;
  isPublished: boolean;
}): ReactNode {
  const openMode = useField(control, 'open');
  return (
    <>
      <FieldFrame
        label={
          isPublished ? 'Post to the board' : 'Post to the board once published'
        }
      >
        <OpenModePicker value={openMode.value} onChange={openMode.onChange} />
      </FieldFrame>
      <TextField
        control={control}
        name="notes"
        label="Notes"
        hint="Everyone on the shift sees these."
        multiline
      />
    </>
  );
}
