import type { Swap, SwapShift } from '@rotaloom/core/contract/swaps';
import { getCurrentTerms, type Pricing } from '@rotaloom/core/rules/payTerms';
import { isLiveSwapStatus } from '@rotaloom/core/rules/swaps';
import type { MemberContext } from '../../platform/actions/context';
import { toVisiblePay, type ShiftSummary } from '../booking/shiftSummaries';
import { loadPricing } from '../pricing/loadPricing';
import { listSwapShifts, type SwapWithShifts } from './swapRows';

/** The viewer sees the current pay of the shift that they would receive, and nobody's snapshot. */
export function toSwap(
  swap: SwapWithShifts,
  pricing: Pricing,
  viewerId: string,
): Swap {
  const { fromMemberId, toMemberId, shift, returnShift } = swap;
  const isInitiator = viewerId === fromMemberId;
  const isTarget = toMemberId === null ? !isInitiator : viewerId === toMemberId;

  function toSwapShift(summary: ShiftSummary, isRecipient: boolean): SwapShift {
    const isPayVisible = isRecipient && isLiveSwapStatus(swap.status);
    const terms = isPayVisible ? getCurrentTerms(pricing, summary) : null;
    return { ...summary, ...toVisiblePay(terms, summary) };
  }

  return {
    ...swap,
    shift: toSwapShift(shift, isTarget),
    returnShift: returnShift && toSwapShift(returnShift, isInitiator),
  };
}

export async function buildSwapResponse(
  context: MemberContext,
  swap: SwapWithShifts,
): Promise<Swap> {
  return toSwap(
    swap,
    await loadPricing(context, listSwapShifts(swap)),
    context.actor.id,
  );
}
