import type pg from 'pg';

/**
 * A view of `pool` for socket.io's adapter, which never releases its LISTEN connection when that
 * connection is lost. Each outage would otherwise shrink the pool by one and block `pool.end`.
 */
export function createListenerPool(
  pool: pg.Pool,
  onListenerConnect: () => void,
): pg.Pool {
  async function connectListener(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    // The adapter removes this listener before it releases a healthy connection.
    client.once('end', () => client.release(true));
    onListenerConnect();
    return client;
  }
  return Object.assign(Object.create(pool), {
    connect: connectListener,
    query: pool.query.bind(pool),
  });
}
