import {
  addDays,
  getElapsedMinutes,
  hasOverlap,
} from '@rotaloom/core/rules/time';
import { canClockIn } from '@rotaloom/core/rules/timesheets';
import { createInterval, type Facts, type Model } from './model';
import type { ActiveAssignment, Snapshot } from './snapshot';

interface Transition {
  model: Model;
  before: Snapshot;
  after: Snapshot;
}

function hasValidDocuments(
  { model, after }: Transition,
  { id, memberId, shift }: ActiveAssignment,
  uploads: Facts['approvedUploads'],
) {
  const isOverridden = after.facts.overriddenAssignmentIds.has(id);
  return model.typeIdsByJobId
    .get(shift.jobId)!
    .filter((typeId) => !(isOverridden && typeId === model.overridableTypeId))
    .every((typeId) =>
      uploads.some(
        (upload) =>
          upload.memberId === memberId &&
          upload.typeId === typeId &&
          upload.expiresOn >= shift.start.slice(0, 10),
      ),
    );
}

/** The uploads that were approved at any moment of the step. */
function listUploadsValidDuring({ before, after }: Transition) {
  return after.facts.approvedUploads.filter(
    (_, index) => !before.facts.approvedUploads[index]?.isRevoked,
  );
}

function isNewlyAccepted(
  { before }: Transition,
  { id, status, shift }: ActiveAssignment,
) {
  const previous = before.assignments.find(
    (assignment) => assignment.id === id,
  );
  const isUnchanged =
    previous?.status === 'accepted' &&
    previous.shift.date === shift.date &&
    previous.shift.jobId === shift.jobId;
  return status === 'accepted' && !isUnchanged;
}

/** A shift counts wholly in its own week, and its hours past Sunday midnight in the next week too. */
function sumWeekHours(
  { assignments }: Snapshot,
  memberId: string,
  weekStart: string,
) {
  let minutes = 0;
  for (const { shift } of assignments.filter(
    (assignment) => assignment.memberId === memberId,
  )) {
    if (shift.weekStart === weekStart) minutes += getElapsedMinutes(shift);
    if (shift.weekStart < weekStart)
      minutes += Math.max(
        0,
        getElapsedMinutes({ start: `${weekStart}T00:00:00Z`, end: shift.end }),
      );
  }
  return minutes / 60;
}

/** The highest cap that the member had at any moment of the step. */
function getHighestCap({ before, after }: Transition, memberId: string) {
  const changes = after.facts.capChanges
    .slice(before.facts.capChanges.length)
    .filter((change) => change.memberId === memberId);
  const member = before.members.find(({ id }) => id === memberId)!;
  return Math.max(
    ...[member, ...changes].map(
      ({ maxWeeklyHours }) => maxWeeklyHours ?? Infinity,
    ),
  );
}

function isUnstarted(
  { now }: Snapshot,
  { shift, timesheet }: ActiveAssignment,
) {
  return shift.start > now && (!timesheet || timesheet.clockAhead);
}

function findMissingQualification(
  { jobs }: Snapshot,
  { member, shift }: ActiveAssignment,
) {
  if (!member.locationIds.includes(shift.locationId)) return 'location';
  const { parentId } = jobs.find(({ id }) => id === shift.jobId)!;
  const hasJob = member.jobIds.some(
    (id) => id === shift.jobId || id === parentId,
  );
  return hasJob ? null : 'job';
}

/** Each is true of an active assignment that breaks an invariant. */
const VIOLATIONS: Record<
  string,
  (transition: Transition, assignment: ActiveAssignment) => boolean
