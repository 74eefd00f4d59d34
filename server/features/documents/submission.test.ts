import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { uploadEndpoints } from '@rotaloom/core/contract/uploads';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  assignDocument,
  createPdfFile,
  getDocument,
  submitUpload,
} from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { startTestServer } from '@rotaloom/test/testServer';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);
const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

const server = await startTestServer({ LOG_LEVEL: 'silent' });
let agency: Agency;
let worker: TestMember;
let documentId: string;

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember({ displayName: 'Wen Worker' });
  documentId = (await assignDocument(agency, worker)).id;
});
afterEach(() => vi.restoreAllMocks());

function sendFile(file: File, expiresOn?: string) {
  return worker.sendToEndpoint(uploadEndpoints.create, {
    params: { id: documentId },
    body: { expiresOn },
    file,
  });
}

async function countStoredFiles() {
  const paths = await readdir(server.filesDirectory, { recursive: true });
  return paths.filter((path) => path.startsWith(`${agency.id}/`)).length;
}

async function expectNothingSaved() {
  expect(
    (await agency.admin.get(`/documents/${documentId}/uploads`)).body,
  ).toMatchObject({ items: [] });
  expect(await countStoredFiles()).toBe(0);
}

test('an upload sets the document to submitted', async () => {
  const upload = await submitUpload(worker, documentId, '2028-03-15');
  expect(await getDocument(agency, documentId)).toMatchObject({
    status: 'submitted',
    currentUploadId: upload.id,
    currentUpload: {
      fileId: expect.any(String),
      mime: 'application/pdf',
      sizeBytes: 1024,
      expiresOn: '2028-03-15',
    },
  });
});

test("an upload notifies the worker's manager", async () => {
  const manager = await agency.addMember({ role: 'manager' });
  await submitUpload(worker, documentId);
  expect(await listNotificationTexts(manager, 'document_submitted')).toEqual([
    'Wen Worker uploaded First aid for approval.',
  ]);
});

test('a manager can upload for a worker', async () => {
  const manager = await agency.addMember({ role: 'manager' });
  expect(await submitUpload(manager, documentId)).toMatchObject({
    memberId: worker.id,
    status: 'submitted',
  });
});

describe('file checks', () => {
  test.each([
    { mime: 'image/png', content: PNG },
    { mime: 'image/jpeg', content: JPEG },
  ])(
    '$mime is recognised whatever its name and declared type',
    async ({ mime, content }) => {
      expect(
        await sendFile(
          new File([content], 'IMG_0001.HEIC', { type: 'text/plain' }),
        ),
      ).toMatchObject({ status: 201, body: { mime } });
    },
  );

  test('a file of exactly 10,485,760 bytes is accepted', async () => {
    expect((await sendFile(createPdfFile(10_485_760))).status).toBe(201);
  });

  test.each([
    {
      name: 'a renamed HTML file',
      file: new File(['<!doctype html><p>Hello'], 'check.pdf', {
        type: 'application/pdf',
      }),
      status: 415,
      cause: 'not a PDF, JPEG or PNG',
    },
    {
      name: 'a truncated PNG',
      file: new File([PNG.subarray(0, 12)], 'check.png'),
      status: 415,
      cause: 'not a PDF, JPEG or PNG',
    },
    {
      name: 'an empty file',
      file: new File([], 'check.pdf', { type: 'application/pdf' }),
      status: 415,
      cause: 'empty',
    },
    {
      name: 'a file one byte over the limit',
      file: createPdfFile(10_485_761),
      status: 413,
      cause: '10 MB',
    },
    {
      name: 'an 11 MB file',
      file: createPdfFile(11 * 1024 * 1024),
      status: 413,
      cause: '10 MB',
    },
  ])('$name is rejected with the cause', async ({ file, status, cause }) => {
    expect(await sendFile(file)).toMatchObject({
      status,
      body: { detail: expect.stringContaining(cause) },
    });
    await expectNothingSaved();
  });
});

