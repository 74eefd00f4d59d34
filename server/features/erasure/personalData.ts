import { sql, type RawBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId, toJsonb } from '../../platform/database/bulk';
import { eraseUnapprovedUploads } from '../documents/erasure';
import { erasePayIdentities } from '../payRuns/erasure';

const ERASED_NAME = 'Former member';

function matchAnySubstring(
  column: string,
  substrings: string[],
): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from unnest(${substrings}::text[]) as part where strpos(${sql.ref(column)}, part) > 0
  )`;
}

/** The key and its status stay, so that a repeated request still changes nothing. */
async function eraseStoredResponses(
  { db, orgId }: OrganisationContext,
  substrings: string[],
): Promise<void> {
  await db
    .updateTable('idempotencyKeys')
    .set({ responseBody: null })
    .where('orgId', '=', orgId)
    .where(matchAnySubstring('responseBody', substrings))
    .execute();
}

/** Erases everything about removed members that the agency need not keep as evidence. */
export async function eraseContactDetails(
  context: OrganisationContext,
  memberIds: string[],
): Promise<void> {
  const { db, orgId } = context;
  await db
    .updateTable('members')
    .set({ userId: null, email: null, phone: null, unavailable: toJsonb([]) })
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', memberIds))
    .execute();
  for (const table of [
    'notifications',
    'channelPreferences',
    'mailOutbox',
    'idempotencyKeys',
    'timeOff',
  ] as const)
    await db
      .deleteFrom(table)
      .where('orgId', '=', orgId)
      .where(matchAnyId('memberId', memberIds))
      .execute();
  await eraseStoredResponses(context, memberIds);
  await eraseUnapprovedUploads(context, memberIds);
}

async function eraseMentions(
  { db, orgId }: OrganisationContext,
  memberIds: string[],
): Promise<void> {
  const notifications = await db
    .deleteFrom('notifications')
    .where('orgId', '=', orgId)
    .where('mentionedMemberIds', '&&', sql<string[]>`${memberIds}::uuid[]`)
    .returning('text')
    .execute();
  await db
    .deleteFrom('mailOutbox')
    .where('orgId', '=', orgId)
    .where(
      matchAnySubstring(
        'text',
        notifications.map(({ text }) => text),
      ),
    )
    .execute();
}

/** Reasons are free text, so they can name the person or describe their health or conduct. */
async function eraseReasons(
  { db, orgId }: OrganisationContext,
  memberIds: string[],
): Promise<void> {
  await db
    .deleteFrom('locationBars')
    .where('orgId', '=', orgId)
    .where(matchAnyId('memberId', memberIds))
    .execute();
  await db
    .updateTable('assignments')
    .set({ reason: null, overrideReason: null })
    .where('orgId', '=', orgId)
    .where(matchAnyId('memberId', memberIds))
    .execute();
  await db
    .updateTable('swaps')
    .set({ reason: null })
    .where('orgId', '=', orgId)
    .where((eb) =>
      eb.or([
        matchAnyId('fromMemberId', memberIds),
        matchAnyId('toMemberId', memberIds),
      ]),
    )
    .execute();
  await db
    .updateTable('auditEntries')
    .set({ reason: null })
    .where('orgId', '=', orgId)
    .where('reason', 'is not', null)
    .where((eb) =>
      eb.or([
        matchAnyId('memberId', memberIds),
        matchAnyId('otherMemberId', memberIds),
      ]),
    )
    .execute();
}

/** Leaves an anonymous record, so that past shifts, costs and history still add up. */
export async function eraseIdentities(
  context: OrganisationContext,
  members: { id: string; displayName: string }[],
): Promise<void> {
  const memberIds = members.map((member) => member.id);
  await eraseContactDetails(context, memberIds);
  await eraseMentions(context, memberIds);
  await eraseReasons(context, memberIds);
  await erasePayIdentities(context, memberIds, ERASED_NAME);
  await eraseStoredResponses(
    context,
    members.map((member) => member.displayName),
  );
  await context.db
    .updateTable('members')
    .set({
      displayName: ERASED_NAME,
      payrollId: null,
      maxWeeklyHours: null,
      erasedAt: context.now,
    })
    .where('orgId', '=', context.orgId)
    .where(matchAnyId('id', memberIds))
    .execute();
  for (const memberId of memberIds)
    context.recordAudit({ action: 'member.erased', memberId });
}
