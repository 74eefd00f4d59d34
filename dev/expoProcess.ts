import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { LOOPBACK_ADDRESS, waitUntilServing } from './network';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

interface ExpoOptions {
  port: number;
  apiUrl: string;
  lan: boolean;
}

interface ExpoProcess {
  exit: Promise<unknown>;
  waitUntilReady(): Promise<boolean>;
  stop(): Promise<void>;
}

/** Runs Expo's development server on the dev entry point, dev/mobile. */
export function startExpo({ port, apiUrl, lan }: ExpoOptions): ExpoProcess {
  const child = spawn(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'start',
      '--port',
      String(port),
      lan ? '--lan' : '--localhost',
    ],
    {
      cwd: new URL('mobile', import.meta.url),
      // Development needs no Expo account and no internet connection.
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
      },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  return {
    exit,
    waitUntilReady: () =>
      waitUntilServing(child, `http://${LOOPBACK_ADDRESS}:${port}/status`),
    async stop() {
      child.kill();
      await exit;
    },
  };
}
