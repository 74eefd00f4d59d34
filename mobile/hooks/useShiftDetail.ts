import type { AssignmentWithShift } from '@rotaloom/core/contract/assignments';
import type { LocatedShift } from '@rotaloom/core/contract/shiftRecords';
import {
  shiftEndpoints,
  type ShiftDetail,
} from '@rotaloom/core/contract/shifts';
import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import type { VisiblePay } from '@/utils/shiftText';
import { useApiQuery } from './useApiQuery';
import { useMyAssignments } from './useMyAssignments';

/** `addressText` and `colleagues` are absent while the data comes from the list of assignments. */
export interface ShiftDetailData extends Partial<
  Pick<ShiftDetail, 'addressText' | 'colleagues'>
> {
  shift: LocatedShift;
  terms: VisiblePay;
  assignment: AssignmentWithShift | null;
}

interface ShiftDetailQuery {
  data: ShiftDetailData | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function toDetailData(shift: ShiftDetail): ShiftDetailData {
  const { rate, unit, pay, assignment, addressText, colleagues } = shift;
  const terms = { rate, unit, pay };
  // The server sends a former assignee an empty list, which would read as an unstaffed shift.
  const isFormerAssignee =
    assignment !== null && !isActiveAssignment(assignment);
  return {
    shift,
    terms,
    addressText,
    colleagues: isFormerAssignee ? undefined : colleagues,
    assignment: assignment && { ...assignment, ...terms, shift },
  };
}

/**
 * Falls back on the user's lists of assignments, so the screen opens at once and offline.
 * After a failed request the lists also take precedence over a stored detail, which is older.
 */
export function useShiftDetail(shiftId: string): ShiftDetailQuery {
  const { data, error, refetch } = useApiQuery(shiftEndpoints.get, {
    params: { id: shiftId },
  });
  const upcoming = useMyAssignments('upcoming');
  const past = useMyAssignments('past');
  const matches = [...upcoming.items, ...past.items].filter(
    (item) => item.shiftId === shiftId,
  );
  const assignment = matches.find(isActiveAssignment) ?? matches[0];
  const detail = data && toDetailData(data);

  if (!assignment || (detail && !error))
    return { data: detail, error, refetch };
  return {
    data: { ...detail, shift: assignment.shift, terms: assignment, assignment },
    error,
    refetch,
  };
}
