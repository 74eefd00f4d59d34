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
import type { PlainDate } from '@rotaloom/core/rules/time';
import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { selectActiveAssignments } from '../booking/assignmentRows';
import type { ShiftSummary } from '../booking/shiftSummaries';
import { matchMemberWeeks } from '../eligibility/workload';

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

/** The members' active assignments of one week, at every location. */
export function loadWeekBookings(
  context: QueryContext,
  memberIds: readonly string[],
  weekStart: PlainDate,
): Promise<PricedBooking[]> {
  return selectActiveAssignments(context)
    .innerJoin('shifts', (join) =>
      join
        .on('shifts.orgId', '=', context.orgId)
        .onRef('shifts.id', '=', 'shiftId'),
    )
    .select(['jobId', 'locationId', 'date'])
    .where(matchAnyId('memberId', memberIds))
    .where(matchMemberWeeks(weekStart, weekStart))
    .execute();
}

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
