import { addMilliseconds, getElapsedMinutes } from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { acquireNamedLock } from '../database/locks';
import { ApiError } from '../errors';
import { computeKeyedHash } from '../secrets';
import type { Context } from './context';

/** A sliding window, counted in PostgreSQL so that it holds across servers. */
export interface RateLimit {
  key: string;
  maxCount: number;
  windowMs: number;
  /** Shown to the user, before the time to wait. */
  message: string;
}

function describeWait(minutes: number): string {
  return minutes > 90
    ? describeCount(Math.ceil(minutes / 60), 'hour')
    : describeCount(Math.ceil(minutes), 'minute');
}

/** Throws a 429 unless `cost` more events fit. Holds the limit's lock until the transaction ends. */
export async function assertWithinRateLimit(
  { db, now, services }: Context,
  limit: RateLimit,
  cost = 1,
): Promise<void> {
  await acquireNamedLock(db, limit.key);
  const { usedCount, firstExpiry } = await db
    .selectFrom('rateLimitEvents')
    .select(({ fn }) => [
      fn.sum<number | null>('cost').as('usedCount'),
      fn.min<string | null>('expiresAt').as('firstExpiry'),
    ])
    .where('keyHash', '=', computeKeyedHash(services.settings, limit.key))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if ((usedCount ?? 0) + cost <= limit.maxCount) return;

  const waitMinutes = getElapsedMinutes({
    start: now,
    end: firstExpiry ?? addMilliseconds(now, limit.windowMs),
  });
  throw new ApiError(
    429,
    'rate_limited',
    `${limit.message} Try again in ${describeWait(waitMinutes)}.`,
    {
      retryAfterSeconds: Math.ceil(waitMinutes * 60),
    },
  );
}

export async function recordRateLimitEvent(
  { db, now, services }: Context,
  limit: RateLimit,
  cost = 1,
): Promise<void> {
  await db
    .insertInto('rateLimitEvents')
    .values({
      keyHash: computeKeyedHash(services.settings, limit.key),
      cost,
      expiresAt: addMilliseconds(now, limit.windowMs),
    })
    .execute();
}

export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  cost = 1,
): Promise<void> {
  await assertWithinRateLimit(context, limit, cost);
  await recordRateLimitEvent(context, limit, cost);
}
