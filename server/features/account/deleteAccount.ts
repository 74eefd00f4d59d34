import { memberEndpoints } from '@rotaloom/core/contract/members';
import type {
  MemberContext,
  UserContext,
} from '../../platform/actions/context';
import { eraseContactDetails } from '../erasure/personalData';
import { removeMember } from '../members/removal';
import { runAsMember, selectMemberships } from '../organisations/memberships';

async function leaveOrganisation(context: MemberContext): Promise<void> {
  const memberId = context.actor.id;
  await removeMember(context, memberId);
  await eraseContactDetails(context, [memberId]);
  context.recordAudit({ action: 'member.account_deleted', memberId });
}

/** All or nothing: being the last Admin of any open organisation leaves every membership as it was. */
export async function deleteAccount(context: UserContext): Promise<void> {
  const { db, userId } = context;
  // Blocks a new membership from appearing after the list below is read.
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .execute();
  const memberships = await selectMemberships(context)
    .orderBy('organisations.id')
    .execute();
  for (const membership of memberships)
    await runAsMember(
      context,
      membership,
      memberEndpoints.remove.topics,
      leaveOrganisation,
    );
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
