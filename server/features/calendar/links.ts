import type { Instant } from '@rotaloom/core/rules/time';
import type { MemberContext } from '../../platform/actions/context';
import { computeHash, generateToken } from '../../platform/secrets';

export async function getFeedStatus({
  db,
  orgId,
  actor,
}: MemberContext): Promise<{ createdAt: Instant | null }> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('createdAt')
    .where('orgId', '=', orgId)
    .where('memberId', '=', actor.id)
    .executeTakeFirst();
  return { createdAt: feed?.createdAt ?? null };
}

export async function createFeedLink(
  context: MemberContext,
): Promise<{ url: string }> {
  const { db, orgId, actor, now, services } = context;
  const token = generateToken();
  const values = { tokenHash: computeHash(token), createdAt: now };
  await db
    .insertInto('calendarFeeds')
    .values({ orgId, memberId: actor.id, ...values })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'memberId']).doUpdateSet(values),
    )
    .execute();
  context.recordAudit({
    action: 'member.calendar_feed_created',
    memberId: actor.id,
  });
  return {
    url: `${services.settings.PUBLIC_URL}/calendar/${token}/shifts.ics`,
  };
}

export async function deleteFeedLink(context: MemberContext): Promise<void> {
  const { db, orgId, actor } = context;
  const { numDeletedRows } = await db
    .deleteFrom('calendarFeeds')
    .where('orgId', '=', orgId)
    .where('memberId', '=', actor.id)
    .executeTakeFirst();
  if (numDeletedRows > 0n)
    context.recordAudit({
      action: 'member.calendar_feed_deleted',
      memberId: actor.id,
    });
}
