import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Registry } from '@/app/navigation/registry';
import type { RouteName } from '@/app/navigation/routes';
import {
  Avatar,
  Badge,
  Divider,
  Icon,
  Text,
  Touchable,
} from '@/components/common';
import { useRegistry } from '@/contexts/RegistryContext';
import { useAppNavigation, useIsLargeText, useMembership } from '@/hooks';
import { joinClasses } from '@/utils/classNames';
import { formatBadgeCount } from '@/utils/format';
import { Logo } from './Logo';
import { getTabLabel, useTabItems, type TabItem } from './useTabItems';

/** Rows of More that the office opens many times a day, so the rail repeats them. */
const SHORTCUT_NAMES: RouteName[] = [
  'CoverBoard',
  'Compliance',
  'Timesheets',
  'PayRuns',
  'Reports',
];

function RailButton({
  label,
  icon,
  useBadgeCount,
  isSelected,
  onPress,
}: TabItem): ReactNode {
  const badgeCount = useBadgeCount();
  return (
    <Touchable
      role="tab"
      aria-label={getTabLabel(label, badgeCount)}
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
        {label}
      </Text>
      {badgeCount > 0 && (
        <Badge label={formatBadgeCount(badgeCount)} tone="warning" />
      )}
    </Touchable>
  );
}

function getSelectedName(
  { routes: [tabsRoute, pageRoute] }: NavigationState,
  pages: Registry['pages'],
): string {
  const tabName =
    (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Home';
  const page = pages.find(({ name }) => name === pageRoute?.name);
  if (!page) return tabName;
  if (SHORTCUT_NAMES.some((name) => name === page.name)) return page.name;
  // A link opens its page over Home, wherever the page belongs.
  return tabName === 'Home' ? (page.railItem ?? 'More') : tabName;
}

/** `state` is the root stack's: the tabs, then any pages pushed over them. */
export function SideRail({ state }: { state: NavigationState }): ReactNode {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const membership = useMembership();
  const { menu, pages } = useRegistry();
  const { navigate } = useAppNavigation();
  const navigation = useNavigation();
  const selectedName = getSelectedName(state, pages);
  const tabs = useTabItems(selectedName);
  const shortcuts = SHORTCUT_NAMES.flatMap((name) =>
    menu.filter(({ destination }) => destination.name === name),
  ).map(({ title, icon, destination }): TabItem => ({
    label: title,
    icon,
    useBadgeCount: () => 0,
    isSelected: destination.name === selectedName,
    // Replaces the open pages, so that the stack does not grow all day.
    onPress: () =>
      navigation.dispatch(
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [
            ...state.routes.slice(0, 1),
            { ...destination, key: `shortcut-${destination.name}` },
          ],
        }),
      ),
  }));
  const isShortcutSelected = shortcuts.some(({ isSelected }) => isSelected);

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
      <ScrollView
        className={isLargeText ? 'w-[280px]' : 'w-[216px]'}
        contentContainerClassName="grow gap-4 p-3"
      >
        <View className="flex-row items-center gap-2.5 px-2 pb-1 pt-3.5">
          <Logo size={28} />
          <Text variant="figure" color="info" allowFontScaling={false}>
            Rotaloom
          </Text>
        </View>
        <View role="tablist" aria-label="Main" className="grow gap-1">
          {tabs.map((tab) => (
            <RailButton
              key={tab.label}
              {...tab}
              isSelected={tab.isSelected && !isShortcutSelected}
            />
          ))}
          {shortcuts.length > 0 && (
            <View className="px-3 py-2">
              <Divider />
            </View>
          )}
          {shortcuts.map((shortcut) => (
            <RailButton key={shortcut.label} {...shortcut} />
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
