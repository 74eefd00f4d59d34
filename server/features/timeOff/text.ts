import type { DateRange } from '@rotaloom/core/rules/time';
import type { TimeOffKind } from '@rotaloom/core/rules/timeOff';
import { describeDate } from '@rotaloom/core/text/messageFormat';

const KIND_NAMES: Record<TimeOffKind, string> = {
  holiday: 'holiday',
  sick: 'sick leave',
  other: 'time off',
};

export function describeDates({ from, to }: DateRange): string {
  return from === to
    ? describeDate(from)
    : `${describeDate(from)} to ${describeDate(to)}`;
}

/** "holiday on 12 January 2027" or "sick leave from 12 January 2027 to 14 January 2027" */
export function describeTimeOff(
  timeOff: DateRange & { kind: TimeOffKind },
): string {
  const preposition = timeOff.from === timeOff.to ? 'on' : 'from';
  return `${KIND_NAMES[timeOff.kind]} ${preposition} ${describeDates(timeOff)}`;
}
