import {
  allowBlank,
  clockTimeSchema,
  reasonSchema,
} from '@rotaloom/core/contract/fields';
import { breakMinutesSchema } from '@rotaloom/core/contract/shifts';
import {
  timesheetEndpoints,
  type Timesheet,
} from '@rotaloom/core/contract/timesheets';
import { getPaidMinutes } from '@rotaloom/core/rules/pricing';
import { getLocalClockTime } from '@rotaloom/core/rules/time';
import { resolveWorkedInterval } from '@rotaloom/core/rules/timesheets';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Grid,
  NumberField,
  Notice,
  TextField,
  TimeField,
  ValueRow,
} from '@/components/common';
import { FormSheet } from '@/components/modals';
import { useApiForm, useApiMutation } from '@/hooks';
import { formatDuration, formatInterval } from '@/utils/format';
import { getPlannedPeriod } from './labels';

const timesSchema = z.object({
  start: clockTimeSchema,
  end: clockTimeSchema,
  breakMinutes: breakMinutesSchema,
});
const entrySchema = timesSchema.extend({ reason: allowBlank(reasonSchema) });
const correctionSchema = entrySchema.refine(({ reason }) => reason, {
  path: ['reason'],
  error: 'Give a reason',
});

interface HoursSheetProps {
  timesheet: Timesheet;
  /** A manager's correction, instead of the worker's own entry. */
  isCorrection?: boolean;
  onClose: () => void;
}

export function HoursSheet({
  timesheet,
  isCorrection,
  onClose,
}: HoursSheetProps): ReactNode {
  const { id, timeZone } = timesheet;
  const updateTimesheet = useApiMutation(timesheetEndpoints.update, {
    successMessage: 'Hours saved',
  });
  const form = useApiForm({
    schema: isCorrection ? correctionSchema : entrySchema,
    defaultValues: {
      start: getLocalClockTime(timesheet.start, timeZone),
      end: getLocalClockTime(timesheet.end, timeZone),
      breakMinutes: timesheet.breakMinutes,
      reason: '',
    },
    onSubmit: (values) => {
      const body = {
        ...values,
        ...resolveWorkedInterval(timesheet, values, timeZone),
      };
      return updateTimesheet
        .mutateAsync({ params: { id }, body })
        .then(onClose);
    },
  });
  const times = timesSchema.safeParse(useWatch({ control: form.control })).data;
  const period = times && {
    ...times,
    ...resolveWorkedInterval(timesheet, times, timeZone),
  };

  return (
    <FormSheet
      title={isCorrection ? 'Correct hours' : 'Enter hours'}
      subtitle={`Planned: ${formatInterval(getPlannedPeriod(timesheet), timeZone)}`}
      form={form}
      submitLabel="Save hours"
      onClose={onClose}
    >
      {timesheet.payRunId && (
        <Notice
          tone="info"
          message="These hours have gone to payroll. The difference goes in the next pay run."
        />
      )}
      <Grid columns={2}>
        <TimeField control={form.control} name="start" label="Started" />
        <TimeField control={form.control} name="end" label="Finished" />
      </Grid>
      <NumberField
        control={form.control}
        name="breakMinutes"
        label="Unpaid break"
        kind="integer"
        suffix="minutes"
      />
      {isCorrection && (
        <TextField
          control={form.control}
          name="reason"
          label="Reason"
          hint={`${timesheet.displayName} will see this.`}
          multiline
        />
      )}
      {period && (
        <ValueRow
          label="Paid time"
          value={formatDuration(getPaidMinutes(period))}
          strong
        />
      )}
    </FormSheet>
  );
}
