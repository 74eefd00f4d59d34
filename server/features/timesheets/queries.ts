import { sumBy } from '@rotaloom/core/collections';
import type { Page } from '@rotaloom/core/contract/pagination';
import type {
  Timesheet,
  TimesheetQuery,
  TimesheetTotals,
  WeekScope,
} from '@rotaloom/core/contract/timesheets';
import { canManageLocation } from '@rotaloom/core/rules/permissions';
import { priceWork } from '@rotaloom/core/rules/pricing';
import { calculateCosting } from '@rotaloom/core/rules/shiftCost';
import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import {
  assertManagesLocation,
  assertManagesLocations,
  matchManagedLocation,
} from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import { matchSearchText } from '../../platform/database/search';
import { NotFoundError } from '../../platform/errors';
import {
  PLANNED_PAID_MINUTES,
  selectPaidMinutes,
} from '../pricing/paidMinutes';
import {
  buildStatusExpression,
  getAcceptedTerms,
  joinTimesheets,
  matchStarted,
  selectAcceptedRows,
  selectTimesheetRows,
  WORKED_BREAK,
  WORKED_END,
  WORKED_START,
  type TimesheetRow,
  type TimesheetSelect,
} from './rows';

function toTimesheet({ actor }: MemberContext, row: TimesheetRow): Timesheet {
  const terms = getAcceptedTerms(row);
  const { lines, paidMinutes, total } = priceWork(terms, row);
  const timesheet = {
    ...row,
    assignmentId: row.id,
    adjustmentDue: row.payRunId !== null && row.payDue === true,
    lines,
    paidMinutes,
    pay: total,
  };
  // A Manager who works at a location that they do not manage is a worker there.
  if (!canManageLocation(actor, row.locationId)) return timesheet;
  const { charge, margin } = calculateCosting(terms, row);
  return { ...timesheet, charge, margin };
}

/** Matches `locationId`, which the actor must manage, or else every managed location. */
export async function buildLocationFilter(
  context: MemberContext,
  locationId: string | null | undefined,
  column = 'shifts.locationId',
): Promise<RawBuilder<boolean>> {
  if (!locationId) return matchManagedLocation(context, column);
  await assertManagesLocations(context, [locationId]);
  return sql<boolean>`${sql.ref(column)} = ${locationId}`;
}

/** The started or clocked-in timesheets of a week: a worker's own, or those of the managed locations. */
export async function buildWeekFilter(
  context: MemberContext,
  { weekStart, locationId }: WeekScope,
): Promise<RawBuilder<boolean>> {
  const { orgId, actor, now } = context;
  const conditions = [
    sql`assignments.status = 'accepted' and assignments.week_start = ${weekStart}`,
    matchStarted(now),
  ];
  if (locationId || actor.role === 'manager') {
    // Starting from the rotas keeps the cost independent of the other locations.
    const isInScope = await buildLocationFilter(
      context,
      locationId,
      'rotas.locationId',
    );
    conditions.push(sql`shifts.rota_id in (
      select id from rotas where org_id = ${orgId} and week_start = ${weekStart} and ${isInScope}
    )`);
  }
  if (actor.role === 'worker')
    conditions.push(sql`assignments.member_id = ${actor.id}`);
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}

async function fetchTimesheetPage(
  context: MemberContext,
  query: TimesheetSelect<TimesheetRow>,
  cursor: string | undefined,
): Promise<Page<Timesheet>> {
  const page = await fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['assignments.start', 'timestamptz'],
      ['assignments.id', 'uuid'],
    ],
  });
  return { ...page, items: page.items.map((row) => toTimesheet(context, row)) };
}

export async function listTimesheets(
  context: MemberContext,
  { status, q, cursor, ...scope }: TimesheetQuery,
): Promise<Page<Timesheet>> {
  const { db, orgId, now } = context;
  let query = selectTimesheetRows(context).where(
    await buildWeekFilter(context, scope),
  );
  if (status) query = query.where(buildStatusExpression(now), '=', status);
  if (q) {
    const memberIds = db
      .selectFrom('members')
      .select('id')
      .where('orgId', '=', orgId)
      .where(matchSearchText(['displayName'], q));
    query = query.where('assignments.memberId', 'in', memberIds);
  }
  return fetchTimesheetPage(context, query, cursor);
}

export function listCurrentTimesheets(
  context: MemberContext,
  cursor: string | undefined,
): Promise<Page<Timesheet>> {
  // A clock-in can be a day after the start, and its clock-out a day after that.
  const earliestStart = addMilliseconds(context.now, -2 * DAY_MS);
  const query = selectAcceptedRows(context)
    .where('assignments.memberId', '=', context.actor.id)
    .where('assignments.start', '>', earliestStart);
  return fetchTimesheetPage(context, query, cursor);
}

export async function getTimesheetTotals(
  context: MemberContext,
  scope: WeekScope,
): Promise<TimesheetTotals> {
  const rows = await joinTimesheets(context)
    .select([
      buildStatusExpression(context.now).as('timesheetStatus'),
      sql<number>`count(*)`.as('count'),
      sql<number>`sum(${selectPaidMinutes(WORKED_START, WORKED_END, WORKED_BREAK)})`.as(
        'paidMinutes',
      ),
      sql<number>`sum(${PLANNED_PAID_MINUTES})`.as('plannedMinutes'),
    ])
    .where(await buildWeekFilter(context, scope))
    .groupBy('timesheetStatus')
    .execute();
  return {
    plannedMinutes: sumBy(rows, (row) => row.plannedMinutes),
    paidMinutes: sumBy(rows, (row) => row.paidMinutes),
    statuses: rows.map((row) => ({
      status: row.timesheetStatus,
      count: row.count,
    })),
  };
}

/** The actor's own timesheet, or one at a location that they manage. */
export async function getVisibleRow(
  context: MemberContext,
  id: string,
): Promise<TimesheetRow> {
  const row = await selectAcceptedRows(context)
    .where('assignments.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('timesheet'));
  if (row.memberId !== context.actor.id)
    assertManagesLocation(context, row.locationId);
  return row;
}

export async function getTimesheet(
  context: MemberContext,
  id: string,
): Promise<Timesheet> {
  return toTimesheet(context, await getVisibleRow(context, id));
}
