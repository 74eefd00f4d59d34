import { TOPICS } from '@rotaloom/core/contract/topics';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/contexts/AuthContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { emitImportProgress } from '@/services/importProgress';
import {
  invalidateMemberships,
  invalidateTopics,
} from '@/services/queryClient';
import { createTopicBatcher } from '@/services/topicBatcher';

/** Refetches the data that the server reports as changed. */
export function useLiveUpdates(): void {
  const { live } = useServices();
  const { token } = useSession();
  const { id: organisationId } = useMembership();
  const queryClient = useQueryClient();

  useEffect(() => {
    const refreshTopics = createTopicBatcher((topics) =>
      invalidateTopics(queryClient, topics),
    );
    return live.subscribe(
      { token, organisationId },
      {
        onChange: (topics) => void refreshTopics(topics),
        onImportProgress: emitImportProgress,
        onConnect: () => void refreshTopics(TOPICS),
        onReject: () => void invalidateMemberships(queryClient),
      },
    );
  }, [live, token, organisationId, queryClient]);
}
