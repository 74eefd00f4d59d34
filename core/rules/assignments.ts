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
