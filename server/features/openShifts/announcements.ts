import { groupByKey, removeDuplicates } from '@rotaloom/core/collections';
import { compareByStart } from '@rotaloom/core/rules/time';
import { describeDate, describeList } from '@rotaloom/core/text/messageFormat';
import { sql } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { buildBulkInsert, matchAnyId } from '../../platform/database/bulk';
import { isAssignable, loadAudienceFacts } from '../board/assignableShifts';
import { matchVisibleToAssignee } from '../booking/assignmentRows';
import {
  describeShift,
  selectShiftSummaries,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import { evaluatePair } from '../eligibility/facts';
import { matchOpenShift } from './vacancies';

/** Every recipient's notification stores its tracked shifts, and every read of it checks them. */
export const MAX_TRACKED_SHIFTS = 40;

interface OpenShiftSummary extends ShiftSummary {
  /** Declined and cancelled assignments. */
  dropoutCount: number;
  /** Their members, except those who never saw the assignment because it was a draft. */
  dropoutMemberIds: string[];
}

/** Records the announcements, and returns the open shifts for which one is new. */
async function registerAnnouncements(
  context: OrganisationContext,
  shiftIds: readonly string[],
): Promise<OpenShiftSummary[]> {
  const { db, orgId, now } = context;
  const fromDropouts = sql`from assignments
    where org_id = shifts.org_id and shift_id = shifts.id and status in ('declined', 'cancelled')`;
  const shifts = await selectShiftSummaries(context)
    .select([
      sql<number>`(select count(*) ${fromDropouts})`.as('dropoutCount'),
      sql<
        string[]
      >`array(select member_id ${fromDropouts} and ${matchVisibleToAssignee()})`.as(
        'dropoutMemberIds',
      ),
    ])
    .where(matchAnyId('shifts.id', shiftIds))
    .where(matchOpenShift(now))
    .execute();
  if (shifts.length === 0) return [];
  context.announceChange({
    locationIds: removeDuplicates(shifts.map((shift) => shift.locationId)),
  });

  const insertedRows = await buildBulkInsert(
    db,
    'openShiftAnnouncements',
    shifts.map((shift) => ({
      orgId,
      shiftId: shift.id,
      dropoutCount: shift.dropoutCount,
    })),
  )
    .onConflict((conflict) => conflict.doNothing())
    .returning('shiftId')
    .execute();
  const newShiftIds = new Set(insertedRows.map((row) => row.shiftId));
  return shifts.filter((shift) => newShiftIds.has(shift.id));
}

/** Makes the next `announceOpenShifts` treat these shifts as new. */
export async function resetAnnouncements(
  { db, orgId }: OrganisationContext,
  shiftIds: readonly string[],
): Promise<void> {
  if (shiftIds.length === 0) return;
  await db
    .deleteFrom('openShiftAnnouncements')
    .where('orgId', '=', orgId)
    .where(matchAnyId('shiftId', shiftIds))
    .execute();
}

function describeOpenShifts(
  firstShift: ShiftSummary,
  shifts: readonly ShiftSummary[],
): string {
  if (shifts.length === 1)
    return `A shift you can work is on the board: ${describeShift(firstShift)}.`;
  const locationNames = removeDuplicates(
    shifts.map((shift) => shift.locationName),
  );
  return `${shifts.length} shifts you can work at ${describeList(locationNames)} are on the board, from ${describeDate(firstShift.date)}.`;
}

/**
 * Sends each eligible member one notification for those of `shiftIds` that are on the
 * board and not yet announced. Returns the number of members notified.
 */
export async function announceOpenShifts(
  context: OrganisationContext,
  shiftIds: readonly string[],
): Promise<number> {
  const shifts = await registerAnnouncements(context, shiftIds);
  if (shifts.length === 0) return 0;
  const shiftsByLocationId = groupByKey(shifts, (shift) => shift.locationId);
  const facts = await loadAudienceFacts(context, shifts);

  let notifiedCount = 0;
  for (const { id: memberId, locationIds } of facts.members.values()) {
    const assignableShifts = [...locationIds]
      .flatMap((locationId) => shiftsByLocationId.get(locationId) ?? [])
      .filter(
        ({ id: shiftId, dropoutMemberIds }) =>
          !dropoutMemberIds.includes(memberId) &&
          isAssignable(evaluatePair(facts, { memberId, shiftId })),
      )
      .sort(compareByStart);
    const [firstShift] = assignableShifts;
    if (!firstShift) continue;
    context.notifyMember({
      memberId,
      kind: 'shifts_opened',
      refId: firstShift.rotaId,
      trackedIds:
        assignableShifts.length <= MAX_TRACKED_SHIFTS
          ? assignableShifts.map((shift) => shift.id)
          : undefined,
      text: describeOpenShifts(firstShift, assignableShifts),
    });
    notifiedCount++;
  }
  return notifiedCount;
}
