import { sql, type RawBuilder } from 'kysely';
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

/**
 * The SQL form of `enforceSelfApprovalRule`, for approval queues. With `locationIds`, a Manager of
 * all of them can approve. Without it only an Admin can, as for another Admin's documents.
 */
export function matchSelfApprovalRule(
  { orgId, actor }: MemberContext,
  memberIdColumns: readonly string[],
  locationIds?: RawBuilder<string[]>,
): RawBuilder<boolean> {
  const memberIds = sql.join(memberIdColumns.map((column) => sql.ref(column)));
  const managesLocations = locationIds
    ? sql`${locationIds} <@ array(select location_id from member_locations where org_id = ${orgId} and member_id = approvers.id)`
    : sql.lit(false);
  return sql`(${actor.id} not in (${memberIds}) or not exists (
    select from members approvers
    where approvers.org_id = ${orgId} and approvers.role <> 'worker' and approvers.status = 'active'
      and approvers.id not in (${memberIds}) and (approvers.role = 'admin' or ${managesLocations})
  ))`;
}
