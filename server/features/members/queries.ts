import type { Member } from '@rotaloom/core/contract/members';
import { canViewMember } from '@rotaloom/core/rules/permissions';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import { selectLinkedIds } from '../../platform/database/memberLinks';
import { matchAnyId } from '../../platform/database/bulk';
import type { DB, Members } from '../../platform/database/schema.generated';
import { ForbiddenError, NotFoundError } from '../../platform/errors';
import { lockMembersAndShifts } from '../booking/locks';
import { selectMemberComplianceStatus } from '../compliance/status';

export type MemberRow = Selectable<Members> &
  Pick<Member, 'jobIds' | 'locationIds'>;

export function selectMemberRows({
  db,
  orgId,
}: OrganisationContext): SelectQueryBuilder<DB, 'members', MemberRow> {
  return db
    .selectFrom('members')
    .selectAll()
    .select([selectLinkedIds('locationIds'), selectLinkedIds('jobIds')])
    .where('orgId', '=', orgId);
}

export function selectMembers(
  context: OrganisationContext,
): SelectQueryBuilder<DB, 'members', Member> {
  return selectMemberRows(context).select([
    sql<Member['jobs']>`array(
      select json_build_object('id', id, 'name', name) from member_jobs
      join jobs on jobs.org_id = member_jobs.org_id and jobs.id = job_id
      where member_jobs.org_id = members.org_id and member_id = members.id
      order by name
    )`.as('jobs'),
    sql<Member['locations']>`array(
      select json_build_object('id', id, 'name', name) from member_locations
      join locations on locations.org_id = member_locations.org_id and locations.id = location_id
      where member_locations.org_id = members.org_id and member_id = members.id
      order by name
    )`.as('locations'),
    selectMemberComplianceStatus(context).as('complianceStatus'),
  ]);
}

/** Locks the members until the transaction ends. Throws a 404 if one is unknown. */
export async function loadMembersForUpdate(
  context: OrganisationContext,
  memberIds: string[],
): Promise<MemberRow[]> {
  await lockMembersAndShifts(context, { memberIds });
  const members = await selectMemberRows(context)
    .where(matchAnyId('id', memberIds))
    .execute();
  if (members.length < new Set(memberIds).size)
    throw new NotFoundError('person');
  return members;
}

export async function loadMemberForUpdate(
  context: OrganisationContext,
  memberId: string,
): Promise<MemberRow> {
  await lockMembersAndShifts(context, { memberIds: [memberId] });
  return selectMemberRows(context)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new NotFoundError('person'));
}

export function getMember(
  context: MemberContext,
  memberId: string,
): Promise<Member> {
  return selectMembers(context)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new NotFoundError('person'));
}

export async function getVisibleMember(
  context: MemberContext,
  memberId: string,
): Promise<Member> {
  const member = await getMember(context, memberId);
  if (member.id !== context.actor.id && !canViewMember(context.actor, member))
    throw new ForbiddenError('You do not manage this person.');
  return member;
}
