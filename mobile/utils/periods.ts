import {
  addDays,
  getMonthStart,
  getWeekStart,
  type DateRange,
  type PlainDate,
} from '@rotaloom/core/rules/time';

/** Whole weeks, with offsets counted from the week of `today`. */
function getWeeks(
  today: PlainDate,
  firstOffset: number,
  lastOffset: number,
): DateRange {
  const weekStart = getWeekStart(today);
  return {
    from: addDays(weekStart, 7 * firstOffset),
    to: addDays(weekStart, 7 * lastOffset + 6),
  };
}

function getPreviousMonth(today: PlainDate): DateRange {
  const to = addDays(getMonthStart(today), -1);
  return { from: getMonthStart(to), to };
}

const PRESETS = {
  thisWeek: { label: 'This week', resolve: (today) => getWeeks(today, 0, 0) },
  lastWeek: { label: 'Last week', resolve: (today) => getWeeks(today, -1, -1) },
  lastMonth: { label: 'Last month', resolve: getPreviousMonth },
  fourWeeks: {
    label: 'Last 4 weeks',
    resolve: (today) => getWeeks(today, -3, 0),
  },
  quarter: {
    label: 'Last 13 weeks',
    resolve: (today) => getWeeks(today, -12, 0),
  },
  year: { label: 'Past year', resolve: (today) => getWeeks(today, -52, 0) },
  upcoming: {
    label: 'Next 4 weeks',
    resolve: (today) => getWeeks(today, 1, 4),
  },
} satisfies Record<
  string,
  { label: string; resolve: (today: PlainDate) => DateRange }
>;

export type PeriodPreset = keyof typeof PRESETS;

export function resolvePreset(
  preset: PeriodPreset,
  today: PlainDate,
): DateRange {
  return PRESETS[preset].resolve(today);
}

export function listPresetOptions(
  presets: readonly PeriodPreset[],
): { value: PeriodPreset; label: string }[] {
  return presets.map((value) => ({ value, label: PRESETS[value].label }));
}
