import { hasChanged, type Revision } from '@rotaloom/core/changes';
import { getRequired } from '@rotaloom/core/collections';
import { jobEndpoints, type NewJob } from '@rotaloom/core/contract/jobs';
import {
  buildJobTree,
  listJobAndAncestors,
  listJobAndDescendants,
  type JobTree,
} from '@rotaloom/core/rules/jobTree';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../platform/actions/context';
import {
  assertRecordsExist,
  updateRecords,
} from '../../platform/actions/records';
import { lockStructure } from '../../platform/actions/structureLock';
import { buildBulkInsert, matchAnyId } from '../../platform/database/bulk';
import { NotFoundError } from '../../platform/errors';
import { refreshQualifications } from '../compliance/qualifications';
import { syncRequiredDocuments } from '../documents/sync';
import { recordJobRevision } from './audit';
import { applyJobChanges } from './edits';
import { loadJobs, type JobRow } from './queries';
import {
  assertFutureShiftsHaveRates,
  assertNoArchivedParent,
  assertUniqueCodes,
  assertUpcomingRatesHaveUnits,
  assertWithinJobLimit,
  assertWithinMaxDepth,
  computeDepth,
} from './validation';

/** The caller generates the ids of new jobs, so that one can be the parent of another. */
interface JobBatch {
  created?: (NewJob & { id: string })[];
  updated?: (Partial<NewJob> & { id: string })[];
}

const RATE_COLUMNS = [
  'parentId',
  'payRate',
  'payUnit',
  'upcomingRate',
  'upcomingRateFrom',
] as const;
const FIELDS = [...jobEndpoints.update.body.keyof().options, 'depth' as const];
const COLUMNS = FIELDS.filter((field) => field !== 'requiredComplianceTypeIds');

const JOB_DEFAULTS = {
  parentId: null,
  payRate: null,
  payUnit: null,
  upcomingRate: null,
  upcomingRateFrom: null,
  overtimeMultiplier: null,
  requiredComplianceTypeIds: [],
  depth: 1,
  archived: false,
};

/** Archiving a job archives its descendants, and restoring one restores its ancestors. */
function propagateArchiving(storedTree: JobTree<JobRow>, jobs: JobRow[]): void {
  const tree = buildJobTree(jobs);
  const toggledJobs = jobs.filter(
    (job) => storedTree.jobsById.get(job.id)?.archived === !job.archived,
  );
  for (const { id, archived } of toggledJobs) {
    const relatives = archived
      ? listJobAndDescendants(tree, id)
      : listJobAndAncestors(tree, id);
    for (const relative of relatives) relative.archived = archived;
  }
}

/** Returns copies of all the organisation's jobs as they are after `batch`. */
function applyBatch(
  context: MemberContext,
  storedTree: JobTree<JobRow>,
  { created = [], updated = [] }: JobBatch,
): JobRow[] {
  assertWithinJobLimit(storedTree.jobsById.size + created.length);
  const today = getOrganisationDate(context);
  const jobsById = new Map(storedTree.jobsById);
  for (const { id, name, code } of created)
    jobsById.set(id, { ...JOB_DEFAULTS, orgId: context.orgId, id, name, code });
  for (const { id, ...changes } of [...created, ...updated]) {
    const job = jobsById.get(id);
    if (!job) throw new NotFoundError('job');
    jobsById.set(id, applyJobChanges(storedTree, job, changes, today));
  }

  const jobs = [...jobsById.values()].map((job) => ({
    ...job,
    depth: computeDepth(jobsById, job),
  }));
  assertWithinMaxDepth(jobs);
  assertUniqueCodes(jobs);
  propagateArchiving(storedTree, jobs);
  assertNoArchivedParent(jobs);
  return jobs;
}

async function replaceRequiredTypes(
  { db, orgId }: MemberContext,
  jobs: JobRow[],
): Promise<void> {
  await db
    .deleteFrom('jobComplianceTypes')
    .where('orgId', '=', orgId)
    .where(
      matchAnyId(
        'jobId',
        jobs.map((job) => job.id),
      ),
    )
    .execute();
  const rows = jobs.flatMap((job) =>
    job.requiredComplianceTypeIds.map((typeId) => ({
      orgId,
      jobId: job.id,
      typeId,
    })),
  );
  if (rows.length > 0)
    await buildBulkInsert(db, 'jobComplianceTypes', rows).execute();
}

/** Validates the tree that results from `batch`, and writes nothing. A 409 carries the `jobId` at fault. */
export async function planJobs(
  context: MemberContext,
  batch: JobBatch,
): Promise<{ newJobs: JobRow[]; revisions: Revision<JobRow>[] }> {
  const { created = [], updated = [] } = batch;
  await assertRecordsExist(
    context,
    'complianceTypes',
    [...created, ...updated].flatMap(
      (job) => job.requiredComplianceTypeIds ?? [],
    ),
  );

  const storedJobs = await loadJobs(context);
  const jobs = applyBatch(context, buildJobTree(storedJobs), batch);

  const tree = buildJobTree(jobs);
  const { jobsById } = tree;
  const newJobs = created.map(({ id }) => getRequired(jobsById, id));
  const revisions = storedJobs
    .map((before) => ({ before, after: getRequired(jobsById, before.id) }))
    .filter((revision) => hasChanged(revision, FIELDS));
  assertUpcomingRatesHaveUnits(tree, [...created, ...updated]);
  if (revisions.some((revision) => hasChanged(revision, RATE_COLUMNS)))
    await assertFutureShiftsHaveRates(context, tree);

  return { newJobs, revisions };
}

export async function saveJobs(
  context: MemberContext,
  batch: JobBatch,
): Promise<void> {
  await lockStructure(context);
  const { newJobs, revisions } = await planJobs(context, batch);
  const changedJobs = revisions.map(({ after }) => after);
  if (newJobs.length > 0) {
    const rows = newJobs.map(({ requiredComplianceTypeIds, ...row }) => row);
    await buildBulkInsert(context.db, 'jobs', rows).execute();
  }
  await updateRecords(context, 'jobs', COLUMNS, changedJobs);
  await replaceRequiredTypes(context, [...newJobs, ...changedJobs]);

  const changesRequirements =
    newJobs.some((job) => job.requiredComplianceTypeIds.length > 0) ||
    revisions.some((revision) =>
      hasChanged(revision, [
        'parentId',
        'archived',
        'requiredComplianceTypeIds',
      ]),
    );
  if (changesRequirements) await syncRequiredDocuments(context);
  if (revisions.some((revision) => hasChanged(revision, ['parentId'])))
    await refreshQualifications(context);

  for (const { id } of newJobs)
    context.recordAudit({ action: 'job.created', jobId: id });
  for (const revision of revisions) recordJobRevision(context, revision);
}
