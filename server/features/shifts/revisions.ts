import { applyChanges, hasChanged } from '@rotaloom/core/changes';
import {
  shiftFieldsSchema,
  type ShiftChanges,
} from '@rotaloom/core/contract/shifts';
import { hasWorkStarted } from '@rotaloom/core/rules/assignments';
import type { Instant } from '@rotaloom/core/rules/time';
import { describeList } from '@rotaloom/core/text/messageFormat';
import { ConflictError, type ApiError } from '../../platform/errors';
import type { AssignmentRow } from '../booking/assignmentRows';
import {
  createShiftCancelledError,
  createShiftStartedError,
} from '../booking/errors';
import type { ShiftSummary } from '../booking/shiftSummaries';
import { resolveShiftDate, type ShiftJob } from './validation';

export const EDITABLE_FIELDS = shiftFieldsSchema.keyof().options;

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
  { version, reconfirm, ...changes }: ShiftChanges,
  job: ShiftJob,
  assignments: AssignmentRow[],
): ShiftRevision {
  if (before.cancelled) throw createShiftCancelledError();
  if (version !== undefined && version !== before.version) {
    throw new ConflictError(
      'version_conflict',
      'Someone else changed this shift while you were editing it. Your changes were not saved.',
    );
  }
  const after = { ...applyChanges(before, changes), jobName: job.name };
  const hasNewJob = after.jobId !== before.jobId;
  const hasNewTime = hasChanged({ before, after }, [
    'start',
    'end',
    'breakMinutes',
  ]);
  if (hasNewTime) after.date = resolveShiftDate(after, before);
  return {
    before,
    after,
    assignments,
    hasNewJob,
    hasNewTime,
    needsReconfirmation: hasNewJob || (hasNewTime && reconfirm),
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
