import { ScriptClient } from '@rotaloom/dev/scriptClient';
import { afterAll, expect, test } from 'vitest';
import { createAgency, generateEmail } from '../support/agency';
import {
  assignDocument,
  createPdfBuffer,
  submitUpload,
} from '../support/documents';
import { connectLiveClient } from '../support/live';
import {
  createDeployment,
  switchServer,
  waitUntilMailSent,
} from './deployment';
import { createDraftRota } from './draftRota';
import { getS3Variables, requireS3, s3Url } from './s3';

const deployment = await createDeployment(afterAll);
const variables = s3Url ? getS3Variables(s3Url) : {};
const [first, second] = await Promise.all([
  deployment.startServer(variables),
  deployment.startServer(variables),
]);
const services = await deployment.openServices();
const handle = { url: first.url, services };

test('two servers start together on an empty database without an error', () => {
  expect(first.readLog() + second.readLog()).not.toContain('"level":50');
});

test('the servers schedule one nightly job between them, at five past the hour', async () => {
  const listNightlyJobs = async () =>
    (
      await services.pool.query(
        "select to_char(run_at, 'MI:SS') as time from graphile_worker.jobs where task_identifier = 'nightly' and run_at > now()",
      )
    ).rows;
  await expect.poll(listNightlyJobs).toEqual([{ time: '05:00' }]);
});

test('a code from one server creates, on the other, a session for both', async () => {
  const email = generateEmail();
  await new ScriptClient(first.url).post('/auth/request', { email });
  const { body } = await new ScriptClient(second.url).post('/auth/verify', {
    email,
    code: deployment.mail.findSignInCode(email),
  });
  expect(
    (await new ScriptClient(first.url, body).get('/me/organisations')).status,
  ).toBe(200);
});

test('the servers share the limit on sign-in codes', async () => {
  const email = generateEmail();
  const responses = await Promise.all(
    [first, second, first, second, first, second].map(({ url }) =>
      new ScriptClient(url).post('/auth/request', { email }),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([
    204, 204, 204, 204, 204, 429,
  ]);
});

test('one Idempotency-Key sent to both servers at once writes once', async () => {
  const { admin } = await createAgency(handle);
  const responses = await Promise.all(
    [first, second].map((server) =>
      switchServer(admin, server).post(
        '/locations',
        { name: 'Oak Lodge' },
        { 'idempotency-key': 'oak' },
      ),
    ),
  );
  expect(responses[1]).toMatchObject({ status: 201, body: responses[0].body });
});

test('a change on one server reaches a socket on the other', async () => {
  const { agency, worker, rotaPath } = await createDraftRota(handle);
  const { topics } = await connectLiveClient(switchServer(worker, second));
  await agency.admin.post(`${rotaPath}/publish`);
  await expect.poll(() => topics).toContain('shifts');
});

test('signing out on one server closes the socket on the other', async () => {
  const { admin } = await createAgency(handle);
  const { socket } = await connectLiveClient(switchServer(admin, second));
  await admin.post('/auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
});

test('a file stored in S3 by one server is served by the other', async (context) => {
  requireS3(context);
  const agency = await createAgency(handle);
  const worker = await agency.addMember();
  const upload = await submitUpload(
    worker,
    (await assignDocument(agency, worker)).id,
  );
  const { body } = await switchServer(worker, second).get(
    `/uploads/${upload.id}/file`,
  );
  expect(body).toEqual(createPdfBuffer());
});

test('each invitation is mailed once while both servers run jobs', async () => {
  const { admin } = await createAgency(handle);
  const emails = Array.from({ length: 30 }, generateEmail);
  await Promise.all(
    emails.map((email, index) =>
      switchServer(admin, index % 2 ? first : second).post('/members', {
        email,
        role: 'worker',
      }),
    ),
  );
  await waitUntilMailSent(services);
  expect(
    emails.map((email) => deployment.mail.listMessagesTo(email).length),
  ).toEqual(emails.map(() => 1));
});
