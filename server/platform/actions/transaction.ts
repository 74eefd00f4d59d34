import pg from 'pg';
import type { Database } from '../database/connection';
import type { Services } from '../services';
import type { Context } from './context';

const MAX_ATTEMPTS = 5;
const DEADLOCK_DETECTED = '40P01';

/** Throw this when the set of rows to lock changed while locking. The action runs again. */
export class RetryTransactionError extends Error {}

function isRetryable(error: unknown): boolean {
  return (
    error instanceof RetryTransactionError ||
    (error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED)
  );
}

/** A context whose statements each run on their own, for reads. */
export function createReadContext(services: Services): Context {
  return {
    db: services.db,
    now: services.clock.getNow(),
    services,
    runAfterCommit: () => {
      throw new Error('runAfterCommit was called outside a transaction');
    },
  };
}

async function attemptTransaction<Result>(
  services: Services,
  action: (context: Context) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void | Promise<void>)[] = [];
  const result = await services.db.transaction().execute((db: Database) =>
    action({
      db,
      now: services.clock.getNow(),
      services,
      runAfterCommit: (callback) => callbacks.push(callback),
    }),
  );
  for (const callback of callbacks) {
    try {
      await callback();
    } catch (error) {
      // The write is committed, so the caller must still see success.
      services.logger.error({ err: error }, 'After-commit callback failed');
    }
  }
  return result;
}

/** Runs `action` in one READ COMMITTED transaction, and again after a deadlock. */
export async function runTransaction<Result>(
  services: Services,
  action: (context: Context) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await attemptTransaction(services, action);
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !isRetryable(error)) throw error;
    }
  }
}
