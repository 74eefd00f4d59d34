import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const POLL_INTERVAL_MS = 100;

/** `preferredPort` if it is free, and otherwise any free port. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const listener = createServer();
  await once(
    listener.listen(preferredPort, LOOPBACK_ADDRESS),
    'listening',
  ).catch(() => once(listener.listen(0, LOOPBACK_ADDRESS), 'listening'));
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

export function findLanAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!networkInterface)
    throw new Error('--lan needs a network interface with an IPv4 address');
  return networkInterface.address;
}

/** Polls `url` until `child` serves it. Returns false if `child` exits first. */
export async function waitUntilServing(
  child: ChildProcess,
  url: string,
): Promise<boolean> {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await delay(POLL_INTERVAL_MS);
  }
  return false;
}
