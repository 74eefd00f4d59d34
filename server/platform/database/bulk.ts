import {
  sql,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type RawBuilder,
} from 'kysely';
import { toSnakeCase } from './columnNames';
import type { Database } from './connection';
import type { SqlValue } from './preparedQuery';
import type { DB } from './schema.generated';

// A statement takes at most 65,535 parameters, so these send any number of values as one.

/** `column in (ids)` for a uuid column. An empty list matches nothing. */
export function matchAnyId(
  column: string,
  ids: SqlValue<readonly string[]>,
): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** pg would send an array as a PostgreSQL array, so JSON values are serialised explicitly. */
export function toJsonb<Value>(value: Value): RawBuilder<Value> {
  return sql<Value>`${JSON.stringify(value)}::jsonb`;
}

export function listColumns(rows: readonly object[]): string[] {
  const columns = new Set<string>();
  for (const row of rows) for (const column in row) columns.add(column);
  return [...columns];
}

/** A JSON array of objects whose keys are SQL column names. */
export function serialiseRows<Row extends object>(
  rows: readonly Row[],
): string {
  // A plain loop, because this runs on the request thread for up to 50,000 rows.
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const column in row) record[toSnakeCase(column)] = row[column];
    return record;
  });
  return JSON.stringify(records);
}

function populateRecordSet<Row>(
  table: keyof DB,
  json: string | Buffer,
): RawBuilder<Row> {
  return sql<Row>`json_populate_recordset(null::${sql.table(table)}, ${json})`;
}

/** `rows` as a table expression with the column types of `table`. An omitted key is NULL. */
export function toRecordSet<Row extends object>(
  table: keyof DB,
  rows: readonly Row[],
): RawBuilder<Row> {
  return populateRecordSet(table, serialiseRows(rows));
}

/** An insert of `columns` from `json`, which has the form of `serialiseRows`. */
export function buildJsonInsert<Table extends keyof DB>(
  db: Database,
  table: Table,
  columns: readonly string[],
  json: string | Buffer,
): InsertQueryBuilder<DB, Table, InsertResult> {
  const columnList = sql.join(columns.map((column) => sql.ref(column)));
  return db
    .insertInto(table)
    .columns(columns as (keyof DB[Table] & string)[])
    .expression(
      sql`select ${columnList} from ${populateRecordSet(table, json)}`,
    );
}

/**
 * An insert of one or more rows. A column takes its default only when every row omits it.
 * Values of jsonb columns are passed as they are, without `toJsonb`.
 */
export function buildBulkInsert<Table extends keyof DB>(
  db: Database,
  table: Table,
  rows: readonly Insertable<DB[Table]>[],
): InsertQueryBuilder<DB, Table, InsertResult> {
  if (rows.length === 0)
    throw new Error(`Bulk insert into ${table} received no rows`);
  return buildJsonInsert(db, table, listColumns(rows), serialiseRows(rows));
}
