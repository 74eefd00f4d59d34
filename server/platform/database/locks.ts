import { sql } from 'kysely';
import type { Database } from './connection';

/** Serialises the transactions that use the same `name`. The lock ends with the transaction. */
export async function acquireNamedLock(
  db: Database,
  name: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
    db,
  );
}

/** Blocks `acquireNamedLock` for the same `name`, but not other shared locks. */
export async function acquireSharedNamedLock(
  db: Database,
  name: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`.execute(
    db,
  );
}

/** Like `acquireNamedLock`, but returns false instead of waiting. */
export async function tryAcquireNamedLock(
  db: Database,
  name: string,
): Promise<boolean> {
  const { acquired } = await db
    .selectNoFrom(
      sql<boolean>`pg_try_advisory_xact_lock(hashtextextended(${name}, 0))`.as(
        'acquired',
      ),
    )
    .executeTakeFirstOrThrow();
  return acquired;
}
