import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from 'pino';
import type { DB } from './schema.generated';

export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 30_000;

// Rows hold dates and instants in the API's own string forms. pg's defaults would
// turn a date into midnight in the machine's zone.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) =>
  new Date(text).toISOString(),
);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation costs more than it saves on queries of this size.
    options: '-c jit=off -c timezone=UTC',
    types,
  });
  // Without both listeners a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error): void =>
    logger.warn(`Database connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool, cursor: Cursor }),
    plugins: [new CamelCasePlugin()],
  });
}
