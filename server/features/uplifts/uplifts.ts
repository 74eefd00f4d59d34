import type { Page } from '@rotaloom/core/contract/pagination';
import {
  newUpliftSchema,
  type NewUplift,
  type Uplift,
} from '@rotaloom/core/contract/uplifts';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { assertRecordsExist } from '../../platform/actions/records';
import { acquireNamedLock } from '../../platform/database/locks';
import { countRows, fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import {
  ConflictError,
  InvalidInputError,
  NotFoundError,
} from '../../platform/errors';

const MAX_UPLIFT_COUNT = 500;

function selectUplifts({
  db,
  orgId,
}: MemberContext): SelectQueryBuilder<DB, 'uplifts', Uplift> {
  return db
    .selectFrom('uplifts')
    .selectAll()
    .select([
      sql<
        string | null
      >`(select name from jobs where org_id = ${orgId} and id = uplifts.job_id)`.as(
        'jobName',
      ),
      sql<
        string | null
      >`(select name from clients where org_id = ${orgId} and id = uplifts.client_id)`.as(
        'clientName',
      ),
    ])
    .where('orgId', '=', orgId);
}

function getUplift(context: MemberContext, id: string): Promise<Uplift> {
  return selectUplifts(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('uplift'));
}

function lockUplifts({ db, orgId }: MemberContext): Promise<void> {
  return acquireNamedLock(db, `uplifts:${orgId}`);
}

async function assertScopeExists(
  context: MemberContext,
  { jobId, clientId }: Partial<NewUplift>,
): Promise<void> {
  if (jobId) await assertRecordsExist(context, 'jobs', [jobId]);
  if (clientId) await assertRecordsExist(context, 'clients', [clientId]);
}

export function listUplifts(
  context: MemberContext,
  cursor: string | undefined,
): Promise<Page<Uplift>> {
  return fetchPage(context.db, selectUplifts(context), {
    cursor,
    sortKeys: [
      ['name', 'text'],
      ['id', 'uuid'],
    ],
  });
}

export async function createUplift(
  context: MemberContext,
  fields: NewUplift,
): Promise<Uplift> {
  const { db, orgId } = context;
  await assertScopeExists(context, fields);
  await lockUplifts(context);
  if ((await countRows(db, selectUplifts(context))) >= MAX_UPLIFT_COUNT) {
    throw new ConflictError(
      'too_many_uplifts',
      `You can have at most ${MAX_UPLIFT_COUNT} uplifts. Delete one first.`,
    );
  }
  const { id, name, multiplier } = await db
    .insertInto('uplifts')
    .values({ ...fields, orgId })
    .returningAll()
    .executeTakeFirstOrThrow();
  context.recordAudit({
    action: 'uplift.created',
    details: { name, multiplier },
  });
  return getUplift(context, id);
}

export async function updateUplift(
  context: MemberContext,
  id: string,
  changes: Partial<NewUplift>,
): Promise<Uplift> {
  await lockUplifts(context);
  const merged = { ...(await getUplift(context, id)), ...changes };
  await assertScopeExists(context, changes);
  // Rules that span fields can only be checked on the merged record.
  const issue = newUpliftSchema.safeParse(merged).error?.issues[0];
  if (issue)
    throw new InvalidInputError({ [issue.path.join('.')]: issue.message });
  const { name, multiplier } = merged;
  await context.db
    .updateTable('uplifts')
    .set({ ...changes, name })
    .where('orgId', '=', context.orgId)
    .where('id', '=', id)
    .execute();
  context.recordAudit({
    action: 'uplift.updated',
    details: { name, multiplier },
  });
  return getUplift(context, id);
}

export async function deleteUplift(
  context: MemberContext,
  id: string,
): Promise<void> {
  const { name } = await context.db
    .deleteFrom('uplifts')
    .where('orgId', '=', context.orgId)
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirstOrThrow(() => new NotFoundError('uplift'));
  context.recordAudit({ action: 'uplift.deleted', details: { name } });
}
