import type {
  ExpiredOfferQuery,
  ExpiredOfferShift,
} from '@rotaloom/core/contract/cover';
import type { Page } from '@rotaloom/core/contract/pagination';
import { addDays } from '@rotaloom/core/rules/time';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import { selectShiftSummaries } from '../booking/shiftSummaries';
import { buildLocationFilter } from '../timesheets/queries';
import { matchExpiredOffer } from '../timesheets/rows';

/** Only an accepted assignment has a timesheet, so any work on these shifts would go unpaid. */
export async function listExpiredOfferShifts(
  context: MemberContext,
  { weekStart, locationId, cursor }: ExpiredOfferQuery,
): Promise<Page<ExpiredOfferShift>> {
  const { db, orgId } = context;
  const week = { from: weekStart, to: addDays(weekStart, 6) };
  const offers = sql`assignments where org_id = ${orgId} and shift_id = shifts.id and status = 'offered'`;
  const query = selectShiftSummaries(context)
    .select(
      sql<string[]>`array(
        select display_name from members where org_id = ${orgId} and id in (select member_id from ${offers}) order by display_name
      )`.as('displayNames'),
    )
    .select(sql<string[]>`array(select id from ${offers})`.as('assignmentIds'))
    .where(await buildLocationFilter(context, locationId, 'rotas.locationId'))
    .where('rotas.weekStart', '=', weekStart)
    .where(matchExpiredOffer(context, week));
  return fetchPage(db, query, {
    cursor,
    sortKeys: [
      ['shifts.start', 'timestamptz'],
      ['shifts.id', 'uuid'],
    ],
  });
}
