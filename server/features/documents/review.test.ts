import { auditEndpoints } from '@rotaloom/core/contract/audit';
import { uploadEndpoints } from '@rotaloom/core/contract/uploads';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  assignDocument,
  getDocument,
  submitApprovedUpload,
  submitUpload,
} from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let manager: TestMember;
let worker: TestMember;
let documentId: string;

beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager' });
  worker = await agency.addMember();
  documentId = (await assignDocument(agency, worker)).id;
});

describe('approval', () => {
  test('approves the document and records the reviewer', async () => {
    const upload = await submitUpload(worker, documentId);
    await manager.post(`/uploads/${upload.id}/approve`);
    expect(await getDocument(agency, documentId)).toMatchObject({
      status: 'approved',
      complianceStatus: 'compliant',
      currentUpload: { reviewerId: manager.id },
    });
  });

  test('notifies the worker', async () => {
    await submitApprovedUpload(agency, documentId, '2028-03-15');
    expect(await listNotificationTexts(worker, 'document_approved')).toEqual([
      'Your First aid was approved. It is valid until 15 March 2028.',
    ]);
  });

  test('can correct the expiry date', async () => {
    const upload = await submitUpload(worker, documentId, '2029-03-15');
    await manager.post(`/uploads/${upload.id}/approve`, {
      expiresOn: '2028-03-15',
    });
    expect(await getDocument(agency, documentId)).toMatchObject({
      coveredUntil: '2028-03-15',
    });
  });

  test('fails for an upload that expired while it waited', async () => {
    const upload = await submitUpload(worker, documentId, '2027-01-04');
    await server.setTime('2027-01-05T09:00:00Z');
    expect((await manager.post(`/uploads/${upload.id}/approve`)).status).toBe(
      400,
    );
  });
});

describe('rejection', () => {
  test.each([{}, { reason: '  ' }])(
    'needs a reason, unlike %j',
    async (body) => {
      const upload = await submitUpload(worker, documentId);
      expect(
        await manager.post(`/uploads/${upload.id}/reject`, body),
      ).toMatchObject({
        status: 400,
        body: { errors: { reason: 'Give a reason' } },
      });
    },
  );

  test('rejects the document and notifies the worker of the reason', async () => {
    const upload = await submitUpload(worker, documentId);
    await manager.post(`/uploads/${upload.id}/reject`, { reason: 'Blurred' });
    expect(await getDocument(agency, documentId)).toMatchObject({
      status: 'rejected',
      currentUpload: { reviewNote: 'Blurred' },
    });
    expect(await listNotificationTexts(worker, 'document_rejected')).toEqual([
      'Your First aid was rejected: Blurred',
    ]);
  });
});

test.each(['approve', 'reject'])(
  '%s fails for a superseded upload',
  async (action) => {
    const supersededUpload = await submitUpload(worker, documentId);
    await submitUpload(worker, documentId);
    expect(
      await manager.post(`/uploads/${supersededUpload.id}/${action}`, {
        reason: 'Blurred',
      }),
    ).toMatchObject({
      status: 409,
      body: { code: 'upload_superseded' },
    });
  },
);

test('of a concurrent approval and rejection exactly one succeeds', async () => {
  const upload = await submitUpload(worker, documentId);
  const responses = await Promise.all([
    manager.post(`/uploads/${upload.id}/approve`),
    agency.admin.post(`/uploads/${upload.id}/reject`, { reason: 'Blurred' }),
  ]);
  expect(responses.map((response) => response.status).sort()).toEqual([
    200, 409,
  ]);
});

test('only an approved upload can be revoked', async () => {
  const upload = await submitUpload(worker, documentId);
  expect(
    await manager.post(`/uploads/${upload.id}/revoke`, { reason: 'Withdrawn' }),
  ).toMatchObject({ status: 409, body: { code: 'not_approved' } });
});

test('earlier uploads stay as history, newest first', async () => {
  await submitApprovedUpload(agency, documentId);
  await submitUpload(worker, documentId);
  await submitUpload(worker, documentId);
  expect(
    (await worker.get(`/documents/${documentId}/uploads`)).body,
  ).toMatchObject({
    items: [
      { status: 'submitted' },
      { status: 'superseded' },
      { status: 'approved' },
    ],
  });
});

describe("one's own document", () => {
  async function approveOwnDocument(member: TestMember) {
    const upload = await submitUpload(
      member,
      (await assignDocument(agency, member, { name: 'DBS' })).id,
    );
    return member.post(`/uploads/${upload.id}/approve`);
  }

  test('cannot be approved by a Manager', async () => {
    expect(await approveOwnDocument(manager)).toMatchObject({
      status: 403,
      body: { code: 'own_approval' },
    });
  });

  test('cannot be approved by an Admin while there is another', async () => {
    await agency.addMember({ role: 'admin' });
    expect(await approveOwnDocument(agency.admin)).toMatchObject({
      status: 403,
      body: { code: 'own_approval' },
    });
  });

  test('can be approved by the only Admin, and that is audited', async () => {
    expect((await approveOwnDocument(agency.admin)).status).toBe(200);
    const { items } = await agency.admin.call(auditEndpoints.list);
    expect(items.map((entry) => entry.text)).toContain(
      'Ada Admin approved their own document, as nobody else could',
    );
  });
});

describe('the review queue', () => {
  function listSubmittedUploads(cursor?: string | null) {
    return manager.call(uploadEndpoints.list, {
      query: { status: 'submitted', cursor: cursor ?? undefined },
    });
  }

  test("holds only the uploads of a Manager's own workers", async () => {
    const expectedUpload = await submitUpload(worker, documentId);
    const otherMembers = [manager, await agency.addMember({ locationIds: [] })];
    for (const [index, member] of otherMembers.entries()) {
      const { id } = await assignDocument(agency, member, {
        name: `Check ${index}`,
      });
      await submitUpload(member, id);
    }
    expect((await listSubmittedUploads()).items).toMatchObject([
      { id: expectedUpload.id },
    ]);
  });

  test('of 120 uploads in one second, approving ten from page one leaves pages of 50 and 20', async () => {
    const uploadIds: string[] = [];
    for (let index = 0; index < 120; index++) {
      const document = await assignDocument(agency, worker, {
        name: `Check ${index}`,
      });
      uploadIds.push((await submitUpload(worker, document.id)).id);
    }

    const firstPage = await listSubmittedUploads();
    for (const { id } of firstPage.items.slice(0, 10))
      await manager.call(uploadEndpoints.approve, { params: { id } });
    const secondPage = await listSubmittedUploads(firstPage.nextCursor);
    const thirdPage = await listSubmittedUploads(secondPage.nextCursor);

    const pages = [firstPage, secondPage, thirdPage];
    expect(pages.map((page) => page.items.length)).toEqual([50, 50, 20]);
    expect(
      pages.flatMap((page) => page.items.map((upload) => upload.id)),
    ).toEqual(uploadIds);
  });
});
