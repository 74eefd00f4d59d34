import { NO_EXPIRY_DATE } from '@rotaloom/core/rules/eligibilityFacts';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { getRequired } from '@rotaloom/core/collections';
import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';

/** For every member of `memberIds`, the last date that an approved upload covers, by compliance type id. */
export async function loadCoverage(
  { db, orgId }: QueryContext,
  memberIds: readonly string[],
  typeIds: readonly string[],
): Promise<Map<string, Map<string, PlainDate>>> {
  const coverage = new Map(
    memberIds.map((memberId) => [memberId, new Map<string, PlainDate>()]),
  );
  if (typeIds.length === 0) return coverage;

  const rows = await db
    .selectFrom('documents')
    .select(['memberId', 'typeId', 'coveredUntil'])
    .where('orgId', '=', orgId)
    .where(matchAnyId('memberId', memberIds))
    .where(matchAnyId('typeId', typeIds))
    .where('coveringUploadId', 'is not', null)
    .execute();
  for (const { memberId, typeId, coveredUntil } of rows) {
    getRequired(coverage, memberId).set(typeId, coveredUntil ?? NO_EXPIRY_DATE);
  }
  return coverage;
}
