import { getRequired } from '@rotaloom/core/collections';
import type {
  AssignmentQuery,
  AssignmentWithShift,
} from '@rotaloom/core/contract/assignments';
import type { Page } from '@rotaloom/core/contract/pagination';
import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import {
  getCurrentTerms,
  getSnapshotTerms,
  type PayTerms,
  type Pricing,
} from '@rotaloom/core/rules/payTerms';
import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import {
  matchManagedLocation,
  matchVisibleMember,
} from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import { ForbiddenError, NotFoundError } from '../../platform/errors';
import {
  ASSIGNMENT_RECORD_COLUMNS,
  matchVisibleToAssignee,
  type AssignmentRecord,
} from '../booking/assignmentRows';
import {
  loadShiftSummaries,
  toVisiblePay,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import { loadPricing } from '../pricing/loadPricing';

async function assertMayViewMember(
  context: MemberContext,
  memberId: string,
): Promise<void> {
  const { isVisible } = await context.db
    .selectFrom('members')
    .select(matchVisibleMember(context, 'members.id').as('isVisible'))
    .where('orgId', '=', context.orgId)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new NotFoundError('person'));
  if (!isVisible)
    throw new ForbiddenError('You cannot see this person’s shifts.');
}

function fetchAssignmentPage(
  context: MemberContext,
  memberId: string,
  { when, activeOnly = false, cursor }: AssignmentQuery,
): Promise<Page<AssignmentRecord>> {
  const { db, orgId, now, actor } = context;
  const query = db
    .selectFrom('assignments')
    .select(ASSIGNMENT_RECORD_COLUMNS)
    .$narrowType<Pick<AssignmentRecord, 'pricingSnapshot'>>()
    .where('orgId', '=', orgId)
    .where('memberId', '=', memberId)
    .where(matchVisibleToAssignee())
    // A shift is upcoming until it ends. The bounds on start let the index narrow the scan.
    .$if(when === 'upcoming', (builder) =>
      builder
        .where('end', '>', now)
        .where('start', '>', addMilliseconds(now, -DAY_MS)),
    )
    .$if(when === 'past', (builder) =>
      builder.where('end', '<=', now).where('start', '<', now),
    )
    .$if(activeOnly, (builder) =>
      builder.where('status', 'in', ACTIVE_ASSIGNMENT_STATUSES),
    )
    .$if(memberId !== actor.id, (builder) =>
      builder.where(({ exists, selectFrom }) =>
        exists(
          selectFrom('shifts')
            .select('shifts.id')
            .where('shifts.orgId', '=', orgId)
            .whereRef('shifts.id', '=', 'assignments.shiftId')
            .where(matchManagedLocation(context, 'shifts.locationId')),
        ),
      ),
    );
  return fetchPage(db, query, {
    cursor,
    sortKeys: [
      ['start', 'timestamptz'],
      ['id', 'uuid'],
    ],
    direction: when === 'past' ? 'desc' : 'asc',
  });
}

/** A worker sees pay only on a shift that they hold. */
function getHeldTerms(
  assignment: AssignmentRecord,
  shift: ShiftSummary,
  pricing: Pricing | null,
): PayTerms | null {
  if (assignment.status === 'accepted') return getSnapshotTerms(assignment);
  return assignment.status === 'offered' && pricing
    ? getCurrentTerms(pricing, shift)
    : null;
}

export async function listAssignments(
  context: MemberContext,
  query: AssignmentQuery,
): Promise<Page<AssignmentWithShift>> {
  const { memberId = context.actor.id } = query;
  if (memberId !== context.actor.id)
    await assertMayViewMember(context, memberId);
  const page = await fetchAssignmentPage(context, memberId, query);
  const shiftsById = await loadShiftSummaries(
    context,
    page.items.map((assignment) => assignment.shiftId),
  );
  const offeredShifts = page.items
    .filter(({ status }) => status === 'offered')
    .map(({ shiftId }) => getRequired(shiftsById, shiftId));
  const pricing =
    offeredShifts.length > 0 ? await loadPricing(context, offeredShifts) : null;

  const items = page.items.map((assignment) => {
    const shift = getRequired(shiftsById, assignment.shiftId);
    return {
      ...assignment,
      ...toVisiblePay(getHeldTerms(assignment, shift, pricing), shift),
      shift,
    };
  });
  return { ...page, items };
}
