import {
  canManageMember,
  type MemberStatus,
} from '@rotaloom/core/rules/permissions';
import type { Actor, MemberContext } from '../../platform/actions/context';
import { selectLinkedIds } from '../../platform/database/memberLinks';
import { matchAnyId } from '../../platform/database/bulk';
import { ForbiddenError, NotFoundError } from '../../platform/errors';

export interface DocumentOwner extends Actor {
  status: MemberStatus;
}

export function listOwners(
  { db, orgId }: MemberContext,
  memberIds: readonly string[],
): Promise<DocumentOwner[]> {
  return db
    .selectFrom('members')
    .select([
      'id',
      'role',
      'status',
      'displayName',
      selectLinkedIds('locationIds'),
    ])
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', memberIds))
    .execute();
}

export async function getOwner(
  context: MemberContext,
  memberId: string,
): Promise<DocumentOwner> {
  const [owner] = await listOwners(context, [memberId]);
  if (!owner) throw new NotFoundError('person');
  return owner;
}

/** A removed member's documents are kept as evidence, for Admins only. */
export function assertManagesOwner(
  { actor }: MemberContext,
  owner: DocumentOwner,
): void {
  const isAllowed =
    owner.status === 'removed'
      ? actor.role === 'admin'
      : canManageMember(actor, owner);
  if (!isAllowed)
    throw new ForbiddenError('You do not manage this person’s documents.');
}

/** Documents are open to their owner and to that member's managers. */
export async function assertDocumentAccess(
  context: MemberContext,
  memberId: string,
): Promise<void> {
  if (memberId !== context.actor.id)
    assertManagesOwner(context, await getOwner(context, memberId));
}
