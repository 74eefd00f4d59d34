import type {
  Timesheet,
  TimesheetChanges,
} from '@rotaloom/core/contract/timesheets';
import { canManageLocation } from '@rotaloom/core/rules/permissions';
import type { WorkPeriod } from '@rotaloom/core/rules/pricing';
import { getElapsedMinutes } from '@rotaloom/core/rules/time';
import { MAX_WORKED_MINUTES } from '@rotaloom/core/rules/timesheets';
import { describeInterval } from '@rotaloom/core/text/messageFormat';
import type { MemberContext } from '../../platform/actions/context';
import {
  ConflictError,
  ForbiddenError,
  InvalidInputError,
} from '../../platform/errors';
import { describeShift } from '../booking/shiftSummaries';
import { notifyManagers } from '../managers/recipients';
import { isInFuture } from './clock';
import { assertNoOverlap } from './overlaps';
import { getTimesheet } from './queries';
import type { TimesheetRow } from './rows';
import {
  assertCanApprove,
  assertNotApproved,
  lockTimesheet,
  saveTimesheet,
  toAuditSubject,
} from './writes';

function assertValidPeriod(row: TimesheetRow, period: WorkPeriod): void {
  const elapsedMinutes = getElapsedMinutes(period);
  const startOffsetMinutes = getElapsedMinutes({
    start: row.plannedStart,
    end: period.start,
  });
  if (Math.abs(startOffsetMinutes) > MAX_WORKED_MINUTES)
    throw new InvalidInputError({
      start: 'The start must be within a day of the planned start',
    });
  if (elapsedMinutes <= 0)
    throw new InvalidInputError({ end: 'The end must be after the start' });
  if (elapsedMinutes > MAX_WORKED_MINUTES)
    throw new InvalidInputError({ end: 'A shift can last at most 24 hours' });
  if (period.breakMinutes >= elapsedMinutes)
    throw new InvalidInputError({
      breakMinutes: 'The break must be shorter than the time worked',
    });
}

function describePeriod(period: WorkPeriod, timeZone: string): string {
  const breakText =
    period.breakMinutes > 0
      ? `a break of ${period.breakMinutes} minutes`
      : 'no break';
  return `${describeInterval(period, timeZone)} with ${breakText}`;
}

async function enterOwnTimes(
  context: MemberContext,
  row: TimesheetRow,
  period: WorkPeriod,
): Promise<void> {
  assertNotApproved(row);
  if (row.source === 'corrected') {
    throw new ConflictError(
      'timesheet_corrected',
      'A manager has corrected these hours. If they are wrong, send a query.',
    );
  }
  // During a shift the planned end may stand, so that a forgotten clock-in can be entered.
  if (period.end > row.plannedEnd && isInFuture(period.end, context.now))
    throw new InvalidInputError({ end: 'This time is in the future' });

  await saveTimesheet(context, row.id, { ...period, source: 'entered' });
  context.recordAudit({
    action: 'timesheet.entered',
    ...toAuditSubject(row),
    details: { times: describePeriod(period, row.timeZone) },
  });
}

/** An approved timesheet stays approved, so correcting one is subject to the rules of approval. */
async function correctTimes(
  context: MemberContext,
  row: TimesheetRow,
  period: WorkPeriod,
  reason: string,
): Promise<void> {
  await saveTimesheet(context, row.id, {
    ...period,
    source: 'corrected',
    managerNote: reason,
    queryText: null,
    payDue: true,
    chargeDue: true,
  });
  if (row.approvedAt !== null) {
    await assertCanApprove(context, row);
    await assertNoOverlap(context, row.id);
  }
  const times = describePeriod(period, row.timeZone);
  context.recordAudit({
    action: 'timesheet.corrected',
    ...toAuditSubject(row),
    reason,
    details: { times, previousTimes: describePeriod(row, row.timeZone) },
  });
  if (row.memberId === context.actor.id) return;
  context.notifyMember({
    memberId: row.memberId,
    kind: 'timesheet_updated',
    refId: row.id,
    text: `Your hours at ${row.locationName} were corrected to ${times}. Reason: ${reason}`,
  });
}

export async function updateTimesheet(
  context: MemberContext,
  id: string,
  { reason, ...changes }: TimesheetChanges,
): Promise<Timesheet> {
  const { actor } = context;
  const row = await lockTimesheet(context, id);
  const { start, end, breakMinutes } = { ...row, ...changes };
  const period = { start, end, breakMinutes };
  assertValidPeriod(row, period);

  if (reason && canManageLocation(actor, row.locationId))
    await correctTimes(context, row, period, reason);
  else if (row.memberId === actor.id) await enterOwnTimes(context, row, period);
  else throw new InvalidInputError({ reason: 'Give a reason' });
  return getTimesheet(context, id);
}

export async function raiseTimesheetQuery(
  context: MemberContext,
  id: string,
  reason: string,
): Promise<Timesheet> {
  const { actor } = context;
  const row = await lockTimesheet(context, id);
  if (row.memberId !== actor.id)
    throw new ForbiddenError('You can only query your own hours.');
  if (row.queryText !== null)
    throw new ConflictError(
      'query_open',
      'Your last query is still waiting for an answer.',
    );

  await saveTimesheet(context, id, { queryText: reason });
  context.recordAudit({
    action: 'timesheet.queried',
    ...toAuditSubject(row),
    reason,
  });
  await notifyManagers(context, [row.locationId], {
    kind: 'timesheet_queried',
    refId: id,
    text: `${actor.displayName} queried their hours as ${describeShift(row)}: ${reason}`,
  });
  return getTimesheet(context, id);
}
