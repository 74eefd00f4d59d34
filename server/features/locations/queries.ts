import type {
  Location,
  LocationQuery,
} from '@rotaloom/core/contract/locations';
import type { Page } from '@rotaloom/core/contract/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { selectTimeZone } from '../../platform/actions/organisationQuery';
import { matchAnyId } from '../../platform/database/bulk';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { matchSearchText } from '../../platform/database/search';
import { NotFoundError } from '../../platform/errors';

function selectLocations({
  db,
  orgId,
  organisation,
}: MemberContext): SelectQueryBuilder<DB, 'locations', Location> {
  return db
    .selectFrom('locations')
    .selectAll()
    .select([
      selectTimeZone(organisation).as('effectiveTimeZone'),
      sql<string | null>`(
        select name from clients where org_id = locations.org_id and id = locations.client_id
      )`.as('clientName'),
      sql<number>`(
        select count(*) from member_locations
        join members on members.org_id = member_locations.org_id and members.id = member_id
        where member_locations.org_id = locations.org_id and location_id = locations.id
          and role = 'worker' and status = 'active'
      )`.as('activeWorkerCount'),
    ])
    .where('orgId', '=', orgId);
}

export function listLocations(
  context: MemberContext,
  { cursor, q, archived }: LocationQuery,
): Promise<Page<Location>> {
  const { db, actor } = context;
  let query = selectLocations(context).where(
    matchSearchText(['name', 'addressText'], q),
  );
  if (actor.role !== 'admin')
    query = query.where(matchAnyId('id', actor.locationIds));
  if (archived !== undefined) query = query.where('archived', '=', archived);
  return fetchPage(db, query, {
    cursor,
    sortKeys: [
      ['name', 'text'],
      ['id', 'uuid'],
    ],
  });
}

export async function getLocation(
  context: MemberContext,
  locationId: string,
): Promise<Location> {
  const location = await selectLocations(context)
    .where('id', '=', locationId)
    .executeTakeFirstOrThrow(() => new NotFoundError('location'));
  assertManagesLocation(context, locationId);
  return location;
}
