import { groupByKey } from '@rotaloom/core/collections';
import type {
  CoverIssue,
  FlaggedAssignment,
} from '@rotaloom/core/contract/cover';
import {
  addMilliseconds,
  DAY_MS,
  type Instant,
} from '@rotaloom/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { selectVisiblePhone } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  matchUnqualified,
  selectUnqualifiedReason,
} from '../compliance/qualifications';
import {
  selectManagedBookingRisks,
  selectShiftRisks,
} from '../compliance/risks';
import { selectVacancyCount } from '../openShifts/vacancies';
import { TIME_OFF_REASON } from '../timeOff/conflicts';

const RESPONSE_DEADLINE_MS = DAY_MS;

/** A dropout stops being an issue once the shift is full again. */
function matchDropout(): RawBuilder<boolean> {
  const isReleasedByTimeOff = sql`(assignments.reason = ${TIME_OFF_REASON} and assignments.offered_at is not null)`;
  return sql`((assignments.status = 'declined' or assignments.no_show or ${isReleasedByTimeOff})
    and ${selectVacancyCount()} > 0)`;
}

function matchOverdueOffer(now: Instant): RawBuilder<boolean> {
  return sql`(assignments.status = 'offered' and shifts.start <= ${addMilliseconds(now, RESPONSE_DEADLINE_MS)})`;
}

function matchAnyAssignment(
  condition: RawBuilder<boolean>,
): RawBuilder<boolean> {
  return sql`exists (select from assignments where org_id = shifts.org_id and shift_id = shifts.id and ${condition})`;
}

/** Needs `shifts` in the query. */
export function matchIssue(
  context: MemberContext,
  issue: CoverIssue,
): RawBuilder<boolean> {
  switch (issue) {
    case 'vacancy':
      return sql`${selectVacancyCount()} > 0`;
    case 'dropout':
      return matchAnyAssignment(matchDropout());
    case 'overdue':
      return matchAnyAssignment(matchOverdueOffer(context.now));
    case 'at_risk':
      // OFFSET 0 keeps this a look-up for each shift, so a page does not evaluate every booking.
      return sql`(shifts.id in (select shift_id from assignments where org_id = ${context.orgId} and ${matchUnqualified(context.now)})
        or exists (select from ${selectShiftRisks(context)} risks offset 0))`;
  }
}

/** By shift id, the assignments that have an issue. A risk outranks a missing response. */
export async function loadFlaggedAssignments(
  context: MemberContext,
  shiftIds: readonly string[],
): Promise<Map<string, FlaggedAssignment[]>> {
  const { db, orgId, now } = context;
  const [risks, assignments] = await Promise.all([
    selectManagedBookingRisks(context, {})
      .where(matchAnyId('risks.shiftId', shiftIds))
      .execute(),
    db
      .selectFrom('assignments')
      .innerJoin('shifts', (join) =>
        join.on('shifts.orgId', '=', orgId).onRef('shifts.id', '=', 'shiftId'),
      )
      .innerJoin('members', (join) =>
        join
          .on('members.orgId', '=', orgId)
          .onRef('members.id', '=', 'memberId'),
      )
      .select([
        'assignments.id',
        'shiftId',
        'memberId',
        'displayName',
        'reason',
        selectUnqualifiedReason(now).as('unqualifiedReason'),
        selectVisiblePhone(context).as('phone'),
        sql<'dropout' | 'overdue' | null>`case
          when ${matchDropout()} then 'dropout'
          when ${matchOverdueOffer(now)} then 'overdue'
        end`.as('issue'),
        sql<Instant | null>`(
          select max(created_at) from audit_entries
          where org_id = ${orgId} and shift_id = shifts.id and member_id = members.id and action = 'assignment.nudged'
        )`.as('nudgedAt'),
      ])
      .where('assignments.orgId', '=', orgId)
      .where(matchAnyId('shiftId', shiftIds))
      .orderBy('displayName')
      .execute(),
  ]);

  const typeNamesByAssignmentId = new Map(
    risks.map((risk) => [risk.assignmentId, risk.typeNames]),
  );
  const flagged = assignments.flatMap((assignment) => {
    const missingTypeNames = typeNamesByAssignmentId.get(assignment.id) ?? [];
    const issue: FlaggedAssignment['issue'] | null =
      missingTypeNames.length > 0 || assignment.unqualifiedReason
        ? 'at_risk'
        : assignment.issue;
    return issue ? [{ ...assignment, issue, missingTypeNames }] : [];
  });
  return groupByKey(flagged, (assignment) => assignment.shiftId);
}
