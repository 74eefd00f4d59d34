import { PAGE_SIZE } from '@rotaloom/core/contract/pagination';
import type { Role } from '@rotaloom/core/rules/permissions';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import type { DB } from '../../platform/database/schema.generated';
import { matchSearchText } from '../../platform/database/search';
import { OTHER_LOCATION_TIER, type SortKey } from './candidateRanking';

export interface CandidateRow {
  id: string;
  displayName: string;
  role: Role;
  phone: string | null;
}

interface CandidateFilter {
  locationId: string;
  searchText: string | null | undefined;
  /** Left out of the list. */
  assigneeIds: string[];
}

type CandidateSelect = SelectQueryBuilder<DB, 'members', CandidateRow>;

export function selectCandidates(
  { db, orgId }: MemberContext,
  { locationId, searchText, assigneeIds }: CandidateFilter,
  locationOperator: 'in' | 'not in',
): CandidateSelect {
  const locationMemberIds = db
    .selectFrom('memberLocations')
    .select('memberId')
    .where('orgId', '=', orgId)
    .where('locationId', '=', locationId);
  return db
    .selectFrom('members')
    .select(['id', 'displayName', 'role', 'phone'])
    .where('orgId', '=', orgId)
    .where('status', '<>', 'removed')
    .where('id', locationOperator, locationMemberIds)
    .where((eb) => eb.not(matchAnyId('id', assigneeIds)))
    .where(matchSearchText(['displayName'], searchText));
}

/** Enough of the people of other locations, by name, to fill a page and show whether another follows. */
export async function loadOtherCandidates(
  query: CandidateSelect,
  lastSeen: SortKey | undefined,
): Promise<(CandidateRow & SortKey)[]> {
  const rows = await query
    .$if(lastSeen?.tier === OTHER_LOCATION_TIER, (builder) =>
      builder.where(
        sql<boolean>`(display_name, id) > (${lastSeen?.displayName}, ${lastSeen?.id})`,
      ),
    )
    .orderBy('displayName')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  return rows.map((row) => ({
    ...row,
    tier: OTHER_LOCATION_TIER,
    weekMinutes: 0,
  }));
}
