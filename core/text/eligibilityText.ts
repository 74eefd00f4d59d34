import type {
  Eligibility,
  EligibilityWarning,
  IneligibilityReason,
} from '../rules/eligibility';
import type {
  Booking,
  MemberFacts,
  ShiftFacts,
} from '../rules/eligibilityFacts';
import { getLocalClockTime, toInstant } from '../rules/time';
import { getGapMinutes } from '../rules/workingTime';
import { describeDate } from './messageFormat';

export interface Evaluation {
  member: MemberFacts;
  shift: ShiftFacts;
  eligibility: Eligibility;
}

function describeHours(minutes: number): string {
  return `${Number((minutes / 60).toFixed(2))} h`;
}

function describeBooking(
  { startMs, endMs, locationName }: Booking,
  timeZone: string,
): string {
  const times = [startMs, endMs].map((epochMs) =>
    getLocalClockTime(toInstant(epochMs), timeZone),
  );
  return `${times.join('–')} at ${locationName}`;
}

function describeMissingTypes({ member, eligibility }: Evaluation): string {
  return eligibility.missingTypes
    .map(({ id, name }) => {
      const coveredUntil = member.coveredUntilByTypeId.get(id);
      return coveredUntil
        ? `${name} only valid until ${describeDate(coveredUntil)}`
        : `No approved ${name}`;
    })
    .join('. ');
}

function describeReason(
  reason: IneligibilityReason,
  evaluation: Evaluation,
): string {
  const { member, shift, eligibility } = evaluation;
  switch (reason) {
    case 'inactive':
      return 'Not an active member';
    case 'job':
      return 'Not qualified for this job';
    case 'location':
      return `Not based at ${shift.locationName}`;
    case 'overlap':
      return eligibility.overlappingBooking
        ? `Booked ${describeBooking(eligibility.overlappingBooking, shift.timeZone)}`
        : 'Already booked';
    case 'compliance':
      return describeMissingTypes(evaluation);
    case 'barred':
      return `Cannot be booked at ${shift.locationName}`;
    case 'time_off':
      return 'On time off';
    case 'hours':
      return `Would go over the limit of ${describeHours(member.maxWeeklyMinutes)} a week`;
  }
}

function describeRest(booking: Booking, shift: ShiftFacts): string {
  const gapMinutes = getGapMinutes(booking, shift);
  const amount = gapMinutes === 0 ? 'No' : `Only ${describeHours(gapMinutes)}`;
  return `${amount} rest ${booking.startMs < shift.startMs ? 'before' : 'after'} this shift`;
}

function describeWarning(
  warning: EligibilityWarning,
  { shift, eligibility }: Evaluation,
): string {
  const { overlappingBooking, shortRestBooking } = eligibility;
  switch (warning) {
    case 'overlap':
      return overlappingBooking?.isAccepted === false
        ? `Also down for ${describeBooking(overlappingBooking, shift.timeZone)}`
        : 'Also down for another shift';
    case 'unavailable':
      return 'Usually unavailable at this time';
    case 'rest':
      return shortRestBooking
        ? describeRest(shortRestBooking, shift)
        : 'Too little rest';
    case 'average':
      return 'Would average over 48 h a week';
  }
}

/** One phrase for each reason. They suit a manager and the member alike, but never a colleague. */
export function describeReasons(evaluation: Evaluation): string[] {
  return evaluation.eligibility.reasons.map((reason) =>
    describeReason(reason, evaluation),
  );
}

export function describeWarnings(evaluation: Evaluation): string[] {
  return evaluation.eligibility.warnings.map((warning) =>
    describeWarning(warning, evaluation),
  );
}
