import type { Instant } from './time';

export const ASSIGNMENT_STATUSES = [
  'draft',
  'offered',
  'accepted',
  'declined',
  'swapped_out',
  'cancelled',
] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

/** The statuses that count toward a shift's headcount and a member's hours. */
export const ACTIVE_ASSIGNMENT_STATUSES: readonly AssignmentStatus[] = [
  'draft',
  'offered',
  'accepted',
];

export function isActiveAssignment({
  status,
}: {
  status: AssignmentStatus;
}): boolean {
  return ACTIVE_ASSIGNMENT_STATUSES.includes(status);
}

/** Work starts with the shift or an earlier clock-in. From then only a no-show changes the assignment. */
export function hasWorkStarted(
  {
    status,
    start,
    clockedInAt,
  }: { status: AssignmentStatus; start: Instant; clockedInAt?: Instant | null },
  now: Instant,
): boolean {
  return status === 'accepted' && (start <= now || Boolean(clockedInAt));
}
