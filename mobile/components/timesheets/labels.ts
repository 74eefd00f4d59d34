import type { Timesheet } from '@rotaloom/core/contract/timesheets';
import { getPaidMinutes, type WorkPeriod } from '@rotaloom/core/rules/pricing';
import type {
  TimesheetSource,
  TimesheetStatus,
} from '@rotaloom/core/rules/timesheets';
import type { BadgeProps } from '@/components/common';
import { formatDuration, formatTimeRange } from '@/utils/format';

export const STATUS_BADGES: Record<TimesheetStatus, BadgeProps> = {
  in_progress: { label: 'On shift', tone: 'accent' },
  planned: { label: 'Not clocked', tone: 'neutral' },
  matching: { label: 'Matches plan', tone: 'info' },
  differing: { label: 'Differs', tone: 'warning' },
  queried: { label: 'Queried', tone: 'danger' },
  approved: { label: 'Approved', tone: 'success' },
};

export const AWAITING_APPROVAL_BADGE: BadgeProps = {
  label: 'To be approved',
  tone: 'warning',
};

export const PAID_BADGE: BadgeProps = {
  label: 'Sent to payroll',
  tone: 'info',
};

const SOURCE_LABELS: Record<TimesheetSource, string> = {
  planned: 'Planned times',
  clocked: 'Clocked',
  entered: 'Entered by hand',
  corrected: 'Corrected',
};

/** Workers do not need the manager's comparison with the plan. */
export function getOwnBadge({ status }: Timesheet): BadgeProps {
  return ['planned', 'matching', 'differing'].includes(status)
    ? AWAITING_APPROVAL_BADGE
    : STATUS_BADGES[status];
}

export function getPayrollBadge({
  payRunId,
  adjustmentDue,
}: Timesheet): BadgeProps | undefined {
  if (adjustmentDue) return { label: 'Adjustment due', tone: 'warning' };
  return payRunId ? PAID_BADGE : undefined;
}

export function getPlannedPeriod(
  timesheet: Pick<
    Timesheet,
    'plannedStart' | 'plannedEnd' | 'plannedBreakMinutes'
  >,
): WorkPeriod {
  return {
    start: timesheet.plannedStart,
    end: timesheet.plannedEnd,
    breakMinutes: timesheet.plannedBreakMinutes,
  };
}

/** "09:00–17:00 · 30 min break" */
export function formatWorkPeriod(period: WorkPeriod, timeZone: string): string {
  const times = formatTimeRange(period, timeZone);
  return period.breakMinutes > 0
    ? `${times} · ${formatDuration(period.breakMinutes)} break`
    : times;
}

export function describeSource({
  source,
  status,
  clockedOutAt,
  clockDelayed,
  clockAhead,
}: Timesheet): string {
  if (clockAhead && source !== 'corrected') return 'Phone’s clock was ahead';
  if (source !== 'clocked') return SOURCE_LABELS[source];
  if (!clockedOutAt)
    return status === 'in_progress' ? 'Clocked in' : 'No clock-out';
  return clockDelayed ? 'Clocked, sent late' : SOURCE_LABELS.clocked;
}

/** "+25 min" against the plan, or null if the paid time is the same. */
export function formatVariance(timesheet: Timesheet): string | null {
  const minutes =
    timesheet.paidMinutes - getPaidMinutes(getPlannedPeriod(timesheet));
  if (minutes === 0) return null;
  return `${minutes > 0 ? '+' : '−'}${formatDuration(Math.abs(minutes))}`;
}
