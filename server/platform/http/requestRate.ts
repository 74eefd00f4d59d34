import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@rotaloom/core/rules/time';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../errors';
import { readBearerToken } from './dispatch';

const MAX_REQUESTS_PER_MINUTE = { read: 120_000, write: 30_000 };

function classifyRequest({ method }: FastifyRequest): 'read' | 'write' {
  return method === 'GET' ? 'read' : 'write';
}

/**
 * Stops a runaway script. It counts in each process's memory, so that it costs no query.
 * The limits that protect accounts and mail are in PostgreSQL: see actions/rateLimit.ts.
 */
export async function registerRequestRateLimit(
  app: FastifyInstance,
): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    keyGenerator: (request) =>
      `${classifyRequest(request)} ${readBearerToken(request) || request.ip}`,
    max: (request) => MAX_REQUESTS_PER_MINUTE[classifyRequest(request)],
    errorResponseBuilder: () =>
      new ApiError(
        429,
        'rate_limited',
        'Too many requests. Try again in a minute.',
      ),
  });
}
