import type { Page } from '@rotaloom/core/contract/pagination';
import type {
  LocationBar,
  NewLocationBar,
} from '@rotaloom/core/contract/siteRules';
import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import { canManageMember } from '@rotaloom/core/rules/permissions';
import type { SelectQueryBuilder } from 'kysely';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { assertNotRemoved } from '../../platform/actions/memberStatus';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
} from '../../platform/errors';
import { selectActiveAssignments } from '../booking/assignmentRows';
import { lockAssignments, lockMembersAndShifts } from '../booking/locks';
import { releaseAssignments } from '../booking/releaseAssignments';
import { getLocation } from '../locations/queries';
import { getMember } from '../members/queries';
import { refreshBoard } from '../shifts/board';

function selectBars({
  db,
  orgId,
}: MemberContext): SelectQueryBuilder<
  DB,
  'locationBars' | 'members',
  LocationBar
> {
  return db
    .selectFrom('locationBars')
    .innerJoin('members', (join) =>
      join
        .onRef('members.orgId', '=', 'locationBars.orgId')
        .onRef('members.id', '=', 'locationBars.memberId'),
    )
    .selectAll('locationBars')
    .select('members.displayName as memberName')
    .where('locationBars.orgId', '=', orgId);
}

function getBar(context: MemberContext, barId: string): Promise<LocationBar> {
  return selectBars(context)
    .where('locationBars.id', '=', barId)
    .executeTakeFirstOrThrow(() => new NotFoundError('bar'));
}

export async function listBars(
  context: MemberContext,
  locationId: string,
  cursor: string | undefined,
): Promise<Page<LocationBar>> {
  const location = await getLocation(context, locationId);
  return fetchPage(
    context.db,
    selectBars(context).where('locationBars.locationId', '=', location.id),
    {
      cursor,
      sortKeys: [
        ['members.displayName', 'text'],
        ['locationBars.id', 'uuid'],
      ],
    },
  );
}

/** The member is notified of each cancellation, but not its cause. */
async function releaseBarredAssignments(
  context: MemberContext,
  locationId: string,
  memberId: string,
): Promise<void> {
  const { db, orgId, now } = context;
  const upcomingShiftIds = db
    .selectFrom('shifts')
    .select('id')
    .where('orgId', '=', orgId)
    .where('locationId', '=', locationId)
    .where('start', '>', addMilliseconds(now, -DAY_MS))
    .where('end', '>', now);
  const assignments = await lockAssignments(
    context,
    selectActiveAssignments(context)
      .where('memberId', '=', memberId)
      .where('shiftId', 'in', upcomingShiftIds),
  );
  const released = await releaseAssignments(context, assignments);
  await refreshBoard(
    context,
    released.map(({ shiftId }) => shiftId),
  );
}

export async function createBar(
  context: MemberContext,
  locationId: string,
  { memberId, reason }: NewLocationBar,
): Promise<LocationBar> {
  const { db, orgId, actor, now } = context;
  await lockMembersAndShifts(context, { memberIds: [memberId] });
  const member = await getMember(context, memberId);
  const location = await getLocation(context, locationId);
  if (!canManageMember(actor, member))
    throw new ForbiddenError('You do not manage this person.');
  assertNotRemoved(member);

  const { id } = await db
    .insertInto('locationBars')
    .values({ orgId, locationId, memberId, reason, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new ConflictError(
          'already_barred',
          `${member.displayName} is already barred from ${location.name}.`,
        ),
    );
  context.recordAudit({
    action: 'site_rule.member_barred',
    memberId,
    locationId,
    reason,
  });
  context.announceChange({ memberIds: [memberId] });
  await releaseBarredAssignments(context, locationId, memberId);
  return getBar(context, id);
}

export async function deleteBar(
  context: MemberContext,
  barId: string,
): Promise<LocationBar> {
  const { db, orgId, actor } = context;
  const bar = await getBar(context, barId);
  const { memberId, locationId } = bar;
  assertManagesLocation(context, locationId);
  const member = await getMember(context, memberId);
  if (member.role !== 'worker' && actor.role !== 'admin')
    throw new ForbiddenError('Only an Admin can lift this bar.');

  await db
    .deleteFrom('locationBars')
    .where('orgId', '=', orgId)
    .where('id', '=', barId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('bar'));
  context.recordAudit({ action: 'site_rule.bar_lifted', memberId, locationId });
  context.announceChange({ memberIds: [memberId] });
  return bar;
}
