import { createReadStream } from 'node:fs';
import { addMilliseconds, HOUR_MS } from '@rotaloom/core/rules/time';
import type { OrganisationContext } from '../../platform/actions/context';
import { runTransaction } from '../../platform/actions/transaction';
import type { Services } from '../../platform/services';

// The file store has no transactions. A file is listed in orphan_files before it is written, and
// the transaction that inserts its upload takes it off that list, so no failure leaves it behind.

const UPLOAD_TIMEOUT_MS = HOUR_MS;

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
  await services.files.putStream(
    getFileKey(orgId, file.fileId),
    createReadStream(file.path),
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
    .returning('fileId')
    .executeTakeFirstOrThrow(
      () =>
        new Error(`File ${fileId} was deleted before its upload was recorded`),
    );
}

/** Does nothing to a retained file. If the store fails, the file stays listed for the next sweep. */
export async function deleteFileIfOrphaned(
  services: Services,
  { orgId, fileId }: FileReference,
): Promise<void> {
  try {
    await runTransaction(services, async ({ db }) => {
      const orphan = await db
        .deleteFrom('orphanFiles')
        .where((eb) => eb.and({ orgId, fileId }))
        .returning('fileId')
        .executeTakeFirst();
      if (orphan) await services.files.delete(getFileKey(orgId, fileId));
    });
  } catch (error) {
    services.logger.warn(
      { err: error, fileId },
      'Could not delete an orphan file',
    );
  }
}

export async function deleteOrphanFiles(services: Services): Promise<void> {
  const orphans = await services.db
    .selectFrom('orphanFiles')
    .select(['orgId', 'fileId'])
    .where('deleteAfter', '<=', services.clock.getNow())
    .execute();
  for (const orphan of orphans) await deleteFileIfOrphaned(services, orphan);
}
