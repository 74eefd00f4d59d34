import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastOutlet } from '@/components/common/ToastOutlet';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { AuthProvider } from '@/contexts/AuthContext';
import { LayoutSizeProvider } from '@/contexts/LayoutSizeContext';
import { ModalQueueProvider } from '@/contexts/ModalQueueContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { StartRouteProvider } from '@/contexts/StartRouteContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import type { Services } from '@/services/services';

/** The providers that do not depend on who is signed in. */
export function RootProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <ThemeProvider>
          <ToastProvider>
            <View className="flex-1 bg-page">
              <ErrorBoundary>
                <StartRouteProvider>
                  <ModalQueueProvider>
                    <LayoutSizeProvider>
                      <AuthProvider>{children}</AuthProvider>
                    </LayoutSizeProvider>
                  </ModalQueueProvider>
                </StartRouteProvider>
              </ErrorBoundary>
              <ToastOutlet />
            </View>
          </ToastProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
