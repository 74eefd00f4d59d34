import type { ScriptClient } from '@rotaloom/dev/scriptClient';
import { onTestFinished } from 'vitest';
import { connectSocket } from './liveSocket';

/** Connects for the length of the current test, and collects the topics received. */
export async function connectLiveClient(client: ScriptClient) {
  const topics: string[] = [];
  const socket = await connectSocket(client, (changedTopics) =>
    topics.push(...changedTopics),
  );
  onTestFinished(() => void socket.close());
  return { socket, topics };
}
