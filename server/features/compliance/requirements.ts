import { sql, type RawBuilder } from 'kysely';

/** A table expression that pairs each job with itself and with each of its ancestors. */
export function selectJobLineage(
  orgId: string,
): RawBuilder<{ jobId: string; ancestorId: string; archived: boolean }> {
  // These joins reach MAX_JOB_DEPTH levels. A recursive CTE is overestimated a hundredfold, which distorts the whole plan.
  return sql`(
    select jobs.id as job_id, ancestor_id, jobs.archived
    from jobs
    left join jobs parent on parent.org_id = ${orgId} and parent.id = jobs.parent_id
    left join jobs grandparent on grandparent.org_id = ${orgId} and grandparent.id = parent.parent_id
    cross join unnest(array[jobs.id, jobs.parent_id, parent.parent_id, grandparent.parent_id]) as ancestor_id
    where jobs.org_id = ${orgId} and ancestor_id is not null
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
