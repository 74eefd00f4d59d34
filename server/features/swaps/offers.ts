import type { MemberContext } from '../../platform/actions/context';
import { assertRecordsExist } from '../../platform/actions/records';
import { ConflictError, NotFoundError } from '../../platform/errors';
import {
  matchVisibleToAssignee,
  selectAssignments,
  type AssignmentSelect,
} from '../booking/assignmentRows';
import { lockAssignments } from '../booking/locks';
import { expireSwaps } from './closeSwaps';
import { notifyEligibleColleagues, recordSwapEvent } from './events';
import { assertActionAllowed, assertAssignmentSwappable } from './guards';
import {
  getSwapForUpdate,
  lockSwap,
  matchSwapParty,
  updateSwap,
  type SwapWithShifts,
} from './swapRows';
import { assertRecipientsEligible } from './transfers';

function selectAssignment(
  context: MemberContext,
  assignmentId: string,
): AssignmentSelect {
  return selectAssignments(context)
    .where('id', '=', assignmentId)
    .where(matchVisibleToAssignee());
}

export async function createSwap(
  context: MemberContext,
  {
    assignmentId,
    toMemberId,
  }: { assignmentId: string; toMemberId?: string | null },
): Promise<SwapWithShifts> {
  const { db, orgId, actor, now } = context;
  const targetIds = toMemberId ? [toMemberId] : [];
  await assertRecordsExist(context, 'members', targetIds);
  const [assignment] = await lockAssignments(
    context,
    selectAssignment(context, assignmentId),
    {
      memberIds: targetIds,
    },
  );
  if (!assignment) throw new NotFoundError('shift');
  await assertAssignmentSwappable(context, assignment);
  if (toMemberId === actor.id)
    throw new ConflictError(
      'not_eligible',
      'You cannot swap a shift with yourself.',
    );
  // A trade that expired with its return shift occupies the unique index until its status is stored.
  await expireSwaps(context, matchSwapParty(actor.id));

  const { id } = await db
    .insertInto('swaps')
    .values((eb) => ({
      orgId,
      assignmentId,
      locationId: eb
        .selectFrom('shifts')
        .select('shifts.locationId')
        .where('shifts.orgId', '=', orgId)
        .where('shifts.id', '=', assignment.shiftId),
      fromMemberId: actor.id,
      toMemberId,
      postedToBoard: !toMemberId,
      status: toMemberId ? 'pending_target' : 'open',
      createdAt: now,
      expiresAt: assignment.start,
    }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const swap = await getSwapForUpdate(context, id);
  await assertRecipientsEligible(context, swap);
  recordSwapEvent(context, swap, toMemberId ? 'swap.offered' : 'swap.posted');
  if (!toMemberId) await notifyEligibleColleagues(context, swap);
  return swap;
}

export async function proposeTrade(
  context: MemberContext,
  swapId: string,
  returnAssignmentId: string,
): Promise<SwapWithShifts> {
  const assignmentQuery = selectAssignment(context, returnAssignmentId);
  const { shiftId } = await assignmentQuery.executeTakeFirstOrThrow(
    () => new NotFoundError('shift'),
  );
  const swap = await lockSwap(context, swapId, [shiftId]);
  assertActionAllowed(context, swap, 'trade');
  const returnAssignment = await assignmentQuery.executeTakeFirstOrThrow();
  await assertAssignmentSwappable(context, returnAssignment);

  const trade = await updateSwap(context, swapId, {
    returnAssignmentId,
    expiresAt:
      returnAssignment.start < swap.expiresAt
        ? returnAssignment.start
        : swap.expiresAt,
  });
  await assertRecipientsEligible(context, trade);
  recordSwapEvent(context, trade, 'swap.trade_proposed');
  return trade;
}

export async function cancelSwap(
  context: MemberContext,
  swapId: string,
): Promise<SwapWithShifts> {
  assertActionAllowed(context, await lockSwap(context, swapId), 'cancel');
  const swap = await updateSwap(context, swapId, { status: 'cancelled' });
  recordSwapEvent(context, swap, 'swap.withdrawn');
  return swap;
}
