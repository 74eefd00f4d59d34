import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import {
  addDays,
  getWeekStart,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { Card, DetailRow } from '@/components/common';
import {
  countPendingTimesheets,
  countTimesheets,
} from '@/components/timesheets/counts';
import { useApiQuery, useAppNavigation, useMembership } from '@/hooks';
import { getToday } from '@/utils/format';

interface PendingWeekCardProps {
  title: string;
  weekStart: PlainDate;
}

/** Renders nothing if the week has no timesheets to approve. */
export function PendingWeekCard({
  title,
  weekStart,
}: PendingWeekCardProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { data: totals } = useApiQuery(timesheetEndpoints.getTotals, {
    query: { weekStart },
  });
  const pendingCount = countPendingTimesheets(totals);
  const queriedCount = countTimesheets(totals, 'queried');
  if (pendingCount === 0) return null;
  return (
    <Card
      tone="warning"
      title={title}
      badge={
        queriedCount > 0
          ? { label: `${queriedCount} queried`, tone: 'danger' }
          : undefined
      }
      onPress={() => navigate('Timesheets', { weekStart })}
    >
      <DetailRow
        icon="clock"
        text={`${describeCount(pendingCount, 'timesheet')} to approve`}
      />
    </Card>
  );
}

/** A card for last week and for this week, while they have timesheets to approve. */
export function PendingHours(): ReactNode {
  const weekStart = getWeekStart(getToday(useMembership().timeZone));
  return (
    <>
      <PendingWeekCard
        title="Last week’s hours"
        weekStart={addDays(weekStart, -7)}
      />
      <PendingWeekCard title="This week’s hours" weekStart={weekStart} />
    </>
  );
}
