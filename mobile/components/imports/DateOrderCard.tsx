import type { DateOrder, FileLayout } from '@rotaloom/core/contract/imports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Pill, Text } from '@/components/common';
import { formatDate } from '@/utils/format';

interface DateOrderCardProps {
  date: NonNullable<FileLayout['ambiguousDate']>;
  value: DateOrder | undefined;
  onChange: (order: DateOrder) => void;
}

export function DateOrderCard({
  date,
  value,
  onChange,
}: DateOrderCardProps): ReactNode {
  const question = `Which day is ${date.text}?`;
  return (
    <Card tone={value ? 'success' : 'warning'} title={question}>
      <Text color="muted">We read the other dates the same way round.</Text>
      <View
        role="radiogroup"
        aria-label={question}
        className="flex-row flex-wrap gap-x-2"
      >
        <Pill
          role="radio"
          label={formatDate(date.dayFirst)}
          selected={value === 'day_first'}
          onPress={() => onChange('day_first')}
        />
        <Pill
          role="radio"
          label={formatDate(date.monthFirst)}
          selected={value === 'month_first'}
          onPress={() => onChange('month_first')}
        />
      </View>
    </Card>
  );
}
