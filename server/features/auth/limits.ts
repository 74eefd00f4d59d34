import { normalizeIP } from '@fastify/rate-limit';
import { HOUR_MS, MINUTE_MS } from '@rotaloom/core/rules/time';
import type { RateLimit } from '../../platform/actions/rateLimit';

// normalizeIP reduces an IPv6 address to its /64 prefix, since one client controls all of that.

const EMAIL_ONLY_FACTOR = 10;

/** The strict limit includes the client's address, so that a third party cannot lock a user out. */
function createLimitPair(
  limit: RateLimit,
  email: string,
  clientAddress: string,
): RateLimit[] {
  return [
    {
      ...limit,
      key: `${limit.key} ${email}`,
      maxCount: limit.maxCount * EMAIL_ONLY_FACTOR,
    },
    { ...limit, key: `${limit.key} ${email} ${normalizeIP(clientAddress)}` },
  ];
}

export function getCodeRequestLimits(
  email: string,
  clientAddress: string,
): RateLimit[] {
  const limit = {
    key: 'code-requests',
    maxCount: 5,
    windowMs: 15 * MINUTE_MS,
    message: 'Too many codes were asked for.',
  };
  return createLimitPair(limit, email, clientAddress);
}

export function getFailedAttemptLimits(
  email: string,
  clientAddress: string,
): RateLimit[] {
  const limit = {
    key: 'failed-attempts',
    maxCount: 10,
    windowMs: HOUR_MS,
    message: 'Too many wrong codes were tried.',
  };
  return createLimitPair(limit, email, clientAddress);
}

/** High enough for an induction day on one Wi-Fi network. */
export function getClientAddressLimit(clientAddress: string): RateLimit {
  return {
    key: `sign-in-requests ${normalizeIP(clientAddress)}`,
    maxCount: 600,
    windowMs: 15 * MINUTE_MS,
    message: 'There have been too many sign-ins from this network.',
  };
}
