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

function EntryRow({
  entry: { row, title, message },
}: {
  entry: RowEntry;
}): ReactNode {
  return (
    <View accessible className="gap-0.5 border-t border-border py-2.5">
      <View className="flex-row items-baseline gap-3">
        <Text variant={title ? 'label' : 'body'} className="flex-1">
          {title ?? message}
        </Text>
        <Text variant="caption" color="muted">{`Row ${row}`}</Text>
      </View>
      {title && message ? <Text color="muted">{message}</Text> : null}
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
        focusable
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
      <View className="-mb-2 mt-1.5">
        {entries.slice(0, VISIBLE_ENTRY_COUNT).map((entry, index) => (
          <EntryRow key={index} entry={entry} />
        ))}
      </View>
      {sheet.isOpen && <RowListSheet {...listProps} onClose={sheet.close} />}
    </Card>
  );
}
