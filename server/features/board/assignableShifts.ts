import type { Evaluation } from '@rotaloom/core/text/eligibilityText';
import type { MemberContext } from '../../platform/actions/context';
import type { ShiftSummary } from '../booking/shiftSummaries';
import { evaluatePair, loadEligibilityFacts } from '../eligibility/facts';

/** Eligibility is evaluated in memory, so the board considers only this many of the soonest. */
export const MAX_BOARD_SIZE = 2000;

/** Eligibility ignores the member's own assignment to the shift, so this is a separate check. */
export function isAlreadyAssigned({ member, shift }: Evaluation): boolean {
  return member.bookings.some((booking) => booking.shiftId === shift.id);
}

export function isAssignable(evaluation: Evaluation): boolean {
  return evaluation.eligibility.eligible && !isAlreadyAssigned(evaluation);
}

export async function listAssignableShiftIds(
  context: MemberContext,
  shifts: readonly ShiftSummary[],
): Promise<string[]> {
  const memberId = context.actor.id;
  const facts = await loadEligibilityFacts(context, {
    memberIds: [memberId],
    shifts,
  });
  return shifts
    .map((shift) => shift.id)
    .filter((shiftId) =>
      isAssignable(evaluatePair(facts, { memberId, shiftId })),
    );
}
