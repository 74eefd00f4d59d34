import { MAX_IMPORT_BYTES } from '@rotaloom/core/contract/imports';
import { ScriptClient } from '@rotaloom/dev/scriptClient';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createAgency } from '../support/agency';
import { createPdfFile } from '../support/documents';
import { connectLiveClient } from '../support/live';
import { createDeployment } from './deployment';

const deployment = await createDeployment(afterAll);
const server = await deployment.startServer({ LOG_LEVEL: 'debug' });
const services = await deployment.openServices();
const { admin } = await createAgency({ url: server.url, services });
const anonymous = new ScriptClient(server.url);

/** Waits until `response` is logged, and parses every line up to there. */
async function readEntries(response) {
  const reqId = response.headers.get('x-request-id');
  await expect
    .poll(server.readLog)
    .toMatch(new RegExp(`${reqId}.*Request completed.*\n`));
  const entries = server
    .readLog()
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));
  return entries.filter((entry) => entry.reqId === reqId);
}

test('a request is logged as JSON under the id in its X-Request-Id header', async () => {
  expect(
    await readEntries(await admin.get(`/members/${admin.id}`)),
  ).toMatchObject([{ method: 'GET', route: '/members/:id', statusCode: 200 }]);
});

test('a server error is logged with its request id and without row values', async () => {
  await services.pool.query(
    "alter table locations add constraint injected_fault check (name <> 'Private Name')",
  );
  onTestFinished(() =>
    services.pool.query('alter table locations drop constraint injected_fault'),
  );
  expect(
    await readEntries(await admin.post('/locations', { name: 'Private Name' })),
  ).toMatchObject([
    { err: { constraint: 'injected_fault' } },
    { statusCode: 500 },
  ]);
  expect(server.readLog()).not.toContain('Private Name');
});

test('an oversized upload logs no error', async () => {
  const formData = new FormData();
  formData.append('file', createPdfFile(MAX_IMPORT_BYTES + 1));
  expect(
    await readEntries(await admin.post('/imports/members', formData)),
  ).toMatchObject([{ msg: 'Request completed', statusCode: 413 }]);
});

test('the log holds no code, token, calendar link, address or key', async () => {
  const { email } = admin;
  await anonymous.post('/auth/request', { email });
  const code = deployment.mail.findSignInCode(email);
  const { body: session } = await anonymous.post('/auth/verify', {
    email,
    code,
  });
  await connectLiveClient(admin);
  const feedPath = new URL((await admin.post('/calendar-feed')).body.url)
    .pathname;
  await anonymous.get(`${feedPath}/unknown`);
  await anonymous.get(`${feedPath}%`);
  await readEntries(await anonymous.get(feedPath));

  const feedToken = feedPath.split('/')[2];
  const secrets = [
    code,
    session.token,
    admin.credentials.token,
    feedToken,
    email,
    deployment.variables.SECRET_KEY,
  ];
  expect(secrets.filter((secret) => server.readLog().includes(secret))).toEqual(
    [],
  );
});
