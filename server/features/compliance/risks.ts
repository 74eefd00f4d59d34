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
import type { DB } from '../../platform/database/schema.generated';
import { selectShiftJobRequirements } from './requirements';

export interface BookingRiskRow extends BookingRisk {
  jobId: string;
  date: string;
  typeIds: string[];
}

/**
 * A table expression of the offered and accepted assignments, not yet started, whose member lacks a
 * required document on the shift's date. It is the SQL form of `listMissingTypes`, for paging and counting.
 */
export function selectBookingRisks({
  orgId,
  now,
  organisation,
}: OrganisationContext): RawBuilder<BookingRiskRow> {
  // Applied in each branch of the union, where the planner's row estimates are good enough to hash it.
  const isUncovered = sql`not exists (
    select from documents
    where org_id = ${orgId} and member_id = bookings.member_id and type_id = requirements.type_id
      and covering_upload_id is not null and coalesce(covered_until, 'infinity') >= bookings.date
  )`;
  return sql`(
    with bookings as not materialized (
      select assignments.id as assignment_id, member_id, override_type_ids, shift_id, job_id, location_id, date, shifts.start, shifts."end"
      from assignments join shifts on shifts.org_id = assignments.org_id and shifts.id = shift_id
      where assignments.org_id = ${orgId} and status in ('offered', 'accepted') and shifts.start > ${now}
    ), uncovered as (
      select bookings.*, type_id from bookings
      join ${selectShiftJobRequirements(orgId)} requirements using (job_id)
      where ${isUncovered}
      union all
      select bookings.*, type_id from bookings
      join location_compliance_types requirements using (location_id)
      where org_id = ${orgId} and ${isUncovered}
    ), gaps as (
      select assignment_id, member_id, shift_id, job_id, location_id, date, start, "end",
        array_agg(distinct type_id) as type_ids, array_agg(distinct name) as type_names
      from uncovered join compliance_types on compliance_types.org_id = ${orgId} and compliance_types.id = type_id
      where cannot_be_overridden or type_id <> all (override_type_ids)
      group by assignment_id, member_id, shift_id, job_id, location_id, date, start, "end"
    )
    select gaps.*, members.display_name as member_name, jobs.name as job_name, locations.name as location_name,
      coalesce(locations.time_zone, ${organisation.timeZone}) as time_zone
    from gaps
    join members on members.org_id = ${orgId} and members.id = member_id
    join jobs on jobs.org_id = ${orgId} and jobs.id = job_id
    join locations on locations.org_id = ${orgId} and locations.id = location_id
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
