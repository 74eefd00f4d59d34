import type { DecidedTimeOff, TimeOff } from '@rotaloom/core/contract/timeOff';
import { canManageMember } from '@rotaloom/core/rules/permissions';
import { canCancelTimeOff } from '@rotaloom/core/rules/timeOff';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../platform/actions/context';
import { ConflictError, ForbiddenError } from '../../platform/errors';
import { enforceSelfApprovalRule } from '../managers/selfApproval';
import { loadMemberForUpdate, type MemberRow } from '../members/queries';
import { releaseConflicts } from './conflicts';
import { assertTimeOffAccess, getTimeOff } from './queries';
import { describeDates, describeTimeOff } from './text';

/** The member's lock serialises every change to their time off with every booking of theirs. */
async function lockTimeOff(
  context: MemberContext,
  timeOffId: string,
): Promise<{ timeOff: TimeOff; member: MemberRow }> {
  const { memberId } = await getTimeOff(context, timeOffId);
  const member = await loadMemberForUpdate(context, memberId);
  assertTimeOffAccess(context, member);
  return { member, timeOff: await getTimeOff(context, timeOffId) };
}

function createDecidedError({ status }: TimeOff): ConflictError {
  return new ConflictError(
    'time_off_decided',
    `This time off has already been ${status}.`,
  );
}

async function updateTimeOff(
  { db, orgId }: MemberContext,
  timeOff: TimeOff,
  changes: { status: TimeOff['status']; reason?: string | null },
): Promise<TimeOff> {
  await db
    .updateTable('timeOff')
    .set(changes)
    .where('orgId', '=', orgId)
    .where('id', '=', timeOff.id)
    .execute();
  return { ...timeOff, ...changes };
}

function announceDecision(
  context: MemberContext,
  timeOff: TimeOff,
  decision: 'recorded' | 'approved' | 'rejected' | 'cancelled',
  extraText = '',
): void {
  const { actor } = context;
  const { id, memberId, reason } = timeOff;
  context.recordAudit({
    action: `time_off.${decision}`,
    memberId,
    reason,
    details: { dates: describeDates(timeOff) },
  });
  if (memberId === actor.id) return;
  context.notifyMember({
    memberId,
    kind: 'time_off_decided',
    refId: id,
    text: `${actor.displayName} ${decision} your ${describeTimeOff(timeOff)}. ${extraText}`.trim(),
    mentionedMemberIds: [actor.id],
  });
}

/** The caller holds the member's lock and has checked that the actor may approve. */
export async function grantTimeOff(
  context: MemberContext,
  timeOff: TimeOff,
  decision: 'recorded' | 'approved',
): Promise<DecidedTimeOff> {
  const approved = await updateTimeOff(context, timeOff, {
    status: 'approved',
  });
  const released = await releaseConflicts(context, approved);
  const visibleCount = released.filter(
    ({ status }) => status !== 'draft',
  ).length;
  announceDecision(
    context,
    approved,
    decision,
    visibleCount > 0
      ? `You have been taken off ${describeCount(visibleCount, 'shift')}.`
      : '',
  );
  return { ...approved, released };
}

export async function approveTimeOff(
  context: MemberContext,
  timeOffId: string,
): Promise<DecidedTimeOff> {
  const { timeOff, member } = await lockTimeOff(context, timeOffId);
  await enforceSelfApprovalRule(context, {
    memberIds: [member.id],
    subjectName: 'time off',
    canApprove: (manager) => canManageMember(manager, member),
  });
  if (timeOff.status !== 'pending') throw createDecidedError(timeOff);
  return grantTimeOff(context, timeOff, 'approved');
}

export async function rejectTimeOff(
  context: MemberContext,
  timeOffId: string,
  reason: string | null = null,
): Promise<TimeOff> {
  const { timeOff, member } = await lockTimeOff(context, timeOffId);
  if (!canManageMember(context.actor, member))
    throw new ForbiddenError(
      'An Admin decides on your own time off. You can cancel it instead.',
    );
  if (timeOff.status !== 'pending') throw createDecidedError(timeOff);
  const rejected = await updateTimeOff(context, timeOff, {
    status: 'rejected',
    reason,
  });
  announceDecision(
    context,
    rejected,
    'rejected',
    reason ? `Reason: ${reason}` : '',
  );
  return rejected;
}

export async function cancelTimeOff(
  context: MemberContext,
  timeOffId: string,
): Promise<TimeOff> {
  const { timeOff, member } = await lockTimeOff(context, timeOffId);
  const isAllowed = canCancelTimeOff(timeOff, {
    isManager: canManageMember(context.actor, member),
    today: getOrganisationDate(context),
  });
  if (!isAllowed)
    throw timeOff.status === 'approved'
      ? new ConflictError(
          'time_off_started',
          'This time off has begun. Ask your manager to cancel it.',
        )
      : createDecidedError(timeOff);
  const cancelled = await updateTimeOff(context, timeOff, {
    status: 'cancelled',
  });
  announceDecision(context, cancelled, 'cancelled');
  return cancelled;
}
