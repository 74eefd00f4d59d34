import type { SiteRules } from '@rotaloom/core/contract/siteRules';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { assertRecordsExist } from '../../platform/actions/records';
import { matchAnyId } from '../../platform/database/bulk';
import { syncLocationDocuments } from '../documents/sync';
import { getLocation } from '../locations/queries';

export async function getSiteRules(
  context: MemberContext,
  locationId: string,
): Promise<SiteRules> {
  const location = await getLocation(context, locationId);
  const rows = await context.db
    .selectFrom('locationComplianceTypes')
    .select('typeId')
    .where('orgId', '=', context.orgId)
    .where('locationId', '=', locationId)
    .execute();
  return {
    locationId,
    locationName: location.name,
    requiredComplianceTypeIds: rows.map((row) => row.typeId),
  };
}

export async function setRequiredTypes(
  context: MemberContext,
  locationId: string,
  typeIds: string[],
): Promise<SiteRules> {
  const { db, orgId } = context;
  await getLocation(context, locationId);
  await assertRecordsExist(context, 'complianceTypes', typeIds);

  const removedRows = await db
    .deleteFrom('locationComplianceTypes')
    .where((eb) => eb.and({ orgId, locationId }))
    .where((eb) => eb.not(matchAnyId('typeId', typeIds)))
    .returning('typeId')
    .execute();
  const addedRows = await db
    .insertInto('locationComplianceTypes')
    .columns(['orgId', 'locationId', 'typeId'])
    .expression(sql`select ${orgId}, ${locationId}, unnest(${typeIds}::uuid[])`)
    .onConflict((conflict) => conflict.doNothing())
    .returning('typeId')
    .execute();
  for (const { typeId } of removedRows)
    context.recordAudit({
      action: 'site_rule.type_removed',
      locationId,
      complianceTypeId: typeId,
    });
  for (const { typeId } of addedRows)
    context.recordAudit({
      action: 'site_rule.type_added',
      locationId,
      complianceTypeId: typeId,
    });

  await syncLocationDocuments(context, locationId);
  return getSiteRules(context, locationId);
}
