import { fork } from 'node:child_process';
import { once } from 'node:events';

const SERVER_BUNDLE_URL = new URL('../../server/dist/main.js', import.meta.url);
const ORIGIN_PRELOAD_URL = new URL('preloads/reportOrigin.js', import.meta.url);

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Standard output and error so far, if `captureLog` was set. */
  readLog(): string;
  /** Resolves with the exit code once the process has ended. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the built server, as `npm start` does, and waits until it listens. */
export async function startServerProcess(
  variables: Record<string, string>,
  { captureLog = false } = {},
): Promise<ServerProcess> {
  const child = fork(SERVER_BUNDLE_URL, {
    execArgv: ['--enable-source-maps', '--import', ORIGIN_PRELOAD_URL.href],
    // A port chosen in advance could be taken by another process during start-up.
    env: { ...process.env, ...variables, PORT: '0' },
    silent: captureLog,
  });
  let log = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding('utf8').on('data', (text: string) => (log += text));
  const exit = once(child, 'close');
  const [url] = await Promise.race([once(child, 'message'), exit]);
  if (typeof url !== 'string') {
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
