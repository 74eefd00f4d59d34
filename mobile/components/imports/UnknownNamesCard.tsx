import {
  NEW_RECORD_ID,
  type ImportKind,
  type Replacement,
  type UnknownName,
} from '@rotaloom/core/contract/imports';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Icon, Text } from '@/components/common';
import { UnknownNamePicker } from './UnknownNamePicker';

interface UnknownNamesCardProps {
  kind: ImportKind;
  unknownNames: UnknownName[];
  onReplace: (replacements: Replacement[]) => void;
}

function describeAddAction(addableCount: number, unknownCount: number): string {
  if (addableCount < unknownCount)
    return addableCount === 1
      ? 'Add the location as new'
      : 'Add the locations as new';
  return addableCount === 1 ? 'Add it as new' : 'Add them as new';
}

export function UnknownNamesCard({
  kind,
  unknownNames,
  onReplace,
}: UnknownNamesCardProps): ReactNode {
  const [editedName, setEditedName] = useState<UnknownName | null>(null);
  // A shift needs a job that has a rate, and a new job has none.
  const addableNames = unknownNames.filter(
    ({ type }) => kind === 'members' || type === 'location',
  );

  function replaceNames(names: UnknownName[], id: string | null): void {
    onReplace(names.map(({ type, name }) => ({ type, name, id })));
  }

  return (
    <Card
      tone="warning"
      title="Names we do not know"
      actions={
        addableNames.length > 0 && (
          <Button
            label={describeAddAction(addableNames.length, unknownNames.length)}
            icon="plus"
            variant="secondary"
            size="small"
            onPress={() => replaceNames(addableNames, NEW_RECORD_ID)}
          />
        )
      }
    >
      {addableNames.length < unknownNames.length && (
        <Text color="muted">
          A shift needs a job with a pay rate. Choose one of yours, or add the
          job in Job structure first.
        </Text>
      )}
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
              onPress={() => setEditedName(unknownName)}
            />
          </View>
        );
      })}
      {editedName && (
        <UnknownNamePicker
          unknownName={editedName}
          canAdd={addableNames.some(({ type }) => type === editedName.type)}
          canOmit={kind === 'members'}
          onReplace={(id) => replaceNames([editedName], id)}
          onClose={() => setEditedName(null)}
        />
      )}
    </Card>
  );
}
