import type { DocumentSummary } from '@rotaloom/core/contract/documents';
import type { Instant } from '@rotaloom/core/rules/time';
import { sql } from 'kysely';
import type { DocumentQuery } from '../compliance/documentQuery';

export interface DocumentCheck extends Pick<
  DocumentSummary,
  'typeName' | 'complianceStatus' | 'coveredUntil'
> {
  /** The approval that lasts longest, even if it has expired. */
  approval: {
    reviewerName: string | null;
    reviewedAt: Instant;
    hasFile: boolean;
  } | null;
}

export function selectApprovals(
  query: DocumentQuery,
): DocumentQuery<DocumentSummary & DocumentCheck> {
  return query.select(
    sql<DocumentCheck['approval']>`(
      select json_build_object(
        'reviewerName', reviewer.display_name,
        'reviewedAt', uploads.reviewed_at,
        'hasFile', uploads.file_id is not null
      )
      from uploads
      left join members as reviewer on reviewer.org_id = uploads.org_id and reviewer.id = uploads.reviewer_id
      where uploads.org_id = documents.org_id and uploads.id = documents.covering_upload_id
    )`.as('approval'),
  );
}

export function describeEvidence({ approval }: DocumentCheck): string | null {
  if (!approval) return null;
  return approval.hasFile ? 'File held' : 'No file held';
}
