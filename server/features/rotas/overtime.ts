import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import {
  OVERTIME_THRESHOLD_MINUTES,
  type MemberWork,
} from '@rotaloom/core/rules/overtime';
import type { ShiftScope } from '@rotaloom/core/rules/payTerms';
import { type PricedAssignment } from '@rotaloom/core/rules/shiftCost';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { sql } from 'kysely';
import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { matchMemberWeeks } from '../eligibility/workload';

type WeekBooking = ShiftScope & MemberWork & PricedAssignment;

/** The whole week, at every location, of those of `memberIds` who pass the overtime threshold. */
export async function loadOvertimeBookings(
  { db, orgId }: QueryContext,
  memberIds: readonly string[],
  weekStart: PlainDate,
): Promise<WeekBooking[]> {
  const { rows } = await sql<WeekBooking>`
    select bookings.*, shifts.job_id, shifts.location_id, shifts.date
    from (
      select shift_id, member_id, status, week_start, start, "end", break_minutes,
        rate_snapshot, unit_snapshot, pricing_snapshot,
        sum(date_part('epoch', "end" - start) / 60 - break_minutes) over (partition by member_id) as week_minutes
      from assignments
      where org_id = ${orgId} and ${matchAnyId('memberId', memberIds)}
        and ${matchMemberWeeks(weekStart, weekStart)} and status = any(${ACTIVE_ASSIGNMENT_STATUSES})
    ) as bookings
    join shifts on shifts.org_id = ${orgId} and shifts.id = bookings.shift_id
    where week_minutes > ${OVERTIME_THRESHOLD_MINUTES}
  `.execute(db);
  return rows;
}
