import { setTimeout as delay } from 'node:timers/promises';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@rotaloom/core/rules/time';
import { sql, type Selectable } from 'kysely';
import pLimit from 'p-limit';
import { z } from 'zod';
import { tryAcquireNamedLock } from '../database/locks';
import { isDatabaseOutage } from '../database/outage';
import type { MailOutbox } from '../database/schema.generated';
import { defineTask, defineTaskHandler, enqueueJob } from '../jobs/task';
import type { Services } from '../services';
import { SMTP_CONNECTION_COUNT } from './mailer';
import { classifySmtpError } from './smtpFailure';

const BATCH_SIZE = 50;
/** A sender that loses its database connection loses its lock too, and has this long to record what it sent. */
const LEASE_MS = MINUTE_MS;
const DELETE_RETRY_DELAY_MS = 250;
const RETRY_DELAY_SECONDS = 5;
/** About three days of hourly attempts at a message that the mail server keeps deferring. */
const MAX_DEFERRAL_COUNT = 80;

type OutboxMessage = Selectable<MailOutbox>;

export const deliverMailTask = defineTask('deliver_mail', z.object({}));

async function leaseMessages({
  db,
  clock,
}: Services): Promise<OutboxMessage[]> {
  const now = clock.getNow();
  const { rows } = await sql<OutboxMessage>`
    update mail_outbox set retry_at = ${addMilliseconds(now, LEASE_MS)}
    where sequence = any(array(
      select sequence from mail_outbox
      where retry_at is null or retry_at <= ${now}
      order by sequence limit ${BATCH_SIZE}
      for update skip locked
    ))
    returning *
  `.execute(db);
  return rows.sort((first, second) => first.sequence - second.sequence);
}

async function releaseMessages(
  { db }: Services,
  messages: OutboxMessage[],
): Promise<void> {
  await sql`
    update mail_outbox set retry_at = null
    where sequence = any(${messages.map((message) => message.sequence)}::bigint[])
  `.execute(db);
}

/** Commits by itself and outlasts a database outage, because a message that stays is sent again. */
async function deleteMessage(
  { db }: Services,
  { orgId, id }: OutboxMessage,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const statement = sql`delete from mail_outbox where org_id = ${orgId} and id = ${id}`;
  while (true) {
    try {
      await statement.execute(db);
      return;
    } catch (error) {
      const isOutage = error instanceof Error && isDatabaseOutage(error);
      if (!isOutage || shutdownSignal.aborted) throw error;
      await delay(DELETE_RETRY_DELAY_MS);
    }
  }
}

async function deferMessage(
  { db, clock }: Services,
  { orgId, id, attemptCount }: OutboxMessage,
): Promise<void> {
  const delayMs = Math.min(HOUR_MS, 1000 * 2 ** attemptCount);
  await db
    .updateTable('mailOutbox')
    .set({
      attemptCount: attemptCount + 1,
      retryAt: addMilliseconds(clock.getNow(), delayMs),
    })
    .where((eb) => eb.and({ orgId, id }))
    .execute();
}

async function isInOutbox(
  { db }: Services,
  { orgId, id }: OutboxMessage,
): Promise<boolean> {
  const row = await db
    .selectFrom('mailOutbox')
    .select('id')
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns false if the mail server is unavailable, which leaves the message in the outbox. */
async function deliverMessage(
  services: Services,
  message: OutboxMessage,
  shutdownSignal: AbortSignal,
): Promise<boolean> {
  // A removal, an erasure or a closing may have deleted it since its batch was leased.
  if (!(await isInOutbox(services, message))) return true;
  try {
    await services.mailer.sendPooled(message);
  } catch (error) {
    const failure = classifySmtpError(error);
    const cause = String(error).replaceAll(message.recipient, 'recipient');
    if (failure === 'unavailable') {
      services.logger.warn(`Mail server is unavailable: ${cause}`);
      return false;
    }
    const willRetry =
      failure === 'deferred' && message.attemptCount < MAX_DEFERRAL_COUNT;
    services.logger.warn(
      { memberId: message.memberId, willRetry },
      `Mail was rejected: ${cause}`,
    );
    if (willRetry) {
      await deferMessage(services, message);
      return true;
    }
  }
  await deleteMessage(services, message, shutdownSignal);
  return true;
}

/** Returns whether to continue with another batch. */
async function deliverBatch(
  services: Services,
  shutdownSignal: AbortSignal,
): Promise<boolean> {
  const messages = await leaseMessages(services);
  const unsentMessages: OutboxMessage[] = [];
  const limitConcurrency = pLimit(SMTP_CONNECTION_COUNT);
  const deliveries = messages.map((message) =>
    limitConcurrency(async () => {
      const isStopped = shutdownSignal.aborted || unsentMessages.length > 0;
      if (
        isStopped ||
        !(await deliverMessage(services, message, shutdownSignal))
      )
        unsentMessages.push(message);
    }),
  );
  // One failure must not end the caller's lock while other messages are still being sent.
  await Promise.allSettled(deliveries);
  await Promise.all(deliveries);

  if (unsentMessages.length === 0) return messages.length > 0;
  await releaseMessages(services, unsentMessages);
  return false;
}

async function deliverOutbox(
  services: Services,
  _payload: object,
  shutdownSignal: AbortSignal,
): Promise<void> {
  let shouldContinue = true;
  while (shouldContinue && !shutdownSignal.aborted) {
    // The transaction only holds the lock. With one sender, a stalled mail server occupies one job slot.
    shouldContinue = await services.db
      .transaction()
      .execute(
        async (transaction) =>
          (await tryAcquireNamedLock(transaction, 'mail-delivery')) &&
          deliverBatch(services, shutdownSignal),
      );
  }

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
