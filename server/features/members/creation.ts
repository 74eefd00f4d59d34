import { randomUUID } from 'node:crypto';
import { getRequired } from '@rotaloom/core/collections';
import type { NewMember } from '@rotaloom/core/contract/members';
import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import type {
  MemberContext,
  UserContext,
} from '../../platform/actions/context';
import { buildBulkInsert } from '../../platform/database/bulk';
import { upsertUsers } from '../auth/users';
import { createEmailTakenError } from './errors';
import { assertLinksExist, replaceLinks } from './links';

function getDefaultDisplayName(email: string): string {
  return email.slice(0, email.indexOf('@'));
}

export async function insertFirstAdmin(
  { db, now, userId }: UserContext,
  orgId: string,
  displayName?: string | null,
): Promise<void> {
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await db
    .insertInto('members')
    .values({
      orgId,
      userId,
      email,
      displayName: displayName ?? getDefaultDisplayName(email),
      role: 'admin',
      status: 'active',
      createdAt: now,
      joinedAt: now,
    })
    .execute();
}

/** Adds invited members without sending mail, and returns their ids by e-mail address. */
export async function createMembers(
  context: MemberContext,
  newMembers: NewMember[],
): Promise<Map<string, string>> {
  if (newMembers.length === 0) return new Map();
  const { db, orgId, now } = context;
  await assertLinksExist(context, newMembers);
  const userIdsByEmail = await upsertUsers(
    context,
    newMembers.map((member) => member.email),
  );
  const members = newMembers.map(
    ({ jobIds = [], locationIds = [], ...member }) => ({
      ...member,
      id: randomUUID(),
      jobIds,
      locationIds,
    }),
  );

  const rows = members.map(({ jobIds, locationIds, ...member }) => ({
    ...member,
    orgId,
    userId: getRequired(userIdsByEmail, member.email),
    displayName: member.displayName ?? getDefaultDisplayName(member.email),
    optedOut: member.optedOut ?? false,
    unavailable: member.unavailable ?? [],
    status: 'invited' as const,
    invitationDue: true,
    createdAt: now,
  }));
  const { numInsertedOrUpdatedRows } = await buildBulkInsert(
    db,
    'members',
    rows,
  )
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (Number(numInsertedOrUpdatedRows) < rows.length)
    throw createEmailTakenError();

  await replaceLinks(context, members);
  for (const { id, role } of members)
    context.recordAudit({
      action: 'member.invited',
      memberId: id,
      details: { role: ROLE_LABELS[role] },
    });
  return new Map(members.map((member) => [member.email, member.id]));
}
