import type { LocationWeek } from '@rotaloom/core/contract/weekOverview';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  Checkbox,
  Text,
  type BadgeProps,
  type Tone,
} from '@/components/common';
import { countFilled } from './locationWeeks';
import { Legend, StackedBar } from './StackedBar';

const STATUS_BADGES = {
  empty: { label: 'Not started', tone: 'warning' },
  draft: { label: 'Draft', tone: 'neutral' },
  published: { label: 'Published', tone: 'success' },
} satisfies Record<string, BadgeProps>;

interface LocationWeekRowProps {
  week: LocationWeek;
  selected: boolean;
  onToggle: () => void;
  onPress: () => void;
}

function FillSummary({ week }: { week: LocationWeek }): ReactNode {
  const { headcount, acceptedCount, offeredCount, draftCount } = week;
  const filledCount = countFilled(week);
  const segments: { label: string; value: number; tone: Tone }[] = [
    {
      label: `${acceptedCount} accepted`,
      value: acceptedCount,
      tone: 'success',
    },
    { label: `${offeredCount} offered`, value: offeredCount, tone: 'info' },
    { label: `${draftCount} in draft`, value: draftCount, tone: 'neutral' },
  ];
  return (
    <>
      <Text color="muted">
        {`${filledCount} of ${headcount} filled`}
        {filledCount < headcount && (
          <Text
            weight="semibold"
            color="accent"
          >{` · ${headcount - filledCount} open`}</Text>
        )}
      </Text>
      <StackedBar segments={segments} maxValue={headcount} />
      <Legend entries={segments.filter(({ value }) => value > 0)} />
    </>
  );
}

export function LocationWeekRow({
  week,
  selected,
  onToggle,
  onPress,
}: LocationWeekRowProps): ReactNode {
  const badge = STATUS_BADGES[week.status ?? 'empty'];
  return (
    <View className="-ml-2.5 flex-row items-center">
      <Checkbox
        label={`Include ${week.locationName}`}
        hideLabel
        value={selected}
        onChange={onToggle}
      />
      <Card
        testID="location-week"
        className="flex-1"
        tone={badge.tone}
        title={week.locationName}
        badge={badge}
        onPress={onPress}
      >
        {week.status ? (
          <FillSummary week={week} />
        ) : (
          <Text color="muted">
            {week.hasPreviousShifts
              ? 'No shifts yet. Last week’s can be copied.'
              : 'No shifts yet.'}
          </Text>
        )}
      </Card>
    </View>
  );
}
