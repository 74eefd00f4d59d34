import type { MemberContext } from '../../platform/actions/context';
import { assertRecordsExist } from '../../platform/actions/records';
import { matchAnyId } from '../../platform/database/bulk';
import { lockMembersAndShifts } from '../booking/locks';

export async function acceptInvitation(context: MemberContext): Promise<void> {
  const { db, orgId, actor, now } = context;
  const { numUpdatedRows } = await db
    .updateTable('members')
    .set({ status: 'active', joinedAt: now, invitationDue: false })
    .where('orgId', '=', orgId)
    .where('id', '=', actor.id)
    .where('status', '=', 'invited')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;
  context.recordAudit({ action: 'member.joined', memberId: actor.id });
}

/** Skips everyone but invited workers: Managers and Admins must join by themselves. */
export async function activateWorkers(
  context: MemberContext,
  memberIds: string[],
): Promise<{ activatedCount: number }> {
  await assertRecordsExist(context, 'members', memberIds);
  await lockMembersAndShifts(context, { memberIds });
  const rows = await context.db
    .updateTable('members')
    .set({ status: 'active', joinedAt: context.now })
    .where('orgId', '=', context.orgId)
    .where(matchAnyId('id', memberIds))
    .where('status', '=', 'invited')
    .where('role', '=', 'worker')
    .returning('id')
    .execute();
  const activatedIds = rows.map((row) => row.id);
  for (const memberId of activatedIds)
    context.recordAudit({ action: 'member.activated', memberId });
  return { activatedCount: activatedIds.length };
}
