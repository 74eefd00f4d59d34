import { groupByKey, removeDuplicates } from '@rotaloom/core/collections';
import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { MemberContext } from '../../platform/actions/context';
import { selectActiveAssignments } from '../booking/assignmentRows';
import { lockAssignments } from '../booking/locks';
import { releaseAssignments } from '../booking/releaseAssignments';
import { syncRequiredDocuments } from '../documents/sync';
import { loadManagers, listAlertRecipientIds } from '../managers/recipients';
import { announceOpenShifts } from '../openShifts/announcements';
import { withdrawMemberClaims } from '../openShifts/closeClaims';
import { cancelMemberSwaps } from '../swaps/closeSwaps';
import { revokeAccess } from './access';
import { assertActiveAdminRemains } from './lastAdmin';
import { mailRemovalNotice } from './mail';
import { loadMemberForUpdate, type MemberRow } from './queries';

/** Each manager is notified of how many shifts were freed at their own locations. */
async function notifyManagersOfRemoval(
  context: MemberContext,
  member: MemberRow,
  releasedShifts: { locationId: string }[],
): Promise<void> {
  const { actor } = context;
  const managers = await loadManagers(context);
  const locationIds = removeDuplicates([
    ...member.locationIds,
    ...releasedShifts.map((shift) => shift.locationId),
  ]);
  const alerts = locationIds.flatMap((locationId) =>
    listAlertRecipientIds(managers, [locationId], actor.id).map(
      (managerId) => ({ managerId, locationId }),
    ),
  );
  const summary = `${member.displayName} ${member.id === actor.id ? 'has left' : 'has been removed'}.`;

  for (const [managerId, managerAlerts] of groupByKey(
    alerts,
    (alert) => alert.managerId,
  )) {
    const shiftCount = releasedShifts.filter((shift) =>
      managerAlerts.some((alert) => alert.locationId === shift.locationId),
    ).length;
    context.notifyMember({
      memberId: managerId,
      kind: 'member_removed',
      refId: member.id,
      text:
        shiftCount > 0
          ? `${summary} Cover is needed for ${describeCount(shiftCount, 'shift')}.`
          : summary,
      mentionedMemberIds: [member.id],
    });
  }
}

/** Ends access, cancels what has not started and keeps past work. Removing twice changes nothing. */
export async function removeMember(
  context: MemberContext,
  memberId: string,
): Promise<void> {
  const member = await loadMemberForUpdate(context, memberId);
  if (member.status === 'removed') return;
  if (member.role === 'admin')
    await assertActiveAdminRemains(context, [memberId]);

  await context.db
    .updateTable('members')
    .set({ status: 'removed', removedAt: context.now, invitationDue: false })
    .where('orgId', '=', context.orgId)
    .where('id', '=', memberId)
    .execute();
  context.recordAudit({ action: 'member.removed', memberId });
  await revokeAccess(context, [memberId]);
  await syncRequiredDocuments(context, [memberId]);

  await cancelMemberSwaps(context, memberId);
  await withdrawMemberClaims(context, memberId);
  const assignments = await lockAssignments(
    context,
    selectActiveAssignments(context)
      .where('memberId', '=', memberId)
      .where('start', '>', addMilliseconds(context.now, -DAY_MS))
      .where('end', '>', context.now),
  );
  const released = await releaseAssignments(context, assignments, {
    notifyAssignees: false,
  });
  await announceOpenShifts(
    context,
    released.map(({ shiftId }) => shiftId),
  );
  if (memberId !== context.actor.id)
    await mailRemovalNotice(
      context,
      member,
      released
        .filter(({ previousStatus }) => previousStatus !== 'draft')
        .map(({ shift }) => shift),
    );
  if (member.status === 'active')
    await notifyManagersOfRemoval(
      context,
      member,
      released.map(({ shift }) => shift),
    );
}
