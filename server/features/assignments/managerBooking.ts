import { groupByKey } from '@rotaloom/core/collections';
import { canManageLocation } from '@rotaloom/core/rules/permissions';
import type { MemberContext } from '../../platform/actions/context';
import { ConflictError, InvalidInputError } from '../../platform/errors';
import {
  appendShifts,
  describeShift,
  type ShiftSummary,
} from '../booking/shiftSummaries';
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

function describeBookedShifts(
  introduction: string,
  shifts: readonly ShiftSummary[],
): string {
  const [firstShift] = shifts;
  return firstShift && shifts.length === 1
    ? `${introduction} as ${describeShift(firstShift)}.`
    : appendShifts(`${introduction} on ${shifts.length} shifts`, shifts);
}

/** Audits each booking, and notifies each member once of their coming shifts and once of their past ones. `bookings` is sorted by start. */
export function announceManagerBookings(
  context: MemberContext,
  bookings: readonly ManagerBooking[],
): void {
  const hasEnded = (shift: ShiftSummary): boolean => shift.end <= context.now;
  for (const { shift, memberId, reason } of bookings) {
    context.recordAudit({
      action: hasEnded(shift)
        ? 'assignment.recorded'
        : 'assignment.accepted_by_manager',
      memberId,
      shiftId: shift.id,
      locationId: shift.locationId,
      reason,
    });
  }

  const groups = groupByKey(
    bookings,
    ({ memberId, shift }) => `${memberId} ${hasEnded(shift)}`,
  );
  for (const group of groups.values()) {
    const { memberId, shift } = group[0];
    const introduction = hasEnded(shift)
      ? 'Your manager recorded that you worked'
      : 'Your manager has booked you';
    context.notifyMember({
      memberId,
      kind: 'shift_booked',
      refId: shift.id,
      text: describeBookedShifts(
        introduction,
        group.map((booking) => booking.shift),
      ),
    });
  }
}

/** Checks, audits and notifies a manager's acceptance for a member. After the shift's end it records who worked. */
export async function recordManagerBooking(
  context: MemberContext,
  booking: ManagerBooking,
): Promise<void> {
  const { shift, reason } = booking;
  if (shift.rotaStatus === 'draft')
    throw new ConflictError(
      'rota_not_published',
      'Publish the rota before accepting a shift for someone.',
    );
  if (shift.end <= context.now) {
    if (!reason)
      throw new InvalidInputError({
        reason: 'Give a reason for recording a shift that has ended',
      });
    await enforceNoSelfApproval(context, booking, 'hours');
  }
  announceManagerBookings(context, [booking]);
}
