import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { siteRuleEndpoints } from '@rotaloom/core/contract/siteRules';
import type { ReactNode } from 'react';
import { QueryView, Screen, SelectInput } from '@/components/common';
import { NoLocationState } from '@/components/locations/NoLocationState';
import { LocationBars } from '@/components/siteRules/LocationBars';
import { RequiredTypes } from '@/components/siteRules/RequiredTypes';
import {
  useAllPages,
  useApiQuery,
  useAppNavigation,
  useRouteParams,
} from '@/hooks';
import { toNamedOption } from '@/hooks/usePickers';

function LocationRules({ locationId }: { locationId: string }): ReactNode {
  const query = useApiQuery(siteRuleEndpoints.get, {
    params: { id: locationId },
  });
  return (
    <QueryView query={query}>
      {(rules) => (
        <>
          <RequiredTypes rules={rules} />
          <LocationBars rules={rules} />
        </>
      )}
    </QueryView>
  );
}

export function SiteRulesScreen(): ReactNode {
  const params = useRouteParams<'SiteRules'>();
  const { setParams } = useAppNavigation();
  const locations = useAllPages(locationEndpoints.list, {
    query: {},
  });
  const locationId =
    params?.locationId ?? locations.data?.find(({ archived }) => !archived)?.id;

  return (
    <Screen title="Site rules" width="narrow">
      <QueryView query={locations}>
        {(items) =>
          locationId ? (
            <>
              <SelectInput
                label="Location"
                icon="map-pin"
                options={items
                  .filter(({ id, archived }) => !archived || id === locationId)
                  .map(toNamedOption)}
                values={[locationId]}
                onChange={([selectedId]) =>
                  setParams<'SiteRules'>({ locationId: selectedId })
                }
              />
              <LocationRules locationId={locationId} />
            </>
          ) : (
            <NoLocationState />
          )
        }
      </QueryView>
    </Screen>
  );
}
