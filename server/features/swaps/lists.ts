import type { Page } from '@rotaloom/core/contract/pagination';
import type { Swap, SwapQuery } from '@rotaloom/core/contract/swaps';
import { hasAccess } from '@rotaloom/core/rules/permissions';
import { getSwapCutoff } from '@rotaloom/core/rules/swaps';
import { sql } from 'kysely';
import { matchManagedLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  countRows,
  fetchPage,
  type SortKey,
} from '../../platform/database/pagination';
import { ForbiddenError } from '../../platform/errors';
import {
  listAssignableShiftIds,
  MAX_BOARD_SIZE,
} from '../board/assignableShifts';
import { loadShiftSummaries } from '../booking/shiftSummaries';
import { matchSelfApprovalRule } from '../managers/selfApproval';
import { loadPricing } from '../pricing/loadPricing';
import { loadSwapImpacts } from './impact';
import { toSwap } from './responses';
import {
  attachShifts,
  listSwapShifts,
  matchLiveStatus,
  matchSwapParty,
  selectSwaps,
  type SwapRow,
  type SwapSelect,
} from './swapRows';

const EARLIEST_FIRST: SortKey[] = [
  ['swaps.expiresAt', 'timestamptz'],
  ['swaps.id', 'uuid'],
];

async function fetchBoardPage(
  context: MemberContext,
  cursor: string | undefined,
): Promise<Page<SwapRow>> {
  const { db, actor, now } = context;
  const offers = await selectSwaps(context)
    .where('swaps.status', '=', sql.lit('open'))
    .where(matchAnyId('swaps.locationId', actor.locationIds))
    .where('swaps.expiresAt', '>', getSwapCutoff(now))
    .orderBy('swaps.expiresAt')
    .limit(MAX_BOARD_SIZE)
    .execute();
  const shiftsById = await loadShiftSummaries(
    context,
    offers.map((offer) => offer.shiftId),
  );
  const assignableShiftIds = new Set(
    await listAssignableShiftIds(context, [...shiftsById.values()]),
  );
  const swapIds = offers
    .filter((offer) => assignableShiftIds.has(offer.shiftId))
    .map((offer) => offer.id);
  return fetchPage(
    db,
    selectSwaps(context).where(matchAnyId('swaps.id', swapIds)),
    { cursor, sortKeys: EARLIEST_FIRST },
  );
}

/** Live swaps first, then the newest. */
function fetchOwnPage(
  context: MemberContext,
  cursor: string | undefined,
): Promise<Page<SwapRow>> {
  const { db, actor, now } = context;
  return fetchPage(db, selectSwaps(context).where(matchSwapParty(actor.id)), {
    cursor,
    sortKeys: [
      [
        sql`(${matchLiveStatus()} and swaps.expires_at > ${now})::integer`,
        'bigint',
      ],
      ['swaps.createdAt', 'timestamptz'],
      ['swaps.id', 'uuid'],
    ],
    direction: 'desc',
  });
}

/** The location conditions are the SQL form of `canManageSwap`. */
function selectSwapApprovals(context: MemberContext): SwapSelect {
  const fromReturnShift = sql`from assignments
    join shifts on shifts.org_id = assignments.org_id and shifts.id = assignments.shift_id
    where assignments.org_id = swaps.org_id and assignments.id = swaps.return_assignment_id`;
  return selectSwaps(context)
    .where('swaps.status', '=', sql.lit('pending_manager'))
    .where('swaps.expiresAt', '>', context.now)
    .where(matchManagedLocation(context, 'swaps.locationId'))
    .where(
      sql<boolean>`(swaps.return_assignment_id is null or exists (
      select ${fromReturnShift} and ${matchManagedLocation(context, 'shifts.locationId')}
    ))`,
    )
    .where(
      matchSelfApprovalRule(
        context,
        ['swaps.fromMemberId', 'swaps.toMemberId'],
        sql`(swaps.location_id || array(select shifts.location_id ${fromReturnShift}))`,
      ),
    );
}

function fetchApprovalsPage(
  context: MemberContext,
  cursor: string | undefined,
): Promise<Page<SwapRow>> {
  if (!hasAccess(context.actor.role, 'manager')) throw new ForbiddenError();
  return fetchPage(context.db, selectSwapApprovals(context), {
    cursor,
    sortKeys: EARLIEST_FIRST,
  });
}

const PAGE_FETCHERS = {
  board: fetchBoardPage,
  mine: fetchOwnPage,
  approvals: fetchApprovalsPage,
};

export async function listSwaps(
  context: MemberContext,
  { view, cursor }: SwapQuery,
): Promise<Page<Swap>> {
  const page = await PAGE_FETCHERS[view](context, cursor);
  if (page.items.length === 0) return { ...page, items: [] };
  const swaps = await attachShifts(context, page.items);
  const [pricing, impactsBySwapId] = await Promise.all([
    loadPricing(context, swaps.flatMap(listSwapShifts)),
    view === 'approvals' ? loadSwapImpacts(context, swaps) : undefined,
  ]);
  return {
    ...page,
    items: swaps.map((swap) => ({
      ...toSwap(swap, pricing, context.actor.id),
      impact: impactsBySwapId?.get(swap.id),
    })),
  };
}

export function countSwapApprovals(context: MemberContext): Promise<number> {
  return countRows(
    context.db,
    selectSwapApprovals(context).clearSelect().select('swaps.id'),
  );
}
