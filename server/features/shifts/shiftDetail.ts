import type { ShiftDetail } from '@rotaloom/core/contract/shifts';
import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import { getCurrentTerms } from '@rotaloom/core/rules/payTerms';
import { canManageLocation } from '@rotaloom/core/rules/permissions';
import { getAssignmentTerms } from '@rotaloom/core/rules/shiftCost';
import { LIVE_SWAP_STATUSES } from '@rotaloom/core/rules/swaps';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { NotFoundError } from '../../platform/errors';
import {
  matchVisibleToAssignee,
  selectAssignments,
} from '../booking/assignmentRows';
import {
  getShiftSummary,
  toVisiblePay,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import { evaluatePair, loadEligibilityFacts } from '../eligibility/facts';
import { loadPricing } from '../pricing/loadPricing';
import { addAttendance } from './attendance';
import { loadStaffing, addStaffing } from './managedShifts';

/** Whether an undecided swap of the shift is on the board or offered to the actor, directly or as a return shift. */
async function isOfferedBySwap(
  { db, orgId, actor }: MemberContext,
  assignmentIds: string[],
): Promise<boolean> {
  if (assignmentIds.length === 0) return false;
  const swap = await db
    .selectFrom('swaps')
    .select('id')
    .where('orgId', '=', orgId)
    .where('status', 'in', LIVE_SWAP_STATUSES)
    .where((eb) =>
      eb.or([
        eb('assignmentId', 'in', assignmentIds).and(
          eb.or({ status: 'open', toMemberId: actor.id }),
        ),
        eb('returnAssignmentId', 'in', assignmentIds).and(
          'fromMemberId',
          '=',
          actor.id,
        ),
      ]),
    )
    .executeTakeFirst();
  return swap !== undefined;
}

async function isShiftAvailable(
  context: MemberContext,
  shift: ShiftSummary,
  assignmentIds: string[],
): Promise<boolean> {
  if (
    shift.rotaStatus === 'draft' ||
    shift.cancelled ||
    shift.end <= context.now
  )
    return false;
  if (shift.open === 'no' && !(await isOfferedBySwap(context, assignmentIds)))
    return false;
  const memberId = context.actor.id;
  const facts = await loadEligibilityFacts(context, {
    memberIds: [memberId],
    shifts: [shift],
  });
  return evaluatePair(facts, { memberId, shiftId: shift.id }).eligibility
    .eligible;
}

/** A shift is visible to its location's managers, to anyone who was offered it, and to anyone who may take it. */
export async function getShiftDetail(
  context: MemberContext,
  shiftId: string,
): Promise<ShiftDetail> {
  const { actor, orgId } = context;
  const shift = await getShiftSummary(context, shiftId);
  const assignments = await selectAssignments(context)
    .innerJoin('members', (join) =>
      join.on('members.orgId', '=', orgId).onRef('members.id', '=', 'memberId'),
    )
    .select('displayName')
    .where('shiftId', '=', shiftId)
    .where(matchVisibleToAssignee())
    .orderBy('displayName')
    .orderBy('assignments.createdAt', 'desc')
    .execute();
  const activeAssignments = assignments.filter(isActiveAssignment);
  const activeAssignment = activeAssignments.find(
    (row) => row.memberId === actor.id,
  );
  const ownAssignment =
    activeAssignment ?? assignments.find((row) => row.memberId === actor.id);

  const isManager = canManageLocation(actor, shift.locationId);
  const isAvailable =
    !activeAssignment &&
    (await isShiftAvailable(
      context,
      shift,
      activeAssignments.map((row) => row.id),
    ));
  if (!ownAssignment && !isAvailable) {
    if (actor.role === 'worker') throw new NotFoundError('shift');
    assertManagesLocation(context, shift.locationId);
  }

  const staffing = isManager ? await loadStaffing(context, [shift]) : undefined;
  const pricing = staffing?.pricing ?? (await loadPricing(context, [shift]));
  const offeredTerms =
    isAvailable || isManager ? getCurrentTerms(pricing, shift) : null;
  // A former assignee no longer learns who is on the shift.
  const colleagues =
    activeAssignment || isAvailable || isManager ? activeAssignments : [];
  return {
    ...shift,
    ...(staffing &&
      (await addAttendance(context, addStaffing(shift, staffing)))),
    ...toVisiblePay(
      activeAssignment
        ? getAssignmentTerms(pricing, shift, activeAssignment)
        : offeredTerms,
      shift,
    ),
    assignment: ownAssignment ?? null,
    colleagues: colleagues
      .filter((row) => row !== activeAssignment)
      .map(({ displayName }) => ({ displayName, jobName: shift.jobName })),
  };
}
