import { complianceEndpoints } from '@rotaloom/core/contract/compliance';
import { documentEndpoints } from '@rotaloom/core/contract/documents';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  assignDocument,
  grantDocument,
  requireComplianceType,
  submitUpload,
} from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let manager: TestMember;
let expiredWorker: TestMember;

// Each worker is named after the compliance status of their First aid.
beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager', jobIds: [] });
  expiredWorker = await agency.addMember({ displayName: 'Expired' });
  const expiringWorker = await agency.addMember({ displayName: 'Expiring' });
  const compliantWorker = await agency.addMember({ displayName: 'Compliant' });
  const pendingWorker = await agency.addMember({ displayName: 'Pending' });
  await agency.addMember({ displayName: 'Missing' });
  await agency.addMember({ displayName: 'Missing elsewhere', locationIds: [] });

  const { id: typeId } = await requireComplianceType(server, agency);
  await grantDocument(server, agency, {
    memberId: expiredWorker.id,
    typeId,
    expiresOn: '2027-01-03',
  });
  await grantDocument(server, agency, {
    memberId: expiringWorker.id,
    typeId,
    expiresOn: '2027-02-03',
  });
  await grantDocument(server, agency, {
    memberId: compliantWorker.id,
    typeId,
    expiresOn: '2027-02-04',
  });
  await submitUpload(
    pendingWorker,
    (await pendingWorker.call(documentEndpoints.list)).items[0]!.id,
  );
});

async function listMemberNames(reader: TestMember, query: object = {}) {
  const { items } = await reader.call(complianceEndpoints.listDocuments, {
    query,
  });
  return items.map((document) => document.memberName);
}

test("the summary counts the documents of a Manager's workers by status", async () => {
  expect((await manager.get('/compliance/summary')).body).toEqual({
    documentCounts: {
      expired: 1,
      missing: 1,
      pending: 1,
      expiring: 1,
      compliant: 1,
    },
    bookingRiskCount: 0,
  });
});

test('the list holds expired, then missing, then expiring documents', async () => {
  expect(await listMemberNames(agency.admin)).toEqual([
    'Expired',
    'Missing',
    'Missing elsewhere',
    'Expiring',
  ]);
});

test('the list filters by status and location', async () => {
  expect(
    await listMemberNames(agency.admin, {
      status: 'missing',
      locationId: agency.locationId,
    }),
  ).toEqual(['Missing']);
});

test('the list filters by type', async () => {
  const { typeId } = await assignDocument(agency, expiredWorker, {
    name: 'DBS',
  });
  expect(await listMemberNames(manager, { typeId })).toEqual(['Expired']);
});

test("a member's compliance status is the worst of their documents", async () => {
  await assignDocument(agency, expiredWorker, { name: 'DBS' });
  expect(
    (await manager.get(`/members/${expiredWorker.id}`)).body,
  ).toMatchObject({ complianceStatus: 'expired' });
});

describe('Remind all', () => {
  test('reminds the people whose document is expired, missing or expiring', async () => {
    expect((await manager.post('/compliance/reminders')).body).toEqual({
      remindedCount: 3,
      skippedCount: 0,
    });
  });

  test('names all of one person’s documents in one notification', async () => {
    await requireComplianceType(server, agency, { name: 'DBS' });
    await manager.post('/compliance/reminders');
    expect(
      await listNotificationTexts(expiredWorker, 'document_requested'),
    ).toEqual([
      'Please upload your DBS and First aid (expired 3 January 2027).',
      // These were sent when each type became required.
      'Please upload your DBS.',
      'Please upload your First aid.',
    ]);
  });

  test('skips the people whom anyone reminded in the last 24 hours', async () => {
    await manager.post('/compliance/reminders');
    expect((await agency.admin.post('/compliance/reminders')).body).toEqual({
      remindedCount: 1,
      skippedCount: 3,
    });
  });

  test('reminds again after 24 hours', async () => {
    await manager.post('/compliance/reminders');
    await server.setTime('2027-01-05T09:01:00Z');
    await manager.post('/compliance/reminders');
    expect(
      await listNotificationTexts(expiredWorker, 'document_requested'),
    ).toEqual([
      'Please upload your First aid (expired 3 January 2027).',
      'Please upload your First aid (expired 3 January 2027).',
      'Please upload your First aid.',
    ]);
  });
});
