import type { Claim } from '@rotaloom/core/contract/openShifts';
import { canManageLocation } from '@rotaloom/core/rules/permissions';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { lockStructureShared } from '../../platform/actions/structureLock';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
} from '../../platform/errors';
import { createAssignment } from '../booking/createAssignments';
import { lockMembersAndShifts } from '../booking/locks';
import {
  describeShift,
  getShiftSummary,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import { enforceSelfApprovalRule } from '../managers/selfApproval';
import { notifyClaimantOfBooking } from './claimShift';
import { recordClaimAudit, rejectStaleClaims } from './closeClaims';

interface LockedClaim {
  id: string;
  memberId: string;
  shift: ShiftSummary;
}

async function lockClaim(
  context: MemberContext,
  id: string,
): Promise<LockedClaim> {
  const { memberId, shiftId } = await context.db
    .selectFrom('claims')
    .select(['memberId', 'shiftId'])
    .where('orgId', '=', context.orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('request'));
  await lockMembersAndShifts(context, {
    memberIds: [memberId],
    shiftIds: [shiftId],
  });
  return { id, memberId, shift: await getShiftSummary(context, shiftId) };
}

async function closeClaim(
  context: MemberContext,
  { id, memberId, shift }: LockedClaim,
  status: 'approved' | 'rejected' | 'withdrawn',
): Promise<Claim> {
  const claim = await context.db
    .updateTable('claims')
    .set({ status })
    .where('orgId', '=', context.orgId)
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new ConflictError(
          'claim_closed',
          'This request has been answered or withdrawn, or its shift has been filled or changed.',
        ),
    );
  recordClaimAudit(context, `claim.${status}`, memberId, shift);
  return claim;
}

export async function approveClaim(
  context: MemberContext,
  claimId: string,
): Promise<Claim> {
  await lockStructureShared(context);
  const lockedClaim = await lockClaim(context, claimId);
  const { memberId, shift } = lockedClaim;
  assertManagesLocation(context, shift.locationId);
  await enforceSelfApprovalRule(context, {
    memberIds: [memberId],
    subjectName: 'shift request',
    canApprove: (manager) => canManageLocation(manager, shift.locationId),
  });
  // If this claim is stale it stops being pending here, so closeClaim throws.
  await rejectStaleClaims(context, [shift.id]);
  const claim = await closeClaim(context, lockedClaim, 'approved');

  await createAssignment(context, {
    shiftId: shift.id,
    memberId,
    accept: true,
  });
  notifyClaimantOfBooking(context, memberId, shift);
  // Filling the last vacancy makes the other claims stale.
  await rejectStaleClaims(context, [shift.id]);
  return claim;
}

export async function rejectClaim(
  context: MemberContext,
  claimId: string,
): Promise<Claim> {
  const lockedClaim = await lockClaim(context, claimId);
  const { memberId, shift } = lockedClaim;
  assertManagesLocation(context, shift.locationId);
  const claim = await closeClaim(context, lockedClaim, 'rejected');
  context.notifyMember({
    memberId,
    kind: 'claim_rejected',
    refId: shift.id,
    text: `You were not picked this time for ${describeShift(shift)}.`,
  });
  return claim;
}

export async function withdrawClaim(
  context: MemberContext,
  claimId: string,
): Promise<Claim> {
  const lockedClaim = await lockClaim(context, claimId);
  if (lockedClaim.memberId !== context.actor.id)
    throw new ForbiddenError('You can only withdraw your own request.');
  return closeClaim(context, lockedClaim, 'withdrawn');
}
