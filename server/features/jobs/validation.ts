import { getRequired } from '@rotaloom/core/collections';
import {
  getEffectiveRate,
  MAX_JOB_COUNT,
  MAX_JOB_DEPTH,
  type JobTree,
} from '@rotaloom/core/rules/jobTree';
import {
  addMilliseconds,
  DAY_MS,
  getLocalDate,
} from '@rotaloom/core/rules/time';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  ConflictError,
  InvalidInputError,
  NotFoundError,
} from '../../platform/errors';
import type { JobRow } from './queries';

export function assertWithinJobLimit(jobCount: number): void {
  if (jobCount > MAX_JOB_COUNT)
    throw new ConflictError(
      'too_many_jobs',
      `An organisation can have at most ${MAX_JOB_COUNT.toLocaleString('en-GB')} jobs.`,
    );
}

/** Throws if an ancestor is unknown or the chain of parents is a cycle. */
export function computeDepth(
  jobsById: ReadonlyMap<string, JobRow>,
  job: JobRow,
): number {
  const visitedIds = new Set([job.id]);
  let { parentId } = job;
  while (parentId !== null) {
    const parent = jobsById.get(parentId);
    if (!parent) throw new NotFoundError('parent job');
    if (visitedIds.has(parentId))
      throw new ConflictError(
        'job_cycle',
        `${parent.name} cannot sit under itself or one of its own jobs.`,
        { jobId: parent.id },
      );
    visitedIds.add(parentId);
    parentId = parent.parentId;
  }
  return visitedIds.size;
}

export function assertWithinMaxDepth(jobs: JobRow[]): void {
  const job = jobs.find(({ depth }) => depth > MAX_JOB_DEPTH);
  if (job)
    throw new ConflictError(
      'job_too_deep',
      `Jobs go at most ${MAX_JOB_DEPTH} levels deep, and ${job.name} would be at level ${job.depth}.`,
      { jobId: job.id },
    );
}

export function assertNoArchivedParent(jobs: JobRow[]): void {
  const archivedIds = new Set(
    jobs.filter((job) => job.archived).map((job) => job.id),
  );
  const job = jobs.find(
    ({ archived, parentId }) =>
      !archived && parentId !== null && archivedIds.has(parentId),
  );
  if (job)
    throw new ConflictError(
      'job_archived',
      `${job.name} cannot sit under an archived job. Restore that one first.`,
      { jobId: job.id },
    );
}

export function assertUniqueCodes(jobs: JobRow[]): void {
  const seenCodes = new Set<string>();
  for (const { id, code } of jobs) {
    if (seenCodes.has(code.toLowerCase())) {
      const message = `Another job already has the code ${code}`;
      throw new ConflictError('job_code_taken', message, {
        jobId: id,
        errors: { code: message },
      });
    }
    seenCodes.add(code.toLowerCase());
  }
}

/** An upcoming rate takes its unit from the current rate, so it cannot be a job's only one. */
export function assertUpcomingRatesHaveUnits(
  tree: JobTree<JobRow>,
  editedJobs: { id: string }[],
): void {
  for (const { id } of editedJobs) {
    const { upcomingRateFrom } = getRequired(tree.jobsById, id);
    if (upcomingRateFrom && !getEffectiveRate(tree, id, upcomingRateFrom))
      throw new InvalidInputError({
        payRate: 'Enter today’s rate before planning a change to it',
      });
  }
}

export async function assertFutureShiftsHaveRates(
  { db, orgId, now }: OrganisationContext,
  tree: JobTree<JobRow>,
): Promise<void> {
  // No shift that has yet to end is dated earlier than this, in any zone.
  const earliestDate = getLocalDate(addMilliseconds(now, -2 * DAY_MS), 'UTC');
  const unratedJobIds = [...tree.jobsById.keys()].filter(
    (jobId) => !getEffectiveRate(tree, jobId, earliestDate),
  );
  if (unratedJobIds.length === 0) return;

  const firstShifts = await db
    .selectFrom('shifts')
    .select(({ fn }) => ['jobId', fn.min('date').as('date')])
    .where('orgId', '=', orgId)
    .where('start', '>', addMilliseconds(now, -DAY_MS))
    .where('end', '>', now)
    .where('cancelled', '=', false)
    .where(matchAnyId('jobId', unratedJobIds))
    .groupBy('jobId')
    .execute();
  const shift = firstShifts.find(
    ({ jobId, date }) => !getEffectiveRate(tree, jobId, date),
  );
  if (shift) {
    const { name } = getRequired(tree.jobsById, shift.jobId);
    throw new ConflictError(
      'job_has_no_rate',
      `${name} has shifts coming up, and this would leave them with no pay rate.`,
      { jobId: shift.jobId },
    );
  }
}
