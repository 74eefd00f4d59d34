import { problemSchema, type Problem } from '@rotaloom/core/contract/problem';

export const UNEXPECTED_RESPONSE_CODE = 'unexpected_response';

/** The server responded with an error status. */
export class ApiError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail);
    this.name = 'ApiError';
    this.problem = problem;
  }
}

/** No response arrived, so the request may or may not have been applied. */
export class ConnectionError extends Error {
  readonly reason: 'network' | 'timeout';

  constructor(reason: 'network' | 'timeout') {
    super(`Request failed without a response: ${reason}`);
    this.name = 'ConnectionError';
    this.reason = reason;
  }
}

/** `body` is JSON text or its parsed value. From a proxy it may not be a problem document. */
export function parseApiError(status: number, body: unknown): ApiError {
  try {
    return new ApiError(
      problemSchema.parse(typeof body === 'string' ? JSON.parse(body) : body),
    );
  } catch {
    return new ApiError({
      status,
      title: 'Unexpected response',
      code: UNEXPECTED_RESPONSE_CODE,
      detail: 'The server could not do that just now. Try again.',
    });
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.problem.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.problem.status === status;
}

export function isServerError(error: unknown): boolean {
  return error instanceof ApiError && error.problem.status >= 500;
}

/** The record does not exist or the user may not see it, so cached data must not be shown. */
export function isUnavailable(error: unknown): boolean {
  return hasErrorStatus(error, 403) || hasErrorStatus(error, 404);
}

/** Returns text for the user. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.problem.detail;
  if (error instanceof ConnectionError) {
    return error.reason === 'timeout'
      ? 'The server took too long to answer. Try again.'
      : 'Connection needed. Check your signal and try again.';
  }
  return 'Something went wrong. Try again.';
}
