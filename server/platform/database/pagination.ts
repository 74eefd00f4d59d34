import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '@rotaloom/core/contract/fields';
import { PAGE_SIZE, type Page } from '@rotaloom/core/contract/pagination';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { InvalidInputError } from '../errors';
import type { Database } from './connection';

const KEY_SCHEMAS = {
  text: createTextSchema(1000),
  uuid: idSchema,
  timestamptz: instantSchema,
  date: dateSchema,
  bigint: z.int(),
};

/** A non-null column or expression, and its PostgreSQL type. */
export type SortKey = [
  column: string | Expression<unknown>,
  type: keyof typeof KEY_SCHEMAS,
];

interface PageOptions {
  cursor: string | undefined;
  /** Together the keys must be unique, so end with an id. */
  sortKeys: SortKey[];
  direction?: 'asc' | 'desc';
}

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Value>(
  cursor: string,
  schema: z.ZodType<Value>,
): Value {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new InvalidInputError({
      cursor: 'This page link is not valid. Reload the list.',
    });
  }
}

/** Sorts `query` and reads one page of it by keyset, so pages stay stable while rows change. */
export async function fetchPage<
  Schema,
  Table extends keyof Schema,
  Row extends object,
>(
  db: Database,
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, sortKeys, direction = 'asc' }: PageOptions,
): Promise<Page<Row>> {
  const keys = sortKeys.map(([column, type], index) => ({
    alias: `sort${index}`,
    expression: typeof column === 'string' ? sql.ref(column) : sql`${column}`,
    type,
  }));

  let pageQuery = query
    .select(keys.map((key) => key.expression.as(key.alias)))
    .$castTo<Row & Record<string, unknown>>();
  for (const key of keys)
    pageQuery = pageQuery.orderBy(key.expression, direction);

  if (cursor !== undefined) {
    const schema = z.object(
      Object.fromEntries(keys.map((key) => [key.alias, KEY_SCHEMAS[key.type]])),
    );
    const lastSeen = decodeCursor(cursor, schema);
    const columns = sql.join(keys.map((key) => key.expression));
    const values = sql.join(
      keys.map((key) => sql`${lastSeen[key.alias]}::${sql.raw(key.type)}`),
    );
    pageQuery = pageQuery.where(
      sql`(${columns})`,
      direction === 'asc' ? '>' : '<',
      sql`(${values})`,
    );
  }

  const { rows } = await db.executeQuery(pageQuery.limit(PAGE_SIZE + 1));
  const items = rows.slice(0, PAGE_SIZE);
  const lastRow = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  const nextCursor = lastRow
    ? encodeCursor(
        Object.fromEntries(keys.map(({ alias }) => [alias, lastRow[alias]])),
      )
    : null;

  if (cursor !== undefined) return { items, nextCursor };
  return {
    items,
    nextCursor,
    total: lastRow ? await countRows(db, query) : items.length,
  };
}

export async function countRows(
  db: Database,
  query: Expression<unknown>,
): Promise<number> {
  const { rowCount } = await db
    .selectFrom(sql`${query}`.as('matches'))
    .select(sql<number>`count(*)`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}
