import { applyChanges } from '@rotaloom/core/changes';
import type { NewJob } from '@rotaloom/core/contract/jobs';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { InvalidInputError } from '../../platform/errors';
import type { JobRow } from './queries';

/** Otherwise an upcoming rate that has begun would hide a new `payRate`, or be lost to the next upcoming rate. */
function promoteUpcomingRate(job: JobRow, today: PlainDate): JobRow {
  if (job.upcomingRateFrom === null || job.upcomingRateFrom > today) return job;
  return {
    ...job,
    payRate: job.upcomingRate,
    upcomingRate: null,
    upcomingRateFrom: null,
  };
}

function assertRateIsComplete(job: JobRow): void {
  if (job.payRate !== null && job.payUnit === null)
    throw new InvalidInputError({ payUnit: 'Choose per hour or per shift' });
  if (job.payRate === null && job.payUnit !== null)
    throw new InvalidInputError({
      payRate: 'Enter a rate to go with the unit',
    });
  if (job.upcomingRate !== null && job.upcomingRateFrom === null)
    throw new InvalidInputError({
      upcomingRateFrom: 'Choose the first day of the new rate',
    });
  if (job.upcomingRate === null && job.upcomingRateFrom !== null)
    throw new InvalidInputError({ upcomingRate: 'Enter the new rate' });
}

/** `effectiveUnit` is the unit that the job is paid in today, its own or inherited. */
export function applyJobChanges(
  job: JobRow,
  changes: Partial<NewJob>,
  {
    today,
    effectiveUnit,
  }: { today: PlainDate; effectiveUnit: JobRow['payUnit'] },
): JobRow {
  const changesRate =
    changes.payRate !== undefined || changes.upcomingRate !== undefined;
  const current = changesRate ? promoteUpcomingRate(job, today) : job;
  const edited = applyChanges(
    { ...current, payUnit: current.payRate === null ? null : effectiveUnit },
    changes,
  );
  if (changes.payRate === null) edited.payUnit = null;
  if (changes.upcomingRate === null) edited.upcomingRateFrom = null;
  assertRateIsComplete(edited);
  return edited;
}
