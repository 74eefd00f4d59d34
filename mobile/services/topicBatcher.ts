import type { Topic } from '@rotaloom/core/contract/topics';

const MIN_BATCH_INTERVAL_MS = 500;

/**
 * Calls `refresh` at once for the first topics, and batches those that arrive meanwhile.
 * Otherwise a burst of events would abort each refetch before it could finish.
 */
export function createTopicBatcher(
  refresh: (topics: Topic[]) => Promise<void>,
): (topics: readonly Topic[]) => Promise<void> {
  const pendingTopics = new Set<Topic>();
  let isRefreshing = false;

  return async (topics) => {
    for (const topic of topics) pendingTopics.add(topic);
    if (isRefreshing) return;
    isRefreshing = true;
    while (pendingTopics.size > 0) {
      const batch = [...pendingTopics];
      pendingTopics.clear();
      await Promise.allSettled([
        refresh(batch),
        new Promise((resolve) => setTimeout(resolve, MIN_BATCH_INTERVAL_MS)),
      ]);
    }
    isRefreshing = false;
  };
}
