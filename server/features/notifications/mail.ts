import {
  NOTIFICATION_KINDS,
  type NotificationKind,
} from '@rotaloom/core/contract/notificationKinds';
import { addMilliseconds, MINUTE_MS } from '@rotaloom/core/rules/time';
import { z } from 'zod';
import type { OrganisationContext } from '../../platform/actions/context';
import {
  BATCHED_KIND,
  composeNotificationMailTask,
} from '../../platform/actions/notifications';
import { runSystemAction } from '../../platform/actions/organisationAction';
import { defineTask, defineTaskHandler } from '../../platform/jobs/task';
import { enqueueMail } from '../../platform/mail/outbox';
import type { MailContent, MailSection } from '../../platform/mail/template';
import { groupMailableNotifications } from './mailQuota';

const MAX_NOTIFICATIONS_PER_MAIL = 30;

interface PendingNotification {
  kind: NotificationKind;
  refId: string;
  text: string;
}

function buildSection(
  { orgId, services }: OrganisationContext,
  { kind, refId, text }: PendingNotification,
): MailSection {
  const query = new URLSearchParams({ organisationId: orgId, kind, refId });
  return {
    text,
    link: {
      label: 'Open in Rotaloom',
      url: `${services.settings.PUBLIC_URL}/app/open?${query}`,
    },
  };
}

function buildContent(
  context: OrganisationContext,
  notifications: PendingNotification[],
): Omit<MailContent, 'recipient'> {
  const [firstTitle, ...otherTitles] = new Set(
    notifications.map(({ kind }) => NOTIFICATION_KINDS[kind].title),
  );
  const title =
    otherTitles.length === 0 ? firstTitle : `${notifications.length} updates`;
  const sections = notifications
    .slice(0, MAX_NOTIFICATIONS_PER_MAIL)
    .map((notification) => buildSection(context, notification));
  const omittedCount = notifications.length - sections.length;
  if (omittedCount > 0)
    sections.push({
      text: `You will find ${omittedCount} more under Notifications in the app.`,
    });
  sections.push({
    text: 'You can choose which e-mails you get under More, then Settings.',
  });
  return { subject: `${title} – ${context.organisation.name}`, sections };
}

/** Turns an organisation's pending notifications into one message for each recipient and actor. */
async function composePendingMail(
  context: OrganisationContext,
  includeBatched: boolean,
): Promise<void> {
  const { db, orgId } = context;
  const notifications = await db
    .updateTable('notifications')
    .set({ mailPending: false })
    .where('orgId', '=', orgId)
    .where('mailPending', '=', true)
    .$if(!includeBatched, (builder) =>
      builder.where('kind', '<>', BATCHED_KIND),
    )
    .returning(['memberId', 'actorId', 'kind', 'refId', 'text', 'sequence'])
    .execute();
  if (notifications.length === 0) return;

  notifications.sort((first, second) => first.sequence - second.sequence);
  const groups = await groupMailableNotifications(context, notifications);
  await enqueueMail(
    context,
    groups.map((group) => ({
      memberId: group.memberId,
      recipient: group.recipient,
      ...buildContent(context, group.notifications),
    })),
  );
}

export const composeMailHandler = defineTaskHandler(
  composeNotificationMailTask,
  (services, { orgId, includeBatched }) =>
    runSystemAction(services, orgId, [], (context) =>
      composePendingMail(context, includeBatched),
    ),
);

/** Picks up notifications whose job was lost with a killed server. */
export const sweepPendingMailHandler = defineTaskHandler(
  defineTask('sweep_pending_mail', z.object({})),
  async (services) => {
    const organisations = await services.db
      .selectFrom('notifications')
      .select('orgId')
      .distinct()
      .where('mailPending', '=', true)
      .where(
        'createdAt',
        '<',
        addMilliseconds(services.clock.getNow(), -MINUTE_MS / 2),
      )
      .execute();
    for (const { orgId } of organisations) {
      await runSystemAction(services, orgId, [], (context) =>
        composePendingMail(context, true),
      );
    }
  },
  { intervalMinutes: 1 },
);
