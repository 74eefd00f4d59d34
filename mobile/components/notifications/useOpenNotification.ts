import {
  notificationEndpoints,
  type Notification,
} from '@rotaloom/core/contract/notifications';
import { useRegistry } from '@/contexts/RegistryContext';
import { useApiMutation, useAppNavigation } from '@/hooks';

/** Marks a notification as read and opens its subject. */
export function useOpenNotification(): (
  notification: Pick<Notification, 'id' | 'kind' | 'refId' | 'read'>,
) => void {
  const { getNotificationDestination } = useRegistry();
  const { openDestination } = useAppNavigation();
  const markRead = useApiMutation(notificationEndpoints.markRead);

  return ({ id, kind, refId, read }) => {
    // The subject opens offline too. The notification then stays unread.
    if (!read) markRead.mutateAsync({ params: { id } }).catch(() => undefined);
    openDestination(getNotificationDestination(kind, refId));
  };
}
