import { sql, type RawBuilder } from 'kysely';
import { matchAnyId } from '../../platform/database/bulk';

/** A table expression of each job with `lineageIds`: its own id and its ancestors', padded with nulls. */
export function selectJobLineages(orgId: string): RawBuilder<{
  jobId: string;
  lineageIds: (string | null)[];
  archived: boolean;
}> {
  // These joins reach MAX_JOB_DEPTH levels. A recursive CTE is overestimated a hundredfold, which distorts the whole plan.
  return sql`(
    select jobs.id as job_id, jobs.archived,
      array[jobs.id, jobs.parent_id, parent.parent_id, grandparent.parent_id] as lineage_ids
    from jobs
    left join jobs parent on parent.org_id = ${orgId} and parent.id = jobs.parent_id
    left join jobs grandparent on grandparent.org_id = ${orgId} and grandparent.id = parent.parent_id
    where jobs.org_id = ${orgId}
  )`;
}

/** A FROM clause of `lineages` joined to the types that each job or an ancestor requires. */
function joinLineageRequirements(orgId: string): RawBuilder<unknown> {
  return sql`${selectJobLineages(orgId)} lineages
    cross join unnest(lineage_ids) as requiring_job_id
    join job_compliance_types required on required.org_id = ${orgId} and required.job_id = requiring_job_id`;
}

/** A table expression of the types that a shift of each job requires: its own and its ancestors'. */
export function selectShiftJobRequirements(
  orgId: string,
): RawBuilder<{ jobId: string; typeId: string }> {
  return sql`(select distinct lineages.job_id, type_id from ${joinLineageRequirements(orgId)})`;
}

/**
 * A table expression of the types that each job of `memberIds`, or of every member, asks of them.
 * A job qualifies them for its descendants too, so they need whatever those require.
 */
export function selectMemberJobRequirements(
  orgId: string,
  memberIds: readonly string[] | undefined,
): RawBuilder<{ memberId: string; jobId: string; typeId: string }> {
  const heldJobs = sql`(
    select member_id, job_id from member_jobs
    where org_id = ${orgId} and ${memberIds ? matchAnyId('memberId', memberIds) : sql.lit(true)}
  ) held_jobs`;
  const isRelevant = memberIds
    ? sql`lineage_ids && array(select distinct job_id from ${heldJobs})`
    : sql.lit(true);
  return sql`(
    select member_id, job_id, type_id from ${heldJobs}
    join (
      select distinct unnest(lineage_ids) as job_id, type_id from ${joinLineageRequirements(orgId)}
      where not archived and ${isRelevant}
    ) job_types using (job_id)
  )`;
}
