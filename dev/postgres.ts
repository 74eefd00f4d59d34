import { randomBytes } from 'node:crypto';
import pg from 'pg';
import './loadEnvFile';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';

const serverUrl = process.env.DATABASE_URL || DEFAULT_SERVER_URL;

async function queryServer(
  statement: string,
  parameters: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: serverUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

/** Ends the process with one line of advice if PostgreSQL does not respond. */
export async function requirePostgres(): Promise<void> {
  await queryServer('select 1').catch((error: NodeJS.ErrnoException) => {
    console.error(
      `PostgreSQL does not answer (${error.message || error.code}): start it, or set DATABASE_URL in .env, for example DATABASE_URL=${DEFAULT_SERVER_URL}`,
    );
    process.exit(1);
  });
}

export function getDatabaseUrl(name: string): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await queryServer(
    'select 1 from pg_database where datname = $1',
    [name],
  );
  return rowCount === 1;
}

/** Returns the new database's URL. */
export async function createEmptyDatabase(name: string): Promise<string> {
  await queryServer(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
  return getDatabaseUrl(name);
}

export async function renameDatabase(
  oldName: string,
  newName: string,
): Promise<void> {
  await queryServer(
    `alter database ${pg.escapeIdentifier(oldName)} rename to ${pg.escapeIdentifier(newName)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await queryServer(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}

export async function createTemporaryDatabase(): Promise<{
  url: string;
  drop(): Promise<void>;
}> {
  const name = `rotaloom_temporary_${randomBytes(6).toString('hex')}`;
  return {
    url: await createEmptyDatabase(name),
    drop: () => dropDatabase(name),
  };
}
