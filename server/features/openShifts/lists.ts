import { getRequired } from '@rotaloom/core/collections';
import type {
  Claim,
  OpenShift,
  PendingClaim,
} from '@rotaloom/core/contract/openShifts';
import type { Page } from '@rotaloom/core/contract/pagination';
import { getCurrentTerms } from '@rotaloom/core/rules/payTerms';
import {
  describeReasons,
  describeWarnings,
} from '@rotaloom/core/text/eligibilityText';
import { sql, type SelectQueryBuilder } from 'kysely';
import { matchManagedLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { countRows, fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import {
  listAssignableShiftIds,
  MAX_BOARD_SIZE,
} from '../board/assignableShifts';
import {
  getManagedShiftSummary,
  loadShiftSummaries,
  selectShiftSummaries,
  toVisiblePay,
} from '../booking/shiftSummaries';
import { evaluatePair, loadEligibilityFacts } from '../eligibility/facts';
import { matchSelfApprovalRule } from '../managers/selfApproval';
import { loadPricing } from '../pricing/loadPricing';
import {
  matchCurrentClaim,
  matchOpenShift,
  selectVacancyCount,
} from './vacancies';

export async function listOpenShifts(
  context: MemberContext,
  cursor: string | undefined,
): Promise<Page<OpenShift>> {
  const { db, actor, now } = context;
  const openShifts = await selectShiftSummaries(context)
    .where(matchAnyId('shifts.locationId', actor.locationIds))
    .where(matchOpenShift(now))
    .orderBy('shifts.start')
    .limit(MAX_BOARD_SIZE)
    .execute();
  const query = selectShiftSummaries(context)
    .select([
      selectVacancyCount().as('vacancyCount'),
      sql<string | null>`(
        select id from claims
        where org_id = shifts.org_id and shift_id = shifts.id and member_id = ${actor.id}
          and status = 'pending' and ${matchCurrentClaim(now)}
      )`.as('claimId'),
    ])
    .where(
      matchAnyId(
        'shifts.id',
        await listAssignableShiftIds(context, openShifts),
      ),
    );
  const page = await fetchPage(db, query, {
    cursor,
    sortKeys: [
      ['shifts.start', 'timestamptz'],
      ['shifts.id', 'uuid'],
    ],
  });
  const pricing = await loadPricing(context, page.items);
  return {
    ...page,
    items: page.items.map((shift) => ({
      ...shift,
      ...toVisiblePay(getCurrentTerms(pricing, shift), shift),
    })),
  };
}

function selectPendingClaims(
  context: MemberContext,
): SelectQueryBuilder<DB, 'claims' | 'shifts', Claim> {
  const { db, orgId, now } = context;
  return db
    .selectFrom('claims')
    .innerJoin('shifts', (join) =>
      join
        .on('shifts.orgId', '=', orgId)
        .onRef('shifts.id', '=', 'claims.shiftId'),
    )
    .selectAll('claims')
    .where('claims.orgId', '=', orgId)
    .where('claims.status', '=', sql.lit('pending'))
    .where(matchManagedLocation(context, 'shifts.locationId'))
    .where(
      matchSelfApprovalRule(
        context,
        ['claims.memberId'],
        sql`array[shifts.location_id]`,
      ),
    )
    .where(matchCurrentClaim(now));
}

export async function listPendingClaims(
  context: MemberContext,
  { shiftId, cursor }: { shiftId?: string; cursor?: string },
): Promise<Page<PendingClaim>> {
  let query = selectPendingClaims(context);
  if (shiftId) {
    await getManagedShiftSummary(context, shiftId);
    query = query.where('claims.shiftId', '=', shiftId);
  }
  const page = await fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['claims.start', 'timestamptz'],
      ['claims.shiftId', 'uuid'],
      ['claims.createdAt', 'timestamptz'],
      ['claims.id', 'uuid'],
    ],
  });
  const shiftsById = await loadShiftSummaries(
    context,
    page.items.map((claim) => claim.shiftId),
  );
  const facts = await loadEligibilityFacts(context, {
    memberIds: page.items.map((claim) => claim.memberId),
    shifts: [...shiftsById.values()],
  });

  const items = page.items.map((claim) => {
    const evaluation = evaluatePair(facts, claim);
    return {
      ...claim,
      displayName: evaluation.member.displayName,
      shift: getRequired(shiftsById, claim.shiftId),
      weekHours: evaluation.eligibility.weekMinutes / 60,
      reasons: describeReasons(evaluation),
      warnings: describeWarnings(evaluation),
    };
  });
  return { ...page, items };
}

export function countPendingClaims(context: MemberContext): Promise<number> {
  return countRows(context.db, selectPendingClaims(context));
}
