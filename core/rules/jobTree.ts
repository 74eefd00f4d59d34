import { groupByKey, indexById } from '../collections';
import { compareMoney, type Money, type Multiplier } from './money';
import type { PlainDate } from './time';

export const MAX_JOB_DEPTH = 4;
export const MAX_JOB_COUNT = 5000;

export const PAY_UNITS = ['hour', 'shift'] as const;
export type PayUnit = (typeof PAY_UNITS)[number];

export interface Rate {
  rate: Money;
  unit: PayUnit;
}

export interface EffectiveRate extends Rate {
  /** The job that sets the rate: the job itself or an ancestor. */
  sourceJobId: string;
}

export interface JobNode {
  id: string;
  parentId: string | null;
}

export interface RatedJob extends JobNode {
  payRate: Money | null;
  payUnit: PayUnit | null;
  /** Replaces `payRate` for shifts dated `upcomingRateFrom` or later. */
  upcomingRate: Money | null;
  upcomingRateFrom: PlainDate | null;
  overtimeMultiplier: Multiplier | null;
}

export interface JobTree<Job extends JobNode = JobNode> {
  jobsById: ReadonlyMap<string, Job>;
  /** Root jobs are under the key `null`. Siblings keep their input order. */
  childrenByParentId: ReadonlyMap<string | null, readonly Job[]>;
}

/** `jobs` must be acyclic. */
export function buildJobTree<Job extends JobNode>(
  jobs: readonly Job[],
): JobTree<Job> {
  return {
    jobsById: indexById(jobs),
    childrenByParentId: groupByKey(jobs, (job) => job.parentId),
  };
}

/** The job, then its ancestors, nearest first. Empty for an unknown `jobId`. */
export function listJobAndAncestors<Job extends JobNode>(
  tree: JobTree<Job>,
  jobId: string,
): Job[] {
  const job = tree.jobsById.get(jobId);
  if (!job) return [];
  return job.parentId === null
    ? [job]
    : [job, ...listJobAndAncestors(tree, job.parentId)];
}

/** The job, then its descendants, depth first. Empty for an unknown `jobId`. */
export function listJobAndDescendants<Job extends JobNode>(
  tree: JobTree<Job>,
  jobId: string,
): Job[] {
  const job = tree.jobsById.get(jobId);
  if (!job) return [];
  const children = tree.childrenByParentId.get(jobId) ?? [];
  return [
    job,
    ...children.flatMap((child) => listJobAndDescendants(tree, child.id)),
  ];
}

function getOwnRate(job: RatedJob, date: PlainDate): Money | null {
  return job.upcomingRateFrom !== null && date >= job.upcomingRateFrom
    ? job.upcomingRate
    : job.payRate;
}

/** The rate on `date` of the job, or else of its nearest ancestor that has one. */
export function getEffectiveRate(
  tree: JobTree<RatedJob>,
  jobId: string,
  date: PlainDate,
): EffectiveRate | null {
  let source: { rate: Money; sourceJobId: string } | undefined;
  for (const job of listJobAndAncestors(tree, jobId)) {
    const rate = getOwnRate(job, date);
    if (rate !== null) source ??= { rate, sourceJobId: job.id };
    // A job that has only an upcoming rate keeps the unit that it inherits.
    if (source && job.payUnit) return { unit: job.payUnit, ...source };
  }
  return null;
}

/** The first change after `date` to the job's effective rate, whether its own or inherited. */
export function getUpcomingRate(
  tree: JobTree<RatedJob>,
  jobId: string,
  date: PlainDate,
): (EffectiveRate & { from: PlainDate }) | null {
  const changes = listJobAndAncestors(tree, jobId).flatMap(
    ({ id, upcomingRateFrom: from }) => {
      if (from === null || from <= date) return [];
      const rate = getEffectiveRate(tree, jobId, from);
      return rate?.sourceJobId === id ? [{ ...rate, from }] : [];
    },
  );
  changes.sort((first, second) => first.from.localeCompare(second.from));
  return changes[0] ?? null;
}

/** Inherited independently of the rate. Defaults to 1. */
export function getOvertimeMultiplier(
  tree: JobTree<RatedJob>,
  jobId: string,
): Multiplier {
  const source = listJobAndAncestors(tree, jobId).find(
    (job) => job.overtimeMultiplier !== null,
  );
  return source?.overtimeMultiplier ?? '1';
}

/** A rate per shift has no hourly equivalent, so it never warns. */
export function isBelowMinimumWage(
  { rate, unit }: Rate,
  minimumWage: Money | null,
): boolean {
  return (
    unit === 'hour' &&
    minimumWage !== null &&
    compareMoney(rate, minimumWage) < 0
  );
}
