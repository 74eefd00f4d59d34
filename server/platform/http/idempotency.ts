import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import type { Instant } from '@rotaloom/core/rules/time';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../actions/context';
import type { MemberIdentity } from '../authentication';
import { prepareQuery, type Placeholders } from '../database/preparedQuery';
import { ApiError, ConflictError, InvalidInputError } from '../errors';
import type { RequestInput } from './input';
import {
  createErrorResponse,
  createJsonResponse,
  type HttpResponse,
} from './response';

const MAX_KEY_LENGTH = 255;

interface IdempotentRequest {
  orgId: string;
  memberId: string;
  key: string;
  requestHash: Buffer;
}

interface StoredResponse extends Omit<IdempotentRequest, 'requestHash'> {
  responseStatus: number;
  responseBody: string | null;
}

export async function readIdempotentRequest(
  request: FastifyRequest,
  endpoint: Endpoint,
  { organisation, actor }: MemberIdentity,
  { file, ...fields }: RequestInput,
): Promise<IdempotentRequest | null> {
  const key = request.headers['idempotency-key']?.toString();
  if (!key || endpoint.method !== 'POST' || endpoint.download) return null;
  if (key.length > MAX_KEY_LENGTH) {
    throw new InvalidInputError({
      'Idempotency-Key': `Use at most ${MAX_KEY_LENGTH} characters`,
    });
  }
  const hash = createHash('sha256').update(
    JSON.stringify([endpoint.path, fields]),
  );
  if (file) hash.update(await readFile(file.path));
  return {
    orgId: organisation.id,
    memberId: actor.id,
    key,
    requestHash: hash.digest(),
  };
}

/** A rule violation is a response to store, so it undoes the action but not the transaction. */
async function captureConflict(
  context: Context,
  action: (context: Context) => Promise<HttpResponse>,
): Promise<HttpResponse> {
  const callbacks: Parameters<Context['runAfterCommit']>[0][] = [];
  await sql`savepoint action`.execute(context.db);
  try {
    const response = await action({
      ...context,
      runAfterCommit: (callback) => callbacks.push(callback),
    });
    callbacks.forEach(context.runAfterCommit);
    return response;
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 409)) throw error;
    await sql`rollback to savepoint action`.execute(context.db);
    return createErrorResponse(error);
  }
}

const insertKey = prepareQuery(
  (
    db,
    {
      orgId,
      memberId,
      key,
      requestHash,
      createdAt,
    }: Placeholders<IdempotentRequest & { createdAt: Instant }>,
  ) =>
    db
      .insertInto('idempotencyKeys')
      .values({ orgId, memberId, key, requestHash, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key'),
);

const storeResponse = prepareQuery(
  (
    db,
    {
      orgId,
      memberId,
      key,
      responseStatus,
      responseBody,
    }: Placeholders<StoredResponse>,
  ) =>
    db
      .updateTable('idempotencyKeys')
      .set({ responseStatus, responseBody })
      .where((eb) => eb.and({ orgId, memberId, key })),
);

/** Stores the response with the key in the action's own transaction, or replays the stored one. */
export async function runIdempotently(
  context: Context,
  { requestHash, ...primaryKey }: IdempotentRequest,
  action: (context: Context) => Promise<HttpResponse>,
): Promise<HttpResponse> {
  const { db, now } = context;
  // A concurrent repeat blocks on this insert until the first request's transaction ends.
  const [insertedKey] = await insertKey(db, {
    ...primaryKey,
    requestHash,
    createdAt: now,
  });

  if (!insertedKey) {
    const stored = await db
      .selectFrom('idempotencyKeys')
      .selectAll()
      .where((eb) => eb.and(primaryKey))
      .executeTakeFirstOrThrow();
    if (
      !stored.requestHash.equals(requestHash) ||
      stored.responseStatus === null
    ) {
      throw new ConflictError(
        'idempotency_key_reused',
        'This Idempotency-Key was used for a different request.',
      );
    }
    return createJsonResponse(stored.responseStatus, stored.responseBody);
  }

  const response = await captureConflict(context, action);
  await storeResponse(db, {
    ...primaryKey,
    responseStatus: response.status,
    responseBody: response.body?.toString() ?? null,
  });
  return response;
}
