import type { Timesheet } from '@rotaloom/core/contract/timesheets';
import {
  getSnapshotTerms,
  type AssignmentSnapshot,
  type PayTerms,
} from '@rotaloom/core/rules/payTerms';
import type { PricedWork } from '@rotaloom/core/rules/settlement';
import {
  addDays,
  type DateRange,
  type Instant,
} from '@rotaloom/core/rules/time';
import {
  MATCH_TOLERANCE_MINUTES,
  type TimesheetSource,
  type TimesheetStatus,
} from '@rotaloom/core/rules/timesheets';
import {
  sql,
  type RawBuilder,
  type SelectQueryBuilderWithLeftJoin,
} from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { selectTimeZone } from '../../platform/actions/organisationQuery';
import type { DB } from '../../platform/database/schema.generated';

type PricedFields = 'paidMinutes' | 'pay' | 'lines' | 'charge' | 'margin';

export interface TimesheetRow
  extends
    Omit<Timesheet, PricedFields | 'assignmentId' | 'adjustmentDue'>,
    AssignmentSnapshot {
  jobId: string;
  noShow: boolean;
  payDue: boolean | null;
  chargeRunId: string | null;
}

/** The columns that price a timesheet. */
export type WorkRow = Omit<PricedWork, 'terms'> & AssignmentSnapshot;

export type TimesheetSelect<Row> = SelectQueryBuilderWithLeftJoin<
  DB,
  'assignments' | 'shifts',
  Row,
  'timesheets'
>;

export const WORKED_START = sql<Instant>`coalesce(timesheets.start, assignments.start)`;
// A clock-in can be later than an entered end, so the end is clamped to the start.
export const WORKED_END = sql<Instant>`greatest(coalesce(timesheets."end", assignments."end"), timesheets.start)`;
export const WORKED_BREAK = sql<number>`coalesce(timesheets.break_minutes, assignments.break_minutes)`;
const SOURCE = sql<TimesheetSource>`coalesce(timesheets.source, 'planned')`;

function matchWithinTolerance(
  worked: RawBuilder<Instant>,
  plannedColumn: string,
): RawBuilder<boolean> {
  return sql<boolean>`abs(extract(epoch from date_trunc('minute', ${worked}) - ${sql.ref(plannedColumn)}))
    <= ${sql.lit(MATCH_TOLERANCE_MINUTES * 60)}`;
}

export function buildStatusExpression(
  now: Instant,
): RawBuilder<TimesheetStatus> {
  return sql<TimesheetStatus>`case
    when timesheets.query_text is not null then 'queried'
    when timesheets.approved_at is not null then 'approved'
    when timesheets.clocked_out_at is null and ${WORKED_END} > ${now} then 'in_progress'
    when ${SOURCE} = 'planned' then 'planned'
    when timesheets.clock_ahead then 'differing'
    when ${SOURCE} = 'clocked' and timesheets.clocked_out_at is null then 'differing'
    when ${matchWithinTolerance(WORKED_START, 'assignments.start')}
      and ${matchWithinTolerance(WORKED_END, 'assignments.end')}
      and ${WORKED_BREAK} = assignments.break_minutes then 'matching'
    else 'differing'
  end`;
}

/** Bounds wider than any UTC offset, which let an index on `column` serve a filter by date. */
function matchStartNear(
  column: string,
  { from, to }: DateRange,
): RawBuilder<boolean> {
  return sql`${sql.ref(column)} between ${addDays(from, -1)} and ${addDays(to, 2)}`;
}

/** Shifts dated in `period`. */
export function matchShiftDates(period: DateRange): RawBuilder<boolean> {
  return sql`(shifts.date between ${period.from} and ${period.to} and ${matchStartNear('shifts.start', period)})`;
}

/** Assignments whose shifts are dated in `period`. */
export function matchPeriod(period: DateRange): RawBuilder<boolean> {
  return sql`(${matchShiftDates(period)} and ${matchStartNear('assignments.start', period)})`;
}

export function matchStarted(now: Instant): RawBuilder<boolean> {
  return sql<boolean>`(assignments.start <= ${now} or timesheets.clocked_in_at is not null)`;
}

