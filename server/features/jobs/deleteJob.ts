import type { Job } from '@rotaloom/core/contract/jobs';
import { describeList } from '@rotaloom/core/text/messageFormat';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { lockRecord } from '../../platform/actions/records';
import { lockStructure } from '../../platform/actions/structureLock';
import { ConflictError } from '../../platform/errors';
import { syncRequiredDocuments } from '../documents/sync';
import { getJob } from './queries';

/** The kinds of record that refer to the job, in the user's words. */
async function listJobUsages(
  { db, orgId }: MemberContext,
  jobId: string,
): Promise<string[]> {
  const refersToJob = sql`org_id = ${orgId} and job_id = ${jobId}`;
  const { rows } = await sql<{ label: string }>`
    select label from (values
      ('shifts', exists (select from shifts where ${refersToJob})),
      ('people', exists (select from member_jobs where ${refersToJob})),
      ('jobs under it', exists (select from jobs where org_id = ${orgId} and parent_id = ${jobId})),
      ('templates', exists (
        select from templates where org_id = ${orgId} and slots @> ${JSON.stringify([{ jobId }])}::jsonb
      )),
      ('uplifts', exists (select from uplifts where ${refersToJob})),
      ('charge rates', exists (select from charge_rates where ${refersToJob}))
    ) as usages (label, is_present)
    where is_present
  `.execute(db);
  return rows.map((row) => row.label);
}

/** A job in use is archived instead. */
export async function deleteJob(
  context: MemberContext,
  jobId: string,
): Promise<Job> {
  const { db, orgId } = context;
  await lockStructure(context);
  // Blocks new references, which the delete would otherwise cascade to.
  await lockRecord(context, 'jobs', jobId);
  const job = await getJob(context, jobId);
  const usages = await listJobUsages(context, jobId);
  if (usages.length > 0)
    throw new ConflictError(
      'job_in_use',
      `${job.name} has ${describeList(usages)}. Archive it instead.`,
    );

  await db
    .deleteFrom('jobs')
    .where('orgId', '=', orgId)
    .where('id', '=', jobId)
    .execute();
  if (job.requiredComplianceTypeIds.length > 0)
    await syncRequiredDocuments(context);
  context.recordAudit({
    action: 'job.deleted',
    jobId,
    details: { name: job.name },
  });
  return job;
}