> = {
  'over headcount': ({ after }, { shift }) =>
    after.assignments.filter(({ shiftId }) => shiftId === shift.id).length >
    shift.headcount,

  'double-booked': ({ after }, { id, memberId, status, shift }) =>
    status === 'accepted' &&
    after.assignments.some(
      (other) =>
        other.id !== id &&
        other.memberId === memberId &&
        other.status === 'accepted' &&
        hasOverlap(other.shift, shift),
    ),

  // Lowering a cap cancels nothing, so only hours that grow past it are a violation.
  'over the weekly cap': (transition, { memberId, shift }) =>
    [shift.weekStart, addDays(shift.weekStart, 7)].some((weekStart) => {
      const hours = sumWeekHours(transition.after, memberId, weekStart);
      return (
        hours > getHighestCap(transition, memberId) &&
        hours > sumWeekHours(transition.before, memberId, weekStart)
      );
    }),

  'accepted without valid documents or an override': (transition, assignment) =>
    isNewlyAccepted(transition, assignment) &&
    !hasValidDocuments(
      transition,
      assignment,
      listUploadsValidDuring(transition),
    ),

  // A revocation alerts on every booking before it, so one without an alert won a race against it.
  'at risk without an alert': (transition, assignment) => {
    const { now, facts, alertedAssignmentIds } = transition.after;
    const validUploads = facts.approvedUploads.filter(
      (upload) => !upload.isRevoked,
    );
    const isBooked =
      assignment.status === 'accepted' && assignment.shift.start > now;
    return (
      isBooked &&
      !hasValidDocuments(transition, assignment, validUploads) &&
      !alertedAssignmentIds.has(assignment.id)
    );
  },

  'booked during approved time off': ({ after }, assignment) =>
    isUnstarted(after, assignment) &&
    after.facts.approvedTimeOff.some(
      (timeOff) =>
        timeOff.memberId === assignment.memberId &&
        hasOverlap(createInterval(timeOff.date, 0, 24), assignment.shift),
    ),

  'booked after removal': ({ after }, assignment) =>
    isUnstarted(after, assignment) &&
    after.facts.removedMemberIds.has(assignment.memberId),

  'booked while barred': ({ after }, assignment) =>
    isUnstarted(after, assignment) &&
    assignment.member.barredLocationIds.includes(assignment.shift.locationId),

  'booked on a cancelled shift': (_, { shift }) => shift.cancelled,

  'wrong job or location flag': ({ after }, assignment) =>
    assignment.shift.end > after.now &&
    ['job', 'location'].some(
      (reason) =>
        (assignment.unqualifiedReason === reason) !==
        (findMissingQualification(after, assignment) === reason),
    ),

  'stale weekly cap flag': ({ after }, { member, shift, overWeeklyCap }) =>
    overWeeklyCap &&
    shift.end > after.now &&
    sumWeekHours(after, member.id, shift.weekStart) <=
      (member.maxWeeklyHours ?? Infinity),

  'clocked in outside its window': (_, { shift, timesheet }) =>
    timesheet !== undefined && !canClockIn(shift, timesheet.clockedInAt!),
};

function listAssignmentViolations(transition: Transition): string[] {
  return transition.after.assignments.flatMap((assignment) => {
    const { displayName } = transition.model.workers.find(
      ({ id }) => id === assignment.memberId,
    )!;
    return Object.entries(VIOLATIONS)
      .filter(([, isViolated]) => isViolated(transition, assignment))
      .map(
        ([name]) =>
          `${name}: ${displayName}, ${assignment.status}, ${assignment.shift.start}`,
      );
  });
}

function listSwapViolations({
  now,
  liveSwaps,
  assignments,
}: Snapshot): string[] {
  const acceptedIds = new Set(
    assignments
      .filter(({ status }) => status === 'accepted')
      .map(({ id }) => id),
  );
  return liveSwaps
    .filter(
      ({ expiresAt, assignmentId, returnAssignmentId }) =>
        expiresAt > now &&
        [assignmentId, returnAssignmentId].some(
          (id) => id && !acceptedIds.has(id),
        ),
    )
    .map(
      ({ status }) => `${status} swap of an assignment that is not accepted`,
    );
}

export function listViolations(transition: Transition): string[] {
  return [
    ...listAssignmentViolations(transition),
    ...listSwapViolations(transition.after),
  ];
}
