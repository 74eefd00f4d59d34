import { clientEndpoints, type Client } from '@rotaloom/core/contract/clients';
import { describeCount, describeList } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import {
  Card,
  DetailRow,
  PagedList,
  Screen,
  SearchBox,
  SplitView,
} from '@/components/common';
import { ClientDetails } from '@/components/rates/ClientDetails';
import { ClientSheet } from '@/components/rates/ClientSheet';
import {
  useAppNavigation,
  useDebouncedValue,
  useDisclosure,
  useIsWide,
  usePagedQuery,
  useRouteParams,
} from '@/hooks';
import { useDefaultSelection } from '@/hooks/useDefaultSelection';

const MAX_LISTED_LOCATIONS = 3;

function describeLocations(locations: Client['locations']): string {
  if (locations.length === 0) return 'No locations yet';
  return locations.length > MAX_LISTED_LOCATIONS
    ? describeCount(locations.length, 'location')
    : describeList(locations.map(({ name }) => name));
}

export function ClientsScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const q = useDebouncedValue(search);
  const clients = usePagedQuery(
    clientEndpoints.list,
    { query: { q } },
    { keepPrevious: true },
  );
  const addSheet = useDisclosure();
  const isWide = useIsWide();
  const { navigate } = useAppNavigation();
  const [chosenId, setChosenId] = useState<string>();
  useDefaultSelection(chosenId, clients.items[0]?.id, setChosenId);
  const selectedId = isWide ? chosenId : undefined;
  const addAction = { label: 'Add client', onPress: addSheet.open };

  function openClient(clientId: string): void {
    if (isWide) setChosenId(clientId);
    else navigate('Client', { clientId });
  }

  return (
    <SplitView
      list={
        <Screen
          title="Clients"
          scroll={false}
          toolbar={
            <SearchBox
              label="Search clients"
              value={search}
              onChange={setSearch}
            />
          }
          addAction={addAction}
        >
          <PagedList
            query={clients}
            getKey={({ id }) => id}
            renderItem={({ id, name, locations, chargeRates }) => (
              <Card
                tone={
                  locations.length > 0 && chargeRates.length > 0
                    ? 'info'
                    : 'warning'
                }
                title={name}
                selected={id === selectedId}
                onPress={() => openClient(id)}
              >
                <DetailRow icon="map-pin" text={describeLocations(locations)} />
                <DetailRow
                  icon="tag"
                  text={
                    chargeRates.length > 0
                      ? describeCount(chargeRates.length, 'charge rate')
                      : 'No charge rates yet'
                  }
                />
              </Card>
            )}
            empty={
              q
                ? {
                    icon: 'search',
                    title: 'No clients match',
                    message: 'Try another name or account code.',
                  }
                : {
                    icon: 'briefcase',
                    title: 'No clients yet',
                    message:
                      'Add the businesses you supply to see charges and margins.',
                    action: addAction,
                  }
            }
          />
          {addSheet.isOpen && (
            <ClientSheet onSaved={openClient} onClose={addSheet.close} />
          )}
        </Screen>
      }
      detail={
        selectedId && (
          <ClientDetails
            key={selectedId}
            clientId={selectedId}
            onDeleted={() => setChosenId(undefined)}
          />
        )
      }
      placeholder={{
        icon: 'tag',
        title: 'Charge rates',
        message: 'A client’s locations and rates show here.',
      }}
    />
  );
}

export function ClientScreen(): ReactNode {
  const { clientId } = useRouteParams<'Client'>();
  return (
    <ClientDetails clientId={clientId} onDeleted={useAppNavigation().goBack} />
  );
}
