import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { get } from 'node:http';
import { join } from 'node:path';
import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import { AdjustableClock } from '@rotaloom/dev/adjustableClock';
import { deleteOrphanFiles } from '@rotaloom/server/features/documents/storage';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createAgency } from '../support/agency';
import { assignDocument, submitUpload } from '../support/documents';
import { connectLiveClient } from '../support/live';
import { listNotificationTexts } from '../support/notifications';
import { createApprovedTimesheet } from '../support/pay';
import { lockTable, createDeployment, switchServer } from './deployment';
import { createDraftRota } from './draftRota';
import { listStoredWrites, runWriteLoad } from './writeLoad';

const deployment = await createDeployment(afterAll);
const stableServer = await deployment.startServer({ PROCESS_ROLE: 'api' });
const services = await deployment.openServices();
const handle = { url: stableServer.url, services };
let targetServer;

beforeEach(async () => {
  targetServer = await deployment.startServer();
  return () => targetServer.stop('SIGKILL');
});

/** An action writes its audit entries after its own rows, so the kill leaves those uncommitted. */
async function killDuringRequest(client, sendRequest) {
  const { waitUntilBlocked, unlockTable } = await lockTable(
    services,
    'audit_entries',
  );
  await Promise.all([
    expect(sendRequest(switchServer(client, targetServer))).rejects.toThrow(
      'fetch failed',
    ),
    waitUntilBlocked().then(() => targetServer.stop('SIGKILL')),
  ]);
  await unlockTable();
}

describe('SIGKILL', () => {
  test('an interrupted publish changes nothing, and its retry notifies once', async () => {
    const { agency, worker, rotaPath } = await createDraftRota(handle);
    const publishRota = (client) =>
      client.post(`${rotaPath}/publish`, {}, { 'idempotency-key': 'publish' });

    await killDuringRequest(agency.admin, publishRota);
    expect((await agency.admin.get(rotaPath)).body).toMatchObject({
      status: 'draft',
      shifts: [{ assignments: [{ status: 'draft' }] }],
    });

    expect((await publishRota(agency.admin)).body.status).toBe('published');
    expect(await listNotificationTexts(worker, 'rota_published')).toHaveLength(
      1,
    );
  });

  test('an interrupted upload leaves no record, and the nightly job deletes its file', async () => {
    const agency = await createAgency(handle);
    const worker = await agency.addMember();
    const { id } = await assignDocument(agency, worker);
    const listFiles = () => readdir(join(deployment.filesDirectory, agency.id));

    await killDuringRequest(worker, (client) => submitUpload(client, id));
    expect((await worker.get(`/documents/${id}/uploads`)).body.items).toEqual(
      [],
    );
    expect(await listFiles()).toHaveLength(1);

    const tomorrow = addMilliseconds(services.clock.getNow(), DAY_MS);
    await deleteOrphanFiles({
      ...services,
      clock: new AdjustableClock(tomorrow),
    });
    expect(await listFiles()).toEqual([]);
  });

  test('an interrupted pay run locks no hours, and its retry pays them once', async () => {
    const agency = await createAgency(handle);
    const date = addMilliseconds(services.clock.getNow(), -7 * DAY_MS).slice(
      0,
      10,
    );
    await createApprovedTimesheet(agency, await agency.addMember(), {
      start: `${date}T09:00:00.000Z`,
    });
    const createPayRun = (client) =>
      client.post('/pay-runs', { from: date, to: date });

    await killDuringRequest(agency.admin, createPayRun);
    expect((await createPayRun(agency.admin)).status).toBe(201);
    expect((await agency.admin.get('/pay-runs')).body.items).toMatchObject([
      { number: 1, total: '96.00' },
    ]);
  });

  test('under load, every acknowledged write is stored once', async () => {
    const { id, admin } = await createAgency(handle);
    const acknowledgedIds = await runWriteLoad(
      [admin, switchServer(admin, targetServer)],
      () => targetServer.stop('SIGKILL'),
    );
    expect(await listStoredWrites(services, id)).toEqual(acknowledgedIds);
  });
});

test('SIGTERM closes sockets, completes the request in progress and exits with 0', async () => {
  const { agency, rotaPath } = await createDraftRota(handle);
  const admin = switchServer(agency.admin, targetServer);
  const { socket } = await connectLiveClient(admin);
  const { waitUntilBlocked, unlockTable } = await lockTable(
    services,
    'audit_entries',
  );
  const response = admin.post(`${rotaPath}/publish`);
  await waitUntilBlocked();

  const exitCode = targetServer.stop('SIGTERM');
  await expect.poll(() => socket.connected).toBe(false);
  await unlockTable();

  expect((await response).body.status).toBe('published');
  expect(await exitCode).toBe(0);
});

test('SIGTERM lets a read finish after its client has disconnected', async () => {
  const { agency, rotaPath } = await createDraftRota(handle);
  const admin = switchServer(agency.admin, targetServer);
  const { socket } = await connectLiveClient(admin);
  const { waitUntilBlocked, unlockTable } = await lockTable(services, 'rotas');
  const request = get(targetServer.url + rotaPath, {
    headers: admin.getHeaders(),
  });
  await waitUntilBlocked();
  await once(request.destroy(), 'error');

  const exitCode = targetServer.stop('SIGTERM');
  await expect.poll(() => socket.connected).toBe(false);
  await unlockTable();

  await exitCode;
  expect(targetServer.readLog()).not.toContain('Request failed');
});
