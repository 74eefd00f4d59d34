import type { RunPreview } from '@rotaloom/core/contract/payRuns';
import type { DueLine, RunKind } from '@rotaloom/core/rules/settlement';
import type { DateRange, PlainDate } from '@rotaloom/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import type { TimesheetRow, WorkRow } from '../timesheets/rows';
import { SETTLEMENT_COLUMNS } from '../timesheets/writes';

export interface LedgerRow
  extends
    WorkRow,
    Pick<
      TimesheetRow,
      'noShow' | 'date' | 'displayName' | 'locationName' | 'jobName'
    > {
  settledLines: DueLine[] | null;
}

/** The lines that earlier runs hold for a row of `assignments`, or null for none. */
export function selectSettledLines(
  orgId: string,
  kind: RunKind,
): RawBuilder<DueLine[] | null> {
  // Numerics are cast to text, because JSON would turn them into floats.
  return sql`(
    select json_agg(lines) from (
      select timesheet_id as "timesheetId", account_id as "accountId", kind, adjustment, description,
        rate::text, multiplier::text, minutes, amount::text
      from run_lines
      where member_id = assignments.member_id and week_start = assignments.week_start
        and timesheet_id = assignments.id and org_id = ${orgId} and run_kind = ${kind}
      order by sequence
    ) lines
  )`;
}

function selectNoShowIds(orgId: string): RawBuilder<string> {
  return sql`(select id from assignments where org_id = ${orgId} and no_show)`;
}

/** Approved timesheets that no run of `kind` has taken, no-shows included. Each kind has a partial index. */
function matchUnsettled(kind: RunKind): RawBuilder<boolean> {
  return kind === 'pay'
    ? sql`approved_at is not null and pay_run_id is null`
    : sql`approved_at is not null and charge_run_id is null and has_charge_rate`;
}

/**
 * New approved hours in `period`, and from any date, settled ones since corrected or marked as
 * no-shows. For pay, each worker's week is contiguous and includes its settled timesheets.
 */
export function selectLedgerRows(
  orgId: string,
  kind: RunKind,
  { from, to }: DateRange,
): RawBuilder<LedgerRow> {
  const isSettled = sql`${sql.ref(SETTLEMENT_COLUMNS[kind].runId)} is not null`;
  const isDue = sql.ref(SETTLEMENT_COLUMNS[kind].due);
  // Each OFFSET 0 forces a look-up by key. With plain joins the planner reads the organisation's whole history.
  const timesheets = sql`
    select assignments.*, id, start, "end", break_minutes, ${isSettled} as is_settled
    from timesheets
    cross join lateral (
      select shift_id, member_id, week_start, no_show, rate_snapshot, unit_snapshot, pricing_snapshot
      from assignments where org_id = ${orgId} and id = timesheets.id
      offset 0
    ) assignments
    where org_id = ${orgId}`;
  const restOfWeeks = sql`
    union all ${timesheets} and ${isSettled} and not ${isDue} and not no_show and id = any (array(
      select timesheet_id from (select distinct member_id, week_start from due) weeks
      cross join lateral (
        select timesheet_id from run_lines
        where member_id = weeks.member_id and week_start = weeks.week_start and run_kind = ${kind}
        offset 0
      ) lines
    ))`;
  return sql`
    with due as (
      ${timesheets} and ${matchUnsettled(kind)} and shift_date between ${from} and ${to} and not no_show
      union all ${timesheets} and ${isSettled} and ${isDue} and not no_show
      union all ${timesheets} and ${isSettled} and id = any (array${selectNoShowIds(orgId)})
    )
    select assignments.*, shifts.date, display_name, locations.name as location_name, jobs.name as job_name,
      case when is_settled then ${selectSettledLines(orgId, kind)} end as settled_lines
    from (select * from due ${kind === 'pay' ? restOfWeeks : sql``}) assignments
    join members on members.org_id = ${orgId} and members.id = member_id
    cross join lateral (
      select date, start, location_id, job_id from shifts where org_id = ${orgId} and id = shift_id offset 0
    ) shifts
    join locations on locations.org_id = ${orgId} and locations.id = location_id
    join jobs on jobs.org_id = ${orgId} and jobs.id = job_id
    order by assignments.week_start, ${kind === 'pay' ? sql`member_id,` : sql``} shifts.start, assignments.id`;
}

/** The approved hours before `period` that a run of `kind` would take. */
export function getBacklog(
  { db, orgId }: OrganisationContext,
  kind: RunKind,
  period: DateRange,
): Promise<RunPreview['backlog']> {
  return db
    .selectFrom('timesheets')
    .select([
      sql<number>`count(*)`.as('count'),
      sql<PlainDate | null>`min(shift_date)`.as('from'),
    ])
    .where('orgId', '=', orgId)
    .where(matchUnsettled(kind))
    .where('shiftDate', '<', period.from)
    .where('id', 'not in', selectNoShowIds(orgId))
    .executeTakeFirstOrThrow();
}
