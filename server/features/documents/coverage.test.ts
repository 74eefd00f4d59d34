import { documentEndpoints } from '@rotaloom/core/contract/documents';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  getDocument,
  requireComplianceType,
  submitApprovedUpload,
  submitUpload,
} from '@rotaloom/test/documents';
import { createShift } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, expect, test } from 'vitest';

const timeZone = 'America/Los_Angeles';
const ASSIGNED = { status: 201 };
const NOT_COMPLIANT = { status: 409, body: { reasons: ['compliance'] } };

const server = await startTestServer();
let agency: Agency;
let worker: TestMember;
let documentId: string;

beforeEach(async () => {
  agency = await createAgency(server, { timeZone });
  worker = await agency.addMember();
  await requireComplianceType(server, agency);
  documentId = (await worker.call(documentEndpoints.list)).items[0]!.id;
});

async function assignShift(start = '2027-01-12T17:00:00.000Z') {
  const shift = await createShift(agency, { start, timeZone });
  return agency.admin.post('/assignments', {
    shiftId: shift.id,
    memberId: worker.id,
  });
}

test('a submitted upload covers no shift', async () => {
  await submitUpload(worker, documentId);
  expect(await assignShift()).toMatchObject(NOT_COMPLIANT);
});

test('expiry 2027-06-30 covers a shift at 18:00 that day in Los Angeles', async () => {
  await submitApprovedUpload(agency, documentId, '2027-06-30');
  expect(await assignShift('2027-07-01T01:00:00.000Z')).toMatchObject(ASSIGNED);
});

test('expiry 2027-06-30 covers no shift on 1 July, without waiting for the nightly job', async () => {
  await submitApprovedUpload(agency, documentId, '2027-06-30');
  expect(await assignShift('2027-07-01T07:00:00.000Z')).toMatchObject(
    NOT_COMPLIANT,
  );
});

test('an upload with no expiry still covers after a dated one ends', async () => {
  await submitApprovedUpload(agency, documentId);
  await submitApprovedUpload(agency, documentId, '2027-01-10');
  expect(await assignShift()).toMatchObject(ASSIGNED);
});

test('a replaced document is submitted, and still covered by the earlier upload', async () => {
  await submitApprovedUpload(agency, documentId, '2027-06-30');
  await submitUpload(worker, documentId, '2030-06-30');
  expect(await getDocument(agency, documentId)).toMatchObject({
    status: 'submitted',
    coveredUntil: '2027-06-30',
  });
  expect(await assignShift()).toMatchObject(ASSIGNED);
});

test('the earlier upload still covers after its replacement is rejected', async () => {
  await submitApprovedUpload(agency, documentId, '2027-06-30');
  const replacement = await submitUpload(worker, documentId, '2030-06-30');
  await agency.admin.post(`/uploads/${replacement.id}/reject`, {
    reason: 'Blurred',
  });
  expect(await getDocument(agency, documentId)).toMatchObject({
    status: 'rejected',
    coveredUntil: '2027-06-30',
  });
  expect(await assignShift()).toMatchObject(ASSIGNED);
});

test('a revoked upload covers no shift', async () => {
  const upload = await submitApprovedUpload(agency, documentId);
  await agency.admin.post(`/uploads/${upload.id}/revoke`, {
    reason: 'Withdrawn by the issuer',
  });
  expect(await getDocument(agency, documentId)).toMatchObject({
    status: 'rejected',
    complianceStatus: 'missing',
  });
  expect(await assignShift()).toMatchObject(NOT_COMPLIANT);
});
