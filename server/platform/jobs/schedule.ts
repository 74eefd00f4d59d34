import { sql } from 'kysely';
import { toJsonb } from '../database/bulk';
import type { Database } from '../database/connection';
import type { TaskHandler } from './task';

// Five minutes past the hour, so that an hourly job follows midnight on every server's clock.
const SCHEDULE_ORIGIN = '2000-01-01T00:05:00Z';

/**
 * Ensures that each recurring task has one job waiting for its next occurrence. It replaces
 * graphile-worker's cron, which sets run_at from the process's clock and so stalls when that
 * clock is ahead of PostgreSQL's or steps back.
 */
export async function scheduleRecurringJobs(
  db: Database,
  handlers: TaskHandler[],
): Promise<void> {
  const tasks = handlers
    .filter((handler) => handler.intervalMinutes)
    .map(({ name, intervalMinutes }) => ({
      name,
      period: `${intervalMinutes} minutes`,
    }));
  await sql`
    select 1
    from jsonb_to_recordset(${toJsonb(tasks)}) as task (name text, period interval),
    graphile_worker.add_job(
      task.name,
      run_at => date_bin(task.period, now(), ${SCHEDULE_ORIGIN}) + task.period,
      job_key => 'recurring:' || task.name,
      job_key_mode => 'preserve_run_at'
    )
  `.execute(db);
}
