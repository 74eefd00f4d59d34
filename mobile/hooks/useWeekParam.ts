import { weekStartSchema } from '@rotaloom/core/contract/rotas';
import { getWeekStart, type PlainDate } from '@rotaloom/core/rules/time';
import { useMembership } from '@/contexts/MembershipContext';
import { getToday } from '@/utils/format';

/** A link can hold any text, so anything but a Monday falls back to the current week. */
export function useWeekParam(weekStart: string | undefined): PlainDate {
  const { timeZone } = useMembership();
  return (
    weekStartSchema.safeParse(weekStart).data ??
    getWeekStart(getToday(timeZone))
  );
}
