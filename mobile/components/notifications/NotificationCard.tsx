import type { Notification } from '@rotaloom/core/contract/notifications';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/common';
import { useNow } from '@/hooks';
import { formatAge } from '@/utils/format';
import { getKindStyle } from './kindStyles';
import { useOpenNotification } from './useOpenNotification';

export function NotificationCard({
  notification,
}: {
  notification: Notification;
}): ReactNode {
  const { kind, text, read, createdAt } = notification;
  const { title, icon, tone } = getKindStyle(kind);
  const openNotification = useOpenNotification();
  const age = formatAge(createdAt, useNow());

  return (
    <Card
      tone={read ? 'neutral' : tone}
      onPress={() => openNotification(notification)}
      accessibilityLabel={`${read ? '' : 'Unread. '}${title}. ${text} ${age}`}
    >
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={16} color={read ? 'muted' : tone} />
        <Text
          variant="label"
          weight={read ? 'medium' : 'bold'}
          className="flex-1"
        >
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {age}
        </Text>
        {!read && <View className="h-2 w-2 rounded-full bg-info" />}
      </View>
      <Text color="muted">{text}</Text>
    </Card>
  );
}
