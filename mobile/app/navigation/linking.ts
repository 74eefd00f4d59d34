import {
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StartRoute } from '@/contexts/StartRouteContext';
import type { Registry } from './registry';
import { isTabName } from './routes';

export type Linking = LinkingOptions<{
  Tabs: NavigatorScreenParams<ParamListBase>;
}>;

const APP_PATH_PATTERN = /\/app([/?].*)?$/;
const HOME_STATE: InitialState = { routes: [{ name: 'Tabs' }] };

function mapNamesToPaths(
  screens: { name: string; path: string }[],
): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

export function createLinking({ tabs, pages }: Registry): Linking {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  return {
    // Links in mail start with the server's address.
    prefixes: [createURL(''), ...(serverUrl ? [serverUrl] : [])],
    // StartRouteProvider holds the launch URL, and passes it on once.
    getInitialURL: () => null,
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: mapNamesToPaths(tabs) },
        ...mapNamesToPaths(pages),
      },
    },
  };
}

/** A link to a screen that is unknown, or not permitted for the role, opens Home. */
export function getInitialState(
  startRoute: StartRoute,
  { config }: Linking,
): InitialState {
  if (!startRoute) return HOME_STATE;
  if ('url' in startRoute)
    return (
      getStateFromPath(
        APP_PATH_PATTERN.exec(startRoute.url)?.[0] ?? '',
        config,
      ) ?? HOME_STATE
    );
  const { destination } = startRoute;
  return isTabName(destination.name)
    ? { routes: [{ name: 'Tabs', state: { routes: [destination] } }] }
    : { routes: [{ name: 'Tabs' }, destination] };
}
