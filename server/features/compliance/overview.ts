import type {
  BookingRisk,
  ComplianceFilter,
  ComplianceScope,
  ComplianceSummary,
} from '@rotaloom/core/contract/compliance';
import type { DocumentSummary } from '@rotaloom/core/contract/documents';
import type { Page } from '@rotaloom/core/contract/pagination';
import { ACTIONABLE_COMPLIANCE_STATUSES } from '@rotaloom/core/rules/documents';
import { sql } from 'kysely';
import {
  assertManagesLocations,
  matchManagedMember,
} from '../../platform/actions/authorisation';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../platform/actions/context';
import { assertRecordsExist } from '../../platform/actions/records';
import { countRows, fetchPage } from '../../platform/database/pagination';
import {
  matchMemberAtLocations,
  selectDocumentSummaries,
  type DocumentQuery,
} from './documentQuery';
import { selectManagedBookingRisks } from './risks';
import {
  matchNonCompliantDocument,
  selectDocumentComplianceStatus,
} from './status';

export async function assertScopeAccess(
  context: MemberContext,
  { typeId, locationId }: ComplianceScope,
): Promise<void> {
  if (typeId) await assertRecordsExist(context, 'complianceTypes', [typeId]);
  if (locationId) await assertManagesLocations(context, [locationId]);
}

/** The required documents of the current members whom the actor manages. */
export function selectManagedDocuments(
  context: MemberContext,
  { typeId, locationId, status }: ComplianceFilter,
): DocumentQuery {
  let query = selectDocumentSummaries(context)
    .where('documents.required', '=', true)
    .where('members.status', '<>', 'removed')
    .where(matchManagedMember(context));
  if (typeId) query = query.where('documents.typeId', '=', typeId);
  if (locationId)
    query = query.where(matchMemberAtLocations(context.orgId, [locationId]));
  if (status)
    query = query.where(selectDocumentComplianceStatus(context), '=', status);
  if (status && status !== 'compliant')
    query = query.where(matchNonCompliantDocument(context));
  return query;
}

export async function listComplianceDocuments(
  context: MemberContext,
  { cursor, ...filter }: ComplianceFilter & { cursor?: string },
): Promise<Page<DocumentSummary>> {
  await assertScopeAccess(context, filter);
  const query = selectManagedDocuments(context, filter).$if(
    !filter.status,
    (builder) =>
      builder
        .where(matchNonCompliantDocument(context))
        .where(
          selectDocumentComplianceStatus(context),
          'in',
          ACTIONABLE_COMPLIANCE_STATUSES,
        ),
  );
  // A document without a date sorts as today, which puts missing between expired and expiring.
  return fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      [
        sql`coalesce(documents.covered_until, ${getOrganisationDate(context)})`,
        'date',
      ],
      ['members.displayName', 'text'],
      ['documents.id', 'uuid'],
    ],
  });
}

export async function listBookingRisks(
  context: MemberContext,
  { cursor, ...scope }: ComplianceScope & { cursor?: string },
): Promise<Page<BookingRisk>> {
  await assertScopeAccess(context, scope);
  return fetchPage(context.db, selectManagedBookingRisks(context, scope), {
    cursor,
    sortKeys: [
      ['risks.start', 'timestamptz'],
      // With shifts_by_start, a page stops at its last shift instead of reading all that start then.
      ['risks.shiftId', 'uuid'],
      ['risks.assignmentId', 'uuid'],
    ],
  });
}

async function countDocumentsByStatus(
  context: MemberContext,
  scope: ComplianceScope = {},
): Promise<ComplianceSummary['documentCounts']> {
  const rows = await context.db
    .selectFrom(selectManagedDocuments(context, scope).as('managed'))
    .select(({ fn }) => [
      'complianceStatus',
      fn.countAll<number>().as('documentCount'),
    ])
    .groupBy('complianceStatus')
    .execute();
  const counts = {
    expired: 0,
    missing: 0,
    pending: 0,
    expiring: 0,
    compliant: 0,
  };
  for (const row of rows) counts[row.complianceStatus] = row.documentCount;
  return counts;
}

export async function getComplianceSummary(
  context: MemberContext,
  scope: ComplianceScope,
): Promise<ComplianceSummary> {
  await assertScopeAccess(context, scope);
  const [documentCounts, bookingRiskCount] = await Promise.all([
    countDocumentsByStatus(context, scope),
    countRows(context.db, selectManagedBookingRisks(context, scope)),
  ]);
  return { documentCounts, bookingRiskCount };
}
