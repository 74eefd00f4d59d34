import type { Page } from '@rotaloom/core/contract/pagination';
import type { Rota, RotaDetail } from '@rotaloom/core/contract/rotas';
import { estimateOvertime, sumCostings } from '@rotaloom/core/rules/shiftCost';
import {
  assertManagesLocations,
  matchManagedLocation,
} from '../../platform/actions/authorisation';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import { PREPARED } from '../../platform/database/preparedStatements';
import type { RotaSummary } from '../booking/rotaSummaries';
import { selectShiftSummaries } from '../booking/shiftSummaries';
import { loadStaffing, addStaffing } from '../shifts/managedShifts';
import { loadOvertimeBookings } from './overtime';

export async function listRotas(
  context: MemberContext,
  {
    locationId,
    weekStart,
    cursor,
  }: { locationId?: string; weekStart?: string; cursor?: string },
): Promise<Page<Rota>> {
  let query = context.db
    .selectFrom('rotas')
    .selectAll()
    .where('orgId', '=', context.orgId)
    .where(matchManagedLocation(context, 'locationId'));
  if (locationId) {
    await assertManagesLocations(context, [locationId]);
    query = query.where('locationId', '=', locationId);
  }
  if (weekStart) query = query.where('weekStart', '=', weekStart);
  return fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['weekStart', 'date'],
      ['locationId', 'uuid'],
    ],
    direction: 'desc',
  });
}

export async function loadRotaDetail(
  context: OrganisationContext,
  rota: RotaSummary,
): Promise<RotaDetail> {
  const summaries = await selectShiftSummaries(context)
    .where('shifts.rotaId', '=', rota.id)
    .orderBy('shifts.start')
    .orderBy('shifts.id')
    .modifyEnd(PREPARED)
    .execute();
  const staffing = await loadStaffing(context, summaries);
  const { pricing, memberIds } = staffing;
  const overtimeBookings = await loadOvertimeBookings(
    context,
    memberIds,
    rota.weekStart,
  );
  const shifts = summaries.map((shift) => addStaffing(shift, staffing));
  return {
    ...rota,
    ...sumCostings(shifts),
    overtimeEstimate: estimateOvertime(
      pricing,
      overtimeBookings,
      (booking) => booking.locationId === rota.locationId,
    ),
    shifts,
  };
}
