import { removeDuplicates } from '@rotaloom/core/collections';
import type { Member } from '@rotaloom/core/contract/members';
import type { MemberContext } from '../../platform/actions/context';
import { assertNotRemoved } from '../../platform/actions/memberStatus';
import { ForbiddenError } from '../../platform/errors';
import { getLocation } from '../locations/queries';
import { loadManagers } from '../managers/recipients';
import { assertLinksExist, replaceLinks } from './links';
import {
  getMember,
  loadMemberForUpdate,
  loadMembersForUpdate,
} from './queries';
import { saveRevisions } from './updates';

interface Additions {
  memberIds: string[];
  jobIds: string[];
  locationIds: string[];
}

export async function addToMembers(
  context: MemberContext,
  additions: Additions,
): Promise<{ updatedCount: number }> {
  const members = await loadMembersForUpdate(context, additions.memberIds);
  await assertLinksExist(context, [additions]);
  const revisions = members.map((before) => ({
    before,
    after: {
      ...before,
      jobIds: removeDuplicates([...before.jobIds, ...additions.jobIds]),
      locationIds: removeDuplicates([
        ...before.locationIds,
        ...additions.locationIds,
      ]),
    },
  }));
  return { updatedCount: await saveRevisions(context, revisions) };
}

/** The one way in which a Manager reaches a worker outside their locations, so the Admins are notified. */
export async function borrowWorker(
  context: MemberContext,
  memberId: string,
  locationId: string,
): Promise<Member> {
  const { actor, services } = context;
  const member = await loadMemberForUpdate(context, memberId);
  const location = await getLocation(context, locationId);
  if (member.role !== 'worker' && actor.role !== 'admin')
    throw new ForbiddenError('Only workers can be borrowed.');
  assertNotRemoved(member);
  if (member.locationIds.includes(locationId))
    return getMember(context, memberId);

  await replaceLinks(context, [
    { ...member, locationIds: [...member.locationIds, locationId] },
  ]);
  context.recordAudit({ action: 'member.borrowed', memberId, locationId });
  const managers = await loadManagers(context);
  for (const admin of managers.filter(
    ({ id, role }) => role === 'admin' && id !== actor.id,
  )) {
    context.notifyMember({
      memberId: admin.id,
      kind: 'member_borrowed',
      refId: memberId,
      text: `${actor.displayName} borrowed ${member.displayName} for ${location.name}.`,
      mentionedMemberIds: [actor.id, memberId],
    });
  }
  context.runAfterCommit(() => services.live.disconnectMembers([memberId]));
  return getMember(context, memberId);
}
