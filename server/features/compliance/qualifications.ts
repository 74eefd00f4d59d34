import { removeDuplicates } from '@rotaloom/core/collections';
import type { UnqualifiedReason } from '@rotaloom/core/contract/shiftRecords';
import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import {
  addMilliseconds,
  DAY_MS,
  type Instant,
} from '@rotaloom/core/rules/time';
import { describeList } from '@rotaloom/core/text/messageFormat';
import { sql, type RawBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { selectTimeZone } from '../../platform/actions/organisationQuery';
import { matchAnyId } from '../../platform/database/bulk';
import type { SqlValue } from '../../platform/database/preparedQuery';
import { selectJobLineages } from './requirements';
import { notifyManagersOfRisks, type Risk } from './riskAlerts';

interface UnqualifiedRisk extends Risk {
  unqualifiedReason: UnqualifiedReason;
}

/** Needs `assignments` in the query. A lost job or location outranks the weekly cap. */
export const STORED_UNQUALIFIED_REASON = sql<UnqualifiedReason | null>`
  coalesce(assignments.unqualified_reason::text, case when assignments.over_weekly_cap then 'hours' end)`;

export function matchUpcomingAssignment(
  now: SqlValue<Instant>,
): RawBuilder<boolean> {
  return sql`(assignments."end" > ${now} and assignments.status in (${sql.join(ACTIVE_ASSIGNMENT_STATUSES)}))`;
}

/** Upcoming assignments whose member no longer has the shift's job or location, or is over their weekly cap. */
export function matchUnqualified(now: SqlValue<Instant>): RawBuilder<boolean> {
  return sql`((assignments.unqualified_reason is not null or assignments.over_weekly_cap) and ${matchUpcomingAssignment(now)})`;
}

/** The stored reason, or null once the assignment is past or inactive. */
export function selectUnqualifiedReason(
  now: Instant,
): RawBuilder<UnqualifiedReason | null> {
  return sql`case when ${matchUpcomingAssignment(now)} then ${STORED_UNQUALIFIED_REASON} end`;
}

function describeReasons(risks: readonly UnqualifiedRisk[]): string {
  const reasons = removeDuplicates(risks.map((risk) => risk.unqualifiedReason));
  return `but no longer has the ${describeList(reasons)}`;
}

/**
 * Recomputes `unqualifiedReason` for the upcoming assignments of `memberIds`, or of every member,
 * and notifies managers of new ones. It is the SQL form of the eligibility reasons `job` and `location`.
 */
export async function refreshQualifications(
  context: OrganisationContext,
  memberIds?: readonly string[],
): Promise<void> {
  if (memberIds?.length === 0) return;
  const { db, orgId, now, organisation } = context;
  const { rows } = await sql<UnqualifiedRisk>`
    with evaluated as (
      select assignments.id, location_id, unqualified_reason as previous_reason, case
        when not exists (
          select from member_locations links
          where org_id = ${orgId} and member_id = assignments.member_id and links.location_id = shifts.location_id
        ) then 'location'
        when not exists (
          select from member_jobs links
          where org_id = ${orgId} and member_id = assignments.member_id and links.job_id = any (lineage_ids)
        ) then 'job'
      end::unqualified_reason as current_reason
      from assignments
      join shifts on shifts.org_id = ${orgId} and shifts.id = shift_id
      join ${selectJobLineages(orgId)} lineages using (job_id)
      where assignments.org_id = ${orgId} and ${matchUpcomingAssignment(now)}
        and assignments.start > ${addMilliseconds(now, -DAY_MS)}
        and ${memberIds ? matchAnyId('assignments.memberId', memberIds) : sql.lit(true)}
    ), changed as (
      update assignments set unqualified_reason = current_reason
      from evaluated
      where org_id = ${orgId} and assignments.id = evaluated.id and current_reason is distinct from previous_reason
      returning assignments.id as assignment_id, member_id, location_id, status, start, "end", unqualified_reason, previous_reason
    )
    select assignment_id, member_id, location_id, start, "end", unqualified_reason, display_name as member_name,
      locations.name as location_name, ${selectTimeZone(organisation)} as time_zone
    from changed
    join members on members.org_id = ${orgId} and members.id = member_id
    join locations on locations.org_id = ${orgId} and locations.id = location_id
    where previous_reason is null and changed.status <> 'draft'
    order by start
  `.execute(db);
  await notifyManagersOfRisks(
    context,
    'booking_at_risk',
    rows,
    describeReasons,
  );
}
