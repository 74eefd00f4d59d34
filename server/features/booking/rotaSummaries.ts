import type { Selectable, SelectQueryBuilder } from 'kysely';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  prepareOrganisationQuery,
  selectTimeZone,
  type QueryScope,
} from '../../platform/actions/organisationQuery';
import type { Placeholders } from '../../platform/database/preparedQuery';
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
}: QueryScope): SelectQueryBuilder<DB, 'rotas' | 'locations', RotaSummary> {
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
      selectTimeZone(organisation).as('timeZone'),
    ])
    .where('rotas.orgId', '=', orgId);
}

const fetchRotaSummary = prepareOrganisationQuery(
  (scope, { rotaId }: Placeholders<{ rotaId: string }>) =>
    selectRotaSummaries(scope).where('rotas.id', '=', rotaId),
);

export async function getManagedRota(
  context: MemberContext,
  rotaId: string,
): Promise<RotaSummary> {
  const [rota] = await fetchRotaSummary(context, { rotaId });
  if (!rota) throw new NotFoundError('rota');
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
