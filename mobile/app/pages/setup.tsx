import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import type { ReactNode } from 'react';
import {
  Button,
  MenuGroup,
  MenuRow,
  QueryView,
  Screen,
} from '@/components/common';
import {
  isSetupComplete,
  SetupSteps,
} from '@/components/organisation/SetupSteps';
import { useApiQuery, useAppNavigation, useMembership } from '@/hooks';

export function SetupScreen(): ReactNode {
  const { name } = useMembership();
  const { navigate } = useAppNavigation();
  const organisation = useApiQuery(organisationEndpoints.get, {});
  return (
    <Screen
      title="Setup"
      subtitle={`You are an Admin of ${name}`}
      width="narrow"
      onRefresh={organisation.refetch}
    >
      <QueryView query={organisation}>
        {({ setup }) => (
          <>
            <SetupSteps setup={setup} />
            {isSetupComplete(setup) && (
              <Button
                label="Build a rota"
                icon="calendar"
                onPress={() => navigate('Rota')}
              />
            )}
            <MenuGroup title="Moving from another system?">
              <MenuRow
                title="Import a spreadsheet"
                subtitle="Bring in locations, jobs and people in minutes"
                icon="upload"
                tone="accent"
                onPress={() => navigate('Import')}
              />
            </MenuGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
