import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@rotaloom/core/rules/time';
import { createAgency, createUser } from '@rotaloom/test/agency';
import { connectLiveClient } from '@rotaloom/test/live';
import {
  acceptAssignment,
  assignMember,
  createOfferedAssignment,
  createShift,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';
import { closeServices, openServices } from './services';

const server = await startTestServer();

/** An action emits its events before it responds, so every earlier event precedes this marker. */
async function collectReceivedTopics(member, { topics }) {
  await member.patch('/notification-preferences', {
    category: 'pay',
    push: true,
  });
  await expect.poll(() => topics.at(-1)).toBe('account');
  return topics.slice(0, -1);
}

test('a worker receives an event for a new offer', async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const { topics } = await connectLiveClient(worker);
  await createOfferedAssignment(agency, worker);
  await expect
    .poll(() => topics)
    .toEqual(expect.arrayContaining(['shifts', 'notifications']));
});

test('a manager receives an event when a worker accepts', async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const offer = await createOfferedAssignment(agency, worker);
  const { topics } = await connectLiveClient(
    await agency.addMember({ role: 'manager' }),
  );
  await acceptAssignment(worker, offer);
  await expect.poll(() => topics).toContain('shifts');
});

test('an Admin receives an event when a worker accepts', async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const offer = await createOfferedAssignment(agency, worker);
  const { topics } = await connectLiveClient(agency.admin);
  await acceptAssignment(worker, offer);
  await expect.poll(() => topics).toContain('shifts');
});

test('a manager of another location receives no event when a worker accepts', async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const offer = await createOfferedAssignment(agency, worker);
  const location = await agency.admin.post('/locations', { name: 'Oak House' });
  const manager = await agency.addMember({
    role: 'manager',
    locationIds: [location.body.id],
  });
  const client = await connectLiveClient(manager);
  await acceptAssignment(worker, offer);
  expect(await collectReceivedTopics(manager, client)).toEqual([]);
});

test('a worker receives no event for a draft', async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const client = await connectLiveClient(worker);
  await assignMember(agency, await createShift(agency), worker);
  expect(await collectReceivedTopics(worker, client)).toEqual([]);
});

test("an Admin receives no event for another organisation's change", async () => {
  const { admin } = await createAgency(server);
  const client = await connectLiveClient(admin);
  await createShift(await createAgency(server));
  expect(await collectReceivedTopics(admin, client)).toEqual([]);
});

test('a non-member cannot connect', async () => {
  const agency = await createAgency(server);
  const nonMember = await createUser(server, undefined, agency.id);
  await expect(connectLiveClient(nonMember)).rejects.toThrow(
    'organisation_not_found',
  );
});

test('signing out closes the socket', async () => {
  const { admin } = await createAgency(server);
  const { socket } = await connectLiveClient(admin);
  await admin.post('/auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
});

test('removal closes the socket', async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const { socket } = await connectLiveClient(worker);
  await agency.admin.delete(`/members/${worker.id}`);
  await expect.poll(() => socket.connected).toBe(false);
});

test('the nightly job closes the socket of an expired session', async () => {
  const { admin } = await createAgency(server);
  const { socket } = await connectLiveClient(admin);
  server.clock.advanceTime(31 * DAY_MS);
  await server.runNightlyJob();
  await expect.poll(() => socket.connected).toBe(false);
});

// An event for 500 members exceeds a NOTIFY payload, so the adapter relays it in two statements.
test.each([1, 500])(
  'a process relays its last event, for %i members, before it closes',
  async (memberCount) => {
    const { admin } = await createAgency(server);
    const { topics } = await connectLiveClient(admin);
    const otherIds = Array.from({ length: memberCount - 1 }, () =>
      randomUUID(),
    );
    const services = await openServices(server.services.settings, server.clock);

    services.live.publishToAudience(
      { memberIds: [admin.id, ...otherIds], locationIds: [] },
      ['payRuns'],
    );
    await closeServices(services);

    await expect.poll(() => topics).toContain('payRuns');
  },
);
