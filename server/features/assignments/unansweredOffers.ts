import type { MemberOffers } from '@rotaloom/core/contract/assignments';
import type { Page } from '@rotaloom/core/contract/pagination';
import { sql } from 'kysely';
import { selectVisiblePhone } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import { getManagedRota } from '../booking/rotaSummaries';

export async function listUnansweredOffers(
  context: MemberContext,
  rotaId: string,
  cursor: string | undefined,
): Promise<Page<MemberOffers>> {
  const { db, orgId, now } = context;
  await getManagedRota(context, rotaId);
  const unanswered = sql<Pick<MemberOffers, 'memberId' | 'offers'>>`(
    select member_id, json_agg(json_build_object('id', assignments.id, 'date', date) order by shifts.start) as offers
    from shifts
    join assignments on assignments.org_id = ${orgId} and shift_id = shifts.id
    where shifts.org_id = ${orgId} and rota_id = ${rotaId} and shifts."end" > ${now} and status = 'offered'
    group by member_id
  )`;
  const isSignedIn = sql<boolean>`exists (select from sessions where user_id = members.user_id)`;
  const query = db
    .selectFrom('members')
    .innerJoin(unanswered.as('unanswered'), 'unanswered.memberId', 'members.id')
    .select([
      'memberId',
      'displayName',
      'offers',
      selectVisiblePhone(context).as('phone'),
      isSignedIn.as('isSignedIn'),
    ])
    .where('members.orgId', '=', orgId);
  return fetchPage(db, query, {
    cursor,
    sortKeys: [
      [sql`${isSignedIn}::integer`, 'bigint'],
      ['displayName', 'text'],
      ['members.id', 'uuid'],
    ],
  });
}
