import { weekOverviewEndpoints } from '@rotaloom/core/contract/weekOverview';
import { countDaysBetween, getWeekStart } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { Card, Section } from '@/components/common';
import { FillSummary } from '@/components/weekOverview/FillSummary';
import { useApiQuery, useAppNavigation, useMembership } from '@/hooks';
import { formatWeek, getToday } from '@/utils/format';

const RELATIVE_WEEK_NAMES = ['This week', 'Next week'];

/** Renders nothing until one of the weeks has shifts. */
export function UpcomingWeeks(): ReactNode {
  const { timeZone } = useMembership();
  const { navigate } = useAppNavigation();
  const weeks =
    useApiQuery(weekOverviewEndpoints.listUpcoming, {}).data?.weeks ?? [];
  if (weeks.length === 0) return null;

  const currentWeekStart = getWeekStart(getToday(timeZone));
  return (
    <Section title="Weeks ahead">
      {weeks.map(({ weekStart, draftRotaCount, ...counts }) => (
        <Card
          key={weekStart}
          title={
            RELATIVE_WEEK_NAMES[
              countDaysBetween(currentWeekStart, weekStart) / 7
            ] ?? formatWeek(weekStart)
          }
          badge={
            draftRotaCount > 0
              ? { label: `${draftRotaCount} to publish`, tone: 'warning' }
              : undefined
          }
          onPress={() => navigate('WeekOverview', { weekStart })}
        >
          <FillSummary week={counts} />
        </Card>
      ))}
    </Section>
  );
}
