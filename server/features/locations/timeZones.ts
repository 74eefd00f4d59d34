import { getRequired } from '@rotaloom/core/collections';
import type { Revision } from '@rotaloom/core/changes';
import {
  getLocalClockTime,
  resolveLocalInterval,
} from '@rotaloom/core/rules/time';
import { sql } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { ConflictError } from '../../platform/errors';
import { selectShiftSummaries } from '../booking/shiftSummaries';
import { updateShifts } from '../shifts/updateShifts';

// EXISTS would become a join that reads every shift when many locations are checked.
export const HAS_SHIFTS = sql<boolean>`((
  select id from shifts
  where org_id = locations.org_id and location_id = locations.id and not cancelled
  order by start limit 1
) is not null)`;

/** A worked shift's date, week and uplifts follow its location's zone, and must not change. */
async function assertNoWorkedShifts(
  context: OrganisationContext,
  locationIds: string[],
): Promise<void> {
  const workedShift = await selectShiftSummaries(context)
    .where(matchAnyId('shifts.locationId', locationIds))
    .where('shifts.start', '<=', context.now)
    .where(
      sql<boolean>`exists (select from assignments where org_id = shifts.org_id and shift_id = shifts.id and status = 'accepted')`,
    )
    .limit(1)
    .executeTakeFirst();
  if (workedShift) {
    throw new ConflictError(
      'time_zone_in_use',
      `People have worked at ${workedShift.locationName}, and a new time zone would change their hours. Add a new location instead.`,
    );
  }
}

/** After the locations' zones have changed, moves their shifts so that each keeps its date and clock times. */
export async function moveShiftsToNewTimeZones(
  context: OrganisationContext,
  timeZonesByLocationId: ReadonlyMap<string, Revision<string>>,
): Promise<void> {
  if (timeZonesByLocationId.size === 0) return;
  const locationIds = [...timeZonesByLocationId.keys()];
  await assertNoWorkedShifts(context, locationIds);
  const shifts = await selectShiftSummaries(context)
    .where(matchAnyId('shifts.locationId', locationIds))
    .where('shifts.cancelled', '=', false)
    .execute();

  const edits = shifts.map(({ id, locationId, date, start, end }) => {
    const { before, after } = getRequired(timeZonesByLocationId, locationId);
    const clockTimes = {
      start: getLocalClockTime(start, before),
      end: getLocalClockTime(end, before),
    };
    const interval = resolveLocalInterval(date, clockTimes, after);
    return { shiftId: id, changes: { ...interval, reconfirm: true } };
  });
  await updateShifts(context, edits);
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
    .where(HAS_SHIFTS)
    .execute();
}
