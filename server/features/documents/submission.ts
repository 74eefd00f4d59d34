import { randomUUID } from 'node:crypto';
import type { DocumentSummary } from '@rotaloom/core/contract/documents';
import { uploadEndpoints, type Upload } from '@rotaloom/core/contract/uploads';
import {
  FILE_ERROR_MESSAGES,
  findExpiryError,
  findFileError,
} from '@rotaloom/core/rules/documents';
import { DAY_MS, type PlainDate } from '@rotaloom/core/rules/time';
import { fileTypeFromFile } from 'file-type';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../platform/actions/context';
import { assertNotRemoved } from '../../platform/actions/memberStatus';
import { consumeRateLimit } from '../../platform/actions/rateLimit';
import { ApiError, InvalidInputError } from '../../platform/errors';
import {
  defineStagedRoute,
  type UploadedFile,
} from '../../platform/http/route';
import { notifyManagers } from '../managers/recipients';
import { getOwner } from './access';
import { getDocumentSummary } from './documentQueries';
import { lockDocument } from './locks';
import { refreshDocuments } from './refresh';
import {
  deleteFileIfOrphaned,
  retainFile,
  storeFile,
  type VerifiedFile,
} from './storage';
import { getUpload } from './uploadQueries';

const MAX_DAILY_UPLOADS_PER_MEMBER = 200;

/** The type comes from the content. The file's name and declared type are ignored. */
async function verifyFile({
  path,
  sizeBytes,
}: UploadedFile): Promise<VerifiedFile> {
  const fileType = await fileTypeFromFile(path);
  const file = {
    fileId: randomUUID(),
    path,
    sizeBytes,
    mime: fileType?.mime ?? 'application/octet-stream',
  };
  const errorCode = findFileError(file);
  if (errorCode)
    throw new ApiError(415, errorCode, FILE_ERROR_MESSAGES[errorCode]);
  return file;
}

async function notifyReviewers(
  context: MemberContext,
  upload: Upload,
): Promise<void> {
  const { actor } = context;
  // Only Admins review a Manager's documents, and no locations selects the Admins.
  const locationIds = actor.role === 'worker' ? actor.locationIds : [];
  await notifyManagers(context, locationIds, {
    kind: 'document_submitted',
    refId: upload.id,
    text: `${upload.memberName} uploaded ${upload.typeName} for approval.`,
  });
}

async function recordUpload(
  context: MemberContext,
  { id: documentId, memberId, typeId }: DocumentSummary,
  { fileId, mime, sizeBytes }: VerifiedFile,
  expiresOn: PlainDate | null,
): Promise<Upload> {
  const { db, orgId, actor, now } = context;
  await lockDocument(context, documentId, memberId);
  assertNotRemoved(await getOwner(context, memberId));
  await consumeRateLimit(context, {
    key: `uploads:${memberId}`,
    maxCount: MAX_DAILY_UPLOADS_PER_MEMBER,
    windowMs: DAY_MS,
    message: `The limit is ${MAX_DAILY_UPLOADS_PER_MEMBER} uploads a day for one person.`,
  });

  await db
    .updateTable('uploads')
    .set({ status: 'superseded' })
    .where((eb) => eb.and({ orgId, documentId, status: 'submitted' }))
    .execute();
  const { id: uploadId } = await db
    .insertInto('uploads')
    .values({
      orgId,
      documentId,
      status: 'submitted',
      fileId,
      mime,
      sizeBytes,
      expiresOn,
      uploadedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await retainFile(context, fileId);
  await refreshDocuments(context, [documentId]);

  const upload = await getUpload(context, uploadId);
  const isOwnDocument = memberId === actor.id;
  context.recordAudit({
    action: isOwnDocument
      ? 'document.uploaded'
      : 'document.uploaded_by_manager',
    memberId,
    complianceTypeId: typeId,
  });
  context.announceChange({ memberIds: [memberId] });
  if (isOwnDocument) await notifyReviewers(context, upload);
  return upload;
}

/** The file is stored before the transaction, so that a slow store holds no lock. */
export const createUploadRoute = defineStagedRoute(
  uploadEndpoints.create,
  async (
    readContext,
    { params, body: { expiresOn = null }, file },
    runAction,
  ) => {
    const { services, orgId } = readContext;
    const document = await getDocumentSummary(readContext, params.id);
    const verifiedFile = await verifyFile(file);
    const expiryError = findExpiryError(
      expiresOn,
      document,
      getOrganisationDate(readContext),
    );
    if (expiryError) throw new InvalidInputError({ expiresOn: expiryError });

    // If the store fails, the sweep deletes the remains, so the response does not wait for the store twice.
    await storeFile(readContext, verifiedFile);
    try {
      return await runAction((context) =>
        recordUpload(context, document, verifiedFile, expiresOn),
      );
    } finally {
      await deleteFileIfOrphaned(services, {
        orgId,
        fileId: verifiedFile.fileId,
      });
    }
  },
);
