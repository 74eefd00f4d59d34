import type { MemberAccess } from '@rotaloom/core/contract/endpoint';
import type { Membership } from '@rotaloom/core/contract/organisations';
import { hasAccess } from '@rotaloom/core/rules/permissions';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const MembershipContext = createContext<Membership | null>(null);

/** The current organisation (`id`, `name`, `timeZone`, `currency`) with the user's `memberId` and `role`. */
export function useMembership(): Membership {
  return useRequiredContext(MembershipContext, 'MembershipContext');
}

export function useHasAccess(access: MemberAccess): boolean {
  return hasAccess(useMembership().role, access);
}
