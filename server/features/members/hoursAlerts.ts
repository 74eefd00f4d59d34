import { getRequired } from '@rotaloom/core/collections';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { selectActiveAssignments } from '../booking/assignmentRows';
import { loadShiftSummaries } from '../booking/shiftSummaries';
import { notifyManagersOfRisks } from '../compliance/riskAlerts';
import { evaluatePair, loadEligibilityFacts } from '../eligibility/facts';

/** A lower weekly cap cancels nothing, so managers are notified of the assignments in weeks that exceed it. */
export async function alertExceededCaps(
  context: OrganisationContext,
  memberIds: readonly string[],
): Promise<void> {
  if (memberIds.length === 0) return;
  const assignments = await selectActiveAssignments(context)
    .where(matchAnyId('memberId', memberIds))
    .where('start', '>', context.now)
    .orderBy('start')
    .execute();
  const shiftsById = await loadShiftSummaries(
    context,
    assignments.map(({ shiftId }) => shiftId),
  );
  const facts = await loadEligibilityFacts(context, {
    memberIds,
    shifts: [...shiftsById.values()],
  });
  const risks = assignments
    .map((assignment) => evaluatePair(facts, assignment))
    .filter(({ eligibility }) => eligibility.reasons.includes('hours'))
    .map(({ member, shift }) => ({
      ...getRequired(shiftsById, shift.id),
      memberId: member.id,
      memberName: member.displayName,
    }));
  await notifyManagersOfRisks(
    context,
    'hours_exceeded',
    risks,
    () => 'but is now over their weekly hours limit',
  );
}
