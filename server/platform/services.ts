import type pg from 'pg';
import { pino, type Logger } from 'pino';
import type { Clock } from './clock';
import {
  createDatabase,
  createPool,
  type Database,
} from './database/connection';
import { migrateDatabase } from './database/migrate';
import {
  createStatisticsMonitor,
  type StatisticsMonitor,
} from './database/statistics';
import { createFileStore, type FileStore } from './files';
import { migrateJobQueue } from './jobs/runner';
import { createLiveServer, type LiveServer } from './live';
import { createMailer, type Mailer } from './mail/mailer';
import { SettingsError, type Settings } from './settings';

export interface Services {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  pool: pg.Pool;
  db: Database;
  mailer: Mailer;
  files: FileStore;
  live: LiveServer;
  statistics: StatisticsMonitor;
}

async function assertDatabaseAnswers(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingsError(
      code === 'ERR_INVALID_URL'
        ? 'DATABASE_URL is not a valid address: percent-encode its user name and password'
        : `DATABASE_URL does not answer: ${message || code}`,
    );
  }
}

/** Connects to everything that `settings` names, and migrates the database. */
export async function openServices(
  settings: Settings,
  clock: Clock,
): Promise<Services> {
  // A PostgreSQL error's `detail` and `where` quote row values, and a multipart error's `part` holds form fields.
  const logger = pino({
    level: settings.LOG_LEVEL,
    redact: ['err.detail', 'err.where', 'err.part'],
  });
  const pool = createPool(
    settings.DATABASE_URL,
    settings.DATABASE_POOL_SIZE,
    logger,
  );
  await assertDatabaseAnswers(pool);
  const db = createDatabase(pool);
  await migrateDatabase(db);
  await migrateJobQueue({ db, pool, logger });
  return {
    settings,
    clock,
    logger,
    pool,
    db,
    statistics: createStatisticsMonitor(db, logger),
    mailer: createMailer(settings),
    files: await createFileStore(settings),
    live: createLiveServer({ db, pool, clock, logger }),
  };
}

export async function closeServices({
  live,
  mailer,
  pool,
  statistics,
}: Services): Promise<void> {
  await live.close();
  mailer.close();
  await statistics.waitUntilIdle();
  await pool.end();
}
