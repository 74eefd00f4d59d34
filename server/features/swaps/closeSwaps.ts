import { sql, type RawBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { recordSwapEvent } from './events';
import {
  attachShifts,
  matchLiveStatus,
  matchSwapParty,
  selectSwaps,
  type SwapWithShifts,
} from './swapRows';

async function closeLiveSwaps(
  context: OrganisationContext,
  status: 'cancelled' | 'expired',
  condition: RawBuilder<boolean>,
): Promise<SwapWithShifts[]> {
  const closedRows = await context.db
    .updateTable('swaps')
    .set({ status })
    .where('orgId', '=', context.orgId)
    .where(matchLiveStatus())
    .where('expiresAt', status === 'expired' ? '<=' : '>', context.now)
    .where(condition)
    .returning('id')
    .execute();
  if (closedRows.length === 0) return [];
  const closedIds = closedRows.map((row) => row.id);
  return attachShifts(
    context,
    await selectSwaps(context)
      .where(matchAnyId('swaps.id', closedIds))
      .execute(),
  );
}

/** Stores the status that every read already resolves, and notifies the parties. */
export async function expireSwaps(
  context: OrganisationContext,
  condition: RawBuilder<boolean> = sql.lit(true),
): Promise<void> {
  for (const swap of await closeLiveSwaps(context, 'expired', condition))
    recordSwapEvent(context, swap, 'swap.expired');
}

/** For a removal: cancels the live swaps that the member gives or receives, and notifies the other party. */
export async function cancelMemberSwaps(
  context: OrganisationContext,
  memberId: string,
): Promise<void> {
  const swaps = await closeLiveSwaps(
    context,
    'cancelled',
    matchSwapParty(memberId),
  );
  for (const swap of swaps)
    recordSwapEvent(context, swap, 'swap.party_removed', memberId);
}
