import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { refreshDocuments } from './refresh';

// A trigger lists the file of each deleted upload for `deleteOrphanFiles`, so no erasure waits for the file store.

/** Erases the uploads of `memberIds` that were never approved, with their files. */
export async function eraseUnapprovedUploads(
  context: OrganisationContext,
  memberIds: readonly string[],
): Promise<void> {
  const { db, orgId } = context;
  const documents = await db
    .selectFrom('documents')
    .select('id')
    .where('orgId', '=', orgId)
    .where(matchAnyId('memberId', memberIds))
    .forUpdate()
    .execute();
  const documentIds = documents.map((document) => document.id);
  await db
    .deleteFrom('uploads')
    .where('orgId', '=', orgId)
    .where(matchAnyId('documentId', documentIds))
    .where('status', 'not in', ['approved', 'revoked'])
    .execute();
  await refreshDocuments(context, documentIds);
}

/** Erases every document, upload and file of `memberIds`. */
export async function eraseDocuments(
  { db, orgId }: OrganisationContext,
  memberIds: readonly string[],
): Promise<void> {
  await db
    .deleteFrom('documents')
    .where('orgId', '=', orgId)
    .where(matchAnyId('memberId', memberIds))
    .execute();
}
