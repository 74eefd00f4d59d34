import type { ComplianceType } from '@rotaloom/core/contract/complianceTypes';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { fetchPage } from '../../platform/database/pagination';
import { NotFoundError } from '../../platform/errors';

export function listComplianceTypes(
  { db, orgId }: OrganisationContext,
  cursor: string | undefined,
): Promise<Page<ComplianceType>> {
  const query = db
    .selectFrom('complianceTypes')
    .selectAll()
    .where('orgId', '=', orgId);
  return fetchPage(db, query, {
    cursor,
    sortKeys: [
      ['name', 'text'],
      ['id', 'uuid'],
    ],
  });
}

export async function assertComplianceTypesExist(
  { db, orgId }: OrganisationContext,
  typeIds: readonly string[],
): Promise<void> {
  if (typeIds.length === 0) return;
  const types = await db
    .selectFrom('complianceTypes')
    .select('id')
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', typeIds))
    .execute();
  if (types.length < new Set(typeIds).size)
    throw new NotFoundError('compliance type');
}

/** Inside a transaction, the type cannot be deleted until that transaction ends. */
export function getComplianceType(
  { db, orgId }: OrganisationContext,
  typeId: string,
): Promise<ComplianceType> {
  return db
    .selectFrom('complianceTypes')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', typeId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new NotFoundError('compliance type'));
}
