import type { OrganisationContext } from '../actions/context';
import { buildBulkInsert } from '../database/bulk';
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
