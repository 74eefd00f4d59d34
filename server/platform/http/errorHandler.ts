import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../database/outage';
import { ApiError, InvalidInputError } from '../errors';
import { isFileStoreOutage } from '../files';
import { createErrorResponse, sendResponse } from './response';

export const MAX_BODY_BYTES = 1024 * 1024;
const OUTAGE_RETRY_SECONDS = 5;

function toServerError(error: FastifyError): ApiError {
  if (isFileStoreOutage(error))
    return new ApiError(
      503,
      'files_unavailable',
      'Files cannot be saved or opened just now. Try again in a minute.',
      { retryAfterSeconds: OUTAGE_RETRY_SECONDS },
    );
  if (isDatabaseOutage(error))
    return new ApiError(
      503,
      'database_unavailable',
      'Rotaloom is not available just now. Try again in a minute.',
      { retryAfterSeconds: OUTAGE_RETRY_SECONDS },
    );
  return new ApiError(
    500,
    'server_error',
    'Something went wrong on our side. Please try again.',
  );
}

function toApiError(error: FastifyError): ApiError {
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new ApiError(
      413,
      'body_too_large',
      `This request is too large. The limit is ${MAX_BODY_BYTES / 1024 / 1024} MB.`,
    );
  }
  if (statusCode === 415)
    return new ApiError(
      415,
      'unsupported_media_type',
      'Send the request as application/json.',
    );
  if (statusCode < 500)
    return new InvalidInputError({ body: 'This request could not be read.' });
  return toServerError(error);
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = error instanceof ApiError ? error : toApiError(error);
  if (apiError.status >= 500)
    request.log.error({ err: error }, 'Request failed');
  const { retryAfterSeconds } = apiError.extensions;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.removeHeader('content-disposition');
  return sendResponse(reply, createErrorResponse(apiError));
}
