import { STATUS_CODES } from 'node:http';
import type { Problem } from '@rotaloom/core/contract/problem';

/** An expected failure. Its message is shown to the user, so it is written in their words. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extensions: Record<string, unknown> = {},
  ) {
    super(detail);
  }

  toProblem(): Problem {
    const { status, code, message, extensions } = this;
    return {
      ...extensions,
      status,
      title: STATUS_CODES[status] ?? 'Error',
      code,
      detail: message,
    };
  }
}

export class InvalidInputError extends ApiError {
  constructor(errors: Record<string, string>, code = 'invalid_input') {
    super(400, code, Object.values(errors)[0] ?? 'Check what you entered.', {
      errors,
    });
  }
}

export class ForbiddenError extends ApiError {
  constructor(detail = 'Your role does not allow this.', code = 'forbidden') {
    super(403, code, detail);
  }
}

export class NotFoundError extends ApiError {
  /** @param entityName What is missing, in the user's words, such as "shift". */
  constructor(entityName: string) {
    super(404, 'not_found', `We could not find that ${entityName}.`);
  }
}

/** The request is valid but breaks a business rule. */
export class ConflictError extends ApiError {
  constructor(
    code: string,
    detail: string,
    extensions: Record<string, unknown> = {},
  ) {
    super(409, code, detail, extensions);
  }
}
