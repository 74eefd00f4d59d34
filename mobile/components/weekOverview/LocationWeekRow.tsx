import type { LocationWeek } from '@rotaloom/core/contract/weekOverview';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox, RowCard, Text, type BadgeProps } from '@/components/common';
import { FillBar, FillText } from './FillSummary';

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
      <RowCard
        testID="location-week"
        className="flex-1"
        tone={badge.tone}
        title={week.locationName}
        badge={badge}
        onPress={onPress}
      >
        {week.status ? (
          <FillText week={week} />
        ) : (
          <Text color="muted">
            {week.hasPreviousShifts
              ? 'No shifts yet. Last week’s can be copied.'
              : 'No shifts yet. Open the rota to add some.'}
          </Text>
        )}
        {week.status && <FillBar week={week} />}
      </RowCard>
    </View>
  );
}
