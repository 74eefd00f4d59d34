import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, InvalidInputError } from '../errors';
import { createErrorResponse, sendResponse } from './response';

export const MAX_BODY_BYTES = 1024 * 1024;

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
  return new ApiError(
    500,
    'server_error',
    'Something went wrong on our side. Please try again.',
  );
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = error instanceof ApiError ? error : toApiError(error);
  if (apiError.status === 500)
    request.log.error({ err: error }, 'Request failed');
  const { retryAfterSeconds } = apiError.extensions;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.removeHeader('content-disposition');
  return sendResponse(reply, createErrorResponse(apiError));
}
