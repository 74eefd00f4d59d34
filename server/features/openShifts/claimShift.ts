import type { SeenTerms } from '@rotaloom/core/contract/assignments';
import type { Claim } from '@rotaloom/core/contract/openShifts';
import type { Assignment } from '@rotaloom/core/contract/shiftRecords';
import { indexById } from '@rotaloom/core/collections';
import type { MemberContext } from '../../platform/actions/context';
import { lockStructureShared } from '../../platform/actions/structureLock';
import { ConflictError, NotFoundError } from '../../platform/errors';
import { assertQuoteUnchanged } from '../board/quotes';
import { createAssignment } from '../booking/createAssignments';
import { lockMembersAndShifts } from '../booking/locks';
import { planAssignments } from '../booking/planAssignments';
import {
  describeShift,
  getShiftSummary,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import { loadManagers, listAlertRecipientIds } from '../managers/recipients';
import { recordClaimAudit, rejectStaleClaims } from './closeClaims';
import { assertShiftUpcoming } from './vacancies';

async function createPendingClaim(
  context: MemberContext,
  shift: ShiftSummary,
): Promise<Claim> {
  const { db, orgId, actor, now } = context;
  const { id: shiftId, jobId, start, end } = shift;
  const { skipped } = await planAssignments(
    context,
    [{ shiftId, memberId: actor.id }],
    indexById([shift]),
  );
  if (skipped[0]) throw skipped[0].error;
  // A claim from before an edit would otherwise block asking again.
  await rejectStaleClaims(context, [shiftId]);
  return db
    .insertInto('claims')
    .values({
      orgId,
      shiftId,
      memberId: actor.id,
      jobId,
      start,
      end,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new ConflictError(
          'already_claimed',
          'You have already asked for this shift.',
        ),
    );
}

export async function claimShift(
  context: MemberContext,
  shiftId: string,
  seen: SeenTerms | undefined,
): Promise<Assignment | Claim> {
  const { actor } = context;
  // Read before locking, since every claimant waits for the shift's lock.
  const managers = await loadManagers(context);
  await lockStructureShared(context);
  await lockMembersAndShifts(context, {
    memberIds: [actor.id],
    shiftIds: [shiftId],
  });
  const shift = await getShiftSummary(context, shiftId);
  if (shift.rotaStatus === 'draft') throw new NotFoundError('shift');
  if (shift.open === 'no')
    throw new ConflictError(
      'shift_not_open',
      'This shift is not on the board.',
    );
  assertShiftUpcoming(shift, context.now);

  const isFirstCome = shift.open === 'first_come';
  const result = isFirstCome
    ? await createAssignment(context, {
        shiftId,
        memberId: actor.id,
        accept: true,
      })
    : await createPendingClaim(context, shift);
  // After the eligibility check, because this error reveals the rate.
  await assertQuoteUnchanged(context, shift, seen);

  recordClaimAudit(
    context,
    isFirstCome ? 'claim.booked' : 'claim.requested',
    actor.id,
    shift,
  );
  for (const memberId of listAlertRecipientIds(
    managers,
    [shift.locationId],
    actor.id,
  )) {
    context.notifyMember({
      memberId,
      kind: 'shift_claimed',
      refId: shiftId,
      trackedIds: isFirstCome ? [] : [result.id],
      text: `${actor.displayName} has ${isFirstCome ? 'taken' : 'asked for'} ${describeShift(shift)}.`,
      mentionedMemberIds: [actor.id],
    });
  }
  // A queued claim can be sent long after the tap, so its outcome is confirmed.
  if (isFirstCome) notifyClaimantOfBooking(context, actor.id, shift);
  return result;
}

export function notifyClaimantOfBooking(
  context: MemberContext,
  memberId: string,
  shift: ShiftSummary,
): void {
  context.notifyMember({
    memberId,
    kind: 'shift_booked',
    refId: shift.id,
    text: `The shift is yours: ${describeShift(shift)}.`,
  });
}
