import { sumBy } from '@rotaloom/core/collections';
import type { TimesheetTotals } from '@rotaloom/core/contract/timesheets';
import type { TimesheetStatus } from '@rotaloom/core/rules/timesheets';

export function countTimesheets(
  totals: TimesheetTotals | undefined,
  ...statuses: TimesheetStatus[]
): number {
  return sumBy(
    (totals?.statuses ?? []).filter(({ status }) => statuses.includes(status)),
    ({ count }) => count,
  );
}

export function countPendingTimesheets(
  totals: TimesheetTotals | undefined,
): number {
  return countTimesheets(totals, 'matching', 'planned', 'differing', 'queried');
}
