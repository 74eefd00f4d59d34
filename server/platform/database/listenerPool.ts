import { setImmediate } from 'node:timers/promises';
import type pg from 'pg';

interface ListenerPool extends pg.Pool {
  releaseListeners(): void;
  /** Resolves once the adapter has no query in progress. `pool.end` would drop one that awaits a connection. */
  waitUntilIdle(): Promise<void>;
}

/**
 * A view of `pool` for socket.io's adapter, which does not release a LISTEN connection that is lost
 * or still being set up. Each outage would otherwise shrink the pool by one and block `pool.end`.
 */
export function createListenerPool(
  pool: pg.Pool,
  onListenerConnect: () => void,
): ListenerPool {
  const listeners = new Set<pg.PoolClient>();
  pool.on('release', (_error, client) => listeners.delete(client));

  function releaseListener(client: pg.PoolClient): void {
    if (listeners.has(client)) client.release(true);
  }

  async function connectListener(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    listeners.add(client);
    client.once('end', () => releaseListener(client));
    if (pool.ending) releaseListener(client);
    else onListenerConnect();
    return client;
  }

  const pendingQueries = new Set<Promise<unknown>>();

  function runQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
    const query = pool.query(text, values);
    pendingQueries.add(query);
    return query.finally(() => pendingQueries.delete(query));
  }

  async function waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(pendingQueries);
      // A large event takes a second query, which starts once the first has resolved.
      await setImmediate();
    } while (pendingQueries.size > 0);
  }

  return Object.assign(Object.create(pool), {
    connect: connectListener,
    query: runQuery,
    waitUntilIdle,
    releaseListeners: () => listeners.forEach(releaseListener),
  });
}
