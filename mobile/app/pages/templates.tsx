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
import { NewTemplateSheet } from '@/components/templates/NewTemplateSheet';
import { describeSlots } from '@/components/templates/slotPatterns';
import { useAppNavigation, useDisclosure, usePagedQuery } from '@/hooks';
import { useLocationPicker } from '@/hooks/usePickers';

export function TemplatesScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const sheet = useDisclosure();
  const { options: locationOptions } = useLocationPicker();
  const [locationId, setLocationId] = useState<string>();
  const templates = usePagedQuery(templateEndpoints.list, {
    query: { locationId },
  });

  return (
    <Screen
      title="Templates"
      scroll={false}
      toolbar={
        locationOptions.length > 1 && (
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
      {sheet.isOpen && <NewTemplateSheet onClose={sheet.close} />}
    </Screen>
  );
}
