import { applyChanges } from '@rotaloom/core/changes';
import type { NewJob } from '@rotaloom/core/contract/jobs';
import type { JobTree } from '@rotaloom/core/rules/jobTree';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { promoteUpcomingRate } from '@rotaloom/core/rules/upcomingRate';
import { InvalidInputError } from '../../platform/errors';
import type { JobRow } from './queries';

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

export function applyJobChanges(
  storedTree: JobTree<JobRow>,
  job: JobRow,
  changes: Partial<NewJob>,
  today: PlainDate,
): JobRow {
  const changesRate = [
    changes.payRate,
    changes.payUnit,
    changes.upcomingRate,
  ].some((value) => value !== undefined);
  const current = changesRate
    ? promoteUpcomingRate(storedTree, job, today)
    : job;
  const edited = applyChanges(current, changes);
  if (changes.payRate === null) edited.payUnit = null;
  if (changes.upcomingRate === null) edited.upcomingRateFrom = null;
  assertRateIsComplete(edited);
  return edited;
}
