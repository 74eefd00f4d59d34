import { indexById, removeDuplicates } from '@rotaloom/core/collections';
import { getEffectiveRate } from '@rotaloom/core/rules/jobTree';
import type { WorkPeriod } from '@rotaloom/core/rules/pricing';
import { findTimingError } from '@rotaloom/core/rules/shiftTiming';
import {
  getLocalDate,
  getWeekStart,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { describeDate } from '@rotaloom/core/text/messageFormat';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  ConflictError,
  InvalidInputError,
  NotFoundError,
} from '../../platform/errors';
import { createNoRateError } from '../booking/errors';
import type { Pricing } from '@rotaloom/core/rules/payTerms';

export interface ShiftJob {
  id: string;
  name: string;
  archived: boolean;
}

/** Throws 404 unless every job exists. */
export async function loadShiftJobs(
  { db, orgId }: OrganisationContext,
  shifts: readonly { jobId: string }[],
): Promise<Map<string, ShiftJob>> {
  const jobIds = removeDuplicates(shifts.map((shift) => shift.jobId));
  const jobs = await db
    .selectFrom('jobs')
    .select(['id', 'name', 'archived'])
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', jobIds))
    .execute();
  if (jobs.length < jobIds.length) throw new NotFoundError('job');
  return indexById(jobs);
}

export function findJobError(
  pricing: Pricing,
  job: ShiftJob,
  date: PlainDate,
): ConflictError | null {
  if (job.archived) return new ConflictError('job_archived', 'Job is archived');
  return getEffectiveRate(pricing.jobTree, job.id, date)
    ? null
    : createNoRateError();
}

/** Validates the shift's times against its rota's week, and returns its local date. */
export function resolveShiftDate(
  period: WorkPeriod,
  { weekStart, timeZone }: { weekStart: PlainDate; timeZone: string },
): PlainDate {
  const timingError = findTimingError(period);
  if (timingError)
    throw new InvalidInputError({ [timingError.field]: timingError.message });
  const date = getLocalDate(period.start, timeZone);
  if (getWeekStart(date) !== weekStart) {
    throw new InvalidInputError({
      start: `The shift must start in the week of ${describeDate(weekStart)}`,
    });
  }
  return date;
}
