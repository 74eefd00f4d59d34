import {
  locationEndpoints,
  type Location,
} from '@rotaloom/core/contract/locations';
import { useState, type ReactNode } from 'react';
import {
  PagedList,
  PillTabs,
  Screen,
  SearchBox,
  type EmptyStateProps,
} from '@/components/common';
import { TransferButton } from '@/components/exports/TransferButton';
import { LocationRow } from '@/components/locations/LocationRow';
import { LocationSheet } from '@/components/locations/LocationSheet';
import { useDebouncedValue, usePagedQuery } from '@/hooks';

const TABS = [
  { value: 'current', label: 'In use' },
  { value: 'archived', label: 'Archived' },
];

export function LocationsScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const [tab, setTab] = useState('current');
  const [sheet, setSheet] = useState<{ location?: Location } | null>(null);
  const archived = tab === 'archived';
  const locations = usePagedQuery(
    locationEndpoints.list,
    { query: { q: useDebouncedValue(search), archived } },
    { keepPrevious: true },
  );

  function getEmptyState(): EmptyStateProps {
    if (search)
      return {
        icon: 'search',
        title: 'No matching locations',
        message: 'Search by name or address.',
      };
    if (archived)
      return {
        icon: 'archive',
        title: 'Nothing archived',
        message:
          'Archive a location that you no longer staff to hide it from new rotas.',
      };
    return {
      icon: 'map-pin',
      title: 'No locations yet',
      message:
        'Add each site where your people work. Every location has its own rota.',
      action: { label: 'Add your first location', onPress: () => setSheet({}) },
    };
  }

  return (
    <Screen
      title="Locations"
      scroll={false}
      action={<TransferButton kind="locations" />}
      addAction={{ label: 'Add location', onPress: () => setSheet({}) }}
      toolbar={
        <>
          <SearchBox
            label="Search locations"
            value={search}
            onChange={setSearch}
          />
          <PillTabs options={TABS} value={tab} onChange={setTab} />
        </>
      }
    >
      <PagedList
        query={locations}
        getKey={({ id }) => id}
        renderItem={(location) => (
          <LocationRow
            location={location}
            onEdit={() => setSheet({ location })}
          />
        )}
        empty={getEmptyState()}
      />
      {sheet && <LocationSheet {...sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
