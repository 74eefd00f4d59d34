import type { Tab } from '@/app/navigation/registry';
import { useRegistry } from '@/contexts/RegistryContext';
import { useAppNavigation } from '@/hooks';

export interface TabItem extends Tab {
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
    useBadgeCount: () => 0,
    ...tab,
    isSelected: tab.name === selectedName,
    onPress: () => navigate(tab.name),
  }));
}

export function getTabLabel(name: string, badgeCount: number): string {
  return badgeCount > 0 ? `${name}, ${badgeCount} waiting` : name;
}
