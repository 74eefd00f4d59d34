import type { LocatedShift } from '@rotaloom/core/contract/shiftRecords';
import {
  calculateHourlyAmount,
  compareMoney,
  subtractMoney,
  type Money,
} from '@rotaloom/core/rules/money';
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

/** The part of `pay` above `rate` × paid time, or null if there is none. */
function getUpliftAmount(
  shift: LocatedShift,
  { rate, unit, pay }: VisiblePay,
): Money | null {
  if (unit !== 'hour' || rate === null || pay === null) return null;
  const basicPay = calculateHourlyAmount(rate, getPaidMinutes(shift), '1');
  return compareMoney(pay, basicPay) > 0 ? subtractMoney(pay, basicPay) : null;
}

/** The card at the top of Shift detail: when the shift is, and what it pays. */
export function ShiftOverview({
  shift,
  terms,
  badge,
}: ShiftOverviewProps): ReactNode {
  const { currency } = useMembership();
  const { start, timeZone, breakMinutes } = shift;
  const { rate, unit, pay } = terms;
  const upliftAmount = getUpliftAmount(shift, terms);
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
      {upliftAmount !== null && (
        <DetailRow
          icon="trending-up"
          text={`Pay includes an uplift of ${formatMoney(upliftAmount, currency)}`}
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
