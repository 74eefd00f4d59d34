import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import type { Instant } from '@rotaloom/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { SqlValue } from '../../platform/database/preparedQuery';
import {
  createShiftCancelledError,
  createShiftEndedError,
} from '../booking/errors';
import type { ShiftSummary } from '../booking/shiftSummaries';

// The SQL fragments here need `shifts` in the query.

export function selectVacancyCount(): RawBuilder<number> {
  return sql<number>`(shifts.headcount - (
    select count(*) from assignments
    where org_id = shifts.org_id and shift_id = shifts.id
      and status in (${sql.join(ACTIVE_ASSIGNMENT_STATUSES)})
  ))`;
}

/** A shift that has started can still be filled, as after a sick call. */
export function matchFillableShift(
  now: SqlValue<Instant>,
): RawBuilder<boolean> {
  return sql<boolean>`(not shifts.cancelled and shifts."end" > ${now} and ${selectVacancyCount()} > 0)`;
}

/** Also needs `rotas` in the query. */
export function matchOpenShift(now: Instant): RawBuilder<boolean> {
  return sql<boolean>`(shifts.open <> 'no' and rotas.status = 'published' and ${matchFillableShift(now)})`;
}

/** A manager has assigned the claimant to the shift directly. Also needs `claims`. */
export function matchAssignedClaimant(): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from assignments
    where org_id = claims.org_id and shift_id = claims.shift_id and member_id = claims.member_id
      and status in (${sql.join(ACTIVE_ASSIGNMENT_STATUSES)})
  )`;
}

/** The shift still takes requests, and is as it was when the claim was made. Also needs `claims`. */
export function matchCurrentClaim(now: Instant): RawBuilder<boolean> {
  return sql<boolean>`(shifts.open = 'manager_picks' and ${matchFillableShift(now)}
    and not ${matchAssignedClaimant()}
    and (claims.job_id, claims.start, claims."end") = (shifts.job_id, shifts.start, shifts."end"))`;
}

export function assertShiftUpcoming(shift: ShiftSummary, now: Instant): void {
  if (shift.cancelled) throw createShiftCancelledError();
  if (shift.end <= now) throw createShiftEndedError();
}
