import { getRequired } from '@rotaloom/core/collections';
import { PAGE_SIZE, type Page } from '@rotaloom/core/contract/pagination';
import type { Candidate } from '@rotaloom/core/contract/shifts';
import { canOverride } from '@rotaloom/core/rules/eligibility';
import {
  describeReasons,
  describeWarnings,
  type Evaluation,
} from '@rotaloom/core/text/eligibilityText';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { decodeCursor, encodeCursor } from '../../platform/database/pageCursor';
import { countRows } from '../../platform/database/pagination';
import { ForbiddenError, NotFoundError } from '../../platform/errors';
import {
  selectActiveAssignments,
  type AssignmentRow,
} from '../booking/assignmentRows';
import { getShiftSummary, type ShiftSummary } from '../booking/shiftSummaries';
import { canViewFacts, OTHER_LOCATION_TEXT } from '../eligibility/errors';
import { evaluatePair, loadEligibilityFacts } from '../eligibility/facts';
import {
  causesOvertime,
  compareSortKeys,
  getRank,
  isEligibleRank,
  sortKeySchema,
} from './candidateRanking';
import {
  loadOtherCandidates,
  selectCandidates,
  type CandidateRow,
} from './candidateRows';

interface CandidateQuery {
  cursor?: string;
  q?: string | null;
  eligibleOnly?: boolean;
}

function assertCanListCandidates(
  context: MemberContext,
  shift: ShiftSummary,
  assignments: readonly AssignmentRow[],
): void {
  const { actor } = context;
  if (actor.role !== 'worker')
    return assertManagesLocation(context, shift.locationId);
  if (shift.rotaStatus === 'draft') throw new NotFoundError('shift');
  if (
    !assignments.some(
      ({ memberId, status }) => memberId === actor.id && status !== 'draft',
    )
  ) {
    throw new ForbiddenError('You are not on this shift.');
  }
}

async function evaluateMembers(
  context: MemberContext,
  shift: ShiftSummary,
  members: readonly CandidateRow[],
): Promise<Map<string, Evaluation>> {
  if (members.length === 0) return new Map();
  const memberIds = members.map((member) => member.id);
  const facts = await loadEligibilityFacts(context, {
    memberIds,
    shifts: [shift],
    averagingWeekStart: shift.weekStart,
  });
  return new Map(
    memberIds.map((memberId) => [
      memberId,
      evaluatePair(facts, { memberId, shiftId: shift.id }),
    ]),
  );
}

function toCandidate(
  context: MemberContext,
  row: CandidateRow,
  evaluation: Evaluation,
): Candidate {
  const { member, eligibility } = evaluation;
  const { eligible, reasons, warnings } = eligibility;
  // Of someone at another Manager's location, only enough is shown to borrow them.
  const isVisible = canViewFacts(context, member);
  const explanations = eligible
    ? describeWarnings(evaluation)
    : describeReasons(evaluation);
  return {
    memberId: row.id,
    displayName: row.displayName,
    eligible,
    reasons,
    warnings,
    explanations: isVisible ? explanations : [OTHER_LOCATION_TEXT],
    weekHours: Number((eligibility.weekMinutes / 60).toFixed(2)),
    causesOvertime: causesOvertime(evaluation),
    canOverride: canOverride(eligibility),
    canBorrow:
      row.role === 'worker' &&
      reasons.length === 1 &&
      reasons[0] === 'location',
    phone: isVisible ? row.phone : null,
  };
}

/**
 * Only the location's own people can be eligible, so they are all evaluated and ranked.
 * Everyone else follows by name, and is evaluated only when on the page.
 */
export async function listCandidates(
  context: MemberContext,
  shiftId: string,
  { cursor, q, eligibleOnly }: CandidateQuery,
): Promise<Page<Candidate>> {
  const shift = await getShiftSummary(context, shiftId);
  const assignments = await selectActiveAssignments(context)
    .where('shiftId', '=', shiftId)
    .execute();
  assertCanListCandidates(context, shift, assignments);
  const lastSeen =
    cursor === undefined ? undefined : decodeCursor(cursor, sortKeySchema);
  const isWorker = context.actor.role === 'worker';

  const includesIneligible = !eligibleOnly && !isWorker;
  const assigneeIds = assignments
    .filter((row) => !isWorker || row.status !== 'draft')
    .map((row) => row.memberId);
  const filter = { locationId: shift.locationId, searchText: q, assigneeIds };

  const localRows = await selectCandidates(context, filter, 'in').execute();
  const localEvaluations = await evaluateMembers(context, shift, localRows);
  const rankedRows = localRows
    .map((row) => ({
      ...row,
      ...getRank(getRequired(localEvaluations, row.id)),
    }))
    .filter((row) => includesIneligible || isEligibleRank(row))
    // A worker's list is by name, because its order and cursor would give away colleagues' hours.
    .map((row) => (isWorker ? { ...row, tier: 0, weekMinutes: 0 } : row))
    .filter((row) => !lastSeen || compareSortKeys(row, lastSeen) > 0)
    .sort(compareSortKeys);

  const otherQuery = selectCandidates(context, filter, 'not in');
  const otherRows = includesIneligible
    ? await loadOtherCandidates(otherQuery, lastSeen)
    : [];
  const otherCount =
    includesIneligible && !lastSeen
      ? await countRows(context.db, otherQuery)
      : 0;
  const rows = [...rankedRows, ...otherRows];
  const pageRows = rows.slice(0, PAGE_SIZE);
  const otherEvaluations = await evaluateMembers(
    context,
    shift,
    pageRows.slice(rankedRows.length),
  );
  return {
    items: pageRows.map((row) =>
      toCandidate(
        context,
        row,
        localEvaluations.get(row.id) ?? getRequired(otherEvaluations, row.id),
      ),
    ),
    nextCursor:
      rows.length > PAGE_SIZE
        ? encodeCursor(sortKeySchema.parse(pageRows.at(-1)))
        : null,
    total: lastSeen ? undefined : rankedRows.length + otherCount,
  };
}
