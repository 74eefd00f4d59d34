import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { parse } from 'expo-linking';
import { useEffect, type ReactNode } from 'react';
import { CreateOrganisationScreen } from '@/app/forms/create-organisation';
import { DeleteAccountScreen } from '@/app/pages/delete-account';
import { OrganisationsScreen } from '@/app/pages/organisations';
import { RouteFrame } from '@/components/shell/RouteFrame';
import { useOrganisations } from '@/contexts/OrganisationsContext';
import { useStartRoute } from '@/contexts/StartRouteContext';
import { ThemedContainer } from './ThemedContainer';

const Stack = createNativeStackNavigator();

/** The screens for a signed-in user with no organisation selected. */
export function OnboardingNavigator(): ReactNode {
  const { memberships, selectOrganisation } = useOrganisations();
  const { startRoute } = useStartRoute();

  // A link from mail names its organisation, so the user need not choose it.
  useEffect(() => {
    if (!startRoute || !('url' in startRoute)) return;
    const organisationId = parse(startRoute.url).queryParams?.organisationId;
    const membership = memberships.data?.find(
      ({ id }) => id === organisationId,
    );
    if (membership) selectOrganisation(membership.id);
  }, [startRoute, memberships.data, selectOrganisation]);

  return (
    <ThemedContainer>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <RouteFrame kind={route.name === 'Organisations' ? 'root' : 'page'}>
            {children}
          </RouteFrame>
        )}
      >
        <Stack.Screen name="Organisations" component={OrganisationsScreen} />
        <Stack.Screen
          name="CreateOrganisation"
          component={CreateOrganisationScreen}
        />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </ThemedContainer>
  );
}
