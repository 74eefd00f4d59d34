import { getRequired } from '@rotaloom/core/collections';
import {
  hasWorkStarted,
  isActiveAssignment,
} from '@rotaloom/core/rules/assignments';
import { appendReason } from '@rotaloom/core/text/messageFormat';
import type { Updateable } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import type { Assignments } from '../../platform/database/schema.generated';
import { refreshExistingCapFlags } from '../compliance/weeklyCaps';
import type { AssignmentRow } from './assignmentRows';
import { cancelLiveSwaps } from './liveSwaps';
import {
  describeShift,
  loadShiftSummaries,
  type ShiftSummary,
} from './shiftSummaries';

interface ReleaseOptions {
  /** Defaults to `cancelled`. */
  status?: 'cancelled' | 'declined';
  /** Stored, audited and shown to the assignee. */
  reason?: string | null;
  /** False when the caller sends its own notification, or the assignee has lost access. */
  notifyAssignees?: boolean;
}

export interface ReleasedAssignment extends AssignmentRow {
  previousStatus: AssignmentRow['status'];
  shift: ShiftSummary;
}

/** A plain update, for a caller that holds the locks and has made the checks. */
export async function updateAssignments(
  { db, orgId }: OrganisationContext,
  assignments: readonly { id: string }[],
  changes: Updateable<Assignments>,
): Promise<void> {
  if (assignments.length === 0) return;
  await db
    .updateTable('assignments')
    .set(changes)
    .where('orgId', '=', orgId)
    .where(
      matchAnyId(
        'id',
        assignments.map((assignment) => assignment.id),
      ),
    )
    .execute();
}

/**
 * Ends assignments that `lockAssignments` returned, cancels their live swaps, audits, and
 * notifies those concerned. It skips any that is not active or whose work has started.
 */
export async function releaseAssignments(
  context: OrganisationContext,
  lockedAssignments: readonly AssignmentRow[],
  {
    status = 'cancelled',
    reason = null,
    notifyAssignees = true,
  }: ReleaseOptions = {},
): Promise<ReleasedAssignment[]> {
  const assignments = lockedAssignments.filter(
    (row) => isActiveAssignment(row) && !hasWorkStarted(row, context.now),
  );
  const changes = { status, reason, respondedAt: context.now };
  await updateAssignments(context, assignments, changes);
  await refreshExistingCapFlags(
    context,
    assignments.map((row) => row.memberId),
  );
  await cancelLiveSwaps(
    context,
    assignments.filter((row) => row.status === 'accepted').map((row) => row.id),
  );
  const shiftsById = await loadShiftSummaries(
    context,
    assignments.map((row) => row.shiftId),
  );
  const released = assignments.map((row) => ({
    ...row,
    ...changes,
    previousStatus: row.status,
    shift: getRequired(shiftsById, row.shiftId),
  }));

  for (const { memberId, previousStatus, shift } of released) {
    context.recordAudit({
      action: `assignment.${status}`,
      memberId,
      shiftId: shift.id,
      locationId: shift.locationId,
      reason,
    });
    if (previousStatus === 'draft') continue;
    if (shift.open !== 'no')
      context.announceChange({ locationIds: [shift.locationId] });
    if (!notifyAssignees) continue;
    context.notifyMember({
      memberId,
      kind: 'shift_cancelled',
      refId: shift.id,
      text: appendReason(
        `Your shift has been cancelled: ${describeShift(shift)}.`,
        reason,
      ),
    });
  }
  return released;
}
