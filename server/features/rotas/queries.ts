import { removeDuplicates } from '@rotaloom/core/collections';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { Rota, RotaDetail } from '@rotaloom/core/contract/rotas';
import {
  ACTIVE_ASSIGNMENT_STATUSES,
  isActiveAssignment,
} from '@rotaloom/core/rules/assignments';
import type { Money } from '@rotaloom/core/rules/money';
import type { PricingSnapshot } from '@rotaloom/core/rules/payTerms';
import { estimateOvertime, sumCostings } from '@rotaloom/core/rules/shiftCost';
import { addDays } from '@rotaloom/core/rules/time';
import { matchManagedLocation } from '../../platform/actions/authorisation';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { fetchPage } from '../../platform/database/pagination';
import type { RotaSummary } from '../booking/rotaSummaries';
import {
  selectShiftSummaries,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import {
  loadStaffing,
  toManagedShift,
  type Staffing,
} from '../shifts/managedShifts';
import { getManagedLocation } from '../shifts/queries';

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

/** The premium that falls on the rota's own shifts, counting its people's hours at every location. */
async function estimateRotaOvertime(
  { db, orgId }: OrganisationContext,
  { weekStart, locationId }: RotaSummary,
  shifts: readonly ShiftSummary[],
  { pricing, assignmentsByShiftId }: Staffing,
): Promise<Money> {
  const ownBookings = shifts.flatMap((shift) =>
    (assignmentsByShiftId.get(shift.id) ?? [])
      .filter(isActiveAssignment)
      .map((assignment) => ({ ...shift, ...assignment })),
  );
  const otherBookings = await db
    .selectFrom('assignments')
    .innerJoin('shifts', (join) =>
      join.on('shifts.orgId', '=', orgId).onRef('shifts.id', '=', 'shiftId'),
    )
    .select([
      'memberId',
      'status',
      'rateSnapshot',
      'unitSnapshot',
      'pricingSnapshot',
      'jobId',
      'locationId',
      'date',
      'shifts.weekStart',
      'shifts.start',
      'shifts.end',
      'shifts.breakMinutes',
    ])
    .where('assignments.orgId', '=', orgId)
    .where(
      matchAnyId(
        'memberId',
        removeDuplicates(ownBookings.map((booking) => booking.memberId)),
      ),
    )
    // Redundant beside weekStart, but start is the indexed column.
    .where('assignments.start', '>=', addDays(weekStart, -1))
    .where('assignments.start', '<', addDays(weekStart, 8))
    .where('assignments.weekStart', '=', weekStart)
    .where('status', 'in', ACTIVE_ASSIGNMENT_STATUSES)
    .where('locationId', '<>', locationId)
    .$narrowType<{ pricingSnapshot: PricingSnapshot | null }>()
    .execute();
  return estimateOvertime(
    pricing,
    [...ownBookings, ...otherBookings],
    (booking) => booking.locationId === locationId,
  );
}

export async function loadRotaDetail(
  context: OrganisationContext,
  rota: RotaSummary,
): Promise<RotaDetail> {
  const shifts = await selectShiftSummaries(context)
    .where('shifts.rotaId', '=', rota.id)
    .orderBy('shifts.start')
    .orderBy('shifts.id')
    .execute();
  const staffing = await loadStaffing(context, shifts);
  const managedShifts = shifts.map((shift) => toManagedShift(shift, staffing));
  return {
    ...rota,
    ...sumCostings(managedShifts),
    overtimeEstimate: await estimateRotaOvertime(
      context,
      rota,
      shifts,
      staffing,
    ),
    shifts: managedShifts,
  };
}
