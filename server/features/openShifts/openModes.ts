import type { OpenResult } from '@rotaloom/core/contract/openShifts';
import type { OpenMode } from '@rotaloom/core/contract/shiftRecords';
import type { MemberContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import type { RotaStatus } from '../../platform/database/schema.generated';
import { ConflictError } from '../../platform/errors';
import { createShiftFullError } from '../booking/errors';
import { lockMembersAndShifts } from '../booking/locks';
import { getManagedRota } from '../booking/rotaSummaries';
import { getManagedShiftSummary } from '../booking/shiftSummaries';
import { announceOpenShifts } from './announcements';
import { rejectStaleClaims } from './closeClaims';
import { assertShiftUpcoming, matchFillableShift } from './vacancies';

function assertPublished(rotaStatus: RotaStatus): void {
  if (rotaStatus !== 'published')
    throw new ConflictError(
      'rota_not_published',
      'Publish the rota before posting its shifts to the board.',
    );
}

/** Opening applies to those of `candidateIds` that have a vacancy, and closing to those that are open. */
async function setOpenMode(
  context: MemberContext,
  locationId: string,
  candidateIds: readonly string[],
  open: OpenMode,
): Promise<OpenResult> {
  const { db, orgId, now } = context;
  await lockMembersAndShifts(context, { shiftIds: candidateIds });
  const shifts = await db
    .selectFrom('shifts')
    .select(['id', 'open'])
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', candidateIds))
    .where((eb) =>
      open === 'no' ? eb('open', '<>', 'no') : matchFillableShift(now),
    )
    .execute();
  const changedIds = shifts
    .filter((shift) => shift.open !== open)
    .map((shift) => shift.id);
  await db
    .updateTable('shifts')
    .set((eb) => ({ open, version: eb('version', '+', 1) }))
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', changedIds))
    .execute();

  for (const shiftId of changedIds)
    context.recordAudit({
      action: open === 'no' ? 'shift.closed' : `shift.opened_${open}`,
      shiftId,
      locationId,
    });
  context.announceChange({ locationIds: [locationId] });
  await rejectStaleClaims(context, changedIds);
  return {
    shiftCount: shifts.length,
    notifiedCount: await announceOpenShifts(
      context,
      shifts.map((shift) => shift.id),
    ),
  };
}

export async function setShiftOpenMode(
  context: MemberContext,
  shiftId: string,
  open: OpenMode,
): Promise<OpenResult> {
  const shift = await getManagedShiftSummary(context, shiftId);
  assertPublished(shift.rotaStatus);
  assertShiftUpcoming(shift, context.now);
  const result = await setOpenMode(context, shift.locationId, [shiftId], open);
  if (open !== 'no' && result.shiftCount === 0) throw createShiftFullError();
  return result;
}

export async function setRotaOpenMode(
  context: MemberContext,
  rotaId: string,
  open: OpenMode,
): Promise<OpenResult> {
  const { db, orgId } = context;
  const rota = await getManagedRota(context, rotaId);
  assertPublished(rota.status);
  const shifts = await db
    .selectFrom('shifts')
    .select('id')
    .where('orgId', '=', orgId)
    .where('rotaId', '=', rotaId)
    .execute();
  return setOpenMode(
    context,
    rota.locationId,
    shifts.map((shift) => shift.id),
    open,
  );
}
