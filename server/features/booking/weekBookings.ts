import { removeDuplicates } from '@rotaloom/core/collections';
import type { ShiftScope } from '@rotaloom/core/rules/payTerms';
import type { PlainDate } from '@rotaloom/core/rules/time';
import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { matchMemberWeeks } from '../eligibility/workload';
import { selectActiveAssignments, type AssignmentRow } from './assignmentRows';

export type WeekBooking = AssignmentRow & ShiftScope;

/** The members' active assignments in the weeks of `weekStarts`, at every location. */
export function loadWeekBookings(
  context: QueryContext,
  memberIds: readonly string[],
  weekStarts: readonly PlainDate[],
): Promise<WeekBooking[]> {
  const weekFilters = removeDuplicates(weekStarts).map((weekStart) =>
    matchMemberWeeks(weekStart, weekStart),
  );
  return selectActiveAssignments(context)
    .innerJoin('shifts', (join) =>
      join
        .on('shifts.orgId', '=', context.orgId)
        .onRef('shifts.id', '=', 'shiftId'),
    )
    .select(['jobId', 'locationId', 'date'])
    .where(matchAnyId('memberId', memberIds))
    .where((eb) => eb.or(weekFilters))
    .execute();
}
