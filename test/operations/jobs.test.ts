import { addMilliseconds, MINUTE_MS } from '@rotaloom/core/rules/time';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  advanceJobs,
  lockTable,
  createDeployment,
  switchServer,
  waitUntilMailSent,
} from './deployment';
import { createAgency } from '../support/agency';
import { assignDocument, submitUpload } from '../support/documents';
import { createDraftRota } from './draftRota';

const deployment = await createDeployment(afterAll);
const { mail } = deployment;
const apiServer = await deployment.startServer({ PROCESS_ROLE: 'api' });
const services = await deployment.openServices();
const handle = { url: apiServer.url, services };

async function startJobServer() {
  const server = await deployment.startServer({
    PROCESS_ROLE: 'jobs',
    LOG_LEVEL: 'warn',
  });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Returns the address of the worker who is due a mail. */
async function publishRota() {
  const { agency, worker, rotaPath } = await createDraftRota(handle);
  await agency.admin.post(`${rotaPath}/publish`);
  return worker.email;
}

test('a jobs process serves no endpoint', async () => {
  const { admin } = await createAgency(handle);
  expect(
    (await switchServer(admin, await startJobServer()).get('/locations'))
      .status,
  ).toBe(404);
});

test('an api process leaves its mail to a jobs process', async () => {
  const email = await publishRota();
  const { rows } = await services.pool.query(
    "select attempts from graphile_worker.jobs where task_identifier = 'compose_notification_mail' order by id desc limit 1",
  );
  expect(rows).toEqual([{ attempts: 0 }]);

  await startJobServer();
  await waitUntilMailSent(services);
  expect(mail.listMessagesTo(email)).toHaveLength(1);
});

test('mail written while the mail server is down arrives once afterwards', async () => {
  const jobServer = await startJobServer();
  mail.isAvailable = false;
  const email = await publishRota();
  await expect.poll(jobServer.readLog).toContain('Mail server is unavailable');

  mail.isAvailable = true;
  await waitUntilMailSent(services);
  expect(mail.listMessagesTo(email)).toHaveLength(1);
});

test('mail whose job stays locked by a killed process arrives once', async () => {
  const email = await publishRota();
  // The sweep leaves recent notifications to their own job.
  await services.db
    .updateTable('notifications')
    .set({ createdAt: addMilliseconds(services.clock.getNow(), -MINUTE_MS) })
    .execute();
  const { waitUntilBlocked, unlockTable } = await lockTable(
    services,
    'mail_outbox',
  );
  const jobServer = await startJobServer();
  await waitUntilBlocked();
  await jobServer.stop('SIGKILL');
  await unlockTable();

  await startJobServer();
  await waitUntilMailSent(services);
  expect(mail.listMessagesTo(email)).toHaveLength(1);
});

test('a jobs process deletes the files of a deleted account', async () => {
  const agency = await createAgency(handle);
  const worker = await agency.addMember();
  const document = await assignDocument(agency, worker);
  const { fileId } = await submitUpload(worker, document.id);
  await worker.delete('/me');

  await startJobServer();
  await expect
    .poll(async () => {
      await advanceJobs(services);
      return services.files.exists(`${agency.id}/${fileId}`);
    })
    .toBe(false);
});
