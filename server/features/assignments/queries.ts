import type {
  AssignmentQuery,
  AssignmentWithShift,
} from '@rotaloom/core/contract/assignments';
import type { Page } from '@rotaloom/core/contract/pagination';
import {
  getCurrentTerms,
  getSnapshotTerms,
  type PayTerms,
  type Pricing,
} from '@rotaloom/core/rules/payTerms';
import { matchVisibleMember } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { ForbiddenError, NotFoundError } from '../../platform/errors';
import { toVisiblePay } from '../booking/shiftSummaries';
import { loadPricing } from '../pricing/loadPricing';
import { fetchListRows, type ListRow } from './listRows';

async function assertCanViewMember(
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

/** A worker sees pay only on a shift that they hold. */
function getVisibleTerms(
  row: ListRow,
  pricing: Pricing | null,
): PayTerms | null {
  if (row.status === 'accepted') return getSnapshotTerms(row);
  return row.status === 'offered' && pricing
    ? getCurrentTerms(pricing, row.shift)
    : null;
}

export async function listAssignments(
  context: MemberContext,
  query: AssignmentQuery,
): Promise<Page<AssignmentWithShift>> {
  const { memberId = context.actor.id } = query;
  if (memberId !== context.actor.id)
    await assertCanViewMember(context, memberId);
  const page = await fetchListRows(context, memberId, query);
  const offeredShifts = page.items
    .filter(({ status }) => status === 'offered')
    .map(({ shift }) => shift);
  const pricing =
    offeredShifts.length > 0 ? await loadPricing(context, offeredShifts) : null;

  const items = page.items.map((row) =>
    Object.assign(row, toVisiblePay(getVisibleTerms(row, pricing), row.shift)),
  );
  return { ...page, items };
}
