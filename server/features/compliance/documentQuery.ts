import type { DocumentSummary } from '@rotaloom/core/contract/documents';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import type { DB } from '../../platform/database/schema.generated';
import { selectDocumentComplianceStatus } from './status';

export type DocumentTables = 'documents' | 'complianceTypes' | 'members';
export type DocumentQuery<Row = DocumentSummary> = SelectQueryBuilder<
  DB,
  DocumentTables,
  Row
>;

/** The organisation's documents joined to their types and owners, with no column selected. */
export function selectFromDocuments({
  db,
  orgId,
}: OrganisationContext): DocumentQuery<object> {
  return db
    .selectFrom('documents')
    .innerJoin('complianceTypes', (join) =>
      join
        .onRef('complianceTypes.orgId', '=', 'documents.orgId')
        .onRef('complianceTypes.id', '=', 'documents.typeId'),
    )
    .innerJoin('members', (join) =>
      join
        .onRef('members.orgId', '=', 'documents.orgId')
        .onRef('members.id', '=', 'documents.memberId'),
    )
    .where('documents.orgId', '=', orgId);
}

export function selectDocumentSummaries(
  context: OrganisationContext,
): DocumentQuery {
  return selectFromDocuments(context).select([
    'documents.id',
    'documents.memberId',
    'members.displayName as memberName',
    'documents.typeId',
    'complianceTypes.name as typeName',
    'complianceTypes.expiryRequired',
    'documents.status',
    selectDocumentComplianceStatus(context).as('complianceStatus'),
    'documents.required',
    'documents.requiredByRule',
    'documents.currentUploadId',
    'documents.coveringUploadId',
    'documents.coveredUntil',
  ]);
}

export function matchMemberAtLocations(
  orgId: string,
  locationIds: readonly string[],
): RawBuilder<boolean> {
  return sql<boolean>`members.id in (
    select member_id from member_locations where org_id = ${orgId} and ${matchAnyId('locationId', locationIds)}
  )`;
}

/** An imported worker can be active before being invited, and gets no document request until then. */
export function matchContactableMember(): RawBuilder<boolean> {
  return sql<boolean>`(members.status = 'active' and not members.invitation_due)`;
}
