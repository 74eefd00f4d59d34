import { addMilliseconds, HOUR_MS, type Instant } from './time';

export const LIVE_SWAP_STATUSES = [
  'open',
  'pending_target',
  'pending_manager',
] as const;

export const SWAP_STATUSES = [
  ...LIVE_SWAP_STATUSES,
  'approved',
  'rejected',
  'cancelled',
  'expired',
] as const;

export type SwapStatus = (typeof SWAP_STATUSES)[number];

export const SWAP_NOTICE_HOURS = 2;

export interface SwapState {
  status: SwapStatus;
  fromMemberId: string;
  toMemberId: string | null;
  /** Set once the target has proposed one of their own shifts in return. */
  returnAssignmentId: string | null;
  /** The earlier start of the offered shift and the return shift. */
  expiresAt: Instant;
}

/** What the initiator, the target or a member browsing the board can do. Managers approve and reject. */
export type SwapAction = 'accept' | 'trade' | 'reject' | 'cancel';

export function isLiveSwapStatus(status: SwapStatus): boolean {
  return LIVE_SWAP_STATUSES.some((liveStatus) => liveStatus === status);
}

/** An undecided swap is expired from `expiresAt` on, whatever status is stored. */
export function resolveSwapStatus(
  { status, expiresAt }: Pick<SwapState, 'status' | 'expiresAt'>,
  now: Instant,
): SwapStatus {
  return isLiveSwapStatus(status) && expiresAt <= now ? 'expired' : status;
}

/** Only a shift that starts strictly after this instant can be offered or taken. */
export function getSwapCutoff(now: Instant): Instant {
  return addMilliseconds(now, SWAP_NOTICE_HOURS * HOUR_MS);
}

export function hasSwapNotice(start: Instant, now: Instant): boolean {
  return start > getSwapCutoff(now);
}

function listActionsByParty(swap: SwapState, memberId: string): SwapAction[] {
  const isAwaitingResponse = swap.status === 'pending_target';
  const isTrade = swap.returnAssignmentId !== null;
  if (memberId === swap.fromMemberId)
    return isAwaitingResponse && isTrade
      ? ['accept', 'reject', 'cancel']
      : ['cancel'];
  if (memberId === swap.toMemberId)
    return isAwaitingResponse && !isTrade
      ? ['accept', 'trade', 'reject']
      : ['reject'];
  return swap.status === 'open' ? ['accept'] : [];
}

/**
 * The actions that the swap's state allows `memberId`. A proposed trade stays
 * `pending_target`, and the response passes to the initiator.
 */
export function listSwapActions(
  swap: SwapState,
  memberId: string,
  now: Instant,
): SwapAction[] {
  if (!isLiveSwapStatus(resolveSwapStatus(swap, now))) return [];
  const actions = listActionsByParty(swap, memberId);
  return hasSwapNotice(swap.expiresAt, now)
    ? actions
    : actions.filter((action) => action === 'reject' || action === 'cancel');
}

export function listSwapPartyIds({
  fromMemberId,
  toMemberId,
}: Pick<SwapState, 'fromMemberId' | 'toMemberId'>): string[] {
  return toMemberId ? [fromMemberId, toMemberId] : [fromMemberId];
}
