import type { AutoFill } from '@rotaloom/core/contract/autoFills';
import type { Page } from '@rotaloom/core/contract/pagination';
import { HOUR_MS, type PlainDate } from '@rotaloom/core/rules/time';
import { describeCount, describeDate } from '@rotaloom/core/text/messageFormat';
import { sql, type SelectQueryBuilder, type Updateable } from 'kysely';
import {
  assertManagesLocation,
  assertManagesLocations,
} from '../../platform/actions/authorisation';
import type {
  MemberContext,
  QueryContext,
} from '../../platform/actions/context';
import { consumeRateLimit } from '../../platform/actions/rateLimit';
import { countRows, fetchPage } from '../../platform/database/pagination';
import type { AutoFills, DB } from '../../platform/database/schema.generated';
import { ConflictError, NotFoundError } from '../../platform/errors';
import { selectManagedLocations } from '../cover/weekOverview';
import { enqueueRun } from './job';

const MAX_RUNS_PER_HOUR = 120;
const MAX_CONCURRENT_RUNS = 3;

const STATUS_MESSAGES: Record<AutoFill['status'], string> = {
  running: 'This plan is not ready yet.',
  ready: 'This plan has not been applied.',
  applied: 'This plan has already been applied.',
  failed: 'Auto-fill could not finish this plan. Run it again.',
  cancelled: 'This plan was discarded. Run auto-fill again.',
  undone: 'This plan has been undone. Run auto-fill again.',
};

function selectRuns({
  db,
  orgId,
}: QueryContext): SelectQueryBuilder<DB, 'autoFills', AutoFill> {
  return db
    .selectFrom('autoFills')
    .select([
      'id',
      'orgId',
      'weekStart',
      'locationIds',
      'status',
      'progress',
      'createdAt',
      sql<number>`cardinality(assignment_ids)`.as('appliedCount'),
    ])
    .where('orgId', '=', orgId);
}

/** A run is open to whoever manages all of its locations. */
export async function getManagedRun(
  context: MemberContext,
  runId: string,
  { forUpdate = false } = {},
): Promise<AutoFill> {
  const run = await selectRuns(context)
    .where('id', '=', runId)
    .$if(forUpdate, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => new NotFoundError('auto-fill plan'));
  for (const locationId of run.locationIds)
    assertManagesLocation(context, locationId);
  return run;
}

export function assertRunStatus(
  { status }: AutoFill,
  ...expectedStatuses: AutoFill['status'][]
): void {
  if (!expectedStatuses.includes(status))
    throw new ConflictError(`auto_fill_${status}`, STATUS_MESSAGES[status]);
}

export async function updateRun(
  { db, orgId }: QueryContext,
  runId: string,
  changes: Updateable<AutoFills>,
): Promise<void> {
  await db
    .updateTable('autoFills')
    .set(changes)
    .where('orgId', '=', orgId)
    .where('id', '=', runId)
    .execute();
}

async function enforceRunLimits(context: MemberContext): Promise<void> {
  const { db, actor } = context;
  // The rate limit's lock also serialises the count below.
  await consumeRateLimit(context, {
    key: `auto-fill ${actor.id}`,
    maxCount: MAX_RUNS_PER_HOUR,
    windowMs: HOUR_MS,
    message: 'You have run auto-fill many times this hour.',
  });
  const runningCount = await countRows(
    db,
    selectRuns(context)
      .where('creatorId', '=', actor.id)
      .where('status', '=', sql.lit('running')),
  );
  if (runningCount >= MAX_CONCURRENT_RUNS)
    throw new ConflictError(
      'auto_fill_busy',
      `You already have ${runningCount} auto-fills running. Wait for one to finish, or cancel it.`,
    );
}

export async function createRun(
  context: MemberContext,
  {
    weekStart,
    locationIds: requestedIds = [],
  }: { weekStart: PlainDate; locationIds?: string[] },
): Promise<AutoFill> {
  const { db, orgId, actor, now } = context;
  await assertManagesLocations(context, requestedIds);
  await enforceRunLimits(context);
  const locationIds =
    requestedIds.length > 0
      ? requestedIds
      : (await selectManagedLocations(context).execute()).map(
          (location) => location.id,
        );

  const run = await db
    .insertInto('autoFills')
    .values({
      orgId,
      creatorId: actor.id,
      weekStart,
      locationIds,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await enqueueRun(db, run);
  context.recordAudit({
    action: 'auto_fill.started',
    details: {
      week: describeDate(weekStart),
      locations: describeCount(locationIds.length, 'location'),
    },
  });
  return { ...run, appliedCount: 0 };
}

export function listRuns(
  context: MemberContext,
  { weekStart, cursor }: { weekStart: PlainDate; cursor?: string },
): Promise<Page<AutoFill>> {
  const query = selectRuns(context)
    .where('weekStart', '=', weekStart)
    .where('creatorId', '=', context.actor.id);
  return fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['createdAt', 'timestamptz'],
      ['id', 'uuid'],
    ],
    direction: 'desc',
  });
}

/** The job, on whichever server it runs, sees the new status at its next heartbeat. */
export async function cancelRun(
  context: MemberContext,
  runId: string,
): Promise<AutoFill> {
  const run = await getManagedRun(context, runId, { forUpdate: true });
  assertRunStatus(run, 'running', 'ready');
  await updateRun(context, runId, { status: 'cancelled' });
  return { ...run, status: 'cancelled' };
}
