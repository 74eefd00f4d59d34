import {
  addDays,
  getWeekday,
  resolveLocalInterval,
} from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { WeekdaysField } from '@/components/common';
import { FormSheet } from '@/components/modals';
import { useApiForm } from '@/hooks';
import type { RotaFill } from '@/hooks/useRotaFill';
import type { RotaWeek } from '@/hooks/useRotaQuery';
import { formatWeek } from '@/utils/format';
import type { GridCell } from './grid/gridRows';
import { DEFAULT_SHIFT_VALUES, shiftFormSchema } from './shiftForm';
import { ShiftOfferFields, ShiftPatternFields } from './ShiftFormFields';

interface AddShiftSheetProps {
  week: RotaWeek;
  /** The tapped cell, which gives the day and the job or person. */
  cell?: GridCell;
  onAdd: RotaFill['addShifts'];
  onClose: () => void;
}

export function AddShiftSheet({
  week: { location, weekStart, rota },
  cell,
  onAdd,
  onClose,
}: AddShiftSheetProps): ReactNode {
  const memberId = cell?.group.memberId;
  const form = useApiForm({
    schema: shiftFormSchema,
    defaultValues: {
      ...DEFAULT_SHIFT_VALUES,
      jobId: cell?.group.jobId ?? '',
      weekdays: cell ? [getWeekday(cell.date)] : [],
    },
    async onSubmit({ weekdays, reconfirm, ...fields }) {
      await onAdd(
        weekdays.map((weekday) => ({
          ...fields,
          ...resolveLocalInterval(
            addDays(weekStart, weekday - 1),
            fields,
            location.effectiveTimeZone,
          ),
          memberIds: memberId ? [memberId] : [],
        })),
      );
      onClose();
    },
  });
  const dayCount = useWatch({ control: form.control, name: 'weekdays' }).length;

  return (
    <FormSheet
      title="Add shift"
      subtitle={`${formatWeek(weekStart)} · ${memberId ? `For ${cell.group.title}` : location.name}`}
      form={form}
      submitLabel={dayCount > 1 ? `Add ${dayCount} shifts` : 'Add shift'}
      onClose={onClose}
    >
      <ShiftPatternFields form={form} locationId={location.id}>
        <WeekdaysField control={form.control} name="weekdays" label="Days" />
      </ShiftPatternFields>
      <ShiftOfferFields
        form={form}
        isPublished={rota?.status === 'published'}
      />
    </FormSheet>
  );
}
