import { multiplyMoney, subtractMoney, sumMoney, type Money } from './money';
import { allocateOvertime, priceOvertime, type MemberWork } from './overtime';
import {
  getChargeTariff,
  getCurrentTerms,
  getSnapshotTerms,
  type AssignmentSnapshot,
  type PayTerms,
  type Pricing,
  type ShiftScope,
} from './payTerms';
import { priceWork, type WorkPeriod } from './pricing';

/** `charge` and `margin` cover the work that has a charge rate, and are null if none has. */
export interface Costing {
  cost: Money;
  charge: Money | null;
  margin: Money | null;
}

export interface PricedAssignment extends AssignmentSnapshot {
  status: string;
}

/** The snapshot of an accepted assignment, or else the current terms of its shift. */
export function getAssignmentTerms(
  pricing: Pricing,
  shift: ShiftScope,
  assignment: PricedAssignment,
): PayTerms | null {
  return assignment.status === 'accepted'
    ? getSnapshotTerms(assignment)
    : getCurrentTerms(pricing, shift);
}

export function calculateCosting(
  terms: PayTerms,
  period: WorkPeriod,
  headcount = 1,
): Costing {
  const cost = multiplyMoney(priceWork(terms, period).total, headcount);
  const tariff = getChargeTariff(terms);
  if (!tariff) return { cost, charge: null, margin: null };
  const charge = multiplyMoney(priceWork(tariff, period).total, headcount);
  return { cost, charge, margin: subtractMoney(charge, cost) };
}

function sumOptionalMoney(amounts: readonly (Money | null)[]): Money | null {
  const presentAmounts = amounts.filter((amount) => amount !== null);
  return presentAmounts.length > 0 ? sumMoney(presentAmounts) : null;
}

export function sumCostings(costings: readonly Costing[]): Costing {
  return {
    cost: sumMoney(costings.map(({ cost }) => cost)),
    charge: sumOptionalMoney(costings.map(({ charge }) => charge)),
    margin: sumOptionalMoney(costings.map(({ margin }) => margin)),
  };
}

/** The accepted assignments of one shift that have the same snapshot. */
export interface SnapshotGroup extends AssignmentSnapshot {
  workerCount: number;
}

/**
 * Sums over the headcount: the snapshot for each accepted assignment and the current
 * terms for the remainder. A cancelled shift costs nothing.
 */
export function priceShift(
  pricing: Pricing,
  shift: ShiftScope & WorkPeriod & { headcount: number; cancelled?: boolean },
  snapshotGroups: readonly SnapshotGroup[],
): Costing {
  if (shift.cancelled) return sumCostings([]);
  const costings: Costing[] = [];
  let remainingCount = shift.headcount;
  for (const group of snapshotGroups) {
    const snapshotTerms = getSnapshotTerms(group);
    if (!snapshotTerms) continue;
    costings.push(calculateCosting(snapshotTerms, shift, group.workerCount));
    remainingCount -= group.workerCount;
  }
  const terms = remainingCount > 0 ? getCurrentTerms(pricing, shift) : null;
  if (terms) costings.push(calculateCosting(terms, shift, remainingCount));
  return sumCostings(costings);
}

/**
 * The overtime premium that falls on the bookings for which `isIncluded` is true.
 * `bookings` holds each worker's draft, offered and accepted assignments for the whole week, at every location.
 */
export function estimateOvertime<
  Booking extends ShiftScope & MemberWork & PricedAssignment,
>(
  pricing: Pricing,
  bookings: readonly Booking[],
  isIncluded: (booking: Booking) => boolean,
): Money {
  const premiums: Money[] = [];
  for (const [booking, minutes] of allocateOvertime(bookings)) {
    if (!isIncluded(booking)) continue;
    const terms = getAssignmentTerms(pricing, booking, booking);
    const line = terms && priceOvertime(terms, minutes);
    if (line) premiums.push(line.amount);
  }
  return sumMoney(premiums);
}
