import {
  complianceTypeEndpoints,
  type ComplianceType,
  type ComplianceTypeFields,
} from '@rotaloom/core/contract/complianceTypes';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { refreshDocuments } from '@rotaloom/server/features/documents/refresh';
import { syncRequiredDocuments } from '@rotaloom/server/features/documents/sync';
import { runSystemAction } from '@rotaloom/server/platform/actions/organisationAction';
import type { Agency, ServerHandle } from './agency';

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
