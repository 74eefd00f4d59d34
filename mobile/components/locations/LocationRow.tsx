import type { Location } from '@rotaloom/core/contract/locations';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, DetailRow, RowCard } from '@/components/common';
import { useAppNavigation } from '@/hooks';
import { toTimeZoneOption } from '@/hooks/useRegionOptions';

export function LocationRow({
  location,
  onEdit,
}: {
  location: Location;
  onEdit: () => void;
}): ReactNode {
  const { navigate } = useAppNavigation();
  const {
    id: locationId,
    name,
    addressText,
    timeZone,
    clientName,
    activeWorkerCount,
    archived,
  } = location;
  const actions = [
    { label: 'Rota', onPress: () => navigate('Rota', { locationId }) },
    {
      label: 'Site rules',
      onPress: () => navigate('SiteRules', { locationId }),
    },
    { label: 'Edit', onPress: onEdit },
  ];
  return (
    <RowCard
      tone={archived ? 'neutral' : 'info'}
      title={name}
      badge={archived ? { label: 'Archived', tone: 'neutral' } : undefined}
      actions={
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              accessibilityLabel={`${action.label}: ${name}`}
              variant="secondary"
              size="small"
              className="grow"
            />
          ))}
        </View>
      }
    >
      <>
        {addressText !== '' && <DetailRow icon="map-pin" text={addressText} />}
        {timeZone !== null && (
          <DetailRow
            icon="globe"
            text={`${toTimeZoneOption(timeZone).label} time`}
          />
        )}
      </>
      <DetailRow
        icon="users"
        text={describeCount(activeWorkerCount, 'active worker')}
      />
      {clientName !== null && <DetailRow icon="tag" text={clientName} />}
    </RowCard>
  );
}
