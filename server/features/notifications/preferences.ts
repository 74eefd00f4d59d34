import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '@rotaloom/core/contract/notificationKinds';
import type { NotificationPreference } from '@rotaloom/core/contract/notifications';
import type { MemberContext } from '../../platform/actions/context';

export async function getPreferences({
  db,
  orgId,
  actor,
}: MemberContext): Promise<{ preferences: NotificationPreference[] }> {
  const rows = await db
    .selectFrom('channelPreferences')
    .select(['category', 'push', 'mail'])
    .where('orgId', '=', orgId)
    .where('memberId', '=', actor.id)
    .execute();
  const preferences = NOTIFICATION_CATEGORIES.map((category) => {
    const stored = rows.find((row) => row.category === category);
    return { category, push: stored?.push ?? true, mail: stored?.mail ?? true };
  });
  return { preferences };
}

export async function updatePreference(
  context: MemberContext,
  changes: { category: NotificationCategory; push?: boolean; mail?: boolean },
): Promise<{ preferences: NotificationPreference[] }> {
  await context.db
    .insertInto('channelPreferences')
    .values({ ...changes, orgId: context.orgId, memberId: context.actor.id })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'memberId', 'category']).doUpdateSet(changes),
    )
    .execute();
  return getPreferences(context);
}
