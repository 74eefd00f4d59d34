import { getRequired, groupByKey } from '@rotaloom/core/collections';
import { MAX_SHIFTS_PER_ROTA } from '@rotaloom/core/contract/rotas';
import {
  MAX_HEADCOUNT,
  type ShiftChanges,
} from '@rotaloom/core/contract/shifts';
import type { Pricing } from '@rotaloom/core/rules/payTerms';
import { getWeekStart, type Instant } from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { MemberContext } from '../../../platform/actions/context';
import { lockStructureShared } from '../../../platform/actions/structureLock';
import { ApiError } from '../../../platform/errors';
import { visitRows } from '../../../platform/visitRows';
import { loadPricing } from '../../pricing/loadPricing';
import { ensureRotas } from '../../rotas/createRotas';
import { insertShifts, type NewShift } from '../../shifts/insertShifts';
import { planShiftEdits, updateShifts } from '../../shifts/updateShifts';
import { findJobError } from '../../shifts/validation';
import { saveInBatches } from '../batches';
import { describeDifferences, pickDifferences } from '../differences';
import { saveNewRecords } from '../newRecords';
import type { ImportPlan, PlanInput } from '../planner';
import { loadResolvers } from '../references';
import type { ImportReport } from '../report';
import { SHIFT_FIELDS } from './fields';
import { resolveRows, type ResolvedRow } from './resolveRows';
import {
  countShiftsByRota,
  loadMatchingShifts,
  toRotaKey,
  toShiftIdentity,
  toShiftKey,
  type StoredShift,
} from './storedShifts';
import { validateTimings } from './validateTimings';

interface PlanState {
  report: ImportReport;
  now: Instant;
  pricing: Pricing;
  shiftCountsByRota: Map<string, number>;
  newShifts: Omit<NewShift, 'rotaId'>[];
  edits: { rowNumber: number; shiftId: string; changes: ShiftChanges }[];
}

function describeRow({ job, location, timing }: ResolvedRow): string {
  return `${job.name} at ${location.name}, ${timing.description}`;
}

function planCreation(
  { report, pricing, shiftCountsByRota, newShifts }: PlanState,
  row: ResolvedRow,
  headcount: number,
): void {
  const { rowNumber, job, location, timing } = row;
  const { breakMinutes = 0, notes } = row.values;
  const shift = {
    ...toShiftIdentity(row),
    date: timing.date,
    weekStart: getWeekStart(timing.date),
    headcount,
    breakMinutes,
    notes,
  };

  if (location.archived)
    report.addProblem(
      rowNumber,
      `${location.name} is archived. Restore it first.`,
    );
  const jobError = findJobError(pricing, job, shift.date);
  if (jobError)
    report.addProblem(rowNumber, `${job.name}: ${jobError.message}.`);
  const shiftCount = (shiftCountsByRota.get(toRotaKey(shift)) ?? 0) + 1;
  shiftCountsByRota.set(toRotaKey(shift), shiftCount);
  if (shiftCount === MAX_SHIFTS_PER_ROTA + 1)
    report.addProblem(
      rowNumber,
      `${location.name} would have more than ${MAX_SHIFTS_PER_ROTA} shifts this week, which is the limit.`,
    );

  newShifts.push(shift);
  report.addNewRecord(rowNumber, describeRow(row), [
    [
      describeCount(headcount, 'place'),
      breakMinutes > 0 ? `${breakMinutes}-minute break` : null,
    ],
    [notes],
  ]);
}

function planEdit(
  { report, now, edits }: PlanState,
  row: ResolvedRow,
  shift: StoredShift,
  headcount: number,
): void {
  const { rowNumber } = row;
  const { breakMinutes, notes } = row.values;
  const differences = pickDifferences(shift, {
    headcount,
    breakMinutes,
    notes,
  });

  const assigneeCount = shift.assignmentStatuses.length;
  if (
    differences.headcount !== undefined &&
    differences.headcount < assigneeCount
  )
    report.addProblem(
      rowNumber,
      `${assigneeCount} people are on this shift. Take someone off before reducing the places.`,
    );
  if (
    differences.breakMinutes !== undefined &&
    shift.start <= now &&
    shift.assignmentStatuses.includes('accepted')
  )
    report.addProblem(
      rowNumber,
      'This shift has started, so correct its break on the timesheets instead.',
    );

  const changes = describeDifferences(SHIFT_FIELDS, shift, differences);
  if (changes.length > 0)
    edits.push({
      rowNumber,
      shiftId: shift.id,
      changes: { ...differences, reconfirm: true },
    });
  report.addExistingRecord(rowNumber, describeRow(row), changes);
}

