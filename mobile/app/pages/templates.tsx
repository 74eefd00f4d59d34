import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { templateEndpoints } from '@rotaloom/core/contract/templates';
import { useState, type ReactNode } from 'react';
import {
  DetailRow,
  PagedList,
  PillRow,
  RowCard,
  Screen,
} from '@/components/common';
import { LocationFilter } from '@/components/locations/LocationFilter';
import { NoLocationState } from '@/components/locations/NoLocationState';
import { NewTemplateSheet } from '@/components/templates/NewTemplateSheet';
import { describeSlots } from '@/components/templates/slotPatterns';
import {
  useAllPages,
  useAppNavigation,
  useDisclosure,
  usePagedQuery,
} from '@/hooks';

export function TemplatesScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const sheet = useDisclosure();
  const { data: locations } = useAllPages(locationEndpoints.list, {
    query: { archived: false },
  });
  const [locationId, setLocationId] = useState<string>();
  const templates = usePagedQuery(templateEndpoints.list, {
    query: { locationId },
  });
  const onlyLocation = locations?.length === 1 ? locations[0] : undefined;

  if (locations?.length === 0)
    return (
      <Screen title="Templates">
        <NoLocationState />
      </Screen>
    );
  return (
    <Screen
      title="Templates"
      scroll={false}
      toolbar={
        locations &&
        locations.length > 1 && (
          <PillRow>
            <LocationFilter locationId={locationId} onChange={setLocationId} />
          </PillRow>
        )
      }
      addAction={{ label: 'New template', onPress: sheet.open }}
    >
      <PagedList
        query={templates}
        getKey={({ id }) => id}
        renderItem={({ id, name, locationName, slots }) => (
          <RowCard
            tone="info"
            title={name}
            onPress={() => navigate('TemplateDetail', { templateId: id })}
          >
            <DetailRow icon="map-pin" text={locationName} />
            <DetailRow icon="calendar" text={describeSlots(slots)} />
          </RowCard>
        )}
        empty={{
          icon: 'layout',
          title: 'No templates yet',
          message:
            'A template fills a week in one go. Create one here, or save a week from the Rota.',
          action: { label: 'Create a template', onPress: sheet.open },
        }}
      />
      {sheet.isOpen && (
        <NewTemplateSheet
          initialLocationId={locationId ?? onlyLocation?.id}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
