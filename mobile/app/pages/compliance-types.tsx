import {
  complianceTypeEndpoints,
  type ComplianceType,
} from '@rotaloom/core/contract/complianceTypes';
import { describeCount, describeList } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import {
  DetailRow,
  PagedList,
  RowCard,
  Screen,
  Text,
} from '@/components/common';
import { ComplianceTypeSheet } from '@/components/compliance/ComplianceTypeSheet';
import { isTypeRequired } from '@/components/compliance/UnrequiredTypesNotice';
import { useDisclosure, usePagedQuery } from '@/hooks';

function describeRequirement(type: ComplianceType): string {
  if (!isTypeRequired(type)) return 'No job or location requires it';
  const { jobIds, locationCount } = type;
  const sources = [
    jobIds.length > 0 && describeCount(jobIds.length, 'job'),
    locationCount > 0 && describeCount(locationCount, 'location'),
  ].filter((source) => source !== false);
  return `Required for ${describeList(sources)}`;
}

export function ComplianceTypesScreen(): ReactNode {
  const types = usePagedQuery(complianceTypeEndpoints.list, {});
  const newTypeSheet = useDisclosure();
  const [editedType, setEditedType] = useState<ComplianceType>();

  function renderType(type: ComplianceType): ReactNode {
    return (
      <RowCard
        tone={isTypeRequired(type) ? 'success' : 'warning'}
        title={type.name}
        onPress={() => setEditedType(type)}
      >
        <DetailRow
          icon="briefcase"
          text={describeRequirement(type)}
          tone={isTypeRequired(type) ? undefined : 'warning'}
        />
        <DetailRow
          icon="calendar"
          text={
            type.expiryRequired
              ? 'Expiry date required'
              : 'Expiry date optional'
          }
        />
        <DetailRow
          icon="bell"
          text={`Warns ${describeCount(type.warnDays, 'day')} before expiry`}
        />
        {type.cannotBeOverridden && (
          <DetailRow icon="lock" text="Cannot be overridden" tone="info" />
        )}
      </RowCard>
    );
  }

  return (
    <Screen
      title="Compliance types"
      scroll={false}
      addAction={{ label: 'Add compliance type', onPress: newTypeSheet.open }}
    >
      <PagedList
        query={types}
        getKey={({ id }) => id}
        renderItem={renderType}
        header={
          types.items.length > 0 && (
            <Text color="muted">
              Add a type to a job or to a location’s site rules, and everyone
              who needs it is asked.
            </Text>
          )
        }
        empty={{
          icon: 'shield',
          title: 'No compliance types yet',
          message:
            'Add the checks your workers need, such as right to work or an enhanced DBS.',
          action: { label: 'Add the first type', onPress: newTypeSheet.open },
        }}
      />
      {newTypeSheet.isOpen && (
        <ComplianceTypeSheet onClose={newTypeSheet.close} />
      )}
      {editedType && (
        <ComplianceTypeSheet
          type={editedType}
          onClose={() => setEditedType(undefined)}
        />
      )}
    </Screen>
  );
}
