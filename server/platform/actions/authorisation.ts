import { canManageLocation } from '@rotaloom/core/rules/permissions';
import { sql, type RawBuilder } from 'kysely';
import { matchAnyId } from '../database/bulk';
import { ForbiddenError } from '../errors';
import type { MemberContext } from './context';
import { assertRecordsExist } from './records';

export function assertManagesLocation(
  { actor }: MemberContext,
  locationId: string,
): void {
  if (!canManageLocation(actor, locationId))
    throw new ForbiddenError('You do not manage this location.');
}

/** For ids from a request: an unknown location is a 404, and then an unmanaged one a 403. */
export async function assertManagesLocations(
  context: MemberContext,
  locationIds: readonly string[],
): Promise<void> {
  await assertRecordsExist(context, 'locations', locationIds);
  for (const locationId of locationIds)
    assertManagesLocation(context, locationId);
}

/** The SQL form of `canManageLocation`, for filtering lists. */
export function matchManagedLocation(
  { actor }: MemberContext,
  locationIdColumn: string,
): RawBuilder<boolean> {
  return actor.role === 'manager'
    ? matchAnyId(locationIdColumn, actor.locationIds)
    : sql.lit(actor.role === 'admin');
}

/** The SQL form of `canViewMember`, for filtering lists. */
export function matchVisibleMember(
  context: MemberContext,
  memberIdColumn: string,
): RawBuilder<boolean> {
  if (context.actor.role === 'admin') return sql.lit(true);
  return sql<boolean>`${sql.ref(memberIdColumn)} in (
    select member_id from member_locations
    where org_id = ${context.orgId} and ${matchManagedLocation(context, 'memberLocations.locationId')}
  )`;
}

/** The SQL form of `canManageMember`, for filtering lists. `membersTable` names the members table in the query. */
export function matchManagedMember(
  context: MemberContext,
  membersTable = 'members',
): RawBuilder<boolean> {
  if (context.actor.role === 'admin') return sql.lit(true);
  return sql<boolean>`(${sql.ref(`${membersTable}.role`)} = 'worker' and ${matchVisibleMember(context, `${membersTable}.id`)})`;
}

/** A member's phone number, or null if the actor cannot view them. Needs `members` in the query. */
export function selectVisiblePhone(
  context: MemberContext,
): RawBuilder<string | null> {
  return sql`case when ${matchVisibleMember(context, 'members.id')} then members.phone end`;
}
