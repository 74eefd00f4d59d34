import {
  MAX_BULK_MEMBER_COUNT,
  type Member,
  type MemberQuery,
} from '@rotaloom/core/contract/members';
import type { Page } from '@rotaloom/core/contract/pagination';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import {
  assertManagesLocations,
  matchManagedMember,
  matchVisibleMember,
} from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { matchSearchText } from '../../platform/database/search';
import { selectMemberComplianceStatus } from '../compliance/status';
import { selectMembers } from './queries';

function matchFilters(
  context: MemberContext,
  { q, role, status, locationId, compliance }: MemberQuery,
): Expression<SqlBool> {
  const { db, orgId } = context;
  const eb = expressionBuilder<DB, 'members'>();
  const conditions = [
    matchVisibleMember(context, 'members.id'),
    matchSearchText(['displayName', 'email', 'phone', 'payrollId'], q),
    status ? eb('status', '=', status) : eb('status', '<>', 'removed'),
  ];
  if (role) conditions.push(eb('role', '=', role));
  if (compliance)
    conditions.push(eb(selectMemberComplianceStatus(context), '=', compliance));
  if (locationId) {
    const memberIds = db
      .selectFrom('memberLocations')
      .select('memberId')
      .where('orgId', '=', orgId)
      .where('locationId', '=', locationId);
    conditions.push(eb('id', 'in', memberIds));
  }
  return eb.and(conditions);
}

export async function listMembers(
  context: MemberContext,
  query: MemberQuery,
): Promise<Page<Member>> {
  if (query.locationId)
    await assertManagesLocations(context, [query.locationId]);
  return fetchPage(
    context.db,
    selectMembers(context).where(matchFilters(context, query)),
    {
      cursor: query.cursor,
      sortKeys: [
        ['displayName', 'text'],
        ['id', 'uuid'],
      ],
    },
  );
}

/** For "Select all": the matches that the actor can edit. */
export async function listEditableMemberIds(
  context: MemberContext,
  query: MemberQuery,
): Promise<{ memberIds: string[] }> {
  if (query.locationId)
    await assertManagesLocations(context, [query.locationId]);
  const members = await context.db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', context.orgId)
    .where('status', '<>', 'removed')
    .where(matchManagedMember(context))
    .where(matchFilters(context, query))
    .orderBy('displayName')
    .limit(MAX_BULK_MEMBER_COUNT)
    .execute();
  return { memberIds: members.map((member) => member.id) };
}
