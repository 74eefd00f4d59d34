import { getRequired } from '@rotaloom/core/collections';
import {
  canManageLocation,
  type Principal,
} from '@rotaloom/core/rules/permissions';
import {
  LIVE_SWAP_STATUSES,
  resolveSwapStatus,
} from '@rotaloom/core/rules/swaps';
import {
  sql,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import { RetryTransactionError } from '../../platform/actions/transaction';
import type { DB, Swaps } from '../../platform/database/schema.generated';
import { NotFoundError } from '../../platform/errors';
import { lockMembersAndShifts } from '../booking/locks';
import {
  loadShiftSummaries,
  type ShiftSummary,
} from '../booking/shiftSummaries';

export interface SwapRow extends Selectable<Swaps> {
  shiftId: string;
  returnShiftId: string | null;
  fromDisplayName: string;
  toDisplayName: string | null;
}

/** Its `status` is resolved for the current time. */
export interface SwapWithShifts extends SwapRow {
  shift: ShiftSummary;
  returnShift: ShiftSummary | null;
}

export type SwapSelect = SelectQueryBuilder<DB, 'swaps', SwapRow>;

function selectShiftId<ShiftId extends string | null>(
  column: 'swaps.assignmentId' | 'swaps.returnAssignmentId',
): RawBuilder<ShiftId> {
  return sql`(select shift_id from assignments where org_id = swaps.org_id and id = ${sql.ref(column)})`;
}

function selectDisplayName<Name extends string | null>(
  column: 'swaps.fromMemberId' | 'swaps.toMemberId',
): RawBuilder<Name> {
  return sql`(select display_name from members where org_id = swaps.org_id and id = ${sql.ref(column)})`;
}

/** The stored status only, as literals so that the partial indexes apply. It can include expired swaps. */
export function matchLiveStatus(): RawBuilder<boolean> {
  return sql<boolean>`swaps.status in (${sql.join(LIVE_SWAP_STATUSES.map((status) => sql.lit(status)))})`;
}

export function matchSwapParty(memberId: string): RawBuilder<boolean> {
  return sql<boolean>`(swaps.from_member_id = ${memberId} or swaps.to_member_id = ${memberId})`;
}

export function selectSwaps({ db, orgId }: OrganisationContext): SwapSelect {
  return db
    .selectFrom('swaps')
    .selectAll('swaps')
    .select([
      selectShiftId<string>('swaps.assignmentId').as('shiftId'),
      selectShiftId('swaps.returnAssignmentId').as('returnShiftId'),
      selectDisplayName<string>('swaps.fromMemberId').as('fromDisplayName'),
      selectDisplayName('swaps.toMemberId').as('toDisplayName'),
    ])
    .where('swaps.orgId', '=', orgId);
}

function listShiftIds({ shiftId, returnShiftId }: SwapRow): string[] {
  return returnShiftId ? [shiftId, returnShiftId] : [shiftId];
}

export function listSwapShifts({
  shift,
  returnShift,
}: SwapWithShifts): ShiftSummary[] {
  return returnShift ? [shift, returnShift] : [shift];
}

/** A trade across two locations needs someone who manages both. */
export function canManageSwap(
  manager: Principal,
  swap: SwapWithShifts,
): boolean {
  return listSwapShifts(swap).every((shift) =>
    canManageLocation(manager, shift.locationId),
  );
}

export async function attachShifts(
  context: OrganisationContext,
  rows: readonly SwapRow[],
): Promise<SwapWithShifts[]> {
  const shiftsById = await loadShiftSummaries(
    context,
    rows.flatMap(listShiftIds),
  );
  return rows.map((row) => ({
    ...row,
    status: resolveSwapStatus(row, context.now),
    shift: getRequired(shiftsById, row.shiftId),
    returnShift: row.returnShiftId
      ? getRequired(shiftsById, row.returnShiftId)
      : null,
  }));
}

/** Also locks the swap's row, against expiry and removal, which take no shift lock. */
export async function getSwapForUpdate(
  context: OrganisationContext,
  swapId: string,
): Promise<SwapWithShifts> {
  const rows = await selectSwaps(context)
    .where('swaps.id', '=', swapId)
    .forNoKeyUpdate()
    .execute();
  const [swap] = await attachShifts(context, rows);
  if (!swap) throw new NotFoundError('swap');
  return swap;
}

/** Locks the swap's members and shifts, and returns it as it is under the locks. */
export async function lockSwap(
  context: MemberContext,
  swapId: string,
  extraShiftIds: readonly string[] = [],
): Promise<SwapWithShifts> {
  const unlockedRow = await selectSwaps(context)
    .where('swaps.id', '=', swapId)
    .executeTakeFirstOrThrow(() => new NotFoundError('swap'));
  await lockMembersAndShifts(context, {
    memberIds: [
      unlockedRow.fromMemberId,
      unlockedRow.toMemberId ?? context.actor.id,
    ],
    shiftIds: [...listShiftIds(unlockedRow), ...extraShiftIds],
  });
  const swap = await getSwapForUpdate(context, swapId);
  if (swap.returnShiftId !== unlockedRow.returnShiftId)
    throw new RetryTransactionError(
      `Swap ${swapId} gained a return shift while locking`,
    );
  return swap;
}

export async function updateSwap(
  context: OrganisationContext,
  swapId: string,
  changes: Partial<
    Pick<
      SwapRow,
      'status' | 'reason' | 'toMemberId' | 'returnAssignmentId' | 'expiresAt'
    >
  >,
): Promise<SwapWithShifts> {
  await context.db
    .updateTable('swaps')
    .set(changes)
    .where('orgId', '=', context.orgId)
    .where('id', '=', swapId)
    .execute();
  return getSwapForUpdate(context, swapId);
}
