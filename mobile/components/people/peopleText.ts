import { ROLES } from '@rotaloom/core/rules/permissions';
import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import { formatNumber } from '@/utils/format';

/** The commonest role comes first. */
export const ROLE_OPTIONS = ROLES.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
})).reverse();

export function describePeople(count: number): string {
  return `${formatNumber(count)} ${count === 1 ? 'person' : 'people'}`;
}
