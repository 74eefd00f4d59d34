import { isAssigned } from '@rotaloom/core/rules/eligibilityFacts';
import { listSwapPartyIds } from '@rotaloom/core/rules/swaps';
import type { Evaluation } from '@rotaloom/core/text/eligibilityText';
import type { MemberContext } from '../../platform/actions/context';
import { ConflictError } from '../../platform/errors';
import { createAssignments } from '../booking/createAssignments';
import { updateAssignments } from '../booking/releaseAssignments';
import type { ShiftSummary } from '../booking/shiftSummaries';
import { refreshExistingCapFlags } from '../compliance/weeklyCaps';
import { createIneligibleError } from '../eligibility/errors';
import {
  evaluatePair,
  loadEligibilityFacts,
  type EligibilityFacts,
} from '../eligibility/facts';
import type { SwapWithShifts } from './swapRows';

/** One assignment passing to the other party. */
export interface Transfer {
  assignmentId: string;
  shift: ShiftSummary;
  recipientId: string;
}

/** None for an offer that is still on the board, one for a swap, and two for a trade. */
export function listTransfers(swap: SwapWithShifts): Transfer[] {
  const { assignmentId, shift, toMemberId, returnAssignmentId, returnShift } =
    swap;
  const transfers: Transfer[] = [];
  if (toMemberId)
    transfers.push({ assignmentId, shift, recipientId: toMemberId });
  if (returnAssignmentId && returnShift)
    transfers.push({
      assignmentId: returnAssignmentId,
      shift: returnShift,
      recipientId: swap.fromMemberId,
    });
  return transfers;
}

/** Evaluates each recipient without the assignment that they give up. */
export function evaluateTransfers(
  facts: EligibilityFacts,
  transfers: readonly Transfer[],
): Evaluation[] {
  const ignoredAssignmentIds = transfers.map(
    (transfer) => transfer.assignmentId,
  );
  return transfers.map(({ recipientId, shift }) =>
    evaluatePair(
      facts,
      { memberId: recipientId, shiftId: shift.id },
      { ignoredAssignmentIds },
    ),
  );
}

export async function assertRecipientsEligible(
  context: MemberContext,
  swap: SwapWithShifts,
): Promise<void> {
  const transfers = listTransfers(swap);
  const facts = await loadEligibilityFacts(context, {
    memberIds: transfers.map((transfer) => transfer.recipientId),
    shifts: transfers.map((transfer) => transfer.shift),
  });
  for (const evaluation of evaluateTransfers(facts, transfers)) {
    if (!evaluation.eligibility.eligible)
      throw createIneligibleError(context, evaluation);
    if (isAssigned(evaluation.member, evaluation.shift.id)) {
      const { id, displayName } = evaluation.member;
      // The existing assignment can be a draft, so the message does not name the cause.
      throw new ConflictError(
        'not_eligible',
        `${id === context.actor.id ? 'You' : displayName} cannot take this shift.`,
      );
    }
  }
}

/** Releasing every assignment first frees the headcount, time and hours that the new ones need. */
export async function applyTransfers(
  context: MemberContext,
  swap: SwapWithShifts,
): Promise<void> {
  const transfers = listTransfers(swap);
  await updateAssignments(
    context,
    transfers.map(({ assignmentId }) => ({ id: assignmentId })),
    { status: 'swapped_out' },
  );
  await createAssignments(
    context,
    transfers.map(({ shift, recipientId }) => ({
      shiftId: shift.id,
      memberId: recipientId,
      accept: true,
    })),
  );
  await refreshExistingCapFlags(context, listSwapPartyIds(swap));
}
