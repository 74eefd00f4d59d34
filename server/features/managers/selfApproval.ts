import type { Actor, MemberContext } from '../../platform/actions/context';
import { ForbiddenError } from '../../platform/errors';
import { loadManagers } from './recipients';

interface Approval {
  /** The members whom the approval concerns. */
  memberIds: readonly string[];
  /** What is approved, in the user's words, such as "document" or "hours". */
  subjectName: string;
  canApprove(manager: Actor): boolean;
}

/** Nobody approves their own record unless nobody else could, and then it is audited. */
export async function enforceSelfApprovalRule(
  context: MemberContext,
  { memberIds, subjectName, canApprove }: Approval,
): Promise<void> {
  if (!memberIds.includes(context.actor.id)) return;
  const managers = await loadManagers(context);
  if (
    managers.some(
      (manager) => !memberIds.includes(manager.id) && canApprove(manager),
    )
  ) {
    throw new ForbiddenError(
      `Someone else must approve your own ${subjectName}.`,
      'own_approval',
    );
  }
  context.recordAudit({
    action: 'member.self_approved',
    memberId: context.actor.id,
    details: { subjectName },
  });
}
