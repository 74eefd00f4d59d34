import type { AssignmentQuery } from '@rotaloom/core/contract/assignments';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { LocatedShift } from '@rotaloom/core/contract/shiftRecords';
import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import {
  addMilliseconds,
  DAY_MS,
  type Instant,
} from '@rotaloom/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { matchManagedLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import { PREPARED } from '../../platform/database/preparedStatements';
import {
  ASSIGNMENT_RECORD_COLUMNS,
  matchVisibleToAssignee,
  type AssignmentRecord,
} from '../booking/assignmentRows';

/** An assignment with its shift's columns beside its own. */
export type ListRow = AssignmentRecord & Omit<LocatedShift, 'id'>;

/** A shift is upcoming until it ends. The bounds on start let the index narrow the scan. */
function matchPeriod(
  when: AssignmentQuery['when'],
  now: Instant,
): RawBuilder<boolean> {
  return when === 'upcoming'
    ? sql`assignments."end" > ${now} and assignments.start > ${addMilliseconds(now, -DAY_MS)}`
    : sql`assignments."end" <= ${now} and assignments.start < ${now}`;
}

export function fetchListRows(
  context: MemberContext,
  memberId: string,
  { when, activeOnly = false, cursor }: AssignmentQuery,
): Promise<Page<ListRow>> {
  const { db, orgId, organisation, now, actor } = context;
  // Every join matches. They are left joins so that PostgreSQL drops them when it counts the total.
  const query = db
    .selectFrom('assignments')
    .leftJoin('shifts', (join) =>
      join.on('shifts.orgId', '=', orgId).onRef('shifts.id', '=', 'shiftId'),
    )
    .leftJoin('jobs', (join) =>
      join.on('jobs.orgId', '=', orgId).onRef('jobs.id', '=', 'jobId'),
    )
    .leftJoin('locations', (join) =>
      join
        .on('locations.orgId', '=', orgId)
        .onRef('locations.id', '=', 'locationId'),
    )
    .select(ASSIGNMENT_RECORD_COLUMNS)
    .select([
      'rotaId',
      'jobId',
      'locationId',
      'date',
      'headcount',
      'notes',
      'open',
      'cancelled',
      'shifts.start',
      'shifts.end',
      'shifts.breakMinutes',
      'jobs.name as jobName',
      'locations.name as locationName',
      sql<string>`coalesce(locations.time_zone, ${organisation.timeZone})`.as(
        'timeZone',
      ),
    ])
    .$narrowType<ListRow>()
    .where('assignments.orgId', '=', orgId)
    .where('memberId', '=', memberId)
    .where(matchVisibleToAssignee())
    .where(matchPeriod(when, now))
    .modifyEnd(PREPARED)
    .$if(activeOnly, (builder) =>
      builder.where('status', 'in', ACTIVE_ASSIGNMENT_STATUSES),
    )
    .$if(memberId !== actor.id, (builder) =>
      builder.where(matchManagedLocation(context, 'locationId')),
    );
  return fetchPage(db, query, {
    cursor,
    sortKeys: [
      ['assignments.start', 'timestamptz'],
      ['assignments.id', 'uuid'],
    ],
    direction: when === 'past' ? 'desc' : 'asc',
  });
}
