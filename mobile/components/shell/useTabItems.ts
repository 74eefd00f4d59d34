import type { IconName } from '@/components/common';
import { useRegistry } from '@/contexts/RegistryContext';
import { useAppNavigation } from '@/hooks';

export interface TabItem {
  label: string;
  icon: IconName;
  useBadgeCount: () => number;
  isSelected: boolean;
  onPress: () => void;
}

export function useTabItems(focusedName: string = 'Home'): TabItem[] {
  const { navigate } = useAppNavigation();
  const tabs = useRegistry().tabs.filter(({ isInTabBar }) => isInTabBar);
  const selectedName = tabs.some(({ name }) => name === focusedName)
    ? focusedName
    : 'More';
  return tabs.map((tab) => ({
    label: tab.name,
    icon: tab.icon,
    useBadgeCount: tab.useBadgeCount ?? (() => 0),
    isSelected: tab.name === selectedName,
    onPress: () => navigate(tab.name),
  }));
}

export function getTabLabel(name: string, badgeCount: number): string {
  return badgeCount > 0 ? `${name}, ${badgeCount} waiting` : name;
}
