import { getRequired, removeDuplicates } from '@rotaloom/core/collections';
import type { AutoFill } from '@rotaloom/core/contract/autoFills';
import type { SkippedItem } from '@rotaloom/core/contract/rotas';
import type { Instant } from '@rotaloom/core/rules/time';
import {
  describeWarnings,
  type Evaluation,
} from '@rotaloom/core/text/eligibilityText';
import { describeCount, describeDate } from '@rotaloom/core/text/messageFormat';
import type { MemberContext } from '../../platform/actions/context';
import { lockStructureShared } from '../../platform/actions/structureLock';
import { ConflictError } from '../../platform/errors';
import { createAssignmentsWherePossible } from '../booking/createAssignments';
import { lockAssignments, lockMembersAndShifts } from '../booking/locks';
import { releaseAssignments } from '../booking/releaseAssignments';
import type { ShiftSummary } from '../booking/shiftSummaries';
import { toSkippedShift } from '../rotas/skippedItems';
import { refreshBoard } from '../shifts/board';
import { loadDeclinerIds } from './decliners';
import {
  buildAppliedDraftsQuery,
  selectPreviewShifts,
  type PreviewShift,
} from './preview';
import { selectProposalRows } from './proposals';
import { assertRunStatus, getManagedRun, updateRun } from './runs';

interface StalenessFacts {
  now: Instant;
  previewShiftsById: ReadonlyMap<string, PreviewShift>;
  declinerIdsByShiftId: ReadonlyMap<string, string[]>;
}

/** The checks that auto-fill adds to those of every booking. */
function findStalenessError(
  { now, previewShiftsById, declinerIdsByShiftId }: StalenessFacts,
  evaluation: Evaluation,
  { id, jobId, start, end }: ShiftSummary,
): ConflictError | undefined {
  const { member, shift, eligibility } = evaluation;
  const previewed = getRequired(previewShiftsById, id);
  const isUnchanged =
    previewed.jobId === jobId &&
    previewed.start === start &&
    previewed.end === end &&
    previewed.paidMinutes === shift.paidMinutes;
  if (!isUnchanged)
    return new ConflictError(
      'shift_changed',
      'This shift was edited after the plan was made.',
    );
  if (start <= now)
    return new ConflictError(
      'shift_started',
      'This shift has already started.',
    );
  if (declinerIdsByShiftId.get(id)?.includes(member.id))
    return new ConflictError(
      'declined',
      `${member.displayName} has declined this shift.`,
    );
  if (eligibility.warnings.length > 0)
    return new ConflictError(
      'not_eligible',
      `${member.displayName} no longer fits this shift. ${describeWarnings(evaluation).join('. ')}.`,
    );
  return undefined;
}

function recordRunAudit(
  context: MemberContext,
  run: AutoFill,
  status: 'applied' | 'undone',
  assignmentCount: number,
): void {
  context.recordAudit({
    action: `auto_fill.${status}`,
    details: {
      week: describeDate(run.weekStart),
      assignments: describeCount(assignmentCount, 'place'),
    },
  });
}

/** Creates exactly the proposals that still hold, and returns the others. */
export async function applyRun(
  context: MemberContext,
  runId: string,
): Promise<SkippedItem[]> {
  await lockStructureShared(context);
  const run = await getManagedRun(context, runId, { forUpdate: true });
  assertRunStatus(run, 'ready');
  const proposals = await selectProposalRows(context, runId)
    .where('dropped', '=', false)
    .orderBy('sequence')
    .execute();
  const previewShifts = await selectPreviewShifts(context, runId).execute();
  const shiftIds = removeDuplicates(
    proposals.map((proposal) => proposal.shiftId),
  );

  // Locked before reading who declined, so that no decline can come in between.
  await lockMembersAndShifts(context, {
    memberIds: removeDuplicates(proposals.map((proposal) => proposal.memberId)),
  });
  const facts: StalenessFacts = {
    now: context.now,
    previewShiftsById: new Map(
      previewShifts.map((shift) => [shift.shiftId, shift]),
    ),
    declinerIdsByShiftId: await loadDeclinerIds(context, shiftIds),
  };
  const { created, skipped } = await createAssignmentsWherePossible(
    context,
    proposals,
    {
      averagingWeekStart: run.weekStart,
      findError: (evaluation, shift) =>
        findStalenessError(facts, evaluation, shift),
    },
  );

  await refreshBoard(
    context,
    created
      .filter(({ status }) => status === 'offered')
      .map((offer) => offer.shiftId),
  );
  await updateRun(context, runId, {
    status: 'applied',
    assignmentIds: created.map((assignment) => assignment.id),
  });
  recordRunAudit(context, run, 'applied', created.length);
  return skipped.map(({ shiftId, memberId, error }) => ({
    ...toSkippedShift(getRequired(facts.previewShiftsById, shiftId), error),
    shiftId,
    memberId,
  }));
}

/** An assignment that has been offered stays, because its member has been notified of it. */
export async function undoRun(
  context: MemberContext,
  runId: string,
): Promise<AutoFill> {
  const run = await getManagedRun(context, runId, { forUpdate: true });
  assertRunStatus(run, 'applied');
  const drafts = await lockAssignments(
    context,
    await buildAppliedDraftsQuery(context, runId),
  );
  if (drafts.length === 0)
    throw new ConflictError(
      'nothing_to_undo',
      'None of these places is still a draft, so there is nothing to undo.',
    );

  await releaseAssignments(context, drafts);
  await updateRun(context, runId, { status: 'undone' });
  recordRunAudit(context, run, 'undone', drafts.length);
  return { ...run, status: 'undone' };
}
