import { sql, type RawBuilder } from 'kysely';
import type { Database } from './connection';

/**
 * Reads `query` through an SQL cursor, so `db` must be a transaction. Unlike `stream`,
 * it leaves the connection free between batches, and never sees what is written meanwhile.
 */
export async function* generateBatches<Row>(
  db: Database,
  query: RawBuilder<Row>,
  batchSize: number,
): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor for ${query}`.execute(db);
  const fetchBatch = sql<Row>`fetch ${sql.lit(batchSize)} from batches`;
  let rows: Row[];
  do {
    ({ rows } = await fetchBatch.execute(db));
    yield rows;
  } while (rows.length === batchSize);
  await sql`close batches`.execute(db);
}
