import {
  NOTIFICATION_KINDS,
  type NotificationKind,
} from '@rotaloom/core/contract/notificationKinds';
import {
  notificationEndpoints,
  type Notification,
} from '@rotaloom/core/contract/notifications';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  Icon,
  Text,
  type IconName,
  type Tone,
} from '@/components/common';
import { useRegistry } from '@/contexts/RegistryContext';
import { useApiMutation, useAppNavigation, useNow } from '@/hooks';
import { formatAge } from '@/utils/format';
import { CATEGORY_STYLES } from './categories';

interface KindStyle {
  title: string;
  icon: IconName;
  tone: Tone;
}

const KIND_STYLE_OVERRIDES: Partial<
  Record<NotificationKind, Partial<KindStyle>>
> = {
  shift_cancelled: { icon: 'x-circle', tone: 'danger' },
  shift_declined: { icon: 'user-x', tone: 'danger' },
  shift_claimed: { icon: 'zap', tone: 'accent' },
  no_show_recorded: { icon: 'user-x', tone: 'danger' },
  booking_at_risk: { icon: 'alert-triangle', tone: 'danger' },
  swap_pending_approval: { icon: 'repeat', tone: 'accent' },
  document_requested: { tone: 'warning' },
  document_expiring: { tone: 'warning' },
  document_rejected: { tone: 'danger' },
  document_expired: { tone: 'danger' },
  document_submitted: { icon: 'file-text', tone: 'success' },
  time_off_requested: { icon: 'sun' },
};

export function getKindStyle(kind: NotificationKind): KindStyle {
  const { title, category } = NOTIFICATION_KINDS[kind];
  const { icon, tone } = CATEGORY_STYLES[category];
  return { title, icon, tone, ...KIND_STYLE_OVERRIDES[kind] };
}

/** Pressing it marks the notification as read and opens its subject. */
export function NotificationCard({
  notification,
}: {
  notification: Notification;
}): ReactNode {
  const { id, kind, refId, text, read, createdAt } = notification;
  const { title, icon, tone } = getKindStyle(kind);
  const { getNotificationDestination } = useRegistry();
  const { openDestination } = useAppNavigation();
  const markRead = useApiMutation(notificationEndpoints.markRead);
  const age = formatAge(createdAt, useNow());

  function openSubject(): void {
    // The subject opens offline too. The notification then stays unread.
    if (!read) markRead.mutateAsync({ params: { id } }).catch(() => undefined);
    openDestination(getNotificationDestination(kind, refId));
  }

  return (
    <Card
      tone={read ? 'neutral' : tone}
      onPress={openSubject}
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
