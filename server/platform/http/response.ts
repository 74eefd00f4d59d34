import type { Readable } from 'node:stream';
import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import type { Role } from '@rotaloom/core/rules/permissions';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ApiError } from '../errors';
import type { Download } from './route';

export interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer | Readable;
}

export function createJsonResponse(
  status: number,
  body: string | null,
): HttpResponse {
  if (body === null) return { status };
  const mediaType =
    status >= 400 ? 'application/problem+json' : 'application/json';
  return {
    status,
    headers: { 'content-type': `${mediaType}; charset=utf-8` },
    body: Buffer.from(body),
  };
}

export function createErrorResponse(error: ApiError): HttpResponse {
  return createJsonResponse(error.status, JSON.stringify(error.toProblem()));
}

function createDownloadResponse({
  fileName,
  contentType,
  body,
}: Download): HttpResponse {
  const headers = {
    'content-type': contentType,
    'content-disposition': createContentDisposition(fileName),
    // Even if a browser renders the file, it cannot run script in our origin.
    'content-security-policy': "default-src 'none'; sandbox",
  };
  return { status: 200, headers, body };
}

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

function getCompiledSchema(schema: z.ZodType): z.ZodType {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiledSchema);
  return compiledSchema;
}

/** The endpoint's schema drops every field that it does not name, so raw rows never leave the server. */
export function createResponse(
  endpoint: Endpoint,
  result: unknown,
  role?: Role,
): HttpResponse {
  if (endpoint.download) return createDownloadResponse(result as Download);
  const schema =
    (role === 'worker' && endpoint.workerResponse) || endpoint.response;
  if (!schema) return { status: 204 };
  return createJsonResponse(
    endpoint.status ?? 200,
    JSON.stringify(getCompiledSchema(schema).parse(result)),
  );
}

export function sendResponse(
  reply: FastifyReply,
  { status, headers, body }: HttpResponse,
): FastifyReply {
  return reply
    .code(status)
    .headers({ 'cache-control': 'no-store', ...headers })
    .send(body);
}
