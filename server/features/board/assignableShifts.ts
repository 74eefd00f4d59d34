import { isAssigned } from '@rotaloom/core/rules/eligibilityFacts';
import type { Evaluation } from '@rotaloom/core/text/eligibilityText';
import type { MemberContext } from '../../platform/actions/context';
import type { ShiftSummary } from '../booking/shiftSummaries';
import { evaluatePair, loadEligibilityFacts } from '../eligibility/facts';

/** Eligibility is evaluated in memory, so the board considers only this many of the earliest. */
export const MAX_BOARD_SIZE = 2000;

export function isAssignable(evaluation: Evaluation): boolean {
  return (
    evaluation.eligibility.eligible &&
    !isAssigned(evaluation.member, evaluation.shift.id)
  );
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
