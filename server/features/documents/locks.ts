import type { MemberContext } from '../../platform/actions/context';
import { NotFoundError } from '../../platform/errors';
import { lockMembersAndShifts } from '../booking/locks';

/** Takes the owner's lock too, so that no shift is booked on coverage that is being changed. */
export async function lockDocument(
  context: MemberContext,
  documentId: string,
  memberId: string,
): Promise<void> {
  await lockMembersAndShifts(context, { memberIds: [memberId] });
  await context.db
    .selectFrom('documents')
    .select('id')
    .where('orgId', '=', context.orgId)
    .where('id', '=', documentId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('document'));
}
