import type { SeenTerms } from '@rotaloom/core/contract/assignments';
import { listSwapPartyIds } from '@rotaloom/core/rules/swaps';
import type { MemberContext } from '../../platform/actions/context';
import { lockStructureShared } from '../../platform/actions/structureLock';
import { InvalidInputError } from '../../platform/errors';
import { assertQuoteUnchanged } from '../board/quotes';
import { enforceSelfApprovalRule } from '../managers/selfApproval';
import {
  notifyApprovers,
  notifyManagersOfTransfers,
  recordSwapEvent,
} from './events';
import {
  assertActionAllowed,
  assertAwaitingApproval,
  assertManagesSwap,
} from './guards';
import {
  canManageSwap,
  lockSwap,
  updateSwap,
  type SwapWithShifts,
} from './swapRows';
import { applyTransfers, assertRecipientsEligible } from './transfers';

/** The target takes the offered shift, or the initiator takes the shift proposed in return. */
export async function acceptSwap(
  context: MemberContext,
  swapId: string,
  seen: SeenTerms | undefined,
): Promise<SwapWithShifts> {
  const { actor, organisation } = context;
  await lockStructureShared(context);
  const offer = await lockSwap(context, swapId);
  assertActionAllowed(context, offer, 'accept');
  const swap = await updateSwap(context, swapId, {
    toMemberId: offer.toMemberId ?? actor.id,
    status: organisation.swapNeedsApproval ? 'pending_manager' : 'approved',
  });
  // Eligibility comes first, because the error for changed terms reveals the rate.
  await assertRecipientsEligible(context, swap);
  await assertQuoteUnchanged(context, swap.returnShift ?? swap.shift, seen);

  if (organisation.swapNeedsApproval) {
    recordSwapEvent(
      context,
      swap,
      swap.returnShift ? 'swap.trade_accepted' : 'swap.accepted',
    );
    await notifyApprovers(context, swap);
  } else {
    await applyTransfers(context, swap);
    recordSwapEvent(context, swap, 'swap.completed');
    await notifyManagersOfTransfers(context, swap);
  }
  return swap;
}

export async function approveSwap(
  context: MemberContext,
  swapId: string,
): Promise<SwapWithShifts> {
  await lockStructureShared(context);
  const swap = await lockSwap(context, swapId);
  assertManagesSwap(context, swap);
  await enforceSelfApprovalRule(context, {
    memberIds: listSwapPartyIds(swap),
    subjectName: 'swap',
    canApprove: (manager) => canManageSwap(manager, swap),
  });
  assertAwaitingApproval(swap);

  await applyTransfers(context, swap);
  const approvedSwap = await updateSwap(context, swapId, {
    status: 'approved',
  });
  recordSwapEvent(context, approvedSwap, 'swap.approved');
  return approvedSwap;
}

export async function rejectSwap(
  context: MemberContext,
  swapId: string,
  reason: string | null = null,
): Promise<SwapWithShifts> {
  const swap = await lockSwap(context, swapId);
  const isRespondent =
    context.actor.id === swap.toMemberId ||
    (context.actor.id === swap.fromMemberId &&
      swap.status === 'pending_target');
  if (isRespondent) {
    assertActionAllowed(context, swap, 'reject');
  } else {
    assertManagesSwap(context, swap);
    if (!reason) throw new InvalidInputError({ reason: 'Give a reason' });
    assertAwaitingApproval(swap);
  }

  const rejectedSwap = await updateSwap(context, swapId, {
    status: 'rejected',
    reason,
  });
  recordSwapEvent(context, rejectedSwap, 'swap.rejected');
  return rejectedSwap;
}
