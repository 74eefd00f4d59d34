import type { Page } from '@rotaloom/core/contract/pagination';
import type { Rota, RotaDetail } from '@rotaloom/core/contract/rotas';
import type { ManagedShift } from '@rotaloom/core/contract/shiftRecords';
import type { Pricing } from '@rotaloom/core/rules/payTerms';
import { estimateOvertime, sumCostings } from '@rotaloom/core/rules/shiftCost';
import { matchManagedLocation } from '../../platform/actions/authorisation';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import type { RotaSummary } from '../booking/rotaSummaries';
import { selectShiftSummaries } from '../booking/shiftSummaries';
import { loadStaffing, addStaffing } from '../shifts/managedShifts';
import { getManagedLocation } from '../shifts/queries';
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
    await getManagedLocation(context, locationId);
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

async function loadRotaShifts(
  context: OrganisationContext,
  rotaId: string,
): Promise<{ shifts: ManagedShift[]; pricing: Pricing }> {
  const shifts = await selectShiftSummaries(context)
    .where('shifts.rotaId', '=', rotaId)
    .orderBy('shifts.start')
    .orderBy('shifts.id')
    .execute();
  const staffing = await loadStaffing(context, shifts);
  return {
    shifts: shifts.map((shift) => addStaffing(shift, staffing)),
    pricing: staffing.pricing,
  };
}

export async function loadRotaDetail(
  context: OrganisationContext,
  rota: RotaSummary,
): Promise<RotaDetail> {
  const [{ shifts, pricing }, overtimeBookings] = await Promise.all([
    loadRotaShifts(context, rota.id),
    loadOvertimeBookings(context, rota),
  ]);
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
