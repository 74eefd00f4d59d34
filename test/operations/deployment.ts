import { ScriptClient } from '@rotaloom/dev/scriptClient';
import { systemClock } from '@rotaloom/server/platform/clock';
import {
  closeServices,
  openServices,
  type Services,
} from '@rotaloom/server/platform/services';
import { parseSettings } from '@rotaloom/server/platform/settings';
import { expect, onTestFinished } from 'vitest';
import { createEnvironment } from '../support/environment';
import { startServerProcess } from '../support/serverProcess';

// Four test files run at once, with up to two processes each, within PostgreSQL's 100 connections.
const DATABASE_POOL_SIZE = '8';

/** An empty environment for built servers. `registerCleanup` decides how long it and its servers last. */
export async function createDeployment(
  registerCleanup: (cleanUp: () => Promise<void>) => void = onTestFinished,
) {
  const { dispose, ...environment } = await createEnvironment();
  const cleanups: (() => Promise<unknown>)[] = [dispose];
  registerCleanup(async () => {
    for (const cleanUp of cleanups.reverse()) await cleanUp();
  });

  return {
    ...environment,
    async startServer(overrides: Record<string, string> = {}) {
      const server = await startServerProcess(
        { ...environment.variables, DATABASE_POOL_SIZE, ...overrides },
        { captureLog: true },
      );
      cleanups.push(() => server.stop('SIGKILL'));
      return server;
    },
    /** The test's own connection to the database. It also migrates it. */
    async openServices(clock = systemClock): Promise<Services> {
      const services = await openServices(
        parseSettings(environment.variables),
        clock,
      );
      cleanups.push(() => closeServices(services));
      return services;
    },
  };
}

/** The same session, on another server. */
export function switchServer<Client extends ScriptClient>(
  client: Client,
  server: { url: string },
): Client {
  return Object.assign(new ScriptClient(server.url), client, {
    baseUrl: server.url,
  });
}

/** Stops every transaction at its first use of `table`. */
export async function lockTable({ pool }: Services, table: string) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${table}`);

  async function countBlockedTransactions() {
    const { rowCount } = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount;
  }

  return {
    async waitUntilBlocked() {
      await expect.poll(countBlockedTransactions).toBeGreaterThan(0);
    },
    unlockTable: () => client.query('rollback'),
  };
}

/** Makes delayed and recurring jobs due, so that a test need not wait for their time. */
export async function advanceJobs({ pool }: Services): Promise<void> {
  await pool.query(`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at > now()), run_at => now())
  `);
}

export async function waitUntilMailSent(services: Services): Promise<void> {
  await expect
    .poll(async () => {
      await advanceJobs(services);
      // Ends the lease of a sender that was killed.
      await services.db
        .updateTable('mailOutbox')
        .set({ retryAt: null })
        .execute();
      const { rowCount } = await services.pool.query(
        'select from mail_outbox union all select from notifications where mail_pending',
      );
      return rowCount;
    })
    .toBe(0);
}
