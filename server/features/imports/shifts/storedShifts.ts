import { groupByKey, removeDuplicates } from '@rotaloom/core/collections';
import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import {
  getWeekStart,
  type Interval,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { sql, type Selectable } from 'kysely';
import type { MemberContext } from '../../../platform/actions/context';
import { matchAnyId, toRecordSet } from '../../../platform/database/bulk';
import type {
  AssignmentStatus,
  Shifts,
} from '../../../platform/database/schema.generated';
import type { ResolvedRow } from './resolveRows';

export interface StoredShift extends Selectable<Shifts> {
  /** One for each assignment that counts toward the headcount. */
  assignmentStatuses: AssignmentStatus[];
}

interface ShiftIdentity extends Interval {
  locationId: string;
  jobId: string;
}

export function toShiftIdentity({
  location,
  job,
  timing,
}: ResolvedRow): ShiftIdentity {
  return {
    locationId: location.id,
    jobId: job.id,
    start: timing.start,
    end: timing.end,
  };
}

export function toShiftKey({
  locationId,
  jobId,
  start,
  end,
}: ShiftIdentity): string {
  return `${locationId} ${jobId} ${start} ${end}`;
}

export function toRotaKey({
  locationId,
  weekStart,
}: {
  locationId: string;
  weekStart: PlainDate;
}): string {
  return `${locationId} ${weekStart}`;
}

/** The uncancelled shifts that `rows` name, by `toShiftKey`. Shifts with one key are in the order of an export. */
export async function loadMatchingShifts(
  { db, orgId }: MemberContext,
  rows: ResolvedRow[],
): Promise<Map<string, StoredShift[]>> {
  const shifts = await db
    .selectFrom('shifts')
    .selectAll()
    .select(
      sql<AssignmentStatus[]>`array(
        select status::text from assignments
        where org_id = shifts.org_id and shift_id = shifts.id and status = any(${ACTIVE_ASSIGNMENT_STATUSES})
      )`.as('assignmentStatuses'),
    )
    .where('orgId', '=', orgId)
    .where('cancelled', '=', false)
    .where(
      sql<boolean>`(start, "end", location_id, job_id) in (
        select start, "end", location_id, job_id from ${toRecordSet('shifts', rows.map(toShiftIdentity))}
      )`,
    )
    .orderBy('id')
    .execute();
  return groupByKey(shifts, toShiftKey);
}

/** The number of shifts in each rota that `rows` fall in, by `toRotaKey`. */
export async function countShiftsByRota(
  { db, orgId }: MemberContext,
  rows: ResolvedRow[],
): Promise<Map<string, number>> {
  const weekStarts = removeDuplicates(rows.map((row) => row.timing.date)).map(
    getWeekStart,
  );
  const rotas = await db
    .selectFrom('rotas')
    .select([
      'locationId',
      'weekStart',
      sql<number>`(select count(*) from shifts where org_id = rotas.org_id and rota_id = rotas.id)`.as(
        'shiftCount',
      ),
    ])
    .where('orgId', '=', orgId)
    .where(sql<boolean>`week_start = any(${weekStarts}::date[])`)
    .where(
      matchAnyId(
        'locationId',
        removeDuplicates(rows.map((row) => row.location.id)),
      ),
    )
    .execute();
  return new Map(rotas.map((rota) => [toRotaKey(rota), rota.shiftCount]));
}
