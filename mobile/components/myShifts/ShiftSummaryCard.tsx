import type { LocatedShift } from '@rotaloom/core/contract/shiftRecords';
import type { ComponentProps, ReactNode } from 'react';
import { Card, DetailRow, type BadgeProps } from '@/components/common';
import { useMembership } from '@/hooks';
import { formatDayHeading, formatTimeRange } from '@/utils/format';
import {
  formatEndDay,
  formatJobAndPay,
  type VisiblePay,
} from '@/utils/shiftText';

interface ShiftSummaryCardProps extends Pick<
  ComponentProps<typeof Card>,
  'actions' | 'children' | 'onPress' | 'selected'
> {
  shift: LocatedShift;
  terms: VisiblePay;
  /** Also sets the colour of the edge. */
  badge: BadgeProps;
  /** For a card that is not under a day's heading. */
  showDate?: boolean;
}

export function ShiftSummaryCard({
  shift,
  terms,
  badge,
  showDate,
  children,
  ...cardProps
}: ShiftSummaryCardProps): ReactNode {
  const { currency } = useMembership();
  return (
    <Card
      {...cardProps}
      tone={badge.tone}
      badge={badge}
      title={formatTimeRange(shift, shift.timeZone)}
      titleNote={formatEndDay(shift)}
    >
      {showDate && (
        <DetailRow
          icon="calendar"
          text={formatDayHeading(shift.date, shift.timeZone)}
        />
      )}
      <DetailRow
        icon="briefcase"
        text={formatJobAndPay(shift.jobName, terms, currency)}
      />
      <DetailRow icon="map-pin" text={shift.locationName} />
      {children}
    </Card>
  );
}
