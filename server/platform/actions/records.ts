import { removeDuplicates } from '@rotaloom/core/collections';
import { sql, type Updateable } from 'kysely';
import { matchAnyId, toRecordSet } from '../database/bulk';
import { countRows } from '../database/pagination';
import type { DB } from '../database/schema.generated';
import { NotFoundError } from '../errors';
import type { OrganisationContext } from './context';

const ENTITY_NAMES = {
  clients: 'client',
  complianceTypes: 'compliance type',
  jobs: 'job',
  locations: 'location',
  members: 'person',
  templates: 'template',
};

type RecordTable = keyof typeof ENTITY_NAMES;

/** Throws a 404 unless every id names a row of this organisation. */
export async function assertRecordsExist(
  { db, orgId }: OrganisationContext,
  table: RecordTable,
  ids: readonly string[],
): Promise<void> {
  const uniqueIds = removeDuplicates(ids);
  if (uniqueIds.length === 0) return;
  const query = db
    .selectFrom(table)
    .select('id')
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', uniqueIds));
  if ((await countRows(db, query)) < uniqueIds.length)
    throw new NotFoundError(ENTITY_NAMES[table]);
}

/** Locks a row against changes and new references until the transaction ends. Throws a 404 if `id` is unknown. */
export async function lockRecord(
  { db, orgId }: OrganisationContext,
  table: RecordTable,
  id: string,
): Promise<void> {
  await db
    .selectFrom(table)
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError(ENTITY_NAMES[table]));
}

/** Writes `columns` of any number of rows in one statement. */
export async function updateRecords<Table extends keyof DB>(
  { db, orgId }: OrganisationContext,
  table: Table,
  columns: readonly (keyof DB[Table] & string)[],
  rows: readonly (Updateable<DB[Table]> & { id: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const assignments = columns.map(
    (column) => sql`${sql.ref(column)} = ${sql.ref(`changed.${column}`)}`,
  );
  await sql`
    update ${sql.table(table)} as stored set ${sql.join(assignments)}
    from ${toRecordSet(table, rows)} as changed
    where stored.org_id = ${orgId} and stored.id = changed.id
  `.execute(db);
}
