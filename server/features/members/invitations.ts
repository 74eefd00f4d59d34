import { getRequired } from '@rotaloom/core/collections';
import type { Member, NewMember } from '@rotaloom/core/contract/members';
import { HOUR_MS } from '@rotaloom/core/rules/time';
import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { assertNotRemoved } from '../../platform/actions/memberStatus';
import { consumeRateLimit } from '../../platform/actions/rateLimit';
import { toJsonb } from '../../platform/database/bulk';
import { countRows } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { createMembers } from './creation';
import { assertLinksExist, replaceLinks } from './links';
import { mailInvitations } from './mail';
import { getMember, loadMemberForUpdate } from './queries';

const MAX_INVITATIONS_PER_REQUEST = 10_000;
const MAX_RESENDS_PER_HOUR = 5;

/** Returns the id of the removed member who had this address, if any. Omitted details keep their values. */
async function restoreRemovedMember(
  context: MemberContext,
  { jobIds = [], locationIds = [], ...fields }: NewMember,
): Promise<string | undefined> {
  const member = await context.db
    .updateTable('members')
    .set({
      ...fields,
      displayName: fields.displayName ?? undefined,
      phone: fields.phone ?? undefined,
      payrollId: fields.payrollId ?? undefined,
      unavailable: fields.unavailable && toJsonb(fields.unavailable),
      status: 'invited',
      invitationDue: true,
      invitationSentAt: null,
      joinedAt: null,
      removedAt: null,
    })
    .where('orgId', '=', context.orgId)
    .where('email', '=', fields.email)
    .where('status', '=', 'removed')
    .returning('id')
    .executeTakeFirst();
  if (!member) return undefined;

  await assertLinksExist(context, [{ jobIds, locationIds }]);
  await replaceLinks(context, [{ id: member.id, jobIds, locationIds }]);
  context.recordAudit({
    action: 'member.invited',
    memberId: member.id,
    details: { role: ROLE_LABELS[fields.role] },
  });
  return member.id;
}

export async function inviteMember(
  context: MemberContext,
  { sendInvitation, ...fields }: NewMember & { sendInvitation: boolean },
): Promise<Member> {
  const memberId =
    (await restoreRemovedMember(context, fields)) ??
    getRequired(await createMembers(context, [fields]), fields.email);
  if (sendInvitation) await mailInvitations(context, [memberId]);
  return getMember(context, memberId);
}

export async function resendInvitation(
  context: MemberContext,
  memberId: string,
): Promise<Member> {
  assertNotRemoved(await loadMemberForUpdate(context, memberId));
  await consumeRateLimit(context, {
    key: `invitation-resends ${memberId}`,
    maxCount: MAX_RESENDS_PER_HOUR,
    windowMs: HOUR_MS,
    message: 'This person has had several invitations in the last hour.',
  });
  await mailInvitations(context, [memberId]);
  context.recordAudit({ action: 'member.invitation_sent', memberId });
  return getMember(context, memberId);
}

function selectUninvitedMembers({
  db,
  orgId,
}: MemberContext): SelectQueryBuilder<DB, 'members', { id: string }> {
  return db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('invitationDue', '=', sql.lit(true));
}

export async function countUnsentInvitations(
  context: MemberContext,
): Promise<{ unsentCount: number }> {
  return {
    unsentCount: await countRows(context.db, selectUninvitedMembers(context)),
  };
}

export async function sendUnsentInvitations(
  context: MemberContext,
): Promise<{ sentCount: number }> {
  const members = await selectUninvitedMembers(context)
    .orderBy('id')
    .limit(MAX_INVITATIONS_PER_REQUEST)
    .forNoKeyUpdate()
    .execute();
  const memberIds = members.map((member) => member.id);
  await mailInvitations(context, memberIds);
  for (const memberId of memberIds)
    context.recordAudit({ action: 'member.invitation_sent', memberId });
  return { sentCount: memberIds.length };
}
