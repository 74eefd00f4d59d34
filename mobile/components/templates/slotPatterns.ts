import { sumBy } from '@rotaloom/core/collections';
import type { TemplateSlot } from '@rotaloom/core/contract/templates';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { formatWeekday } from '@/utils/format';

/** Slots that differ only in their day, shown and edited as one. */
export interface SlotPattern extends Omit<TemplateSlot, 'weekday'> {
  weekdays: number[];
}

export function getPatternKey({
  start,
  end,
  jobId,
  headcount,
  breakMinutes,
}: Omit<TemplateSlot, 'weekday'>): string {
  return [start, end, jobId, headcount, breakMinutes].join(' ');
}

export function toPatterns(slots: readonly TemplateSlot[]): SlotPattern[] {
  const patternsByKey = new Map<string, SlotPattern>();
  for (const { weekday, ...fields } of slots) {
    const key = getPatternKey(fields);
    patternsByKey.set(key, {
      ...fields,
      weekdays: [...(patternsByKey.get(key)?.weekdays ?? []), weekday].sort(),
    });
  }
  return [...patternsByKey.values()].sort((first, second) =>
    getPatternKey(first).localeCompare(getPatternKey(second)),
  );
}

export function toSlots({
  weekdays,
  start,
  end,
  jobId,
  headcount,
  breakMinutes,
}: SlotPattern): TemplateSlot[] {
  return weekdays.map((weekday) => ({
    weekday,
    start,
    end,
    jobId,
    headcount,
    breakMinutes,
  }));
}

export function describeWeekdays(weekdays: readonly number[]): string {
  if (weekdays.join('') === '1234567') return 'Every day';
  return weekdays
    .map((weekday) => formatWeekday(weekday, 'weekdayShort'))
    .join(', ');
}

/** "14 shifts · 21 places" */
export function describeSlots(slots: readonly TemplateSlot[]): string {
  if (slots.length === 0) return 'No shifts';
  const headcount = sumBy(slots, (slot) => slot.headcount);
  return `${describeCount(slots.length, 'shift')} · ${describeCount(headcount, 'place')}`;
}
