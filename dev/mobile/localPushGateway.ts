import type { LiveCredentials } from '@rotaloom/core/contract/live';
import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import type { PushMessage } from '@/services/pushGateway';
import type { Services } from '@/services/services';

/**
 * Adds a `PushGateway` that needs no vendor. It observes the live connection and emits a
 * message for each notification that the server writes while the app is open.
 */
export function addLocalPushGateway(services: Services): Services {
  const handlers = new Set<(message: PushMessage) => void>();

  function createNotificationPoller(
    credentials: LiveCredentials,
  ): () => Promise<void> {
    // The first response is the baseline, and emits nothing.
    let seenIds: Set<string> | undefined;

    return async () => {
      const page = await services.api
        .request(notificationEndpoints.list, {}, credentials)
        .catch(() => null);
      // After a failed request, the next live event or reconnect polls again.
      if (!page) return;
      seenIds ??= new Set(page.items.map(({ id }) => id));
      for (const { id, kind, refId, text, push } of page.items.reverse()) {
        if (seenIds.has(id) || !push) continue;
        seenIds.add(id);
        for (const handler of handlers)
          handler({
            notificationId: id,
            organisationId: credentials.organisationId,
            kind,
            refId,
            text,
          });
      }
    };
  }

  return {
    ...services,
    push: {
      register: () => Promise.resolve('local'),
      onMessage(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
      },
    },
    live: {
      subscribe(credentials, liveHandlers) {
        const pollNotifications = createNotificationPoller(credentials);
        return services.live.subscribe(credentials, {
          ...liveHandlers,
          onConnect() {
            void pollNotifications();
            liveHandlers.onConnect();
          },
          onChange(topics) {
            if (topics.includes('notifications')) void pollNotifications();
            liveHandlers.onChange(topics);
          },
        });
      },
    },
  };
}
