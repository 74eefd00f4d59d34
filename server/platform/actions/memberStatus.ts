import type { MemberStatus } from '@rotaloom/core/rules/permissions';
import { ConflictError } from '../errors';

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
