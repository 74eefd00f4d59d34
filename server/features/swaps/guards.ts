import { hasWorkStarted } from '@rotaloom/core/rules/assignments';
import {
  hasSwapNotice,
  listSwapActions,
  listSwapPartyIds,
  SWAP_NOTICE_HOURS,
  type SwapAction,
  type SwapStatus,
} from '@rotaloom/core/rules/swaps';
import type { MemberContext } from '../../platform/actions/context';
import { ConflictError, ForbiddenError } from '../../platform/errors';
import type { AssignmentRow } from '../booking/assignmentRows';
import {
  canManageSwap,
  matchLiveStatus,
  type SwapWithShifts,
} from './swapRows';

const STATUS_ERRORS: Record<SwapStatus, [code: string, detail: string]> = {
  open: ['swap_not_agreed', 'Nobody has taken this swap yet.'],
  pending_target: [
    'swap_not_agreed',
    'This swap is still waiting for an answer.',
  ],
  pending_manager: [
    'swap_taken',
    'This swap is agreed and is waiting for a manager.',
  ],
  approved: ['swap_closed', 'This swap has already gone ahead.'],
  rejected: ['swap_closed', 'This swap has been turned down.'],
  cancelled: ['swap_closed', 'This swap has been cancelled.'],
  expired: ['too_late', 'This swap expired when the shift started.'],
};

function createTooLateError(): ConflictError {
  return new ConflictError(
    'too_late',
    `A shift can only be swapped more than ${SWAP_NOTICE_HOURS} hours before it starts.`,
  );
}

function isAuthorised(
  swap: SwapWithShifts,
  memberId: string,
  action: SwapAction,
): boolean {
  const isInitiator = memberId === swap.fromMemberId;
  if (action === 'cancel') return isInitiator;
  if (memberId === swap.toMemberId) return true;
  if (isInitiator)
    return action !== 'trade' && swap.returnAssignmentId !== null;
  return action === 'accept' && swap.postedToBoard;
}

/** Throws the error that explains why `listSwapActions` leaves `action` out. */
export function assertActionAllowed(
  { actor, now }: MemberContext,
  swap: SwapWithShifts,
  action: SwapAction,
): void {
  if (listSwapActions(swap, actor.id, now).includes(action)) return;
  if (!isAuthorised(swap, actor.id, action))
    throw new ForbiddenError(
      action === 'cancel'
        ? 'Only the person who offered a shift can cancel its swap.'
        : 'This swap was not offered to you.',
    );

  const isAgreed =
    swap.status === 'pending_manager' || swap.status === 'approved';
  if (isAgreed && !listSwapPartyIds(swap).includes(actor.id))
    throw new ConflictError(
      'swap_taken',
      'Someone else took this shift first.',
    );
  const isAwaitingResponse =
    swap.status === 'open' || swap.status === 'pending_target';
  if (isAwaitingResponse && !hasSwapNotice(swap.expiresAt, now))
    throw createTooLateError();
  throw new ConflictError(...STATUS_ERRORS[swap.status]);
}

export function assertManagesSwap(
  { actor }: MemberContext,
  swap: SwapWithShifts,
): void {
  if (!canManageSwap(actor, swap))
    throw new ForbiddenError(
      'Only a manager of its locations can decide this swap.',
    );
}

export function assertAwaitingApproval({ status }: SwapWithShifts): void {
  if (status !== 'pending_manager')
    throw new ConflictError(...STATUS_ERRORS[status]);
}

/** The caller holds the assignee's lock, which keeps the check for a live swap true. */
export async function assertAssignmentSwappable(
  { db, orgId, actor, now }: MemberContext,
  assignment: AssignmentRow,
): Promise<void> {
  if (assignment.memberId !== actor.id)
    throw new ForbiddenError('You can only swap your own shifts.');
  if (assignment.status !== 'accepted')
    throw new ConflictError(
      'not_accepted',
      'You can only swap a shift that you have accepted.',
    );
  if (!hasSwapNotice(assignment.start, now) || hasWorkStarted(assignment, now))
    throw createTooLateError();

  const liveSwap = await db
    .selectFrom('swaps')
    .select('id')
    .where('orgId', '=', orgId)
    .where(matchLiveStatus())
    .where('expiresAt', '>', now)
    .where((eb) =>
      eb.or({ assignmentId: assignment.id, returnAssignmentId: assignment.id }),
    )
    .executeTakeFirst();
  if (liveSwap)
    throw new ConflictError(
      'swap_exists',
      'This shift is already part of a swap. Cancel that one first.',
    );
}
