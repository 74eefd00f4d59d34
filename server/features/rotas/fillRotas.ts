import { getRequired, groupByKey } from '@rotaloom/core/collections';
import type {
  SkippedItem,
  StaffedShiftFields,
} from '@rotaloom/core/contract/rotas';
import type { Pricing } from '@rotaloom/core/rules/payTerms';
import { findTimingError } from '@rotaloom/core/rules/shiftTiming';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { createAssignmentsWherePossible } from '../booking/createAssignments';
import { lockRotas, type RotaSummary } from '../booking/rotaSummaries';
import { loadShiftSummaries } from '../booking/shiftSummaries';
import { loadPricing } from '../pricing/loadPricing';
import { refreshBoard } from '../shifts/board';
import {
  createShifts,
  insertShifts,
  type NewShift,
} from '../shifts/insertShifts';
import {
  findJobError,
  loadShiftJobs,
  type ShiftJob,
} from '../shifts/validation';
import { toSkippedAssignment, toSkippedShift } from './skippedItems';

export interface FillResult {
  createdShiftIds: string[];
  skipped: SkippedItem[];
}

/** A shift from last week or a template, placed in the week that is being filled. */
interface ProposedShift extends NewShift {
  breakMinutes: number;
  locationName: string;
  timeZone: string;
  cancelled?: boolean;
  memberIds?: string[];
}

export function getRotaFields({
  id,
  locationId,
  locationName,
  timeZone,
  weekStart,
}: RotaSummary): Pick<
  ProposedShift,
  'rotaId' | 'locationId' | 'locationName' | 'timeZone' | 'weekStart'
> {
  return { rotaId: id, locationId, locationName, timeZone, weekStart };
}

function getShiftKey({
  rotaId,
  jobId,
  start,
  end,
}: Pick<NewShift, 'rotaId' | 'jobId' | 'start' | 'end'>): string {
  return `${rotaId} ${jobId} ${start} ${end}`;
}

function findSkipCause(
  shift: ProposedShift,
  job: ShiftJob,
  pricing: Pricing,
): { code: string; message: string } | null {
  if (shift.cancelled)
    return { code: 'cancelled', message: 'It was cancelled' };
  const timingError = findTimingError(shift);
  if (timingError)
    return {
      code: 'clock_change',
      message: `The clocks change that night. ${timingError.message}`,
    };
  return findJobError(pricing, job, shift.date);
}

async function assignMembers(
  context: OrganisationContext,
  shifts: readonly { id: string; memberIds?: string[] }[],
): Promise<FillResult> {
  const requests = shifts.flatMap(({ id, memberIds = [] }) =>
    memberIds.map((memberId) => ({ shiftId: id, memberId })),
  );
  const { skipped } = await createAssignmentsWherePossible(context, requests);
  const unknownMember = skipped.find(({ error }) => error.status === 404);
  if (unknownMember) throw unknownMember.error;

  const shiftsById = await loadShiftSummaries(
    context,
    skipped.map((request) => request.shiftId),
  );
  return {
    createdShiftIds: shifts.map((shift) => shift.id),
    skipped: skipped.map(({ shiftId, memberId, error }) =>
      toSkippedAssignment(getRequired(shiftsById, shiftId), memberId, error),
    ),
  };
}

/** Adds the proposals that are usable and not there already, and reports the others. */
export async function addProposedShifts(
  context: OrganisationContext,
  proposals: readonly ProposedShift[],
): Promise<FillResult> {
  const rotas = await lockRotas(context, [
    ...new Set(proposals.map((shift) => shift.rotaId)),
  ]);
  const existingShifts = await context.db
    .selectFrom('shifts')
    .select(['rotaId', 'jobId', 'start', 'end'])
    .where('orgId', '=', context.orgId)
    .where(
      matchAnyId(
        'rotaId',
        rotas.map((rota) => rota.id),
      ),
    )
    .where('cancelled', '=', false)
    .execute();
  const unmatchedShiftsByKey = groupByKey(existingShifts, getShiftKey);
  const jobsById = await loadShiftJobs(context, proposals);
  const pricing = await loadPricing(context, proposals);

  const newShifts: ProposedShift[] = [];
  const skippedShifts: SkippedItem[] = [];
  for (const shift of proposals) {
    const job = getRequired(jobsById, shift.jobId);
    let cause = findSkipCause(shift, job, pricing);
    // Each existing shift matches one proposal, so two identical shifts are both copied.
    if (!cause && unmatchedShiftsByKey.get(getShiftKey(shift))?.pop())
      cause = { code: 'already_there', message: 'Already on the rota' };
    if (cause)
      skippedShifts.push(
        toSkippedShift({ ...shift, jobName: job.name }, cause),
      );
    else newShifts.push(shift);
  }

  const { createdShiftIds, skipped } = await assignMembers(
    context,
    await insertShifts(context, newShifts),
  );
  return { createdShiftIds, skipped: [...skippedShifts, ...skipped] };
}

/** Adds every shift or none. Only people can be skipped. */
export async function addStaffedShifts(
  context: OrganisationContext,
  rota: RotaSummary,
  shifts: readonly StaffedShiftFields[],
): Promise<FillResult> {
  const result = await assignMembers(
    context,
    await createShifts(context, rota, shifts),
  );
  await refreshBoard(context, result.createdShiftIds);
  return result;
}
