import type { Notification } from '@rotaloom/core/contract/notifications';
import type { Page } from '@rotaloom/core/contract/pagination';
import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { countRows, fetchPage } from '../../platform/database/pagination';
import { NotFoundError } from '../../platform/errors';

const NOTIFICATION_COLUMNS = [
  'id',
  'memberId',
  'kind',
  'refId',
  'text',
  'read',
  'push',
  'createdAt',
] as const;

function matchOwnNotification({
  orgId,
  actor,
}: MemberContext): RawBuilder<boolean> {
  return sql<boolean>`org_id = ${orgId} and member_id = ${actor.id}`;
}

export function listNotifications(
  context: MemberContext,
  { cursor, unread = false }: { cursor?: string; unread?: boolean },
): Promise<Page<Notification>> {
  const query = context.db
    .selectFrom('notifications')
    .select(NOTIFICATION_COLUMNS)
    .where(matchOwnNotification(context))
    .$if(unread, (builder) => builder.where('read', '=', false));
  return fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['createdAt', 'timestamptz'],
      ['sequence', 'bigint'],
    ],
    direction: 'desc',
  });
}

export async function countUnreadNotifications(
  context: MemberContext,
): Promise<{ unreadCount: number }> {
  const query = context.db
    .selectFrom('notifications')
    .select('memberId')
    .where(matchOwnNotification(context))
    .where('read', '=', false);
  return { unreadCount: await countRows(context.db, query) };
}

export function markNotificationRead(
  context: MemberContext,
  notificationId: string,
): Promise<Notification> {
  return context.db
    .updateTable('notifications')
    .set({ read: true })
    .where(matchOwnNotification(context))
    .where('id', '=', notificationId)
    .returning(NOTIFICATION_COLUMNS)
    .executeTakeFirstOrThrow(() => new NotFoundError('notification'));
}

export async function markAllNotificationsRead(
  context: MemberContext,
): Promise<{ unreadCount: number }> {
  await context.db
    .updateTable('notifications')
    .set({ read: true })
    .where(matchOwnNotification(context))
    .where('read', '=', false)
    .execute();
  return countUnreadNotifications(context);
}
