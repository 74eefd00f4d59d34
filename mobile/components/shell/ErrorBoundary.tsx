import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, EmptyState } from '@/components/common';

interface ErrorBoundaryProps extends PropsWithChildren {
  onGoBack?: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    const { children, onGoBack } = this.props;
    if (!this.state.hasError) return children;
    return (
      <View className="flex-1 items-center justify-center bg-page">
        <EmptyState
          icon="alert-triangle"
          title="This screen stopped working"
          message="Nothing you saved has been lost."
          action={{
            label: 'Try again',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
        {onGoBack && (
          <Button
            label="Go back"
            variant="plain"
            className="-mt-10"
            onPress={onGoBack}
          />
        )}
      </View>
    );
  }
}
