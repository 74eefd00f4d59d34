import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import type { ReactNode } from 'react';
import { Section } from '@/components/common';
import { useAppNavigation, usePagedQuery } from '@/hooks';
import { NotificationCard } from './NotificationCard';

const VISIBLE_COUNT = 3;

/** Home's "Latest" section. It renders nothing until there is a notification. */
export function LatestNotifications(): ReactNode {
  const { items } = usePagedQuery(notificationEndpoints.list, {});
  const { navigate } = useAppNavigation();
  if (items.length === 0) return null;
  return (
    <Section
      title="Latest"
      action={{ label: 'See all', onPress: () => navigate('Notifications') }}
    >
      {items.slice(0, VISIBLE_COUNT).map((notification) => (
        <NotificationCard key={notification.id} notification={notification} />
      ))}
    </Section>
  );
}
