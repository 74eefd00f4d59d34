import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { idParamsSchema, queryFlagSchema } from './fields';
import {
  NOTIFICATION_CATEGORIES,
  NOTIFICATION_KINDS,
  type NotificationKind,
} from './notificationKinds';
import { createPageSchema, pageQuerySchema } from './pagination';

const notificationSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  kind: z.enum(Object.keys(NOTIFICATION_KINDS) as NotificationKind[]),
  refId: z.string(),
  text: z.string(),
  /** Also true once the action that it asks for is no longer needed. */
  read: z.boolean(),
  /** Whether the member's settings allowed a push message when it was written. */
  push: z.boolean(),
  createdAt: z.string(),
});

const categorySchema = z.enum(NOTIFICATION_CATEGORIES);
const preferenceSchema = z.object({
  category: categorySchema,
  push: z.boolean(),
  mail: z.boolean(),
});
const preferenceListSchema = z.object({
  preferences: z.array(preferenceSchema),
});
const unreadCountSchema = z.object({ unreadCount: z.number() });

export type Notification = z.output<typeof notificationSchema>;
export type NotificationPreference = z.output<typeof preferenceSchema>;

/** A change to its subject can make a notification read. */
const INBOX_TOPICS = [
  'notifications',
  'shifts',
  'swaps',
  'documents',
  'timeOff',
  'timesheets',
] as const;

export const notificationEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    summary: "List one's notifications, newest first",
    access: 'member',
    topics: INBOX_TOPICS,
    query: pageQuerySchema.extend({ unread: queryFlagSchema.optional() }),
    response: createPageSchema(notificationSchema),
  }),
  countUnread: defineEndpoint({
    method: 'GET',
    path: '/notifications/unread-count',
    summary: "Count one's unread notifications",
    access: 'member',
    topics: INBOX_TOPICS,
    response: unreadCountSchema,
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    access: 'member',
    topics: ['notifications'],
    params: idParamsSchema,
    response: notificationSchema,
  }),
  markAllRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read-all',
    summary: 'Mark every notification as read',
    access: 'member',
    topics: ['notifications'],
    response: unreadCountSchema,
  }),
  getPreferences: defineEndpoint({
    method: 'GET',
    path: '/notification-preferences',
    summary: "Get one's push and mail switches",
    access: 'member',
    topics: ['account'],
    response: preferenceListSchema,
  }),
  updatePreference: defineEndpoint({
    method: 'PATCH',
    path: '/notification-preferences',
    summary: 'Switch push or mail on or off for one category',
    access: 'member',
    topics: ['account'],
    body: preferenceSchema.partial({ push: true, mail: true }),
    response: preferenceListSchema,
  }),
};
