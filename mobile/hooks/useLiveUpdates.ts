import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/contexts/AuthContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import {
  invalidateMemberships,
  invalidateTopics,
} from '@/services/queryClient';

/** Refetches the data that the server reports as changed. */
export function useLiveUpdates(): void {
  const { live } = useServices();
  const { token } = useSession();
  const { id: organisationId } = useMembership();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      live.subscribe(
        { token, organisationId },
        {
          onChange: (topics) => void invalidateTopics(queryClient, topics),
          onConnect: () => void queryClient.invalidateQueries(),
          onReject: () => void invalidateMemberships(queryClient),
        },
      ),
    [live, token, organisationId, queryClient],
  );
}
