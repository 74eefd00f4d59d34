import type { Page } from '@rotaloom/core/contract/pagination';
import type { Rota } from '@rotaloom/core/contract/rotas';
import {
  assertManagesLocations,
  matchManagedLocation,
} from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';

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
