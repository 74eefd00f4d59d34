import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import { useSyncExternalStore } from 'react';
import { useQueue } from '@/contexts/QueueContext';
import { useToast } from '@/contexts/ToastContext';
import type { ActionSummary, QueuedAction } from '@/services/actionQueue';
import type { ApiInput } from '@/services/apiClient';
import { playHaptic } from '@/services/haptics';

/**
 * A write that works offline. The returned function stores the request and the queue sends it.
 * Every `<Screen>` shows a rejection until it is dismissed.
 */
export function useQueuedAction<E extends Endpoint & { method: 'POST' }>(
  endpoint: E,
): (input: ApiInput<E>, summary: ActionSummary) => void {
  const queue = useQueue();
  const { showError } = useToast();
  return (input, summary) =>
    void queue
      .enqueue(endpoint, input, summary)
      .then(() => playHaptic('success'), showError);
}

/** Every stored action, oldest first, including rejected ones. */
export function useQueuedActions(): readonly QueuedAction[] {
  const queue = useQueue();
  return useSyncExternalStore(queue.subscribe, queue.getActions);
}

/** The newest unsent action on one record. */
export function findPendingAction(
  actions: readonly QueuedAction[],
  recordId: string | undefined,
): QueuedAction | undefined {
  return actions.findLast(
    (action) => action.recordId === recordId && action.status !== 'rejected',
  );
}

export function usePendingAction(
  recordId: string | undefined,
): QueuedAction | undefined {
  return findPendingAction(useQueuedActions(), recordId);
}
