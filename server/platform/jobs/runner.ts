import { addAbortListener } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import {
  Logger as JobLogger,
  run,
  runMigrations,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Logger } from 'pino';
import { acquireNamedLock } from '../database/locks';
import type { Services } from '../services';
import { scheduleRecurringJobs } from './schedule';
import type { TaskHandler } from './task';

const JOB_CONCURRENCY = 6;
const RESTART_DELAY_MS = 1000;
const SCHEDULE_INTERVAL_MS = 20_000;

function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}

export async function migrateJobQueue({
  db,
  pool,
  logger,
}: Pick<Services, 'db' | 'pool' | 'logger'>): Promise<void> {
  // Servers that start together on an empty database would otherwise race to create the schema.
  await db.transaction().execute(async (transaction) => {
    await acquireNamedLock(transaction, 'job-queue-migration');
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
  });
}

export function createRunnerOptions(
  services: Services,
  handlers: TaskHandler[],
): RunnerOptions {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.name] = (payload, { abortSignal }) =>
      handler.run(services, payload, abortSignal);
  }
  return {
    pgPool: services.pool,
    logger: createJobLogger(services.logger),
    noHandleSignals: true,
    taskList,
  };
}

/** Resolves once `signal` aborts, or once the workers stop because a job's outcome could not be stored. */
async function runWorkers(
  options: RunnerOptions,
  signal: AbortSignal,
): Promise<void> {
  const runner = await run({
    ...options,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: [],
    // Without batching, a failure to store a job's outcome is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  // `stop` rejects if the runner is already stopping.
  const abortListener = addAbortListener(signal, () =>
    runner.stop().catch(() => {}),
  );
  await runner.promise.finally(() => abortListener[Symbol.dispose]());
}

export function startJobRunner(
  services: Services,
  handlers: TaskHandler[],
): { stop(): Promise<void> } {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatUntilStopped(
    step: () => Promise<void>,
    delayMs: number,
  ): Promise<void> {
    while (!signal.aborted) {
      await step().catch((error: unknown) =>
        services.logger.warn(`Job queue is unavailable: ${String(error)}`),
      );
      await delay(delayMs, undefined, { signal }).catch(() => {});
    }
  }

  const loops = [
    repeatUntilStopped(
      () => runWorkers(createRunnerOptions(services, handlers), signal),
      RESTART_DELAY_MS,
    ),
    repeatUntilStopped(
      () => scheduleRecurringJobs(services.db, handlers),
      SCHEDULE_INTERVAL_MS,
    ),
  ];
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
