import { sql } from 'kysely';
import type {
  Actor,
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
import type { NewNotification } from '../../platform/actions/notifications';
import { selectLinkedIds } from '../../platform/database/memberLinks';

/** The organisation's active Admins and Managers. */
export function loadManagers({
  db,
  orgId,
}: OrganisationContext): Promise<Actor[]> {
  return db
    .selectFrom('members')
    .select(['id', 'role', 'displayName', selectLinkedIds('locationIds')])
    .where('orgId', '=', orgId)
    .where('role', '<>', sql.lit('worker'))
    .where('status', '=', sql.lit('active'))
    .execute();
}

/**
 * The Managers of any of `locationIds`, or the Admins if there is none.
 * `excludedMemberId` is whoever caused the alert, who is never notified of it.
 */
export function listAlertRecipientIds(
  managers: Actor[],
  locationIds: readonly string[],
  excludedMemberId?: string,
): string[] {
  const candidates = managers.filter(
    (manager) => manager.id !== excludedMemberId,
  );
  const locationManagers = candidates.filter(
    (manager) =>
      manager.role === 'manager' &&
      manager.locationIds.some((id) => locationIds.includes(id)),
  );
  const recipients =
    locationManagers.length > 0
      ? locationManagers
      : candidates.filter((manager) => manager.role === 'admin');
  return recipients.map((recipient) => recipient.id);
}

/** Notifies the managers of `locationIds` of what the actor did, in a text that names the actor. */
export async function notifyManagers(
  context: MemberContext,
  locationIds: readonly string[],
  notification: Pick<NewNotification, 'kind' | 'refId' | 'text' | 'trackedIds'>,
): Promise<void> {
  const actorId = context.actor.id;
  const managers = await loadManagers(context);
  for (const memberId of listAlertRecipientIds(managers, locationIds, actorId))
    context.notifyMember({
      ...notification,
      memberId,
      mentionedMemberIds: [actorId],
    });
}
