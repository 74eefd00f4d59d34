import type { OrganisationContext } from '../../platform/actions/context';
import { assertRecordsExist } from '../../platform/actions/records';
import { buildBulkInsert, matchAnyId } from '../../platform/database/bulk';
import { refreshQualifications } from '../compliance/qualifications';
import { syncRequiredDocuments } from '../documents/sync';

interface Links {
  jobIds: string[];
  locationIds: string[];
}

export async function assertLinksExist(
  context: OrganisationContext,
  linkSets: Partial<Links>[],
): Promise<void> {
  await assertRecordsExist(
    context,
    'jobs',
    linkSets.flatMap((links) => links.jobIds ?? []),
  );
  await assertRecordsExist(
    context,
    'locations',
    linkSets.flatMap((links) => links.locationIds ?? []),
  );
}

/** Sets each member's jobs and locations, and updates the documents and assignment flags that depend on them. */
export async function replaceLinks(
  context: OrganisationContext,
  members: (Links & { id: string })[],
): Promise<void> {
  if (members.length === 0) return;
  const { db, orgId } = context;
  const memberIds = members.map((member) => member.id);
  for (const table of ['memberJobs', 'memberLocations'] as const)
    await db
      .deleteFrom(table)
      .where('orgId', '=', orgId)
      .where(matchAnyId('memberId', memberIds))
      .execute();

  const jobRows = members.flatMap(({ id, jobIds }) =>
    jobIds.map((jobId) => ({ orgId, memberId: id, jobId })),
  );
  if (jobRows.length > 0)
    await buildBulkInsert(db, 'memberJobs', jobRows).execute();
  const locationRows = members.flatMap(({ id, locationIds }) =>
    locationIds.map((locationId) => ({ orgId, memberId: id, locationId })),
  );
  if (locationRows.length > 0)
    await buildBulkInsert(db, 'memberLocations', locationRows).execute();

  await syncRequiredDocuments(context, memberIds);
  await refreshQualifications(context, memberIds);
}
