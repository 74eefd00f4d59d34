import { idSchema } from '@rotaloom/core/contract/fields';
import {
  addMilliseconds,
  MINUTE_MS,
  type Instant,
} from '@rotaloom/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { Actor, Organisation } from './actions/context';
import type { Database } from './database/connection';
import { selectLinkedIds } from './database/memberLinks';
import {
  prepareQuery,
  type Placeholders,
  type SqlValue,
} from './database/preparedQuery';
import { ApiError, InvalidInputError } from './errors';
import { computeHash } from './secrets';

const SESSION_IDLE_TIMEOUT = '30 days';
const SESSION_LIFETIME = '90 days';
// Recording every use would turn each read into a write.
const LAST_USE_PRECISION_MS = 5 * MINUTE_MS;

export interface UserIdentity {
  sessionId: string;
  userId: string;
}

export interface MemberIdentity {
  sessionId: string;
  organisation: Organisation;
  actor: Actor;
}

export function matchUnexpiredSession(
  now: SqlValue<Instant>,
): RawBuilder<boolean> {
  return sql<boolean>`(sessions.last_used_at > ${now}::timestamptz - interval ${sql.lit(SESSION_IDLE_TIMEOUT)}
    and sessions.created_at > ${now}::timestamptz - interval ${sql.lit(SESSION_LIFETIME)})`;
}

async function recordSessionUse(
  db: Database,
  now: Instant,
  sessionId: string,
  lastUsedAt: Instant,
): Promise<void> {
  if (now < addMilliseconds(lastUsedAt, LAST_USE_PRECISION_MS)) return;
  await db
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('id', '=', sessionId)
    .execute();
}

export async function authenticateUser(
  db: Database,
  now: Instant,
  token: string,
): Promise<UserIdentity> {
  const session = await db
    .selectFrom('sessions')
    .select(['id', 'userId', 'lastUsedAt'])
    .where('tokenHash', '=', computeHash(token))
    .where(matchUnexpiredSession(now))
    .executeTakeFirst();
  if (!session)
    throw new ApiError(401, 'not_signed_in', 'Sign in to continue.');
  await recordSessionUse(db, now, session.id, session.lastUsedAt);
  return { sessionId: session.id, userId: session.userId };
}

const fetchMemberSession = prepareQuery(
  (
    db,
    {
      tokenHash,
      orgId,
      now,
    }: Placeholders<{ tokenHash: Buffer; orgId: string; now: Instant }>,
  ) =>
    db
      .selectFrom('sessions')
      .innerJoin('members', 'members.userId', 'sessions.userId')
      .innerJoin('organisations', 'organisations.id', 'members.orgId')
      .selectAll('organisations')
      .select([
        'sessions.id as sessionId',
        'sessions.lastUsedAt',
        'members.id as memberId',
        'members.role',
        'members.displayName',
        selectLinkedIds('locationIds'),
      ])
      .where('sessions.tokenHash', '=', tokenHash)
      .where(matchUnexpiredSession(now))
      .where('members.orgId', '=', orgId)
      .where('members.status', '=', sql.lit('active'))
      .where('organisations.closedAt', 'is', null),
);

async function findMemberIdentity(
  db: Database,
  now: Instant,
  token: string,
  orgId: string,
): Promise<MemberIdentity | undefined> {
  const [row] = await fetchMemberSession(db, {
    tokenHash: computeHash(token),
    orgId,
    now,
  });
  if (!row) return undefined;

  const {
    sessionId,
    lastUsedAt,
    memberId,
    role,
    displayName,
    locationIds,
    ...organisation
  } = row;
  await recordSessionUse(db, now, sessionId, lastUsedAt);
  return {
    sessionId,
    organisation,
    actor: { id: memberId, role, displayName, locationIds },
  };
}

/** Membership and role are read on every request, so removal ends access at once. */
export async function authenticateMember(
  db: Database,
  now: Instant,
  token: string,
  organisationId: unknown,
): Promise<MemberIdentity> {
  const { data: orgId } = idSchema.safeParse(organisationId);
  const identity = orgId
    ? await findMemberIdentity(db, now, token, orgId)
    : undefined;
  if (identity) return identity;

  // A missing session takes precedence over any problem with the organisation.
  await authenticateUser(db, now, token);
  if (!organisationId)
    throw new InvalidInputError({
      'Organisation-Id': 'Send the Organisation-Id header.',
    });
  throw new ApiError(
    404,
    'organisation_not_found',
    'You are not a member of this organisation.',
  );
}
