import { canManageLocation } from '@rotaloom/core/rules/permissions';
import type { MemberContext } from '../../platform/actions/context';
import { ConflictError, InvalidInputError } from '../../platform/errors';
import { describeShift, type ShiftSummary } from '../booking/shiftSummaries';
import { enforceSelfApprovalRule } from '../managers/selfApproval';

interface ManagerBooking {
  shift: ShiftSummary;
  memberId: string;
  reason?: string | null;
}

export function enforceNoSelfApproval(
  context: MemberContext,
  { shift, memberId }: ManagerBooking,
  subjectName: 'override' | 'hours',
): Promise<void> {
  return enforceSelfApprovalRule(context, {
    memberIds: [memberId],
    subjectName,
    canApprove: (manager) => canManageLocation(manager, shift.locationId),
  });
}

/** Checks, audits and notifies a manager's acceptance for a member. After the shift's end it records who worked. */
export async function recordManagerBooking(
  context: MemberContext,
  booking: ManagerBooking,
): Promise<void> {
  const { shift, memberId, reason } = booking;
  if (shift.rotaStatus === 'draft')
    throw new ConflictError(
      'rota_not_published',
      'Publish the rota before accepting a shift for someone.',
    );
  const hasEnded = shift.end <= context.now;
  if (hasEnded) {
    if (!reason)
      throw new InvalidInputError({
        reason: 'Give a reason for recording a shift that has ended',
      });
    await enforceNoSelfApproval(context, booking, 'hours');
  }

  context.recordAudit({
    action: hasEnded ? 'assignment.recorded' : 'assignment.accepted_by_manager',
    memberId,
    shiftId: shift.id,
    locationId: shift.locationId,
    reason,
  });
  context.notifyMember({
    memberId,
    kind: 'shift_booked',
    refId: shift.id,
    text: hasEnded
      ? `Your manager recorded that you worked as ${describeShift(shift)}.`
      : `Your manager has booked you as ${describeShift(shift)}.`,
  });
}
