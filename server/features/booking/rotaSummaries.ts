import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { PREPARED } from '../../platform/database/preparedStatements';
import type { DB, Rotas } from '../../platform/database/schema.generated';
import { NotFoundError } from '../../platform/errors';

export interface RotaSummary extends Selectable<Rotas> {
  locationName: string;
  timeZone: string;
}

export function selectRotaSummaries({
  db,
  orgId,
  organisation,
}: OrganisationContext): SelectQueryBuilder<
  DB,
  'rotas' | 'locations',
  RotaSummary
> {
  return db
    .selectFrom('rotas')
    .innerJoin('locations', (join) =>
      join
        .on('locations.orgId', '=', orgId)
        .onRef('locations.id', '=', 'rotas.locationId'),
    )
    .selectAll('rotas')
    .select([
      'locations.name as locationName',
      sql<string>`coalesce(locations.time_zone, ${organisation.timeZone})`.as(
        'timeZone',
      ),
    ])
    .where('rotas.orgId', '=', orgId);
}

export async function getManagedRota(
  context: MemberContext,
  rotaId: string,
): Promise<RotaSummary> {
  const rota = await selectRotaSummaries(context)
    .where('rotas.id', '=', rotaId)
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow(() => new NotFoundError('rota'));
  assertManagesLocation(context, rota.locationId);
  return rota;
}

/** Serialises adding and removing shifts with publishing. It comes before the member and shift locks. */
export function lockRotas(
  context: OrganisationContext,
  rotaIds: readonly string[],
): Promise<RotaSummary[]> {
  return selectRotaSummaries(context)
    .where(matchAnyId('rotas.id', rotaIds))
    .orderBy('rotas.id')
    .forNoKeyUpdate('rotas')
    .execute();
}
