import type { NotificationKind } from '@rotaloom/core/contract/notificationKinds';
import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import type { TestMember } from './agency';

/** The texts of `member`'s notifications of one kind, newest first. */
export async function listNotificationTexts(
  member: TestMember,
  kind: NotificationKind,
): Promise<string[]> {
  const { items } = await member.call(notificationEndpoints.list);
  return items
    .filter((notification) => notification.kind === kind)
    .map((notification) => notification.text);
}
