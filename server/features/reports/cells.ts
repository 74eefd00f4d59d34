import { sumBy } from '@rotaloom/core/collections';
import type {
  ReportFigures,
  ReportQuery,
} from '@rotaloom/core/contract/reports';
import { getPaidMinutes } from '@rotaloom/core/rules/pricing';
import { calculateCosting, sumCostings } from '@rotaloom/core/rules/shiftCost';
import {
  getWeekStart,
  toInstant,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { selectShiftSummaries } from '../booking/shiftSummaries';
import {
  getAcceptedTerms,
  joinTimesheets,
  matchPeriod,
  WORKED_BREAK,
  WORKED_END,
  WORKED_START,
} from '../timesheets/rows';

const STREAM_CHUNK_SIZE = 200;

/** The figures of one week, client and job. */
export interface ReportCell extends ReportFigures {
  weekStart: PlainDate;
  clientId: string | null;
  jobId: string;
}

type PeriodTuple = [
  startEpochMs: number,
  endEpochMs: number,
  breakMinutes: number,
];

export async function loadHeadcountCells(
  context: MemberContext,
  { from, to }: ReportQuery,
  locationFilter: RawBuilder<boolean>,
): Promise<ReportCell[]> {
  const dimensions = [
    'shifts.weekStart',
    'shifts.jobId',
    'locations.clientId',
  ] as const;
  const rows = await selectShiftSummaries(context)
    .clearSelect()
    .select([...dimensions, sql<number>`sum(shifts.headcount)`.as('headcount')])
    .where('rotas.status', '=', 'published')
    .where(
      sql<boolean>`rotas.week_start between ${getWeekStart(from)} and ${to}`,
    )
    .where(sql<boolean>`shifts.date between ${from} and ${to}`)
    .where('shifts.cancelled', '=', false)
    .where(locationFilter)
    .groupBy(dimensions)
    .execute();
  return rows.map((row) => ({ ...sumFigures([]), ...row }));
}

/** Assignments are grouped by snapshot, so each distinct snapshot is sent and parsed once per cell. */
export async function loadWorkCells(
  context: MemberContext,
  query: ReportQuery,
  locationFilter: RawBuilder<boolean>,
): Promise<ReportCell[]> {
  const dimensions = [
    'shifts.weekStart',
    'shifts.jobId',
    'locations.clientId',
    'rateSnapshot',
    'unitSnapshot',
    'pricingSnapshot',
  ] as const;
  const periodTuples = sql<PeriodTuple[]>`json_agg(json_build_array(
    date_part('epoch', ${WORKED_START}) * 1000, date_part('epoch', ${WORKED_END}) * 1000, ${WORKED_BREAK}
  ))`;
  const groups = joinTimesheets(context)
    .innerJoin('locations', (join) =>
      join
        .on('locations.orgId', '=', context.orgId)
        .onRef('locations.id', '=', 'shifts.locationId'),
    )
    .select([...dimensions, periodTuples.as('periodTuples')])
    .where('assignments.status', '=', 'accepted')
    .where(matchPeriod(query))
    .where(locationFilter)
    .groupBy(dimensions)
    .stream(STREAM_CHUNK_SIZE);

  const cells: ReportCell[] = [];
  for await (const group of groups) {
    const terms = getAcceptedTerms(group);
    const periods = group.periodTuples.map(([start, end, breakMinutes]) => ({
      start: toInstant(start),
      end: toInstant(end),
      breakMinutes,
    }));
    cells.push({
      weekStart: group.weekStart,
      jobId: group.jobId,
      clientId: terms.charge?.clientId ?? group.clientId,
      headcount: 0,
      filledCount: periods.length,
      paidMinutes: sumBy(periods, getPaidMinutes),
      ...sumCostings(periods.map((period) => calculateCosting(terms, period))),
    });
  }
  return cells;
}

export function sumFigures(cells: readonly ReportFigures[]): ReportFigures {
  return {
    headcount: sumBy(cells, (cell) => cell.headcount),
    filledCount: sumBy(cells, (cell) => cell.filledCount),
    paidMinutes: sumBy(cells, (cell) => cell.paidMinutes),
    ...sumCostings(cells),
  };
}
