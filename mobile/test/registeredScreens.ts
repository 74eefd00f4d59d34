import type { Role } from '@rotaloom/core/rules/permissions';
import { createRegistry } from '@/app/navigation/registry';
import { SAMPLE_ID } from './sampleData';

function createRouteParams(path: string) {
  return Object.fromEntries(
    Array.from(path.matchAll(/:(\w+)/g), ([, name]) => [name, SAMPLE_ID]),
  );
}

function listScreens(role: Role) {
  const { tabs, pages } = createRegistry(role);
  return [...tabs, ...pages].map(({ name, component, path }) => ({
    name,
    component,
    role,
    params: createRouteParams(path),
  }));
}

/** Every tab and page that an Admin or a worker can open, with sample params. */
export const REGISTERED_SCREENS = [
  ...listScreens('admin'),
  ...listScreens('worker'),
];
