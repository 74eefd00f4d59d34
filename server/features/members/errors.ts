import { ConflictError } from '../../platform/errors';

export function createEmailTakenError(): ConflictError {
  const message =
    'Someone in this organisation already has this e-mail address';
  return new ConflictError('email_taken', message, {
    errors: { email: message },
  });
}
