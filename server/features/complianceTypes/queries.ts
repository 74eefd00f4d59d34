import type { ComplianceType } from '@rotaloom/core/contract/complianceTypes';
import type { Page } from '@rotaloom/core/contract/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { NotFoundError } from '../../platform/errors';

function selectComplianceTypes({
  db,
  orgId,
}: OrganisationContext): SelectQueryBuilder<
  DB,
  'complianceTypes',
  ComplianceType
> {
  const isOfType = sql`org_id = ${orgId} and type_id = compliance_types.id`;
  return db
    .selectFrom('complianceTypes')
    .selectAll()
    .select([
      // pg parses JSON much faster than a PostgreSQL array.
      sql<
        string[]
      >`to_json(array(select job_id from job_compliance_types where ${isOfType} order by job_id))`.as(
        'jobIds',
      ),
      sql<number>`(select count(*) from location_compliance_types where ${isOfType})`.as(
        'locationCount',
      ),
    ])
    .where('orgId', '=', orgId);
}

export function listComplianceTypes(
  context: OrganisationContext,
  cursor: string | undefined,
): Promise<Page<ComplianceType>> {
  return fetchPage(context.db, selectComplianceTypes(context), {
    cursor,
    sortKeys: [
      ['name', 'text'],
      ['id', 'uuid'],
    ],
  });
}

export function getComplianceType(
  context: OrganisationContext,
  typeId: string,
): Promise<ComplianceType> {
  return selectComplianceTypes(context)
    .where('id', '=', typeId)
    .executeTakeFirstOrThrow(() => new NotFoundError('compliance type'));
}
