import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createAgency } from '../support/agency';
import {
  assignDocument,
  createPdfBuffer,
  submitUpload,
} from '../support/documents';
import { createDeployment } from './deployment';
import { getS3Variables, requireS3 } from './s3';
import { startTcpProxy } from './tcpProxy';

async function createDocument(variables = {}) {
  const deployment = await createDeployment();
  const { url } = await deployment.startServer(variables);
  const agency = await createAgency({
    url,
    services: await deployment.openServices(),
  });
  const worker = await agency.addMember();
  const { id: documentId } = await assignDocument(agency, worker);
  return {
    worker,
    documentId,
    agencyDirectory: join(deployment.filesDirectory, agency.id),
  };
}

test('an upload to an unwritable directory gives 503, and only its retry is recorded', async () => {
  const { worker, documentId, agencyDirectory } = await createDocument();
  await writeFile(agencyDirectory, '');
  await expect(submitUpload(worker, documentId)).rejects.toThrow(
    /503.*files_unavailable/,
  );

  await rm(agencyDirectory);
  const { id } = await submitUpload(worker, documentId);
  expect(
    (await worker.get(`/documents/${documentId}/uploads`)).body.items,
  ).toMatchObject([{ id }]);
});

test('uploads and downloads give 503 only while S3 is unreachable', async (context) => {
  const proxy = await startTcpProxy(requireS3(context), 80);
  const { worker, documentId } = await createDocument(
    getS3Variables(proxy.url),
  );
  const filePath = `/uploads/${(await submitUpload(worker, documentId)).id}/file`;

  proxy.disconnect();
  await expect(submitUpload(worker, documentId)).rejects.toThrow(
    /503.*files_unavailable/,
  );
  expect((await worker.get(filePath)).body).toMatchObject({
    status: 503,
    code: 'files_unavailable',
  });

  proxy.reconnect();
  expect((await worker.get(filePath)).body).toEqual(createPdfBuffer());
  expect((await submitUpload(worker, documentId)).status).toBe('submitted');
});
