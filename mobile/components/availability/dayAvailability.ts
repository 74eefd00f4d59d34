import { clockTimeSchema, weekdaySchema } from '@rotaloom/core/contract/fields';
import type { UnavailablePeriod } from '@rotaloom/core/contract/members';
import { z } from 'zod';

/** An end at the start means the next day. */
const WHOLE_DAY = { start: '00:00', end: '00:00' };
export const DEFAULT_PERIOD = { start: '09:00', end: '17:00' };

export const dayFormSchema = z.object({
  mode: z.enum(['available', 'partial', 'unavailable']),
  periods: z.array(z.object({ start: clockTimeSchema, end: clockTimeSchema })),
  weekdays: z.array(weekdaySchema).min(1, 'Choose at least one day'),
});

export type DayForm = z.output<typeof dayFormSchema>;

export function toDayForm(
  unavailable: readonly UnavailablePeriod[],
  weekday: number,
): DayForm {
  const periods = unavailable
    .filter((period) => period.weekday === weekday)
    .map(({ start, end }) => ({ start, end }));
  const weekdays = [weekday];
  if (periods.length === 0)
    return { mode: 'available', periods: [DEFAULT_PERIOD], weekdays };
  if (
    periods.some(
      ({ start, end }) => start === WHOLE_DAY.start && end === WHOLE_DAY.end,
    )
  )
    return { mode: 'unavailable', periods: [DEFAULT_PERIOD], weekdays };
  return { mode: 'partial', periods, weekdays };
}

/** Replaces the periods of the form's weekdays, and keeps the others. */
export function applyDayForm(
  unavailable: readonly UnavailablePeriod[],
  { mode, periods, weekdays }: DayForm,
): UnavailablePeriod[] {
  const dayPeriods = {
    available: [],
    partial: periods,
    unavailable: [WHOLE_DAY],
  }[mode];
  return [
    ...unavailable.filter((period) => !weekdays.includes(period.weekday)),
    ...weekdays.flatMap((weekday) =>
      dayPeriods.map((period) => ({ weekday, ...period })),
    ),
  ];
}
