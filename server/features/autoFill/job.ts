import { setTimeout } from 'node:timers/promises';
import {
  addMilliseconds,
  DAY_MS,
  type Instant,
} from '@rotaloom/core/rules/time';
import { sql, type RawBuilder, type Updateable } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import type { AutoFills } from '../../platform/database/schema.generated';
import {
  defineTask,
  defineTaskHandler,
  enqueueJob,
} from '../../platform/jobs/task';
import type { Services } from '../../platform/services';
import { resolveThreadUrl, runThread } from '../../platform/threads';
import type { PlanRequest } from './planWeek';

const HEARTBEAT_INTERVAL_MS = 400;
const HEARTBEAT_TIMEOUT_MS = 15_000;
const MAX_ATTEMPTS = 3;
const RETENTION_MS = 14 * DAY_MS;

type ClaimedRun = PlanRequest['run'] & { attemptCount: number };
type RunKey = Pick<ClaimedRun, 'orgId' | 'id'>;

const autoFillTask = defineTask(
  'auto_fill',
  z.object({ orgId: z.string(), id: z.string() }),
);
const recoveryTask = defineTask('recover_auto_fills', z.object({}));

export function enqueueRun(db: Database, { orgId, id }: RunKey): Promise<void> {
  return enqueueJob(
    db,
    autoFillTask,
    { orgId, id },
    { key: `auto_fill:${id}` },
  );
}

/** A run that is waiting for a server, or whose server has terminated. */
function matchUnclaimedRun(now: Instant): RawBuilder<boolean> {
  return sql`(status = 'running' and (heartbeat_at is null or heartbeat_at < ${addMilliseconds(now, -HEARTBEAT_TIMEOUT_MS)}))`;
}

function claimRun(
  { db, clock }: Services,
  { orgId, id }: RunKey,
): Promise<ClaimedRun | undefined> {
  const now = clock.getNow();
  return db
    .updateTable('autoFills')
    .set((eb) => ({
      heartbeatAt: now,
      progress: 0,
      attemptCount: eb('attemptCount', '+', 1),
    }))
    .where((eb) => eb.and({ orgId, id }))
    .where(matchUnclaimedRun(now))
    .returning(['orgId', 'id', 'weekStart', 'locationIds', 'attemptCount'])
    .executeTakeFirst();
}

/** Returns false if the run has ended, or a later attempt has claimed it. */
async function updateClaimedRun(
  db: Database,
  { orgId, id, attemptCount }: ClaimedRun,
  changes: Updateable<AutoFills>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('autoFills')
    .set(changes)
    .where((eb) => eb.and({ orgId, id, attemptCount, status: 'running' }))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** Resolves once the run has ended or has been claimed by a later attempt. */
async function sendHeartbeats(
  { db, clock }: Services,
  run: ClaimedRun,
  getProgress: () => number,
  signal: AbortSignal,
): Promise<void> {
  let isClaimed = true;
  while (isClaimed) {
    await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { signal });
    isClaimed = await updateClaimedRun(db, run, {
      heartbeatAt: clock.getNow(),
      progress: getProgress(),
    });
  }
}

async function executeRun(
  services: Services,
  run: ClaimedRun,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const request: PlanRequest = {
    run,
    databaseUrl: services.settings.DATABASE_URL,
    now: services.clock.getNow(),
  };
  const controller = new AbortController();
  const signal = AbortSignal.any([controller.signal, shutdownSignal]);
  let progress = 0;
  try {
    await Promise.race([
      runThread(resolveThreadUrl('autoFill', import.meta.url), request, {
        signal,
        onProgress: (fraction) => (progress = fraction),
      }),
      sendHeartbeats(services, run, () => progress, signal),
    ]);
  } finally {
    controller.abort();
  }
}

export const autoFillHandler = defineTaskHandler(
  autoFillTask,
  async (services, key, shutdownSignal) => {
    const { db, logger, live } = services;
    const run = await claimRun(services, key);
    if (!run) return;
    try {
      if (run.attemptCount > MAX_ATTEMPTS)
        await updateClaimedRun(db, run, { status: 'failed' });
      else await executeRun(services, run, shutdownSignal);
    } catch (error) {
      logger.warn(
        { err: error, runId: run.id },
        `Auto-fill attempt ${run.attemptCount} did not finish`,
      );
      await updateClaimedRun(db, run, { heartbeatAt: null });
      await enqueueRun(db, run);
    }
    live.publishToManagers(run.orgId, ['autoFills']);
  },
);

/** The queue keeps a killed server's job locked for hours, so its run is given a new job. */
export const recoveryHandler = defineTaskHandler(
  recoveryTask,
  async ({ db, clock }) => {
    const runs = await db
      .selectFrom('autoFills')
      .select(['orgId', 'id'])
      .where(matchUnclaimedRun(clock.getNow()))
      .execute();
    await Promise.all(runs.map((run) => enqueueRun(db, run)));
  },
  { intervalMinutes: 1 },
);

export async function deleteExpiredRuns({
  db,
  clock,
}: Services): Promise<void> {
  await db
    .deleteFrom('autoFills')
    .where('createdAt', '<', addMilliseconds(clock.getNow(), -RETENTION_MS))
    .execute();
}
