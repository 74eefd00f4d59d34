import type { AssignmentWithShift } from '@rotaloom/core/contract/assignments';
import type { LocatedShift } from '@rotaloom/core/contract/shiftRecords';
import type { Swap } from '@rotaloom/core/contract/swaps';
import { addDays, resolveLocalInterval } from '@rotaloom/core/rules/time';
import { getToday } from '@/utils/format';
import { createMembership } from './renderScreen';

const { id: orgId, memberId, timeZone } = createMembership();

export const TEST_PAY = { rate: '12.00', unit: 'hour', pay: '96.00' } as const;

/** 22:00–06:00, `dayCount` days from today. */
export function buildShift(dayCount = 1): LocatedShift {
  const date = addDays(getToday(timeZone), dayCount);
  return {
    id: `shift-${dayCount}`,
    orgId,
    rotaId: 'rota',
    jobId: 'job',
    jobName: 'Carer',
    locationId: 'location',
    locationName: 'Elm House',
    timeZone,
    date,
    ...resolveLocalInterval(date, { start: '22:00', end: '06:00' }, timeZone),
    breakMinutes: 0,
    headcount: 2,
    notes: 'Use the side door',
    open: 'first_come',
    cancelled: false,
  };
}

export function buildAssignment(
  status: AssignmentWithShift['status'],
): AssignmentWithShift {
  const shift = buildShift();
  return {
    id: 'assignment',
    orgId,
    shiftId: shift.id,
    memberId,
    status,
    rateSnapshot: null,
    unitSnapshot: null,
    reason: null,
    noShow: false,
    shift,
    ...TEST_PAY,
  };
}

/** By default a colleague's offer on the board. */
export function buildSwap(fields: Partial<Swap> = {}): Swap {
  const shift = { ...buildShift(), ...TEST_PAY };
  return {
    id: 'swap',
    orgId,
    assignmentId: 'assignment',
    returnAssignmentId: null,
    fromMemberId: 'initiator',
    fromDisplayName: 'Ann Reid',
    toMemberId: null,
    toDisplayName: null,
    status: 'open',
    reason: null,
    createdAt: '2027-01-01T09:00:00.000Z',
    expiresAt: shift.start,
    shift,
    returnShift: null,
    ...fields,
  };
}
