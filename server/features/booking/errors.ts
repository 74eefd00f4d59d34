import type { SeenTerms } from '@rotaloom/core/contract/assignments';
import type { Rate } from '@rotaloom/core/rules/jobTree';
import { describeInterval } from '@rotaloom/core/text/messageFormat';
import { ConflictError } from '../../platform/errors';
import type { ShiftSummary } from './shiftSummaries';

export function createShiftFullError(): ConflictError {
  return new ConflictError(
    'shift_full',
    'Shift full: all of its places have been taken.',
  );
}

export function createNoRateError(): ConflictError {
  return new ConflictError('job_has_no_rate', 'Job has no pay rate');
}

export function createShiftCancelledError(): ConflictError {
  return new ConflictError('shift_cancelled', 'This shift has been cancelled.');
}

/** Rejects with the current terms if they differ from those that the worker saw. */
export function assertTermsUnchanged(
  seen: SeenTerms | undefined,
  shift: ShiftSummary,
  { rate, unit }: Rate,
): void {
  const { start, end, timeZone } = shift;
  if (!seen || (seen.start === start && seen.end === end && seen.rate === rate))
    return;
  throw new ConflictError(
    'terms_changed',
    `This shift has changed. It is now ${describeInterval(shift, timeZone)}, at ${rate} per ${unit}.`,
    { terms: { start, end, rate, unit } },
  );
}

export function createShiftStartedError(advice: string): ConflictError {
  return new ConflictError(
    'shift_started',
    `This shift has started. ${advice}`,
  );
}

export function createShiftEndedError(): ConflictError {
  return new ConflictError('shift_ended', 'This shift has ended.');
}
