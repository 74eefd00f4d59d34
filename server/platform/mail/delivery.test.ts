import { MINUTE_MS } from '@rotaloom/core/rules/time';
import { createAgency, generateEmail } from '@rotaloom/test/agency';
import { inviteMember } from '@rotaloom/test/people';
import { startTestServer } from '@rotaloom/test/testServer';
import { afterEach, expect, test, vi } from 'vitest';
import { deliverMailHandler } from './delivery';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const { mailer, pool } = server.services;
const sendPooled = mailer.sendPooled.bind(mailer);

afterEach(() => vi.restoreAllMocks());

function deliverOutbox(): Promise<void> {
  return deliverMailHandler.run(
    server.services,
    {},
    new AbortController().signal,
  );
}

/** Returns the recipient. */
async function enqueueMessage(): Promise<string> {
  const email = generateEmail();
  await inviteMember(await createAgency(server), { email });
  return email;
}

async function listWaitingRecipients(): Promise<string[]> {
  const messages = await server.db
    .selectFrom('mailOutbox')
    .select('recipient')
    .execute();
  return messages.map((message) => message.recipient);
}

test('an accepted message is recorded while another is still being sent', async () => {
  const slowRecipient = await enqueueMessage();
  await enqueueMessage();
  let resumeSending = (): void => {};
  const resumption = new Promise<void>((resolve) => (resumeSending = resolve));
  vi.spyOn(mailer, 'sendPooled').mockImplementation(async (message) => {
    if (message.recipient === slowRecipient) await resumption;
    await sendPooled(message);
  });

  const delivery = deliverOutbox();
  await expect.poll(listWaitingRecipients).toEqual([slowRecipient]);
  resumeSending();
  await delivery;
});

test('a second sender skips a message whose sender has lost its lock', async () => {
  const recipient = await enqueueMessage();
  vi.spyOn(mailer, 'sendPooled').mockImplementationOnce(async (message) => {
    await pool.query(`
      select pg_terminate_backend(pid, 30000) from pg_locks
      where locktype = 'advisory' and database = (select oid from pg_database where datname = current_database())
    `);
    await deliverOutbox();
    await sendPooled(message);
  });

  await expect(deliverOutbox()).rejects.toThrow();
  expect(server.mail.listMessagesTo(recipient)).toHaveLength(1);
});

test('a message accepted during a database outage is not sent again', async () => {
  const recipient = await enqueueMessage();
  vi.spyOn(mailer, 'sendPooled').mockImplementationOnce(async (message) => {
    await sendPooled(message);
    vi.spyOn(pool, 'connect').mockRejectedValueOnce(
      new Error('Connection terminated unexpectedly'),
    );
  });

  await deliverOutbox();
  server.clock.advanceTime(MINUTE_MS);
  await deliverOutbox();
  expect(server.mail.listMessagesTo(recipient)).toHaveLength(1);
});
