import type { MemberAccess } from '@rotaloom/core/contract/endpoint';
import type { NotificationKind } from '@rotaloom/core/contract/notificationKinds';
import type { Role } from '@rotaloom/core/rules/permissions';
import type { ComponentType } from 'react';
import type { IconName, Tone } from '@/components/common';
import type { Destination, RouteName, TabName } from './routes';

export interface TabScreen {
  component: ComponentType;
  useBadgeCount?: () => number;
}

export interface PageScreen {
  component: ComponentType;
  /** The link under /app, such as `people/:memberId`. Other params go in the query string. */
  path: string;
  /** The browser tab's title. */
  title: string;
  access: MemberAccess;
  /** The side rail's item that this page belongs to, if it is not More. */
  railItem?: RouteName;
}

export const MENU_GROUPS = [
  'Team',
  'Pay',
  'Organisation',
  'Data',
  'My work',
  'Account',
] as const;

export interface MenuEntry {
  group: (typeof MENU_GROUPS)[number];
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  /** The row shows for the roles that can open this. */
  destination: Destination;
  /** Restricts the row further than its destination does. */
  access?: MemberAccess;
}

/** What one area of the product adds to the app's navigation. */
export interface Area<Routes> {
  tabs?: Partial<Record<TabName, TabScreen>>;
  pages: Record<Exclude<keyof Routes, TabName>, PageScreen>;
  menu?: MenuEntry[];
  /** The screen that each kind of notification opens. */
  notifications?: Partial<
    Record<NotificationKind, (refId: string, role: Role) => Destination>
  >;
}
