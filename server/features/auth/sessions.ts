import { getRequired } from '@rotaloom/core/collections';
import type { Session } from '@rotaloom/core/contract/auth';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { Context, UserContext } from '../../platform/actions/context';
import { matchUnexpiredSession } from '../../platform/authentication';
import { fetchPage } from '../../platform/database/pagination';
import { NotFoundError } from '../../platform/errors';
import { computeHash, generateToken } from '../../platform/secrets';
import { upsertUsers } from './users';

export async function createSession(
  context: Context,
  email: string,
  deviceName?: string | null,
): Promise<{ token: string; userId: string }> {
  const userId = getRequired(await upsertUsers(context, [email]), email);
  const token = generateToken();
  await context.db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: computeHash(token),
      deviceName,
      createdAt: context.now,
      lastUsedAt: context.now,
    })
    .execute();
  return { token, userId };
}

export function listSessions(
  { db, now, userId, sessionId }: UserContext,
  cursor?: string,
): Promise<Page<Session>> {
  const query = db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
    .select((eb) => eb('id', '=', sessionId).$castTo<boolean>().as('current'))
    .where('userId', '=', userId)
    .where(matchUnexpiredSession(now));
  return fetchPage(db, query, {
    cursor,
    sortKeys: [
      ['createdAt', 'timestamptz'],
      ['id', 'uuid'],
    ],
    direction: 'desc',
  });
}

export async function revokeSession(
  context: UserContext,
  sessionId: string,
): Promise<void> {
  await context.db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('userId', '=', context.userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('device'));
  context.runAfterCommit(() =>
    context.services.live.disconnectSessions([sessionId]),
  );
}
