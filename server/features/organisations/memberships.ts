import {
  REOPEN_WINDOW_DAYS,
  type Membership,
} from '@rotaloom/core/contract/organisations';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { Topic } from '@rotaloom/core/contract/topics';
import {
  addMilliseconds,
  DAY_MS,
  type Instant,
} from '@rotaloom/core/rules/time';
import type { SelectQueryBuilder } from 'kysely';
import type {
  Context,
  MemberContext,
  Organisation,
  UserContext,
} from '../../platform/actions/context';
import { runInOrganisation } from '../../platform/actions/organisationAction';
import { selectLinkedIds } from '../../platform/database/memberLinks';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { NotFoundError } from '../../platform/errors';
import { acceptInvitation } from '../members/activation';

export type MembershipRow = Membership & Organisation;

/** An organisation closed at or before this instant can no longer be reopened. */
export function getReopenCutoff(now: Instant): Instant {
  return addMilliseconds(now, -REOPEN_WINDOW_DAYS * DAY_MS);
}

/** Every membership of the user, whatever its status. */
export function selectMemberships({
  db,
  userId,
}: UserContext): SelectQueryBuilder<
  DB,
  'members' | 'organisations',
  MembershipRow
> {
  return db
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .selectAll('organisations')
    .select([
      'members.id as memberId',
      'members.displayName',
      'members.role',
      'members.status',
      selectLinkedIds('locationIds'),
    ])
    .where('members.userId', '=', userId);
}

function selectVisibleMemberships(
  context: UserContext,
): ReturnType<typeof selectMemberships> {
  return selectMemberships(context)
    .where('members.status', '<>', 'removed')
    .where((eb) =>
      eb.or([
        eb('organisations.closedAt', 'is', null),
        eb.and([
          eb('members.role', '=', 'admin'),
          eb('members.status', '=', 'active'),
          eb('organisations.closedAt', '>', getReopenCutoff(context.now)),
        ]),
      ]),
    );
}

export function listMemberships(
  context: UserContext,
  cursor?: string,
): Promise<Page<Membership>> {
  return fetchPage(context.db, selectVisibleMemberships(context), {
    cursor,
    sortKeys: [
      ['organisations.name', 'text'],
      ['organisations.id', 'uuid'],
    ],
  });
}

export function getMembership(
  context: UserContext,
  orgId: string,
): Promise<MembershipRow> {
  return selectVisibleMemberships(context)
    .where('organisations.id', '=', orgId)
    .executeTakeFirstOrThrow(() => new NotFoundError('organisation'));
}

/** Lets a request that carries no Organisation-Id act inside one of the user's organisations. */
export function runAsMember(
  context: Context,
  {
    memberId,
    role,
    status,
    displayName,
    locationIds,
    ...organisation
  }: MembershipRow,
  changedTopics: readonly Topic[],
  action: (context: MemberContext) => Promise<void>,
): Promise<void> {
  const actor = { id: memberId, role, displayName, locationIds };
  return runInOrganisation(
    context,
    { organisation, actor },
    changedTopics,
    action,
  );
}

export async function joinOrganisation(
  context: UserContext,
  orgId: string,
): Promise<Membership> {
  await runAsMember(
    context,
    await getMembership(context, orgId),
    ['members'],
    acceptInvitation,
  );
  return getMembership(context, orgId);
}
