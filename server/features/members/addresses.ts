import type { Revision } from '@rotaloom/core/changes';
import type { MemberContext } from '../../platform/actions/context';
import { updateRecords } from '../../platform/actions/records';
import { isConstraintViolation } from '../../platform/database/constraints';
import { upsertUsers } from '../auth/users';
import { revokeAccess } from './access';
import { createEmailTakenError } from './errors';
import { mailAddressChangeNotices, mailInvitations } from './mail';
import type { MemberRow } from './queries';

/** Moves each member to the user with the new address. The former address loses access and is notified. */
export async function changeAddresses(
  context: MemberContext,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  if (revisions.length === 0) return;
  const userIdsByEmail = await upsertUsers(
    context,
    revisions.flatMap(({ after }) => after.email ?? []),
  );
  const rows = revisions.map(({ after: { id, email } }) => ({
    id,
    email,
    userId: email && userIdsByEmail.get(email),
  }));
  try {
    await updateRecords(context, 'members', ['email', 'userId'], rows);
  } catch (error) {
    const isInUse =
      isConstraintViolation(error, 'members_unique_email') ||
      isConstraintViolation(error, 'members_unique_user');
    throw isInUse ? createEmailTakenError() : error;
  }

  const memberIds = rows.map((row) => row.id);
  await revokeAccess(context, memberIds);
  await mailAddressChangeNotices(
    context,
    revisions.flatMap(({ before }) =>
      before.email ? { memberId: before.id, recipient: before.email } : [],
    ),
  );
  await mailInvitations(context, memberIds);
}
