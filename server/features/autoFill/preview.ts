import type {
  AutoFillDetail,
  AutoFillTotals,
  UnfilledShift,
  Workload,
} from '@rotaloom/core/contract/autoFills';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { Money } from '@rotaloom/core/rules/money';
import {
  sql,
  type NotNull,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { countRows, fetchPage } from '../../platform/database/pagination';
import type {
  AutoFillShifts,
  DB,
} from '../../platform/database/schema.generated';
import {
  selectAssignments,
  type AssignmentSelect,
} from '../booking/assignmentRows';
import { getManagedRun } from './runs';

export type PreviewShift = Selectable<AutoFillShifts>;

export function selectPreviewShifts(
  { db, orgId }: MemberContext,
  runId: string,
): SelectQueryBuilder<DB, 'autoFillShifts', PreviewShift> {
  return db
    .selectFrom('autoFillShifts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('autoFillId', '=', runId);
}

/**
 * Selects the assignments that applying the run created and that are still drafts. The ids are
 * read first, because a join to them is quadratic until the new rows have statistics.
 */
export async function buildAppliedDraftsQuery(
  context: MemberContext,
  runId: string,
): Promise<AssignmentSelect> {
  const { assignmentIds } = await context.db
    .selectFrom('autoFills')
    .select('assignmentIds')
    .where('orgId', '=', context.orgId)
    .where('id', '=', runId)
    .executeTakeFirstOrThrow();
  return selectAssignments(context)
    .where('status', '=', 'draft')
    .where(matchAnyId('id', assignmentIds));
}

/** A subquery, because a new run's rows have no statistics yet and a join can then be planned badly. */
export function selectDisplayName(orgId: string): RawBuilder<string> {
  return sql`(select display_name from members where org_id = ${orgId} and id = member_id)`;
}

function sumIntegers(expression: RawBuilder<unknown>): RawBuilder<number> {
  return sql`coalesce(sum(${expression}), 0)`;
}

async function loadTotals(
  context: MemberContext,
  runId: string,
): Promise<AutoFillTotals> {
  const shiftTotals = await selectPreviewShifts(context, runId)
    .clearSelect()
    .select([
      sumIntegers(sql`headcount`).as('headcount'),
      sumIntegers(sql`assigned_count`).as('assignedCount'),
      sumIntegers(sql`unfilled_count`).as('unfilledCount'),
      sumIntegers(sql`headcount * paid_minutes`).as('requiredMinutes'),
      sumIntegers(sql`assigned_count * paid_minutes`).as('assignedMinutes'),
    ])
    .executeTakeFirstOrThrow();
  const workloadTotals = await context.db
    .selectFrom('autoFillWorkloads')
    .select([
      sumIntegers(sql`proposal_count`).as('proposalCount'),
      sumIntegers(sql`proposed_minutes`).as('proposedMinutes'),
      sumIntegers(sql`overtime_minutes`).as('overtimeMinutes'),
      sql<Money>`coalesce(sum(cost), 0.00)`.as('cost'),
      sql<Money>`coalesce(sum(overtime_cost), 0.00)`.as('overtimeCost'),
    ])
    .where('orgId', '=', context.orgId)
    .where('autoFillId', '=', runId)
    .executeTakeFirstOrThrow();
  return { ...shiftTotals, ...workloadTotals };
}

export async function getRunDetail(
  context: MemberContext,
  runId: string,
): Promise<AutoFillDetail> {
  const run = await getManagedRun(context, runId);
  const isApplied = run.status === 'applied';
  return {
    ...run,
    totals:
      isApplied || run.status === 'ready'
        ? await loadTotals(context, runId)
        : null,
    draftCount: isApplied
      ? await countRows(
          context.db,
          await buildAppliedDraftsQuery(context, runId),
        )
      : 0,
  };
}

export async function listUnfilledShifts(
  context: MemberContext,
  runId: string,
  cursor: string | undefined,
): Promise<Page<UnfilledShift>> {
  await getManagedRun(context, runId);
  const query = selectPreviewShifts(context, runId)
    .where('unfilledCount', '>', sql.lit(0))
    .$narrowType<{ explanation: NotNull; suggestion: NotNull }>();
  return fetchPage(context.db, query, {
    cursor,
    sortKeys: [['sequence', 'bigint']],
  });
}

export async function listWorkloads(
  context: MemberContext,
  runId: string,
  cursor: string | undefined,
): Promise<Page<Workload>> {
  const { db, orgId } = context;
  await getManagedRun(context, runId);
  const query = db
    .selectFrom('autoFillWorkloads')
    .selectAll()
    .select(selectDisplayName(orgId).as('displayName'))
    .where('orgId', '=', orgId)
    .where('autoFillId', '=', runId);
  return fetchPage(db, query, {
    cursor,
    sortKeys: [
      [sql`existing_minutes + proposed_minutes`, 'bigint'],
      ['memberId', 'uuid'],
    ],
    direction: 'desc',
  });
}
