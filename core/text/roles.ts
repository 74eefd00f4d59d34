import type { Role } from '../rules/permissions';

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  manager: 'Manager',
  worker: 'Worker',
};
