import { getRequired, indexById } from '@rotaloom/core/collections';
import { LIVE_SWAP_STATUSES } from '@rotaloom/core/rules/swaps';
import { selectLinkedIds } from '@rotaloom/server/platform/database/memberLinks';
import { sql } from 'kysely';
import type { Model } from './model';

export type Snapshot = Awaited<ReturnType<typeof readSnapshot>>;
export type ActiveAssignment = Snapshot['assignments'][number];

/** Ids are random, so rows sort by creation order instead. That keeps a seed repeatable. */
function selectIndexOf(ids: string[], column: string) {
  return sql`array_position(${ids}::uuid[], ${sql.ref(column)})`;
}

/** The database's state between two steps, with a copy of the model's facts. */
export async function readSnapshot({
  server,
  agency,
  shiftIds,
  workers,
  facts,
}: Model) {
  const { db } = server;
  const orgId = agency.id;
  const memberIds = workers.map((worker) => worker.id);
  const [
    shifts,
    assignments,
    liveSwaps,
    pendingClaims,
    members,
    riskAlerts,
    jobs,
    timesheets,
  ] = await Promise.all([
    db
      .selectFrom('shifts')
      .selectAll()
      .where('orgId', '=', orgId)
      .orderBy(selectIndexOf(shiftIds, 'id'))
      .orderBy('start')
      .execute(),
    db
      .selectFrom('assignments')
      .select([
        'id',
        'shiftId',
        'memberId',
        'status',
        'unqualifiedReason',
        'overWeeklyCap',
      ])
      .where('orgId', '=', orgId)
      .where('status', 'in', ['draft', 'offered', 'accepted'])
      .orderBy(selectIndexOf(shiftIds, 'shiftId'))
      .orderBy(selectIndexOf(memberIds, 'memberId'))
      .orderBy('start')
      .execute(),
    db
      .selectFrom('swaps')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('status', 'in', LIVE_SWAP_STATUSES)
      .orderBy(selectIndexOf(memberIds, 'fromMemberId'))
      .orderBy('expiresAt')
      .execute(),
    db
      .selectFrom('claims')
      .select(['id', 'memberId'])
      .where('orgId', '=', orgId)
      .where('status', '=', 'pending')
      .orderBy(selectIndexOf(shiftIds, 'shiftId'))
      .orderBy(selectIndexOf(memberIds, 'memberId'))
      .execute(),
    db
      .selectFrom('members')
      .select([
        'id',
        'maxWeeklyHours',
        selectLinkedIds('jobIds'),
        selectLinkedIds('locationIds'),
        selectLinkedIds('barredLocationIds'),
      ])
      .where('orgId', '=', orgId)
      .execute(),
    db
      .selectFrom('bookingRiskAlerts')
      .select('assignmentId')
      .where('orgId', '=', orgId)
      .execute(),
    db
      .selectFrom('jobs')
      .select(['id', 'parentId'])
      .where('orgId', '=', orgId)
      .execute(),
    db
      .selectFrom('timesheets')
      .select(['id', 'clockedInAt', 'clockAhead'])
      .where('orgId', '=', orgId)
      .execute(),
  ]);
  const shiftsById = indexById(shifts);
  return {
    now: server.clock.getNow(),
    facts: structuredClone(facts),
    shifts,
    assignments: assignments.map((assignment) => ({
      ...assignment,
      shift: getRequired(shiftsById, assignment.shiftId),
      member: members.find(({ id }) => id === assignment.memberId)!,
      timesheet: timesheets.find(({ id }) => id === assignment.id),
    })),
    liveSwaps,
    pendingClaims,
    members,
    jobs,
    alertedAssignmentIds: new Set(
      riskAlerts.map((alert) => alert.assignmentId),
    ),
  };
}
