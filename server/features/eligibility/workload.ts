import { groupByKey } from '@rotaloom/core/collections';
import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import { addDays, type PlainDate } from '@rotaloom/core/rules/time';
import {
  AVERAGING_WEEK_COUNT,
  getWeekIndex,
  type WeekTotal,
} from '@rotaloom/core/rules/workingTime';
import { sql, type RawBuilder } from 'kysely';
import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import type { SqlValue } from '../../platform/database/preparedQuery';
import { PLANNED_PAID_MINUTES } from '../pricing/paidMinutes';

/** The assignments of these weeks, in a query that also filters by member. */
export function matchMemberWeeks(
  firstWeekStart: SqlValue<PlainDate>,
  lastWeekStart: SqlValue<PlainDate>,
): RawBuilder<boolean> {
  // The bounds on start serve the index by member. `+ 0` rules out the index by week, which reads everyone.
  return sql`(assignments.start >= (${firstWeekStart}::date - 1)::timestamptz
    and assignments.start < (${lastWeekStart}::date + 8)::timestamptz
    and assignments.week_start + 0 between ${firstWeekStart} and ${lastWeekStart})`;
}

/** By member id, the work in the weeks on either side that are averaged with the week of `weekStart`. */
export async function loadWeekTotals(
  { db, orgId }: QueryContext,
  memberIds: readonly string[],
  weekStart: PlainDate,
): Promise<Map<string, WeekTotal[]>> {
  const radiusDays = 7 * (AVERAGING_WEEK_COUNT - 1);
  const rows = await db
    .selectFrom('assignments')
    .select([
      'memberId',
      'weekStart',
      sql<number>`sum(${PLANNED_PAID_MINUTES})`.as('paidMinutes'),
    ])
    .where('orgId', '=', orgId)
    .where(matchAnyId('memberId', memberIds))
    .where(
      matchMemberWeeks(
        addDays(weekStart, -radiusDays),
        addDays(weekStart, radiusDays),
      ),
    )
    .where('weekStart', '<>', weekStart)
    .where('status', 'in', ACTIVE_ASSIGNMENT_STATUSES)
    .groupBy(['memberId', 'weekStart'])
    .execute();
  return groupByKey(
    rows.map((row) => ({
      memberId: row.memberId,
      weekIndex: getWeekIndex(row.weekStart),
      paidMinutes: row.paidMinutes,
    })),
    (total) => total.memberId,
  );
}
