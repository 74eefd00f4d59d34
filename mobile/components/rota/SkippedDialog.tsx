import type { SkippedItem } from '@rotaloom/core/contract/rotas';
import { describeCount, describeList } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/common';
import { Dialog } from '@/components/modals';

const ITEMS_PER_PAGE = 20;

/** The result of an action on many shifts. */
export interface Outcome {
  title: string;
  message?: string;
  skipped: readonly SkippedItem[];
}

/** "2 shifts skipped and 1 place left open:" */
function describeSkipped(skipped: readonly SkippedItem[]): string {
  const shiftCount = skipped.filter(({ memberId }) => !memberId).length;
  const assignmentCount = skipped.length - shiftCount;
  const phrases = [
    shiftCount > 0 && `${describeCount(shiftCount, 'shift')} skipped`,
    assignmentCount > 0 &&
      `${describeCount(assignmentCount, 'place')} left open`,
  ].filter((phrase) => phrase !== false);
  return `${describeList(phrases)}:`;
}

export function SkippedDialog({
  title,
  skipped,
  message = describeSkipped(skipped),
  onClose,
}: Outcome & { onClose: () => void }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(ITEMS_PER_PAGE);
  // A shift that was already there needs no attention, so it is listed last.
  const items = [...skipped].sort(
    (first, second) =>
      Number(first.code === 'already_there') -
      Number(second.code === 'already_there'),
  );
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {items.slice(0, visibleCount).map(({ label, detail }, index) => (
        <View key={index} className="gap-0.5 rounded-lg bg-inset px-3 py-2">
          <Text variant="label">{label}</Text>
          <Text color="muted-inset">{detail}</Text>
        </View>
      ))}
      {items.length > visibleCount && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + ITEMS_PER_PAGE)}
        />
      )}
    </Dialog>
  );
}
