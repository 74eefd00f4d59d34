import {
  NOTIFICATION_KINDS,
  type NotificationKind,
} from '@rotaloom/core/contract/notificationKinds';
import { z } from 'zod';
import { matchAnyId } from '../database/bulk';
import { insertRows } from '../database/bulkWriter';
import { defineTask, enqueueJob } from '../jobs/task';
import type { OrganisationContext } from './context';

export interface NewNotification {
  memberId: string;
  kind: NotificationKind;
  /** The id of the kind's subject. */
  refId: string;
  text: string;
  /** Every other person whom `text` names, so that erasure can find it. */
  mentionedMemberIds?: string[];
  /** The assignments, shifts or claim, by kind, whose state decides when it counts as read. */
  trackedIds?: string[];
  /** False keeps it in the app only. */
  mail?: boolean;
}

/** Edits come in bursts, so their mail waits briefly and goes as one. */
export const BATCHED_KIND: NotificationKind = 'shift_changed';
const BATCH_DELAY_SECONDS = 8;

export const composeNotificationMailTask = defineTask(
  'compose_notification_mail',
  z.object({ orgId: z.string(), includeBatched: z.boolean() }),
);

export async function insertNotifications(
  { db, orgId, actor, now }: OrganisationContext,
  notifications: NewNotification[],
): Promise<void> {
  const memberIds = notifications.map((notification) => notification.memberId);
  const preferences = await db
    .selectFrom('channelPreferences')
    .select(['memberId', 'category', 'push', 'mail'])
    .where('orgId', '=', orgId)
    .where(matchAnyId('memberId', memberIds))
    .execute();
  const preferenceByKey = new Map(
    preferences.map((row) => [`${row.memberId} ${row.category}`, row]),
  );

  const rows = notifications.map(({ mail = true, ...notification }) => {
    const { category } = NOTIFICATION_KINDS[notification.kind];
    const preference = preferenceByKey.get(
      `${notification.memberId} ${category}`,
    );
    return {
      ...notification,
      orgId,
      actorId: actor?.id,
      createdAt: now,
      push: preference?.push ?? true,
      mailPending: mail && (preference?.mail ?? true),
    };
  });
  await insertRows(db, 'notifications', rows);

  const kindsToMail = rows
    .filter((row) => row.mailPending)
    .map((row) => row.kind);
  if (kindsToMail.some((kind) => kind !== BATCHED_KIND)) {
    await enqueueJob(db, composeNotificationMailTask, {
      orgId,
      includeBatched: false,
    });
  }
  if (kindsToMail.includes(BATCHED_KIND)) {
    await enqueueJob(
      db,
      composeNotificationMailTask,
      { orgId, includeBatched: true },
      {
        delaySeconds: BATCH_DELAY_SECONDS,
        key: `batched_mail:${orgId}`,
      },
    );
  }
}
