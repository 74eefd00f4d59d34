import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { DisconnectSafeCursor } from './cursor';
import type { DB } from './schema.generated';

export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 30_000;
// Both ends probe, so that a machine that vanishes does not hold locks or connections for hours.
const KEEPALIVE_IDLE_SECONDS = 30;
const SESSION_SETTINGS = [
  'timezone=UTC',
  // JIT compilation costs more than it saves on queries of this size.
  'jit=off',
  `tcp_keepalives_idle=${KEEPALIVE_IDLE_SECONDS}`,
  'tcp_keepalives_interval=5',
];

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
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_IDLE_SECONDS * 1000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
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
    dialect: new PostgresDialect({ pool, cursor: DisconnectSafeCursor }),
    plugins: [new CamelCasePlugin()],
  });
}
