import type { Page } from '@rotaloom/core/contract/pagination';
import type {
  FillCounts,
  LocationWeek,
  UpcomingWeek,
  WeekScope,
} from '@rotaloom/core/contract/weekOverview';
import {
  addDays,
  getWeekStart,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { matchManagedLocation } from '../../platform/actions/authorisation';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';

const UPCOMING_WEEK_COUNT = 3;

const EMPTY_WEEK = {
  status: null,
  headcount: 0,
  draftCount: 0,
  offeredCount: 0,
  acceptedCount: 0,
  upcomingVacancyCount: 0,
};

/** Leaves out archived locations. */
export function selectManagedLocations(
  context: MemberContext,
): SelectQueryBuilder<DB, 'locations', { id: string; name: string }> {
  return context.db
    .selectFrom('locations')
    .select(['id', 'name'])
    .where('orgId', '=', context.orgId)
    .where('archived', '=', false)
    .where(matchManagedLocation(context, 'id'));
}

/** Leaves out rotas that have no uncancelled shift. */
export function selectRotasWithShifts(
  { db, orgId }: MemberContext,
  { weekStart, locationIds }: WeekScope,
): SelectQueryBuilder<DB, 'rotas', { id: string; locationId: string }> {
  return db
    .selectFrom('rotas')
    .select(['id', 'locationId'])
    .where('orgId', '=', orgId)
    .where('weekStart', '=', weekStart)
    .where(matchAnyId('locationId', locationIds))
    .where(
      sql<boolean>`exists (select from shifts where org_id = ${orgId} and rota_id = rotas.id and not cancelled)`,
    );
}

/** A lateral table expression with a row for each uncancelled shift. Needs `rotas` in the query. */
function selectShiftCounts(): RawBuilder<object> {
  return sql`(
    select headcount, start, drafts, offered, accepted
    from shifts, lateral (
      select count(*) filter (where status = 'draft') as drafts,
        count(*) filter (where status = 'offered') as offered,
        count(*) filter (where status = 'accepted') as accepted
      from assignments where org_id = shifts.org_id and shift_id = shifts.id
    ) as assignment_counts
    where org_id = rotas.org_id and rota_id = rotas.id and not cancelled
  )`;
}

/** An aggregate query, for the caller to filter and group by columns of `rotas`. */
function selectFillCounts({
  db,
  orgId,
  now,
}: MemberContext): SelectQueryBuilder<
  DB & { counts: object },
  'rotas' | 'counts',
  FillCounts
> {
  return db
    .selectFrom('rotas')
    .crossJoinLateral(selectShiftCounts().as('counts'))
    .select([
      sql<number>`sum(headcount)`.as('headcount'),
      sql<number>`sum(drafts)::integer`.as('draftCount'),
      sql<number>`sum(offered)::integer`.as('offeredCount'),
      sql<number>`sum(accepted)::integer`.as('acceptedCount'),
      sql<number>`sum(case when start > ${now} then headcount - drafts - offered - accepted else 0 end)::integer`.as(
        'upcomingVacancyCount',
      ),
    ])
    .where('orgId', '=', orgId);
}

export function listUpcomingWeeks(
  context: MemberContext,
): Promise<UpcomingWeek[]> {
  const firstWeekStart = getWeekStart(getOrganisationDate(context));
  return selectFillCounts(context)
    .select([
      'weekStart',
      sql<number>`count(distinct id) filter (where status = 'draft')`.as(
        'draftRotaCount',
      ),
    ])
    .where('weekStart', '>=', firstWeekStart)
    .where('weekStart', '<', addDays(firstWeekStart, 7 * UPCOMING_WEEK_COUNT))
    .where(
      'locationId',
      'in',
      selectManagedLocations(context).clearSelect().select('id'),
    )
    .groupBy('weekStart')
    .orderBy('weekStart')
    .execute();
}

export async function listCopyableLocationIds(
  context: MemberContext,
  { weekStart, locationIds }: WeekScope,
): Promise<string[]> {
  const rotas = await selectRotasWithShifts(context, {
    weekStart: addDays(weekStart, -7),
    locationIds,
  }).execute();
  return rotas.map((rota) => rota.locationId);
}

export async function listLocationWeeks(
  context: MemberContext,
  { weekStart, cursor }: { weekStart: PlainDate; cursor?: string },
): Promise<Page<LocationWeek>> {
  const page = await fetchPage(context.db, selectManagedLocations(context), {
    cursor,
    sortKeys: [
      ['name', 'text'],
      ['id', 'uuid'],
    ],
  });
  const scope = {
    weekStart,
    locationIds: page.items.map((location) => location.id),
  };
  const [rotas, copyableIds] = await Promise.all([
    selectFillCounts(context)
      .select(['locationId', 'status'])
      .where('weekStart', '=', weekStart)
      .where(matchAnyId('locationId', scope.locationIds))
      .groupBy(['locationId', 'status'])
      .execute(),
    listCopyableLocationIds(context, scope),
  ]);
  return {
    ...page,
    items: page.items.map(({ id, name }) => ({
      ...(rotas.find((rota) => rota.locationId === id) ?? EMPTY_WEEK),
      locationId: id,
      locationName: name,
      hasPreviousShifts: copyableIds.includes(id),
    })),
  };
}
