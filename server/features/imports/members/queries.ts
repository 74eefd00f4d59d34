import type { PlainDate } from '@rotaloom/core/rules/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { OrganisationContext } from '../../../platform/actions/context';
import type { DB } from '../../../platform/database/schema.generated';
import { selectMemberRows, type MemberRow } from '../../members/queries';
import type { ComplianceTypeSummary } from './fields';

export interface StoredMember extends MemberRow {
  /** Only the documents that have an upload. */
  documents: { typeId: string; coveredUntil: PlainDate | null }[];
}

/** Everything that a spreadsheet of people can hold. */
export function selectStoredMembers(
  context: OrganisationContext,
): SelectQueryBuilder<DB, 'members', StoredMember> {
  return selectMemberRows(context).select(
    sql<StoredMember['documents']>`(
      select coalesce(json_agg(json_build_object('typeId', type_id, 'coveredUntil', covered_until)), '[]')
      from documents
      where org_id = members.org_id and member_id = members.id and current_upload_id is not null
    )`.as('documents'),
  );
}

export function loadComplianceTypes({
  db,
  orgId,
}: OrganisationContext): Promise<ComplianceTypeSummary[]> {
  return db
    .selectFrom('complianceTypes')
    .select(['id', 'name', 'expiryRequired'])
    .where('orgId', '=', orgId)
    .orderBy('name')
    .orderBy('id')
    .execute();
}
