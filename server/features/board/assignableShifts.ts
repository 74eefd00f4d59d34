import { removeDuplicates } from '@rotaloom/core/collections';
import { isAssigned } from '@rotaloom/core/rules/eligibilityFacts';
import type { Evaluation } from '@rotaloom/core/text/eligibilityText';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import type { ShiftSummary } from '../booking/shiftSummaries';
import {
  evaluatePair,
  loadEligibilityFacts,
  type EligibilityFacts,
} from '../eligibility/facts';

/** Eligibility is evaluated in memory, so the board considers only this many of the earliest. */
export const MAX_BOARD_SIZE = 2000;

export function isAssignable(evaluation: Evaluation): boolean {
  return (
    evaluation.eligibility.eligible &&
    !isAssigned(evaluation.member, evaluation.shift.id)
  );
}

export async function listAssignableShiftIds(
  context: MemberContext,
  shifts: readonly ShiftSummary[],
): Promise<string[]> {
  const memberId = context.actor.id;
  const facts = await loadEligibilityFacts(context, {
    memberIds: [memberId],
    shifts,
  });
  return shifts
    .map((shift) => shift.id)
    .filter((shiftId) =>
      isAssignable(evaluatePair(facts, { memberId, shiftId })),
    );
}

/** The facts of every member at the locations of `shifts`, except the actor. */
export async function loadAudienceFacts(
  context: OrganisationContext,
  shifts: readonly ShiftSummary[],
): Promise<EligibilityFacts> {
  const locationIds = removeDuplicates(shifts.map((shift) => shift.locationId));
  const locationMembers = await context.db
    .selectFrom('memberLocations')
    .select('memberId')
    .where('orgId', '=', context.orgId)
    .where(matchAnyId('locationId', locationIds))
    .execute();
  return loadEligibilityFacts(context, {
    memberIds: locationMembers
      .map((row) => row.memberId)
      .filter((id) => id !== context.actor?.id),
    shifts,
  });
}
