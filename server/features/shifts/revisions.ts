import type { ShiftChanges } from '@rotaloom/core/contract/shifts';
import type { Instant } from '@rotaloom/core/rules/time';
import { describeList } from '@rotaloom/core/text/messageFormat';
import { ConflictError, type ApiError } from '../../platform/errors';
import type { AssignmentRow } from '../booking/assignmentRows';
import {
  createShiftCancelledError,
  createShiftStartedError,
} from '../booking/errors';
import { hasWorkStarted } from '../booking/releaseAssignments';
import type { ShiftSummary } from '../booking/shiftSummaries';
import { resolveShiftDate, type ShiftJob } from './validation';

/** One shift before and after an edit. */
export interface ShiftRevision {
  before: ShiftSummary;
  after: ShiftSummary;
  /** Its draft, offered and accepted assignments. */
  assignments: AssignmentRow[];
  hasNewJob: boolean;
  /** A new break counts as a new time, because it changes the pay. */
  hasNewTime: boolean;
  needsReconfirmation: boolean;
}

export function hasNewTerms({ hasNewJob, hasNewTime }: ShiftRevision): boolean {
  return hasNewJob || hasNewTime;
}

export function createRevision(
  before: ShiftSummary,
  changes: ShiftChanges,
  job: ShiftJob,
  assignments: AssignmentRow[],
): ShiftRevision {
  if (before.cancelled) throw createShiftCancelledError();
  if (changes.version !== undefined && changes.version !== before.version) {
    throw new ConflictError(
      'version_conflict',
      'Someone else changed this shift while you were editing it. Your changes were not saved.',
    );
  }
  const {
    start = before.start,
    end = before.end,
    breakMinutes = before.breakMinutes,
  } = changes;
  const {
    headcount = before.headcount,
    notes = before.notes,
    open = before.open,
  } = changes;
  const hasNewJob = job.id !== before.jobId;
  const hasNewTime =
    start !== before.start ||
    end !== before.end ||
    breakMinutes !== before.breakMinutes;
  const date = hasNewTime
    ? resolveShiftDate({ start, end, breakMinutes }, before)
    : before.date;

  return {
    before,
    after: {
      ...before,
      jobId: job.id,
      jobName: job.name,
      date,
      start,
      end,
      breakMinutes,
      headcount,
      notes,
      open,
    },
    assignments,
    hasNewJob,
    hasNewTime,
    needsReconfirmation: hasNewJob || (hasNewTime && changes.reconfirm),
  };
}

/** Lets the caller of a batch of edits identify which one failed. */
export function attachShiftId(error: ApiError, shiftId: string): ApiError {
  error.extensions.shiftId = shiftId;
  return error;
}

export function assertWorkedHoursUnchanged(
  revision: ShiftRevision,
  now: Instant,
): void {
  if (
    hasNewTerms(revision) &&
    revision.assignments.some((assignment) => hasWorkStarted(assignment, now))
  ) {
    throw attachShiftId(
      createShiftStartedError('Correct the hours on its timesheets instead.'),
      revision.after.id,
    );
  }
}

export function createHeadcountError(assigneeNames: string[]): ConflictError {
  return new ConflictError(
    'headcount_too_low',
    `${describeList(assigneeNames)} are on this shift. Take someone off before reducing the places.`,
  );
}
