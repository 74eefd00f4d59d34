import { getRequired, groupByKey, indexById } from '@rotaloom/core/collections';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { consumeMailQuota } from '../../platform/mail/quota';

interface Attribution {
  memberId: string;
  actorId: string | null;
}

/** Mail that no member caused, such as a reminder, counts against the longest-standing Admin. */
async function getDefaultSenderId({
  db,
  orgId,
}: OrganisationContext): Promise<string> {
  const { id } = await db
    .selectFrom('members')
    .select('id')
    .where((eb) => eb.and({ orgId, role: 'admin', status: 'active' }))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirstOrThrow();
  return id;
}

/** One group for each recipient and actor, if the recipient has an address and the actor has mail quota left. */
export async function groupMailableNotifications<Item extends Attribution>(
  context: OrganisationContext,
  notifications: Item[],
): Promise<{ memberId: string; recipient: string; notifications: Item[] }[]> {
  const defaultSenderId = await getDefaultSenderId(context);
  const getSenderId = ({ actorId }: Attribution): string =>
    actorId ?? defaultSenderId;
  const memberIds = notifications.flatMap((item) => [
    item.memberId,
    getSenderId(item),
  ]);
  const members = indexById(
    await context.db
      .selectFrom('members')
      .select(['id', 'userId', 'role', 'email'])
      .where('orgId', '=', context.orgId)
      .where(matchAnyId('id', memberIds))
      .execute(),
  );

  const candidates = [
    ...groupByKey(notifications, (item) => item.memberId),
  ].flatMap(([memberId, items]) => {
    const recipient = getRequired(members, memberId).email;
    if (recipient === null) return [];
    return [...groupByKey(items, getSenderId)].map(
      ([senderId, senderItems]) => ({
        sender: getRequired(members, senderId),
        memberId,
        recipient,
        notifications: senderItems,
      }),
    );
  });
  return consumeMailQuota(context, candidates);
}
