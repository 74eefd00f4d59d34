import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Icon, Text, Touchable } from '@/components/common';
import { useIsPhoneLandscape } from '@/hooks';
import { joinClasses } from '@/utils/classNames';
import { getTabLabel, useTabItems, type TabItem } from './useTabItems';

/** With the 60-point buttons this makes the bar 80 points high on a phone without a home bar. */
const MIN_BOTTOM_PADDING = 19;

function TabButton({
  label,
  icon,
  useBadgeCount,
  isSelected,
  onPress,
}: TabItem): ReactNode {
  const badgeCount = useBadgeCount();
  const isCompact = useIsPhoneLandscape();
  return (
    <Touchable
      role="tab"
      aria-label={getTabLabel(label, badgeCount)}
      aria-selected={isSelected}
      onPress={onPress}
      className={joinClasses(
        'flex-1 items-center',
        isCompact
          ? 'min-h-11 flex-row justify-center gap-4'
          : 'min-h-[60px] gap-1 pt-3',
      )}
    >
      <View>
        <Icon
          name={icon}
          size={24}
          color={isSelected ? 'info-text' : 'muted'}
        />
        <View className="absolute -top-1.5 left-4 w-10 items-start">
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text
        variant="caption"
        weight="medium"
        color={isSelected ? 'info' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({
  focusedName,
}: {
  focusedName: string | undefined;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const minBottomPadding = useIsPhoneLandscape() ? 0 : MIN_BOTTOM_PADDING;
  const items = useTabItems(focusedName);
  return (
    <View
      role="tablist"
      aria-label="Main"
      className="flex-row border-t border-border bg-card"
      style={{
        paddingBottom: Math.max(insets.bottom, minBottomPadding),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {items.map((item) => (
        <TabButton key={item.label} {...item} />
      ))}
    </View>
  );
}
