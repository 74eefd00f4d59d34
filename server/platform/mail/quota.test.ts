import { DAY_MS } from '@rotaloom/core/rules/time';
import { createAgency } from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import {
  assignMember,
  createOfferedAssignment,
  createPublishedShift,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';
import { runSystemAction } from '../actions/organisationAction';
import { createReadContext } from '../actions/transaction';
import { consumeMailQuota } from './quota';

const server = await startTestServer();

async function countAllowedMessages(sender, recipients) {
  const messages = recipients.map((recipient) => ({ sender, recipient }));
  return (await consumeMailQuota(createReadContext(server.services), messages))
    .length;
}

test("a worker's account can cause 10,000 messages a day", async () => {
  const recipients = Array.from(
    { length: 10_001 },
    (_, index) => `person-${index}@example.test`,
  );
  expect(
    await countAllowedMessages(
      { userId: 'worker', role: 'worker' },
      recipients,
    ),
  ).toBe(10_000);
});

describe('after an Admin has caused 200 messages to one address', () => {
  let agency;
  let worker;

  beforeEach(async () => {
    agency = await createAgency(server);
    worker = await agency.addMember();
    await countAllowedMessages(
      { userId: agency.admin.userId, role: 'admin' },
      Array(200).fill(worker.email),
    );
  });

  async function deliverMail() {
    await server.runJobs();
    return server.mail.listMessagesTo(worker.email);
  }

  test('their next offer appears in the app and is not mailed', async () => {
    await createOfferedAssignment(agency, worker);
    expect(await deliverMail()).toEqual([]);
    expect(await listNotificationTexts(worker, 'shift_offered')).toHaveLength(
      1,
    );
  });

  test('their invitation from a new organisation is not mailed', async () => {
    const { body } = await agency.admin.post('/organisations', {
      name: 'Second',
      timeZone: 'UTC',
      currency: 'GBP',
    });
    const { status } = await agency.admin.post(
      '/members',
      { email: worker.email, role: 'worker' },
      { 'organisation-id': body.id },
    );
    expect([status, await deliverMail()]).toEqual([201, []]);
  });

  test("a background job's notification is not mailed", async () => {
    await runSystemAction(server.services, agency.id, [], async (context) =>
      context.notifyMember({
        memberId: worker.id,
        kind: 'shift_reminder',
        refId: agency.id,
        text: 'Reminder',
      }),
    );
    expect(await deliverMail()).toEqual([]);
  });

  test("another manager's offer is mailed", async () => {
    const manager = await agency.addMember({ role: 'manager' });
    await assignMember(
      { ...agency, admin: manager },
      await createPublishedShift(agency),
      worker,
    );
    expect(await deliverMail()).toHaveLength(1);
  });

  test('their offer a day later is mailed', async () => {
    server.clock.advanceTime(DAY_MS);
    await createOfferedAssignment(agency, worker);
    expect(await deliverMail()).toHaveLength(1);
  });
});
