import type { Client, ClientQuery } from '@rotaloom/core/contract/clients';
import type { Page } from '@rotaloom/core/contract/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import { matchManagedLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { selectJsonArray } from '../../platform/database/json';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { matchSearchText } from '../../platform/database/search';
import { ForbiddenError, NotFoundError } from '../../platform/errors';

function selectManagedLocations(
  context: MemberContext,
): SelectQueryBuilder<DB, 'locations', { id: string; name: string }> {
  return context.db
    .selectFrom('locations')
    .select(['locations.id', 'locations.name'])
    .where('locations.orgId', '=', context.orgId)
    .where('locations.clientId', '=', sql.ref<string>('clients.id'))
    .where(matchManagedLocation(context, 'locations.id'))
    .orderBy('locations.name');
}

function selectClients(
  context: MemberContext,
): SelectQueryBuilder<DB, 'clients', Client> {
  return context.db
    .selectFrom('clients')
    .selectAll()
    .select((eb) => [
      selectJsonArray(selectManagedLocations(context)).as('locations'),
      selectJsonArray(
        eb
          .selectFrom('chargeRates')
          .select(['jobId', 'unit', sql<string>`rate::text`.as('rate')])
          .where('chargeRates.orgId', '=', context.orgId)
          .whereRef('chargeRates.clientId', '=', 'clients.id'),
      ).as('chargeRates'),
    ])
    .where('orgId', '=', context.orgId);
}

export function listClients(
  context: MemberContext,
  { cursor, q }: ClientQuery,
): Promise<Page<Client>> {
  const query = selectClients(context)
    .where(matchSearchText(['name', 'accountCode'], q))
    .$if(context.actor.role !== 'admin', (builder) =>
      builder.where((eb) => eb.exists(selectManagedLocations(context))),
    );
  return fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['name', 'text'],
      ['id', 'uuid'],
    ],
  });
}

export async function getClient(
  context: MemberContext,
  id: string,
): Promise<Client> {
  const client = await selectClients(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('client'));
  if (context.actor.role !== 'admin' && client.locations.length === 0)
    throw new ForbiddenError('You do not manage a location of this client.');
  return client;
}
