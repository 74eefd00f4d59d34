import { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { CamelCaseResultPlugin, SnakeCaseDialect } from './columnNames';
import { DisconnectSafeCursor } from './cursor';
import { createPreparingPool } from './preparedStatements';
import { types } from './typeParsers';
import type { DB } from './schema.generated';

export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 30_000;
// A new connection must plan its statements again, so connections outlast the gaps between bursts.
const IDLE_TIMEOUT_MS = 30 * 60_000;
// Both ends probe, so that a dead peer does not hold locks or connections for hours.
const KEEPALIVE_IDLE_SECONDS = 30;
const SESSION_SETTINGS = [
  'timezone=UTC',
  'datestyle=ISO',
  // JIT compilation and parallel workers cost more than they save on queries of this size.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default of 4 assumes spinning disks, and scans a whole table for a hundred members' rows.
  'random_page_cost=1.1',
  `tcp_keepalives_idle=${KEEPALIVE_IDLE_SECONDS}`,
  'tcp_keepalives_interval=5',
];

export function createPool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_IDLE_SECONDS * 1000,
    // Not the start-up `options`, which PgBouncer rejects and an `options` in `databaseUrl` replaces.
    onConnect: (client) =>
      client.query(
        SESSION_SETTINGS.map((setting) => `set ${setting}`).join(';'),
      ),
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
    dialect: new SnakeCaseDialect({
      pool: createPreparingPool(pool),
      cursor: DisconnectSafeCursor,
    }),
    plugins: [new CamelCaseResultPlugin()],
  });
}
