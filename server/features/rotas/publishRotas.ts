import { getRequired } from '@rotaloom/core/collections';
import type { SkippedItem } from '@rotaloom/core/contract/rotas';
import { describeDate } from '@rotaloom/core/text/messageFormat';
import type { OrganisationContext } from '../../platform/actions/context';
import { lockStructureShared } from '../../platform/actions/structureLock';
import { matchAnyId } from '../../platform/database/bulk';
import {
  selectAssignments,
  type AssignmentRow,
} from '../booking/assignmentRows';
import { lockAssignments } from '../booking/locks';
import { announceOffers } from '../booking/offers';
import { updateAssignments } from '../booking/releaseAssignments';
import { lockRotas, type RotaSummary } from '../booking/rotaSummaries';
import { loadShiftSummaries } from '../booking/shiftSummaries';
import { createIneligibleError } from '../eligibility/errors';
import { evaluatePair, loadEligibilityFacts } from '../eligibility/facts';
import { refreshBoard } from '../shifts/board';
import { toSkippedAssignment } from './skippedItems';

interface PublishResult {
  notifiedCount: number;
  skipped: SkippedItem[];
}

async function markPublished(
  context: OrganisationContext,
  rotas: readonly RotaSummary[],
): Promise<void> {
  await context.db
    .updateTable('rotas')
    .set({ status: 'published', publishedAt: context.now })
    .where('orgId', '=', context.orgId)
    .where(
      matchAnyId(
        'id',
        rotas.map((rota) => rota.id),
      ),
    )
    .execute();
  for (const { locationId, weekStart } of rotas) {
    context.recordAudit({
      action: 'rota.published',
      locationId,
      details: { week: describeDate(weekStart) },
    });
  }
}

async function offerDrafts(
  context: OrganisationContext,
  drafts: readonly AssignmentRow[],
): Promise<PublishResult> {
  const shiftsById = await loadShiftSummaries(
    context,
    drafts.map((draft) => draft.shiftId),
  );
  const facts = await loadEligibilityFacts(context, {
    memberIds: drafts.map((draft) => draft.memberId),
    shifts: [...shiftsById.values()],
  });

  const offers: AssignmentRow[] = [];
  const skipped: SkippedItem[] = [];
  for (const draft of drafts) {
    const evaluation = evaluatePair(facts, draft, {
      overrideTypeIds: draft.overrideTypeIds,
    });
    if (evaluation.eligibility.eligible) offers.push(draft);
    else
      skipped.push(
        toSkippedAssignment(
          getRequired(shiftsById, draft.shiftId),
          draft.memberId,
          createIneligibleError(context, evaluation),
        ),
      );
  }

  await updateAssignments(context, offers, {
    status: 'offered',
    offeredAt: context.now,
  });
  announceOffers(context, offers, shiftsById, 'rota_published');
  return {
    notifiedCount: new Set(offers.map((offer) => offer.memberId)).size,
    skipped,
  };
}

/**
 * Offers every draft whose member is still eligible, with one notification for each
 * member across all of the rotas. The caller has checked that the actor manages them.
 */
export async function publishRotas(
  context: OrganisationContext,
  rotaIds: readonly string[],
): Promise<PublishResult> {
  await lockStructureShared(context);
  const draftRotas = (await lockRotas(context, rotaIds)).filter(
    (rota) => rota.status === 'draft',
  );
  const shifts = await context.db
    .selectFrom('shifts')
    .select('id')
    .where('orgId', '=', context.orgId)
    .where(matchAnyId('rotaId', rotaIds))
    .execute();
  const shiftIds = shifts.map((shift) => shift.id);
  // Every shift is locked, so that an assignment made at the same moment is not left as a draft.
  const drafts = await lockAssignments(
    context,
    selectAssignments(context)
      .where(matchAnyId('shiftId', shiftIds))
      .where('status', '=', 'draft'),
    { shiftIds },
  );

  await markPublished(context, draftRotas);
  const result = await offerDrafts(context, drafts);
  await refreshBoard(context, shiftIds);
  return result;
}
