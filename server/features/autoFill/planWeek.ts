import { searchPlan } from '@rotaloom/core/autoFill/search';
import type { WeekScope } from '@rotaloom/core/contract/weekOverview';
import type { Instant } from '@rotaloom/core/rules/time';
import { pino } from 'pino';
import type { QueryContext } from '../../platform/actions/context';
import {
  createDatabase,
  createPool,
  type Database,
} from '../../platform/database/connection';
import { buildPlanRows, savePlan } from './planRows';
import { buildProblem } from './problem';
import { loadWeekSnapshot } from './weekSnapshot';

const LOADED_PROGRESS = 0.15;
const SEARCHED_PROGRESS = 0.85;

export interface PlanRequest {
  databaseUrl: string;
  now: Instant;
  run: WeekScope & { orgId: string; id: string };
}

async function createQueryContext(
  db: Database,
  { now, run: { orgId } }: PlanRequest,
): Promise<QueryContext> {
  const organisation = await db
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return { db, now, orgId, organisation };
}

/**
 * Runs in a worker thread. It has its own connection, because parsing and serialising
 * the rows of a large week would stall requests just as the search would.
 */
export async function planWeek(
  request: PlanRequest,
  reportProgress: (fraction: number) => void,
): Promise<void> {
  const { databaseUrl, run } = request;
  // A lost connection rejects the query, and the job logs that.
  const db = createDatabase(
    createPool(databaseUrl, 1, pino({ enabled: false })),
  );
  try {
    const context = await createQueryContext(db, request);
    const snapshot = await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((transaction) =>
        loadWeekSnapshot({ ...context, db: transaction }, run),
      );
    reportProgress(LOADED_PROGRESS);

    const plan = searchPlan(buildProblem(snapshot), (percent) =>
      reportProgress(
        LOADED_PROGRESS +
          ((SEARCHED_PROGRESS - LOADED_PROGRESS) * percent) / 100,
      ),
    );

    const rows = buildPlanRows(snapshot, plan);
    await db
      .transaction()
      .execute((transaction) =>
        savePlan({ ...context, db: transaction }, run.id, rows),
      );
  } finally {
    await db.destroy();
  }
}
