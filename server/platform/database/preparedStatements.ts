import {
  sql,
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
} from 'kysely';
import type pg from 'pg';

const MARKER = '/* prepared */';

/**
 * Add this anywhere in a statement to prepare it once per connection, so that PostgreSQL
 * may reuse its plan. A reused plan assumes an average organisation, so it suits only
 * frequent statements that reach every row by key and whose text has few variants.
 */
export const PREPARED = sql.raw(MARKER);

const namesByText = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!text.includes(MARKER)) return undefined;
  if (!namesByText.has(text))
    namesByText.set(text, `rotaloom_${namesByText.size}`);
  return namesByText.get(text);
}

class PreparingClient implements PostgresPoolClient {
  constructor(private readonly client: pg.PoolClient) {}

  query<Row>(
    text: string,
    values: readonly unknown[],
  ): Promise<PostgresQueryResult<Row>>;
  query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  query(
    query: string | PostgresCursor<unknown>,
    values: readonly unknown[] = [],
  ): unknown {
    const client: PostgresPoolClient = this.client;
    if (typeof query !== 'string') return client.query(query);
    const name = getStatementName(query);
    return name
      ? this.client.query({ name, text: query, values: [...values] })
      : client.query(query, values);
  }

  release(): void {
    this.client.release();
  }
}

/** Kysely never names a statement, and pg prepares only those that have a name. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => new PreparingClient(await pool.connect()),
    end: () => pool.end(),
  };
}
