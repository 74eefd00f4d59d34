import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import { matchUnexpiredSession } from '../authentication';
import type { Services } from '../services';

// A phone can hold a queued action for as long as its session can last.
const IDEMPOTENCY_KEY_RETENTION_MS = 90 * DAY_MS;

export async function deleteExpiredRecords({
  db,
  clock,
  live,
}: Services): Promise<void> {
  const now = clock.getNow();
  const expiredSessions = await db
    .deleteFrom('sessions')
    .where((eb) => eb.not(matchUnexpiredSession(now)))
    .returning('id')
    .execute();
  live.disconnectSessions(expiredSessions.map((session) => session.id));
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await db
    .deleteFrom('rateLimitEvents')
    .where('expiresAt', '<=', now)
    .execute();
  await db
    .deleteFrom('idempotencyKeys')
    .where(
      'createdAt',
      '<',
      addMilliseconds(now, -IDEMPOTENCY_KEY_RETENTION_MS),
    )
    .execute();
}
