import type { TimesheetTotals } from '@rotaloom/core/contract/timesheets';
import type { TimesheetStatus } from '@rotaloom/core/rules/timesheets';

export function countTimesheets(
  totals: TimesheetTotals | undefined,
  ...statuses: TimesheetStatus[]
): number {
  return (totals?.statuses ?? [])
    .filter(({ status }) => statuses.includes(status))
    .reduce((total, { count }) => total + count, 0);
}

export function countPendingTimesheets(
  totals: TimesheetTotals | undefined,
): number {
  return countTimesheets(totals, 'matching', 'planned', 'differing', 'queried');
}
