import {
  organisationEndpoints,
  type Membership,
} from '@rotaloom/core/contract/organisations';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAllPages } from '@/hooks/usePagedQuery';
import { useStoredState } from '@/hooks/useStoredState';
import { deleteQueuesExcept, getStorageKey } from '@/services/userStorage';
import { useSession } from './AuthContext';
import { MembershipContext } from './MembershipContext';
import { useRequiredContext } from './useRequiredContext';

interface Organisations {
  memberships: UseQueryResult<Membership[]>;
  currentMembership: Membership | null;
  /** The last selected organisation is no longer in `memberships`. */
  hasLostAccess: boolean;
  selectOrganisation: (organisationId: string) => void;
}

const RECONNECT_POLL_INTERVAL_MS = 5000;

const OrganisationsContext = createContext<Organisations | null>(null);

export function isAccessible({ status, closedAt }: Membership): boolean {
  return status === 'active' && closedAt === null;
}

export function OrganisationsProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { userId } = useSession();
  const queryClient = useQueryClient();
  const selection = useStoredState<string | null>(
    getStorageKey('preference', userId, 'organisationId'),
    null,
  );
  // While offline this query doubles as the probe that detects the server's return.
  const memberships = useAllPages(
    organisationEndpoints.listMemberships,
    {},
    { refetchInterval: useIsOnline() ? false : RECONNECT_POLL_INTERVAL_MS },
  );
  const { data, isFetchedAfterMount, isSuccess } = memberships;

  // Losing a membership deletes that organisation's cache and queue.
  useEffect(() => {
    if (!isSuccess || !isFetchedAfterMount) return;
    const organisationIds = data.filter(isAccessible).map(({ id }) => id);
    queryClient.removeQueries({
      predicate: ({ meta }) =>
        !!meta?.organisationId &&
        !organisationIds.includes(meta.organisationId),
    });
    void deleteQueuesExcept(userId, organisationIds);
  }, [data, isSuccess, isFetchedAfterMount, queryClient, userId]);

  if (!selection.isLoaded) return null;
  const currentMembership =
    data?.filter(isAccessible).find(({ id }) => id === selection.value) ?? null;
  const hasLostAccess =
    selection.value !== null &&
    data !== undefined &&
    !data.some(({ id }) => id === selection.value);

  return (
    <OrganisationsContext
      value={{
        memberships,
        currentMembership,
        hasLostAccess,
        selectOrganisation: selection.setValue,
      }}
    >
      <MembershipContext value={currentMembership}>
        {children}
      </MembershipContext>
    </OrganisationsContext>
  );
}

export function useOrganisations(): Organisations {
  return useRequiredContext(OrganisationsContext, 'OrganisationsProvider');
}
