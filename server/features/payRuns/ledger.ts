import {
  groupByKey,
  indexById,
  removeDuplicates,
} from '@rotaloom/core/collections';
import {
  listChargeLines,
  listDueLines,
  listPayLines,
  type DueLine,
  type RunKind,
} from '@rotaloom/core/rules/settlement';
import type { DateRange, PlainDate } from '@rotaloom/core/rules/time';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  joinTimesheets,
  matchPeriod,
  selectTimesheetRows,
  toPricedWork,
  type TimesheetRow,
} from '../timesheets/rows';
import { SETTLEMENT_COLUMNS } from '../timesheets/writes';

export interface WeekSettlement {
  weekStart: PlainDate;
  /** The timesheets that the lines are about, with the rest of their workers' settled week. */
  rowsById: Map<string, TimesheetRow>;
  lines: DueLine[];
}

interface DueTimesheet {
  id: string;
  memberId: string;
  weekStart: PlainDate;
}

export const HAS_CHARGE_RATE = sql<boolean>`(assignments.pricing_snapshot ->> 'charge' is not null)`;

/** The lines that earlier runs hold for `memberIds`, in the weeks that start in `weekStarts`. */
export function loadSettledLines(
  { db, orgId }: OrganisationContext,
  kind: RunKind,
  memberIds: readonly string[],
  weekStarts: readonly PlainDate[],
): Promise<DueLine[]> {
  return db
    .selectFrom('runLines')
    .select([
      'timesheetId',
      'accountId',
      'kind',
      'adjustment',
      'description',
      'rate',
      'multiplier',
      'minutes',
      'amount',
    ])
    .where('orgId', '=', orgId)
    .where('runKind', '=', kind)
    .where(sql<boolean>`week_start = any(${weekStarts}::date[])`)
    .where(matchAnyId('memberId', memberIds))
    .where('timesheetId', 'is not', null)
    .orderBy('sequence')
    .$narrowType<{ timesheetId: NotNull }>()
    .execute();
}

/** Approved hours that a run of `kind` would take and none has. */
export function matchUnsettled(kind: RunKind): RawBuilder<boolean> {
  return sql<boolean>`(assignments.status = 'accepted' and timesheets.approved_at is not null
    and ${sql.ref(SETTLEMENT_COLUMNS[kind].runId)} is null
    and ${kind === 'charge' ? HAS_CHARGE_RATE : sql.lit(true)})`;
}

/** New approved hours in `period`, and from any date, settled ones since corrected or marked as no-shows. */
function findDueTimesheets(
  context: OrganisationContext,
  kind: RunKind,
  period: DateRange,
): Promise<DueTimesheet[]> {
  const { runId, due } = SETTLEMENT_COLUMNS[kind];
  const timesheets = joinTimesheets(context).select([
    'assignments.id',
    'assignments.memberId',
    'assignments.weekStart',
  ]);
  const settled = timesheets.where(runId, 'is not', null);
  return timesheets
    .where(matchPeriod(period))
    .where(matchUnsettled(kind))
    .union(settled.where(sql.ref<boolean>(due)))
    .union(settled.where(sql.ref<boolean>('noShow')))
    .orderBy('weekStart')
    .execute();
}

/** What a run of `period` owes, oldest week first. One week is in memory at a time. */
export async function* generateSettlements(
  context: OrganisationContext,
  kind: RunKind,
  period: DateRange,
): AsyncGenerator<WeekSettlement> {
  const dueTimesheets = await findDueTimesheets(context, kind, period);
  const listLines = kind === 'pay' ? listPayLines : listChargeLines;

  for (const [weekStart, due] of groupByKey(
    dueTimesheets,
    (row) => row.weekStart,
  )) {
    const memberIds = removeDuplicates(due.map((row) => row.memberId));
    const isDue = matchAnyId(
      'assignments.id',
      due.map((row) => row.id),
    );
    const rows = await selectTimesheetRows(context)
      .where('assignments.weekStart', '=', weekStart)
      .where(matchAnyId('assignments.memberId', memberIds))
      .where((eb) =>
        eb(SETTLEMENT_COLUMNS[kind].runId, 'is not', null).or(isDue),
      )
      .orderBy('assignments.start')
      .orderBy('assignments.id')
      .execute();
    const expected = listLines(
      rows.filter((row) => !row.noShow).map(toPricedWork),
    );
    const settled = await loadSettledLines(context, kind, memberIds, [
      weekStart,
    ]);
    yield {
      weekStart,
      rowsById: indexById(rows),
      lines: listDueLines(expected, settled),
    };
  }
}
