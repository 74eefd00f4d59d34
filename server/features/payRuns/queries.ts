import type { Page } from '@rotaloom/core/contract/pagination';
import type {
  PayCodes,
  Run,
  RunAccount,
  RunAccountQuery,
  RunLine,
} from '@rotaloom/core/contract/payRuns';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { matchSearchText } from '../../platform/database/search';
import { NotFoundError } from '../../platform/errors';

type RunRow = Run & { payCodes: PayCodes };

function selectRuns(
  { db, orgId }: MemberContext,
  kind: RunKind,
): SelectQueryBuilder<DB, 'runs', RunRow> {
  return db
    .selectFrom('runs')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('kind', '=', kind);
}

export function listRuns(
  context: MemberContext,
  kind: RunKind,
  cursor: string | undefined,
): Promise<Page<Run>> {
  return fetchPage(context.db, selectRuns(context, kind), {
    cursor,
    sortKeys: [['number', 'bigint']],
    direction: 'desc',
  });
}

export function getRun(
  context: MemberContext,
  kind: RunKind,
  id: string,
): Promise<RunRow> {
  return selectRuns(context, kind)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError(`${kind} run`));
}

function selectRunAccounts(
  { db, orgId }: MemberContext,
  runId: string,
): SelectQueryBuilder<DB, 'runAccounts', RunAccount> {
  return db
    .selectFrom('runAccounts')
    .select(['accountId as id', 'name', 'reference', 'paidMinutes', 'total'])
    .where('orgId', '=', orgId)
    .where('runId', '=', runId);
}

export async function listRunAccounts(
  context: MemberContext,
  kind: RunKind,
  runId: string,
  { cursor, q }: RunAccountQuery,
): Promise<Page<RunAccount>> {
  await getRun(context, kind, runId);
  const query = selectRunAccounts(context, runId).where(
    matchSearchText(['name', 'reference'], q),
  );
  return fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['name', 'text'],
      ['accountId', 'uuid'],
    ],
  });
}

export function getRunAccount(
  context: MemberContext,
  runId: string,
  accountId: string,
): Promise<RunAccount> {
  return selectRunAccounts(context, runId)
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow(() => new NotFoundError('worker or client'));
}

export async function listRunLines(
  context: MemberContext,
  kind: RunKind,
  runId: string,
  { accountId, cursor }: { accountId: string; cursor?: string },
): Promise<Page<RunLine>> {
  const { db, orgId } = context;
  await getRun(context, kind, runId);
  await getRunAccount(context, runId, accountId);
  const query = db
    .selectFrom('runLines')
    .selectAll()
    .where((eb) => eb.and({ orgId, runId, accountId }));
  return fetchPage(db, query, { cursor, sortKeys: [['sequence', 'bigint']] });
}
