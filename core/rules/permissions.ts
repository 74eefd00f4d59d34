import type { MemberAccess } from '../contract/endpoint';

export const ROLES = ['admin', 'manager', 'worker'] as const;
export type Role = (typeof ROLES)[number];

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export interface Principal {
  role: Role;
  locationIds: readonly string[];
}

const ROLES_BY_ACCESS: Record<MemberAccess, readonly Role[]> = {
  member: ROLES,
  manager: ['admin', 'manager'],
  admin: ['admin'],
};

export function hasAccess(role: Role, access: MemberAccess): boolean {
  return ROLES_BY_ACCESS[access].includes(role);
}

export function canManageLocation(
  actor: Principal,
  locationId: string,
): boolean {
  return (
    actor.role === 'admin' ||
    (actor.role === 'manager' && actor.locationIds.includes(locationId))
  );
}

/** A Manager sees the people who share one of their locations. */
export function canViewMember(actor: Principal, member: Principal): boolean {
  return (
    actor.role === 'admin' ||
    member.locationIds.some((locationId) =>
      canManageLocation(actor, locationId),
    )
  );
}

/** A Manager edits, and opens the documents of, workers only. */
export function canManageMember(actor: Principal, member: Principal): boolean {
  return (
    actor.role === 'admin' ||
    (member.role === 'worker' && canViewMember(actor, member))
  );
}

const OWN_FIELDS = ['displayName', 'phone', 'unavailable'] as const;
const WORKER_FIELDS = [
  ...OWN_FIELDS,
  'payrollId',
  'jobIds',
  'locationIds',
  'maxWeeklyHours',
  'optedOut',
] as const;
export const MEMBER_FIELDS = [...WORKER_FIELDS, 'email', 'role'] as const;
export type MemberField = (typeof MEMBER_FIELDS)[number];

/** Within `locationIds`, a Manager adds and removes only their own locations. */
export function listEditableFields(
  actor: Principal & { id: string },
  member: Principal & { id: string },
): readonly MemberField[] {
  if (actor.role === 'admin') return MEMBER_FIELDS;
  if (actor.id === member.id) return OWN_FIELDS;
  return canManageMember(actor, member) ? WORKER_FIELDS : [];
}
