import { hasChanged } from '@rotaloom/core/changes';
import { getRequired, groupByKey } from '@rotaloom/core/collections';
import type { ShiftChanges } from '@rotaloom/core/contract/shifts';
import { addBooking } from '@rotaloom/core/rules/eligibilityFacts';
import type { OrganisationContext } from '../../platform/actions/context';
import { updateRecords } from '../../platform/actions/records';
import { lockStructureShared } from '../../platform/actions/structureLock';
import { matchAnyId } from '../../platform/database/bulk';
import { NotFoundError } from '../../platform/errors';
import {
  selectActiveAssignments,
  type AssignmentRow,
} from '../booking/assignmentRows';
import { cancelLiveSwaps } from '../booking/liveSwaps';
import { lockAssignments } from '../booking/locks';
import { updateAssignments } from '../booking/releaseAssignments';
import { loadShiftSummaries } from '../booking/shiftSummaries';
import { refreshExistingCapFlags } from '../compliance/weeklyCaps';
import { createIneligibleError } from '../eligibility/errors';
import {
  evaluatePair,
  loadEligibilityFacts,
  type EligibilityFacts,
} from '../eligibility/facts';
import { refreshQualifications } from '../compliance/qualifications';
import { resetAnnouncements } from '../openShifts/announcements';
import { loadPricing } from '../pricing/loadPricing';
import { deleteFutureClockIns } from '../timesheets/futureClockIns';
import { announceRevision } from './announceRevision';
import { refreshBoard } from './board';
import {
  assertWorkedHoursUnchanged,
  attachShiftId,
  createHeadcountError,
  createRevision,
  EDITABLE_FIELDS,
  hasNewTerms,
  type ShiftRevision,
} from './revisions';
import { findJobError, loadShiftJobs } from './validation';

interface ShiftEdit {
  shiftId: string;
  changes: ShiftChanges;
}

async function prepareRevisions(
  context: OrganisationContext,
  edits: readonly ShiftEdit[],
): Promise<ShiftRevision[]> {
  const shiftIds = edits.map((edit) => edit.shiftId);
  const assignments = await lockAssignments(
    context,
    selectActiveAssignments(context).where(matchAnyId('shiftId', shiftIds)),
    { shiftIds },
  );
  const assignmentsByShiftId = groupByKey(
    assignments,
    (assignment) => assignment.shiftId,
  );
  const shiftsById = await loadShiftSummaries(context, shiftIds);
  const targets = edits.map(({ shiftId, changes }) => {
    const shift = shiftsById.get(shiftId);
    if (!shift) throw new NotFoundError('shift');
    return {
      shift,
      changes,
      jobId: changes.jobId ?? shift.jobId,
      locationId: shift.locationId,
    };
  });
  const jobsById = await loadShiftJobs(context, targets);
  const pricing = await loadPricing(context, targets);

  return targets.map(({ shift, changes, jobId }) => {
    const job = getRequired(jobsById, jobId);
    const revision = createRevision(
      shift,
      changes,
      job,
      assignmentsByShiftId.get(shift.id) ?? [],
    );
    assertWorkedHoursUnchanged(revision, context.now);
    // A shift may keep a job that has since been archived.
    const jobError =
      hasNewTerms(revision) &&
      findJobError(
        pricing,
        { ...job, archived: job.archived && revision.hasNewJob },
        revision.after.date,
      );
    if (jobError) throw attachShiftId(jobError, shift.id);
    return revision;
  });
}

/** Makes each edit count the others in its batch at their new times. */
function moveBookings(
  facts: EligibilityFacts,
  revisions: readonly ShiftRevision[],
): void {
  const assignments = revisions.flatMap((revision) => revision.assignments);
  for (const { id, memberId, shiftId, status } of assignments) {
    const member = getRequired(facts.members, memberId);
    member.bookings = member.bookings.filter(
      (booking) => booking.assignmentId !== id,
    );
    addBooking(member, getRequired(facts.shifts, shiftId), {
      assignmentId: id,
      isAccepted: status === 'accepted',
    });
  }
}

