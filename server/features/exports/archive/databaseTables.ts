import { sql } from 'kysely';
import type { OrganisationContext } from '../../../platform/actions/context';
import { createCsvStream } from '../../../platform/spreadsheet/csvWriter';
import type { Column } from '../../../platform/spreadsheet/table';
import type { AddZipEntry } from '../../../platform/zip';
import { CURSOR_BATCH_SIZE } from '../datasets/dataset';

/** Secrets, and the server's own work in progress. */
const EXCLUDED_TABLES = [
  'calendar_feeds',
  'idempotency_keys',
  'mail_outbox',
  'orphan_files',
];
const NUMERIC_TYPES = ['int2', 'int4', 'int8', 'float4', 'float8', 'numeric'];

interface TextRow {
  cells: (string | null)[];
}

/** Reads the list of tables from the database, so that a new table is exported without a change here. */
export async function addDatabaseTables(
  { db, orgId }: OrganisationContext,
  addEntry: AddZipEntry,
): Promise<void> {
  for (const { name, columns } of await db
    .withoutPlugins()
    .introspection.getTables()) {
    const orgIdColumn = name === 'organisations' ? 'id' : 'org_id';
    if (
      EXCLUDED_TABLES.includes(name) ||
      !columns.some((column) => column.name === orgIdColumn)
    )
      continue;

    const textValues = columns.map(
      (column) => sql`${sql.ref(column.name)}::text`,
    );
    const rows = db
      .selectFrom(sql.table(name).as('source'))
      .select(
        sql<TextRow['cells']>`to_json(array[${sql.join(textValues)}])`.as(
          'cells',
        ),
      )
      .where(sql.ref(orgIdColumn), '=', orgId)
      .stream(CURSOR_BATCH_SIZE);
    const csvColumns = columns.map((column, index): Column<TextRow> => ({
      header: column.name,
      type: NUMERIC_TYPES.includes(column.dataType) ? 'number' : 'text',
      getValue: (row) => row.cells[index],
    }));
    await addEntry(
      `tables/${name}.csv`,
      createCsvStream({ columns: csvColumns, rows }),
    );
  }
}
