import type { DateRange, PlainDate } from './time';

export const TIME_OFF_KINDS = ['holiday', 'sick', 'other'] as const;
export type TimeOffKind = (typeof TIME_OFF_KINDS)[number];

export const TIME_OFF_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'cancelled',
] as const;
export type TimeOffStatus = (typeof TIME_OFF_STATUSES)[number];

export const MAX_TIME_OFF_DAYS = 366;

/** Once approved time off has begun, only a manager of its member can cancel it. */
export function canCancelTimeOff(
  { status, from }: { status: TimeOffStatus; from: PlainDate },
  { isManager, today }: { isManager: boolean; today: PlainDate },
): boolean {
  return (
    status === 'pending' ||
    (status === 'approved' && (isManager || from > today))
  );
}

/** `date` and `lastDate` are the local dates of a shift's first and last moments. */
export function overlapsDates(
  { from, to }: DateRange,
  { date, lastDate }: { date: PlainDate; lastDate: PlainDate },
): boolean {
  return from <= lastDate && date <= to;
}
