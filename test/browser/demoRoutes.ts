import { DEMO_LOGINS } from '@rotaloom/dev/demo/context';
import type { Database } from '@rotaloom/server/platform/database/connection';

/** The week that the demo agency has planned but not yet staffed. */
export const DRAFT_WEEK_START = '2027-01-18';

/** For each route prefix that ends in a parameter, selects the demo records that it can open. */
function buildRecordQueries(db: Database) {
  const workerId = db
    .selectFrom('members')
    .select('id')
    .where('email', '=', DEMO_LOGINS.worker);
  const runs = db.selectFrom('runs').select('id');
  return {
    'auto-fill/:autoFillId': db.selectFrom('autoFills').select('id'),
    'charges/:runId': runs.where('kind', '=', 'charge'),
    'clients/:clientId': db.selectFrom('clients').select('id'),
    'documents/:documentId': db
      .selectFrom('documents')
      .select('id')
      .where('memberId', '=', workerId)
      .where('status', '=', 'approved'),
    'pay-runs/:runId': runs.where('kind', '=', 'pay'),
    'people/:memberId': workerId,
    'shifts/:shiftId': db
      .selectFrom('assignments')
      .select('shiftId as id')
      .where('memberId', '=', workerId)
      .where('status', '=', 'accepted')
      .orderBy('start', 'desc'),
    'templates/:templateId': db.selectFrom('templates').select('id'),
    'timesheets/:timesheetId': db.selectFrom('timesheets').select('id'),
    'uploads/:uploadId': db
      .selectFrom('uploads')
      .select('id')
      .where('status', '=', 'submitted'),
  };
}

/** Replaces the parameter in `path`, if it has one, with the id of a demo record. */
export async function resolveDemoPath(
  db: Database,
  path: string,
): Promise<string> {
  if (!path.includes(':')) return path;
  const query = Object.entries(buildRecordQueries(db)).find(([prefix]) =>
    path.startsWith(prefix),
  )?.[1];
  if (!query) throw new Error(`buildRecordQueries has no entry for "${path}"`);
  const { id } = await query.executeTakeFirstOrThrow();
  return path.replace(/:\w+/, id);
}
