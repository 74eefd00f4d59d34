import { sql, type Expression, type RawBuilder } from 'kysely';

/** The SQL form of `getPaidMinutes`, for totals over many rows. */
export function selectPaidMinutes(
  start: Expression<unknown>,
  end: Expression<unknown>,
  breakMinutes: Expression<unknown>,
): RawBuilder<number> {
  return sql`greatest(0, floor(date_part('epoch', ${end}) / 60) - floor(date_part('epoch', ${start}) / 60) - ${breakMinutes})::integer`;
}

/** Needs `assignments` in the query. */
export const PLANNED_PAID_MINUTES = selectPaidMinutes(
  sql.ref('assignments.start'),
  sql.ref('assignments.end'),
  sql.ref('assignments.breakMinutes'),
);
