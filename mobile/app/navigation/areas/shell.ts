import { CreateOrganisationScreen } from '@/app/forms/create-organisation';
import { DevicesScreen } from '@/app/pages/devices';
import { NotificationSettingsScreen } from '@/app/pages/notification-settings';
import { NotificationsScreen } from '@/app/pages/notifications';
import { OpenNotificationScreen } from '@/app/pages/open-notification';
import { OrganisationsScreen } from '@/app/pages/organisations';
import { SettingsScreen } from '@/app/pages/settings';
import { MoreScreen } from '@/app/tabs/more';
import type { Area } from '../area';

export type ShellRoutes = {
  More: undefined;
  Organisations: undefined;
  CreateOrganisation: undefined;
  Notifications: undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  Devices: undefined;
  OpenNotification:
    { organisationId?: string; kind?: string; refId?: string } | undefined;
};

export const shellArea: Area<ShellRoutes> = {
  tabs: { More: { component: MoreScreen } },
  pages: {
    Organisations: {
      component: OrganisationsScreen,
      path: 'organisations',
      title: 'Your organisations',
      access: 'member',
    },
    CreateOrganisation: {
      component: CreateOrganisationScreen,
      path: 'organisations/new',
      title: 'Create organisation',
      access: 'member',
    },
    Notifications: {
      component: NotificationsScreen,
      path: 'notifications',
      title: 'Notifications',
      access: 'member',
    },
    Settings: {
      component: SettingsScreen,
      path: 'settings',
      title: 'Settings',
      access: 'member',
    },
    NotificationSettings: {
      component: NotificationSettingsScreen,
      path: 'settings/notifications',
      title: 'Notification settings',
      access: 'member',
    },
    Devices: {
      component: DevicesScreen,
      path: 'settings/devices',
      title: 'Signed-in devices',
      access: 'member',
    },
    OpenNotification: {
      component: OpenNotificationScreen,
      path: 'open',
      title: 'Notification',
      access: 'member',
    },
  },
  menu: [
    {
      group: 'My work',
      title: 'My shifts',
      subtitle: 'Shifts you work yourself',
      icon: 'calendar',
      tone: 'info',
      destination: { name: 'Shifts' },
      access: 'manager',
    },
    {
      group: 'My work',
      title: 'Board',
      subtitle: 'Open shifts and swaps to take',
      icon: 'repeat',
      tone: 'accent',
      destination: { name: 'Board' },
      access: 'manager',
    },
    {
      group: 'My work',
      title: 'My documents',
      subtitle: 'Your checks and certificates',
      icon: 'file-text',
      tone: 'success',
      destination: { name: 'Documents' },
      access: 'manager',
    },
    {
      group: 'Account',
      title: 'Notifications',
      subtitle: 'Everything you have been told',
      icon: 'bell',
      tone: 'warning',
      destination: { name: 'Notifications' },
    },
    {
      group: 'Account',
      title: 'Settings',
      subtitle: 'Alerts, theme and devices',
      icon: 'settings',
      tone: 'neutral',
      destination: { name: 'Settings' },
    },
  ],
};
