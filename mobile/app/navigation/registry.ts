import type { ParamListBase } from '@react-navigation/native';
import type { MemberAccess } from '@rotaloom/core/contract/endpoint';
import type { NotificationKind } from '@rotaloom/core/contract/notificationKinds';
import { hasAccess, type Role } from '@rotaloom/core/rules/permissions';
import type { IconName } from '@/components/common';
import type { Area, MenuEntry, PageScreen, TabScreen } from './area';
import { coverArea } from './areas/cover';
import { documentsArea } from './areas/documents';
import { payArea } from './areas/pay';
import { peopleArea } from './areas/people';
import { schedulingArea } from './areas/scheduling';
import { shellArea } from './areas/shell';
import { transferArea } from './areas/transfer';
import { workerArea } from './areas/worker';
import { TAB_NAMES, type Destination, type TabName } from './routes';

// Rows within a group of the More menu follow this order.
const AREAS: Area<ParamListBase>[] = [
  shellArea,
  workerArea,
  coverArea,
  peopleArea,
  schedulingArea,
  documentsArea,
  payArea,
  transferArea,
];

interface TabDefinition {
  icon: IconName;
  path: string;
  access: MemberAccess;
}

const TAB_DEFINITIONS: Record<TabName, TabDefinition> = {
  Home: { icon: 'home', path: '', access: 'member' },
  Rota: { icon: 'calendar', path: 'rota', access: 'manager' },
  People: { icon: 'users', path: 'people', access: 'manager' },
  Approvals: { icon: 'check-square', path: 'approvals', access: 'manager' },
  Shifts: { icon: 'calendar', path: 'shifts', access: 'member' },
  Board: { icon: 'repeat', path: 'board', access: 'member' },
  Documents: { icon: 'file-text', path: 'documents', access: 'member' },
  More: { icon: 'more-vertical', path: 'more', access: 'member' },
};

/** Managers open these from More. */
const WORKER_TAB_NAMES: TabName[] = ['Shifts', 'Board', 'Documents'];

interface Tab extends TabDefinition, TabScreen {
  name: TabName;
  isInTabBar: boolean;
}

/** The screens, menu rows and notification links available to one role. */
export interface Registry {
  tabs: Tab[];
  pages: (PageScreen & { name: string })[];
  menu: MenuEntry[];
  getNotificationDestination: (
    kind: NotificationKind,
    refId: string,
  ) => Destination;
}

export function createRegistry(role: Role): Registry {
  function isPermitted({
    access = 'member',
  }: {
    access?: MemberAccess;
  }): boolean {
    return hasAccess(role, access);
  }

  const tabs = TAB_NAMES.flatMap((name) =>
    AREAS.flatMap((area) => area.tabs?.[name] ?? []).map((screen) => ({
      ...screen,
      ...TAB_DEFINITIONS[name],
      name,
      isInTabBar: role === 'worker' || !WORKER_TAB_NAMES.includes(name),
    })),
  ).filter(isPermitted);
  const pages = AREAS.flatMap((area) => Object.entries(area.pages))
    .map(([name, page]) => ({ ...page, name }))
    .filter(isPermitted);
  const routeNames = new Set([...tabs, ...pages].map(({ name }) => name));

  return {
    tabs,
    pages,
    menu: AREAS.flatMap((area) => area.menu ?? []).filter(
      (entry) => isPermitted(entry) && routeNames.has(entry.destination.name),
    ),
    getNotificationDestination: (kind, refId) =>
      AREAS.flatMap(
        (area) => area.notifications?.[kind]?.(refId, role) ?? [],
      ).find(({ name }) => routeNames.has(name)) ?? { name: 'Notifications' },
  };
}
