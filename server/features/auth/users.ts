import { removeDuplicates } from '@rotaloom/core/collections';
import type { Context } from '../../platform/actions/context';
import { buildBulkInsert } from '../../platform/database/bulk';

/**
 * Returns the user id of each normalised address, creating the users that do not exist yet.
 * Reference them in the same transaction, because the nightly job deletes unreferenced users.
 */
export async function upsertUsers(
  { db, now }: Context,
  emails: readonly string[],
): Promise<Map<string, string>> {
  if (emails.length === 0) return new Map();
  // Sorted so that concurrent transactions lock rows in the same order.
  const rows = removeDuplicates(emails)
    .sort()
    .map((email) => ({ email, createdAt: now }));
  const users = await buildBulkInsert(db, 'users', rows)
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet((eb) => ({ email: eb.ref('excluded.email') })),
    )
    .returning(['id', 'email'])
    .execute();
  return new Map(users.map((user) => [user.email, user.id]));
}
