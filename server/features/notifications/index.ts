import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import { runInEveryOrganisation } from '../../platform/actions/organisationAction';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './inbox';
import { composeMailHandler, sweepPendingMailHandler } from './mail';
import { getPreferences, updatePreference } from './preferences';
import { shiftReminderHandler } from './reminders';
import { markResolvedNotificationsRead } from './resolution';

export const notificationsFeature: Feature = {
  routes: [
    defineRoute(notificationEndpoints.list, (context, { query }) =>
      listNotifications(context, query),
    ),
    defineRoute(notificationEndpoints.countUnread, countUnreadNotifications),
    defineRoute(notificationEndpoints.markRead, (context, { params }) =>
      markNotificationRead(context, params.id),
    ),
    defineRoute(notificationEndpoints.markAllRead, markAllNotificationsRead),
    defineRoute(notificationEndpoints.getPreferences, getPreferences),
    defineRoute(notificationEndpoints.updatePreference, (context, { body }) =>
      updatePreference(context, body),
    ),
  ],
  taskHandlers: [
    composeMailHandler,
    sweepPendingMailHandler,
    shiftReminderHandler,
  ],
  runNightlyStep: (services) =>
    runInEveryOrganisation(services, [], markResolvedNotificationsRead),
};
