import { uploadEndpoints, type Upload } from '@rotaloom/core/contract/uploads';
import type { TestMember } from '../support/agency';
import { createPlan } from '../support/autoFill';
import { createPdfFile } from '../support/documents';
import {
  createInterval,
  EXPIRY_DATES,
  SECOND_WEEK_START,
  SHIFT_DATES,
  START_HOURS,
  type Model,
} from './model';
import { isApplied, isAppliedToAny, readBody } from './responses';
import type { Snapshot } from './snapshot';

const MAX_REMOVED_COUNT = 2;
const MAX_CANCELLED_COUNT = 1;
const MAX_BAR_COUNT = 2;

export interface CommandContext extends Model {
  admin: TestMember;
  snapshot: Snapshot;
  /** The step's worker and shift. Its concurrent commands share them, so that they contend. */
  worker: TestMember;
  shift: Snapshot['shifts'][number];
  /** Returns a seeded choice, or undefined for an empty list. */
  pickItem<Item>(items: readonly Item[]): Item | undefined;
}

/** Resolves to whether the server applied it. */
type Command = (context: CommandContext) => Promise<boolean>;

function getWorker({ workers }: CommandContext, memberId: string) {
  return workers.find((worker) => worker.id === memberId)!;
}

/** Prefers an assignment of the step's worker or shift. */
function pickAssignment(
  { snapshot, worker, shift, pickItem }: CommandContext,
  status: string,
) {
  const assignments = snapshot.assignments.filter(
    (assignment) => assignment.status === status,
  );
  const contended = assignments.filter(
    ({ memberId, shiftId }) => memberId === worker.id || shiftId === shift.id,
  );
  return pickItem(contended) ?? pickItem(assignments);
}

function pickSwap({ snapshot, pickItem }: CommandContext, statuses: string[]) {
  return pickItem(
    snapshot.liveSwaps.filter((swap) => statuses.includes(swap.status)),
  );
}

