import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_ADDRESS } from '@rotaloom/dev/network';

/** Forwards a loopback port to the server at `targetUrl`, until the test disconnects it. */
export async function startTcpProxy(targetUrl: string, defaultPort: number) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const listener = createServer({ noDelay: true }, (client) => {
    if (!isConnected) return client.resetAndDestroy();
    const upstream = connect({
      host: hostname,
      port: Number(port) || defaultPort,
      noDelay: true,
    });
    sockets.add(client);
    pipeline(client, upstream, client, () => sockets.delete(client));
  });
  await once(listener.listen(0, LOOPBACK_ADDRESS).unref(), 'listening');

  const url = new URL(targetUrl);
  url.host = `${LOOPBACK_ADDRESS}:${(listener.address() as AddressInfo).port}`;
  return {
    url: url.href,
    /** Closes every open connection and resets new ones. */
    disconnect() {
      isConnected = false;
      for (const socket of sockets) socket.destroy();
    },
    reconnect() {
      isConnected = true;
    },
  };
}
