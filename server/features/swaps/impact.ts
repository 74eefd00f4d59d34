import {
  getRequired,
  groupByKey,
  removeDuplicates,
  sumBy,
} from '@rotaloom/core/collections';
import type { PartyImpact, SwapImpact } from '@rotaloom/core/contract/swaps';
import {
  subtractMoney,
  sumMoney,
  ZERO_MONEY,
  type Money,
} from '@rotaloom/core/rules/money';
import { createSnapshot, type Pricing } from '@rotaloom/core/rules/payTerms';
import { getPaidMinutes, priceWork } from '@rotaloom/core/rules/pricing';
import {
  estimateOvertime,
  getAssignmentTerms,
} from '@rotaloom/core/rules/shiftCost';
import { listSwapPartyIds } from '@rotaloom/core/rules/swaps';
import {
  describeReasons,
  describeWarnings,
} from '@rotaloom/core/text/eligibilityText';
import type { OrganisationContext } from '../../platform/actions/context';
import { loadWeekBookings, type WeekBooking } from '../booking/weekBookings';
import {
  loadEligibilityFacts,
  type EligibilityFacts,
} from '../eligibility/facts';
import { loadPricing } from '../pricing/loadPricing';
import { listSwapShifts, type SwapWithShifts } from './swapRows';
import { evaluateTransfers, listTransfers, type Transfer } from './transfers';

function simulateTransfers(
  pricing: Pricing,
  bookings: readonly WeekBooking[],
  transfers: readonly Transfer[],
): WeekBooking[] {
  return bookings.map((booking) => {
    const transfer = transfers.find(
      ({ assignmentId }) => assignmentId === booking.id,
    );
    return transfer
      ? {
          ...booking,
          ...createSnapshot(pricing, booking),
          memberId: transfer.recipientId,
        }
      : booking;
  });
}

function sumPay(pricing: Pricing, bookings: readonly WeekBooking[]): Money {
  return sumMoney(
    bookings.map((booking) => {
      const terms = getAssignmentTerms(pricing, booking, booking);
      return terms ? priceWork(terms, booking).total : ZERO_MONEY;
    }),
  );
}

function sumWeekHours(
  bookings: readonly WeekBooking[],
  memberId: string,
  weekStart: string,
): number {
  const minutes = sumBy(
    bookings.filter(
      (booking) =>
        booking.memberId === memberId && booking.weekStart === weekStart,
    ),
    getPaidMinutes,
  );
  return minutes / 60;
}

function calculateImpact(
  swap: SwapWithShifts,
  bookingsBefore: readonly WeekBooking[],
  pricing: Pricing,
  facts: EligibilityFacts,
): SwapImpact {
  const transfers = listTransfers(swap);
  const bookingsAfter = simulateTransfers(pricing, bookingsBefore, transfers);
  const evaluations = evaluateTransfers(facts, transfers);

  function calculatePartyImpact(memberId: string): PartyImpact {
    const { weekStart } =
      transfers.find(({ recipientId }) => recipientId === memberId)?.shift ??
      swap.shift;
    const evaluation = evaluations.find(({ member }) => member.id === memberId);
    return {
      memberId,
      displayName: getRequired(facts.members, memberId).displayName,
      hoursBefore: sumWeekHours(bookingsBefore, memberId, weekStart),
      hoursAfter: sumWeekHours(bookingsAfter, memberId, weekStart),
      reasons: evaluation ? describeReasons(evaluation) : [],
      warnings: evaluation ? describeWarnings(evaluation) : [],
    };
  }

  return {
    costChange: subtractMoney(
      sumPay(pricing, bookingsAfter),
      sumPay(pricing, bookingsBefore),
    ),
    overtimeChange: subtractMoney(
      estimateOvertime(pricing, bookingsAfter, () => true),
      estimateOvertime(pricing, bookingsBefore, () => true),
    ),
    parties: listSwapPartyIds(swap).map(calculatePartyImpact),
  };
}

/** By swap id, what approving each swap alone would do to cost, overtime and hours. `swaps` must not be empty. */
export async function loadSwapImpacts(
  context: OrganisationContext,
  swaps: readonly SwapWithShifts[],
): Promise<Map<string, SwapImpact>> {
  const memberIds = removeDuplicates(swaps.flatMap(listSwapPartyIds));
  const shifts = swaps.flatMap(listSwapShifts);
  const [bookings, facts] = await Promise.all([
    loadWeekBookings(
      context,
      memberIds,
      shifts.map((shift) => shift.weekStart),
    ),
    loadEligibilityFacts(context, { memberIds, shifts }),
  ]);
  const pricing = await loadPricing(context, bookings);
  const bookingsByMemberId = groupByKey(
    bookings,
    (booking) => booking.memberId,
  );

  return new Map(
    swaps.map((swap) => {
      const partyBookings = listSwapPartyIds(swap).flatMap(
        (memberId) => bookingsByMemberId.get(memberId) ?? [],
      );
      return [swap.id, calculateImpact(swap, partyBookings, pricing, facts)];
    }),
  );
}
