import { LIVE_PATH } from '@rotaloom/core/contract/live';
import type { ScriptClient } from '@rotaloom/dev/scriptClient';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as the app does, for the length of the current test, and collects the topics received. */
export async function connectLiveClient({
  baseUrl,
  credentials,
}: ScriptClient) {
  const socket = io(baseUrl, {
    path: LIVE_PATH,
    transports: ['websocket'],
    auth: credentials,
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const topics: string[] = [];
  socket.on('changed', (changedTopics) => topics.push(...changedTopics));
  await new Promise((resolve, reject) =>
    socket.on('connect', () => resolve(null)).on('connect_error', reject),
  );
  return { socket, topics };
}
