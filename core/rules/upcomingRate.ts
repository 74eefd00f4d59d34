import { getEffectiveRate, type JobTree, type RatedJob } from './jobTree';
import type { PlainDate } from './time';

/**
 * Makes an upcoming rate that has begun the job's own rate. Left as it is, it would hide
 * an edited `payRate`, or be lost to the next upcoming rate.
 */
export function promoteUpcomingRate<Job extends RatedJob>(
  tree: JobTree<RatedJob>,
  job: Job,
  today: PlainDate,
): Job {
  const rate = getEffectiveRate(tree, job.id, today);
  if (!rate || job.upcomingRateFrom === null || job.upcomingRateFrom > today)
    return job;
  return {
    ...job,
    payRate: rate.rate,
    payUnit: rate.unit,
    upcomingRate: null,
    upcomingRateFrom: null,
  };
}
