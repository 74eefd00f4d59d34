import { randomUUID } from 'node:crypto';
import { getRequired } from '@rotaloom/core/collections';
import {
  addBooking,
  type MemberFacts,
  type RequiredType,
} from '@rotaloom/core/rules/eligibilityFacts';
import {
  createSnapshot,
  type AssignmentSnapshot,
  type Pricing,
} from '@rotaloom/core/rules/payTerms';
import type { PlainDate } from '@rotaloom/core/rules/time';
import type { Evaluation } from '@rotaloom/core/text/eligibilityText';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { ApiError, ConflictError, NotFoundError } from '../../platform/errors';
import { visitRows } from '../../platform/visitRows';
import { createIneligibleError } from '../eligibility/errors';
import {
  evaluatePair,
  loadEligibilityFacts,
  type EligibilityFacts,
} from '../eligibility/facts';
import { loadPricing } from '../pricing/loadPricing';
import { selectActiveAssignments } from './assignmentRows';
import {
  createNoRateError,
  createShiftCancelledError,
  createShiftFullError,
} from './errors';
import type { ShiftSummary } from './shiftSummaries';

export interface AssignmentRequest {
  shiftId: string;
  memberId: string;
  /** Books at once, with a snapshot. Otherwise it is a draft, or an offer on a published rota. */
  accept?: boolean;
  /** Overrides whichever missing documents can be overridden. */
  overrideReason?: string | null;
}

export interface PlannedAssignment {
  id: string;
  request: AssignmentRequest;
  shift: ShiftSummary;
  /** Null unless the request accepts. */
  snapshot: AssignmentSnapshot | null;
  overriddenTypes: RequiredType[];
}

export interface SkippedRequest extends AssignmentRequest {
  error: ApiError;
}

/** For a caller that is stricter than eligibility, as auto-fill is about warnings. */
export interface ExtraCheck {
  averagingWeekStart?: PlainDate;
  findError?: (
    evaluation: Evaluation,
    shift: ShiftSummary,
  ) => ApiError | undefined;
}

interface Batch extends Pick<ExtraCheck, 'findError'> {
  shiftsById: ReadonlyMap<string, ShiftSummary>;
  assigneeIdsByShiftId: Map<string, Set<string>>;
  facts: EligibilityFacts;
  pricing: Pricing;
}

async function loadAssigneeIds(
  context: OrganisationContext,
  shiftIds: string[],
): Promise<Map<string, Set<string>>> {
  const assigneeIds = new Map(
    shiftIds.map((shiftId) => [shiftId, new Set<string>()]),
  );
  const rows = await selectActiveAssignments(context)
    .clearSelect()
    .select(['shiftId', 'memberId'])
    .where(matchAnyId('shiftId', shiftIds))
    .execute();
  for (const { shiftId, memberId } of rows)
    getRequired(assigneeIds, shiftId).add(memberId);
  return assigneeIds;
}

/** An assignment that is not accepted can be a draft, so it is hidden from a worker. */
function createAlreadyAssignedError(
  { actor }: OrganisationContext,
  member: MemberFacts,
  shiftId: string,
): ConflictError {
  const isAccepted = member.bookings.some(
    (booking) => booking.shiftId === shiftId && booking.isAccepted,
  );
  if (actor?.role === 'worker' && !isAccepted)
    return new ConflictError(
      'not_eligible',
      'You cannot take this shift from the board.',
    );
  return new ConflictError(
    'already_assigned',
    `${member.displayName} is already on this shift.`,
  );
}

/** A request that passes is added to `batch`, so that later requests count it. */
function planAssignment(
  context: OrganisationContext,
  batch: Batch,
  request: AssignmentRequest,
): PlannedAssignment | ApiError {
  const { facts, pricing } = batch;
  const shift = batch.shiftsById.get(request.shiftId);
  if (!shift) return new NotFoundError('shift');
  const member = facts.members.get(request.memberId);
  if (!member) return new NotFoundError('person');
  if (shift.cancelled) return createShiftCancelledError();

  const assigneeIds = getRequired(batch.assigneeIdsByShiftId, shift.id);
  if (assigneeIds.has(member.id))
    return createAlreadyAssignedError(context, member, shift.id);
  if (assigneeIds.size >= shift.headcount) return createShiftFullError();

  const overriddenTypes = request.overrideReason
    ? evaluatePair(facts, request).eligibility.missingTypes
    : [];
  const evaluation = evaluatePair(facts, request, {
    overrideTypeIds: overriddenTypes.map((type) => type.id),
  });
  if (!evaluation.eligibility.eligible)
    return createIneligibleError(context, evaluation);
  const extraError = batch.findError?.(evaluation, shift);
  if (extraError) return extraError;

  const snapshot = request.accept ? createSnapshot(pricing, shift) : null;
  if (request.accept && !snapshot) return createNoRateError();

  const id = randomUUID();
  assigneeIds.add(member.id);
  addBooking(member, evaluation.shift, {
    assignmentId: id,
    isAccepted: snapshot !== null,
  });
  return { id, request, shift, snapshot, overriddenTypes };
}

/** Checks `requests` in order, and writes nothing. */
export async function planAssignments(
  context: OrganisationContext,
  requests: readonly AssignmentRequest[],
  shiftsById: ReadonlyMap<string, ShiftSummary>,
  { averagingWeekStart, findError }: ExtraCheck = {},
): Promise<{ planned: PlannedAssignment[]; skipped: SkippedRequest[] }> {
  const shifts = [...shiftsById.values()];
  const batch: Batch = {
    findError,
    shiftsById,
    assigneeIdsByShiftId: await loadAssigneeIds(context, [
      ...shiftsById.keys(),
    ]),
    facts: await loadEligibilityFacts(context, {
      memberIds: requests.map((request) => request.memberId),
      shifts,
      averagingWeekStart,
    }),
    pricing: await loadPricing(context, shifts),
  };

  const planned: PlannedAssignment[] = [];
  const skipped: SkippedRequest[] = [];
  await visitRows(requests, (request) => {
    const result = planAssignment(context, batch, request);
    if (result instanceof ApiError) skipped.push({ ...request, error: result });
    else planned.push(result);
  });
  return { planned, skipped };
}
