import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useMemo } from 'react';
import {
  isTabName,
  type Destination,
  type NavigateArguments,
  type RouteName,
  type RouteParams,
} from '@/app/navigation/routes';

interface AppNavigation {
  /** Opens a tab or pushes a page. */
  navigate: (...args: NavigateArguments) => void;
  /** Like `navigate`, but Back skips the current page. */
  replace: (...args: NavigateArguments) => void;
  openDestination: (
    destination: Destination,
    options?: { replace: boolean },
  ) => void;
  goBack: () => void;
  /** Merges into the current route's params, and so into the browser's address. */
  setParams: <Name extends RouteName>(
    params: Partial<NonNullable<RouteParams[Name]>>,
  ) => void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();

  return useMemo<AppNavigation>(() => {
    function navigate(name: RouteName, params?: object): void {
      navigation.dispatch(
        isTabName(name)
          ? CommonActions.navigate(
              'Tabs',
              { screen: name, params },
              { pop: true },
            )
          : CommonActions.navigate(name, params),
      );
    }

    function replace(name: RouteName, params?: object): void {
      if (isTabName(name)) navigate(name, params);
      else navigation.dispatch(StackActions.replace(name, params));
    }

    return {
      navigate,
      replace,
      openDestination: ({ name, params }, options) =>
        options?.replace ? replace(name, params) : navigate(name, params),
      goBack: () =>
        navigation.canGoBack() ? navigation.goBack() : navigate('Home'),
      setParams: (params) =>
        navigation.dispatch(CommonActions.setParams(params)),
    };
  }, [navigation]);
}

export function useRouteParams<Name extends RouteName>(): RouteProp<
  RouteParams,
  Name
>['params'] {
  return useRoute<RouteProp<RouteParams, Name>>().params;
}
