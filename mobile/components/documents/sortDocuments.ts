import type { DocumentAssignment } from '@rotaloom/core/contract/documents';
import { isUploadDue } from '@rotaloom/core/rules/documents';

function getSortRank(document: DocumentAssignment): number {
  if (isUploadDue(document))
    return document.complianceStatus === 'expiring' ? 1 : 0;
  if (!document.required) return 4;
  return document.status === 'approved' ? 3 : 2;
}

/** Documents that block shifts come first, then expiring, in review, approved and no longer needed. */
export function sortByUrgency(
  documents: readonly DocumentAssignment[],
): DocumentAssignment[] {
  return [...documents].sort(
    (first, second) => getSortRank(first) - getSortRank(second),
  );
}
