import type { ManagedShiftDetail } from '@rotaloom/core/contract/shifts';
import {
  addDays,
  getLocalClockTime,
  getWeekday,
  getWeekStart,
  resolveLocalInterval,
} from '@rotaloom/core/rules/time';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice, SwitchField, WeekdaysField } from '@/components/common';
import { FormSheet } from '@/components/modals';
import { useApiForm } from '@/hooks';
import { useShiftEditing } from '@/hooks/useShiftEditing';
import { hasErrorCode } from '@/services/apiErrors';
import { formatInterval } from '@/utils/format';
import { shiftFormSchema, type ShiftFormValues } from './shiftForm';
import { ShiftOfferFields, ShiftPatternFields } from './ShiftFormFields';

function toFormValues({
  jobId,
  date,
  start,
  end,
  timeZone,
  headcount,
  breakMinutes,
  notes,
  open,
}: ManagedShiftDetail): ShiftFormValues {
  return {
    jobId,
    weekdays: [getWeekday(date)],
    start: getLocalClockTime(start, timeZone),
    end: getLocalClockTime(end, timeZone),
    headcount,
    breakMinutes,
    notes: notes ?? '',
    open,
    reconfirm: true,
  };
}

function isRescheduled(
  initial: ShiftFormValues,
  { weekdays, start, end }: Partial<ShiftFormValues>,
): boolean {
  return (
    weekdays?.[0] !== initial.weekdays[0] ||
    start !== initial.start ||
    end !== initial.end
  );
}

export function EditShiftSheet({
  shift,
  onClose,
}: {
  shift: ManagedShiftDetail;
  onClose: () => void;
}): ReactNode {
  const { updateShift } = useShiftEditing();
  // `shift` updates live, but a save is checked against the version that the form started from.
  const [initialShift] = useState(shift);
  const [hasSeenConflict, setHasSeenConflict] = useState(false);
  const initialValues = toFormValues(initialShift);
  const weekStart = getWeekStart(shift.date);

  const form = useApiForm({
    schema: shiftFormSchema,
    defaultValues: initialValues,
    async onSubmit(values) {
      const {
        weekdays: [weekday = 1],
        start,
        end,
        ...fields
      } = values;
      // Unchanged times are not sent, because a clock time that occurs twice would resolve to the first.
      const interval =
        isRescheduled(initialValues, values) &&
        resolveLocalInterval(
          addDays(weekStart, weekday - 1),
          values,
          shift.timeZone,
        );
      try {
        await updateShift(hasSeenConflict ? shift : initialShift, {
          ...fields,
          ...interval,
        });
      } catch (error) {
        if (hasErrorCode(error, 'version_conflict')) setHasSeenConflict(true);
        throw error;
      }
      onClose();
    },
  });
  const values = useWatch({ control: form.control });
  const hasAccepted = shift.assignments.some(
    (assignment) => assignment.status === 'accepted',
  );
  const hasNewJob = values.jobId !== initialValues.jobId;
  const hasNewTime =
    isRescheduled(initialValues, values) ||
    values.breakMinutes !== initialValues.breakMinutes;

  return (
    <FormSheet
      title="Edit shift"
      subtitle={`${formatInterval(shift, shift.timeZone)} · ${shift.jobName}`}
      form={form}
      submitLabel={hasSeenConflict ? 'Save mine anyway' : 'Save'}
      onClose={onClose}
    >
      <ShiftPatternFields form={form} locationId={shift.locationId}>
        <WeekdaysField
          single
          control={form.control}
          name="weekdays"
          label="Day"
        />
      </ShiftPatternFields>
      {hasAccepted && hasNewJob && (
        <Notice
          tone="info"
          message="People who have accepted will be asked to confirm the new job."
        />
      )}
      {hasAccepted && hasNewTime && !hasNewJob && (
        <SwitchField
          control={form.control}
          name="reconfirm"
          label="Ask to confirm again"
          hint="Either way, everyone on the shift is told."
        />
      )}
      <ShiftOfferFields
        form={form}
        isPublished={shift.rotaStatus === 'published'}
      />
    </FormSheet>
  );
}
