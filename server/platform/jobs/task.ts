import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database/connection';
import type { Services } from '../services';

/** A kind of background job. */
export interface Task<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface TaskHandler {
  name: string;
  /** The task also runs by itself at this interval, once across all servers. */
  intervalMinutes?: number;
  run(
    services: Services,
    payload: unknown,
    shutdownSignal: AbortSignal,
  ): Promise<void>;
}

export function defineTask<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
): Task<Payload> {
  return { name, payloadSchema };
}

/** A handler that throws is retried with exponential backoff, so it must be idempotent. */
export function defineTaskHandler<Payload>(
  task: Task<Payload>,
  handler: (
    services: Services,
    payload: Payload,
    shutdownSignal: AbortSignal,
  ) => Promise<void>,
  { intervalMinutes }: Pick<TaskHandler, 'intervalMinutes'> = {},
): TaskHandler {
  return {
    name: task.name,
    intervalMinutes,
    run: (services, payload, shutdownSignal) =>
      handler(services, task.payloadSchema.parse(payload), shutdownSignal),
  };
}

interface JobOptions {
  delaySeconds?: number;
  /** While a job with this key is waiting, no second one is added. */
  key?: string;
}

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  db: Database,
  task: Task<Payload>,
  payload: Payload,
  { delaySeconds = 0, key }: JobOptions = {},
): Promise<void> {
  // The queue compares run_at with PostgreSQL's clock, so the delay counts from that clock.
  await sql`select 1 from graphile_worker.add_job(
    ${task.name},
    ${JSON.stringify(payload)},
    run_at => now() + make_interval(secs => ${delaySeconds}),
    job_key => ${key ?? null},
    job_key_mode => 'preserve_run_at'
  )`.execute(db);
}
