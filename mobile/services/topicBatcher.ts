import type { Topic } from '@rotaloom/core/contract/topics';

const MIN_BATCH_INTERVAL_MS = 500;
const MAX_BATCH_INTERVAL_MS = 4000;
const BACKOFF_FACTOR = 1.5;

/**
 * Calls `refresh` at once for the first topics, and batches those that arrive meanwhile.
 * Otherwise a burst of events would abort each refetch before it could finish.
 * The interval grows while events keep coming, which spares the server at its busiest.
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
    let intervalMs = MIN_BATCH_INTERVAL_MS;
    while (pendingTopics.size > 0) {
      const batch = [...pendingTopics];
      pendingTopics.clear();
      await Promise.allSettled([
        refresh(batch),
        new Promise((resolve) => setTimeout(resolve, intervalMs)),
      ]);
      intervalMs = Math.min(intervalMs * BACKOFF_FACTOR, MAX_BATCH_INTERVAL_MS);
    }
    isRefreshing = false;
  };
}
