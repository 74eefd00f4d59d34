import type { CoverRoutes } from './areas/cover';
import type { DocumentsRoutes } from './areas/documents';
import type { PayRoutes } from './areas/pay';
import type { PeopleRoutes } from './areas/people';
import type { SchedulingRoutes } from './areas/scheduling';
import type { ShellRoutes } from './areas/shell';
import type { TransferRoutes } from './areas/transfer';
import type { WorkerRoutes } from './areas/worker';

/** Every tab and page with its params. Params are strings, because they come from links too. */
export type RouteParams = CoverRoutes &
  DocumentsRoutes &
  PayRoutes &
  PeopleRoutes &
  SchedulingRoutes &
  ShellRoutes &
  TransferRoutes &
  WorkerRoutes;

export type RouteName = keyof RouteParams;

export type NavigateArguments = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? [name: Name, params?: RouteParams[Name]]
    : [name: Name, params: RouteParams[Name]];
}[RouteName];

export type Destination = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? { name: Name; params?: RouteParams[Name] }
    : { name: Name; params: RouteParams[Name] };
}[RouteName];

export const TAB_NAMES = [
  'Home',
  'Rota',
  'People',
  'Approvals',
  'Shifts',
  'Board',
  'Documents',
  'More',
] as const;

export type TabName = (typeof TAB_NAMES)[number];

export function isTabName(name: string): name is TabName {
  return TAB_NAMES.some((tabName) => tabName === name);
}
