import type { ReactNode } from 'react';
import { EmptyState } from '@/components/common';
import { useAppNavigation, useHasAccess } from '@/hooks';

export function NoLocationState(): ReactNode {
  const { navigate } = useAppNavigation();
  return useHasAccess('admin') ? (
    <EmptyState
      icon="map-pin"
      title="Add a location first"
      message="Each location has its own rotas and site rules."
      action={{ label: 'Add a location', onPress: () => navigate('Locations') }}
    />
  ) : (
    <EmptyState
      icon="map-pin"
      title="No locations yet"
      message="Ask an Admin to add the locations that you manage."
    />
  );
}
