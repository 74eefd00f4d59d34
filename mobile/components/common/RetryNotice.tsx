import type { ReactNode } from 'react';
import { useRegisterRetryButton } from '@/contexts/RouteStatusContext';
import { Notice } from './Notice';
import { useRetryAction } from './useRetryAction';

/** A compact `<ErrorState>`, for a secondary query. */
export function RetryNotice({ message }: { message: string }): ReactNode {
  const retryAction = useRetryAction();
  useRegisterRetryButton();
  return <Notice tone="warning" message={message} action={retryAction} />;
}
