import { DAY_MS } from '@rotaloom/core/rules/time';
import type { MemberContext } from '../../platform/actions/context';
import {
  consumeRateLimit,
  type RateLimit,
} from '../../platform/actions/rateLimit';
import { matchAnyId } from '../../platform/database/bulk';
import { enqueueMail } from '../../platform/mail/outbox';
import { consumeMailQuota, type MailSender } from '../../platform/mail/quota';
import type { MailContent } from '../../platform/mail/template';
import { appendShifts, type ShiftSummary } from '../booking/shiftSummaries';

const MAX_MESSAGES_PER_DAY = 20_000;

/** Counted by account rather than by member, so that more organisations give no more mail. */
export function getInvitationMailLimit(userId: string | null): RateLimit {
  return {
    key: `invitation-mail ${userId}`,
    maxCount: MAX_MESSAGES_PER_DAY,
    windowMs: DAY_MS,
    message: `One person can send ${MAX_MESSAGES_PER_DAY.toLocaleString('en-GB')} invitations a day.`,
  };
}

function getSender({ db, orgId, actor }: MemberContext): Promise<MailSender> {
  return db
    .selectFrom('members')
    .select(['userId', 'role'])
    .where('orgId', '=', orgId)
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
}

async function enqueueLimitedMail(
  context: MemberContext,
  messages: (MailContent & { memberId: string })[],
): Promise<void> {
  if (messages.length === 0) return;
  const sender = await getSender(context);
  await consumeRateLimit(
    context,
    getInvitationMailLimit(sender.userId),
    messages.length,
  );
  const attributedMessages = messages.map((message) => ({
    ...message,
    sender,
  }));
  await enqueueMail(
    context,
    await consumeMailQuota(context, attributedMessages),
  );
}

export async function mailInvitations(
  context: MemberContext,
  memberIds: string[],
): Promise<void> {
  const { db, orgId, organisation, actor, now, services } = context;
  const recipients = await db
    .updateTable('members')
    .set({ invitationDue: false, invitationSentAt: now })
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', memberIds))
    .where('email', 'is not', null)
    .returning(['id', 'email', 'status'])
    .$narrowType<{ email: string }>()
    .execute();

  const messages = recipients.map(({ id, email, status }) => ({
    memberId: id,
    recipient: email,
    subject: `Join ${organisation.name} on Rotaloom`,
    sections: [
      {
        text: `${actor.displayName} has invited you to ${organisation.name} on Rotaloom, where you can see your shifts, swap them and keep your documents up to date.`,
      },
      {
        text: `Sign in as ${email}${status === 'invited' ? ', then choose Join' : ''}. You do not need a password.`,
        link: {
          label: 'Open Rotaloom',
          url: `${services.settings.PUBLIC_URL}/app`,
        },
      },
    ],
  }));
  await enqueueLimitedMail(context, messages);
}

export function mailAddressChangeNotices(
  context: MemberContext,
  formerAddresses: { memberId: string; recipient: string }[],
): Promise<void> {
  const { name } = context.organisation;
  return enqueueLimitedMail(
    context,
    formerAddresses.map((address) => ({
      ...address,
      subject: `Your sign-in address for ${name} has changed`,
      sections: [
        {
          text: `An Admin of ${name} has moved your account to a new e-mail address, so this address no longer has access. If you did not expect this, contact ${name}.`,
        },
      ],
    })),
  );
}

/** A removed member cannot read notifications, and would otherwise arrive for `cancelledShifts`. */
export async function mailRemovalNotice(
  context: MemberContext,
  { id, email }: { id: string; email: string | null },
  cancelledShifts: readonly ShiftSummary[],
): Promise<void> {
  if (!email || cancelledShifts.length === 0) return;
  const { name } = context.organisation;
  const introduction = `You are no longer a member of ${name}, so your coming work has been cancelled`;
  const message = {
    memberId: id,
    recipient: email,
    sender: await getSender(context),
    subject: `Shifts cancelled – ${name}`,
    sections: [
      { text: appendShifts(introduction, cancelledShifts) },
      { text: `If you did not expect this, contact ${name}.` },
    ],
  };
  await enqueueMail(context, await consumeMailQuota(context, [message]));
}
