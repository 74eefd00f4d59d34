import { autoFillEndpoints } from '@rotaloom/core/contract/autoFills';
import { DAY_MS, getWeekStart, toInstant } from '@rotaloom/core/rules/time';
import { ScriptClient } from '@rotaloom/dev/scriptClient';
import { taskHandlers } from '@rotaloom/server/application';
import { scheduleRecurringJobs } from '@rotaloom/server/platform/jobs/schedule';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createUser, generateEmail } from '../support/agency';
import { connectLiveClient } from '../support/live';
import { createSharedClock } from '../support/sharedClock';
import { advanceJobs, createDeployment, waitUntilMailSent } from './deployment';
import { createDraftRota } from './draftRota';

function getSkewedTime(days) {
  return toInstant(Date.now() + days * DAY_MS);
}

const deployment = await createDeployment(afterAll);
const { mail } = deployment;
const clock = await createSharedClock(
  deployment.filesDirectory,
  getSkewedTime(100),
);
const server = await deployment.startServer({
  ...clock.variables,
  LOG_LEVEL: 'warn',
});
const services = await deployment.openServices(clock);
const handle = { url: server.url, services };

// One process serves every case, so its clock jumps forward and then back while it runs.
describe.each([100, 103, -100])(
  "with the server's clock %i days from PostgreSQL's",
  (days) => {
    beforeAll(() => clock.setTime(getSkewedTime(days)));

    test('a mailed code signs in', async () => {
      const client = new ScriptClient(server.url);
      const email = generateEmail();
      await client.post('/auth/request', { email });
      const { status } = await client.post('/auth/verify', {
        email,
        code: mail.findSignInCode(email),
      });
      expect(status).toBe(200);
    });

    test('deferred mail is retried', async () => {
      const { agency, worker, rotaPath } = await createDraftRota(handle);
      mail.rejections.set(worker.email, 451);
      await agency.admin.post(`${rotaPath}/publish`);
      await expect.poll(server.readLog).toContain(worker.id);
      mail.rejections.clear();
      await waitUntilMailSent(services);
      expect(mail.listMessagesTo(worker.email)).toHaveLength(1);
    });

    test('auto-fill completes', async () => {
      const { agency, shift } = await createDraftRota(handle);
      const { id } = await agency.admin.call(autoFillEndpoints.create, {
        body: {
          weekStart: getWeekStart(shift.start.slice(0, 10)),
          locationIds: [agency.locationId],
        },
      });
      await expect
        .poll(() =>
          agency.admin.call(autoFillEndpoints.get, { params: { id } }),
        )
        .toMatchObject({ status: 'ready' });
    });

    test('an event from another server reaches a socket', async () => {
      const { agency } = await createDraftRota(handle);
      const { topics } = await connectLiveClient(agency.admin);
      services.live.publishToManagers(agency.id, ['payRuns']);
      await expect.poll(() => topics).toContain('payRuns');
    });

    test('the nightly job deletes an expired session', async () => {
      const { userId } = await createUser(handle);
      await services.db
        .updateTable('sessions')
        .set({ lastUsedAt: toInstant(0) })
        .where('userId', '=', userId)
        .execute();
      await scheduleRecurringJobs(services.db, taskHandlers);
      await advanceJobs(services);
      await expect
        .poll(() =>
          services.db
            .selectFrom('sessions')
            .select('id')
            .where('userId', '=', userId)
            .execute(),
        )
        .toEqual([]);
    });
  },
);
