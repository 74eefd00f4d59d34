import { describeInterval } from '@rotaloom/core/text/messageFormat';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { ConflictError, NotFoundError } from '../../platform/errors';
import { selectActiveAssignments } from '../booking/assignmentRows';
import { lockAssignments } from '../booking/locks';
import { lockRotas } from '../booking/rotaSummaries';
import { selectShiftSummaries } from '../booking/shiftSummaries';
import { refreshExistingCapFlags } from '../compliance/weeklyCaps';

/** Deletes shifts, and their drafts, that no worker has seen. */
export async function removeDraftShifts(
  context: OrganisationContext,
  rotaId: string,
  shiftIds: readonly string[],
): Promise<void> {
  await lockRotas(context, [rotaId]);
  const shifts = await selectShiftSummaries(context)
    .where('shifts.rotaId', '=', rotaId)
    .where(matchAnyId('shifts.id', shiftIds))
    .execute();
  if (shifts.length < shiftIds.length) throw new NotFoundError('shift');
  if (shifts.some((shift) => shift.rotaStatus === 'published')) {
    throw new ConflictError(
      'rota_published',
      'This rota is published, so its shifts can be cancelled but not removed.',
    );
  }

  const drafts = await lockAssignments(
    context,
    selectActiveAssignments(context).where(matchAnyId('shiftId', shiftIds)),
    { shiftIds },
  );
  await context.db
    .deleteFrom('shifts')
    .where('orgId', '=', context.orgId)
    .where(matchAnyId('id', shiftIds))
    .execute();
  await refreshExistingCapFlags(
    context,
    drafts.map((draft) => draft.memberId),
  );
  for (const shift of shifts) {
    const { id: shiftId, locationId, jobId, timeZone } = shift;
    context.recordAudit({
      action: 'shift.removed',
      shiftId,
      locationId,
      jobId,
      details: { time: describeInterval(shift, timeZone) },
    });
  }
}
