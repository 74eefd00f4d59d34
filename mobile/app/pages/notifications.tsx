import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import { getLocalDate } from '@rotaloom/core/rules/time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  PagedList,
  PillTabs,
  Screen,
  type EmptyStateProps,
} from '@/components/common';
import { useUnreadCount } from '@/components/notifications/NotificationBell';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { useApiMutation, usePagedQuery } from '@/hooks';
import { formatDayHeading, getDeviceTimeZone } from '@/utils/format';

type Filter = 'all' | 'unread';

const EMPTY_STATES: Record<Filter, EmptyStateProps> = {
  all: {
    icon: 'bell',
    title: 'No notifications yet',
    message: 'Offers, changes and decisions will show here as they happen.',
  },
  unread: {
    icon: 'check-circle',
    title: 'You’re all caught up',
    message: 'You have read everything.',
  },
};

export function NotificationsScreen(): ReactNode {
  const [filter, setFilter] = useState<Filter>('all');
  const notifications = usePagedQuery(
    notificationEndpoints.list,
    filter === 'unread' ? { query: { unread: true } } : {},
  );
  const markAllRead = useApiMutation(notificationEndpoints.markAllRead);
  const unreadCount = useUnreadCount();
  const timeZone = getDeviceTimeZone();

  return (
    <Screen
      title="Notifications"
      width="narrow"
      scroll={false}
      toolbar={
        <View className="flex-row flex-wrap items-center justify-between">
          <PillTabs
            options={[
              { value: 'all', label: 'All' },
              { value: 'unread', label: 'Unread', count: unreadCount },
            ]}
            value={filter}
            onChange={setFilter}
          />
          {unreadCount > 0 && (
            <Button
              label="Mark all read"
              variant="plain"
              size="small"
              className="-mr-3.5"
              loading={markAllRead.isPending}
              onPress={() => markAllRead.mutate({})}
            />
          )}
        </View>
      }
    >
      <PagedList
        query={notifications}
        getKey={({ id }) => id}
        getSectionTitle={({ createdAt }) =>
          formatDayHeading(getLocalDate(createdAt, timeZone), timeZone)
        }
        renderItem={(notification) => (
          <NotificationCard notification={notification} />
        )}
        empty={EMPTY_STATES[filter]}
      />
    </Screen>
  );
}
