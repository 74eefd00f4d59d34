import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { Database } from './connection';
import { countRows } from './pagination';

/** The tables that queries join in bulk, where a low estimate makes a plan quadratic. */
const TRACKED_TABLES = new Set([
  'assignments',
  'claims',
  'documents',
  'job_compliance_types',
  'jobs',
  'locations',
  'member_jobs',
  'member_locations',
  'members',
  'rotas',
  'shifts',
  'swaps',
  'time_off',
  'timesheets',
  'uploads',
]);

const MIN_THRESHOLD = 50;
const MAX_THRESHOLD = 5000;
const STALE_FRACTION = 0.25;
const MAX_NON_BLOCKING_ROW_COUNT = 1000;

/**
 * PostgreSQL plans for an organisation that its statistics have not seen as if it had one
 * row. Autovacuum corrects that a minute later at best, and only once a tenth of the whole
 * table has changed. This applies the same rule to each organisation's rows, at once.
 */
export interface StatisticsMonitor {
  /** Call it after the commit. It waits for ANALYZE only after a bulk write, whose next read depends on it. */
  recordChanges(
    orgId: string,
    rowCountsByTable: ReadonlyMap<string, number>,
  ): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/** One organisation's rows of one table, as counted by this process. */
interface Tally {
  orgId: string;
  table: string;
  changedRowCount: number;
  threshold: number;
}

async function calculateThreshold(
  db: Database,
  { orgId, table }: Tally,
): Promise<number> {
  const rowCount = await countRows(
    db,
    sql`(select from ${sql.table(table)} where org_id = ${orgId} limit ${MAX_THRESHOLD / STALE_FRACTION})`,
  );
  return Math.max(MIN_THRESHOLD, rowCount * STALE_FRACTION);
}

function isStale({ changedRowCount, threshold }: Tally): boolean {
  return changedRowCount >= threshold;
}

export function createStatisticsMonitor(
  db: Database,
  logger: Logger,
): StatisticsMonitor {
  const tallies = new Map<string, Tally>();
  const runSerially = pLimit(1);

  function getTally(orgId: string, table: string): Tally {
    const key = `${orgId} ${table}`;
    const tally = tallies.get(key) ?? {
      orgId,
      table,
      changedRowCount: 0,
      threshold: MIN_THRESHOLD,
    };
    tallies.set(key, tally);
    return tally;
  }

  async function analyseIfStale(tally: Tally): Promise<void> {
    // An earlier call in the queue may have dealt with it.
    if (!isStale(tally)) return;
    tally.threshold = await calculateThreshold(db, tally);
    if (!isStale(tally)) return;
    tally.changedRowCount = 0;
    await sql`analyze (skip_locked) ${sql.table(tally.table)}`.execute(db);
  }

  function queueAnalysis(tally: Tally): Promise<void> {
    return runSerially(analyseIfStale, tally).catch((error: unknown) =>
      logger.warn({ err: error }, `ANALYZE of ${tally.table} failed`),
    );
  }

  return {
    async recordChanges(orgId, rowCountsByTable) {
      const blockingAnalyses: Promise<void>[] = [];
      for (const [table, rowCount] of rowCountsByTable) {
        if (!TRACKED_TABLES.has(table)) continue;
        const tally = getTally(orgId, table);
        tally.changedRowCount += rowCount;
        if (!isStale(tally)) continue;
        const analysis = queueAnalysis(tally);
        if (rowCount > MAX_NON_BLOCKING_ROW_COUNT)
          blockingAnalyses.push(analysis);
      }
      await Promise.all(blockingAnalyses);
    },
    waitUntilIdle: () => runSerially(() => undefined),
  };
}
