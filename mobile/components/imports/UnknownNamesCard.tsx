import type { Replacement, UnknownName } from '@rotaloom/core/contract/imports';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Icon, Text } from '@/components/common';
import { useApiMutation, useToast } from '@/hooks';
import { UnknownNamePicker } from './UnknownNamePicker';

const MAX_JOB_CODE_LENGTH = 40;

interface UnknownNamesCardProps {
  unknownNames: UnknownName[];
  canOmit: boolean;
  onReplace: (replacement: Replacement) => void;
  onCreated: () => Promise<void>;
}

export function UnknownNamesCard({
  unknownNames,
  canOmit,
  onReplace,
  onCreated,
}: UnknownNamesCardProps): ReactNode {
  const { showError } = useToast();
  const [editedName, setEditedName] = useState<UnknownName | null>(null);
  const createJob = useApiMutation(jobEndpoints.create);
  const createLocation = useApiMutation(locationEndpoints.create);
  const createRecords = useMutation({
    async mutationFn(names: UnknownName[]) {
      for (const { type, name } of names) {
        if (type === 'location')
          await createLocation.mutateAsync({ body: { name } });
        else
          await createJob.mutateAsync({
            body: {
              name,
              code: name.toUpperCase().slice(0, MAX_JOB_CODE_LENGTH),
            },
          });
      }
    },
    onError: (error) => showError(error),
    onSettled: () => onCreated(),
  });

  return (
    <Card
      tone="warning"
      title="Names we do not know"
      actions={
        <Button
          label={
            unknownNames.length === 1 ? 'Add it as new' : 'Add them as new'
          }
          icon="plus"
          variant="secondary"
          size="small"
          loading={createRecords.isPending}
          onPress={() => createRecords.mutate(unknownNames)}
        />
      }
    >
      {unknownNames.map((unknownName) => {
        const { type, name, rowCount } = unknownName;
        return (
          <View key={`${type} ${name}`} className="flex-row items-center gap-3">
            <Icon
              name={type === 'job' ? 'briefcase' : 'map-pin'}
              size={18}
              color="muted"
            />
            <View className="flex-1">
              <Text variant="label" numberOfLines={2}>
                {name}
              </Text>
              <Text
                variant="caption"
                color="muted"
              >{`A ${type} on ${describeCount(rowCount, 'row')}`}</Text>
            </View>
            <Button
              label="Fix"
              accessibilityLabel={`Fix ${name}`}
              variant="tinted"
              size="small"
              disabled={createRecords.isPending}
              onPress={() => setEditedName(unknownName)}
            />
          </View>
        );
      })}
      {editedName && (
        <UnknownNamePicker
          unknownName={editedName}
          canOmit={canOmit}
          onCreate={() => createRecords.mutate([editedName])}
          onReplace={(id) =>
            onReplace({ type: editedName.type, name: editedName.name, id })
          }
          onClose={() => setEditedName(null)}
        />
      )}
    </Card>
  );
}
