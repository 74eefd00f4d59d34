import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '@rotaloom/core/contract/fields';
import { PAGE_SIZE, type Page } from '@rotaloom/core/contract/pagination';
import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import { z } from 'zod';
import type { Database } from './connection';
import { decodeCursor, encodeCursor } from './pageCursor';
import { getOnlyRow, prepareQuery, type Placeholders } from './preparedQuery';
import type { DB } from './schema.generated';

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

export interface PageOrder {
  /** Together the keys must be unique, so end with an id. */
  sortKeys: SortKey[];
  direction?: 'asc' | 'desc';
}

/** The values of a row's sort keys, by alias. */
type SortValues = Record<string, unknown>;

function getSortAlias(index: number): string {
  return `sort${index}`;
}

function decodeSortValues(cursor: string, { sortKeys }: PageOrder): SortValues {
  const shape = Object.fromEntries(
    sortKeys.map(([, type], index) => [getSortAlias(index), KEY_SCHEMAS[type]]),
  );
  return decodeCursor(cursor, z.object(shape));
}

/** Selects one row more than a page, which shows whether another page follows. */
function selectPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { sortKeys, direction = 'asc' }: PageOrder,
  lastSeen?: SortValues,
): SelectQueryBuilder<Schema, Table, Row & SortValues> {
  const keys = sortKeys.map(([column, type], index) => ({
    alias: getSortAlias(index),
    expression: typeof column === 'string' ? sql.ref(column) : sql`${column}`,
    type,
  }));

  let pageQuery = query
    .select(keys.map((key) => key.expression.as(key.alias)))
    .limit(sql.lit(PAGE_SIZE + 1))
    .$castTo<Row & SortValues>();
  for (const key of keys)
    pageQuery = pageQuery.orderBy(key.expression, direction);
  if (!lastSeen) return pageQuery;

  const columns = sql.join(keys.map((key) => key.expression));
  const values = sql.join(
    keys.map((key) => sql`${lastSeen[key.alias]}::${sql.raw(key.type)}`),
  );
  return pageQuery.where(
    sql`(${columns})`,
    direction === 'asc' ? '>' : '<',
    sql`(${values})`,
  );
}

function toPage<Row>(
  rows: (Row & SortValues)[],
  { sortKeys }: PageOrder,
): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastRow = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  if (!lastRow) return { items, nextCursor: null };
  const aliases = sortKeys.map((_key, index) => getSortAlias(index));
  const lastSeen = Object.fromEntries(
    aliases.map((alias) => [alias, lastRow[alias]]),
  );
  return { items, nextCursor: encodeCursor(lastSeen) };
}

/** Only the first page has a total, and a list of one page needs no count. */
async function addTotal<Row>(
  { items, nextCursor }: Page<Row>,
  countAllRows: () => Promise<number>,
): Promise<Page<Row>> {
  const total = nextCursor ? await countAllRows() : items.length;
  return { items, nextCursor, total };
}

/** Sorts `query` and reads one page of it by keyset, so pages stay stable while rows change. */
export async function fetchPage<
  Schema,
  Table extends keyof Schema,
  Row extends object,
>(
  db: Database,
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, ...order }: PageOrder & { cursor: string | undefined },
): Promise<Page<Row>> {
  const lastSeen =
    cursor === undefined ? undefined : decodeSortValues(cursor, order);
  const { rows } = await db.executeQuery(selectPage(query, order, lastSeen));
  const page = toPage<Row>(rows, order);
  return lastSeen ? page : addTotal(page, () => countRows(db, query));
}

export type PreparedPageQuery<Values, Row> = (
  db: Database,
  values: Values,
  cursor?: string,
) => Promise<Page<Row>>;

/** `fetchPage` for a list that suits `prepareQuery`. */
export function preparePageQuery<
  Values extends object,
  Table extends keyof DB,
  Row,
>(
  buildQuery: (
    db: Database,
    placeholders: Placeholders<Values>,
  ) => SelectQueryBuilder<DB, Table, Row>,
  order: PageOrder,
): PreparedPageQuery<Values, Row> {
  const fetchFirstRows = prepareQuery<Values, Row & SortValues>(
    (db, placeholders) => selectPage(buildQuery(db, placeholders), order),
  );
  const fetchNextRows = prepareQuery<Values & SortValues, Row & SortValues>(
    (db, placeholders) =>
      selectPage(buildQuery(db, placeholders), order, placeholders),
  );
  const fetchCount = prepareQuery((db, placeholders: Placeholders<Values>) =>
    selectRowCount(buildQuery(db, placeholders)),
  );

  return async (db, values, cursor) => {
    if (cursor === undefined) {
      const page = toPage<Row>(await fetchFirstRows(db, values), order);
      return addTotal(
        page,
        async () => getOnlyRow(await fetchCount(db, values)).rowCount,
      );
    }
    const lastSeen = decodeSortValues(cursor, order);
    return toPage<Row>(
      await fetchNextRows(db, { ...values, ...lastSeen }),
      order,
    );
  };
}

function selectRowCount(
  query: Expression<unknown>,
): RawBuilder<{ rowCount: number }> {
  return sql`select count(*) as row_count from ${query} as matches`;
}

export async function countRows(
  db: Database,
  query: Expression<unknown>,
): Promise<number> {
  const { rows } = await selectRowCount(query).execute(db);
  return getOnlyRow(rows).rowCount;
}