describe('expiry date', () => {
  test('is needed when the type requires one', async () => {
    documentId = (
      await assignDocument(agency, worker, {
        name: 'DBS',
        expiryRequired: true,
      })
    ).id;
    expect(await sendFile(createPdfFile())).toMatchObject({
      status: 400,
      body: {
        errors: { expiresOn: 'Enter the expiry date shown on the document' },
      },
    });
  });

  test('cannot be in the past', async () => {
    expect(await sendFile(createPdfFile(), '2027-01-03')).toMatchObject({
      status: 400,
      body: { errors: { expiresOn: expect.stringContaining('has passed') } },
    });
  });

  test('can be today', async () => {
    expect((await sendFile(createPdfFile(), '2027-01-04')).status).toBe(201);
  });
});

describe('failures', () => {
  test('a body that ends in mid-file leaves no record and no file', async () => {
    const uploadRequest = request(
      `${server.url}/documents/${documentId}/uploads`,
      {
        method: 'POST',
        headers: {
          ...worker.getHeaders(),
          'content-type': 'multipart/form-data; boundary=part',
        },
      },
    );
    uploadRequest.end(
      '--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7\n',
    );
    const [response] = await once(uploadRequest, 'response');
    expect(response.resume().statusCode).toBe(400);
    await expectNothingSaved();
  });

  test('a transaction that fails after the file is stored leaves no record and no file', async () => {
    await server.db
      .updateTable('members')
      .set({ status: 'removed' })
      .where('id', '=', worker.id)
      .execute();
    await expect(submitUpload(agency.admin, documentId)).rejects.toThrow(
      'member_removed',
    );
    await expectNothingSaved();
  });

  test('a failing file store leaves no record', async () => {
    vi.spyOn(server.services.files, 'put').mockRejectedValue(
      new Error('Store unavailable'),
    );
    expect((await sendFile(createPdfFile())).status).toBe(500);
    await expectNothingSaved();
  });

  test('a file that could not be deleted at once is deleted by the nightly job', async () => {
    vi.spyOn(server.services.files, 'delete').mockRejectedValueOnce(
      new Error('Store unavailable'),
    );
    await server.db
      .updateTable('members')
      .set({ status: 'removed' })
      .where('id', '=', worker.id)
      .execute();
    await expect(submitUpload(agency.admin, documentId)).rejects.toThrow(
      'member_removed',
    );
    expect(await countStoredFiles()).toBe(1);

    await server.setTime('2027-01-04T10:00:00Z');
    await server.runNightlyJob();
    expect(await countStoredFiles()).toBe(0);
  });

  test('a repeat with the same Idempotency-Key stores one file', async () => {
    const formData = new FormData();
    formData.append('file', createPdfFile());
    await worker.post(`/documents/${documentId}/uploads`, formData, {
      'idempotency-key': 'upload-1',
    });
    await worker.post(`/documents/${documentId}/uploads`, formData, {
      'idempotency-key': 'upload-1',
    });
    expect(await countStoredFiles()).toBe(1);
  });
});

test('a file that the store has lost gives 404', async () => {
  const { id, fileId } = await submitUpload(worker, documentId);
  await server.services.files.delete(`${agency.id}/${fileId}`);
  expect((await worker.get(`/uploads/${id}/file`)).status).toBe(404);
});

test('a 100 MB upload is rejected before its body is sent', async () => {
  const upload = request(`${server.url}/documents/${documentId}/uploads`, {
    method: 'POST',
    headers: {
      ...worker.getHeaders(),
      'content-type': 'multipart/form-data; boundary=part',
      'content-length': 100 * 1024 * 1024,
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test('a client that keeps sending a 30 MB upload still receives the 413', async () => {
  expect((await sendFile(createPdfFile(30 * 1024 * 1024))).status).toBe(413);
});
