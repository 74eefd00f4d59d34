import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Badge, Icon, Text, Touchable } from '@/components/common';
import { useAppNavigation, useMembership } from '@/hooks';
import { joinClasses } from '@/utils/classNames';
import { formatNumber } from '@/utils/format';
import { Logo } from './Logo';
import { getTabLabel, useTabItems, type TabItem } from './useTabItems';

function RailButton({
  name,
  icon,
  useBadgeCount,
  isSelected,
  onPress,
}: TabItem): ReactNode {
  const badgeCount = useBadgeCount();
  return (
    <Touchable
      role="tab"
      aria-label={getTabLabel(name, badgeCount)}
      aria-selected={isSelected}
      onPress={onPress}
      className={joinClasses(
        'min-h-11 flex-row items-center gap-3 rounded-lg px-3',
        isSelected ? 'bg-info-tint' : 'bg-card',
      )}
    >
      <Icon name={icon} color={isSelected ? 'info-text' : 'foreground'} />
      <Text
        variant="title"
        weight="medium"
        color={isSelected ? 'info' : 'foreground'}
        className="flex-1"
      >
        {name}
      </Text>
      {badgeCount > 0 && (
        <Badge label={formatNumber(badgeCount)} tone="warning" />
      )}
    </Touchable>
  );
}

export function SideRail({
  focusedName,
}: {
  focusedName: string | undefined;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const items = useTabItems(focusedName);
  const membership = useMembership();
  const { navigate } = useAppNavigation();

  return (
    <View
      role="navigation"
      className="border-r border-border bg-card"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <ScrollView className="w-52" contentContainerClassName="grow gap-4 p-3">
        <View className="flex-row items-center gap-2.5 px-2 pb-1 pt-3.5">
          <Logo size={28} />
          <Text variant="figure" color="info" allowFontScaling={false}>
            Rotaloom
          </Text>
        </View>
        <View role="tablist" aria-label="Main" className="grow gap-1">
          {items.map((item) => (
            <RailButton key={item.name} {...item} />
          ))}
        </View>
        <Touchable
          aria-label={`${membership.name}, switch organisation`}
          onPress={() => navigate('Organisations')}
          className="flex-row items-center gap-2.5 rounded-lg bg-card p-2"
        >
          <Avatar name={membership.name} size="small" square />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1}>
              {membership.name}
            </Text>
            <Text variant="caption" color="muted">
              {ROLE_LABELS[membership.role]}
            </Text>
          </View>
        </Touchable>
      </ScrollView>
    </View>
  );
}
