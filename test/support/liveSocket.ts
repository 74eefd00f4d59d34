import { LIVE_PATH } from '@rotaloom/core/contract/live';
import type { Topic } from '@rotaloom/core/contract/topics';
import type { ScriptClient } from '@rotaloom/dev/scriptClient';
import { io, type Socket } from 'socket.io-client';

/** Connects as the app does, but never reconnects. */
export function connectSocket(
  { baseUrl, credentials }: ScriptClient,
  onChange: (topics: Topic[]) => unknown = () => {},
): Promise<Socket> {
  const socket = io(baseUrl, {
    path: LIVE_PATH,
    transports: ['websocket'],
    auth: credentials,
    reconnection: false,
    forceNew: true,
  });
  socket.on('changed', onChange);
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve(socket));
    socket.on('connect_error', (error) => {
      socket.close();
      reject(error);
    });
  });
}
