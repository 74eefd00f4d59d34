import { removeDuplicates } from '@rotaloom/core/collections';
import { sql } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  acquireNamedLock,
  acquireSharedNamedLock,
} from '../../platform/database/locks';
import { selectMemberJobRequirements } from '../compliance/requirements';
import { requestUploads } from './requests';

function getLockName(orgId: string): string {
  return `required_documents:${orgId}`;
}

/**
 * Assigns `memberIds`, or every member, the types that their jobs and locations require, and asks for the new ones.
 * A document that is no longer required goes, unless it has an upload or a manager assigned it.
 */
export async function syncRequiredDocuments(
  context: OrganisationContext,
  memberIds?: readonly string[],
): Promise<void> {
  const { db, orgId } = context;
  // Without the lock, a concurrent job edit and member edit would each miss the other's change.
  const acquireLock = memberIds ? acquireSharedNamedLock : acquireNamedLock;
  await acquireLock(db, getLockName(orgId));

  const isInScope = memberIds
    ? matchAnyId('memberId', memberIds)
    : sql.lit(true);
  // A Manager's locations are the ones that they run, so without a job they need nothing for them.
  const canWorkShifts = sql`(
    exists (select from members where org_id = ${orgId} and id = member_id and role = 'worker')
    or exists (select from member_jobs where org_id = ${orgId} and member_id = member_locations.member_id)
  )`;
  const { rows } = await sql<{ memberId: string; addedId: string | null }>`
    with by_job as (
      select member_id, type_id from ${selectMemberJobRequirements(orgId, memberIds)} requirements
    ), by_location as (
      select member_id, type_id from member_locations
      join location_compliance_types using (org_id, location_id)
      where org_id = ${orgId} and ${isInScope}
        and ${canWorkShifts}
        and location_id in (select id from locations where org_id = ${orgId} and not archived)
    ), expected as (
      select member_id, type_id from (table by_job union table by_location) requirements
      join members on members.org_id = ${orgId} and members.id = member_id and members.status <> 'removed'
    ), actual as (
      select member_id, type_id from documents where org_id = ${orgId} and required_by_rule and ${isInScope}
    ), added as (
      insert into documents (org_id, member_id, type_id, required_by_rule)
      select ${orgId}, member_id, type_id, true from (table expected except table actual) additions
      on conflict (org_id, member_id, type_id) do update set required_by_rule = true
      returning member_id, id as added_id
    ), removed as (
      update documents set required_by_rule = false
      where org_id = ${orgId} and (member_id, type_id) in (table actual except table expected)
      returning member_id
    )
    table added union all select member_id, null from removed
  `.execute(db);

  const changedMemberIds = removeDuplicates(rows.map((row) => row.memberId));
  await deleteUnusedDocuments(context, changedMemberIds);
  context.announceChange({ memberIds: changedMemberIds });
  await requestUploads(
    context,
    rows.flatMap((row) => row.addedId ?? []),
  );
}

export async function deleteUnusedDocuments(
  { db, orgId }: OrganisationContext,
  memberIds: readonly string[],
): Promise<void> {
  await db
    .deleteFrom('documents')
    .where('orgId', '=', orgId)
    .where(matchAnyId('memberId', memberIds))
    .where('required', '=', false)
    .where('currentUploadId', 'is', null)
    .execute();
}

export async function syncLocationDocuments(
  context: OrganisationContext,
  locationId: string,
): Promise<void> {
  const { db, orgId } = context;
  // Taken before the members are read, so that none can join the location unseen.
  await acquireNamedLock(db, getLockName(orgId));
  const links = await db
    .selectFrom('memberLocations')
    .select('memberId')
    .where((eb) => eb.and({ orgId, locationId }))
    .execute();
  await syncRequiredDocuments(
    context,
    links.map((link) => link.memberId),
  );
}
