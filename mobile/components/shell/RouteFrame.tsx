import { useIsFocused } from '@react-navigation/native';
import type { ContextType, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { RouteStatusProvider } from '@/contexts/RouteStatusContext';
import { ScreenKindContext } from '@/contexts/ScreenKindContext';
import { useAppNavigation } from '@/hooks';
import { joinClasses } from '@/utils/classNames';
import { ErrorBoundary } from './ErrorBoundary';

/** Wraps every route of every navigator. */
export function RouteFrame({
  kind,
  children,
}: PropsWithChildren<{
  kind: ContextType<typeof ScreenKindContext>;
}>): ReactNode {
  const { goBack } = useAppNavigation();
  const isFocused = useIsFocused();
  return (
    // In a browser an unfocused tab is only covered, so the keyboard would still reach it.
    <View className={joinClasses('flex-1', !isFocused && 'web:invisible')}>
      <ScreenKindContext value={kind}>
        <ErrorBoundary onGoBack={kind === 'page' ? goBack : undefined}>
          <RouteStatusProvider>{children}</RouteStatusProvider>
        </ErrorBoundary>
      </ScreenKindContext>
    </View>
  );
}
