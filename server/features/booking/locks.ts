import { removeDuplicates } from '@rotaloom/core/collections';
import { sql, type RawBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import {
  prepareOrganisationQuery,
  type QueryScope,
} from '../../platform/actions/organisationQuery';
import { RetryTransactionError } from '../../platform/actions/transaction';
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

/** Waiting for a lock out of order could deadlock, so the action restarts if another holds one. */
async function lockOutOfOrder(
  { db, orgId }: OrganisationContext,
  table: 'members' | 'shifts',
  ids: readonly string[],
): Promise<void> {
  const lockedRows = await db
    .selectFrom(table)
    .select('id')
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', ids))
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (lockedRows.length < new Set(ids).size)
    throw new RetryTransactionError(
      `An assignment appeared while locking, and its row in ${table} is locked`,
    );
}

/**
 * Locks the members and shifts of the assignments that `query` selects, with `memberIds`
 * and `shiftIds`, and returns those assignments as they are under the locks.
 */
export async function lockAssignments(
  context: OrganisationContext,
  query: { execute(): Promise<AssignmentRow[]> },
  { memberIds = [], shiftIds = [] }: LockTargets = {},
): Promise<AssignmentRow[]> {
  let rows = await query.execute();
  await lockMembersAndShifts(context, {
    memberIds: removeDuplicates([
      ...memberIds,
      ...rows.map((row) => row.memberId),
    ]),
    shiftIds: removeDuplicates([
      ...shiftIds,
      ...rows.map((row) => row.shiftId),
    ]),
  });

  for (;;) {
    const lockedIds = new Set(rows.map((row) => row.id));
    rows = await query.execute();
    const newRows = rows.filter((row) => !lockedIds.has(row.id));
    if (newRows.length === 0) return rows;
    await lockOutOfOrder(
      context,
      'members',
      newRows.map((row) => row.memberId),
    );
    await lockOutOfOrder(
      context,
      'shifts',
      newRows.map((row) => row.shiftId),
    );
  }
}
