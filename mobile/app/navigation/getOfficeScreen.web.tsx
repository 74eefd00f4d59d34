import { useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType, type ReactNode } from 'react';
import { ErrorState, LoadingState } from '@/components/common/States';
import { ConnectionError } from '@/services/apiErrors';
import type { OfficeScreenName } from './getOfficeScreen';

/** The dynamic import makes the office screens a separate script, which workers never run. */
export function getOfficeScreen(name: OfficeScreenName): ComponentType {
  return function OfficeScreen(): ReactNode {
    // Unlike `React.lazy`, a query retries a failed import on reconnect.
    const { data: screens, isError } = useQuery({
      queryKey: ['officeScreens'],
      queryFn: () => import('./officeScreens'),
      staleTime: Infinity,
      gcTime: Infinity,
    });
    if (screens) return createElement(screens[name]);
    if (!isError) return <LoadingState />;
    return (
      <ErrorState
        error={new ConnectionError('network')}
        // A reload also recovers from a deployment that removed this version's script.
        onRetry={() => location.reload()}
      />
    );
  };
}
