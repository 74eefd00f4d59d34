import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRegisterRetryButton } from '@/contexts/RouteStatusContext';
import { refetchFailedQueries } from '@/services/queryClient';
import type { Action } from './Button';
import { Notice } from './Notice';

/** Calls `onRetry` and refetches every failed query in use, because one outage usually fails several. */
export function useRetryAction(onRetry?: () => unknown): Action {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      Promise.all([onRetry?.(), refetchFailedQueries(queryClient)]),
  });
  return { label: isPending ? 'Trying…' : 'Retry', onPress: mutate };
}

/** A compact `<ErrorState>`, for a secondary query. */
export function RetryNotice({ message }: { message: string }): ReactNode {
  const retryAction = useRetryAction();
  useRegisterRetryButton();
  return <Notice tone="warning" message={message} action={retryAction} />;
}
