import { getRequired, removeDuplicates } from '@rotaloom/core/collections';
import type {
  BulkAcceptance,
  BulkAcceptanceRequest,
} from '@rotaloom/core/contract/assignments';
import type { SkippedItem } from '@rotaloom/core/contract/rotas';
import { markBookingAccepted } from '@rotaloom/core/rules/eligibilityFacts';
import {
  createSnapshot,
  type AssignmentSnapshot,
  type Pricing,
} from '@rotaloom/core/rules/payTerms';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { updateRecords } from '../../platform/actions/records';
import { matchAnyId } from '../../platform/database/bulk';
import { ApiError, ConflictError, NotFoundError } from '../../platform/errors';
import { visitRows } from '../../platform/visitRows';
import {
  selectAssignments,
  type AssignmentRow,
} from '../booking/assignmentRows';
import { createNoRateError, createShiftEndedError } from '../booking/errors';
import { lockAssignments } from '../booking/locks';
import {
  loadShiftSummaries,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import { createIneligibleError } from '../eligibility/errors';
import {
  evaluatePair,
  loadEligibilityFacts,
  type EligibilityFacts,
} from '../eligibility/facts';
import { loadPricing } from '../pricing/loadPricing';
import { toSkippedAssignment } from '../rotas/skippedItems';
import { announceManagerBookings } from './managerBooking';

interface Offer extends AssignmentRow {
  shift: ShiftSummary;
}

interface Batch {
  facts: EligibilityFacts;
  pricing: Pricing;
  hasReason: boolean;
}

async function lockManagedOffers(
  context: MemberContext,
  assignmentIds: readonly string[],
): Promise<Offer[]> {
  const assignments = await lockAssignments(
    context,
    selectAssignments(context)
      .where(matchAnyId('id', assignmentIds))
      .orderBy('start'),
  );
  if (assignments.length < removeDuplicates(assignmentIds).length)
    throw new NotFoundError('shift');
  const shiftsById = await loadShiftSummaries(
    context,
    assignments.map((assignment) => assignment.shiftId),
  );
  for (const { locationId } of shiftsById.values())
    assertManagesLocation(context, locationId);
  return assignments.map((assignment) => ({
    ...assignment,
    shift: getRequired(shiftsById, assignment.shiftId),
  }));
}

/** An offer that passes is marked accepted in `batch`, so that later offers count it. */
function planAcceptance(
  context: MemberContext,
  { facts, pricing, hasReason }: Batch,
  offer: Offer,
): AssignmentSnapshot | ApiError {
  const { status, shift, memberId, overrideTypeIds } = offer;
  const evaluation = evaluatePair(facts, offer, { overrideTypeIds });
  if (status !== 'offered')
    return new ConflictError(
      'offer_withdrawn',
      `${evaluation.member.displayName} has no open offer of this shift.`,
    );
  if (shift.end <= context.now) {
    if (!hasReason) return createShiftEndedError();
    if (memberId === context.actor.id)
      return new ConflictError(
        'own_approval',
        'Your own hours are recorded one at a time, from the shift.',
      );
  }
  if (!evaluation.eligibility.eligible)
    return createIneligibleError(context, evaluation);
  const snapshot = createSnapshot(pricing, shift);
  if (!snapshot) return createNoRateError();
  markBookingAccepted(evaluation.member, offer.id);
  return snapshot;
}

/** Accepts in order of start, so the earlier of two overlapping offers wins. An accepted assignment is ignored. */
export async function acceptOffersForMembers(
  context: MemberContext,
  { assignmentIds, reason }: BulkAcceptanceRequest,
): Promise<BulkAcceptance> {
  const offers = (await lockManagedOffers(context, assignmentIds)).filter(
    (offer) => offer.status !== 'accepted',
  );
  const shifts = removeDuplicates(offers.map((offer) => offer.shift));
  const batch: Batch = {
    facts: await loadEligibilityFacts(context, {
      memberIds: offers.map((offer) => offer.memberId),
      shifts,
    }),
    pricing: await loadPricing(context, shifts),
    hasReason: Boolean(reason),
  };

  const accepted: (Offer & { snapshot: AssignmentSnapshot })[] = [];
  const skipped: SkippedItem[] = [];
  await visitRows(offers, (offer) => {
    const result = planAcceptance(context, batch, offer);
    if (result instanceof ApiError)
      skipped.push(toSkippedAssignment(offer.shift, offer.memberId, result));
    else accepted.push({ ...offer, snapshot: result });
  });

  await updateRecords(
    context,
    'assignments',
    [
      'status',
      'respondedAt',
      'rateSnapshot',
      'unitSnapshot',
      'pricingSnapshot',
    ],
    accepted.map(({ id, snapshot }) => ({
      ...snapshot,
      id,
      status: 'accepted',
      respondedAt: context.now,
    })),
  );
  announceManagerBookings(
    context,
    accepted.map(({ shift, memberId }) => ({ shift, memberId, reason })),
  );
  return { acceptedCount: accepted.length, skipped };
}