/** Reports what would make saving fail, such as an assignee whom a shorter break takes past their cap. */
async function validateEdits(
  context: MemberContext,
  { report, edits }: PlanState,
): Promise<void> {
  const validEdits = edits.filter((edit) => !report.hasProblem(edit.rowNumber));
  if (validEdits.length === 0) return;
  try {
    await planShiftEdits(context, validEdits);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const edit = edits.find(
      ({ shiftId }) => shiftId === error.extensions.shiftId,
    );
    if (!edit) throw error;
    report.addProblem(edit.rowNumber, error.message);
  }
}

/** Other rota products export one row for each person and no headcount, so there equal rows are one shift. */
function groupRowsByShift(
  rows: ResolvedRow[],
  report: ImportReport,
): ResolvedRow[][] {
  if (report.hasColumn('headcount')) return rows.map((row) => [row]);
  const groups = groupByKey(
    rows,
    (row) =>
      `${toShiftKey(toShiftIdentity(row))} ${row.values.breakMinutes} ${row.values.notes}`,
  );
  return [...groups.values()];
}

/** Without a value in the file, every equal row has a place and a stored shift loses none. */
function resolveHeadcount(
  report: ImportReport,
  { rowNumber, values }: ResolvedRow,
  equalRowCount: number,
  shift: StoredShift | undefined,
): number {
  if (equalRowCount > MAX_HEADCOUNT)
    report.addProblem(
      rowNumber,
      `This shift is on ${equalRowCount} rows, and a shift can have at most ${MAX_HEADCOUNT} places.`,
    );
  return values.headcount ?? Math.max(equalRowCount, shift?.headcount ?? 0);
}

async function saveShifts(
  context: MemberContext,
  { newShifts, edits }: PlanState,
): Promise<void> {
  if (edits.length > 0) await updateShifts(context, edits);
  const firstShiftsByRota = new Map(
    newShifts.map((shift) => [toRotaKey(shift), shift]),
  );
  const rotas = await ensureRotas(context, [...firstShiftsByRota.values()]);
  const rotaIdsByKey = new Map(rotas.map((rota) => [toRotaKey(rota), rota.id]));
  await saveInBatches(context, newShifts, async (batch) => {
    await insertShifts(
      context,
      batch.map((shift) => ({
        ...shift,
        rotaId: getRequired(rotaIdsByKey, toRotaKey(shift)),
      })),
    );
  });
}

export async function planShiftImport(
  context: MemberContext,
  { rows, options, report }: PlanInput<typeof SHIFT_FIELDS>,
): Promise<ImportPlan> {
  await lockStructureShared(context);
  const resolvers = await loadResolvers(context, report, options.replacements);
  const resolvedRows = await validateTimings(
    await resolveRows({ rows, report }, resolvers),
    report,
  );
  const unmatchedShiftsByKey = await loadMatchingShifts(context, resolvedRows);
  const state: PlanState = {
    report,
    now: context.now,
    pricing: await loadPricing(context),
    shiftCountsByRota: await countShiftsByRota(context, resolvedRows),
    newShifts: [],
    edits: [],
  };

  await visitRows(groupRowsByShift(resolvedRows, report), (equalRows) => {
    const [row] = equalRows;
    if (!row) return;
    const key = toShiftKey(toShiftIdentity(row));
    const unmatchedShifts = unmatchedShiftsByKey.get(key) ?? [];
    const shift = unmatchedShifts.shift();
    // A rota can hold identical shifts, so a row repeats another only once all of those are matched.
    if (
      unmatchedShifts.length === 0 &&
      !report.registerUniqueKey(row.rowNumber, key, 'This shift')
    )
      return;
    const headcount = resolveHeadcount(report, row, equalRows.length, shift);
    if (shift) planEdit(state, row, shift, headcount);
    else planCreation(state, row, headcount);
  });
  await validateEdits(context, state);

  return {
    async applyChanges() {
      await saveNewRecords(context, resolvers);
      await saveShifts(context, state);
    },
  };
}
