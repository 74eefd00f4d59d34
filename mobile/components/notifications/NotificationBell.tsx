import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/common';
import { useApiQuery, useAppNavigation } from '@/hooks';

export function useUnreadCount(): number {
  return (
    useApiQuery(notificationEndpoints.countUnread, {}).data?.unreadCount ?? 0
  );
}

export function NotificationBell(): ReactNode {
  const unreadCount = useUnreadCount();
  const { navigate } = useAppNavigation();
  return (
    <IconButton
      icon="bell"
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      count={unreadCount}
      onPress={() => navigate('Notifications')}
    />
  );
}
