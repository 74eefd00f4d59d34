import type { Page } from '@rotaloom/core/contract/pagination';
import type { Rota, RotaDetail } from '@rotaloom/core/contract/rotas';
import { estimateOvertime, sumCostings } from '@rotaloom/core/rules/shiftCost';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { sql } from 'kysely';
import {
  assertManagesLocations,
  matchManagedLocation,
} from '../../platform/actions/authorisation';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import { prepareOrganisationQuery } from '../../platform/actions/organisationQuery';
import { formatInstant, selectJsonArray } from '../../platform/database/json';
import { fetchPage } from '../../platform/database/pagination';
import {
  getOnlyRow,
  type Placeholders,
} from '../../platform/database/preparedQuery';
import type { RotaSummary } from '../booking/rotaSummaries';
import { addStaffing, toStaffing } from '../shifts/managedShifts';
import { selectIds, selectStaffing } from '../shifts/staffingQuery';
import { selectOvertimeBookings } from './overtime';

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

const fetchWeek = prepareOrganisationQuery(
  (
    scope,
    {
      rotaId,
      weekStart,
    }: Placeholders<{ rotaId: string; weekStart: PlainDate }>,
  ) =>
    selectStaffing(scope, sql`rota_id = ${rotaId}`).select((eb) => [
      selectJsonArray(
        eb
          .selectFrom('scopedShifts')
          .select([
            'id',
            'orgId',
            'rotaId',
            'locationId',
            'jobId',
            sql<string>`(select name from jobs where org_id = ${scope.orgId} and id = job_id)`.as(
              'jobName',
            ),
            'date',
            formatInstant('start').as('start'),
            formatInstant('end').as('end'),
            'breakMinutes',
            'headcount',
            'notes',
            'open',
            'cancelled',
            'version',
          ])
          .orderBy('scopedShifts.start')
          .orderBy('id'),
      ).as('shifts'),
      selectOvertimeBookings(
        scope,
        selectIds('scopedAssignments', 'memberId'),
        weekStart,
      ).as('overtimeBookings'),
    ]),
);

export async function loadRotaDetail(
  context: OrganisationContext,
  rota: RotaSummary,
): Promise<RotaDetail> {
  const week = getOnlyRow(
    await fetchWeek(context, { rotaId: rota.id, weekStart: rota.weekStart }),
  );
  const staffing = toStaffing(context, week);
  const shifts = week.shifts.map((shift) => addStaffing(shift, staffing));
  return {
    ...rota,
    ...sumCostings(shifts),
    overtimeEstimate: estimateOvertime(
      staffing.pricing,
      week.overtimeBookings,
      (booking) => booking.locationId === rota.locationId,
    ),
    shifts,
  };
}
