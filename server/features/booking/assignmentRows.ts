import { ACTIVE_ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import type { Money } from '@rotaloom/core/rules/money';
import type { Instant } from '@rotaloom/core/rules/time';
import {
  sql,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import type { QueryScope } from '../../platform/actions/organisationQuery';
import type { Assignments, DB } from '../../platform/database/schema.generated';

export interface AssignmentRow extends Selectable<Assignments> {
  /** From the timesheet, where a time in the future counts only once approved. A row that was just created has none. */
  clockedInAt?: Instant | null;
}

export type AssignmentSelect = SelectQueryBuilder<
  DB,
  'assignments',
  AssignmentRow
>;

export function selectAssignments({ db, orgId }: QueryScope): AssignmentSelect {
  return db
    .selectFrom('assignments')
    .selectAll('assignments')
    .select(
      sql<Instant | null>`(
        select clocked_in_at from timesheets where org_id = assignments.org_id and id = assignments.id
          and (not clock_ahead or approved_at is not null)
      )`.as('clockedInAt'),
    )
    .where('assignments.orgId', '=', orgId);
}

export function selectActiveAssignments(context: QueryScope): AssignmentSelect {
  return selectAssignments(context).where(
    'assignments.status',
    'in',
    ACTIVE_ASSIGNMENT_STATUSES,
  );
}

/** A member sees nothing of a draft, even after it is cancelled. */
export function isVisibleToAssignee({
  status,
  offeredAt,
}: AssignmentRow): boolean {
  return status !== 'draft' && (status !== 'cancelled' || offeredAt !== null);
}

/** The SQL form of `isVisibleToAssignee`. */
export function matchVisibleToAssignee(): RawBuilder<boolean> {
  return sql<boolean>`(assignments.status <> 'draft'
    and (assignments.status <> 'cancelled' or assignments.offered_at is not null))`;
}

/** What a response needs. Long lists select only these, because parsing instants is slow. */
const RECORD_FIELDS = [
  'id',
  'orgId',
  'shiftId',
  'memberId',
  'status',
  'unitSnapshot',
  'reason',
  'noShow',
] as const;

export const ASSIGNMENT_RECORD_COLUMNS = [
  ...RECORD_FIELDS.map((field) => `assignments.${field}` as const),
  // Text, so that it stays exact inside JSON.
  sql<Money | null>`assignments.rate_snapshot::text`.as('rateSnapshot'),
];

export type AssignmentRecord = Pick<
  AssignmentRow,
  (typeof RECORD_FIELDS)[number] | 'rateSnapshot'
>;
