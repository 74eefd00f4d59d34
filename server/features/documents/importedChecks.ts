import { getRequired } from '@rotaloom/core/collections';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { buildBulkInsert, matchAnyId } from '../../platform/database/bulk';
import { refreshDocuments } from './refresh';

interface DocumentKey {
  memberId: string;
  typeId: string;
}

/** A check that was made outside Rotaloom, so no file is held. */
export interface ImportedCheck extends DocumentKey {
  expiresOn: PlainDate | null;
}

function toMapKey({ memberId, typeId }: DocumentKey): string {
  return `${memberId} ${typeId}`;
}

/** The `checks` that an import would record: not the importer's own, and none for a document with an upload. */
export async function planImportedChecks<Check extends ImportedCheck>(
  { db, orgId, actor }: MemberContext,
  checks: readonly Check[],
): Promise<Check[]> {
  const uploadedDocuments = await db
    .selectFrom('documents')
    .select(['memberId', 'typeId'])
    .where('orgId', '=', orgId)
    .where(
      matchAnyId(
        'memberId',
        checks.map((check) => check.memberId),
      ),
    )
    .where('currentUploadId', 'is not', null)
    .execute();
  const uploadedKeys = new Set(uploadedDocuments.map(toMapKey));
  return checks.filter(
    (check) =>
      check.memberId !== actor.id && !uploadedKeys.has(toMapKey(check)),
  );
}

/** Records the planned `checks` as approved by the importer, and returns them. */
export async function recordImportedChecks<Check extends ImportedCheck>(
  context: MemberContext,
  checks: readonly Check[],
): Promise<Check[]> {
  const { db, orgId, actor, now } = context;
  const plannedChecks = await planImportedChecks(context, checks);
  if (plannedChecks.length === 0) return [];
  const checksByKey = new Map(
    plannedChecks.map((check) => [toMapKey(check), check]),
  );

  const documentRows = [...checksByKey.values()].map(
    ({ memberId, typeId }) => ({
      orgId,
      memberId,
      typeId,
      assignedManually: true,
    }),
  );
  // The no-op update locks and returns the documents that already exist.
  const documents = await buildBulkInsert(db, 'documents', documentRows)
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'memberId', 'typeId'])
        .doUpdateSet({ status: sql`documents.status` }),
    )
    .returning(['id', 'memberId', 'typeId', 'currentUploadId'])
    .execute();
  const emptyDocuments = documents.filter(
    (document) => document.currentUploadId === null,
  );
  if (emptyDocuments.length === 0) return [];

  const uploadRows = emptyDocuments.map((document) => ({
    orgId,
    documentId: document.id,
    status: 'approved' as const,
    expiresOn: getRequired(checksByKey, toMapKey(document)).expiresOn,
    uploadedAt: now,
    reviewerId: actor.id,
    reviewedAt: now,
  }));
  await buildBulkInsert(db, 'uploads', uploadRows).execute();
  await refreshDocuments(
    context,
    emptyDocuments.map((document) => document.id),
  );

  for (const { memberId, typeId } of emptyDocuments)
    context.recordAudit({
      action: 'document.imported',
      memberId,
      complianceTypeId: typeId,
    });
  context.announceChange({
    memberIds: emptyDocuments.map((document) => document.memberId),
  });
  return emptyDocuments.map((document) =>
    getRequired(checksByKey, toMapKey(document)),
  );
}
