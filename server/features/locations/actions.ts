import {
  applyChanges,
  listChangedFields,
  type Revision,
} from '@rotaloom/core/changes';
import { getRequired, indexById } from '@rotaloom/core/collections';
import {
  locationEndpoints,
  type NewLocation,
} from '@rotaloom/core/contract/locations';
import { describeList } from '@rotaloom/core/text/messageFormat';
import type { Selectable } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import {
  assertRecordsExist,
  updateRecords,
} from '../../platform/actions/records';
import { lockStructure } from '../../platform/actions/structureLock';
import { buildBulkInsert, matchAnyId } from '../../platform/database/bulk';
import type { Locations } from '../../platform/database/schema.generated';
import { syncRequiredDocuments } from '../documents/sync';
import { moveShiftsToNewTimeZones } from './timeZones';

type LocationRow = Selectable<Locations>;
type LocationChanges = Partial<NewLocation> & { id: string };

const COLUMNS = locationEndpoints.update.body.keyof().options;
const FIELD_LABELS = {
  name: 'name',
  addressText: 'address',
  timeZone: 'time zone',
  clientId: 'client',
};

function assertClientsExist(
  context: MemberContext,
  locations: LocationChanges[],
): Promise<void> {
  return assertRecordsExist(
    context,
    'clients',
    locations.flatMap((location) => location.clientId ?? []),
  );
}

/** The caller generates the ids. */
export async function createLocations(
  context: MemberContext,
  locations: (NewLocation & { id: string })[],
): Promise<void> {
  if (locations.length === 0) return;
  await assertClientsExist(context, locations);
  const rows = locations.map((location) => ({
    ...location,
    orgId: context.orgId,
    addressText: location.addressText ?? '',
    archived: location.archived ?? false,
  }));
  await buildBulkInsert(context.db, 'locations', rows).execute();
  for (const { id } of locations)
    context.recordAudit({ action: 'location.created', locationId: id });
}

function recordRevision(
  context: MemberContext,
  revision: Revision<LocationRow>,
): void {
  const { id: locationId, archived } = revision.after;
  const labels = listChangedFields(revision, COLUMNS)
    .filter((field) => field !== 'archived')
    .map((field) => FIELD_LABELS[field]);
  if (labels.length > 0)
    context.recordAudit({
      action: 'location.updated',
      locationId,
      details: { fields: describeList(labels) },
    });
  if (archived !== revision.before.archived)
    context.recordAudit({
      action: archived ? 'location.archived' : 'location.restored',
      locationId,
    });
}

export async function updateLocations(
  context: MemberContext,
  changeList: LocationChanges[],
): Promise<void> {
  if (changeList.length === 0) return;
  const { db, orgId, organisation } = context;
  const locationIds = changeList.map((changes) => changes.id);
  await assertRecordsExist(context, 'locations', locationIds);
  await assertClientsExist(context, changeList);
  await lockStructure(context);
  const locationsById = indexById(
    await db
      .selectFrom('locations')
      .selectAll()
      .where('orgId', '=', orgId)
      .where(matchAnyId('id', locationIds))
      .execute(),
  );
  const revisions = changeList.map(({ addressText, ...changes }) => {
    const before = getRequired(locationsById, changes.id);
    return {
      before,
      after: applyChanges(before, {
        ...changes,
        addressText: addressText === null ? '' : addressText,
      }),
    };
  });

  const getTimeZone = (location: LocationRow): string =>
    location.timeZone ?? organisation.timeZone;
  const timeZonesByLocationId = new Map(
    revisions
      .filter(({ before, after }) => getTimeZone(before) !== getTimeZone(after))
      .map(({ before, after }) => [
        after.id,
        { before: getTimeZone(before), after: getTimeZone(after) },
      ]),
  );

  await updateRecords(
    context,
    'locations',
    COLUMNS,
    revisions.map(({ after }) => after),
  );
  await moveShiftsToNewTimeZones(context, timeZonesByLocationId);
  if (revisions.some(({ before, after }) => before.archived !== after.archived))
    await syncRequiredDocuments(context);
  for (const revision of revisions) recordRevision(context, revision);
  context.announceChange({ locationIds });
}
