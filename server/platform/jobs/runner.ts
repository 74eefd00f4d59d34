import {
  Logger as JobLogger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Logger } from 'pino';
import { acquireNamedLock } from '../database/locks';
import type { Services } from '../services';
import type { TaskHandler } from './task';

const JOB_CONCURRENCY = 6;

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

export function startJobRunner(
  services: Services,
  handlers: TaskHandler[],
): Promise<Runner> {
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule
      ? [
          {
            task: name,
            match: schedule,
            options: { backfillPeriod: 0, jobKey: `cron:${name}` },
          },
        ]
      : [],
  );
  return run({
    ...createRunnerOptions(services, handlers),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
