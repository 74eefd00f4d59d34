import type {
  DecidedTimeOff,
  NewTimeOff,
  TimeOff,
} from '@rotaloom/core/contract/timeOff';
import { canManageMember } from '@rotaloom/core/rules/permissions';
import { DAY_MS } from '@rotaloom/core/rules/time';
import type { MemberContext } from '../../platform/actions/context';
import { assertNotRemoved } from '../../platform/actions/memberStatus';
import { consumeRateLimit } from '../../platform/actions/rateLimit';
import { ConflictError } from '../../platform/errors';
import { loadManagers, listAlertRecipientIds } from '../managers/recipients';
import { loadMemberForUpdate, type MemberRow } from '../members/queries';
import { grantTimeOff } from './decisions';
import { assertTimeOffAccess, selectTimeOff } from './queries';
import { describeDates, describeTimeOff } from './text';

const MAX_REQUESTS_PER_DAY = 60;

/** A partial overlap is allowed, so that sick leave can be extended. */
async function assertNotDuplicate(
  context: MemberContext,
  memberId: string,
  { kind, from, to }: NewTimeOff,
): Promise<void> {
  const existing = await selectTimeOff(context)
    .where('memberId', '=', memberId)
    .where('kind', '=', kind)
    .where('timeOff.status', 'in', ['pending', 'approved'])
    .where('from', '<=', from)
    .where('to', '>=', to)
    .executeTakeFirst();
  if (!existing) return;
  const state =
    existing.status === 'pending' ? 'waiting for approval' : 'approved';
  throw new ConflictError(
    'time_off_exists',
    `The ${describeTimeOff(existing)} is already ${state}.`,
  );
}

async function submitRequest(
  context: MemberContext,
  timeOff: TimeOff,
  member: MemberRow,
): Promise<void> {
  context.recordAudit({
    action: 'time_off.requested',
    memberId: member.id,
    details: { dates: describeDates(timeOff) },
  });
  const approvers = (await loadManagers(context)).filter((manager) =>
    canManageMember(manager, member),
  );
  for (const recipientId of listAlertRecipientIds(
    approvers,
    member.locationIds,
    member.id,
  )) {
    context.notifyMember({
      memberId: recipientId,
      kind: 'time_off_requested',
      refId: timeOff.id,
      text: `${member.displayName} asked for ${describeTimeOff(timeOff)}.`,
      mentionedMemberIds: [member.id],
    });
  }
}

/** The actor's own is a pending request. Another member's is approved at once, as after a sick call. */
export async function createTimeOff(
  context: MemberContext,
  { memberId = context.actor.id, ...fields }: NewTimeOff,
): Promise<DecidedTimeOff> {
  const { db, orgId, now, actor } = context;
  const member = await loadMemberForUpdate(context, memberId);
  assertTimeOffAccess(context, member);
  assertNotRemoved(member);
  await assertNotDuplicate(context, memberId, fields);
  await consumeRateLimit(context, {
    key: `time-off ${actor.id} ${memberId}`,
    maxCount: MAX_REQUESTS_PER_DAY,
    windowMs: DAY_MS,
    message: 'That is too many requests for time off in one day.',
  });

  const row = await db
    .insertInto('timeOff')
    .values({ ...fields, orgId, memberId, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const timeOff = { ...row, displayName: member.displayName };
  if (memberId !== actor.id) return grantTimeOff(context, timeOff, 'recorded');
  await submitRequest(context, timeOff, member);
  return { ...timeOff, released: [] };
}
