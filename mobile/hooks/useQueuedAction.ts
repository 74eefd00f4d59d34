import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import { use, useSyncExternalStore } from 'react';
import { QueueContext, useQueue } from '@/contexts/QueueContext';
import { useToast } from '@/contexts/ToastContext';
import type {
  ActionQueue,
  ActionSummary,
  QueuedAction,
} from '@/services/actionQueue';
import type { ApiInput } from '@/services/apiClient';
import { playHaptic } from '@/services/haptics';

const NO_ACTIONS: readonly QueuedAction[] = [];

/** Replaces the queue while no organisation is selected. */
const EMPTY_QUEUE: Pick<ActionQueue, 'subscribe' | 'getActions'> = {
  subscribe: () => () => undefined,
  getActions: () => NO_ACTIONS,
};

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
  const queue = use(QueueContext) ?? EMPTY_QUEUE;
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
