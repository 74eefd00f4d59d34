import type { Database } from '@rotaloom/server/platform/database/connection';
import { sql } from 'kysely';
import { expect } from 'vitest';
import type { ServerHandle } from './agency';

/** Resolves once another connection waits for a lock that `transaction` holds. */
export async function waitUntilBlocking(transaction: Database): Promise<void> {
  const blockedLocks = sql`select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  await expect
    .poll(async () => (await blockedLocks.execute(transaction)).rows)
    .not.toEqual([]);
}

/** Sends a request while `write` is uncommitted, and commits once the request is blocked on its locks. */
export async function sendDuringWrite<Response>(
  { services }: ServerHandle,
  write: (transaction: Database) => Promise<unknown>,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  const { response } = await services.db
    .transaction()
    .execute(async (transaction) => {
      await write(transaction);
      const response = sendRequest();
      await waitUntilBlocking(transaction);
      return { response };
    });
  return response;
}

/**
 * Runs `runFirst` up to its write to `table`, and `runSecond` until it is blocked too, before either commits.
 * An action writes its audit entries last, so by default the first holds all of its locks.
 */
export async function runOverlapping<First, Second>(
  { services }: ServerHandle,
  runFirst: () => Promise<First>,
  runSecond: () => Promise<Second>,
  table = 'audit_entries',
): Promise<[First, Second]> {
  const blockedBackends = sql`
    select pid from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and wait_event_type = 'Lock'
  `;
  const waitUntilBlocked = (backendCount: number) =>
    expect
      .poll(async () => (await blockedBackends.execute(services.db)).rows)
      .toHaveLength(backendCount);

  const { results } = await services.db
    .transaction()
    .execute(async (transaction) => {
      await sql`lock table ${sql.table(table)} in share mode`.execute(
        transaction,
      );
      const first = runFirst();
      await waitUntilBlocked(1);
      const second = runSecond();
      await waitUntilBlocked(2);
      return { results: Promise.all([first, second]) };
    });
  return results;
}
