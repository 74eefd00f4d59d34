import { describeList } from '@rotaloom/core/text/messageFormat';
import type { OrganisationContext } from '../../platform/actions/context';
import { lockStructureShared } from '../../platform/actions/structureLock';
import { insertRows } from '../../platform/database/bulkWriter';
import type { AssignmentRow } from './assignmentRows';
import { lockMembersAndShifts } from './locks';
import { announceOffers } from './offers';
import {
  planAssignments,
  type AssignmentRequest,
  type ExtraCheck,
  type PlannedAssignment,
  type SkippedRequest,
} from './planAssignments';
import { loadShiftSummaries } from './shiftSummaries';

function getInitialStatus({
  request,
  shift,
}: PlannedAssignment): AssignmentRow['status'] {
  if (request.accept) return 'accepted';
  return shift.rotaStatus === 'published' ? 'offered' : 'draft';
}

function toAssignmentRow(
  { orgId, now }: OrganisationContext,
  planned: PlannedAssignment,
): AssignmentRow {
  const { id, request, shift, snapshot, overriddenTypes } = planned;
  const status = getInitialStatus(planned);
  return {
    orgId,
    id,
    shiftId: shift.id,
    memberId: request.memberId,
    status,
    weekStart: shift.weekStart,
    start: shift.start,
    end: shift.end,
    breakMinutes: shift.breakMinutes,
    rateSnapshot: null,
    unitSnapshot: null,
    pricingSnapshot: null,
    ...snapshot,
    overrideReason:
      (overriddenTypes.length > 0 && request.overrideReason) || null,
    overrideTypeIds: overriddenTypes.map((type) => type.id),
    reason: null,
    unqualifiedReason: null,
    overWeeklyCap: false,
    noShow: false,
    createdAt: now,
    offeredAt: status === 'draft' ? null : now,
    respondedAt: status === 'accepted' ? now : null,
  };
}

function recordCreation(
  context: OrganisationContext,
  planned: PlannedAssignment,
): void {
  const { request, shift, overriddenTypes } = planned;
  const subject = {
    memberId: request.memberId,
    shiftId: shift.id,
    locationId: shift.locationId,
  };
  if (overriddenTypes.length > 0) {
    context.recordAudit({
      ...subject,
      action: 'assignment.overridden',
      reason: request.overrideReason,
      details: {
        typeIds: overriddenTypes.map((type) => type.id),
        typeNames: describeList(overriddenTypes.map((type) => type.name)),
      },
    });
  }
  if (getInitialStatus(planned) === 'draft')
    context.recordAudit({ ...subject, action: 'assignment.drafted' });
  else if (shift.open !== 'no')
    context.announceChange({ locationIds: [shift.locationId] });
}

/**
 * Locks, checks headcount and eligibility, and creates the assignments that pass.
 * It audits and notifies drafts and offers. An accepted assignment has many causes
 * (a swap, a claim, a phone call), so its caller does that.
 * A caller that locks rows beforehand calls `lockStructureShared` before it does.
 */
export async function createAssignmentsWherePossible(
  context: OrganisationContext,
  requests: readonly AssignmentRequest[],
  extraCheck?: ExtraCheck,
): Promise<{ created: AssignmentRow[]; skipped: SkippedRequest[] }> {
  if (requests.length === 0) return { created: [], skipped: [] };
  const shiftIds = requests.map((request) => request.shiftId);
  await lockStructureShared(context);
  await lockMembersAndShifts(context, {
    memberIds: requests.map((request) => request.memberId),
    shiftIds,
  });
  const shiftsById = await loadShiftSummaries(context, shiftIds);
  const { planned, skipped } = await planAssignments(
    context,
    requests,
    shiftsById,
    extraCheck,
  );

  const created = planned.map((assignment) =>
    toAssignmentRow(context, assignment),
  );
  await insertRows(context.db, 'assignments', created);
  for (const assignment of planned) recordCreation(context, assignment);
  announceOffers(
    context,
    created.filter((row) => row.status === 'offered'),
    shiftsById,
    'shift_offered',
  );
  return { created, skipped };
}

/** All or nothing: throws the first failure, which rolls the transaction back. */
export async function createAssignments(
  context: OrganisationContext,
  requests: readonly AssignmentRequest[],
): Promise<AssignmentRow[]> {
  const { created, skipped } = await createAssignmentsWherePossible(
    context,
    requests,
  );
  if (skipped[0]) throw skipped[0].error;
  return created;
}

export async function createAssignment(
  context: OrganisationContext,
  request: AssignmentRequest,
): Promise<AssignmentRow> {
  const [assignment] = await createAssignments(context, [request]);
  if (!assignment)
    throw new Error(`No assignment was created for shift ${request.shiftId}`);
  return assignment;
}
