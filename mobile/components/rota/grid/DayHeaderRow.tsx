import { listWeekDates, type PlainDate } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { formatDate } from '@/utils/format';
import { PinnedCell } from './PinnedCell';

export function DayHeaderRow({
  weekStart,
  today,
}: {
  weekStart: PlainDate;
  today: PlainDate;
}): ReactNode {
  return (
    <View className="z-10 -mb-px flex-row border-b border-border">
      <PinnedCell />
      {listWeekDates(weekStart).map((date) => (
        <View
          key={date}
          accessible
          className="flex-1 items-center border-r border-border py-1.5"
        >
          <Text variant="overline" color={date === today ? 'info' : 'muted'}>
            {formatDate(date, 'weekdayShort')}
          </Text>
          <Text
            variant="title"
            weight="bold"
            color={date === today ? 'info' : 'foreground'}
          >
            {formatDate(date, 'day')}
          </Text>
        </View>
      ))}
    </View>
  );
}
