import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { EmptyState, LoadingState, Screen } from '@/components/common';
import { isNotificationKind } from '@/components/notifications/kindStyles';
import {
  isAccessible,
  useOrganisations,
} from '@/contexts/OrganisationsContext';
import { useRegistry } from '@/contexts/RegistryContext';
import { useAppNavigation, useMembership, useRouteParams } from '@/hooks';
import { useOpenOrganisation } from '@/hooks/useOpenOrganisation';

/** The target of mail links and push messages: switches organisation, then opens the subject. */
export function OpenNotificationScreen(): ReactNode {
  const currentId = useMembership().id;
  const {
    organisationId = currentId,
    kind = '',
    refId,
  } = useRouteParams<'OpenNotification'>() ?? {};
  const { memberships } = useOrganisations();
  const { getNotificationDestination } = useRegistry();
  const { navigate, openDestination } = useAppNavigation();
  const openOrganisation = useOpenOrganisation();
  const isMember = memberships.data
    ?.filter(isAccessible)
    .some(({ id }) => id === organisationId);

  const redirect = useEffectEvent(() => {
    if (organisationId !== currentId)
      openOrganisation(organisationId, {
        name: 'OpenNotification',
        params: { kind, refId },
      });
    else
      openDestination(
        refId && isNotificationKind(kind)
          ? getNotificationDestination(kind, refId)
          : { name: 'Notifications' },
        { replace: true },
      );
  });

  useEffect(() => {
    if (isMember) redirect();
  }, [isMember]);

  return (
    <Screen title="Notification" width="narrow">
      {isMember ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="lock"
          title="This is for another organisation"
          message="Join it first if you have been invited, or sign in with the address that the e-mail was sent to."
          action={{
            label: 'Your organisations',
            onPress: () => navigate('Organisations'),
          }}
        />
      )}
    </Screen>
  );
}
