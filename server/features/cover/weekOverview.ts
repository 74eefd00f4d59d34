import type { Page } from '@rotaloom/core/contract/pagination';
import type {
  LocationWeek,
  WeekCopyResult,
  WeekPublishResult,
  WeekScope,
} from '@rotaloom/core/contract/weekOverview';
import { addDays, type PlainDate } from '@rotaloom/core/rules/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import {
  assertManagesLocation,
  matchManagedLocation,
} from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { assertRecordsExist } from '../../platform/actions/records';
import { lockStructureShared } from '../../platform/actions/structureLock';
import { matchAnyId } from '../../platform/database/bulk';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { ensureRotas } from '../rotas/createRotas';
import { copyLastWeek } from '../rotas/fillSources';
import { publishRotas } from '../rotas/publishRotas';

type RotaTotals = Omit<
  LocationWeek,
  'locationId' | 'locationName' | 'hasPreviousShifts'
>;

const MISSING_ROTA_TOTALS: RotaTotals = {
  status: null,
  headcount: 0,
  draftCount: 0,
  offeredCount: 0,
  acceptedCount: 0,
};

export async function assertManagesLocations(
  context: MemberContext,
  locationIds: readonly string[],
): Promise<void> {
  await assertRecordsExist(context, 'locations', locationIds);
  for (const locationId of locationIds)
    assertManagesLocation(context, locationId);
}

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
function selectRotasWithShifts(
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

/** A lateral table expression of one row. Needs `rotas` in the query. */
function selectRotaCounts(): RawBuilder<Omit<RotaTotals, 'status'>> {
  return sql`(
    select sum(headcount) as headcount, sum(drafts)::integer as draft_count,
      sum(offered)::integer as offered_count, sum(accepted)::integer as accepted_count
    from shifts, lateral (
      select count(*) filter (where status = 'draft') as drafts,
        count(*) filter (where status = 'offered') as offered,
        count(*) filter (where status = 'accepted') as accepted
      from assignments where org_id = shifts.org_id and shift_id = shifts.id
    ) as shift_counts
    where org_id = rotas.org_id and rota_id = rotas.id and not cancelled
  )`;
}

async function listCopyableLocationIds(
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
    selectRotasWithShifts(context, scope)
      .crossJoinLateral(selectRotaCounts().as('counts'))
      .select('rotas.status')
      .selectAll('counts')
      .execute(),
    listCopyableLocationIds(context, scope),
  ]);
  return {
    ...page,
    items: page.items.map(({ id, name }) => ({
      ...(rotas.find((rota) => rota.locationId === id) ?? MISSING_ROTA_TOTALS),
      locationId: id,
      locationName: name,
      hasPreviousShifts: copyableIds.includes(id),
    })),
  };
}

export async function copyWeek(
  context: MemberContext,
  { withPeople, ...scope }: WeekScope & { withPeople: boolean },
): Promise<WeekCopyResult> {
  await assertManagesLocations(context, scope.locationIds);
  await lockStructureShared(context);
  const locationIds = await listCopyableLocationIds(context, scope);
  const rotas = await ensureRotas(
    context,
    locationIds.map((locationId) => ({
      locationId,
      weekStart: scope.weekStart,
    })),
  );
  const { createdShiftIds, skipped } = await copyLastWeek(context, rotas, {
    withPeople,
  });
  return { createdCount: createdShiftIds.length, skipped };
}

export async function publishWeek(
  context: MemberContext,
  scope: WeekScope,
): Promise<WeekPublishResult> {
  await assertManagesLocations(context, scope.locationIds);
  const rotas = await selectRotasWithShifts(context, scope).execute();
  return {
    ...(await publishRotas(
      context,
      rotas.map((rota) => rota.id),
    )),
    rotaCount: rotas.length,
  };
}
