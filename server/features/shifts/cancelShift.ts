import { hasWorkStarted } from '@rotaloom/core/rules/assignments';
import { sql } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { selectActiveAssignments } from '../booking/assignmentRows';
import { createShiftStartedError } from '../booking/errors';
import { lockAssignments } from '../booking/locks';
import { releaseAssignments } from '../booking/releaseAssignments';
import { getShiftSummary } from '../booking/shiftSummaries';
import { refreshBoard } from './board';

export async function cancelShift(
  context: OrganisationContext,
  shiftId: string,
  reason?: string | null,
): Promise<void> {
  const { db, orgId, now } = context;
  const assignments = await lockAssignments(
    context,
    selectActiveAssignments(context).where('shiftId', '=', shiftId),
    { shiftIds: [shiftId] },
  );
  const { cancelled, locationId, rotaStatus, open } = await getShiftSummary(
    context,
    shiftId,
  );
  if (cancelled) return;
  if (assignments.some((assignment) => hasWorkStarted(assignment, now))) {
    throw createShiftStartedError(
      'Mark anyone who did not come as a no-show first.',
    );
  }

  await db
    .updateTable('shifts')
    .set({ cancelled: true, version: sql`version + 1` })
    .where('orgId', '=', orgId)
    .where('id', '=', shiftId)
    .execute();
  context.recordAudit({
    action: 'shift.cancelled',
    shiftId,
    locationId,
    reason,
  });
  if (rotaStatus === 'published' && open !== 'no')
    context.announceChange({ locationIds: [locationId] });
  await releaseAssignments(context, assignments, { reason });
  await refreshBoard(context, [shiftId]);
}
