import type pg from 'pg';

interface ListenerPool extends pg.Pool {
  releaseListeners(): void;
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

  return Object.assign(Object.create(pool), {
    connect: connectListener,
    query: pool.query.bind(pool),
    releaseListeners: () => listeners.forEach(releaseListener),
  });
}
