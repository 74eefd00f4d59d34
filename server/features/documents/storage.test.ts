import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@rotaloom/core/rules/time';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { deleteOrphanFilesHandler } from './storage';

const { db, clock, services } = await startTestServer();

beforeEach(async () => {
  const orphans = Array.from({ length: 3 }, () => ({
    orgId: randomUUID(),
    fileId: randomUUID(),
    deleteAfter: clock.getNow(),
  }));
  await db.deleteFrom('orphanFiles').execute();
  await db.insertInto('orphanFiles').values(orphans).execute();
});

/** Runs the job with `onDelete` as the store's deletion, and returns how many files stay listed. */
async function runDeletionJob(
  onDelete: () => void,
  shutdownSignal = new AbortController().signal,
): Promise<number> {
  const deleteFile = vi
    .spyOn(services.files, 'delete')
    .mockImplementation(async () => onDelete());
  onTestFinished(() => deleteFile.mockRestore());
  await deleteOrphanFilesHandler.run(services, {}, shutdownSignal);
  return (await db.selectFrom('orphanFiles').selectAll().execute()).length;
}

test('the job deletes every orphan file that is due', async () => {
  expect(await runDeletionJob(() => {})).toBe(0);
});

test('a slow run leaves the remaining files to the next run', async () => {
  expect(await runDeletionJob(() => clock.advanceTime(MINUTE_MS))).toBe(2);
});

test('a run stops at shutdown', async () => {
  const controller = new AbortController();
  expect(
    await runDeletionJob(() => controller.abort(), controller.signal),
  ).toBe(2);
});
