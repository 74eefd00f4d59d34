import type { Page } from '@rotaloom/core/contract/pagination';
import type {
  TimeOff,
  TimeOffConflict,
  TimeOffQuery,
} from '@rotaloom/core/contract/timeOff';
import {
  canManageMember,
  type Principal,
} from '@rotaloom/core/rules/permissions';
import { addDays } from '@rotaloom/core/rules/time';
import { MAX_TIME_OFF_DAYS } from '@rotaloom/core/rules/timeOff';
import type { SelectQueryBuilder } from 'kysely';
import { matchManagedMember } from '../../platform/actions/authorisation';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../platform/actions/context';
import {
  countRows,
  fetchPage,
  type SortKey,
} from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { ForbiddenError, NotFoundError } from '../../platform/errors';
import { matchSelfApprovalRule } from '../managers/selfApproval';
import { getMember } from '../members/queries';
import { loadConflicts, type Absence } from './conflicts';

type TimeOffSelect = SelectQueryBuilder<DB, 'timeOff' | 'members', TimeOff>;

const SORT_KEYS: SortKey[] = [
  ['timeOff.from', 'date'],
  ['timeOff.id', 'uuid'],
];

export function assertTimeOffAccess(
  { actor }: MemberContext,
  member: Principal & { id: string },
): void {
  if (member.id !== actor.id && !canManageMember(actor, member))
    throw new ForbiddenError('You do not manage this person.');
}

export function selectTimeOff({ db, orgId }: MemberContext): TimeOffSelect {
  return db
    .selectFrom('timeOff')
    .innerJoin('members', (join) =>
      join
        .on('members.orgId', '=', orgId)
        .onRef('members.id', '=', 'timeOff.memberId'),
    )
    .selectAll('timeOff')
    .select('members.displayName')
    .where('timeOff.orgId', '=', orgId);
}

export function getTimeOff(
  context: MemberContext,
  timeOffId: string,
): Promise<TimeOff> {
  return selectTimeOff(context)
    .where('timeOff.id', '=', timeOffId)
    .executeTakeFirstOrThrow(() => new NotFoundError('time off'));
}

function selectManagedTimeOff(
  context: MemberContext,
  status: TimeOff['status'],
): TimeOffSelect {
  return selectTimeOff(context)
    .where('timeOff.status', '=', status)
    .where('members.status', '<>', 'removed')
    .where(matchManagedMember(context));
}

function selectTimeOffApprovals(context: MemberContext): TimeOffSelect {
  return selectManagedTimeOff(context, 'pending').where(
    matchSelfApprovalRule(context, ['timeOff.memberId']),
  );
}

export function countTimeOffApprovals(context: MemberContext): Promise<number> {
  return countRows(context.db, selectTimeOffApprovals(context));
}

async function listApprovals(
  context: MemberContext,
  cursor: string | undefined,
): Promise<Page<TimeOff>> {
  const page = await fetchPage(context.db, selectTimeOffApprovals(context), {
    cursor,
    sortKeys: SORT_KEYS,
  });
  const listConflicts = await loadConflicts(context, page.items);
  return {
    ...page,
    items: page.items.map((timeOff) => ({
      ...timeOff,
      conflicts: listConflicts(timeOff),
    })),
  };
}

function listTeamTimeOff(
  context: MemberContext,
  cursor: string | undefined,
): Promise<Page<TimeOff>> {
  const today = getOrganisationDate(context);
  const query = selectManagedTimeOff(context, 'approved')
    .where('timeOff.to', '>=', today)
    // Redundant beside `to`, but `from` is the indexed column.
    .where('timeOff.from', '>', addDays(today, -MAX_TIME_OFF_DAYS));
  return fetchPage(context.db, query, { cursor, sortKeys: SORT_KEYS });
}

export async function listTimeOff(
  context: MemberContext,
  { view, memberId = context.actor.id, cursor }: TimeOffQuery,
): Promise<Page<TimeOff>> {
  if (memberId !== context.actor.id)
    assertTimeOffAccess(context, await getMember(context, memberId));
  if (view === 'member')
    return fetchPage(
      context.db,
      selectTimeOff(context).where('timeOff.memberId', '=', memberId),
      {
        cursor,
        sortKeys: SORT_KEYS,
        direction: 'desc',
      },
    );
  if (context.actor.role === 'worker') throw new ForbiddenError();
  return view === 'approvals'
    ? listApprovals(context, cursor)
    : listTeamTimeOff(context, cursor);
}

export async function listMemberConflicts(
  context: MemberContext,
  absence: Absence,
): Promise<TimeOffConflict[]> {
  const member = await getMember(context, absence.memberId);
  assertTimeOffAccess(context, member);
  const listConflicts = await loadConflicts(context, [absence]);
  const canSeeDrafts = canManageMember(context.actor, member);
  return listConflicts(absence).filter(
    (conflict) => canSeeDrafts || conflict.status !== 'draft',
  );
}
