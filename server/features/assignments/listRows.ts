import type { AssignmentQuery } from '@rotaloom/core/contract/assignments';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { LocatedShift } from '@rotaloom/core/contract/shiftRecords';
import {
  ACTIVE_ASSIGNMENT_STATUSES,
  ASSIGNMENT_STATUSES,
} from '@rotaloom/core/rules/assignments';
import type { AssignmentSnapshot } from '@rotaloom/core/rules/payTerms';
import type { Instant } from '@rotaloom/core/rules/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { matchManagedLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { selectTimeZone } from '../../platform/actions/organisationQuery';
import type { Database } from '../../platform/database/connection';
import { formatInstant } from '../../platform/database/json';
import {
  fetchPage,
  preparePageQuery,
  type PageOrder,
  type PreparedPageQuery,
} from '../../platform/database/pagination';
import type {
  SqlValue,
  SqlValues,
} from '../../platform/database/preparedQuery';
import type { DB } from '../../platform/database/schema.generated';
import {
  ASSIGNMENT_RECORD_COLUMNS,
  matchVisibleToAssignee,
  type AssignmentRecord,
} from '../booking/assignmentRows';

export type ListRow = AssignmentRecord &
  AssignmentSnapshot & { shift: LocatedShift };

type Period = AssignmentQuery['when'];

interface ListValues {
  orgId: string;
  defaultTimeZone: string;
  memberId: string;
  statuses: readonly string[];
  now: Instant;
}

/** A shift is upcoming until it ends. The bounds on start let the index narrow the scan. */
function matchPeriod(
  period: Period,
  now: SqlValue<Instant>,
): RawBuilder<boolean> {
  return period === 'upcoming'
    ? sql`assignments."end" > ${now} and assignments.start > ${now}::timestamptz - interval '1 day'`
    : sql`assignments."end" <= ${now} and assignments.start < ${now}`;
}

function selectListRows(
  db: Database,
  period: Period,
  { orgId, defaultTimeZone, memberId, statuses, now }: SqlValues<ListValues>,
): SelectQueryBuilder<DB, 'assignments', ListRow> {
  // Every join matches. They are left joins so that PostgreSQL drops them when it counts the total.
  return db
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
    .select([...ASSIGNMENT_RECORD_COLUMNS, 'pricingSnapshot'])
    .select((eb) =>
      jsonBuildObject({
        id: eb.ref('shiftId'),
        orgId: eb.ref('assignments.orgId'),
        rotaId: eb.ref('rotaId'),
        jobId: eb.ref('jobId'),
        jobName: eb.ref('jobs.name'),
        date: eb.ref('date'),
        start: formatInstant('shifts.start'),
        end: formatInstant('shifts.end'),
        breakMinutes: eb.ref('shifts.breakMinutes'),
        headcount: eb.ref('headcount'),
        notes: eb.ref('notes'),
        open: eb.ref('open'),
        cancelled: eb.ref('cancelled'),
        locationId: eb.ref('locationId'),
        locationName: eb.ref('locations.name'),
        timeZone: selectTimeZone({ timeZone: defaultTimeZone }),
      }).as('shift'),
    )
    .$narrowType<ListRow>()
    .where('assignments.orgId', '=', orgId)
    .where('memberId', '=', memberId)
    .where(matchVisibleToAssignee())
    .where(matchPeriod(period, now))
    .where(sql<boolean>`assignments.status = any(${statuses})`);
}

function getOrder(period: Period): PageOrder {
  return {
    sortKeys: [
      ['assignments.start', 'timestamptz'],
      ['assignments.id', 'uuid'],
    ],
    direction: period === 'past' ? 'desc' : 'asc',
  };
}

function prepareOwnList(
  period: Period,
): PreparedPageQuery<ListValues, ListRow> {
  return preparePageQuery(
    (db, placeholders) => selectListRows(db, period, placeholders),
    getOrder(period),
  );
}

const OWN_LIST_QUERIES = {
  upcoming: prepareOwnList('upcoming'),
  past: prepareOwnList('past'),
};

export function fetchListRows(
  context: MemberContext,
  memberId: string,
  { when, activeOnly, cursor }: AssignmentQuery,
): Promise<Page<ListRow>> {
  const { db, orgId, organisation, now, actor } = context;
  const values = {
    orgId,
    defaultTimeZone: organisation.timeZone,
    memberId,
    statuses: activeOnly ? ACTIVE_ASSIGNMENT_STATUSES : ASSIGNMENT_STATUSES,
    now,
  };
  if (memberId === actor.id) return OWN_LIST_QUERIES[when](db, values, cursor);
  const query = selectListRows(db, when, values).where(
    matchManagedLocation(context, 'locationId'),
  );
  return fetchPage(db, query, { ...getOrder(when), cursor });
}
