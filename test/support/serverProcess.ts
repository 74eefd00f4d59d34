import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const SERVER_BUNDLE_PATH = fileURLToPath(
  new URL('../../server/dist/main.js', import.meta.url),
);
const HEALTH_POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves with the exit code once the process has ended. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs the built server, as `npm start` does, and waits until it answers. */
export async function startServerProcess(
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    process.execPath,
    ['--enable-source-maps', SERVER_BUNDLE_PATH],
    {
      env: {
        ...process.env,
        ...variables,
        PORT: String(port),
        PUBLIC_URL: url,
      },
      stdio: 'inherit',
    },
  );
  const exit = once(child, 'exit');
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null)
      throw new Error(
        `Server process exited with code ${child.exitCode} during start-up`,
      );
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    url,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
