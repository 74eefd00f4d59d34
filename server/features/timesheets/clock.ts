import type { Timesheet } from '@rotaloom/core/contract/timesheets';
import {
  getElapsedMinutes,
  getLocalClockTime,
  type Instant,
} from '@rotaloom/core/rules/time';
import {
  canClockIn,
  CLOCK_IN_LEAD_HOURS,
  MAX_WORKED_MINUTES,
} from '@rotaloom/core/rules/timesheets';
import type { MemberContext } from '../../platform/actions/context';
import {
  ConflictError,
  ForbiddenError,
  InvalidInputError,
  NotFoundError,
} from '../../platform/errors';
import {
  matchVisibleToAssignee,
  selectAssignments,
} from '../booking/assignmentRows';
import { cancelLiveSwaps } from '../booking/liveSwaps';
import { lockMembersAndShifts } from '../booking/locks';
import { getTimesheet, getVisibleRow } from './queries';
import type { TimesheetRow } from './rows';
import { assertNotApproved, saveTimesheet, toAuditSubject } from './writes';

/** How far a phone's clock may run ahead of the server's. */
const MAX_CLOCK_SKEW_MINUTES = 15;
/** An event that takes longer than this to arrive is marked as delayed. */
const MAX_DELIVERY_MINUTES = 5;

async function lockOwnTimesheet(
  context: MemberContext,
  id: string,
): Promise<TimesheetRow> {
  const { actor } = context;
  await lockMembersAndShifts(context, { memberIds: [actor.id] });
  const assignment = await selectAssignments(context)
    .where('id', '=', id)
    .where(matchVisibleToAssignee())
    .executeTakeFirstOrThrow(() => new NotFoundError('shift'));
  if (assignment.memberId !== actor.id)
    throw new ForbiddenError(
      'You can only clock in and out of your own shifts.',
    );
  if (assignment.status !== 'accepted')
    throw new ConflictError(
      'not_accepted',
      'You are not booked on this shift.',
    );
  const row = await getVisibleRow(context, id);
  assertNotApproved(row);
  return row;
}

export function isInFuture(at: Instant, now: Instant): boolean {
  return getElapsedMinutes({ start: now, end: at }) > MAX_CLOCK_SKEW_MINUTES;
}

function isDelayed(at: Instant, now: Instant): boolean {
  return getElapsedMinutes({ start: at, end: now }) > MAX_DELIVERY_MINUTES;
}

export async function recordClockIn(
  context: MemberContext,
  id: string,
  at: Instant = context.now,
): Promise<Timesheet> {
  const row = await lockOwnTimesheet(context, id);
  if (row.clockedInAt !== null)
    throw new ConflictError(
      'already_clocked_in',
      'You have already clocked in.',
    );
  if (!canClockIn({ start: row.plannedStart, end: row.plannedEnd }, at)) {
    throw new ConflictError(
      'outside_clock_window',
      `You can clock in from ${CLOCK_IN_LEAD_HOURS} hours before the shift until it ends. After that, enter your hours.`,
    );
  }
  await saveTimesheet(context, id, {
    clockedInAt: at,
    clockDelayed: isDelayed(at, context.now),
    clockAhead: isInFuture(at, context.now),
    source: row.source === 'planned' ? 'clocked' : row.source,
    // A clock event replaces the planned time, but never an entered or corrected one.
    start: row.start === row.plannedStart ? at : row.start,
  });
  await cancelLiveSwaps(context, [id]);
  context.recordAudit({
    action: 'timesheet.clocked_in',
    ...toAuditSubject(row),
    details: { time: getLocalClockTime(at, row.timeZone) },
  });
  return getTimesheet(context, id);
}

export async function recordClockOut(
  context: MemberContext,
  id: string,
  at: Instant = context.now,
): Promise<Timesheet> {
  const row = await lockOwnTimesheet(context, id);
  if (row.clockedInAt === null)
    throw new ConflictError(
      'not_clocked_in',
      'You have not clocked in. Enter your hours instead.',
    );
  if (row.clockedOutAt !== null)
    throw new ConflictError(
      'already_clocked_out',
      'You have already clocked out.',
    );
  const elapsedMinutes = getElapsedMinutes({ start: row.start, end: at });
  if (elapsedMinutes < 0)
    throw new InvalidInputError({ at: 'This time is before you clocked in.' });
  if (elapsedMinutes > MAX_WORKED_MINUTES) {
    throw new ConflictError(
      'outside_clock_window',
      'You clocked in more than 24 hours ago. Enter your hours instead.',
    );
  }
  await saveTimesheet(context, id, {
    clockedOutAt: at,
    clockDelayed: row.clockDelayed || isDelayed(at, context.now),
    clockAhead: row.clockAhead || isInFuture(at, context.now),
    end: row.end === row.plannedEnd ? at : row.end,
  });
  context.recordAudit({
    action: 'timesheet.clocked_out',
    ...toAuditSubject(row),
    details: { time: getLocalClockTime(at, row.timeZone) },
  });
  return getTimesheet(context, id);
}
