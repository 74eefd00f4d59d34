import type { Upload } from '@rotaloom/core/contract/uploads';
import { findExpiryError } from '@rotaloom/core/rules/documents';
import { canManageMember } from '@rotaloom/core/rules/permissions';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { describeDate } from '@rotaloom/core/text/messageFormat';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../platform/actions/context';
import { assertNotRemoved } from '../../platform/actions/memberStatus';
import { ConflictError, InvalidInputError } from '../../platform/errors';
import {
  alertBookingRisks,
  refreshExistingRiskAlerts,
} from '../compliance/riskAlerts';
import { enforceSelfApprovalRule } from '../managers/selfApproval';
import { assertManagesOwner, getOwner, type DocumentOwner } from './access';
import { lockDocument } from './locks';
import { refreshDocuments } from './refresh';
import { getUpload } from './uploadQueries';

interface Review {
  status: 'approved' | 'rejected' | 'revoked';
  expiresOn?: PlainDate | null;
  reviewNote?: string;
}

/** Returns the upload and its owner as they are once the locks are held. */
async function lockUpload(
  context: MemberContext,
  uploadId: string,
): Promise<{ upload: Upload; owner: DocumentOwner }> {
  const { documentAssignmentId, memberId } = await getUpload(context, uploadId);
  await lockDocument(context, documentAssignmentId, memberId);
  return {
    upload: await getUpload(context, uploadId),
    owner: await getOwner(context, memberId),
  };
}

function assertAwaitingReview({ status }: Upload): void {
  if (status === 'superseded')
    throw new ConflictError(
      'upload_superseded',
      'A newer upload has replaced this one. Review that one instead.',
    );
  if (status !== 'submitted')
    throw new ConflictError(
      'already_reviewed',
      `This upload has already been ${status}.`,
    );
}

async function saveReview(
  context: MemberContext,
  upload: Upload,
  review: Review,
): Promise<Upload> {
  const { db, orgId, actor, now } = context;
  await db
    .updateTable('uploads')
    .set({ ...review, reviewerId: actor.id, reviewedAt: now })
    .where('orgId', '=', orgId)
    .where('id', '=', upload.id)
    .execute();
  await refreshDocuments(context, [upload.documentAssignmentId]);
  context.recordAudit({
    action: `document.${review.status}`,
    memberId: upload.memberId,
    complianceTypeId: upload.typeId,
    reason: review.reviewNote,
  });
  return getUpload(context, upload.id);
}

function describeExpiry(expiresOn: PlainDate | null): string {
  return expiresOn ? describeDate(expiresOn) : 'no expiry';
}

/** `correctedExpiry` replaces the upload's date, null removes it, and undefined keeps it. */
export async function approveUpload(
  context: MemberContext,
  uploadId: string,
  correctedExpiry: PlainDate | null | undefined,
): Promise<Upload> {
  const { upload, owner } = await lockUpload(context, uploadId);
  await enforceSelfApprovalRule(context, {
    memberIds: [owner.id],
    subjectName: 'document',
    canApprove: (manager) => canManageMember(manager, owner),
  });
  assertNotRemoved(owner);
  assertAwaitingReview(upload);
  const expiresOn =
    correctedExpiry === undefined ? upload.expiresOn : correctedExpiry;
  const expiryError = findExpiryError(
    expiresOn,
    upload,
    getOrganisationDate(context),
  );
  if (expiryError) throw new InvalidInputError({ expiresOn: expiryError });

  if (expiresOn !== upload.expiresOn) {
    context.recordAudit({
      action: 'document.expiry_corrected',
      memberId: owner.id,
      complianceTypeId: upload.typeId,
      details: {
        previousExpiry: describeExpiry(upload.expiresOn),
        expiry: describeExpiry(expiresOn),
      },
    });
  }
  const validity = expiresOn
    ? ` It is valid until ${describeDate(expiresOn)}.`
    : '';
  context.notifyMember({
    memberId: owner.id,
    kind: 'document_approved',
    refId: upload.documentAssignmentId,
    text: `Your ${upload.typeName} was approved.${validity}`,
  });
  const approvedUpload = await saveReview(context, upload, {
    status: 'approved',
    expiresOn,
  });
  await refreshExistingRiskAlerts(context, owner.id);
  return approvedUpload;
}

export async function rejectUpload(
  context: MemberContext,
  uploadId: string,
  reason: string,
): Promise<Upload> {
  const { upload, owner } = await lockUpload(context, uploadId);
  assertManagesOwner(context, owner);
  assertNotRemoved(owner);
  assertAwaitingReview(upload);
  context.notifyMember({
    memberId: owner.id,
    kind: 'document_rejected',
    refId: upload.documentAssignmentId,
    text: `Your ${upload.typeName} was rejected: ${reason}`,
  });
  return saveReview(context, upload, {
    status: 'rejected',
    reviewNote: reason,
  });
}

export async function revokeUpload(
  context: MemberContext,
  uploadId: string,
  reason: string,
): Promise<Upload> {
  const { upload, owner } = await lockUpload(context, uploadId);
  assertManagesOwner(context, owner);
  assertNotRemoved(owner);
  if (upload.status !== 'approved')
    throw new ConflictError(
      'not_approved',
      'Only an approved upload can be revoked.',
    );
  context.notifyMember({
    memberId: owner.id,
    kind: 'document_rejected',
    refId: upload.documentAssignmentId,
    text: `Your ${upload.typeName} is no longer approved: ${reason}`,
  });
  const revokedUpload = await saveReview(context, upload, {
    status: 'revoked',
    reviewNote: reason,
  });
  await alertBookingRisks(context, owner.id);
  return revokedUpload;
}
