import { readFile } from 'node:fs/promises';
import { addMilliseconds, HOUR_MS } from '@rotaloom/core/rules/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { OrganisationContext } from '../../platform/actions/context';
import { defineTask, defineTaskHandler } from '../../platform/jobs/task';
import type { Services } from '../../platform/services';

// The file store has no transactions. A file is listed in orphan_files before it is written, and
// the transaction that inserts its upload takes it off that list, so no failure leaves it behind.

const UPLOAD_TIMEOUT_MS = HOUR_MS;
/** Half the job's interval, so that runs over a long list do not overlap and occupy every job slot. */
const MAX_SWEEP_DURATION_MS = 30_000;
/** The `deleteAfter` of a file whose deletion has started, which can no longer be retained. */
const DELETION_STARTED = '1970-01-01T00:00:00.000Z';

interface FileReference {
  orgId: string;
  fileId: string;
}

export interface VerifiedFile {
  fileId: string;
  path: string;
  mime: string;
  sizeBytes: number;
}

export function getFileKey(orgId: string, fileId: string): string {
  return `${orgId}/${fileId}`;
}

export async function storeFile(
  { db, orgId, now, services }: OrganisationContext,
  file: VerifiedFile,
): Promise<void> {
  await db
    .insertInto('orphanFiles')
    .values({
      orgId,
      fileId: file.fileId,
      deleteAfter: addMilliseconds(now, UPLOAD_TIMEOUT_MS),
    })
    .execute();
  // The S3 client retries a buffer after a transient failure, but never a stream.
  await services.files.put(
    getFileKey(orgId, file.fileId),
    await readFile(file.path),
    {
      contentType: file.mime,
      contentLength: file.sizeBytes,
    },
  );
}

export async function retainFile(
  { db, orgId }: OrganisationContext,
  fileId: string,
): Promise<void> {
  await db
    .deleteFrom('orphanFiles')
    .where((eb) => eb.and({ orgId, fileId }))
    .where('deleteAfter', '>', DELETION_STARTED)
    .returning('fileId')
    .executeTakeFirstOrThrow(
      () =>
        new Error(`File ${fileId} was deleted before its upload was recorded`),
    );
}

/** Does nothing to a retained file. Returns false on a failure, which leaves the file listed for the next sweep. */
export async function deleteFileIfOrphaned(
  { db, files, logger }: Services,
  { orgId, fileId }: FileReference,
): Promise<boolean> {
  // No transaction, so that a stalled store holds no database connection.
  try {
    const orphan = await db
      .updateTable('orphanFiles')
      .set({ deleteAfter: DELETION_STARTED })
      .where((eb) => eb.and({ orgId, fileId }))
      .returning('fileId')
      .executeTakeFirst();
    if (!orphan) return true;
    await files.delete(getFileKey(orgId, fileId));
    await db
      .deleteFrom('orphanFiles')
      .where((eb) => eb.and({ orgId, fileId }))
      .execute();
    return true;
  } catch (error) {
    logger.warn({ err: error, fileId }, 'Could not delete an orphan file');
    return false;
  }
}

/** Stops at the first failure, because a stalled store would cost a timeout for every file. */
export async function deleteOrphanFiles(
  services: Services,
  shutdownSignal?: AbortSignal,
): Promise<void> {
  const { db, clock } = services;
  const deadline = addMilliseconds(clock.getNow(), MAX_SWEEP_DURATION_MS);
  const orphans = await db
    .selectFrom('orphanFiles')
    .select(['orgId', 'fileId'])
    .where('deleteAfter', '<=', clock.getNow())
    // A file that can never be deleted must not always precede the others.
    .orderBy(sql`random()`)
    .execute();
  for (const orphan of orphans) {
    if (shutdownSignal?.aborted || clock.getNow() >= deadline) return;
    if (!(await deleteFileIfOrphaned(services, orphan))) return;
  }
}

export const deleteOrphanFilesHandler = defineTaskHandler(
  defineTask('delete_orphan_files', z.object({})),
  (services, _payload, shutdownSignal) =>
    deleteOrphanFiles(services, shutdownSignal),
  { intervalMinutes: 1 },
);
