import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  MenuGroup,
  MenuRow,
  Pill,
  Screen,
  type PillOption,
} from '@/components/common';
import { DeleteAccountRow } from '@/components/shell/DeleteAccountRow';
import { SignOutRow } from '@/components/shell/SignOutRow';
import type { ThemePreference } from '@/contexts/ThemeContext';
import {
  useAppNavigation,
  useHasAccess,
  useMembership,
  useTheme,
} from '@/hooks';

const THEME_OPTIONS: PillOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactNode {
  const { name } = useMembership();
  const isAdmin = useHasAccess('admin');
  const { preference, setPreference } = useTheme();
  const { navigate } = useAppNavigation();

  return (
    <Screen title="Settings" width="narrow">
      <MenuGroup>
        <MenuRow
          leading={<Avatar name={name} square />}
          title="Switch organisation"
          subtitle={`You are in ${name}`}
          onPress={() => navigate('Organisations')}
        />
        {isAdmin && (
          <MenuRow
            icon="sliders"
            title="Organisation settings"
            subtitle="Name, time zone and rules"
            onPress={() => navigate('OrganisationSettings')}
          />
        )}
        <MenuRow
          icon="bell"
          tone="warning"
          title="Notification settings"
          subtitle="Push and e-mail, by kind"
          onPress={() => navigate('NotificationSettings')}
        />
      </MenuGroup>
      <MenuGroup title="Theme">
        <View
          role="radiogroup"
          aria-label="Theme"
          className="flex-row flex-wrap gap-x-2 px-4 py-2.5"
        >
          {THEME_OPTIONS.map(({ value, label }) => (
            <Pill
              key={value}
              role="radio"
              label={label}
              selected={value === preference}
              onPress={() => setPreference(value)}
            />
          ))}
        </View>
      </MenuGroup>
      <MenuGroup title="Account">
        <MenuRow
          icon="smartphone"
          tone="success"
          title="Signed-in devices"
          subtitle="Sign out of a lost or old one"
          onPress={() => navigate('Devices')}
        />
        <MenuRow
          icon="download"
          tone="accent"
          title="Download my data"
          subtitle="A copy of what is held about you"
          onPress={() => navigate('PersonalData')}
        />
        <SignOutRow />
      </MenuGroup>
      <MenuGroup title="Leaving Rotaloom">
        {isAdmin && (
          <MenuRow
            icon="archive"
            tone="danger"
            title="Close organisation"
            subtitle="Can be undone for 30 days"
            onPress={() => navigate('CloseOrganisation')}
          />
        )}
        <DeleteAccountRow />
      </MenuGroup>
    </Screen>
  );
}
