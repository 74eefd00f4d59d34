import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MENU_GROUPS, type MenuEntry } from '@/app/navigation/area';
import { Avatar, MenuGroup, MenuRow, Screen } from '@/components/common';
import { SignOutRow } from '@/components/shell/SignOutRow';
import { useRegistry } from '@/contexts/RegistryContext';
import {
  useAppNavigation,
  useIsExtraWide,
  useIsWide,
  useMembership,
} from '@/hooks';

type GroupName = MenuEntry['group'];

/** Puts each group in the column that has the fewest rows so far, and omits empty columns. */
function distributeGroups(
  menu: MenuEntry[],
  columnCount: number,
): GroupName[][] {
  const columns = Array.from({ length: columnCount }, (): GroupName[] => []);
  for (const group of MENU_GROUPS.filter((name) =>
    menu.some((entry) => entry.group === name),
  )) {
    const rowCounts = columns.map(
      (groups) => menu.filter((entry) => groups.includes(entry.group)).length,
    );
    columns[rowCounts.indexOf(Math.min(...rowCounts))]?.push(group);
  }
  return columns.filter((groups) => groups.length > 0);
}

export function MoreScreen(): ReactNode {
  const { displayName, name, role } = useMembership();
  const { menu } = useRegistry();
  const { navigate, openDestination } = useAppNavigation();
  const wideColumnCount = useIsExtraWide() ? 3 : 2;
  const columns = distributeGroups(menu, useIsWide() ? wideColumnCount : 1);

  function renderGroup(group: GroupName): ReactNode {
    return (
      <MenuGroup key={group} title={group}>
        {menu
          .filter((entry) => entry.group === group)
          .map((entry) => (
            <MenuRow
              key={entry.title}
              {...entry}
              onPress={() => openDestination(entry.destination)}
            />
          ))}
        {group === 'Account' && <SignOutRow />}
      </MenuGroup>
    );
  }

  return (
    <Screen title="More">
      <MenuGroup>
        <MenuRow
          leading={<Avatar name={displayName} size="large" />}
          title={displayName}
          subtitle={`${ROLE_LABELS[role]} at ${name}`}
          onPress={() => navigate('Profile')}
        />
      </MenuGroup>
      <View className="flex-row gap-5">
        {columns.map((groups, columnIndex) => (
          <View key={columnIndex} className="flex-1 gap-3">
            {groups.map(renderGroup)}
          </View>
        ))}
      </View>
    </Screen>
  );
}