export const COMMANDS = {
  assignWorker: ({ admin, worker, shiftIds, pickItem }) =>
    isApplied(
      admin.post('/assignments', {
        shiftId: pickItem(shiftIds),
        memberId: worker.id,
      }),
    ),

  async assignWithOverride({ admin, shift, workers, facts, pickItem }) {
    const body = {
      shiftId: shift.id,
      memberId: pickItem(workers)!.id,
      overrideReason: 'Seen in person',
    };
    const assignment = await readBody(admin.post('/assignments', body));
    if (assignment) facts.overriddenAssignmentIds.add(assignment.id);
    return assignment !== null;
  },

  assignAsAccepted: ({ admin, shift, worker }) =>
    isApplied(
      admin.post('/assignments', {
        shiftId: shift.id,
        memberId: worker.id,
        accept: true,
      }),
    ),

  async applyAutoFill({ server, admin, shift }) {
    const { id, proposals } = await createPlan(server, admin, {
      weekStart: shift.weekStart,
      locationIds: [shift.locationId],
    });
    return (
      proposals.length > 0 && isApplied(admin.post(`/auto-fills/${id}/apply`))
    );
  },

  async copyWeek({ admin, snapshot, shiftIds, locationIds }) {
    const hasCopies = snapshot.shifts.length > shiftIds.length;
    const body = {
      weekStart: SECOND_WEEK_START,
      locationIds,
      withPeople: true,
    };
    return (
      !hasCopies &&
      isAppliedToAny(
        admin.post('/week-overview/copy-last-week', body),
        'createdCount',
      )
    );
  },

  publishRota: ({ admin, shift }) =>
    isApplied(admin.post(`/rotas/${shift.rotaId}/publish`)),

  acceptOffer(context) {
    const offer = pickAssignment(context, 'offered');
    return isApplied(
      offer &&
        getWorker(context, offer.memberId).post(
          `/assignments/${offer.id}/accept`,
        ),
    );
  },

  acceptOffersInBulk({ admin, snapshot }) {
    const assignmentIds = snapshot.assignments
      .filter(({ status }) => status === 'offered')
      .map(({ id }) => id);
    return isAppliedToAny(
      admin.post('/assignments/accept', { assignmentIds }),
      'acceptedCount',
    );
  },

  cancelAssignment(context) {
    const status = context.pickItem([
      'draft',
      'offered',
      'accepted',
      'accepted',
    ])!;
    const assignment = pickAssignment(context, status);
    return isApplied(
      assignment &&
        context.admin.post(`/assignments/${assignment.id}/cancel`, {
          reason: 'Not needed',
        }),
    );
  },

  // Until the shift starts, this is a clock-in dated in the future.
  recordClockIn(context) {
    const assignment = pickAssignment(context, 'accepted');
    return isApplied(
      assignment &&
        getWorker(context, assignment.memberId).post(
          `/assignments/${assignment.id}/clock-in`,
          { at: assignment.shift.start },
        ),
    );
  },

  declineShift(context) {
    const assignment = pickAssignment(context, 'accepted');
    return isApplied(
      assignment &&
        getWorker(context, assignment.memberId).post(
          `/assignments/${assignment.id}/decline`,
          { reason: 'Unwell' },
        ),
    );
  },

  claimAnyShift: ({ worker, shiftIds, pickItem }) =>
    isApplied(worker.post(`/shifts/${pickItem(shiftIds)}/claim`)),

  claimAsAnyWorker: ({ workers, shift, pickItem }) =>
    isApplied(pickItem(workers)!.post(`/shifts/${shift.id}/claim`)),

  approveClaim({ admin, snapshot, pickItem }) {
    const claim = pickItem(snapshot.pendingClaims);
    return isApplied(claim && admin.post(`/claims/${claim.id}/approve`));
  },

  withdrawClaim(context) {
    const claim = context.pickItem(context.snapshot.pendingClaims);
    return isApplied(
      claim &&
        getWorker(context, claim.memberId).post(`/claims/${claim.id}/withdraw`),
    );
  },

  offerSwap(context) {
    const assignment = pickAssignment(context, 'accepted');
    const toMemberId = context.pickItem([
      null,
      context.pickItem(context.workers),
    ])?.id;
    return isApplied(
      assignment &&
        getWorker(context, assignment.memberId).post('/swaps', {
          assignmentId: assignment.id,
          toMemberId,
        }),
    );
  },

  acceptSwapOffer(context) {
    const swap = pickSwap(context, ['open', 'pending_target']);
    return isApplied(
      swap &&
        getWorker(context, swap.toMemberId ?? context.worker.id).post(
          `/swaps/${swap.id}/accept`,
        ),
    );
  },

  async tradeShifts(context) {
    const { snapshot, pickItem } = context;
    const candidates = snapshot.assignments.filter(
      ({ id, status }) =>
        status === 'accepted' &&
        !snapshot.liveSwaps.some((swap) => swap.assignmentId === id),
    );
    const given = pickItem(candidates);
    const returned = pickItem(
      candidates.filter(
        ({ memberId, shiftId }) =>
          memberId !== given?.memberId && shiftId !== given?.shiftId,
      ),
    );
    if (!given || !returned) return false;
    const initiator = getWorker(context, given.memberId);
    const target = getWorker(context, returned.memberId);
    const swap = await readBody(
      initiator.post('/swaps', {
        assignmentId: given.id,
        toMemberId: target.id,
      }),
    );
    return (
      swap !== null &&
      (await isApplied(
        target.post(`/swaps/${swap.id}/trade`, { assignmentId: returned.id }),
      )) &&
      isApplied(initiator.post(`/swaps/${swap.id}/accept`))
    );
  },

  cancelSwap(context) {
    const swap = pickSwap(context, ['pending_target']);
    return isApplied(
      swap &&
        getWorker(context, swap.fromMemberId).post(`/swaps/${swap.id}/cancel`),
    );
  },

  approveSwap(context) {
    const swap = pickSwap(context, ['pending_manager']);
    return isApplied(swap && context.admin.post(`/swaps/${swap.id}/approve`));
  },

  rejectSwap(context) {
    const swap = pickSwap(context, ['pending_target']);
    return isApplied(
      swap &&
        getWorker(context, swap.toMemberId!).post(`/swaps/${swap.id}/reject`),
    );
  },

  async cancelShift({ admin, snapshot, shift }) {
    const cancelledShifts = snapshot.shifts.filter(
      ({ cancelled }) => cancelled,
    );
    return (
      cancelledShifts.length < MAX_CANCELLED_COUNT &&
      isApplied(admin.post(`/shifts/${shift.id}/cancel`))
    );
  },

  editTimes({ admin, shift, pickItem }) {
    const interval = createInterval(
      pickItem([shift.date, ...SHIFT_DATES])!,
      pickItem(START_HOURS)!,
      pickItem([4, 8, 12]),
    );
    return isApplied(
      admin.patch(`/shifts/${shift.id}`, {
        ...interval,
        reconfirm: pickItem([true, false]),
      }),
    );
  },

  editJob: ({ admin, shift, typeIdsByJobId, pickItem }) =>
    isApplied(
      admin.patch(`/shifts/${shift.id}`, {
        jobId: pickItem([...typeIdsByJobId.keys()]),
      }),
    ),

  editHeadcount: ({ admin, shift, pickItem }) =>
    isApplied(
      admin.patch(`/shifts/${shift.id}`, { headcount: pickItem([1, 2, 3, 4]) }),
    ),

  moveJob: ({ admin, agency, childJobId, otherRootJobId, pickItem }) =>
    isApplied(
      admin.patch(`/jobs/${childJobId}`, {
        parentId: pickItem([
          otherRootJobId,
          agency.jobId,
          agency.jobId,
          agency.jobId,
        ]),
      }),
    ),

  setQualifications: ({
    admin,
    agency,
    worker,
    childJobId,
    locationIds,
    pickItem,
  }) =>
    isApplied(
      admin.patch(`/members/${worker.id}`, {
        jobIds: [
          pickItem([childJobId, agency.jobId, agency.jobId, agency.jobId]),
        ],
        locationIds: pickItem([
          [agency.locationId],
          locationIds,
          locationIds,
          locationIds,
        ]),
      }),
    ),

  releaseUnqualifiedShifts({ admin, snapshot, pickItem }) {
    const assignment = pickItem(
      snapshot.assignments.filter(({ unqualifiedReason }) => unqualifiedReason),
    );
    return isAppliedToAny(
      assignment &&
        admin.post(
          `/members/${assignment.memberId}/unqualified-shifts/release`,
        ),
      'releasedCount',
    );
  },

  async barWorker({ admin, snapshot, worker, shift }) {
    const barCount = snapshot.members.flatMap(
      (member) => member.barredLocationIds,
    ).length;
    const body = { memberId: worker.id, reason: 'At the client’s request' };
    return (
      barCount < MAX_BAR_COUNT &&
      isApplied(admin.post(`/locations/${shift.locationId}/bars`, body))
    );
  },

  async renewDocument({ admin, documentIds, facts, pickItem }) {
    const input = {
      params: { id: pickItem(documentIds) },
      body: { expiresOn: pickItem(EXPIRY_DATES) },
      file: createPdfFile(),
    };
    const upload = await readBody<Upload>(
      admin.sendToEndpoint(uploadEndpoints.create, input),
    );
    if (
      !upload ||
      !(await isApplied(admin.post(`/uploads/${upload.id}/approve`)))
    )
      return false;
    facts.approvedUploads.push({
      ...upload,
      expiresOn: upload.expiresOn!,
      isRevoked: false,
    });
    return true;
  },

  async revokeDocument({ admin, worker, facts, pickItem }) {
    const upload = pickItem(
      facts.approvedUploads.filter(
        ({ memberId, isRevoked }) => memberId === worker.id && !isRevoked,
      ),
    );
    if (
      !upload ||
      !(await isApplied(
        admin.post(`/uploads/${upload.id}/revoke`, { reason: 'Withdrawn' }),
      ))
    )
      return false;
    upload.isRevoked = true;
    return true;
  },

  async expireDocuments({ server }) {
    await server.runNightlyJob();
    return true;
  },

  async approveTimeOff({ admin, worker, facts, pickItem }) {
    const date = pickItem(SHIFT_DATES)!;
    const timeOff = await readBody(
      worker.post('/time-off', { from: date, to: date, kind: 'holiday' }),
    );
    if (
      !timeOff ||
      !(await isApplied(admin.post(`/time-off/${timeOff.id}/approve`)))
    )
      return false;
    facts.approvedTimeOff.push({ memberId: worker.id, date });
    return true;
  },

  async setCap({ admin, worker, facts, pickItem }) {
    const maxWeeklyHours = pickItem([10, 16, 24, null, null]) ?? null;
    if (
      !(await isApplied(
        admin.patch(`/members/${worker.id}`, { maxWeeklyHours }),
      ))
    )
      return false;
    facts.capChanges.push({ memberId: worker.id, maxWeeklyHours });
    return true;
  },

  async removeWorker({ admin, worker, facts }) {
    if (
      facts.removedMemberIds.size >= MAX_REMOVED_COUNT ||
      !(await isApplied(admin.delete(`/members/${worker.id}`)))
    )
      return false;
    facts.removedMemberIds.add(worker.id);
    return true;
  },
} satisfies Record<string, Command>;

export type CommandName = keyof typeof COMMANDS;
