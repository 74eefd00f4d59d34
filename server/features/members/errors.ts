import type { MemberStatus } from '@rotaloom/core/rules/permissions';
import { ConflictError } from '../../platform/errors';

export function createEmailTakenError(): ConflictError {
  const message =
    'Someone in this organisation already has this e-mail address';
  return new ConflictError('email_taken', message, {
    errors: { email: message },
  });
}

export function assertNotRemoved({
  status,
  displayName,
}: {
  status: MemberStatus;
  displayName: string;
}): void {
  if (status === 'removed')
    throw new ConflictError(
      'member_removed',
      `${displayName} has been removed. An Admin can invite them again.`,
    );
}
