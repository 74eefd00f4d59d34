import type { AuditEntry } from '@rotaloom/core/contract/audit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, TONE_CLASSES } from '@/components/common';
import { joinClasses } from '@/utils/classNames';
import { CATEGORY_STYLES } from './categories';

export function AuditEntryRow({
  entry,
  timeText,
}: {
  entry: AuditEntry;
  timeText: string;
}): ReactNode {
  const { icon, tone } = CATEGORY_STYLES[entry.category];
  return (
    <View accessible className="flex-row gap-3 py-3">
      <View
        className={joinClasses(
          'h-8 w-8 items-center justify-center rounded-full',
          TONE_CLASSES[tone].tint,
        )}
      >
        <Icon name={icon} size={16} color={`${tone}-text`} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text>{entry.text}</Text>
        {entry.reason !== null && (
          <Text color="muted">{`Reason: ${entry.reason}`}</Text>
        )}
        <Text variant="caption" color="muted">
          {timeText}
        </Text>
      </View>
    </View>
  );
}
