import { canManageLocation } from '@rotaloom/core/rules/permissions';
import type { MemberContext } from '../../platform/actions/context';
import { prepareOrganisationQuery } from '../../platform/actions/organisationQuery';
import type { Placeholders } from '../../platform/database/preparedQuery';
import { NotFoundError } from '../../platform/errors';
import {
  isVisibleToAssignee,
  selectAssignments,
  type AssignmentRow,
} from '../booking/assignmentRows';
import { lockAssignments } from '../booking/locks';
import { getShiftSummary, type ShiftSummary } from '../booking/shiftSummaries';

const fetchAssignment = prepareOrganisationQuery(
  (scope, { assignmentId }: Placeholders<{ assignmentId: string }>) =>
    selectAssignments(scope).where('id', '=', assignmentId),
);

/** To a worker, and to its own member, a draft does not exist. */
export async function lockVisibleAssignment(
  context: MemberContext,
  assignmentId: string,
): Promise<{ assignment: AssignmentRow; shift: ShiftSummary }> {
  const { actor } = context;
  const [assignment] = await lockAssignments(context, {
    execute: () => fetchAssignment(context, { assignmentId }),
  });
  if (!assignment) throw new NotFoundError('shift');
  const shift = await getShiftSummary(context, assignment.shiftId);
  const actsAsWorker =
    actor.role === 'worker' ||
    (assignment.memberId === actor.id &&
      !canManageLocation(actor, shift.locationId));
  if (actsAsWorker && !isVisibleToAssignee(assignment))
    throw new NotFoundError('shift');
  return { assignment, shift };
}
