import { addEventListener, getLinkingURL } from 'expo-linking';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform } from 'react-native';
import type { Destination } from '@/app/navigation/routes';
import { useRequiredContext } from './useRequiredContext';

export type StartRoute = { url: string } | { destination: Destination } | null;

interface StartRouteState {
  startRoute: StartRoute;
  setStartRoute: Dispatch<SetStateAction<StartRoute>>;
}

const StartRouteContext = createContext<StartRouteState | null>(null);

function getLaunchRoute(): StartRoute {
  const url = getLinkingURL();
  return url ? { url } : null;
}

/** Holds the route that the main navigator opens when it mounts, so a link survives sign-in. */
export function StartRouteProvider({ children }: PropsWithChildren): ReactNode {
  const [startRoute, setStartRoute] = useState(getLaunchRoute);

  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const subscription = addEventListener('url', ({ url }) =>
      setStartRoute({ url }),
    );
    return () => subscription.remove();
  }, []);

  const state = useMemo(() => ({ startRoute, setStartRoute }), [startRoute]);
  return <StartRouteContext value={state}>{children}</StartRouteContext>;
}

export function useStartRoute(): StartRouteState {
  return useRequiredContext(StartRouteContext, 'StartRouteProvider');
}
