import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PushBanner } from '@/components/notifications/PushBanner';
import { RouteFrame } from '@/components/shell/RouteFrame';
import { SideRail } from '@/components/shell/SideRail';
import { TabBar } from '@/components/shell/TabBar';
import { useRegistry } from '@/contexts/RegistryContext';
import { useStartRoute } from '@/contexts/StartRouteContext';
import { useIsWide } from '@/hooks';
import { createLinking, getInitialState } from './linking';
import { ThemedContainer } from './ThemedContainer';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function TabNavigator(): ReactNode {
  const { tabs } = useRegistry();
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) =>
        !isWide && <TabBar focusedName={state.routes[state.index]?.name} />
      }
    >
      {tabs.map(({ name, component, isInTabBar }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: name }}
          layout={({ children }) => (
            <RouteFrame kind={isInTabBar ? 'root' : 'page'}>
              {children}
            </RouteFrame>
          )}
        />
      ))}
    </Tabs.Navigator>
  );
}

/** The tabs, with pages pushed over them. The side rail is outside the stack, so it stays visible. */
export function MainNavigator(): ReactNode {
  const registry = useRegistry();
  const isWide = useIsWide();
  const { startRoute, setStartRoute } = useStartRoute();
  const linking = useMemo(() => createLinking(registry), [registry]);
  const [initialState] = useState(() => getInitialState(startRoute, linking));

  function clearStartRoute(): void {
    // The first screen may already have set a route for another organisation's navigator.
    setStartRoute((current) => (current === startRoute ? null : current));
  }

  return (
    <ThemedContainer
      linking={linking}
      initialState={initialState}
      onReady={clearStartRoute}
      onStateChange={clearStartRoute}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ children, state }) => (
          <View className="flex-1 flex-row">
            {isWide && <SideRail state={state} />}
            <View role="main" className="flex-1">
              {children}
            </View>
            <PushBanner />
          </View>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group
          screenLayout={({ children }) => (
            <RouteFrame kind="page">{children}</RouteFrame>
          )}
        >
          {registry.pages.map(({ name, component, title }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ title }}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </ThemedContainer>
  );
}
