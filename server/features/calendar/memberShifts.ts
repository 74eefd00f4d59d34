import type { SelectQueryBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import type {
  AssignmentStatus,
  DB,
} from '../../platform/database/schema.generated';
import { matchVisibleToAssignee } from '../booking/assignmentRows';
import {
  selectShiftSummaries,
  type ShiftSummary,
} from '../booking/shiftSummaries';

export interface MemberShift extends ShiftSummary {
  assignmentId: string;
  assignmentStatus: AssignmentStatus;
}

/** One row for each assignment that the member may see, earliest first. */
export function selectMemberShifts(
  context: OrganisationContext,
  memberId: string,
): SelectQueryBuilder<
  DB,
  'shifts' | 'rotas' | 'jobs' | 'locations' | 'assignments',
  MemberShift
> {
  return selectShiftSummaries(context)
    .innerJoin('assignments', (join) =>
      join
        .on('assignments.orgId', '=', context.orgId)
        .onRef('assignments.shiftId', '=', 'shifts.id'),
    )
    .select([
      'assignments.id as assignmentId',
      'assignments.status as assignmentStatus',
    ])
    .where('assignments.memberId', '=', memberId)
    .where(matchVisibleToAssignee())
    .orderBy('assignments.start')
    .orderBy('assignments.id');
}
