import { groupByKey, removeDuplicates } from '@rotaloom/core/collections';
import type {
  EarningsEntry,
  EarningsWeek,
} from '@rotaloom/core/contract/earnings';
import { sumMoney, ZERO_MONEY, type Money } from '@rotaloom/core/rules/money';
import { sumLines } from '@rotaloom/core/rules/pricing';
import { listDueLines, listPayLines } from '@rotaloom/core/rules/settlement';
import {
  getWeekStart,
  type DateRange,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { matchMemberWeeks } from '../eligibility/workload';
import {
  matchStarted,
  selectTimesheetRows,
  toPricedWork,
  type TimesheetRow,
} from '../timesheets/rows';
import { selectSettledLines } from './ledgerRows';

async function loadHolidayPay(
  { db, orgId, actor }: MemberContext,
  weekStarts: readonly PlainDate[],
): Promise<Map<PlainDate, Money>> {
  const rows = await db
    .selectFrom('runLines')
    .select(['weekStart', sql<Money>`sum(amount)`.as('amount')])
    .where('orgId', '=', orgId)
    .where('runKind', '=', 'pay')
    .where(sql<boolean>`week_start = any(${weekStarts}::date[])`)
    .where('memberId', '=', actor.id)
    .where('kind', '=', 'holiday')
    .groupBy('weekStart')
    .execute();
  return new Map(rows.map((row) => [row.weekStart, row.amount]));
}

function getEntryStatus(row: TimesheetRow): EarningsEntry['status'] {
  if (row.noShow) return 'no_show';
  if (row.approvedAt === null) return 'pending';
  return row.payDue ? 'approved' : 'paid';
}

/** The actor's lines in past runs, plus the lines that their remaining hours would add. */
export async function getEarnings(
  context: MemberContext,
  { from, to }: DateRange,
): Promise<{ weeks: EarningsWeek[] }> {
  const { orgId, actor, now } = context;

  const rows = await selectTimesheetRows(context)
    .select(selectSettledLines(orgId, 'pay').as('settledLines'))
    .where('assignments.memberId', '=', actor.id)
    .where(
      sql<boolean>`(assignments.status = 'accepted' or assignments.no_show)`,
    )
    .where(matchMemberWeeks(getWeekStart(from), getWeekStart(to)))
    .where(matchStarted(now))
    .orderBy('assignments.start', 'desc')
    .execute();
  const weekStarts = removeDuplicates(rows.map((row) => row.weekStart));
  const settled = rows.flatMap((row) => row.settledLines ?? []);
  const holidayPayByWeek = await loadHolidayPay(context, weekStarts);

  const expected = listPayLines(
    rows.filter((row) => !row.noShow).map(toPricedWork),
  );
  const linesById = groupByKey(
    [...settled, ...listDueLines(expected, settled)],
    (line) => line.timesheetId,
  );
  const listedRows = rows.filter((row) => !row.noShow || linesById.has(row.id));

  const weeks = [...groupByKey(listedRows, (row) => row.weekStart)].map(
    ([weekStart, weekRows]) => {
      const entries = weekRows.map((row) => {
        const lines = linesById.get(row.id) ?? [];
        const { total } = sumLines(lines);
        return {
          ...row,
          timesheetId: row.id,
          status: getEntryStatus(row),
          lines,
          total,
        };
      });
      const { paidMinutes, total } = sumLines(
        entries.flatMap((entry) => entry.lines),
      );
      const holidayPay = holidayPayByWeek.get(weekStart) ?? ZERO_MONEY;
      return {
        weekStart,
        paidMinutes,
        gross: sumMoney([total, holidayPay]),
        holidayPay,
        entries,
      };
    },
  );
  return { weeks };
}
