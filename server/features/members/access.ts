import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';

/** Ends what reaches a member without a request of theirs: unsent mail, calendar feeds and open sockets. */
export async function revokeAccess(
  context: OrganisationContext,
  memberIds: string[],
): Promise<void> {
  for (const table of ['mailOutbox', 'calendarFeeds'] as const) {
    await context.db
      .deleteFrom(table)
      .where('orgId', '=', context.orgId)
      .where(matchAnyId('memberId', memberIds))
      .execute();
  }
  await context.db
    .updateTable('notifications')
    .set({ mailPending: false })
    .where('orgId', '=', context.orgId)
    .where(matchAnyId('memberId', memberIds))
    .where('mailPending', '=', true)
    .execute();
  context.runAfterCommit(() =>
    context.services.live.disconnectMembers(memberIds),
  );
}
