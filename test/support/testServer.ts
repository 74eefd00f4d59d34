import { AdjustableClock } from '@rotaloom/dev/adjustableClock';
import type { MailCatcher } from '@rotaloom/dev/mailCatcher';
import {
  startApplication,
  taskHandlers,
  type Application,
} from '@rotaloom/server/application';
import { features } from '@rotaloom/server/features/index';
import { runNightlyJob } from '@rotaloom/server/platform/jobs/nightly';
import { createRunnerOptions } from '@rotaloom/server/platform/jobs/runner';
import type { Services } from '@rotaloom/server/platform/services';
import { parseSettings } from '@rotaloom/server/platform/settings';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach } from 'vitest';
import { createEnvironment } from './environment';

/** A Monday. Every test starts at this instant. */
export const TEST_START_TIME = '2027-01-04T09:00:00.000Z';

export interface TestServer extends Pick<Application, 'url' | 'services'> {
  db: Services['db'];
  clock: AdjustableClock;
  mail: MailCatcher;
  filesDirectory: string;
  variables: Record<string, string>;
  /** Moves the clock without expiring any session. */
  setTime(isoText: string): Promise<void>;
  /** Runs every queued background job, delayed ones included. No job runs, and no mail is sent, otherwise. */
  runJobs(): Promise<void>;
  runNightlyJob(): Promise<void>;
}

/** Starts a server with its own database for the calling test file. Await it at the top level. */
export async function startTestServer(
  variableOverrides: Record<string, string> = {},
): Promise<TestServer> {
  const environment = await createEnvironment();
  const variables = {
    ...environment.variables,
    PROCESS_ROLE: 'api',
    ...variableOverrides,
  };
  const clock = new AdjustableClock(TEST_START_TIME);
  const { url, services, stop } = await startApplication({
    settings: parseSettings(variables),
    clock,
  });

  beforeEach(() => clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    await stop();
    await environment.dispose();
  });

  return {
    url,
    services,
    db: services.db,
    clock,
    mail: environment.mail,
    filesDirectory: environment.filesDirectory,
    variables,
    async setTime(isoText) {
      clock.setTime(isoText);
      await services.db
        .updateTable('sessions')
        .set({ createdAt: clock.getNow(), lastUsedAt: clock.getNow() })
        .execute();
    },
    async runJobs() {
      await services.pool.query(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
      );
      await runOnce(createRunnerOptions(services, taskHandlers));
    },
    runNightlyJob: () => runNightlyJob(services, features),
  };
}

export async function runNightlyJobAt(
  server: TestServer,
  instant: string,
): Promise<void> {
  await server.setTime(instant);
  await server.runNightlyJob();
}
