import '@/theme/global.css';
import '@/theme/browser.css';
import { useEffect, useMemo, type ReactNode } from 'react';
import {
  OrganisationsProvider,
  useOrganisations,
} from '@/contexts/OrganisationsContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { BackgroundQueues, QueueProvider } from '@/contexts/QueueContext';
import { RegistryContext } from '@/contexts/RegistryContext';
import { useAuth, useMembership } from '@/hooks';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { subscribeToDeviceEvents } from '@/services/deviceEvents';
import type { Services } from '@/services/services';
import { SignInScreen } from './forms/sign-in';
import { MainNavigator } from './navigation/MainNavigator';
import { OnboardingNavigator } from './navigation/OnboardingNavigator';
import { createRegistry } from './navigation/registry';
import { RootProviders } from './RootProviders';

function OrganisationApp(): ReactNode {
  const { role } = useMembership();
  const registry = useMemo(() => createRegistry(role), [role]);
  useLiveUpdates();
  return (
    <RegistryContext value={registry}>
      <QueueProvider>
        <MainNavigator />
      </QueueProvider>
    </RegistryContext>
  );
}

function MembershipGuard(): ReactNode {
  const { currentMembership } = useOrganisations();
  return currentMembership ? (
    <OrganisationApp key={currentMembership.id} />
  ) : (
    <OnboardingNavigator />
  );
}

function SessionGuard(): ReactNode {
  const { session } = useAuth();
  if (!session) return <SignInScreen />;
  return (
    <QueryProvider key={session.token}>
      <OrganisationsProvider>
        <MembershipGuard />
        <BackgroundQueues />
      </OrganisationsProvider>
    </QueryProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  useEffect(() => subscribeToDeviceEvents(), []);
  return (
    <RootProviders services={services}>
      <SessionGuard />
    </RootProviders>
  );
}
