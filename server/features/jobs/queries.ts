import type { Job, JobQuery } from '@rotaloom/core/contract/jobs';
import type { Page } from '@rotaloom/core/contract/pagination';
import { getRequired } from '@rotaloom/core/collections';
import {
  buildJobTree,
  getEffectiveRate,
  listJobAndDescendants,
  type JobTree,
} from '@rotaloom/core/rules/jobTree';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import {
  getOrganisationDate,
  type OrganisationContext,
} from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { fetchPage } from '../../platform/database/pagination';
import type { DB, Jobs } from '../../platform/database/schema.generated';
import { matchSearchText } from '../../platform/database/search';

export type JobRow = Selectable<Jobs> & { requiredComplianceTypeIds: string[] };

function selectJobs({
  db,
  orgId,
}: OrganisationContext): SelectQueryBuilder<DB, 'jobs', JobRow> {
  return db
    .selectFrom('jobs')
    .selectAll()
    .select(
      // pg parses JSON much faster than a PostgreSQL array.
      sql<string[]>`to_json(array(
        select type_id from job_compliance_types where org_id = jobs.org_id and job_id = jobs.id
      ))`.as('requiredComplianceTypeIds'),
    )
    .where('orgId', '=', orgId);
}

export function loadJobs(context: OrganisationContext): Promise<JobRow[]> {
  return selectJobs(context).orderBy('name').orderBy('id').execute();
}

/** The part of the tree that `jobIds` inherit from. */
async function loadAncestry(
  context: OrganisationContext,
  jobIds: string[],
): Promise<JobTree<JobRow>> {
  const ancestorIds = sql<string>`(
    with recursive ancestry as (
      select id, parent_id from jobs where org_id = ${context.orgId} and ${matchAnyId('id', jobIds)}
      union
      select jobs.id, jobs.parent_id from ancestry
      join jobs on jobs.org_id = ${context.orgId} and jobs.id = ancestry.parent_id
    )
    select id from ancestry
  )`;
  return buildJobTree(
    await selectJobs(context).where('id', 'in', ancestorIds).execute(),
  );
}

function toJob(
  context: OrganisationContext,
  tree: JobTree<JobRow>,
  jobId: string,
): Job {
  const rate = getEffectiveRate(tree, jobId, getOrganisationDate(context));
  return {
    ...getRequired(tree.jobsById, jobId),
    effectiveRate: rate?.rate ?? null,
    effectiveUnit: rate?.unit ?? null,
    rateSource: rate && getRequired(tree.jobsById, rate.sourceJobId),
  };
}

export async function listJobs(
  context: OrganisationContext,
  { cursor, q, archived }: JobQuery,
): Promise<Page<Job>> {
  let query = context.db
    .selectFrom('jobs')
    .select('id')
    .where('orgId', '=', context.orgId)
    .where(matchSearchText(['name', 'code'], q));
  if (archived !== undefined) query = query.where('archived', '=', archived);
  const page = await fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['name', 'text'],
      ['id', 'uuid'],
    ],
  });
  const jobIds = page.items.map((job) => job.id);
  const tree = await loadAncestry(context, jobIds);
  return { ...page, items: jobIds.map((jobId) => toJob(context, tree, jobId)) };
}

export async function getJob(
  context: OrganisationContext,
  jobId: string,
): Promise<Job> {
  return toJob(context, await loadAncestry(context, [jobId]), jobId);
}

export async function getJobTree(
  context: OrganisationContext,
): Promise<{ jobs: Job[] }> {
  const tree = buildJobTree(await loadJobs(context));
  const roots = tree.childrenByParentId.get(null) ?? [];
  return {
    jobs: roots
      .flatMap((root) => listJobAndDescendants(tree, root.id))
      .map((job) => toJob(context, tree, job.id)),
  };
}
