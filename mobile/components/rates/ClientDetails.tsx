import { clientEndpoints, type Client } from '@rotaloom/core/contract/clients';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { useState, type ReactNode } from 'react';
import {
  Button,
  IconButton,
  MenuGroup,
  MenuRow,
  QueryView,
  Screen,
} from '@/components/common';
import { ConfirmDialog, DeleteButton, OptionPicker } from '@/components/modals';
import {
  useAllPages,
  useApiMutation,
  useApiQuery,
  useDisclosure,
} from '@/hooks';
import { toNamedOption } from '@/hooks/usePickers';
import { ChargeRates } from './ChargeRates';
import { ClientSheet } from './ClientSheet';
import { RepriceHint } from './RepriceHint';

function ClientLocations({ client }: { client: Client }): ReactNode {
  const picker = useDisclosure();
  const [removedLocation, setRemovedLocation] =
    useState<Client['locations'][number]>();
  const locations = useAllPages(locationEndpoints.list, {
    query: { archived: false },
  });
  const updateLocation = useApiMutation(locationEndpoints.update);

  return (
    <>
      <MenuGroup title="Locations">
        {client.locations.map((location) => (
          <MenuRow
            key={location.id}
            icon="map-pin"
            title={location.name}
            trailing={
              <IconButton
                icon="x"
                color="muted"
                label={`Remove ${location.name}`}
                onPress={() => setRemovedLocation(location)}
              />
            }
          />
        ))}
        <MenuRow
          icon="plus"
          title="Add a location"
          subtitle={
            updateLocation.isPending && !removedLocation ? 'Adding…' : undefined
          }
          onPress={picker.open}
        />
      </MenuGroup>
      {picker.isOpen && (
        <OptionPicker
          title="Add a location"
          options={(locations.data ?? [])
            .filter(({ clientId }) => clientId === null)
            .map(toNamedOption)}
          optionsQuery={locations}
          selectedValues={[]}
          emptyMessage="There is no location without a client. Add one under Locations."
          onSelect={({ value }) =>
            updateLocation.mutate({
              params: { id: value },
              body: { clientId: client.id },
            })
          }
          onClose={picker.close}
        />
      )}
      {removedLocation && (
        <ConfirmDialog
          title={`Remove ${removedLocation.name} from this client?`}
          message={`Shifts accepted there from now on will not be charged to ${client.name}.`}
          confirmLabel="Remove"
          destructive
          onConfirm={() =>
            updateLocation.mutateAsync({
              params: { id: removedLocation.id },
              body: { clientId: null },
            })
          }
          onClose={() => setRemovedLocation(undefined)}
        />
      )}
    </>
  );
}

interface ClientDetailsProps {
  clientId: string;
  onDeleted: () => void;
}

export function ClientDetails({
  clientId,
  onDeleted,
}: ClientDetailsProps): ReactNode {
  const params = { id: clientId };
  const query = useApiQuery(clientEndpoints.get, { params });
  const deleteClient = useApiMutation(clientEndpoints.delete, {
    successMessage: 'Client deleted',
  });
  const editSheet = useDisclosure();

  return (
    <Screen
      title={query.data?.name ?? 'Client'}
      subtitle={
        query.data?.accountCode
          ? `Account ${query.data.accountCode}`
          : undefined
      }
      width="narrow"
      onRefresh={query.refetch}
      action={
        query.data && (
          <Button
            label="Edit"
            accessibilityLabel="Edit client"
            variant="tinted"
            size="small"
            onPress={editSheet.open}
          />
        )
      }
    >
      <QueryView query={query}>
        {(client) => (
          <>
            <ClientLocations client={client} />
            <ChargeRates client={client} />
            <RepriceHint message="Shifts already accepted keep the charge rate they had." />
            {client.locations.length === 0 && (
              <DeleteButton
                label="Delete client"
                recordName={client.name}
                message="Their charge rates and uplifts go too."
                onDelete={() =>
                  deleteClient.mutateAsync({ params }).then(onDeleted)
                }
              />
            )}
            {editSheet.isOpen && (
              <ClientSheet client={client} onClose={editSheet.close} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
