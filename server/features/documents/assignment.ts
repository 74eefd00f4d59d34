import { removeDuplicates } from '@rotaloom/core/collections';
import type {
  BulkAssignment,
  DocumentAssignment,
  DocumentSummary,
} from '@rotaloom/core/contract/documents';
import { DAY_MS } from '@rotaloom/core/rules/time';
import { describeList } from '@rotaloom/core/text/messageFormat';
import {
  assertManagesLocations,
  matchManagedMember,
} from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { assertNotRemoved } from '../../platform/actions/memberStatus';
import { consumeRateLimit } from '../../platform/actions/rateLimit';
import { buildBulkInsert } from '../../platform/database/bulk';
import { ConflictError, NotFoundError } from '../../platform/errors';
import { matchMemberAtLocations } from '../compliance/documentQuery';
import { assertManagesOwner, getOwner, listOwners } from './access';
import { getDocument } from './documentQueries';
import { requestUploads } from './requests';
import { deleteUnusedDocuments } from './sync';

const MAX_DAILY_REQUESTS = 50_000;

async function resolveAssigneeIds(
  context: MemberContext,
  { memberIds, locationIds }: BulkAssignment,
): Promise<string[]> {
  const { db, orgId } = context;
  const owners = await listOwners(context, memberIds);
  if (owners.length < memberIds.length) throw new NotFoundError('person');
  await assertManagesLocations(context, locationIds);
  for (const owner of owners) assertManagesOwner(context, owner);
  owners.forEach(assertNotRemoved);

  const membersAtLocations = await db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('status', '<>', 'removed')
    .where(matchMemberAtLocations(orgId, locationIds))
    .where(matchManagedMember(context))
    .execute();
  return removeDuplicates([
    ...memberIds,
    ...membersAtLocations.map((member) => member.id),
  ]);
}

/** Returns how many members were not yet asked for the type. Only they are notified. */
export async function assignDocuments(
  context: MemberContext,
  assignment: BulkAssignment,
): Promise<{ assignedCount: number }> {
  const { db, orgId, actor } = context;
  // The lock keeps the type from being deleted until the commit.
  const type = await db
    .selectFrom('complianceTypes')
    .select(['id', 'name'])
    .where('orgId', '=', orgId)
    .where('id', '=', assignment.typeId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new NotFoundError('compliance type'));
  const memberIds = await resolveAssigneeIds(context, assignment);
  if (memberIds.length === 0) return { assignedCount: 0 };

  const rows = memberIds.map((memberId) => ({
    orgId,
    memberId,
    typeId: type.id,
    assignedManually: true,
  }));
  const documents = await buildBulkInsert(db, 'documents', rows)
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'memberId', 'typeId'])
        .doUpdateSet({ assignedManually: true })
        .where('documents.assignedManually', '=', false),
    )
    .returning(['id', 'memberId', 'requiredByRule'])
    .execute();
  for (const { memberId } of documents)
    context.recordAudit({
      action: 'document.assigned',
      memberId,
      complianceTypeId: type.id,
    });
  context.announceChange({ memberIds });

  const newlyRequiredIds = documents
    .filter((document) => !document.requiredByRule)
    .map((document) => document.id);
  const requestCount = await requestUploads(context, newlyRequiredIds);
  const rateLimit = {
    key: `document_requests:${actor.id}`,
    maxCount: MAX_DAILY_REQUESTS,
    windowMs: DAY_MS,
    message: 'You have asked for too many documents today.',
  };
  await consumeRateLimit(context, rateLimit, requestCount);
  return { assignedCount: newlyRequiredIds.length };
}

export async function assignDocument(
  context: MemberContext,
  { memberId, typeId }: { memberId: string; typeId: string },
): Promise<DocumentAssignment> {
  const { db, orgId } = context;
  await assignDocuments(context, {
    typeId,
    memberIds: [memberId],
    locationIds: [],
  });
  const { id } = await db
    .selectFrom('documents')
    .select('id')
    .where((eb) => eb.and({ orgId, memberId, typeId }))
    .executeTakeFirstOrThrow();
  return getDocument(context, id);
}

export async function unassignDocument(
  context: MemberContext,
  documentId: string,
): Promise<DocumentSummary> {
  const document = await getDocument(context, documentId);
  const { memberId, typeId, typeName, neededFor } = document;
  assertManagesOwner(context, await getOwner(context, memberId));
  if (document.requiredByRule)
    throw new ConflictError(
      'document_required',
      `${typeName} is needed for ${describeList(neededFor)}.`,
    );
  if (!document.required) return document;

  await context.db
    .updateTable('documents')
    .set({ assignedManually: false })
    .where('orgId', '=', context.orgId)
    .where('id', '=', documentId)
    .execute();
  await deleteUnusedDocuments(context, [memberId]);
  context.recordAudit({
    action: 'document.unassigned',
    memberId,
    complianceTypeId: typeId,
  });
  context.announceChange({ memberIds: [memberId] });
  return { ...document, required: false };
}
