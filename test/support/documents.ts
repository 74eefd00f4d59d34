import {
  complianceTypeEndpoints,
  type ComplianceType,
  type ComplianceTypeFields,
} from '@rotaloom/core/contract/complianceTypes';
import {
  documentEndpoints,
  type DocumentAssignment,
} from '@rotaloom/core/contract/documents';
import { uploadEndpoints, type Upload } from '@rotaloom/core/contract/uploads';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { refreshDocuments } from '@rotaloom/server/features/documents/refresh';
import { syncRequiredDocuments } from '@rotaloom/server/features/documents/sync';
import { runSystemAction } from '@rotaloom/server/platform/actions/organisationAction';
import type { Agency, ServerHandle, TestMember } from './agency';

/** By default "First aid", which needs no expiry date. */
export function createComplianceType(
  agency: Agency,
  fields: Partial<ComplianceTypeFields> = {},
): Promise<ComplianceType> {
  return agency.admin.call(complianceTypeEndpoints.create, {
    body: { name: 'First aid', ...fields },
  });
}

/** Creates a type that `jobId`, by default the agency's job, requires, and assigns it to the existing members. */
export async function requireComplianceType(
  { services }: ServerHandle,
  agency: Agency,
  {
    jobId = agency.jobId,
    ...fields
  }: Partial<ComplianceTypeFields> & { jobId?: string } = {},
): Promise<ComplianceType> {
  const type = await createComplianceType(agency, fields);
  await runSystemAction(services, agency.id, ['documents'], async (context) => {
    await context.db
      .insertInto('jobComplianceTypes')
      .values({ orgId: agency.id, jobId, typeId: type.id })
      .execute();
    await syncRequiredDocuments(context);
  });
  return type;
}

/** Gives a member an approved upload with no file. Unlike the API it accepts a past `expiresOn`. */
export async function grantDocument(
  { services }: ServerHandle,
  agency: Agency,
  {
    memberId,
    typeId,
    expiresOn,
  }: { memberId: string; typeId: string; expiresOn?: PlainDate | null },
): Promise<{ documentId: string; uploadId: string }> {
  const { db, clock } = services;
  const orgId = agency.id;
  const { id: documentId } = await db
    .insertInto('documents')
    .values({ orgId, memberId, typeId, assignedManually: true })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'memberId', 'typeId']).doUpdateSet({ typeId }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  const { id: uploadId } = await db
    .insertInto('uploads')
    .values({
      orgId,
      documentId,
      status: 'approved',
      expiresOn,
      uploadedAt: clock.getNow(),
      reviewerId: agency.admin.id,
      reviewedAt: clock.getNow(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await runSystemAction(services, agency.id, ['documents'], (context) =>
    refreshDocuments(context, [documentId]),
  );
  return { documentId, uploadId };
}

/** Creates a type and asks `member` for it. */
export async function assignDocument(
  agency: Agency,
  member: { id: string },
  typeFields?: Partial<ComplianceTypeFields>,
): Promise<DocumentAssignment> {
  const type = await createComplianceType(agency, typeFields);
  return agency.admin.call(documentEndpoints.assign, {
    body: { memberId: member.id, typeId: type.id },
  });
}

export function getDocument(
  agency: Agency,
  id: string,
): Promise<DocumentAssignment> {
  return agency.admin.call(documentEndpoints.get, { params: { id } });
}

export function createPdfBuffer(sizeBytes = 1024): Buffer<ArrayBuffer> {
  const buffer = Buffer.alloc(sizeBytes, ' ');
  buffer.write('%PDF-1.7\n');
  return buffer;
}

export function createPdfFile(sizeBytes?: number): File {
  return new File([createPdfBuffer(sizeBytes)], 'certificate.pdf', {
    type: 'application/pdf',
  });
}

export function submitUpload(
  uploader: TestMember,
  documentId: string,
  expiresOn?: PlainDate,
): Promise<Upload> {
  return uploader.call(uploadEndpoints.create, {
    params: { id: documentId },
    body: { expiresOn },
    file: createPdfFile(),
  });
}

/** Uploads a file as the Admin and approves it, through the API. */
export async function submitApprovedUpload(
  agency: Agency,
  documentId: string,
  expiresOn?: PlainDate,
): Promise<Upload> {
  const { id } = await submitUpload(agency.admin, documentId, expiresOn);
  return agency.admin.call(uploadEndpoints.approve, { params: { id } });
}
