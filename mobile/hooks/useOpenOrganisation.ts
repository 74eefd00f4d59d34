import type { Destination } from '@/app/navigation/routes';
import { useOrganisations } from '@/contexts/OrganisationsContext';
import { useStartRoute } from '@/contexts/StartRouteContext';
import { useAppNavigation } from './useAppNavigation';

/** Without a `destination`, the organisation opens on the pending link or else on Home. */
export function useOpenOrganisation(): (
  organisationId: string,
  destination?: Destination,
) => void {
  const { currentMembership, selectOrganisation } = useOrganisations();
  const { setStartRoute } = useStartRoute();
  const { openDestination } = useAppNavigation();

  return (organisationId, destination) => {
    if (organisationId === currentMembership?.id) {
      openDestination(destination ?? { name: 'Home' });
      return;
    }
    if (destination) setStartRoute({ destination });
    selectOrganisation(organisationId);
  };
}
