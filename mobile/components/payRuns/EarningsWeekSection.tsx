import type {
  EarningsEntry,
  EarningsWeek,
} from '@rotaloom/core/contract/earnings';
import { ZERO_MONEY } from '@rotaloom/core/rules/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  DetailRow,
  Divider,
  Text,
  TrailingRow,
  ValueRow,
  type BadgeProps,
} from '@/components/common';
import {
  AWAITING_APPROVAL_BADGE,
  PAID_BADGE,
  STATUS_BADGES,
} from '@/components/timesheets/labels';
import { PayLines } from '@/components/timesheets/PayLines';
import { useAppNavigation } from '@/hooks';
import { useFormatMoney } from '@/hooks/useFormatMoney';
import {
  formatDate,
  formatDuration,
  formatTimeRange,
  formatWeek,
} from '@/utils/format';

const ENTRY_BADGES: Record<EarningsEntry['status'], BadgeProps> = {
  pending: AWAITING_APPROVAL_BADGE,
  approved: STATUS_BADGES.approved,
  paid: PAID_BADGE,
  no_show: { label: 'No-show', tone: 'danger' },
};

function EntryCard({ entry }: { entry: EarningsEntry }): ReactNode {
  const { navigate } = useAppNavigation();
  const formatAmount = useFormatMoney();
  const { timesheetId, status, lines } = entry;
  const badge = ENTRY_BADGES[status];
  return (
    <Card
      tone={badge.tone}
      title={formatDate(entry.date, 'short')}
      badge={badge}
      onPress={
        status === 'no_show'
          ? undefined
          : () => navigate('Timesheet', { timesheetId })
      }
    >
      <DetailRow
        icon="clock"
        text={`${formatTimeRange(entry, entry.timeZone)} · ${entry.locationName}`}
      />
      <View className="gap-2 pt-1">
        <Divider />
        <PayLines lines={lines} />
        {lines.length !== 1 && (
          <ValueRow label="Total" value={formatAmount(entry.total)} strong />
        )}
      </View>
    </Card>
  );
}

export function EarningsWeekSection({
  week,
}: {
  week: EarningsWeek;
}): ReactNode {
  const formatAmount = useFormatMoney();
  return (
    <View className="gap-3 pt-3">
      <TrailingRow
        trailing={<Text variant="section">{formatAmount(week.gross)}</Text>}
      >
        <Text variant="section" role="heading" aria-level={2}>
          {formatWeek(week.weekStart)}
        </Text>
        <Text color="muted">{formatDuration(week.paidMinutes)}</Text>
      </TrailingRow>
      {week.entries.map((entry) => (
        <EntryCard key={entry.timesheetId} entry={entry} />
      ))}
      {week.holidayPay !== ZERO_MONEY && (
        <Card
          tone={PAID_BADGE.tone}
          title="Holiday pay"
          trailing={
            <Text variant="title">{formatAmount(week.holidayPay)}</Text>
          }
        />
      )}
    </View>
  );
}
