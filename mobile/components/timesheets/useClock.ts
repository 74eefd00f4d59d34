import {
  timesheetEndpoints,
  type Timesheet,
} from '@rotaloom/core/contract/timesheets';
import {
  getElapsedMinutes,
  toInstant,
  type Instant,
} from '@rotaloom/core/rules/time';
import {
  canClockIn,
  MAX_WORKED_MINUTES,
} from '@rotaloom/core/rules/timesheets';
import { useQueuedAction } from '@/hooks';
import { useQueuedActions } from '@/hooks/useQueuedAction';
import { formatInterval } from '@/utils/format';
import { getPlannedPeriod } from './labels';

export type ClockDirection = 'in' | 'out';

export type ClockState = Pick<
  Timesheet,
  | 'id'
  | 'locationName'
  | 'timeZone'
  | 'plannedStart'
  | 'plannedEnd'
  | 'plannedBreakMinutes'
  | 'clockedInAt'
  | 'clockedOutAt'
  | 'approvedAt'
>;

export interface LocalClockState extends ClockState {
  hasUnsentEvent: boolean;
}

const CLOCK_ENDPOINTS = {
  in: timesheetEndpoints.clockIn,
  out: timesheetEndpoints.clockOut,
};

export function getNextDirection(
  state: ClockState,
  now: Instant,
): ClockDirection | null {
  const { clockedInAt, clockedOutAt, approvedAt } = state;
  if (approvedAt || clockedOutAt) return null;
  if (!clockedInAt)
    return canClockIn(getPlannedPeriod(state), now) ? 'in' : null;
  const elapsedMinutes = getElapsedMinutes({ start: clockedInAt, end: now });
  return elapsedMinutes <= MAX_WORKED_MINUTES ? 'out' : null;
}

/** Returns a function that overlays a state with the clock events still in the offline queue. */
export function useQueuedClockEvents(): (state: ClockState) => LocalClockState {
  const actions = useQueuedActions();

  function findQueuedTime(
    id: string,
    direction: ClockDirection,
  ): Instant | undefined {
    const { path, body } = CLOCK_ENDPOINTS[direction];
    const action = actions.find(
      ({ recordId, endpoint, status }) =>
        recordId === id && endpoint.path === path && status !== 'rejected',
    );
    return action && body.parse(action.input.body).at;
  }

  return (state) => {
    const queuedIn = findQueuedTime(state.id, 'in');
    const queuedOut = findQueuedTime(state.id, 'out');
    return {
      ...state,
      clockedInAt: state.clockedInAt ?? queuedIn ?? null,
      clockedOutAt: state.clockedOutAt ?? queuedOut ?? null,
      hasUnsentEvent: Boolean(queuedIn ?? queuedOut),
    };
  };
}

/** Returns a function that queues a clock event with the phone's current time. */
export function useSendClockEvent(
  state: ClockState,
  direction: ClockDirection,
): () => void {
  const enqueueEvent = useQueuedAction(CLOCK_ENDPOINTS[direction]);
  return () =>
    enqueueEvent(
      { params: { id: state.id }, body: { at: toInstant(Date.now()) } },
      {
        recordId: state.id,
        label: `Clock ${direction}`,
        description: formatInterval(getPlannedPeriod(state), state.timeZone),
      },
    );
}
