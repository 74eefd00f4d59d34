import type { PlainDate } from '@rotaloom/core/rules/time';
import { describeDate } from '@rotaloom/core/text/messageFormat';
import { sql } from 'kysely';
import { assertManagesLocations } from '../../platform/actions/authorisation';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import { buildBulkInsert, toRecordSet } from '../../platform/database/bulk';
import { ConflictError } from '../../platform/errors';
import {
  selectRotaSummaries,
  type RotaSummary,
} from '../booking/rotaSummaries';

interface RotaKey {
  locationId: string;
  weekStart: PlainDate;
}

/** Returns the rota of each location and week, first creating any that is missing. */
export async function ensureRotas(
  context: OrganisationContext,
  keys: readonly RotaKey[],
): Promise<(RotaSummary & { isNew: boolean })[]> {
  if (keys.length === 0) return [];
  const { db, orgId } = context;
  const rows = keys.map(({ locationId, weekStart }) => ({
    orgId,
    locationId,
    weekStart,
  }));
  const inserted = await buildBulkInsert(db, 'rotas', rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  const insertedIds = new Set(inserted.map((rota) => rota.id));
  const rotas = await selectRotaSummaries(context)
    .select('locations.archived')
    .where(
      sql<boolean>`(rotas.week_start, rotas.location_id) in (select week_start, location_id from ${toRecordSet('rotas', rows)})`,
    )
    .execute();

  for (const { id, archived, locationId, locationName, weekStart } of rotas) {
    if (!insertedIds.has(id)) continue;
    if (archived)
      throw new ConflictError(
        'location_archived',
        `${locationName} is archived, so it cannot have a new rota.`,
      );
    context.recordAudit({
      action: 'rota.created',
      locationId,
      details: { week: describeDate(weekStart) },
    });
  }
  return rotas.map((rota) => ({ ...rota, isNew: insertedIds.has(rota.id) }));
}

export async function createRota(
  context: MemberContext,
  key: RotaKey,
): Promise<RotaSummary> {
  await assertManagesLocations(context, [key.locationId]);
  const [rota] = await ensureRotas(context, [key]);
  if (!rota?.isNew)
    throw new ConflictError(
      'rota_exists',
      'This location already has a rota for that week.',
      { rotaId: rota?.id },
    );
  return rota;
}
