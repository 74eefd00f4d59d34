import { MINUTE_MS } from '@rotaloom/core/rules/time';
import { createAgency, createUser, generateEmail } from '@rotaloom/test/agency';
import { inviteMember } from '@rotaloom/test/people';
import { startTestServer } from '@rotaloom/test/testServer';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { deliverMailHandler } from './delivery';
import { SMTP_CONNECTION_COUNT } from './mailer';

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

describe('a leased message that waits for a connection', () => {
  beforeEach(async () => {
    const agency = await createAgency(server);
    for (let index = 0; index < SMTP_CONNECTION_COUNT; index++)
      await inviteMember(agency);
  });

  /** Holds the batch's first messages until `sendRequest` has completed. */
  function deliverOutboxDuring(sendRequest: () => Promise<unknown>) {
    let response: Promise<unknown> | undefined;
    vi.spyOn(mailer, 'sendPooled').mockImplementation(async (message) => {
      response ??= sendRequest();
      await response;
      await sendPooled(message);
    });
    return deliverOutbox();
  }

  test('is not sent after its recipient deletes their account', async () => {
    const agency = await createAgency(server);
    const user = await createUser(server);
    await inviteMember(agency, { email: user.email });
    await deliverOutboxDuring(() => user.delete('/me'));
    expect(server.mail.listMessagesTo(user.email)).toEqual([]);
  });

  test('is not sent after its organisation is closed', async () => {
    const agency = await createAgency(server);
    const email = generateEmail();
    await inviteMember(agency, { email });
    await deliverOutboxDuring(() =>
      agency.admin.post('/organisation/close', { name: 'Harbour Care' }),
    );
    expect(server.mail.listMessagesTo(email)).toEqual([]);
  });

  test('is sent after another organisation is closed', async () => {
    const { admin } = await createAgency(server);
    const recipient = await enqueueMessage();
    await deliverOutboxDuring(() =>
      admin.post('/organisation/close', { name: 'Harbour Care' }),
    );
    expect(server.mail.listMessagesTo(recipient)).toHaveLength(1);
  });
});
