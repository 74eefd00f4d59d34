import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

/** Reports connectivity and foreground changes to react-query, which detects them itself in a browser. */
export function subscribeToDeviceEvents(): (() => void) | undefined {
  if (Platform.OS === 'web') return undefined;
  // The reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
