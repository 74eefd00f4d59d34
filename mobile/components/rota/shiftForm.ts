import {
  clockTimeSchema,
  idSchema,
  weekdaySchema,
} from '@rotaloom/core/contract/fields';
import {
  breakMinutesSchema,
  headcountSchema,
  notesSchema,
  openModeSchema,
} from '@rotaloom/core/contract/shifts';
import {
  BREAK_TOO_LONG_MESSAGE,
  fitsBreak,
} from '@rotaloom/core/rules/shiftTiming';
import { z } from 'zod';
import type { ApiForm } from '@/hooks';

/** The form for adding a shift, editing one, and a template's slots. */
export const shiftFormSchema = z
  .object({
    jobId: idSchema,
    weekdays: z.array(weekdaySchema).min(1, 'Choose at least one day'),
    start: clockTimeSchema,
    end: clockTimeSchema,
    headcount: headcountSchema,
    breakMinutes: breakMinutesSchema,
    notes: notesSchema,
    open: openModeSchema,
    reconfirm: z.boolean(),
  })
  .refine((values) => !values.start || !values.end || fitsBreak(values), {
    path: ['breakMinutes'],
    error: BREAK_TOO_LONG_MESSAGE,
  });

export type ShiftFormValues = z.input<typeof shiftFormSchema>;
export type ShiftForm = ApiForm<
  ShiftFormValues,
  z.output<typeof shiftFormSchema>
>;

export const DEFAULT_SHIFT_VALUES: ShiftFormValues = {
  jobId: '',
  weekdays: [],
  start: '09:00',
  end: '17:00',
  headcount: 1,
  breakMinutes: 0,
  notes: '',
  open: 'no',
  reconfirm: true,
};
