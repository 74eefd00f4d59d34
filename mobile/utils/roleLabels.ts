import type { Role } from '@rotaloom/core/rules/permissions';

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  manager: 'Manager',
  worker: 'Worker',
};
