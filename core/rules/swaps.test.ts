import { describe, expect, it } from 'vitest';
import {
  hasSwapNotice,
  listSwapActions,
  LIVE_SWAP_STATUSES,
  resolveSwapStatus,
  type SwapState,
} from './swaps';

const START = '2027-01-11T12:00:00.000Z';
const DAY_BEFORE = '2027-01-10T12:00:00.000Z';

function buildSwap(fields: Partial<SwapState> = {}): SwapState {
  return {
    status: 'pending_target',
    fromMemberId: 'initiator',
    toMemberId: 'target',
    returnAssignmentId: null,
    expiresAt: START,
    ...fields,
  };
}

describe('hasSwapNotice', () => {
  it.each([
    ['2027-01-11T09:59:00.000Z', true],
    ['2027-01-11T10:00:00.000Z', false],
  ])('at %s for a 12:00 start is %s', (now, expected) => {
    expect(hasSwapNotice(START, now)).toBe(expected);
  });
});

describe('resolveSwapStatus', () => {
  it.each(LIVE_SWAP_STATUSES)(
    'expires a swap that is %s at the start',
    (status) => {
      expect(resolveSwapStatus(buildSwap({ status }), START)).toBe('expired');
    },
  );

  it('keeps a decided status after the start', () => {
    expect(resolveSwapStatus(buildSwap({ status: 'approved' }), START)).toBe(
      'approved',
    );
  });
});

describe('listSwapActions', () => {
  const swaps = {
    'board offer': buildSwap({ status: 'open', toMemberId: null }),
    'directed offer': buildSwap(),
    'proposed trade': buildSwap({ returnAssignmentId: 'return' }),
    'swap awaiting approval': buildSwap({ status: 'pending_manager' }),
    'completed swap': buildSwap({ status: 'approved' }),
  };

  it.each([
    ['board offer', 'initiator', ['cancel']],
    ['board offer', 'colleague', ['accept']],
    ['directed offer', 'initiator', ['cancel']],
    ['directed offer', 'target', ['accept', 'trade', 'reject']],
    ['directed offer', 'colleague', []],
    ['proposed trade', 'initiator', ['accept', 'reject', 'cancel']],
    ['proposed trade', 'target', ['reject']],
    ['swap awaiting approval', 'initiator', ['cancel']],
    ['swap awaiting approval', 'target', ['reject']],
    ['completed swap', 'initiator', []],
  ] as const)('on a %s allows the %s %j', (name, memberId, expected) => {
    expect(listSwapActions(swaps[name], memberId, DAY_BEFORE)).toEqual(
      expected,
    );
  });

  it('allows the target only to reject within the notice period', () => {
    expect(
      listSwapActions(buildSwap(), 'target', '2027-01-11T10:00:00.000Z'),
    ).toEqual(['reject']);
  });
});
