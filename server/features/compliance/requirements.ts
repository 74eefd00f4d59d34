import { sql, type RawBuilder } from 'kysely';

/** A table expression that pairs each job with itself and with each of its ancestors. */
function selectJobLineage(
  orgId: string,
): RawBuilder<{ jobId: string; ancestorId: string; archived: boolean }> {
  return sql`(
    with recursive lineage as (
      select id as job_id, archived, id as ancestor_id, parent_id from jobs where org_id = ${orgId}
      union all
      select lineage.job_id, lineage.archived, parent.id, parent.parent_id
      from lineage join jobs parent on parent.org_id = ${orgId} and parent.id = lineage.parent_id
    )
    select job_id, ancestor_id, archived from lineage
  )`;
}

/** A table expression of the types that a shift of each job requires: its own and its ancestors'. */
export function selectShiftJobRequirements(
  orgId: string,
): RawBuilder<{ jobId: string; typeId: string }> {
  return sql`(
    select distinct lineage.job_id, required.type_id
    from ${selectJobLineage(orgId)} lineage
    join job_compliance_types required on required.org_id = ${orgId} and required.job_id = lineage.ancestor_id
  )`;
}

/**
 * A table expression of the types that a member with each job is asked for. That job
 * qualifies them for its descendants too, so they need whatever those require.
 */
export function selectMemberJobRequirements(
  orgId: string,
): RawBuilder<{ jobId: string; typeId: string }> {
  return sql`(
    select distinct lineage.ancestor_id as job_id, required.type_id
    from ${selectJobLineage(orgId)} lineage
    join ${selectShiftJobRequirements(orgId)} required on required.job_id = lineage.job_id
    where not lineage.archived
  )`;
}
