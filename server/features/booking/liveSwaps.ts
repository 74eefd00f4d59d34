import { getRequired } from '@rotaloom/core/collections';
import { LIVE_SWAP_STATUSES } from '@rotaloom/core/rules/swaps';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { describeShift, loadShiftSummaries } from './shiftSummaries';

/** Cancels the undecided swaps that give or return these assignments, and notifies both parties. */
export async function cancelLiveSwaps(
  context: OrganisationContext,
  assignmentIds: readonly string[],
): Promise<void> {
  if (assignmentIds.length === 0) return;
  const { db, orgId, now, actor } = context;
  const swaps = await db
    .updateTable('swaps')
    .from('assignments')
    .set({ status: 'cancelled' })
    .where('swaps.orgId', '=', orgId)
    .where('assignments.orgId', '=', orgId)
    .whereRef('assignments.id', '=', 'swaps.assignmentId')
    .where('swaps.status', 'in', LIVE_SWAP_STATUSES)
    // From the shift's start a swap is expired, whatever its stored status.
    .where('swaps.expiresAt', '>', now)
    .where((eb) =>
      eb.or([
        matchAnyId('swaps.assignmentId', assignmentIds),
        matchAnyId('swaps.returnAssignmentId', assignmentIds),
      ]),
    )
    .returning([
      'swaps.id',
      'swaps.fromMemberId',
      'swaps.toMemberId',
      'assignments.shiftId',
    ])
    .execute();
  const shiftsById = await loadShiftSummaries(
    context,
    swaps.map((swap) => swap.shiftId),
  );

  for (const { id, fromMemberId, toMemberId, shiftId } of swaps) {
    const shift = getRequired(shiftsById, shiftId);
    const { locationId } = shift;
    context.recordAudit({
      action: 'assignment.swap_cancelled',
      memberId: fromMemberId,
      otherMemberId: toMemberId,
      shiftId,
      locationId,
    });
    context.announceChange({ locationIds: [locationId] });
    for (const memberId of [fromMemberId, toMemberId]) {
      if (memberId === null || memberId === actor?.id) continue;
      context.notifyMember({
        memberId,
        kind: 'swap_updated',
        refId: id,
        text: `The swap of ${describeShift(shift)} was cancelled because the booking changed.`,
      });
    }
  }
}
