import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { assignDocument, createComplianceType } from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let manager: TestMember;
let worker: TestMember;
let typeId: string;

beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager' });
  worker = await agency.addMember();
  typeId = (await createComplianceType(agency)).id;
});

test('an assigned document starts as missing', async () => {
  expect(
    await manager.post('/documents', { memberId: worker.id, typeId }),
  ).toMatchObject({
    status: 201,
    body: {
      memberId: worker.id,
      typeId,
      status: 'missing',
      currentUploadId: null,
    },
  });
});

test('assigning a type twice notifies the worker once', async () => {
  await manager.post('/documents', { memberId: worker.id, typeId });
  await manager.post('/documents', { memberId: worker.id, typeId });
  expect(await listNotificationTexts(worker, 'document_requested')).toEqual([
    'Please upload your First aid.',
  ]);
});

test('a Manager assigns a type to the workers of a location, and to nobody else', async () => {
  await agency.addMember();
  await agency.addMember({ locationIds: [] });
  const response = await manager.post('/documents/bulk', {
    typeId,
    locationIds: [agency.locationId],
  });
  expect(response.body).toEqual({ assignedCount: 2 });
});

test('a bulk assignment that names an unmanaged person assigns nothing', async () => {
  const unmanagedWorker = await agency.addMember({ locationIds: [] });
  const response = await manager.post('/documents/bulk', {
    typeId,
    memberIds: [worker.id, unmanagedWorker.id],
  });
  expect(response.status).toBe(403);
  expect((await worker.get('/documents')).body).toMatchObject({ items: [] });
});

test("another organisation's type is not found", async () => {
  const foreignType = await createComplianceType(await createAgency(server));
  expect(
    (
      await manager.post('/documents', {
        memberId: worker.id,
        typeId: foreignType.id,
      })
    ).status,
  ).toBe(404);
});

test('a manager can stop asking for a type that they assigned', async () => {
  const document = await assignDocument(agency, worker, {
    name: 'Fire safety',
  });
  await manager.delete(`/documents/${document.id}`);
  expect((await worker.get('/documents')).body).toMatchObject({ items: [] });
});
