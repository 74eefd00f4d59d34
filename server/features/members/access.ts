import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { discardUnsentMail } from '../../platform/mail/outbox';

/** Ends what reaches a member without a request of theirs: unsent mail, calendar feeds and open sockets. */
export async function revokeAccess(
  context: OrganisationContext,
  memberIds: string[],
): Promise<void> {
  await discardUnsentMail(context, memberIds);
  await context.db
    .deleteFrom('calendarFeeds')
    .where('orgId', '=', context.orgId)
    .where(matchAnyId('memberId', memberIds))
    .execute();
  context.runAfterCommit(() =>
    context.services.live.disconnectMembers(memberIds),
  );
}
