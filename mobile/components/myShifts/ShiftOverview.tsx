import type { LocatedShift } from '@rotaloom/core/contract/shiftRecords';
import { getPaidMinutes } from '@rotaloom/core/rules/pricing';
import { getLocalClockTime } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  DetailRow,
  Divider,
  Figure,
  Text,
  type BadgeProps,
} from '@/components/common';
import { useMembership } from '@/hooks';
import {
  formatDate,
  formatDuration,
  formatMoney,
  formatTimeRange,
  getDeviceTimeZone,
} from '@/utils/format';
import { formatEndDay, type VisiblePay } from '@/utils/shiftText';

interface ShiftOverviewProps {
  shift: LocatedShift;
  terms: VisiblePay;
  badge?: BadgeProps;
}

/** The card at the top of Shift detail: when the shift is, and what it pays. */
export function ShiftOverview({
  shift,
  terms: { rate, unit, pay },
  badge,
}: ShiftOverviewProps): ReactNode {
  const { currency } = useMembership();
  const { start, timeZone, breakMinutes } = shift;
  const endDay = formatEndDay(shift);
  const differsFromDeviceTime =
    getLocalClockTime(start, timeZone) !==
    getLocalClockTime(start, getDeviceTimeZone());

  return (
    <Card
      tone={badge?.tone ?? 'neutral'}
      badge={badge}
      title={formatDate(shift.date, 'heading')}
    >
      <Text variant="display">
        {formatTimeRange(shift, timeZone)}
        {endDay ? <Text color="muted">{` ${endDay}`}</Text> : null}
      </Text>
      {differsFromDeviceTime && (
        <DetailRow icon="globe" text={`Local time at ${shift.locationName}`} />
      )}
      {breakMinutes > 0 && (
        <DetailRow
          icon="coffee"
          text={`${formatDuration(breakMinutes)} unpaid break`}
        />
      )}
      {rate !== null && pay !== null && (
        <View className="mt-2 gap-3">
          <Divider />
          <View className="flex-row flex-wrap gap-2">
            <Figure
              compact
              value={formatDuration(getPaidMinutes(shift))}
              label="Paid time"
            />
            <Figure
              compact
              value={formatMoney(rate, currency)}
              label={`Per ${unit}`}
            />
            <Figure
              compact
              value={formatMoney(pay, currency)}
              label="Shift pay"
            />
          </View>
        </View>
      )}
    </Card>
  );
}
