import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import type {
  AssignmentStatus,
  DB,
} from '../../platform/database/schema.generated';
import {
  selectShiftSummaries,
  type ShiftSummary,
} from '../booking/shiftSummaries';

export interface StaffedShift extends ShiftSummary {
  assignees: { name: string; status: AssignmentStatus }[];
}

/** Uncancelled shifts in time order, with the people who count toward their headcount. */
export function selectStaffedShifts(
  context: OrganisationContext,
): SelectQueryBuilder<
  DB,
  'shifts' | 'rotas' | 'jobs' | 'locations',
  StaffedShift
> {
  return selectShiftSummaries(context)
    .select(
      sql<StaffedShift['assignees']>`(
        select coalesce(json_agg(json_build_object('name', display_name, 'status', assignments.status) order by display_name), '[]')
        from assignments
        join members on members.org_id = assignments.org_id and members.id = assignments.member_id
        where assignments.org_id = shifts.org_id and assignments.shift_id = shifts.id
          and assignments.status = any(${ACTIVE_ASSIGNMENT_STATUSES})
      )`.as('assignees'),
    )
    .where('shifts.cancelled', '=', false)
    .orderBy('shifts.start')
    .orderBy('shifts.id');
}
