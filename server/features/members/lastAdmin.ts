import type { OrganisationContext } from '../../platform/actions/context';
import { acquireNamedLock } from '../../platform/database/locks';
import { ConflictError } from '../../platform/errors';
import { loadManagers } from '../managers/recipients';

/** Serialises the changes that could leave the organisation without an Admin. */
export function lockAdmins({ db, orgId }: OrganisationContext): Promise<void> {
  return acquireNamedLock(db, `admins ${orgId}`);
}

/** An open organisation must keep an active Admin besides `departingIds`. */
export async function assertActiveAdminRemains(
  context: OrganisationContext,
  departingIds: string[],
): Promise<void> {
  await lockAdmins(context);
  const managers = await loadManagers(context);
  if (
    managers.some(
      ({ id, role }) => role === 'admin' && !departingIds.includes(id),
    )
  )
    return;

  // Read again under the lock, because the organisation may just have been reopened.
  const { name, closedAt } = await context.db
    .selectFrom('organisations')
    .select(['name', 'closedAt'])
    .where('id', '=', context.orgId)
    .executeTakeFirstOrThrow();
  if (closedAt === null)
    throw new ConflictError(
      'last_admin',
      `${name} needs an Admin. Make someone else an Admin first, or close the organisation.`,
    );
}
