import type { ComplianceType } from '@rotaloom/core/contract/complianceTypes';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { OrganisationContext } from '../../platform/actions/context';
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
