import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';
import { createAgency, generateEmail } from '../support/agency';
import { connectLiveClient } from '../support/live';
import { lockTable, createDeployment } from './deployment';
import { createDraftRota } from './draftRota';
import { startTcpProxy } from './tcpProxy';
import { listStoredWrites, runWriteLoad } from './writeLoad';

const deployment = await createDeployment(afterAll);
const proxy = await startTcpProxy(deployment.variables.DATABASE_URL, 5432);
const services = await deployment.openServices();
let server;
let handle;

beforeEach(async () => {
  proxy.reconnect();
  server = await deployment.startServer({
    DATABASE_URL: proxy.url,
    LOG_LEVEL: 'warn',
  });
  handle = { url: server.url, services };
});

// A connection that the outage leaked from the pool would block the shutdown.
afterEach(async () => expect(await server.stop(), server.readLog()).toBe(0));

async function interruptDatabase() {
  proxy.disconnect();
  expect((await fetch(`${server.url}/health`)).status).toBe(503);
  proxy.reconnect();
}

test('a request during an outage gives 503 with Retry-After', async () => {
  const { admin } = await createAgency(handle);
  proxy.disconnect();
  const { status, headers, body } = await admin.get('/locations');
  expect([status, body.code, headers.get('retry-after')]).toEqual([
    503,
    'database_unavailable',
    '5',
  ]);
});

test('under load, every acknowledged write is stored once', async () => {
  const { id, admin } = await createAgency(handle);
  const acknowledgedIds = await runWriteLoad([admin], interruptDatabase);
  expect(await listStoredWrites(services, id)).toEqual(acknowledgedIds);
});

test('jobs resume after an outage that interrupts one', async () => {
  const { agency, rotaPath } = await createDraftRota(handle);
  const { waitUntilBlocked, unlockTable } = await lockTable(
    services,
    'mail_outbox',
  );
  await agency.admin.post(`${rotaPath}/publish`);
  await waitUntilBlocked();
  proxy.disconnect();
  await expect.poll(server.readLog).toContain('Failed to fail jobs');
  proxy.reconnect();
  await unlockTable();

  const email = generateEmail();
  await agency.admin.post('/members', { email, role: 'worker' });
  await expect
    .poll(() => deployment.mail.listMessagesTo(email))
    .toHaveLength(1);
});

test('after an outage a socket is closed, and a new one receives events from other servers', async () => {
  const { id, admin } = await createAgency(handle);
  const { socket } = await connectLiveClient(admin);
  await interruptDatabase();
  await expect.poll(() => socket.connected).toBe(false);

  const { topics } = await connectLiveClient(admin);
  // Repeated, because the server closes its sockets just before its LISTEN takes effect.
  await expect
    .poll(() => {
      services.live.publishToManagers(id, ['jobs']);
      return topics;
    })
    .toContain('jobs');
});

test('an export fails when an outage interrupts its cursor', async () => {
  const { admin } = await createAgency(handle);
  const { waitUntilBlocked } = await lockTable(services, 'audit_entries');
  await Promise.all([
    expect(admin.get('/exports/audit?format=csv')).rejects.toThrow(
      /terminated|fetch failed/,
    ),
    waitUntilBlocked().then(interruptDatabase),
  ]);
});
