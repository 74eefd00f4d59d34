import type { Page } from '@rotaloom/core/contract/pagination';
import type { Upload } from '@rotaloom/core/contract/uploads';
import {
  FILE_EXTENSIONS_BY_MIME,
  type UploadStatus,
} from '@rotaloom/core/rules/documents';
import { sql, type SelectQueryBuilder } from 'kysely';
import { matchManagedMember } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { countRows, fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { NotFoundError } from '../../platform/errors';
import type { Download } from '../../platform/http/route';
import {
  selectFromDocuments,
  type DocumentTables,
} from '../compliance/documentQuery';
import { matchSelfApprovalRule } from '../managers/selfApproval';
import { assertDocumentAccess } from './access';
import { getFileKey } from './storage';

type UploadQuery = SelectQueryBuilder<DB, DocumentTables | 'uploads', Upload>;

export function selectUploads(context: MemberContext): UploadQuery {
  return selectFromDocuments(context)
    .innerJoin('uploads', (join) =>
      join
        .onRef('uploads.orgId', '=', 'documents.orgId')
        .onRef('uploads.documentId', '=', 'documents.id'),
    )
    .select([
      'uploads.id',
      'uploads.documentId as documentAssignmentId',
      'uploads.status',
      'uploads.fileId',
      'uploads.mime',
      'uploads.sizeBytes',
      'uploads.expiresOn',
      'uploads.uploadedAt',
      'uploads.reviewerId',
      sql<string | null>`(
        select display_name from members where org_id = uploads.org_id and id = uploads.reviewer_id
      )`.as('reviewerName'),
      'uploads.reviewedAt',
      'uploads.reviewNote',
      'documents.memberId',
      'members.displayName as memberName',
      'documents.typeId',
      'complianceTypes.name as typeName',
      'complianceTypes.expiryRequired',
    ]);
}

function selectReviewableUploads(
  context: MemberContext,
  status: UploadStatus | undefined,
): UploadQuery {
  const query = selectUploads(context)
    .where('members.status', '<>', 'removed')
    .where(matchManagedMember(context))
    .where(matchSelfApprovalRule(context, ['members.id']));
  return status ? query.where('uploads.status', '=', status) : query;
}

export function listUploads(
  context: MemberContext,
  { cursor, status }: { cursor?: string; status?: UploadStatus },
): Promise<Page<Upload>> {
  return fetchPage(context.db, selectReviewableUploads(context, status), {
    cursor,
    sortKeys: [['uploads.sequence', 'bigint']],
  });
}

export function countUploadsToReview(context: MemberContext): Promise<number> {
  return countRows(context.db, selectReviewableUploads(context, 'submitted'));
}

export async function getUpload(
  context: MemberContext,
  uploadId: string,
): Promise<Upload> {
  const upload = await selectUploads(context)
    .where('uploads.id', '=', uploadId)
    .executeTakeFirstOrThrow(() => new NotFoundError('upload'));
  await assertDocumentAccess(context, upload.memberId);
  return upload;
}

export async function downloadUploadFile(
  context: MemberContext,
  uploadId: string,
): Promise<Download> {
  const { fileId, mime, memberName, typeName } = await getUpload(
    context,
    uploadId,
  );
  if (fileId === null || mime === null) throw new NotFoundError('file');
  const { files } = context.services;
  const fileKey = getFileKey(context.orgId, fileId);
  if (!(await files.exists(fileKey))) throw new NotFoundError('file');
  const baseName = `${memberName} - ${typeName}`.replace(
    /[^\p{L}\p{N} '-]+/gu,
    ' ',
  );
  return {
    fileName: `${baseName}.${FILE_EXTENSIONS_BY_MIME[mime]}`,
    contentType: mime,
    body: await files.getStream(fileKey),
  };
}
