import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { systemClock } from '@rotaloom/server/platform/clock';
import { generateToken } from '@rotaloom/server/platform/secrets';
import type { Settings } from '@rotaloom/server/platform/settings';
import { seedDemoAgency } from './demo';
import {
  dropDatabase,
  createEmptyDatabase,
  getDatabaseUrl,
  hasDatabase,
  renameDatabase,
} from './postgres';

const DATABASE_NAME = 'rotaloom_dev';
const SEEDING_DATABASE_NAME = 'rotaloom_dev_seeding';
const DATA_DIRECTORY = new URL('../.data/', import.meta.url);

export const DATABASE_URL = getDatabaseUrl(DATABASE_NAME);
export const FILES_URL = new URL('files', DATA_DIRECTORY).href;

export async function deleteDevelopmentData(): Promise<void> {
  await dropDatabase(DATABASE_NAME);
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
}

export async function readSecretKey(): Promise<string> {
  const keyFile = new URL('secret-key', DATA_DIRECTORY);
  await mkdir(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(keyFile))
    await writeFile(keyFile, generateToken(), { mode: 0o600 });
  return readFile(keyFile, 'utf8');
}

/** Seeds under another name and then renames, so an interrupted run leaves no partial demo. */
export async function seedOnFirstRun(settings: Settings): Promise<void> {
  if (await hasDatabase(DATABASE_NAME)) return;
  console.log('Building the demo agency. This happens only on the first run.');
  await dropDatabase(SEEDING_DATABASE_NAME);
  const seedingUrl = await createEmptyDatabase(SEEDING_DATABASE_NAME);
  await seedDemoAgency(
    { ...settings, DATABASE_URL: seedingUrl },
    systemClock.getNow(),
  );
  await renameDatabase(SEEDING_DATABASE_NAME, DATABASE_NAME);
}
