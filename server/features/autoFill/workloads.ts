import { sumBy } from '@rotaloom/core/collections';
import {
  subtractMoney,
  sumMoney,
  type Money,
} from '@rotaloom/core/rules/money';
import {
  allocateOvertime,
  type MemberWork,
} from '@rotaloom/core/rules/overtime';
import type { Pricing, ShiftScope } from '@rotaloom/core/rules/payTerms';
import { getPaidMinutes, type WorkPeriod } from '@rotaloom/core/rules/pricing';
import {
  estimateOvertime,
  priceShift,
  type PricedAssignment,
} from '@rotaloom/core/rules/shiftCost';
import type { ShiftSummary } from '../booking/shiftSummaries';

export type PricedBooking = ShiftScope & MemberWork & PricedAssignment;

export interface WorkloadRow {
  memberId: string;
  proposalCount: number;
  existingMinutes: number;
  proposedMinutes: number;
  overtimeMinutes: number;
  cost: Money;
  overtimeCost: Money;
}

const DRAFT_ASSIGNMENT: PricedAssignment = {
  status: 'draft',
  rateSnapshot: null,
  unitSnapshot: null,
  pricingSnapshot: null,
};

function sumMinutes(periods: readonly WorkPeriod[]): number {
  return sumBy(periods, getPaidMinutes);
}

function sumOvertimeMinutes(bookings: readonly PricedBooking[]): number {
  return sumBy(allocateOvertime(bookings).values(), (minutes) => minutes);
}

/** Overtime is a difference, because an early proposal can push a later booking past the threshold. */
export function calculateWorkload(
  pricing: Pricing,
  memberId: string,
  existingBookings: readonly PricedBooking[],
  proposedShifts: readonly ShiftSummary[],
): WorkloadRow {
  const allBookings = [
    ...existingBookings,
    ...proposedShifts.map((shift) => ({
      ...shift,
      ...DRAFT_ASSIGNMENT,
      memberId,
    })),
  ];
  const estimatePremium = (bookings: readonly PricedBooking[]): Money =>
    estimateOvertime(pricing, bookings, () => true);
  return {
    memberId,
    proposalCount: proposedShifts.length,
    existingMinutes: sumMinutes(existingBookings),
    proposedMinutes: sumMinutes(proposedShifts),
    overtimeMinutes:
      sumOvertimeMinutes(allBookings) - sumOvertimeMinutes(existingBookings),
    cost: sumMoney(
      proposedShifts.map(
        (shift) => priceShift(pricing, { ...shift, headcount: 1 }, []).cost,
      ),
    ),
    overtimeCost: subtractMoney(
      estimatePremium(allBookings),
      estimatePremium(existingBookings),
    ),
  };
}
