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
  /** Standard output and error so far, if `captureLog` was set. */
  readLog(): string;
  /** Resolves with the exit code once the process has ended. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the built server, as `npm start` does, and waits until it responds. */
export async function startServerProcess(
  variables: Record<string, string>,
  { captureLog = false } = {},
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
      stdio: captureLog ? 'pipe' : 'inherit',
    },
  );
  let log = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding('utf8').on('data', (text: string) => (log += text));
  const exit = once(child, 'exit');
  if (!(await waitUntilServing(child, `${url}/health`))) {
    throw new Error(
      `Server process exited with code ${child.exitCode} during start-up\n${log}`,
    );
  }
  return {
    url,
    pid: child.pid,
    readLog: () => log,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
