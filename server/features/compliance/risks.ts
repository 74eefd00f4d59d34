import type {
  BookingRisk,
  ComplianceScope,
} from '@rotaloom/core/contract/compliance';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { matchManagedLocation } from '../../platform/actions/authorisation';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import { selectTimeZone } from '../../platform/actions/organisationQuery';
import type { DB } from '../../platform/database/schema.generated';
import { selectShiftJobRequirements } from './requirements';

export interface BookingRiskRow extends BookingRisk {
  jobId: string;
  date: string;
  typeIds: string[];
}

/** The types that `requirements` has for a shift's `keyColumn`. The JSON object is a map, built once per statement. */
function lookUpTypeIds(
  requirements: RawBuilder<unknown>,
  keyColumn: 'jobId' | 'locationId',
): RawBuilder<string[] | null> {
  return sql`((
    select jsonb_object_agg(key, type_ids) from (
      select ${sql.ref(keyColumn)} as key, array_agg(type_id)::text as type_ids from ${requirements} pairs group by key
    ) entries
  ) ->> ${sql.ref(`shifts.${keyColumn}`)}::text)::uuid[]`;
}

/**
 * A table expression of the offered and accepted assignments of a row of `shifts`, not yet started, whose
 * member lacks a required document on its date. It is the SQL form of `listMissingTypes`.
 */
export function selectShiftRisks({
  orgId,
  now,
}: OrganisationContext): RawBuilder<unknown> {
  const locationRequirements = sql`(select * from location_compliance_types where org_id = ${orgId})`;
  // Each booking takes one look-up by key. As an anti-join it was quadratic whenever the planner
  // underestimated the bookings. OFFSET 0 keeps a look-up from being inlined and repeated.
  return sql`(
    select assignments.id as assignment_id, member_id, required_type_ids, satisfied_type_ids
    from (
      select ${lookUpTypeIds(selectShiftJobRequirements(orgId), 'jobId')}
        || ${lookUpTypeIds(locationRequirements, 'locationId')} as required_type_ids
      offset 0
    ) requirements
    join assignments on assignments.org_id = ${orgId} and shift_id = shifts.id
    cross join lateral (
      select array(
        select type_id from documents
        where org_id = ${orgId} and member_id = assignments.member_id
          and covering_upload_id is not null and coalesce(covered_until, 'infinity') >= shifts.date
      ) || case when cardinality(override_type_ids) > 0 then array(
        select id from compliance_types where org_id = ${orgId} and id = any (override_type_ids) and not cannot_be_overridden
      ) end as satisfied_type_ids
      offset 0
    ) coverage
    where shifts.start > ${now} and assignments.status in ('offered', 'accepted')
      and required_type_ids is not null and not required_type_ids <@ satisfied_type_ids
  )`;
}

/** A table expression of the organisation's bookings at risk, for paging and counting. */
export function selectBookingRisks(
  context: OrganisationContext,
): RawBuilder<BookingRiskRow> {
  const { orgId, now, organisation } = context;
  const missingTypes = sql`from compliance_types
    where org_id = ${orgId} and id = any (required_type_ids) and id <> all (satisfied_type_ids)`;
  return sql`(
    select assignment_id, member_id, shifts.id as shift_id, job_id, location_id, date, start, "end",
      array(select id ${missingTypes} order by id) as type_ids,
      array(select distinct name ${missingTypes} order by name) as type_names,
      (select display_name from members where org_id = ${orgId} and id = member_id) as member_name,
      (select name from jobs where org_id = ${orgId} and id = job_id) as job_name,
      (select name from locations where org_id = ${orgId} and id = location_id) as location_name,
      (select ${selectTimeZone(organisation)} from locations where org_id = ${orgId} and id = location_id) as time_zone
    from shifts
    cross join lateral ${selectShiftRisks(context)} risks
    where org_id = ${orgId} and start > ${now}
  )`;
}

export function selectManagedBookingRisks(
  context: MemberContext,
  { locationId, typeId }: ComplianceScope,
): SelectQueryBuilder<DB & { risks: BookingRiskRow }, 'risks', BookingRiskRow> {
  let query = context.db
    .selectFrom(selectBookingRisks(context).as('risks'))
    .selectAll()
    .where(matchManagedLocation(context, 'risks.locationId'));
  if (locationId) query = query.where('risks.locationId', '=', locationId);
  if (typeId)
    query = query.where(sql<boolean>`${typeId} = any (risks.type_ids)`);
  return query;
}
