import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { findFreePort, waitUntilServing } from '@rotaloom/dev/network';

const SERVER_BUNDLE_PATH = fileURLToPath(
  new URL('../../server/dist/main.js', import.meta.url),
);

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves with the exit code once the process has ended. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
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
  if (!(await waitUntilServing(child, `${url}/health`))) {
    throw new Error(
      `Server process exited with code ${child.exitCode} during start-up`,
    );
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
