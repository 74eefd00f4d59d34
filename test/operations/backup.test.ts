import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import {
  assignDocument,
  createPdfBuffer,
  submitUpload,
} from '../support/documents';
import { createDeployment, switchServer } from './deployment';
import { createDraftRota } from './draftRota';
import { skipWithNotice } from './skip';

const runProgram = promisify(execFile);

/** Runs the first code block under `heading` in docs/operations.md. */
async function runDocumentedCommands(heading, workingDirectory, variables) {
  const page = await readFile(
    new URL('../../docs/operations.md', import.meta.url),
    'utf8',
  );
  const [, commands] = /```sh\n(.*?)```/s.exec(page.split(`# ${heading}\n`)[1]);
  await runProgram('sh', ['-ec', commands], {
    cwd: workingDirectory,
    env: { ...process.env, ...variables },
  });
}

async function hasMatchingPgDump({ pool }) {
  const { rows } = await pool.query('show server_version');
  const { stdout } = await runProgram('pg_dump', ['--version']).catch(() => ({
    stdout: '',
  }));
  return stdout.includes(`(PostgreSQL) ${parseInt(rows[0].server_version)}`);
}

test('the documented backup restores a working agency with its files', async (context) => {
  const original = await createDeployment();
  const services = await original.openServices();
  if (!(await hasMatchingPgDump(services)))
    skipWithNotice(
      context,
      "PATH has no pg_dump of the server's major version",
    );
  const { url } = await original.startServer();
  const { agency, worker, rotaPath } = await createDraftRota({ url, services });
  const upload = await submitUpload(
    worker,
    (await assignDocument(agency, worker)).id,
  );

  const backupDirectory = await mkdtemp(join(tmpdir(), 'rotaloom-backup-'));
  onTestFinished(() => rm(backupDirectory, { recursive: true }));
  await runDocumentedCommands('Back up', backupDirectory, original.variables);
  const restored = await createDeployment();
  await runDocumentedCommands('Restore', backupDirectory, restored.variables);

  const admin = switchServer(agency.admin, await restored.startServer());
  expect((await admin.get(`/uploads/${upload.id}/file`)).body).toEqual(
    createPdfBuffer(),
  );
  expect(
    (await admin.get(`/members?q=${worker.email}`)).body.items,
  ).toMatchObject([{ id: worker.id }]);
  await admin.post(`${rotaPath}/publish`);
  await expect
    .poll(() => restored.mail.listMessagesTo(worker.email))
    .toContainEqual(
      expect.objectContaining({
        text: expect.stringContaining('rota_published'),
      }),
    );
});
