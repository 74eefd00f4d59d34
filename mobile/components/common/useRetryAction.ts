import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refetchFailedQueries } from '@/services/queryClient';
import type { Action } from './Button';

/** Calls `onRetry` and refetches every failed query in use, because one outage usually fails several. */
export function useRetryAction(onRetry?: () => unknown): Action {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      Promise.all([onRetry?.(), refetchFailedQueries(queryClient)]),
  });
  return { label: isPending ? 'Trying…' : 'Retry', onPress: mutate };
}
