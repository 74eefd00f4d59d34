import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import {
  OVERTIME_THRESHOLD_MINUTES,
  type MemberWork,
} from '@rotaloom/core/rules/overtime';
import type { ShiftScope } from '@rotaloom/core/rules/payTerms';
import { type PricedAssignment } from '@rotaloom/core/rules/shiftCost';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { QueryScope } from '../../platform/actions/organisationQuery';
import { formatInstant } from '../../platform/database/json';
import type { SqlValue } from '../../platform/database/preparedQuery';
import { matchMemberWeeks } from '../eligibility/workload';
import { PLANNED_PAID_MINUTES } from '../pricing/paidMinutes';

type WeekBooking = ShiftScope & MemberWork & PricedAssignment;

/** The whole week, at every location, of those of `memberIds` who pass the overtime threshold. */
export function selectOvertimeBookings(
  { orgId }: QueryScope,
  memberIds: SqlValue<string[]>,
  weekStart: SqlValue<PlainDate>,
): RawBuilder<WeekBooking[]> {
  return sql`to_json(array(
    select json_build_object(
      'memberId', member_id, 'status', status, 'weekStart', shifts.week_start,
      'jobId', job_id, 'locationId', location_id, 'date', date,
      'start', ${formatInstant('start')}, 'end', ${formatInstant('end')}, 'breakMinutes', break_minutes,
      'rateSnapshot', rate_snapshot::text, 'unitSnapshot', unit_snapshot, 'pricingSnapshot', pricing_snapshot
    )
    from unnest(${memberIds}::uuid[]) as assignee_id
    cross join lateral (
      select shift_id, member_id, status, rate_snapshot, unit_snapshot, pricing_snapshot,
        sum(${PLANNED_PAID_MINUTES}) over () as week_minutes
      from assignments
      where org_id = ${orgId} and member_id = assignee_id
        and ${matchMemberWeeks(weekStart, weekStart)} and status = any(${ACTIVE_ASSIGNMENT_STATUSES})
    ) as bookings
    join shifts on shifts.org_id = ${orgId} and shifts.id = bookings.shift_id
    where week_minutes > ${OVERTIME_THRESHOLD_MINUTES}
  ))`;
}
