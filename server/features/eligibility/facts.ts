import {
  getRequired,
  indexById,
  removeDuplicates,
} from '@rotaloom/core/collections';
import {
  evaluateEligibility,
  type EligibilityOptions,
} from '@rotaloom/core/rules/eligibility';
import {
  createShiftFacts,
  type MemberFacts,
  type ScheduledShift,
  type ShiftFacts,
} from '@rotaloom/core/rules/eligibilityFacts';
import type { PlainDate } from '@rotaloom/core/rules/time';
import type { Evaluation } from '@rotaloom/core/text/eligibilityText';
import type { QueryContext } from '../../platform/actions/context';
import { loadMemberFacts } from './memberFacts';
import { loadRequirements } from './requirements';

export interface EligibilityFacts {
  members: Map<string, MemberFacts>;
  shifts: Map<string, ShiftFacts>;
}

interface FactsQuery {
  memberIds: readonly string[];
  shifts: readonly ScheduledShift[];
  /** The week of all of `shifts`. Without it no history is read, and `average` is never a warning. */
  averagingWeekStart?: PlainDate;
}

/** All that `evaluateEligibility` needs for any pair of these members and shifts, in at most three statements. */
export async function loadEligibilityFacts(
  context: QueryContext,
  { memberIds, shifts, averagingWeekStart }: FactsQuery,
): Promise<EligibilityFacts> {
  if (shifts.length === 0) return { members: new Map(), shifts: new Map() };
  const getRequirements = await loadRequirements(context, shifts);
  const shiftFacts = shifts.map((shift) =>
    createShiftFacts(shift, getRequirements(shift)),
  );
  const memberFacts = await loadMemberFacts(
    context,
    removeDuplicates(memberIds),
    shiftFacts,
    averagingWeekStart,
  );
  return { members: indexById(memberFacts), shifts: indexById(shiftFacts) };
}

export function evaluatePair(
  facts: EligibilityFacts,
  { memberId, shiftId }: { memberId: string; shiftId: string },
  options?: EligibilityOptions,
): Evaluation {
  const member = getRequired(facts.members, memberId);
  const shift = getRequired(facts.shifts, shiftId);
  return {
    member,
    shift,
    eligibility: evaluateEligibility(member, shift, options),
  };
}
