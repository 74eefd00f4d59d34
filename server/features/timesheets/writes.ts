import { canManageLocation } from '@rotaloom/core/rules/permissions';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { Updateable } from 'kysely';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import type { NewAuditEntry } from '../../platform/actions/effects';
import { matchAnyId } from '../../platform/database/bulk';
import {
  acquireNamedLock,
  acquireSharedNamedLock,
} from '../../platform/database/locks';
import type { Timesheets } from '../../platform/database/schema.generated';
import { ConflictError } from '../../platform/errors';
import { lockMembersAndShifts } from '../booking/locks';
import { enforceSelfApprovalRule } from '../managers/selfApproval';
import { getVisibleRow } from './queries';
import type { TimesheetRow } from './rows';

export const SETTLEMENT_COLUMNS = {
  pay: { runId: 'payRunId', due: 'payDue' },
  charge: { runId: 'chargeRunId', due: 'chargeDue' },
} as const satisfies Record<RunKind, Record<string, keyof Timesheets>>;

/**
 * A run holds this lock exclusively. Whatever changes approved hours or their price
 * shares it, and takes it before any member lock.
 */
export function lockLedger(
  { db, orgId }: OrganisationContext,
  mode: 'exclusive' | 'shared',
): Promise<void> {
  const acquireLock =
    mode === 'shared' ? acquireSharedNamedLock : acquireNamedLock;
  return acquireLock(db, `ledger:${orgId}`);
}

/** Takes the locks for changing a started timesheet, and returns it as it is under them. */
export async function lockTimesheet(
  context: MemberContext,
  id: string,
): Promise<TimesheetRow> {
  const { memberId } = await getVisibleRow(context, id);
  await lockLedger(context, 'shared');
  await lockMembersAndShifts(context, { memberIds: [memberId] });
  const row = await getVisibleRow(context, id);
  if (row.plannedStart > context.now && row.clockedInAt === null)
    throw new ConflictError(
      'shift_not_started',
      'This shift has not started yet.',
    );
  return row;
}

export async function saveTimesheet(
  { db, orgId }: OrganisationContext,
  id: string,
  changes: Updateable<Timesheets>,
): Promise<void> {
  await db
    .insertInto('timesheets')
    .values({ ...changes, orgId, id })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'id']).doUpdateSet(changes),
    )
    .execute();
}

/** Changes the timesheets among `ids` that have a row. */
export async function updateTimesheets(
  { db, orgId }: OrganisationContext,
  ids: readonly string[],
  changes: Updateable<Timesheets>,
): Promise<void> {
  if (ids.length === 0) return;
  await db
    .updateTable('timesheets')
    .set(changes)
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', ids))
    .execute();
}

export function toAuditSubject({
  memberId,
  shiftId,
  locationId,
}: Pick<TimesheetRow, 'memberId' | 'shiftId' | 'locationId'>): Omit<
  NewAuditEntry,
  'action'
> {
  return { memberId, shiftId, locationId };
}

export function assertNotApproved({ approvedAt }: TimesheetRow): void {
  if (approvedAt === null) return;
  throw new ConflictError(
    'timesheet_approved',
    'These hours are already approved. If they are wrong, send a query.',
  );
}

export async function assertCanApprove(
  context: MemberContext,
  { memberId, locationId }: TimesheetRow,
): Promise<void> {
  assertManagesLocation(context, locationId);
  await enforceSelfApprovalRule(context, {
    memberIds: [memberId],
    subjectName: 'hours',
    canApprove: (manager) => canManageLocation(manager, locationId),
  });
}
