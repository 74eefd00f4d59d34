import { sql } from 'kysely';
import type { OrganisationContext } from '../actions/context';
import { buildBulkInsert, matchAnyId } from '../database/bulk';
import { enqueueJob } from '../jobs/task';
import { deliverMailTask } from './delivery';
import { renderMail, type MailContent } from './template';

/** Mail is stored with the action's transaction and sent by a job, so an SMTP outage loses none. */
export async function enqueueMail(
  { db, orgId, now }: OrganisationContext,
  messages: (MailContent & { memberId: string })[],
): Promise<void> {
  if (messages.length === 0) return;
  const rows = messages.map((message) => ({
    ...renderMail(message),
    orgId,
    memberId: message.memberId,
    createdAt: now,
  }));
  await buildBulkInsert(db, 'mailOutbox', rows).execute();
  await enqueueJob(db, deliverMailTask, {});
}

/** Discards the unsent mail of `memberIds`, or of every member. */
export async function discardUnsentMail(
  { db, orgId }: OrganisationContext,
  memberIds?: readonly string[],
): Promise<void> {
  const isInScope = memberIds
    ? matchAnyId('memberId', memberIds)
    : sql.lit(true);
  // This waits for a job that is composing these notifications, so the delete below sees its messages.
  await db
    .updateTable('notifications')
    .set({ mailPending: false })
    .where('orgId', '=', orgId)
    .where(isInScope)
    .where('mailPending', '=', true)
    .execute();
  await db
    .deleteFrom('mailOutbox')
    .where('orgId', '=', orgId)
    .where(isInScope)
    .execute();
}
