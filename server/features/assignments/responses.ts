import type { SeenTerms } from '@rotaloom/core/contract/assignments';
import type { Assignment } from '@rotaloom/core/contract/shiftRecords';
import {
  hasWorkStarted,
  isActiveAssignment,
} from '@rotaloom/core/rules/assignments';
import { createSnapshot } from '@rotaloom/core/rules/payTerms';
import { canManageLocation } from '@rotaloom/core/rules/permissions';
import { appendReason } from '@rotaloom/core/text/messageFormat';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { countRows } from '../../platform/database/pagination';
import {
  ConflictError,
  ForbiddenError,
  InvalidInputError,
} from '../../platform/errors';
import {
  selectActiveAssignments,
  type AssignmentRow,
} from '../booking/assignmentRows';
import {
  assertTermsUnchanged,
  createNoRateError,
  createShiftEndedError,
  createShiftFullError,
  createShiftStartedError,
} from '../booking/errors';
import {
  releaseAssignments,
  updateAssignments,
  type ReleasedAssignment,
} from '../booking/releaseAssignments';
import { describeShift, type ShiftSummary } from '../booking/shiftSummaries';
import { createIneligibleError } from '../eligibility/errors';
import { evaluatePair, loadEligibilityFacts } from '../eligibility/facts';
import { notifyManagers } from '../managers/recipients';
import { loadPricing } from '../pricing/loadPricing';
import { refreshBoard } from '../shifts/board';
import { lockVisibleAssignment } from './lockedAssignment';
import { recordManagerBooking } from './managerBooking';

function createWithdrawnError(): ConflictError {
  return new ConflictError(
    'offer_withdrawn',
    'Offer withdrawn: this shift is no longer on offer.',
  );
}

async function isShiftFull(
  context: MemberContext,
  { id, headcount }: ShiftSummary,
): Promise<boolean> {
  return (
    (await countRows(
      context.db,
      selectActiveAssignments(context).where('shiftId', '=', id),
    )) >= headcount
  );
}

async function confirmAssignment(
  context: MemberContext,
  assignment: AssignmentRow,
  shift: ShiftSummary,
  seen?: SeenTerms,
): Promise<Assignment> {
  const snapshot = createSnapshot(await loadPricing(context, [shift]), shift);
  if (!snapshot) throw createNoRateError();
  assertTermsUnchanged(seen, shift, {
    rate: snapshot.rateSnapshot,
    unit: snapshot.unitSnapshot,
  });

  const facts = await loadEligibilityFacts(context, {
    memberIds: [assignment.memberId],
    shifts: [shift],
  });
  const evaluation = evaluatePair(facts, assignment, {
    overrideTypeIds: assignment.overrideTypeIds,
  });
  if (!evaluation.eligibility.eligible)
    throw createIneligibleError(context, evaluation);

  await updateAssignments(context, [assignment], {
    ...snapshot,
    status: 'accepted',
    offeredAt: assignment.offeredAt ?? context.now,
    respondedAt: context.now,
  });
  return { ...assignment, ...snapshot, status: 'accepted' };
}

export async function acceptAssignment(
  context: MemberContext,
  assignmentId: string,
  { seen, reason }: { seen?: SeenTerms; reason?: string | null },
): Promise<Assignment> {
  const { actor, now } = context;
  const { assignment, shift } = await lockVisibleAssignment(
    context,
    assignmentId,
  );
  const { memberId, status } = assignment;
  const { id: shiftId, locationId } = shift;
  if (memberId !== actor.id) assertManagesLocation(context, locationId);
  if (status === 'accepted') return assignment;
  if (!isActiveAssignment(assignment))
    throw (await isShiftFull(context, shift))
      ? createShiftFullError()
      : createWithdrawnError();

  const hasEnded = shift.end <= now;
  const isRecordingOwnWork =
    hasEnded && Boolean(reason) && canManageLocation(actor, locationId);
  if (memberId !== actor.id || status === 'draft' || isRecordingOwnWork) {
    await recordManagerBooking(context, { shift, memberId, reason });
  } else {
    if (hasEnded) throw createShiftEndedError();
    context.recordAudit({
      action: 'assignment.accepted',
      memberId,
      shiftId,
      locationId,
    });
  }
  return confirmAssignment(context, assignment, shift, seen);
}

function notifyManagersOfDecline(
  context: MemberContext,
  { shift, previousStatus, reason }: ReleasedAssignment,
): Promise<void> {
  const verb =
    previousStatus === 'accepted' ? 'can no longer work' : 'declined';
  return notifyManagers(context, [shift.locationId], {
    kind: 'shift_declined',
    refId: shift.id,
    trackedIds: [shift.id],
    text: appendReason(
      `${context.actor.displayName} ${verb} ${describeShift(shift)}.`,
      reason,
    ),
  });
}

export async function declineAssignment(
  context: MemberContext,
  assignmentId: string,
  reason?: string | null,
): Promise<Assignment> {
  const { assignment } = await lockVisibleAssignment(context, assignmentId);
  if (assignment.memberId !== context.actor.id)
    throw new ForbiddenError('Only the person on a shift can decline it.');
  if (assignment.status === 'declined') return assignment;
  if (hasWorkStarted(assignment, context.now))
    throw createShiftStartedError(
      'Contact your manager if you cannot work it.',
    );
  if (assignment.status === 'accepted' && !reason)
    throw new InvalidInputError({ reason: 'Say why you can’t make it' });

  const [released] = await releaseAssignments(context, [assignment], {
    status: 'declined',
    reason,
    notifyAssignees: false,
  });
  if (!released) throw createWithdrawnError();
  await notifyManagersOfDecline(context, released);
  await refreshBoard(context, [released.shiftId]);
  return released;
}