async function assertAssigneesEligible(
  context: OrganisationContext,
  revisions: readonly ShiftRevision[],
): Promise<void> {
  const staffedRevisions = revisions.filter(
    (revision) => revision.assignments.length > 0,
  );
  const facts = await loadEligibilityFacts(context, {
    memberIds: staffedRevisions.flatMap(({ assignments }) =>
      assignments.map((assignment) => assignment.memberId),
    ),
    shifts: staffedRevisions.map((revision) => revision.after),
  });
  moveBookings(facts, staffedRevisions);

  for (const revision of staffedRevisions) {
    const { assignments, after } = revision;
    if (assignments.length > after.headcount) {
      throw createHeadcountError(
        assignments
          .map(
            ({ memberId }) => getRequired(facts.members, memberId).displayName,
          )
          .sort(),
      );
    }
    if (!hasNewTerms(revision)) continue;
    for (const assignment of assignments) {
      const evaluation = evaluatePair(facts, assignment, {
        overrideTypeIds: assignment.overrideTypeIds,
      });
      if (!evaluation.eligibility.eligible)
        throw attachShiftId(
          createIneligibleError(context, evaluation),
          after.id,
        );
    }
  }
}

function saveRevisions(
  context: OrganisationContext,
  revisions: readonly ShiftRevision[],
): Promise<void> {
  return updateRecords(
    context,
    'shifts',
    [...EDITABLE_FIELDS, 'date', 'version'],
    revisions.map(({ after }) => ({ ...after, version: after.version + 1 })),
  );
}

function listAcceptedAssignments(
  revisions: readonly ShiftRevision[],
): AssignmentRow[] {
  return revisions.flatMap(({ assignments }) =>
    assignments.filter((assignment) => assignment.status === 'accepted'),
  );
}

/** Other members may be eligible on new terms, and a full shift may have gained a vacancy. */
function needsNewAnnouncement(revision: ShiftRevision): boolean {
  const { before, after, assignments } = revision;
  const wasFull = assignments.length === before.headcount;
  return (
    hasNewTerms(revision) || (wasFull && after.headcount > before.headcount)
  );
}

/** Locks and checks the edits without writing, and returns those that change anything. */
export async function planShiftEdits(
  context: OrganisationContext,
  edits: readonly ShiftEdit[],
): Promise<ShiftRevision[]> {
  await lockStructureShared(context);
  const revisions = (await prepareRevisions(context, edits)).filter(
    (revision) => hasChanged(revision, EDITABLE_FIELDS),
  );
  if (revisions.length > 0) await assertAssigneesEligible(context, revisions);
  return revisions;
}

/** Applies every edit or throws. The caller has checked that the actor manages the shifts. */
export async function updateShifts(
  context: OrganisationContext,
  edits: readonly ShiftEdit[],
): Promise<void> {
  const revisions = await planShiftEdits(context, edits);
  if (revisions.length === 0) return;

  const revisedAssignmentIds = listAcceptedAssignments(
    revisions.filter(hasNewTerms),
  ).map((assignment) => assignment.id);
  await cancelLiveSwaps(context, revisedAssignmentIds);
  await updateAssignments(
    context,
    listAcceptedAssignments(
      revisions.filter((revision) => revision.needsReconfirmation),
    ),
    {
      status: 'offered',
      rateSnapshot: null,
      unitSnapshot: null,
      pricingSnapshot: null,
      offeredAt: context.now,
      respondedAt: null,
    },
  );
  await saveRevisions(context, revisions);
  await deleteFutureClockIns(context, revisedAssignmentIds);
  const assignments = revisions.flatMap((revision) => revision.assignments);
  await refreshExistingCapFlags(
    context,
    assignments.map((assignment) => assignment.memberId),
  );
  await refreshQualifications(
    context,
    assignments
      .filter((assignment) => assignment.unqualifiedReason !== null)
      .map((assignment) => assignment.memberId),
  );
  for (const revision of revisions) announceRevision(context, revision);
  await resetAnnouncements(
    context,
    revisions.filter(needsNewAnnouncement).map(({ after }) => after.id),
  );
  await refreshBoard(
    context,
    revisions.map((revision) => revision.after.id),
  );
}
