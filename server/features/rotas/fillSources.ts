import { getRequired, groupByKey } from '@rotaloom/core/collections';
import type { Template } from '@rotaloom/core/contract/templates';
import { memoize } from '@rotaloom/core/memoize';
import { addLocalDays } from '@rotaloom/core/rules/shiftTiming';
import {
  addDays,
  resolveLocalInterval,
  type Instant,
} from '@rotaloom/core/rules/time';
import { sql } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId, toRecordSet } from '../../platform/database/bulk';
import { ConflictError } from '../../platform/errors';
import { selectActiveAssignments } from '../booking/assignmentRows';
import type { RotaSummary } from '../booking/rotaSummaries';
import { selectShiftSummaries } from '../booking/shiftSummaries';
import { addProposedShifts, getRotaFields, type FillResult } from './fillRotas';

/** Adds to each rota its location's shifts of the week before, at the same clock times. */
export async function copyLastWeek(
  context: OrganisationContext,
  rotas: readonly RotaSummary[],
  { withPeople }: { withPeople: boolean },
): Promise<FillResult> {
  const sourceKeys = rotas.map(({ locationId, weekStart }) => ({
    locationId,
    weekStart: addDays(weekStart, -7),
  }));
  const sourceShifts = await selectShiftSummaries(context)
    .where(
      sql<boolean>`(rotas.week_start, rotas.location_id) in (select week_start, location_id from ${toRecordSet('rotas', sourceKeys)})`,
    )
    .orderBy('shifts.start')
    .orderBy('shifts.id')
    .execute();
  const assignments = withPeople
    ? await selectActiveAssignments(context)
        .clearSelect()
        .select(['shiftId', 'memberId'])
        .where(
          matchAnyId(
            'shiftId',
            sourceShifts.map((shift) => shift.id),
          ),
        )
        .execute()
    : [];

  const assignmentsByShiftId = groupByKey(
    assignments,
    (assignment) => assignment.shiftId,
  );
  const rotasByKey = new Map(
    rotas.map((rota) => [`${rota.locationId} ${rota.weekStart}`, rota]),
  );
  // Zone arithmetic is slow, and a week's shifts share few distinct times.
  const addWeek = memoize(
    (instant: Instant, timeZone: string) => addLocalDays(instant, 7, timeZone),
    (instant, timeZone) => `${instant} ${timeZone}`,
  );
  return addProposedShifts(
    context,
    sourceShifts.map((shift) => ({
      ...shift,
      ...getRotaFields(
        getRequired(
          rotasByKey,
          `${shift.locationId} ${addDays(shift.weekStart, 7)}`,
        ),
      ),
      date: addDays(shift.date, 7),
      start: addWeek(shift.start, shift.timeZone),
      end: addWeek(shift.end, shift.timeZone),
      // Posting to the board addresses one week's vacancy, so it is not repeated.
      open: 'no',
      memberIds: assignmentsByShiftId
        .get(shift.id)
        ?.map((assignment) => assignment.memberId),
    })),
  );
}

export function applyTemplate(
  context: OrganisationContext,
  rota: RotaSummary,
  { locationId, locationName, slots }: Template,
): Promise<FillResult> {
  if (locationId !== rota.locationId)
    throw new ConflictError(
      'other_location',
      `This template is for ${locationName}.`,
    );
  return addProposedShifts(
    context,
    slots.map((slot) => {
      const date = addDays(rota.weekStart, slot.weekday - 1);
      return {
        ...slot,
        ...getRotaFields(rota),
        date,
        ...resolveLocalInterval(date, slot, rota.timeZone),
      };
    }),
  );
}
