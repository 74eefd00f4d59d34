import type { AuditAction, AuditDetails } from '@rotaloom/core/audit/actions';
import type { Topic } from '@rotaloom/core/contract/topics';
import { insertRows } from '../database/bulkWriter';
import type { LiveAudience } from '../live';
import type { OrganisationContext } from './context';
import { insertNotifications, type NewNotification } from './notifications';

export interface NewAuditEntry {
  action: AuditAction;
  memberId?: string;
  otherMemberId?: string | null;
  shiftId?: string;
  locationId?: string;
  jobId?: string;
  complianceTypeId?: string;
  reason?: string | null;
  details?: AuditDetails;
}

/** These only buffer, so they are safe in a loop. The buffer is written in bulk before the commit. */
export interface Effects {
  recordAudit(entry: NewAuditEntry): void;
  notifyMember(notification: NewNotification): void;
  /**
   * Makes more open apps refetch. Admins, Managers, the actor and every notified member
   * already do. Never announce a change to a draft to workers.
   */
  announceChange(audience: Partial<LiveAudience>): void;
}

export interface EffectBuffer extends LiveAudience {
  auditEntries: NewAuditEntry[];
  notifications: NewNotification[];
}

export function createEffects(): { effects: Effects; buffer: EffectBuffer } {
  const buffer: EffectBuffer = {
    auditEntries: [],
    notifications: [],
    memberIds: [],
    locationIds: [],
  };
  const effects: Effects = {
    recordAudit: (entry) => buffer.auditEntries.push(entry),
    notifyMember: (notification) => buffer.notifications.push(notification),
    announceChange: ({ memberIds = [], locationIds = [] }) => {
      for (const memberId of memberIds) buffer.memberIds.push(memberId);
      for (const locationId of locationIds) buffer.locationIds.push(locationId);
    },
  };
  return { effects, buffer };
}

export async function flushEffects(
  context: OrganisationContext,
  buffer: EffectBuffer,
  changedTopics: readonly Topic[],
): Promise<void> {
  const { db, orgId, actor, now } = context;
  await insertRows(
    db,
    'auditEntries',
    buffer.auditEntries.map((entry) => ({
      orgId,
      actorId: actor?.id,
      createdAt: now,
      ...entry,
    })),
  );
  if (buffer.notifications.length > 0)
    await insertNotifications(context, buffer.notifications);

  // A background job that recorded no effect changed nothing that an open app shows.
  const hasEffects = Object.values(buffer).some((list) => list.length > 0);
  if (actor || hasEffects)
    context.runAfterCommit(() => publishChange(context, buffer, changedTopics));
}

const PERSONAL_TOPICS: readonly Topic[] = ['account', 'notifications'];

/**
 * The locations of a worker's action, if it concerns only shifts. Thousands of workers
 * respond at once, so those actions must not make every Manager refetch.
 */
function findAffectedLocationIds(
  actor: OrganisationContext['actor'],
  { auditEntries, locationIds }: EffectBuffer,
): string[] | undefined {
  if (actor?.role !== 'worker' || auditEntries.length === 0) return undefined;
  const auditedIds = auditEntries.map((entry) => entry.locationId);
  return auditedIds.every((id) => id !== undefined)
    ? [...auditedIds, ...locationIds]
    : undefined;
}

function publishChange(
  { services: { live }, orgId, actor }: OrganisationContext,
  buffer: EffectBuffer,
  changedTopics: readonly Topic[],
): void {
  const sharedTopics = changedTopics.filter(
    (topic) => !PERSONAL_TOPICS.includes(topic),
  );
  const notifiedIds = buffer.notifications.map(
    (notification) => notification.memberId,
  );

  live.publishToManagers(
    orgId,
    buffer.auditEntries.length > 0 ? [...sharedTopics, 'audit'] : sharedTopics,
    findAffectedLocationIds(actor, buffer),
  );
  live.publishToAudience({ memberIds: notifiedIds, locationIds: [] }, [
    ...sharedTopics,
    'notifications',
  ]);
  live.publishToAudience(
    {
      memberIds: actor ? [actor.id, ...buffer.memberIds] : buffer.memberIds,
      locationIds: buffer.locationIds,
    },
    [...changedTopics],
  );
}
