import { randomUUID } from 'node:crypto';
import { getRequired, removeDuplicates } from '@rotaloom/core/collections';
import { MAX_SHIFTS_PER_ROTA } from '@rotaloom/core/contract/rotas';
import type { ShiftFields } from '@rotaloom/core/contract/shifts';
import type { PlainDate } from '@rotaloom/core/rules/time';
import type { OrganisationContext } from '../../platform/actions/context';
import { buildBulkInsert, matchAnyId } from '../../platform/database/bulk';
import { ConflictError } from '../../platform/errors';
import { lockRotas, type RotaSummary } from '../booking/rotaSummaries';
import { loadPricing } from '../pricing/loadPricing';
import { findJobError, loadShiftJobs, resolveShiftDate } from './validation';

export interface NewShift extends ShiftFields {
  rotaId: string;
  locationId: string;
  weekStart: PlainDate;
  date: PlainDate;
}

async function assertWithinShiftLimit(
  { db, orgId }: OrganisationContext,
  rotaIds: readonly string[],
): Promise<void> {
  const fullRota = await db
    .selectFrom('shifts')
    .select('rotaId')
    .where('orgId', '=', orgId)
    .where(matchAnyId('rotaId', rotaIds))
    .groupBy('rotaId')
    .having((eb) => eb.fn.countAll(), '>', MAX_SHIFTS_PER_ROTA)
    .executeTakeFirst();
  if (fullRota)
    throw new ConflictError(
      'rota_full',
      `A rota holds at most ${MAX_SHIFTS_PER_ROTA} shifts.`,
    );
}

/** Inserts into any number of rotas shifts whose times and jobs the caller has validated. */
export async function insertShifts<Shift extends NewShift>(
  context: OrganisationContext,
  newShifts: readonly Shift[],
): Promise<(Shift & { id: string })[]> {
  if (newShifts.length === 0) return [];
  const rotaIds = removeDuplicates(newShifts.map((shift) => shift.rotaId));
  await lockRotas(context, rotaIds);

  const shifts = newShifts.map((shift) => ({ ...shift, id: randomUUID() }));
  const rows = shifts.map((shift) => ({
    orgId: context.orgId,
    id: shift.id,
    rotaId: shift.rotaId,
    locationId: shift.locationId,
    weekStart: shift.weekStart,
    jobId: shift.jobId,
    date: shift.date,
    start: shift.start,
    end: shift.end,
    headcount: shift.headcount,
    breakMinutes: shift.breakMinutes ?? 0,
    notes: shift.notes ?? null,
    open: shift.open ?? 'no',
  }));
  await buildBulkInsert(context.db, 'shifts', rows).execute();
  await assertWithinShiftLimit(context, rotaIds);

  for (const { id, locationId, jobId } of rows)
    context.recordAudit({
      action: 'shift.created',
      shiftId: id,
      locationId,
      jobId,
    });
  return shifts;
}

/** Adds all of `fieldsList` to the rota, or throws and adds none. */
export async function createShifts<Fields extends ShiftFields>(
  context: OrganisationContext,
  rota: RotaSummary,
  fieldsList: readonly Fields[],
): Promise<(Fields & { id: string })[]> {
  const { id: rotaId, locationId, weekStart } = rota;
  const jobsById = await loadShiftJobs(context, fieldsList);
  const shifts = fieldsList.map((fields) => ({
    ...fields,
    rotaId,
    locationId,
    weekStart,
    date: resolveShiftDate(
      { ...fields, breakMinutes: fields.breakMinutes ?? 0 },
      rota,
    ),
  }));

  const pricing = await loadPricing(context, shifts);
  for (const { jobId, date } of shifts) {
    const jobError = findJobError(pricing, getRequired(jobsById, jobId), date);
    if (jobError) throw jobError;
  }
  return insertShifts(context, shifts);
}
