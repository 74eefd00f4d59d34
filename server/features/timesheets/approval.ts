import type {
  BulkApproval,
  Timesheet,
  TimesheetChanges,
  WeekScope,
} from '@rotaloom/core/contract/timesheets';
import type { WorkPeriod } from '@rotaloom/core/rules/pricing';
import { getElapsedMinutes } from '@rotaloom/core/rules/time';
import {
  MAX_WORKED_MINUTES,
  type TimesheetStatus,
} from '@rotaloom/core/rules/timesheets';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { buildBulkInsert, matchAnyId } from '../../platform/database/bulk';
import { ConflictError, NotFoundError } from '../../platform/errors';
import { cancelLiveSwaps } from '../booking/liveSwaps';
import { lockMembersAndShifts } from '../booking/locks';
import { describeShift } from '../booking/shiftSummaries';
import { updateTimesheet } from './changes';
import {
  assertNoOverlap,
  findOverlappingIds,
  OVERLAP_MESSAGE,
} from './overlaps';
import { buildWeekFilter, getTimesheet, getVisibleRow } from './queries';
import {
  buildStatusExpression,
  getAcceptedTerms,
  joinTimesheets,
  selectAcceptedRows,
  type TimesheetRow,
} from './rows';
import {
  assertCanApprove,
  lockLedger,
  lockTimesheet,
  toAuditSubject,
} from './writes';

/** Stores the times too, so that approved hours no longer follow the plan. */
async function saveApprovals(
  context: MemberContext,
  rows: readonly TimesheetRow[],
  reason?: string | null,
): Promise<void> {
  if (rows.length === 0) return;
  const values = rows.map((row) => ({
    orgId: context.orgId,
    id: row.id,
    start: row.start,
    end: row.end,
    breakMinutes: row.breakMinutes,
    managerNote: reason ?? row.managerNote,
    approvedAt: context.now,
    shiftDate: row.date,
    hasChargeRate: getAcceptedTerms(row).charge !== null,
  }));
  await buildBulkInsert(context.db, 'timesheets', values)
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'id']).doUpdateSet((eb) => ({
        start: eb.ref('excluded.start'),
        end: eb.ref('excluded.end'),
        breakMinutes: eb.ref('excluded.breakMinutes'),
        managerNote: eb.ref('excluded.managerNote'),
        approvedAt: context.now,
        shiftDate: eb.ref('excluded.shiftDate'),
        hasChargeRate: eb.ref('excluded.hasChargeRate'),
        queryText: null,
      })),
    )
    .execute();
  for (const row of rows)
    context.recordAudit({
      action: 'timesheet.approved',
      ...toAuditSubject(row),
      reason,
    });
  context.announceChange({ memberIds: rows.map((row) => row.memberId) });
}

function hasSameTimes(first: WorkPeriod, second: WorkPeriod): boolean {
  return (
    first.start === second.start &&
    first.end === second.end &&
    first.breakMinutes === second.breakMinutes
  );
}

export async function approveTimesheet(
  context: MemberContext,
  id: string,
  { seen, ...changes }: TimesheetChanges & { seen?: WorkPeriod },
): Promise<Timesheet> {
  const { reason } = changes;
  let row = await lockTimesheet(context, id);
  await assertCanApprove(context, row);
  if (seen && !hasSameTimes(seen, row))
    throw new ConflictError(
      'hours_changed',
      'These hours have just changed. Check them again.',
    );
  if (!hasSameTimes({ ...row, ...changes }, row)) {
    await updateTimesheet(context, id, changes);
    row = await getVisibleRow(context, id);
  }
  if (row.status === 'approved') return getTimesheet(context, id);
  if (row.status === 'in_progress' && row.source === 'clocked')
    throw new ConflictError(
      'still_clocked_in',
      `${row.displayName} is still clocked in.`,
    );
  if (getElapsedMinutes(row) > MAX_WORKED_MINUTES)
    throw new ConflictError(
      'hours_too_long',
      'These times are more than 24 hours apart. Correct them first.',
    );
  await assertNoOverlap(context, id);
  await saveApprovals(context, [row], reason);
  if (row.plannedStart > context.now) await cancelLiveSwaps(context, [id]);
  if (row.status === 'queried') {
    context.notifyMember({
      memberId: row.memberId,
      kind: 'timesheet_updated',
      refId: id,
      text: `Your query is closed and these hours are approved: ${describeShift(row)}.${reason ? ` Reply: ${reason}` : ''}`,
    });
  }
  return getTimesheet(context, id);
}

/** Approves those of `targets` that still have `status` under the locks, and reports the others. */
async function approveTimesheetBatch(
  context: MemberContext,
  targets: readonly { id: string; memberId: string }[],
  status: TimesheetStatus,
): Promise<BulkApproval> {
  await lockLedger(context, 'shared');
  await lockMembersAndShifts(context, {
    memberIds: targets.map((target) => target.memberId),
  });
  const ids = targets.map((target) => target.id);
  const rows = await selectAcceptedRows(context)
    .where(matchAnyId('assignments.id', ids))
    .execute();
  const overlappingIds = await findOverlappingIds(context, ids);

  function getSkipReason(row: TimesheetRow): string | null {
    if (row.status === 'approved') return 'These hours are already approved.';
    if (row.status !== status) return 'These hours need checking on their own.';
    if (row.memberId === context.actor.id) return 'These are your own hours.';
    return overlappingIds.has(row.id) ? OVERLAP_MESSAGE : null;
  }

  const approved: TimesheetRow[] = [];
  const skipped: BulkApproval['skipped'] = [];
  for (const row of rows) {
    const detail = getSkipReason(row);
    if (detail) skipped.push({ ...row, detail });
    else approved.push(row);
  }
  await saveApprovals(context, approved);
  return { approvedCount: approved.length, skipped };
}

export async function approveMatchingTimesheets(
  context: MemberContext,
  scope: WeekScope,
): Promise<BulkApproval> {
  const targets = await joinTimesheets(context)
    .select(['assignments.id', 'assignments.memberId'])
    .where(await buildWeekFilter(context, scope))
    .where(buildStatusExpression(context.now), '=', 'matching')
    .execute();
  return approveTimesheetBatch(context, targets, 'matching');
}

/** Takes explicit ids, so that a no-show is never paid without a manager having seen it listed. */
export async function approvePlannedTimesheets(
  context: MemberContext,
  ids: readonly string[],
): Promise<BulkApproval> {
  const targets = await joinTimesheets(context)
    .select(['assignments.id', 'assignments.memberId', 'shifts.locationId'])
    .where(matchAnyId('assignments.id', ids))
    .execute();
  if (targets.length < ids.length) throw new NotFoundError('timesheet');
  for (const { locationId } of targets)
    assertManagesLocation(context, locationId);
  return approveTimesheetBatch(context, targets, 'planned');
}
