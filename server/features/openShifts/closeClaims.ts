import { getRequired } from '@rotaloom/core/collections';
import type { AuditAction } from '@rotaloom/core/audit/actions';
import { sql, type RawBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  describeShift,
  loadShiftSummaries,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import { matchAssignedClaimant, matchCurrentClaim } from './vacancies';

export function recordClaimAudit(
  context: OrganisationContext,
  action: Extract<AuditAction, `claim.${string}`>,
  memberId: string,
  { id: shiftId, locationId }: ShiftSummary,
): void {
  context.recordAudit({ action, memberId, shiftId, locationId });
}

async function closePendingClaims(
  context: OrganisationContext,
  status: 'rejected' | 'withdrawn',
  condition: RawBuilder<boolean>,
): Promise<{ memberId: string; isAssigned: boolean; shift: ShiftSummary }[]> {
  const { db, orgId } = context;
  const claims = await db
    .updateTable('claims')
    .from('shifts')
    .set({ status })
    .where('claims.orgId', '=', orgId)
    .where('shifts.orgId', '=', orgId)
    .whereRef('shifts.id', '=', 'claims.shiftId')
    .where('claims.status', '=', sql.lit('pending'))
    .where(condition)
    .returning([
      'claims.memberId',
      'claims.shiftId',
      matchAssignedClaimant().as('isAssigned'),
    ])
    .execute();
  const shiftsById = await loadShiftSummaries(
    context,
    claims.map((claim) => claim.shiftId),
  );
  return claims.map((claim) => ({
    ...claim,
    shift: getRequired(shiftsById, claim.shiftId),
  }));
}

/**
 * Rejects the pending claims on shifts that were filled, edited, closed, cancelled or have
 * ended, and notifies the claimants. Without `shiftIds` it covers the whole organisation.
 */
export async function rejectStaleClaims(
  context: OrganisationContext,
  shiftIds?: readonly string[],
): Promise<void> {
  const scope = shiftIds
    ? matchAnyId('claims.shiftId', shiftIds)
    : sql.lit(true);
  const claims = await closePendingClaims(
    context,
    'rejected',
    sql`${scope} and not ${matchCurrentClaim(context.now)}`,
  );
  for (const { memberId, isAssigned, shift } of claims) {
    recordClaimAudit(context, 'claim.invalidated', memberId, shift);
    if (isAssigned || memberId === context.actor?.id) continue;
    context.notifyMember({
      memberId,
      kind: 'claim_rejected',
      refId: shift.id,
      text: `Your request has ended, as the shift was filled or changed: ${describeShift(shift)}.`,
    });
  }
}

/** For a removal. */
export async function withdrawMemberClaims(
  context: OrganisationContext,
  memberId: string,
): Promise<void> {
  const claims = await closePendingClaims(
    context,
    'withdrawn',
    sql`claims.member_id = ${memberId}`,
  );
  for (const { shift } of claims)
    recordClaimAudit(context, 'claim.withdrawn', memberId, shift);
}
