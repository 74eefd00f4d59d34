import { sql } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { ConflictError } from '../../platform/errors';
import { joinTimesheets, WORKED_END, WORKED_START } from './rows';

export const OVERLAP_MESSAGE =
  'These hours overlap another of their shifts. Correct one of them first.';

/** The timesheets among `ids` whose minutes overlap another of the same worker that is approved or among `ids`. */
export async function findOverlappingIds(
  context: OrganisationContext,
  ids: readonly string[],
): Promise<Set<string>> {
  // Worked times stay within a day of the plan, which bounds the index scan.
  const hasOverlap = sql<boolean>`exists (
    select from assignments other
    left join timesheets other_times on other_times.org_id = other.org_id and other_times.id = other.id
    where other.org_id = ${context.orgId} and other.member_id = assignments.member_id
      and other.start between assignments.start - interval '3 days' and assignments.start + interval '3 days'
      and other.id <> assignments.id and other.status = 'accepted'
      and date_trunc('minute', least(coalesce(other_times."end", other."end"), ${WORKED_END}))
        > greatest(coalesce(other_times.start, other.start), ${WORKED_START})
      and (other_times.approved_at is not null or ${matchAnyId('other.id', ids)})
  )`;
  const rows = await joinTimesheets(context)
    .select('assignments.id')
    .where(matchAnyId('assignments.id', ids))
    .where(hasOverlap)
    .execute();
  return new Set(rows.map((row) => row.id));
}

export async function assertNoOverlap(
  context: OrganisationContext,
  id: string,
): Promise<void> {
  if ((await findOverlappingIds(context, [id])).size > 0)
    throw new ConflictError('hours_overlap', OVERLAP_MESSAGE);
}
