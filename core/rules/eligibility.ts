import type {
  Booking,
  MemberFacts,
  RequiredType,
  ShiftFacts,
} from './eligibilityFacts';
import type { PlainDate } from './time';
import { overlapsDates } from './timeOff';
import {
  getGapMinutes,
  hasWeeklyOverlap,
  sumCappedMinutes,
  sumPaidMinutes,
} from './workingTime';

export const INELIGIBILITY_REASONS = [
  'inactive',
  'job',
  'location',
  'overlap',
  'compliance',
  'barred',
  'time_off',
  'hours',
] as const;
export type IneligibilityReason = (typeof INELIGIBILITY_REASONS)[number];

/** `overlap` is with a draft or an offer, and `average` is the 48-hour average. */
export const ELIGIBILITY_WARNINGS = [
  'overlap',
  'unavailable',
  'rest',
  'average',
] as const;
export type EligibilityWarning = (typeof ELIGIBILITY_WARNINGS)[number];

export interface EligibilityOptions {
  /** Assignments that the member gives up in the same action, as in a trade. */
  ignoredAssignmentIds?: readonly string[];
  /** Types that a manager overrode. One that cannot be overridden is still required. */
  overrideTypeIds?: readonly string[];
}

export interface Eligibility {
  eligible: boolean;
  reasons: IneligibilityReason[];
  warnings: EligibilityWarning[];
  missingTypes: RequiredType[];
  /** An accepted one if there is any, otherwise a draft or an offer. */
  overlappingBooking: Booking | undefined;
  /** A booking that leaves less than the minimum rest. */
  shortRestBooking: Booking | undefined;
  /** The member's paid minutes in the shift's week, without this shift. */
  weekMinutes: number;
}

export function listMissingTypes(
  coveredUntilByTypeId: ReadonlyMap<string, PlainDate>,
  { requiredTypes, date }: Pick<ShiftFacts, 'requiredTypes' | 'date'>,
  overrideTypeIds: readonly string[] = [],
): RequiredType[] {
  return requiredTypes.filter((type) => {
    if (!type.cannotBeOverridden && overrideTypeIds.includes(type.id))
      return false;
    const coveredUntil = coveredUntilByTypeId.get(type.id);
    return coveredUntil === undefined || coveredUntil < date;
  });
}

function exceedsWeeklyCap(
  maxWeeklyMinutes: number,
  bookings: readonly Booking[],
  shift: ShiftFacts,
): boolean {
  const { weekIndex, paidMinutes, nextWeekMinutes } = shift;
  return (
    sumCappedMinutes(bookings, weekIndex) + paidMinutes > maxWeeklyMinutes ||
    (nextWeekMinutes > 0 &&
      sumCappedMinutes(bookings, weekIndex + 1) + nextWeekMinutes >
        maxWeeklyMinutes)
  );
}

/**
 * The one rule for who may work a shift. The member's own assignment to `shift` is
 * ignored, so it also checks an existing assignment again.
 */
export function evaluateEligibility(
  member: MemberFacts,
  shift: ShiftFacts,
  { ignoredAssignmentIds, overrideTypeIds }: EligibilityOptions = {},
): Eligibility {
  const bookings = member.bookings.filter(
    (booking) =>
      booking.shiftId !== shift.id &&
      !ignoredAssignmentIds?.includes(booking.assignmentId),
  );
  const overlaps = bookings.filter(
    (booking) => getGapMinutes(booking, shift) < 0,
  );
  const acceptedOverlap = overlaps.find((booking) => booking.isAccepted);
  const pendingOverlap = overlaps.find((booking) => !booking.isAccepted);
  const shortRestBooking = bookings.find((booking) => {
    const gapMinutes = getGapMinutes(booking, shift);
    return gapMinutes >= 0 && gapMinutes < shift.minRestMinutes;
  });
  const missingTypes = listMissingTypes(
    member.coveredUntilByTypeId,
    shift,
    overrideTypeIds,
  );
  const weekMinutes = sumPaidMinutes(bookings, shift.weekIndex);

  const reasons: IneligibilityReason[] = [];
  if (!member.isActive) reasons.push('inactive');
  if (!shift.jobLineageIds.some((jobId) => member.jobIds.has(jobId)))
    reasons.push('job');
  if (!member.locationIds.has(shift.locationId)) reasons.push('location');
  if (acceptedOverlap) reasons.push('overlap');
  if (missingTypes.length > 0) reasons.push('compliance');
  if (member.barredLocationIds.includes(shift.locationId))
    reasons.push('barred');
  if (member.timeOff.some((dates) => overlapsDates(dates, shift)))
    reasons.push('time_off');
  if (exceedsWeeklyCap(member.maxWeeklyMinutes, bookings, shift))
    reasons.push('hours');

  const warnings: EligibilityWarning[] = [];
  if (pendingOverlap) warnings.push('overlap');
  if (
    member.unavailable.some((range) =>
      hasWeeklyOverlap(range, shift.weeklyRange),
    )
  )
    warnings.push('unavailable');
  if (shortRestBooking) warnings.push('rest');
  if (weekMinutes + shift.paidMinutes > member.averageLimitMinutes)
    warnings.push('average');

  return {
    eligible: reasons.length === 0,
    reasons,
    warnings,
    missingTypes,
    overlappingBooking: acceptedOverlap ?? pendingOverlap,
    shortRestBooking,
    weekMinutes,
  };
}

/** A manager may override compliance only, and not a type that forbids it. */
export function canOverride({ reasons, missingTypes }: Eligibility): boolean {
  return (
    reasons.length === 1 &&
    reasons[0] === 'compliance' &&
    missingTypes.every((type) => !type.cannotBeOverridden)
  );
}
