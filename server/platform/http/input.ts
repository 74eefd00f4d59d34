import { stat } from 'node:fs/promises';
import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, InvalidInputError, NotFoundError } from '../errors';
import type { UploadedFile } from './route';

const MAX_REPORTED_ISSUES = 20;
const MULTIPART_LIMITS = { files: 1, fields: 10, fieldSize: 1024 * 1024 };
const textPartSchema = z.object({
  type: z.literal('field'),
  value: z.unknown(),
});

export interface RequestInput {
  params: unknown;
  query: unknown;
  body: unknown;
  file?: UploadedFile;
}

function parseFields(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (!result?.error) return result?.data;
  const errors: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    errors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw new InvalidInputError(errors);
}

function omitBlankValues(
  entries: [string, unknown][],
): Record<string, unknown> {
  return Object.fromEntries(
    entries.filter(
      ([, value]) => typeof value !== 'string' || value.trim() !== '',
    ),
  );
}

function createFileSizeError(maxBytes: number): ApiError {
  return new ApiError(
    413,
    'file_too_large',
    `This file is too large. The limit is ${maxBytes / 1024 / 1024} MB.`,
  );
}

function toUploadError(error: NodeJS.ErrnoException, maxBytes: number): Error {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE')
    return createFileSizeError(maxBytes);
  const isDiskFailure = error.syscall === 'open' || error.syscall === 'write';
  return isDiskFailure
    ? error
    : new InvalidInputError({
        file: 'The upload did not arrive as one whole file. Try again.',
      });
}

async function receiveUpload(
  request: FastifyRequest,
  maxBytes: number,
): Promise<{ file: UploadedFile; fields: unknown }> {
  if (!request.isMultipart())
    throw new ApiError(
      415,
      'unsupported_media_type',
      'Send the file as multipart/form-data.',
    );
  // The multipart parser reads the whole body before it reports an oversized file.
  const maxBodyBytes =
    maxBytes + MULTIPART_LIMITS.fields * MULTIPART_LIMITS.fieldSize;
  if (Number(request.headers['content-length']) > maxBodyBytes)
    throw createFileSizeError(maxBytes);

  // The parser logs a client's bad upload as an error. It also throws it, so `handleError` can decide.
  const { log } = request;
  request.log = log.child({}, { level: 'silent' });
  const { files, values } = await request
    .saveRequestFiles({ limits: { ...MULTIPART_LIMITS, fileSize: maxBytes } })
    .catch((error: NodeJS.ErrnoException) => {
      // The parser has deleted these, and would log an error for each when it tries again.
      request.tmpUploads = null;
      throw toUploadError(error, maxBytes);
    })
    .finally(() => (request.log = log));
  const [part] = files;
  if (part?.fieldname !== 'file')
    throw new InvalidInputError({ file: 'Choose a file' });

  const { size } = await stat(part.filepath);
  return {
    file: { path: part.filepath, name: part.filename, sizeBytes: size },
    fields: omitBlankValues(
      Object.entries(values).map(([name, value]) => [
        name,
        textPartSchema.safeParse(value).data?.value,
      ]),
    ),
  };
}

export async function parseRequestInput(
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<RequestInput> {
  const params = endpoint.params?.safeParse(request.params);
  if (params?.error) throw new NotFoundError('record');
  const query = parseFields(
    endpoint.query,
    omitBlankValues(Object.entries(request.query ?? {})),
  );
  const upload =
    endpoint.upload && (await receiveUpload(request, endpoint.upload.maxBytes));
  const body = parseFields(
    endpoint.body,
    upload ? upload.fields : (request.body ?? {}),
  );
  return { params: params?.data, query, body, file: upload?.file };
}
