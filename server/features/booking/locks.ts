import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import type { AssignmentRow, AssignmentSelect } from './assignmentRows';

interface LockTargets {
  memberIds?: readonly string[];
  shiftIds?: readonly string[];
}

async function lockRows(
  { db, orgId }: OrganisationContext,
  table: 'members' | 'shifts',
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  // NO KEY UPDATE lets other transactions insert rows that reference these, such as notifications.
  await db
    .selectFrom(table)
    .select('id')
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/**
 * Serialises everything that changes who works what: members, then shifts, each in id
 * order. Read what the locks protect afterwards, in a separate statement.
 */
export async function lockMembersAndShifts(
  context: OrganisationContext,
  { memberIds = [], shiftIds = [] }: LockTargets,
): Promise<void> {
  await lockRows(context, 'members', memberIds);
  await lockRows(context, 'shifts', shiftIds);
}

/**
 * Locks the members and shifts of the assignments that `query` selects, with
 * `extraTargets`, and returns those assignments as they are under the locks.
 */
export async function lockAssignments(
  context: OrganisationContext,
  query: AssignmentSelect,
  extraTargets: LockTargets = {},
): Promise<AssignmentRow[]> {
  const unlockedRows = await query.execute();
  const memberIds = new Set([
    ...(extraTargets.memberIds ?? []),
    ...unlockedRows.map((row) => row.memberId),
  ]);
  const shiftIds = new Set([
    ...(extraTargets.shiftIds ?? []),
    ...unlockedRows.map((row) => row.shiftId),
  ]);
  await lockMembersAndShifts(context, {
    memberIds: [...memberIds],
    shiftIds: [...shiftIds],
  });

  const rows = await query.execute();
  const isFullyLocked = rows.every(
    (row) => memberIds.has(row.memberId) && shiftIds.has(row.shiftId),
  );
  // A row that appeared meanwhile is locked out of order. If that deadlocks, the transaction is retried.
  return isFullyLocked ? rows : lockAssignments(context, query, extraTargets);
}