/** Shifts that have ended with an assignment still `offered`, in a query that is limited to `period`. */
export function matchExpiredOffer(
  { orgId, now }: OrganisationContext,
  period: DateRange,
): RawBuilder<boolean> {
  return sql<boolean>`shifts.id in (
    select shift_id from assignments
    where org_id = ${orgId} and status = 'offered' and ${matchStartNear('start', period)}
      and start < ${now} and "end" <= ${now}
  )`;
}

/** Assignments of every status, joined to their shifts and any recorded times. */
export function joinTimesheets({
  db,
  orgId,
}: OrganisationContext): TimesheetSelect<object> {
  // Every assignment has a shift, hence the cast. PostgreSQL skips a left join that a count does not use.
  return db
    .selectFrom('assignments')
    .leftJoin('shifts', (join) =>
      join
        .on('shifts.orgId', '=', orgId)
        .onRef('shifts.id', '=', 'assignments.shiftId'),
    )
    .leftJoin('timesheets', (join) =>
      join
        .on('timesheets.orgId', '=', orgId)
        .onRef('timesheets.id', '=', 'assignments.id'),
    )
    .where('assignments.orgId', '=', orgId) as TimesheetSelect<object>;
}

/** Assignments of every status as timesheets. Names are subqueries, so only returned rows pay for them. */
export function selectTimesheetRows(
  context: OrganisationContext,
): TimesheetSelect<TimesheetRow> {
  const { orgId, organisation, now } = context;
  const ownLocation = sql`from locations where org_id = ${orgId} and id = shifts.location_id`;
  return joinTimesheets(context).select([
    'assignments.id',
    'assignments.shiftId',
    'assignments.memberId',
    'assignments.weekStart',
    'assignments.start as plannedStart',
    'assignments.end as plannedEnd',
    'assignments.breakMinutes as plannedBreakMinutes',
    'assignments.rateSnapshot',
    'assignments.unitSnapshot',
    'assignments.pricingSnapshot',
    'assignments.noShow',
    'shifts.date',
    'shifts.jobId',
    'shifts.locationId',
    'timesheets.clockedInAt',
    'timesheets.clockedOutAt',
    'timesheets.queryText',
    'timesheets.managerNote',
    'timesheets.approvedAt',
    'timesheets.payRunId',
    'timesheets.payDue',
    'timesheets.chargeRunId',
    WORKED_START.as('start'),
    WORKED_END.as('end'),
    WORKED_BREAK.as('breakMinutes'),
    SOURCE.as('source'),
    buildStatusExpression(now).as('status'),
    sql<boolean>`timesheets.clock_delayed is true`.as('clockDelayed'),
    sql<boolean>`timesheets.clock_ahead is true`.as('clockAhead'),
    sql<string>`(select display_name from members where org_id = ${orgId} and id = assignments.member_id)`.as(
      'displayName',
    ),
    sql<string>`(select name from jobs where org_id = ${orgId} and id = shifts.job_id)`.as(
      'jobName',
    ),
    sql<string>`(select name ${ownLocation})`.as('locationName'),
    sql<string>`(select ${selectTimeZone(organisation)} ${ownLocation})`.as(
      'timeZone',
    ),
  ]);
}

export function selectAcceptedRows(
  context: OrganisationContext,
): TimesheetSelect<TimesheetRow> {
  return selectTimesheetRows(context).where(
    'assignments.status',
    '=',
    'accepted',
  );
}

/** A check constraint guarantees that an accepted assignment has a snapshot. */
export function getAcceptedTerms(snapshot: AssignmentSnapshot): PayTerms {
  const terms = getSnapshotTerms(snapshot);
  if (!terms)
    throw new Error(
      'Accepted assignment has a null rateSnapshot or unitSnapshot',
    );
  return terms;
}

export function toPricedWork(row: WorkRow): PricedWork {
  const { id, memberId, weekStart, start, end, breakMinutes } = row;
  const terms = getAcceptedTerms(row);
  return { id, memberId, weekStart, start, end, breakMinutes, terms };
}
