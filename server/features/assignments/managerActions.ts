import type { NewAssignment } from '@rotaloom/core/contract/assignments';
import type { Assignment } from '@rotaloom/core/contract/shiftRecords';
import { hasWorkStarted } from '@rotaloom/core/rules/assignments';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { ConflictError } from '../../platform/errors';
import type { AssignmentRow } from '../booking/assignmentRows';
import { createAssignment } from '../booking/createAssignments';
import { createShiftStartedError } from '../booking/errors';
import {
  releaseAssignments,
  updateAssignments,
} from '../booking/releaseAssignments';
import {
  describeShift,
  getManagedShiftSummary,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import { refreshExistingCapFlags } from '../compliance/weeklyCaps';
import { refreshBoard } from '../shifts/board';
import { lockVisibleAssignment } from './lockedAssignment';
import { enforceNoSelfApproval, recordManagerBooking } from './managerBooking';

export async function assignMember(
  context: MemberContext,
  request: NewAssignment,
): Promise<Assignment> {
  const shift = await getManagedShiftSummary(context, request.shiftId);
  const assignment = await createAssignment(context, request);
  if (assignment.overrideReason)
    await enforceNoSelfApproval(context, { ...request, shift }, 'override');
  if (request.accept)
    await recordManagerBooking(context, { ...request, shift });
  await refreshBoard(context, [shift.id]);
  return assignment;
}

async function markNoShow(
  context: MemberContext,
  assignment: AssignmentRow,
  shift: ShiftSummary,
  reason: string,
): Promise<Assignment> {
  const { memberId } = assignment;
  const changes = { status: 'cancelled', noShow: true, reason } as const;
  await updateAssignments(context, [assignment], changes);
  await refreshExistingCapFlags(context, [memberId]);
  context.recordAudit({
    action: 'assignment.no_show',
    memberId,
    shiftId: shift.id,
    locationId: shift.locationId,
    reason,
  });
  context.notifyMember({
    memberId,
    kind: 'no_show_recorded',
    refId: shift.id,
    text: `You were marked as a no-show for ${describeShift(shift)}. Reason: ${reason}`,
  });
  await refreshBoard(context, [shift.id]);
  return { ...assignment, ...changes };
}

export async function cancelAssignment(
  context: MemberContext,
  assignmentId: string,
  reason?: string | null,
): Promise<Assignment> {
  const { assignment, shift } = await lockVisibleAssignment(
    context,
    assignmentId,
  );
  assertManagesLocation(context, shift.locationId);
  if (assignment.status === 'cancelled') return assignment;
  if (hasWorkStarted(assignment, context.now)) {
    if (!reason)
      throw createShiftStartedError('Give a reason to mark a no-show.');
    return markNoShow(context, assignment, shift, reason);
  }

  const [released] = await releaseAssignments(context, [assignment], {
    reason,
  });
  if (!released)
    throw new ConflictError(
      'not_assigned',
      'This person is no longer on the shift.',
    );
  await refreshBoard(context, [shift.id]);
  return released;
}
