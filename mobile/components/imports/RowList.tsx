import type { RowMessage } from '@rotaloom/core/contract/imports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  Text,
  VirtualList,
  type Tone,
} from '@/components/common';
import { Sheet } from '@/components/modals';
import { useDisclosure } from '@/hooks';
import { formatNumber } from '@/utils/format';

const VISIBLE_ENTRY_COUNT = 3;

export interface RowEntry extends RowMessage {
  title?: string;
}

interface RowListProps {
  title: string;
  entries: RowEntry[];
  /** Exceeds the length of `entries` when the server lists only the first ones. */
  totalCount: number;
}

function EntryRow({ entry }: { entry: RowEntry }): ReactNode {
  return (
    <View accessible className="flex-row gap-3 py-1.5">
      <Text color="muted" className="min-w-14">{`Row ${entry.row}`}</Text>
      <View className="flex-1">
        {entry.title ? <Text variant="label">{entry.title}</Text> : null}
        {entry.message ? (
          <Text color={entry.title ? 'muted' : undefined}>{entry.message}</Text>
        ) : null}
      </View>
    </View>
  );
}

export function RowListSheet({
  title,
  entries,
  totalCount,
  onClose,
}: RowListProps & { onClose: () => void }): ReactNode {
  const subtitle =
    totalCount > entries.length
      ? `The first ${formatNumber(entries.length)} of ${formatNumber(totalCount)}`
      : undefined;
  return (
    <Sheet title={title} subtitle={subtitle} scroll={false} onClose={onClose}>
      <VirtualList
        dense
        items={[...entries.entries()]}
        getKey={([index]) => String(index)}
        renderItem={([, entry]) => <EntryRow entry={entry} />}
      />
    </Sheet>
  );
}

/** The first few entries, with the rest in a sheet. Renders nothing without entries. */
export function RowListCard({
  tone,
  ...listProps
}: RowListProps & { tone: Tone }): ReactNode {
  const { title, entries, totalCount } = listProps;
  const sheet = useDisclosure();
  if (totalCount === 0) return null;

  return (
    <Card
      tone={tone}
      title={title}
      badge={{ label: formatNumber(totalCount), tone }}
      actions={
        entries.length > VISIBLE_ENTRY_COUNT && (
          <Button
            label="See more"
            accessibilityLabel={`See more: ${title}`}
            variant="secondary"
            size="small"
            onPress={sheet.open}
          />
        )
      }
    >
      <View>
        {entries.slice(0, VISIBLE_ENTRY_COUNT).map((entry, index) => (
          <EntryRow key={index} entry={entry} />
        ))}
      </View>
      {sheet.isOpen && <RowListSheet {...listProps} onClose={sheet.close} />}
    </Card>
  );
}
