import type { Booking } from '@rotaloom/core/rules/eligibilityFacts';
import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import { listPeriodsOverCap } from '@rotaloom/core/rules/workingTime';
import { sql, type NotNull } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { selectTimeZone } from '../../platform/actions/organisationQuery';
import { matchAnyId } from '../../platform/database/bulk';
import { selectBookings, toBooking } from '../eligibility/bookings';
import { matchUpcomingAssignment } from './qualifications';
import { notifyManagersOfRisks, type Risk } from './riskAlerts';

// Eligibility refuses an assignment that would pass the cap, so only a lowered cap sets a flag.
// Callers hold the members' locks.

/** Reaches the shift that ran over into the week of any assignment that has yet to end. */
const LOOKBACK_MS = 10 * DAY_MS;

/** Of two bookings with one start, the accepted one counts first. */
function compareBookings(first: Booking, second: Booking): number {
  return (
    first.startMs - second.startMs ||
    Number(second.isAccepted) - Number(first.isAccepted) ||
    first.assignmentId.localeCompare(second.assignmentId)
  );
}

async function listAssignmentIdsOverCap(
  context: OrganisationContext,
  memberIds: readonly string[],
): Promise<string[]> {
  const { db, orgId, now } = context;
  const window = { start: addMilliseconds(now, -LOOKBACK_MS), end: 'infinity' };
  const members = await db
    .selectFrom('members')
    .select(['maxWeeklyHours', selectBookings(context, window).as('bookings')])
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', memberIds))
    .where('maxWeeklyHours', 'is not', null)
    .$narrowType<{ maxWeeklyHours: NotNull }>()
    .execute();
  return members
    .flatMap(({ bookings, maxWeeklyHours }) =>
      listPeriodsOverCap(
        bookings.map(toBooking).sort(compareBookings),
        Math.round(maxWeeklyHours * 60),
      ),
    )
    .map((booking) => booking.assignmentId);
}

/** Recomputes `overWeeklyCap` for the upcoming assignments of `memberIds`, and notifies managers of new flags. */
export async function refreshCapFlags(
  context: OrganisationContext,
  memberIds: readonly string[],
): Promise<void> {
  if (memberIds.length === 0) return;
  const { db, orgId, now, organisation } = context;
  const isOverCap = matchAnyId(
    'id',
    await listAssignmentIdsOverCap(context, memberIds),
  );
  const { rows } = await sql<Risk>`
    with changed as (
      update assignments set over_weekly_cap = (${isOverCap})
      where org_id = ${orgId} and ${matchAnyId('memberId', memberIds)} and ${matchUpcomingAssignment(now)}
        and start > ${addMilliseconds(now, -DAY_MS)} and over_weekly_cap <> (${isOverCap})
      returning id as assignment_id, member_id, shift_id, over_weekly_cap
    )
    select assignment_id, member_id, location_id, start, "end", display_name as member_name,
      locations.name as location_name, ${selectTimeZone(organisation)} as time_zone
    from changed
    join shifts on shifts.org_id = ${orgId} and shifts.id = shift_id
    join members on members.org_id = ${orgId} and members.id = member_id
    join locations on locations.org_id = ${orgId} and locations.id = location_id
    where over_weekly_cap
    order by start
  `.execute(db);
  await notifyManagersOfRisks(
    context,
    'hours_exceeded',
    rows,
    () => 'but is now over their weekly hours limit',
  );
}

/** After assignments of `memberIds` are released or rescheduled, which can bring their others within the cap. */
export async function refreshExistingCapFlags(
  context: OrganisationContext,
  memberIds: readonly string[],
): Promise<void> {
  if (memberIds.length === 0) return;
  const flaggedRows = await context.db
    .selectFrom('assignments')
    .select('memberId')
    .where('orgId', '=', context.orgId)
    .where(matchAnyId('memberId', memberIds))
    .where('overWeeklyCap', '=', true)
    .where(matchUpcomingAssignment(context.now))
    .execute();
  await refreshCapFlags(
    context,
    flaggedRows.map((row) => row.memberId),
  );
}
