import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import type { ReactNode } from 'react';
import { useNow, usePagedQuery } from '@/hooks';
import { ClockCard } from './ClockCard';
import { getNextDirection, useQueuedClockEvents } from './useClock';

/** A clock for each of the member's shifts that can be clocked in or out now. */
export function HomeClock(): ReactNode {
  const { items } = usePagedQuery(timesheetEndpoints.listCurrent, {});
  const applyQueuedEvents = useQueuedClockEvents();
  const now = useNow();

  return items.map(applyQueuedEvents).map((state) => {
    const direction = getNextDirection(state, now);
    return (
      direction && (
        <ClockCard
          key={state.id}
          state={state}
          direction={direction}
          showShift
        />
      )
    );
  });
}
