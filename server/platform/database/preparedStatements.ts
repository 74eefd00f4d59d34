import type {
  PostgresCursor,
  PostgresPool,
  PostgresPoolClient,
  PostgresQueryResult,
} from 'kysely';
import type pg from 'pg';

// A reused plan assumes that an array has 10 elements.
const MAX_ARRAY_LENGTH = 100;

const namesByText = new Map<string, string>();

/** From now on, each connection prepares this statement the first time that it runs it. */
export function registerStatement(text: string): void {
  if (!namesByText.has(text))
    namesByText.set(text, `rotaloom_${namesByText.size}`);
}

function isLongArray(value: unknown): boolean {
  return Array.isArray(value) && value.length > MAX_ARRAY_LENGTH;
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
    const name = namesByText.get(query);
    return name && !values.some(isLongArray)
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
