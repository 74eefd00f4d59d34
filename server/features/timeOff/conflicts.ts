import { getRequired, groupByKey } from '@rotaloom/core/collections';
import type { TimeOffConflict } from '@rotaloom/core/contract/timeOff';
import { hasWorkStarted } from '@rotaloom/core/rules/assignments';
import {
  addDays,
  addMilliseconds,
  getLocalDate,
  type DateRange,
} from '@rotaloom/core/rules/time';
import { overlapsDates } from '@rotaloom/core/rules/timeOff';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { MemberContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { selectActiveAssignments } from '../booking/assignmentRows';
import { lockAssignments } from '../booking/locks';
import {
  releaseAssignments,
  type ReleasedAssignment,
} from '../booking/releaseAssignments';
import {
  describeShift,
  loadShiftSummaries,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import { loadManagers, listAlertRecipientIds } from '../managers/recipients';
import { announceOpenShifts } from '../openShifts/announcements';

/** The `reason` of an assignment that time off released. It omits the kind, which is private. */
export const TIME_OFF_REASON = 'Time off';

export interface Absence extends DateRange {
  memberId: string;
}

function isDuringAbsence(shift: ShiftSummary, absence: Absence): boolean {
  const lastDate = getLocalDate(addMilliseconds(shift.end, -1), shift.timeZone);
  return overlapsDates(absence, { date: shift.date, lastDate });
}

/** Returns a look-up of the assignments that approving any of `absences` would release. */
export async function loadConflicts(
  context: MemberContext,
  absences: readonly Absence[],
): Promise<(absence: Absence) => TimeOffConflict[]> {
  // Two days on either side allow for the zone's offset and an overnight shift.
  const assignments = await selectActiveAssignments(context)
    .where((eb) =>
      eb.or(
        absences.map(({ memberId, from, to }) =>
          eb.and([
            eb('memberId', '=', memberId),
            eb.between('start', addDays(from, -2), addDays(to, 2)),
          ]),
        ),
      ),
    )
    .orderBy('start')
    .execute();
  const shiftsById = await loadShiftSummaries(
    context,
    assignments.map((assignment) => assignment.shiftId),
  );

  return (absence) =>
    assignments
      .filter(
        (assignment) =>
          assignment.memberId === absence.memberId &&
          !hasWorkStarted(assignment, context.now),
      )
      .map(({ id, shiftId, status }) => ({
        ...getRequired(shiftsById, shiftId),
        assignmentId: id,
        shiftId,
        status,
      }))
      .filter((conflict) => isDuringAbsence(conflict, absence));
}

/** The actor needs no notification, but may not manage the location of every released shift. */
async function alertOtherManagers(
  context: MemberContext,
  { memberId, displayName }: { memberId: string; displayName: string },
  released: readonly ReleasedAssignment[],
): Promise<void> {
  const managers = await loadManagers(context);
  const alerts = released
    .filter(({ previousStatus }) => previousStatus !== 'draft')
    .flatMap(({ shift }) =>
      listAlertRecipientIds(managers, [shift.locationId], memberId).map(
        (recipientId) => ({ recipientId, shift }),
      ),
    );
  for (const [recipientId, [first, ...others]] of groupByKey(
    alerts,
    (alert) => alert.recipientId,
  )) {
    if (recipientId === context.actor.id) continue;
    const remainder =
      others.length > 0
        ? `, and ${describeCount(others.length, 'more shift')}`
        : '';
    context.notifyMember({
      memberId: recipientId,
      kind: 'shift_declined',
      refId: first.shift.id,
      trackedIds: [first, ...others].map(({ shift }) => shift.id),
      text: `${displayName} has time off and can no longer work ${describeShift(first.shift)}${remainder}.`,
      mentionedMemberIds: [memberId],
    });
  }
}

/** The caller holds the member's lock, so no conflict can appear meanwhile. */
export async function releaseConflicts(
  context: MemberContext,
  absence: Absence & { displayName: string },
): Promise<TimeOffConflict[]> {
  const listConflicts = await loadConflicts(context, [absence]);
  const conflicts = listConflicts(absence);
  if (conflicts.length === 0) return [];

  const assignments = await lockAssignments(
    context,
    selectActiveAssignments(context)
      .where(
        matchAnyId(
          'id',
          conflicts.map((conflict) => conflict.assignmentId),
        ),
      )
      .orderBy('start'),
  );
  const released = await releaseAssignments(context, assignments, {
    reason: TIME_OFF_REASON,
    notifyAssignees: false,
  });
  await alertOtherManagers(context, absence, released);
  await announceOpenShifts(
    context,
    released.map((assignment) => assignment.shiftId),
  );
  return conflicts;
}
