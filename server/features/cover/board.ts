import {
  COVER_ISSUES,
  type CoverCounts,
  type CoverIssue,
  type CoverQuery,
  type CoverScope,
  type CoverShift,
} from '@rotaloom/core/contract/cover';
import type { Page } from '@rotaloom/core/contract/pagination';
import { listJobAndDescendants } from '@rotaloom/core/rules/jobTree';
import {
  addMilliseconds,
  DAY_MS,
  getLocalDate,
  getWeekStart,
} from '@rotaloom/core/rules/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import {
  assertManagesLocations,
  matchManagedLocation,
} from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { assertRecordsExist } from '../../platform/actions/records';
import { matchAnyId } from '../../platform/database/bulk';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { loadShiftSummaries } from '../booking/shiftSummaries';
import { selectVacancyCount } from '../openShifts/vacancies';
import { loadPricing } from '../pricing/loadPricing';
import { loadFlaggedAssignments, matchIssue } from './issues';

/** Further ahead than this, a draft's vacancies are unfinished planning and would dominate the list. */
const DRAFT_HORIZON_MS = 7 * DAY_MS;

/** A shift that has started stays until it ends, since it can still be filled. */
function selectUpcomingShifts(
  context: MemberContext,
): SelectQueryBuilder<DB, 'shifts', object> {
  const { db, orgId, now } = context;
  // No shift that has yet to end is dated earlier than this, in any zone.
  const earliestDate = getLocalDate(addMilliseconds(now, -2 * DAY_MS), 'UTC');
  const publishedRotaIds = db
    .selectFrom('rotas')
    .select('id')
    .where('orgId', '=', orgId)
    .where('weekStart', '>=', getWeekStart(earliestDate))
    .where('status', '=', 'published');
  return (
    db
      .selectFrom('shifts')
      .where('orgId', '=', orgId)
      .where(matchManagedLocation(context, 'shifts.locationId'))
      .where('cancelled', '=', false)
      // start is the indexed column. Adding 0 to end stops the planner from multiplying
      // two small estimates, after which it would sort every shift for one page.
      .where(sql<boolean>`shifts."end" + interval '0' > ${now}`)
      .where('start', '>', addMilliseconds(now, -DAY_MS))
      .where((eb) =>
        eb.or([
          eb('start', '<', addMilliseconds(now, DRAFT_HORIZON_MS)),
          eb('rotaId', 'in', publishedRotaIds),
        ]),
      )
  );
}

/** Checks access to the ids of the scope, and returns its condition. */
async function buildScopeCondition(
  context: MemberContext,
  { from, to, locationId, jobId }: CoverScope,
): Promise<RawBuilder<boolean>> {
  const conditions = [sql<boolean>`true`];
  if (jobId) {
    await assertRecordsExist(context, 'jobs', [jobId]);
    const { jobTree } = await loadPricing(context);
    conditions.push(
      matchAnyId(
        'shifts.jobId',
        listJobAndDescendants(jobTree, jobId).map((job) => job.id),
      ),
    );
  }
  if (locationId) {
    await assertManagesLocations(context, [locationId]);
    conditions.push(sql`shifts.location_id = ${locationId}`);
  }
  if (from) conditions.push(sql`shifts.date >= ${from}`);
  if (to) conditions.push(sql`shifts.date <= ${to}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

export async function listCoverShifts(
  context: MemberContext,
  { cursor, issue, ...scope }: CoverQuery,
): Promise<Page<CoverShift>> {
  // A dropout implies a vacancy, so the unfiltered list need not test for one.
  const issues = issue
    ? [issue]
    : COVER_ISSUES.filter((kind) => kind !== 'dropout');
  const query = selectUpcomingShifts(context)
    .select(['id', selectVacancyCount().as('vacancyCount')])
    .where(await buildScopeCondition(context, scope))
    .where((eb) => eb.or(issues.map((kind) => matchIssue(context, kind))));
  const page = await fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['shifts.start', 'timestamptz'],
      ['shifts.id', 'uuid'],
    ],
  });
  const shiftIds = page.items.map((shift) => shift.id);
  const [shiftsById, flaggedByShiftId] = await Promise.all([
    loadShiftSummaries(context, shiftIds),
    loadFlaggedAssignments(context, shiftIds),
  ]);
  const items = page.items.flatMap(({ id, vacancyCount }) => {
    // A draft shift can be deleted between the two statements.
    const shift = shiftsById.get(id);
    const flaggedAssignments = flaggedByShiftId.get(id) ?? [];
    return shift ? [{ ...shift, vacancyCount, flaggedAssignments }] : [];
  });
  return { ...page, items };
}

function sumVacancies(): RawBuilder<number> {
  return sql`coalesce(sum(${selectVacancyCount()}), 0)::integer`;
}

export async function countVacancies(context: MemberContext): Promise<number> {
  const { vacancyCount } = await selectUpcomingShifts(context)
    .select(sumVacancies().as('vacancyCount'))
    .executeTakeFirstOrThrow();
  return vacancyCount;
}

export async function countCoverIssues(
  context: MemberContext,
  scope: CoverScope,
): Promise<CoverCounts> {
  const countShifts = (issue: CoverIssue): RawBuilder<number> =>
    sql`count(*) filter (where ${matchIssue(context, issue)})`;
  const { atRisk, ...counts } = await selectUpcomingShifts(context)
    .where(await buildScopeCondition(context, scope))
    .select([
      sumVacancies().as('vacancy'),
      countShifts('dropout').as('dropout'),
      countShifts('overdue').as('overdue'),
      countShifts('at_risk').as('atRisk'),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, at_risk: atRisk };
}
