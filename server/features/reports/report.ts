import { groupByKey } from '@rotaloom/core/collections';
import type {
  Report,
  ReportQuery,
  ReportRow,
} from '@rotaloom/core/contract/reports';
import { compareMoney } from '@rotaloom/core/rules/money';
import { addDays, getWeekStart } from '@rotaloom/core/rules/time';
import { describeDate } from '@rotaloom/core/text/messageFormat';
import type { MemberContext } from '../../platform/actions/context';
import { buildLocationFilter } from '../timesheets/queries';
import {
  loadHeadcountCells,
  loadWorkCells,
  sumFigures,
  type ReportCell,
} from './cells';

async function loadNames(
  { db, orgId }: MemberContext,
  table: 'clients' | 'jobs',
): Promise<Map<string | null, string>> {
  const rows = await db
    .selectFrom(table)
    .select(['id', 'name'])
    .where('orgId', '=', orgId)
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** Every week of the period, including empty ones, oldest first. */
function listWeekRows(
  cells: readonly ReportCell[],
  { from, to }: ReportQuery,
): ReportRow[] {
  const cellsByWeek = groupByKey(cells, (cell) => cell.weekStart);
  const rows: ReportRow[] = [];
  for (let key = getWeekStart(from); key <= to; key = addDays(key, 7))
    rows.push({
      key,
      name: describeDate(key),
      ...sumFigures(cellsByWeek.get(key) ?? []),
    });
  return rows;
}

/** Highest cost first. */
function listNamedRows(
  cells: readonly ReportCell[],
  dimension: 'clientId' | 'jobId',
  names: ReadonlyMap<string | null, string>,
): ReportRow[] {
  return [...groupByKey(cells, (cell) => cell[dimension])]
    .map(([key, group]) => ({
      key,
      name: names.get(key) ?? 'No client',
      ...sumFigures(group),
    }))
    .sort((first, second) => compareMoney(second.cost, first.cost));
}

export async function getReport(
  context: MemberContext,
  query: ReportQuery,
): Promise<Report> {
  const locationFilter = await buildLocationFilter(context, query.locationId);
  const cells = [
    ...(await loadHeadcountCells(context, query, locationFilter)),
    ...(await loadWorkCells(context, query, locationFilter)),
  ];
  return {
    totals: sumFigures(cells),
    byWeek: listWeekRows(cells, query),
    byClient: listNamedRows(
      cells,
      'clientId',
      await loadNames(context, 'clients'),
    ),
    byJob: listNamedRows(cells, 'jobId', await loadNames(context, 'jobs')),
  };
}
