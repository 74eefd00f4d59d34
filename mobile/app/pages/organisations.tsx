import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import type { ReactNode } from 'react';
import {
  EmptyState,
  MenuGroup,
  MenuRow,
  Notice,
  QueryView,
  Screen,
} from '@/components/common';
import { DeleteAccountRow } from '@/components/shell/DeleteAccountRow';
import { MembershipCard } from '@/components/shell/MembershipCard';
import { SignOutRow } from '@/components/shell/SignOutRow';
import { useOrganisations } from '@/contexts/OrganisationsContext';
import { useAllPages, useAppNavigation, useSession } from '@/hooks';

// No live event announces an invitation or a reopening.
const REFETCH_INTERVAL_MS = 15_000;

export function OrganisationsScreen(): ReactNode {
  const { currentMembership, hasLostAccess } = useOrganisations();
  const memberships = useAllPages(
    organisationEndpoints.listMemberships,
    {},
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
  const { email } = useSession();
  const { navigate } = useAppNavigation();
  const createAction = {
    label: 'Create organisation',
    onPress: (): void => navigate('CreateOrganisation'),
  };

  return (
    <Screen
      title="Your organisations"
      width="narrow"
      onRefresh={memberships.refetch}
    >
      {hasLostAccess && (
        <Notice
          tone="warning"
          title="Your access has ended"
          message="The organisation that you were using has closed, or has removed you. Contact them if you did not expect this."
        />
      )}
      <QueryView query={memberships}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="briefcase"
              title={hasLostAccess ? 'No organisations' : 'Welcome to Rotaloom'}
              message={`If you run an agency, set it up here. If you work for one, ask them to invite ${email}.`}
              action={createAction}
            />
          ) : (
            <>
              {items.map((membership) => (
                <MembershipCard
                  key={membership.id}
                  membership={membership}
                  isCurrent={membership.id === currentMembership?.id}
                />
              ))}
              <MenuGroup>
                <MenuRow
                  icon="plus"
                  title={createAction.label}
                  subtitle="Set up your own agency"
                  onPress={createAction.onPress}
                />
              </MenuGroup>
            </>
          )
        }
      </QueryView>
      {!currentMembership && memberships.isFetched && (
        <MenuGroup title="Account">
          <SignOutRow />
          {memberships.data && <DeleteAccountRow />}
        </MenuGroup>
      )}
    </Screen>
  );
}
