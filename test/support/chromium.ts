import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import '@rotaloom/dev/loadEnvFile';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => join(directory, name)),
    )
    .find(existsSync);
}

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH in .env',
    );
  return { executablePath, args: ['--disable-quic', '--disable-sync'] };
}
