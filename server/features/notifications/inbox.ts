import type { Notification } from '@rotaloom/core/contract/notifications';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { Instant } from '@rotaloom/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import {
  getOnlyRow,
  prepareQuery,
  type Placeholders,
} from '../../platform/database/preparedQuery';
import { NotFoundError } from '../../platform/errors';
import { matchUnread } from './resolution';

const NOTIFICATION_COLUMNS = [
  'id',
  'memberId',
  'kind',
  'refId',
  'text',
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
    .select(sql<boolean>`not ${matchUnread(context.now)}`.as('read'))
    .where(matchOwnNotification(context))
    .$if(unread, (builder) => builder.where(matchUnread(context.now)));
  return fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['createdAt', 'timestamptz'],
      ['sequence', 'bigint'],
    ],
    direction: 'desc',
  });
}

const fetchUnreadCount = prepareQuery(
  (
    db,
    {
      orgId,
      memberId,
      now,
    }: Placeholders<{ orgId: string; memberId: string; now: Instant }>,
  ) =>
    db
      .selectFrom('notifications')
      .select(sql<number>`count(*)`.as('unreadCount'))
      .where('orgId', '=', orgId)
      .where('memberId', '=', memberId)
      .where(matchUnread(now)),
);

export async function countUnreadNotifications({
  db,
  orgId,
  actor,
  now,
}: MemberContext): Promise<{ unreadCount: number }> {
  return getOnlyRow(
    await fetchUnreadCount(db, { orgId, memberId: actor.id, now }),
  );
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
    .returning([...NOTIFICATION_COLUMNS, 'read'])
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
