import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { describeShift } from '../booking/shiftSummaries';
import { selectTimesheetRows } from './rows';
import { toAuditSubject } from './writes';

/**
 * Deletes the unapproved `clockAhead` timesheets among `assignmentIds`. They do not
 * prevent an edit of their shift, and would not fit its new terms. The caller holds the member locks.
 */
export async function deleteFutureClockIns(
  context: OrganisationContext,
  assignmentIds: readonly string[],
): Promise<void> {
  if (assignmentIds.length === 0) return;
  const deletedRows = await context.db
    .deleteFrom('timesheets')
    .where('orgId', '=', context.orgId)
    .where(matchAnyId('id', assignmentIds))
    .where('clockAhead', '=', true)
    .where('approvedAt', 'is', null)
    .returning('id')
    .execute();
  if (deletedRows.length === 0) return;

  const deletedIds = deletedRows.map((row) => row.id);
  const rows = await selectTimesheetRows(context)
    .where(matchAnyId('assignments.id', deletedIds))
    .execute();
  for (const row of rows) {
    context.recordAudit({
      action: 'timesheet.cleared',
      ...toAuditSubject(row),
    });
    context.notifyMember({
      memberId: row.memberId,
      kind: 'shift_changed',
      refId: row.shiftId,
      text: `Your clock-in was removed because the shift changed. Clock in again when you start as ${describeShift(row)}.`,
    });
  }
}
