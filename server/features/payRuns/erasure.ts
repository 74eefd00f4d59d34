import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { joinTimesheets } from '../timesheets/rows';
import { updateTimesheets } from '../timesheets/writes';

/** Erases the names, payroll ids and notes that runs and timesheets hold of `memberIds`. Amounts stay. */
export async function erasePayIdentities(
  context: OrganisationContext,
  memberIds: readonly string[],
  replacementName: string,
): Promise<void> {
  if (memberIds.length === 0) return;
  const { db, orgId } = context;
  await db
    .updateTable('runAccounts')
    .set({ name: replacementName, reference: null })
    .where('orgId', '=', orgId)
    .where(matchAnyId('accountId', memberIds))
    .execute();
  await db
    .updateTable('runLines')
    .set({ memberName: replacementName })
    .where('orgId', '=', orgId)
    .where(matchAnyId('memberId', memberIds))
    .execute();
  const timesheets = await joinTimesheets(context)
    .select('assignments.id')
    .where(matchAnyId('assignments.memberId', memberIds))
    .execute();
  await updateTimesheets(
    context,
    timesheets.map((timesheet) => timesheet.id),
    { queryText: null, managerNote: null },
  );
}
