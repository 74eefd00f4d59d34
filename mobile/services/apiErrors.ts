import type { Problem } from '@rotaloom/core/contract/problem';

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

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.problem.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.problem.status === status;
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
