import type { RotaDetail } from '@rotaloom/core/contract/rotas';
import { estimateOvertime, sumCostings } from '@rotaloom/core/rules/shiftCost';
import { sql } from 'kysely';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { prepareOrganisationQuery } from '../../platform/actions/organisationQuery';
import { formatInstant, selectJsonArray } from '../../platform/database/json';
import type { Placeholders } from '../../platform/database/preparedQuery';
import { NotFoundError } from '../../platform/errors';
import { selectRotaSummaries } from '../booking/rotaSummaries';
import { addStaffing, toStaffing } from '../shifts/managedShifts';
import { selectIds, selectStaffing } from '../shifts/staffingQuery';
import { selectOvertimeBookings } from './overtime';

const fetchRota = prepareOrganisationQuery(
  (scope, { rotaId }: Placeholders<{ rotaId: string }>) => {
    const week = selectStaffing(scope, sql`rota_id = ${rotaId}`).select(
      (eb) => [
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
          sql.ref('rotas.weekStart'),
        ).as('overtimeBookings'),
      ],
    );
    return selectRotaSummaries(scope)
      .crossJoinLateral(week.as('week'))
      .selectAll('week')
      .where('rotas.id', '=', rotaId);
  },
);

/** The week grid, read in one statement so that its figures agree with each other. */
export async function getRotaDetail(
  context: MemberContext,
  rotaId: string,
): Promise<RotaDetail> {
  const [rota] = await fetchRota(context, { rotaId });
  if (!rota) throw new NotFoundError('rota');
  assertManagesLocation(context, rota.locationId);

  const staffing = toStaffing(context, rota);
  const shifts = rota.shifts.map((shift) => addStaffing(shift, staffing));
  const overtimeEstimate = estimateOvertime(
    staffing.pricing,
    rota.overtimeBookings,
    (booking) => booking.locationId === rota.locationId,
  );
  return { overtimeEstimate, ...rota, ...sumCostings(shifts), shifts };
}
