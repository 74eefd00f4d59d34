import {
  getElapsedMinutes,
  getLocalClockTime,
  type Instant,
} from '@rotaloom/core/rules/time';
import { MATCH_TOLERANCE_MINUTES } from '@rotaloom/core/rules/timesheets';
import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { Button, Card, DetailRow, Text } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { useDisclosure, useNow, useToast } from '@/hooks';
import { formatDuration, formatTimeRange } from '@/utils/format';
import { getPlannedPeriod } from './labels';
import {
  useSendClockEvent,
  type ClockDirection,
  type LocalClockState,
} from './useClock';

const TICK_MS = 1000;
const FIXED_WIDTH_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

interface ClockCardProps {
  state: LocalClockState;
  direction: ClockDirection;
  /** Names the shift, for a screen that does not. */
  showShift?: boolean;
}

function describeProgress(
  { clockedInAt, plannedStart, timeZone }: LocalClockState,
  now: Instant,
): string {
  const minutes = Math.floor(
    getElapsedMinutes({ start: clockedInAt ?? plannedStart, end: now }),
  );
  if (clockedInAt) {
    const clockInText = `Clocked in at ${getLocalClockTime(clockedInAt, timeZone)}`;
    return minutes > 0
      ? `${clockInText} · ${formatDuration(minutes)} so far`
      : clockInText;
  }
  if (minutes < 0) return `Your shift starts in ${formatDuration(-minutes)}`;
  return `Your shift started at ${getLocalClockTime(plannedStart, timeZone)}`;
}

export function ClockCard({
  state,
  direction,
  showShift,
}: ClockCardProps): ReactNode {
  const now = useNow(TICK_MS);
  const sendClockEvent = useSendClockEvent(state, direction);
  const confirmation = useDisclosure();
  const { showToast } = useToast();
  const { timeZone, plannedEnd } = state;
  const isClockedIn = direction === 'out';
  const isEarlyClockOut =
    isClockedIn &&
    getElapsedMinutes({ start: now, end: plannedEnd }) >
      MATCH_TOLERANCE_MINUTES;

  function recordClockEvent(): void {
    sendClockEvent();
    if (isClockedIn)
      showToast(`Clocked out at ${getLocalClockTime(now, timeZone)}`);
  }

  return (
    <Card
      tone={isClockedIn ? 'success' : 'info'}
      actions={
        <Button
          label={`Clock ${direction}`}
          icon={isClockedIn ? 'log-out' : 'log-in'}
          variant={isClockedIn ? 'danger' : 'primary'}
          className="py-4"
          onPress={isEarlyClockOut ? confirmation.open : recordClockEvent}
        />
      }
    >
      <View className="items-center gap-1">
        {showShift && (
          <Text color="muted" className="text-center">
            {`${state.locationName} · ${formatTimeRange(getPlannedPeriod(state), timeZone)}`}
          </Text>
        )}
        <Text variant="hero" role="timer" style={FIXED_WIDTH_DIGITS}>
          {getLocalClockTime(now, timeZone)}
          <Text variant="figure" color="muted">{`:${now.slice(17, 19)}`}</Text>
        </Text>
        <Text
          variant="label"
          color={isClockedIn ? 'success' : 'foreground'}
          className="text-center"
        >
          {describeProgress(state, now)}
        </Text>
        {state.hasUnsentEvent && (
          <DetailRow
            icon="upload-cloud"
            tone="warning"
            text="Saved on this device, waiting to send"
          />
        )}
      </View>
      {confirmation.isOpen && (
        <ConfirmDialog
          title="Clock out early?"
          message={`Your shift runs until ${getLocalClockTime(plannedEnd, timeZone)}. There is no need to clock out for a break.`}
          confirmLabel="Clock out"
          onConfirm={recordClockEvent}
          onClose={confirmation.close}
        />
      )}
    </Card>
  );
}
