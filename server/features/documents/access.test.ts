import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  assignDocument,
  createPdfBuffer,
  submitApprovedUpload,
} from '@rotaloom/test/documents';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let manager: TestMember;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager' });
  worker = await agency.addMember({ displayName: 'Wen Worker' });
});

async function createUpload(owner: TestMember) {
  return submitApprovedUpload(agency, (await assignDocument(agency, owner)).id);
}

/** The distinct statuses of every request that reads the upload or its document. */
async function listReadStatuses(
  reader: TestMember,
  upload: Awaited<ReturnType<typeof createUpload>>,
) {
  const paths = [
    `/documents?memberId=${upload.memberId}`,
    `/documents/${upload.documentAssignmentId}`,
    `/documents/${upload.documentAssignmentId}/uploads`,
    `/uploads/${upload.id}`,
    `/uploads/${upload.id}/file`,
  ];
  const responses = await Promise.all(paths.map((path) => reader.get(path)));
  return [...new Set(responses.map((response) => response.status))];
}

test('the owner downloads the bytes that were uploaded', async () => {
  const upload = await createUpload(worker);
  expect((await worker.get(`/uploads/${upload.id}/file`)).body).toEqual(
    createPdfBuffer(),
  );
});

test('a file is served uncached and never as a page that can run script', async () => {
  const upload = await createUpload(worker);
  const { headers } = await worker.get(`/uploads/${upload.id}/file`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename="Wen Worker - First aid.pdf"',
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test("a worker's manager can read their documents", async () => {
  expect(await listReadStatuses(manager, await createUpload(worker))).toEqual([
    200,
  ]);
});

test("a colleague cannot read a worker's documents", async () => {
  expect(
    await listReadStatuses(
      await agency.addMember(),
      await createUpload(worker),
    ),
  ).toEqual([403]);
});

test("a Manager of other locations cannot read a worker's documents", async () => {
  const otherManager = await agency.addMember({
    role: 'manager',
    locationIds: [],
  });
  expect(
    await listReadStatuses(otherManager, await createUpload(worker)),
  ).toEqual([403]);
});

test("a Manager cannot read another Manager's documents", async () => {
  const otherManager = await agency.addMember({ role: 'manager' });
  expect(
    await listReadStatuses(otherManager, await createUpload(manager)),
  ).toEqual([403]);
});

test("another organisation's Admin cannot find the documents", async () => {
  const { admin } = await createAgency(server);
  expect(await listReadStatuses(admin, await createUpload(worker))).toEqual([
    404,
  ]);
});

test("a removed worker's approved files are for Admins only", async () => {
  const upload = await createUpload(worker);
  await agency.admin.delete(`/members/${worker.id}`);
  expect(await listReadStatuses(manager, upload)).toEqual([403]);
  expect(await listReadStatuses(agency.admin, upload)).toEqual([200]);
});
