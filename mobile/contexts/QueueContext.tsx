import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useApi } from '@/hooks/useApi';
import { ActionQueue } from '@/services/actionQueue';
import { invalidateTopics } from '@/services/queryClient';
import { getStorageKey } from '@/services/userStorage';
import { useSession } from './AuthContext';
import { MembershipContext, useMembership } from './MembershipContext';
import { isAccessible, useOrganisations } from './OrganisationsContext';
import { useToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

export const QueueContext = createContext<ActionQueue | null>(null);

export function QueueProvider({ children }: PropsWithChildren): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const storageKey = getStorageKey(
    'queue',
    useSession().userId,
    useMembership().id,
  );
  const queue = useMemo(() => new ActionQueue(storageKey), [storageKey]);

  useEffect(() => {
    void queue.start({
      sendAction: ({ endpoint, input, idempotencyKey }) =>
        api.request(endpoint, input, { idempotencyKey }),
      refreshData: ({ endpoint }) =>
        invalidateTopics(queryClient, endpoint.topics),
      onSuccess({ successMessage }) {
        if (successMessage) showToast(successMessage);
      },
    });
    function flushIfActive(isActive: boolean): void {
      if (isActive) void queue.flush();
    }
    const unsubscribeFromOnline = onlineManager.subscribe(flushIfActive);
    const unsubscribeFromFocus = focusManager.subscribe(flushIfActive);
    return () => {
      unsubscribeFromOnline();
      unsubscribeFromFocus();
      queue.stop();
    };
  }, [queue, api, queryClient, showToast]);

  return <QueueContext value={queue}>{children}</QueueContext>;
}

/** Sends what was queued in the user's other organisations before they switched. */
export function BackgroundQueues(): ReactNode {
  const { memberships, currentMembership } = useOrganisations();
  return memberships.data
    ?.filter(
      (membership) =>
        isAccessible(membership) && membership !== currentMembership,
    )
    .map((membership) => (
      <MembershipContext key={membership.id} value={membership}>
        <QueueProvider />
      </MembershipContext>
    ));
}

export function useQueue(): ActionQueue {
  return useRequiredContext(QueueContext, 'QueueProvider');
}
