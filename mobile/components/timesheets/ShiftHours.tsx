import type { AssignmentWithShift } from '@rotaloom/core/contract/assignments';
import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import type { ReactNode } from 'react';
import { Card, DetailRow } from '@/components/common';
import { useApiQuery, useAppNavigation, useNow, usePagedQuery } from '@/hooks';
import { useFormatMoney } from '@/hooks/useFormatMoney';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDuration, formatTimeRange } from '@/utils/format';
import { ClockCard } from './ClockCard';
import { describeSource, formatWorkPeriod, getOwnBadge } from './labels';
import { OwnTimesheetActions } from './TimesheetActions';
import {
  getNextDirection,
  useQueuedClockEvents,
  type ClockState,
} from './useClock';

interface ShiftHoursProps {
  assignment: AssignmentWithShift;
}

function toInitialClockState({ id, shift }: AssignmentWithShift): ClockState {
  return {
    id,
    locationName: shift.locationName,
    timeZone: shift.timeZone,
    plannedStart: shift.start,
    plannedEnd: shift.end,
    plannedBreakMinutes: shift.breakMinutes,
    clockedInAt: null,
    clockedOutAt: null,
    approvedAt: null,
  };
}

function AcceptedShiftHours({ assignment }: ShiftHoursProps): ReactNode {
  const { id } = assignment;
  const { navigate } = useAppNavigation();
  const formatAmount = useFormatMoney();
  const applyQueuedEvents = useQueuedClockEvents();
  const now = useNow();
  const isOnline = useIsOnline();
  // The current list is the one that is stored offline. Older shifts are read singly.
  const current = usePagedQuery(timesheetEndpoints.listCurrent, {});
  const listed = current.items.find((item) => item.id === id);
  const single = useApiQuery(
    timesheetEndpoints.get,
    listed || current.isPending ? null : { params: { id } },
  );
  const timesheet = listed ?? single.data;

  const state = applyQueuedEvents(timesheet ?? toInitialClockState(assignment));
  const { clockedInAt, clockedOutAt, timeZone } = state;
  const direction = getNextDirection(state, now);
  const isFinished = clockedOutAt !== null || state.plannedEnd <= now;

  // The initial state would offer Clock in to someone who has already clocked in.
  // Offline the request can last until its timeout, and a clock-in must not wait for that.
  if (current.isPending && isOnline) return null;

  if (state.hasUnsentEvent && clockedInAt && clockedOutAt) {
    return (
      <Card
        tone="warning"
        title="Your hours"
        badge={{ label: 'Waiting to send', tone: 'warning' }}
      >
        <DetailRow
          icon="clock"
          text={formatTimeRange(
            { start: clockedInAt, end: clockedOutAt },
            timeZone,
          )}
        />
      </Card>
    );
  }
  return (
    <>
      {direction && <ClockCard state={state} direction={direction} />}
      {timesheet && isFinished && (
        <Card
          tone={getOwnBadge(timesheet).tone}
          title="Your hours"
          badge={getOwnBadge(timesheet)}
          onPress={() => navigate('Timesheet', { timesheetId: id })}
          actions={<OwnTimesheetActions timesheet={timesheet} />}
        >
          <DetailRow
            icon="clock"
            text={formatWorkPeriod(timesheet, timeZone)}
          />
          <DetailRow icon="info" text={describeSource(timesheet)} />
          <DetailRow
            icon="credit-card"
            text={`${formatAmount(timesheet.pay)} for ${formatDuration(timesheet.paidMinutes)}`}
          />
        </Card>
      )}
    </>
  );
}

/** The clock while a shift is on, and its recorded hours afterwards. */
export function ShiftHours({ assignment }: ShiftHoursProps): ReactNode {
  return (
    assignment.status === 'accepted' && (
      <AcceptedShiftHours assignment={assignment} />
    )
  );
}
