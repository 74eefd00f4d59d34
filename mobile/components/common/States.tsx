import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useRegisterRetryButton } from '@/contexts/RouteStatusContext';
import { useTheme } from '@/contexts/ThemeContext';
import {
  ConnectionError,
  describeError,
  isUnavailable,
} from '@/services/apiErrors';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useRetryAction } from './useRetryAction';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-5 py-12">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-inset">
        <Icon name={icon} size={28} color="muted-inset" />
      </View>
      <Text
        variant="section"
        role="heading"
        aria-level={2}
        className="text-center"
      >
        {title}
      </Text>
      <Text color="muted" className="max-w-xs text-center web:text-balance">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-[140px]" />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

function RetryState({ error, onRetry }: ErrorStateProps): ReactNode {
  const retryAction = useRetryAction(onRetry);
  useRegisterRetryButton();
  const isConnectionError = error instanceof ConnectionError;
  return (
    <EmptyState
      icon={isConnectionError ? 'wifi-off' : 'alert-circle'}
      title={isConnectionError ? 'Can’t reach Rotaloom' : 'Couldn’t load this'}
      message={describeError(error)}
      action={retryAction}
    />
  );
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  return isUnavailable(error) ? (
    <EmptyState
      icon="slash"
      title="Not available"
      message={describeError(error)}
    />
  ) : (
    <RetryState error={error} onRetry={onRetry} />
  );
}

export function LoadingState(): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="items-center py-12">
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.info}
      />
    </View>
  );
}

export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** For a parent that does not scroll, where large text can push Retry off screen. */
  scrollsError?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading or error state until it has data. Cached data survives a failed refetch. */
export function QueryView<Data>({
  query: { data, error, refetch },
  scrollsError,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (data !== undefined && !isUnavailable(error)) return children(data);
  if (!error) return <LoadingState />;
  const errorState = <ErrorState error={error} onRetry={refetch} />;
  return scrollsError ? <ScrollView>{errorState}</ScrollView> : errorState;
}
