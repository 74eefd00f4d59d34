import { sql } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { ConflictError } from '../../platform/errors';

// A shift's date, week and uplifts follow its location's zone, so that zone is fixed once it has shifts.
export const hasShifts = sql<boolean>`exists (
  select from rotas
  join shifts on shifts.org_id = rotas.org_id and shifts.rota_id = rotas.id
  where rotas.org_id = locations.org_id and rotas.location_id = locations.id and not cancelled
)`;

export async function assertTimeZonesCanChange(
  { db, orgId }: OrganisationContext,
  locationIds: string[],
): Promise<void> {
  if (locationIds.length === 0) return;
  const location = await db
    .selectFrom('locations')
    .select('name')
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', locationIds))
    .where(hasShifts)
    .limit(1)
    .executeTakeFirst();
  if (location) {
    throw new ConflictError(
      'time_zone_in_use',
      `${location.name} has shifts, and a new time zone would move them. Cancel them first, or add a new location.`,
    );
  }
}

/** Before the organisation's zone changes, the locations that have shifts take `timeZone` as their own. */
export async function pinInheritedTimeZones(
  { db, orgId }: OrganisationContext,
  timeZone: string,
): Promise<void> {
  await db
    .updateTable('locations')
    .set({ timeZone })
    .where('orgId', '=', orgId)
    .where('timeZone', 'is', null)
    .where(hasShifts)
    .execute();
}
