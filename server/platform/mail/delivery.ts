import { addMilliseconds, HOUR_MS } from '@rotaloom/core/rules/time';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Context } from '../actions/context';
import { runTransaction } from '../actions/transaction';
import { tryAcquireNamedLock } from '../database/locks';
import type { MailOutbox } from '../database/schema.generated';
import { defineTask, defineTaskHandler, enqueueJob } from '../jobs/task';
import type { Services } from '../services';
import { classifySmtpError } from './smtpFailure';

const BATCH_SIZE = 10;
const RETRY_DELAY_SECONDS = 5;
/** About three days of hourly attempts at a message that the mail server keeps deferring. */
const MAX_DEFERRAL_COUNT = 80;

export const deliverMailTask = defineTask('deliver_mail', z.object({}));

/** Returns false if the mail server is unavailable, which leaves the message in the outbox. */
async function deliverMessage(
  { db, now, services }: Context,
  message: Selectable<MailOutbox>,
): Promise<boolean> {
  const primaryKey = { orgId: message.orgId, id: message.id };
  try {
    await services.mailer.sendPooled(message);
  } catch (error) {
    const failure = classifySmtpError(error);
    if (failure === 'unavailable') {
      services.logger.warn(`Mail server is unavailable: ${String(error)}`);
      return false;
    }
    const willRetry =
      failure === 'deferred' && message.attemptCount < MAX_DEFERRAL_COUNT;
    services.logger.warn(
      { memberId: message.memberId, willRetry },
      `Mail was rejected: ${String(error).replaceAll(message.recipient, 'recipient')}`,
    );
    if (willRetry) {
      const delayMs = Math.min(HOUR_MS, 1000 * 2 ** message.attemptCount);
      await db
        .updateTable('mailOutbox')
        .set({
          attemptCount: message.attemptCount + 1,
          retryAt: addMilliseconds(now, delayMs),
        })
        .where((eb) => eb.and(primaryKey))
        .execute();
      return true;
    }
  }
  await db
    .deleteFrom('mailOutbox')
    .where((eb) => eb.and(primaryKey))
    .execute();
  return true;
}

/** Returns whether to continue with another batch. */
async function deliverBatch(context: Context): Promise<boolean> {
  // One sender at a time, so that a stalled mail server occupies only one job slot.
  if (!(await tryAcquireNamedLock(context.db, 'mail-delivery'))) return false;
  const messages = await context.db
    .selectFrom('mailOutbox')
    .selectAll()
    .where((eb) => eb('retryAt', 'is', null).or('retryAt', '<=', context.now))
    .orderBy('sequence')
    .limit(BATCH_SIZE)
    .execute();
  const outcomes = await Promise.all(
    messages.map((message) => deliverMessage(context, message)),
  );
  return messages.length > 0 && outcomes.every(Boolean);
}

async function deliverOutbox(
  services: Services,
  _payload: object,
  shutdownSignal: AbortSignal,
): Promise<void> {
  let shouldContinue = true;
  while (shouldContinue && !shutdownSignal.aborted)
    shouldContinue = await runTransaction(services, deliverBatch);

  const remainingMessage = await services.db
    .selectFrom('mailOutbox')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (remainingMessage) {
    await enqueueJob(
      services.db,
      deliverMailTask,
      {},
      { delaySeconds: RETRY_DELAY_SECONDS, key: 'retry_mail' },
    );
  }
}

// The schedule picks up mail whose job was lost with a killed server.
export const deliverMailHandler = defineTaskHandler(
  deliverMailTask,
  deliverOutbox,
  { intervalMinutes: 1 },
);
