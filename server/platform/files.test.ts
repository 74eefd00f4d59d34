import { mkdtemp, open, rm, stat, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { createFileStore, isFileStoreOutage } from './files';

const directory = await mkdtemp(join(tmpdir(), 'rotaloom-files-'));
const files = await createFileStore({
  FILES_URL: pathToFileURL(directory).href,
  AWS_REGION: 'us-east-1',
});
afterAll(() => rm(directory, { recursive: true }));
afterEach(() => vi.restoreAllMocks());

/** Node does not export the FileHandle class. */
async function spyOnSync() {
  const handle = await open(directory);
  await handle.close();
  const prototype: FileHandle = Object.getPrototypeOf(handle);
  return vi.spyOn(prototype, 'sync');
}

test('a write to a directory store syncs the file and each directory above it', async () => {
  const syncedInodes: number[] = [];
  (await spyOnSync()).mockImplementation(async function (this: FileHandle) {
    syncedInodes.push((await this.stat()).ino);
  });
  await files.put('agency/file', 'content');

  const expectedEntries = await Promise.all(
    ['agency/file', 'agency', '.'].map((path) => stat(join(directory, path))),
  );
  expect(syncedInodes).toEqual(expectedEntries.map((entry) => entry.ino));
});

test('a failed sync is a file store outage', async () => {
  (await spyOnSync()).mockRejectedValue(new Error('EIO'));
  await expect(files.put('agency/file', 'content')).rejects.toSatisfy(
    isFileStoreOutage,
  );
});
