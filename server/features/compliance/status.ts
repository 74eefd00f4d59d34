import {
  COMPLIANCE_STATUSES,
  type ComplianceStatus,
} from '@rotaloom/core/rules/documents';
import { sql, type RawBuilder } from 'kysely';
import {
  getOrganisationDate,
  type OrganisationContext,
} from '../../platform/actions/context';

/** For a query that joins `documents` to `complianceTypes`. It never waits for the nightly job. */
export function selectDocumentComplianceStatus(
  context: OrganisationContext,
): RawBuilder<ComplianceStatus> {
  const today = getOrganisationDate(context);
  return sql<ComplianceStatus>`(case
    when documents.covering_upload_id is not null and documents.covered_until is null then 'compliant'
    when documents.covered_until > ${today}::date + compliance_types.warn_days then 'compliant'
    when documents.covered_until >= ${today}::date then 'expiring'
    when documents.status = 'submitted' then 'pending'
    when documents.covered_until is not null then 'expired'
    else 'missing'
  end)`;
}

/** Every status but `compliant`, in the form that the index documents_by_type serves. */
export function matchNonCompliantDocument(
  context: OrganisationContext,
): RawBuilder<boolean> {
  return sql`case when documents.covering_upload_id is null then '-infinity' else documents.covered_until end
    <= ${getOrganisationDate(context)}::date + compliance_types.warn_days`;
}

/** The worst status among the member's required documents. */
export function selectMemberComplianceStatus(
  context: OrganisationContext,
  memberIdColumn = 'members.id',
): RawBuilder<ComplianceStatus> {
  const status = selectDocumentComplianceStatus(context);
  return sql<ComplianceStatus>`coalesce((
    select ${status}
    from documents
    join compliance_types on compliance_types.org_id = documents.org_id and compliance_types.id = documents.type_id
    where documents.org_id = ${context.orgId} and documents.member_id = ${sql.ref(memberIdColumn)} and documents.required
    order by array_position(${COMPLIANCE_STATUSES}::text[], ${status})
    limit 1
  ), 'compliant')`;
}
