import type { Database } from '@rotaloom/server/platform/database/connection';
import { sql } from 'kysely';
import { expect } from 'vitest';
import type { ServerHandle } from './agency';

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
      const blockedLocks = sql`select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
      await expect
        .poll(async () => (await blockedLocks.execute(transaction)).rows)
        .not.toEqual([]);
      return { response };
    });
  return response;
}
