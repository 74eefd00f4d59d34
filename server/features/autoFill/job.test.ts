import { createAgency, type Agency } from '@rotaloom/test/agency';
import { getAutoFill, startAutoFill } from '@rotaloom/test/autoFill';
import { createLocation } from '@rotaloom/test/people';
import { createShift } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { sql } from 'kysely';
import { beforeEach, expect, it, vi } from 'vitest';
import { autoFillHandler, recoveryHandler } from './job';

const server = await startTestServer();
let agency: Agency;

beforeEach(async () => {
  agency = await createAgency(server);
});

/** A run as a killed server leaves it: claimed, and with no job that will run. */
async function createAbandonedRun(attemptCount: number) {
  const run = await startAutoFill(agency.admin);
  await server.db
    .updateTable('autoFills')
    .set({ attemptCount, heartbeatAt: server.clock.getNow() })
    .where('id', '=', run.id)
    .execute();
  await server.runJobs();
  return run;
}

async function runRecovery(): Promise<void> {
  await recoveryHandler.run(server.services, {}, new AbortController().signal);
  await server.runJobs();
}

it('responds with 202 before the job has run', async () => {
  expect(
    await agency.admin.post('/auto-fills', { weekStart: '2027-01-11' }),
  ).toMatchObject({ status: 202, body: { status: 'running', progress: 0 } });
});

it('saves a plan when the job runs', async () => {
  await agency.addMember();
  await createShift(agency);
  const run = await startAutoFill(agency.admin);
  await server.runJobs();
  expect(await getAutoFill(agency.admin, run)).toMatchObject({
    status: 'ready',
    totals: { proposalCount: 1 },
  });
});

it('rejects applying a run that is not ready', async () => {
  const { id } = await startAutoFill(agency.admin);
  expect(await agency.admin.post(`/auto-fills/${id}/apply`)).toMatchObject({
    status: 409,
    body: { code: 'auto_fill_running' },
  });
});

it('stops the thread of a run that is cancelled', async () => {
  const run = await startAutoFill(agency.admin);
  await server.db.transaction().execute(async (transaction) => {
    // The lock blocks the thread's first read, so only the cancellation can end the job.
    await sql`lock table shifts`.execute(transaction);
    const job = autoFillHandler.run(
      server.services,
      run,
      new AbortController().signal,
    );
    await vi.waitUntil(
      () =>
        server.db
          .selectFrom('autoFills')
          .select('id')
          .where('id', '=', run.id)
          .where('attemptCount', '=', 1)
          .executeTakeFirst(),
      { timeout: 20_000 },
    );
    await agency.admin.post(`/auto-fills/${run.id}/cancel`);
    await job;
  });
  expect(await getAutoFill(agency.admin, run)).toMatchObject({
    status: 'cancelled',
    totals: null,
  });
});

it('queues a run again when its server shuts down', async () => {
  const run = await createAbandonedRun(0);
  server.clock.advanceTime(60_000);
  await autoFillHandler.run(server.services, run, AbortSignal.abort());
  await server.runJobs();
  expect(await getAutoFill(agency.admin, run)).toMatchObject({
    status: 'ready',
  });
});

it('leaves a run with a recent heartbeat to its server', async () => {
  const run = await createAbandonedRun(1);
  await runRecovery();
  expect(await getAutoFill(agency.admin, run)).toMatchObject({
    status: 'running',
  });
});

it.each([
  [1, 'ready'],
  [3, 'failed'],
])(
  'ends a run whose server died on attempt %i as %s',
  async (attemptCount, status) => {
    const run = await createAbandonedRun(attemptCount);
    server.clock.advanceTime(60_000);
    await runRecovery();
    expect(await getAutoFill(agency.admin, run)).toMatchObject({ status });
  },
);

it('is forbidden to a manager of only some of its locations', async () => {
  await createLocation(agency);
  const manager = await agency.addMember({ role: 'manager' });
  const { id } = await startAutoFill(agency.admin);
  expect((await manager.get(`/auto-fills/${id}/proposals`)).status).toBe(403);
});

it('deletes a run after 14 days', async () => {
  const { id } = await startAutoFill(agency.admin);
  await server.setTime('2027-01-18T09:01:00Z');
  await server.runNightlyJob();
  expect((await agency.admin.get(`/auto-fills/${id}`)).status).toBe(404);
});

it('rejects a fourth concurrent run by one member', async () => {
  await Promise.all([1, 2, 3].map(() => startAutoFill(agency.admin)));
  await expect(startAutoFill(agency.admin)).rejects.toThrow('auto_fill_busy');
});
