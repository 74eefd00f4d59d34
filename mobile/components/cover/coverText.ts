import type {
  CoverShift,
  FlaggedAssignment,
} from '@rotaloom/core/contract/cover';
import {
  countDaysBetween,
  getLocalClockTime,
  getLocalDate,
  type Instant,
} from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { BadgeProps } from '@/components/common';
import { describeRisk } from '@/components/rota/shiftStatus';
import { formatDate } from '@/utils/format';

function hasIssue(
  { flaggedAssignments }: CoverShift,
  issue: FlaggedAssignment['issue'],
): boolean {
  return flaggedAssignments.some((assignment) => assignment.issue === issue);
}

export function getIssueBadge(shift: CoverShift): BadgeProps {
  if (shift.vacancyCount > 0)
    return {
      label: describeCount(shift.vacancyCount, 'open place'),
      tone: hasIssue(shift, 'dropout') ? 'danger' : 'accent',
    };
  return {
    label: hasIssue(shift, 'at_risk') ? 'At risk' : 'No answer',
    tone: 'warning',
  };
}

export function getUrgencyBadge(
  { date, start, timeZone }: CoverShift,
  now: Instant,
): BadgeProps {
  if (start <= now) return { label: 'Started', tone: 'danger' };
  const dayCount = countDaysBetween(getLocalDate(now, timeZone), date);
  if (dayCount === 0) return { label: 'Today', tone: 'danger' };
  if (dayCount === 1) return { label: 'Tomorrow', tone: 'warning' };
  return { label: formatDate(date, 'short'), tone: 'accent' };
}

/** "Cover needed at 14:00" */
export function describeHeadline(shift: CoverShift, now: Instant): string {
  const { start, end, timeZone } = shift;
  const time =
    start <= now
      ? `until ${getLocalClockTime(end, timeZone)}`
      : `at ${getLocalClockTime(start, timeZone)}`;
  if (shift.vacancyCount > 0) return `Cover needed ${time}`;
  return hasIssue(shift, 'at_risk')
    ? `Shift ${time} is at risk`
    : `Shift ${time} is unconfirmed`;
}

export function describeAssignmentIssue({
  issue,
  reason,
  missingTypeNames,
  unqualifiedReason,
}: FlaggedAssignment): string {
  switch (issue) {
    case 'dropout':
      return reason ? `Dropped out: ${reason}` : 'Declined the offer';
    case 'overdue':
      return 'Has not answered';
    case 'at_risk':
      return describeRisk(unqualifiedReason, missingTypeNames);
  }
}
