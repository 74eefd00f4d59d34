import { groupByKey, indexById } from '@rotaloom/core/collections';
import type {
  DocumentAssignment,
  DocumentSummary,
} from '@rotaloom/core/contract/documents';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { Upload } from '@rotaloom/core/contract/uploads';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { fetchPage } from '../../platform/database/pagination';
import { NotFoundError } from '../../platform/errors';
import { selectDocumentSummaries } from '../compliance/documentQuery';
import { selectMemberJobRequirements } from '../compliance/requirements';
import { assertDocumentAccess } from './access';
import { selectUploads } from './uploadQueries';

interface RequirementSource {
  typeId: string;
  name: string;
}

async function listRequirementSources(
  { db, orgId }: MemberContext,
  memberId: string,
): Promise<RequirementSource[]> {
  const { rows } = await sql<RequirementSource>`
    select type_id, name from ${selectMemberJobRequirements(orgId, [memberId])} requirements
    join jobs on jobs.org_id = ${orgId} and jobs.id = job_id
    union
    select type_id, name from member_locations
    join location_compliance_types using (org_id, location_id)
    join locations on locations.org_id = ${orgId} and locations.id = location_id and not locations.archived
    where member_locations.org_id = ${orgId} and member_id = ${memberId}
    order by name
  `.execute(db);
  return rows;
}

/** Returns a function that adds the current upload and `neededFor` to any of one member's `documents`. */
async function loadDocumentDetails(
  context: MemberContext,
  memberId: string,
  documents: readonly DocumentSummary[],
): Promise<(document: DocumentSummary) => DocumentAssignment> {
  const uploadIds = documents.flatMap(
    (document) => document.currentUploadId ?? [],
  );
  const uploadsById = indexById(
    await selectUploads(context)
      .where(matchAnyId('uploads.id', uploadIds))
      .execute(),
  );
  const sourcesByTypeId = groupByKey(
    await listRequirementSources(context, memberId),
    (source) => source.typeId,
  );
  return (document) => ({
    ...document,
    currentUpload: uploadsById.get(document.currentUploadId ?? '') ?? null,
    neededFor:
      sourcesByTypeId.get(document.typeId)?.map((source) => source.name) ?? [],
  });
}

export async function listDocuments(
  context: MemberContext,
  {
    cursor,
    memberId = context.actor.id,
  }: { cursor?: string; memberId?: string },
): Promise<Page<DocumentAssignment>> {
  await assertDocumentAccess(context, memberId);
  const query = selectDocumentSummaries(context).where(
    'documents.memberId',
    '=',
    memberId,
  );
  const page = await fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['complianceTypes.name', 'text'],
      ['documents.id', 'uuid'],
    ],
  });
  const addDetails = await loadDocumentDetails(context, memberId, page.items);
  return { ...page, items: page.items.map(addDetails) };
}

export async function getDocumentSummary(
  context: MemberContext,
  documentId: string,
): Promise<DocumentSummary> {
  const document = await selectDocumentSummaries(context)
    .where('documents.id', '=', documentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('document'));
  await assertDocumentAccess(context, document.memberId);
  return document;
}

export async function getDocument(
  context: MemberContext,
  documentId: string,
): Promise<DocumentAssignment> {
  const document = await getDocumentSummary(context, documentId);
  const addDetails = await loadDocumentDetails(context, document.memberId, [
    document,
  ]);
  return addDetails(document);
}

export async function listDocumentUploads(
  context: MemberContext,
  documentId: string,
  cursor: string | undefined,
): Promise<Page<Upload>> {
  const document = await getDocumentSummary(context, documentId);
  return fetchPage(
    context.db,
    selectUploads(context).where('documents.id', '=', document.id),
    {
      cursor,
      sortKeys: [['uploads.sequence', 'bigint']],
      direction: 'desc',
    },
  );
}
