import { sql, type RawBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import {
  prepareOrganisationQuery,
  type QueryScope,
} from '../../platform/actions/organisationQuery';
import { matchAnyId } from '../../platform/database/bulk';
import type {
  Placeholders,
  SqlValue,
} from '../../platform/database/preparedQuery';
import type { AssignmentRow } from './assignmentRows';

interface LockTargets {
  memberIds?: readonly string[];
  shiftIds?: readonly string[];
}

function selectLockedIds(
  { orgId }: QueryScope,
  table: 'members' | 'shifts',
  ids: SqlValue<readonly string[]>,
): RawBuilder<string> {
  // NO KEY UPDATE lets other transactions insert rows that reference these, such as notifications.
  return sql`(
    select id from ${sql.table(table)} where org_id = ${orgId} and ${matchAnyId('id', ids)}
    order by id for no key update
  )`;
}

const lockRows = prepareOrganisationQuery(
  (scope, { memberIds, shiftIds }: Placeholders<Required<LockTargets>>) => sql`
    select count(*) from ${selectLockedIds(scope, 'members', memberIds)} as locked_members
    union all
    select count(*) from ${selectLockedIds(scope, 'shifts', shiftIds)} as locked_shifts
  `,
);

/**
 * Serialises everything that changes who works what: members, then shifts, each in id
 * order. Read what the locks protect afterwards, in a separate statement.
 */
export async function lockMembersAndShifts(
  context: OrganisationContext,
  { memberIds = [], shiftIds = [] }: LockTargets,
): Promise<void> {
  if (memberIds.length + shiftIds.length > 0)
    await lockRows(context, { memberIds, shiftIds });
}

/**
 * Locks the members and shifts of the assignments that `query` selects, with
 * `extraTargets`, and returns those assignments as they are under the locks.
 */
export async function lockAssignments(
  context: OrganisationContext,
  query: { execute(): Promise<AssignmentRow[]> },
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
