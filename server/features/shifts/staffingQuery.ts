import type { UnqualifiedReason } from '@rotaloom/core/contract/shiftRecords';
import type { SnapshotGroup } from '@rotaloom/core/rules/shiftCost';
import type { PlainDate } from '@rotaloom/core/rules/time';
import {
  sql,
  type Expression,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import type { QueryScope } from '../../platform/actions/organisationQuery';
import { matchAnyId } from '../../platform/database/bulk';
import { selectJsonArray } from '../../platform/database/json';
import type {
  Assignments,
  DB,
  Shifts,
} from '../../platform/database/schema.generated';
import {
  ASSIGNMENT_RECORD_COLUMNS,
  type AssignmentRecord,
} from '../booking/assignmentRows';
import { STORED_UNQUALIFIED_REASON } from '../compliance/qualifications';
import { selectCoverage } from '../eligibility/coverage';
import {
  selectRequirements,
  type RequirementRow,
} from '../eligibility/requirements';
import { selectPricing, type PricingRow } from '../pricing/loadPricing';

export interface StaffingRow {
  pricing: PricingRow;
  requirements: RequirementRow[];
  assignments: (AssignmentRecord &
    Pick<Selectable<Assignments>, 'overrideReason' | 'overrideTypeIds'> & {
      unqualifiedReason: UnqualifiedReason | null;
    })[];
  snapshotGroups: (SnapshotGroup & { shiftId: string })[];
  assignees: {
    id: string;
    displayName: string;
    coverage: [typeId: string, coveredUntil: PlainDate][];
  }[];
}

type StaffingSchema = DB & { scopedShifts: Selectable<Shifts> } & {
  scopedAssignments: Selectable<Assignments>;
};

export function selectIds(
  table: keyof StaffingSchema,
  column: string,
): RawBuilder<string[]> {
  return sql`array(select distinct ${sql.ref(column)} from ${sql.table(table)})`;
}

/**
 * One row with all that prices and staffs the shifts that match `shiftCondition`.
 * A caller can add columns that read `scopedShifts` and `scopedAssignments`.
 */
export function selectStaffing(
  scope: QueryScope,
  shiftCondition: Expression<boolean>,
): SelectQueryBuilder<StaffingSchema, never, StaffingRow> {
  const { db, orgId } = scope;
  const ids = {
    jobIds: selectIds('scopedShifts', 'jobId'),
    locationIds: selectIds('scopedShifts', 'locationId'),
  };
  return db
    .with('scopedShifts', (creator) =>
      creator
        .selectFrom('shifts')
        .selectAll()
        .where('orgId', '=', orgId)
        .where(shiftCondition),
    )
    .with('scopedAssignments', (creator) =>
      creator
        .selectFrom('assignments')
        .selectAll()
        .where('orgId', '=', orgId)
        .where(matchAnyId('shiftId', selectIds('scopedShifts', 'id'))),
    )
    .selectNoFrom((eb) => [
      selectPricing(scope, ids).as('pricing'),
      selectRequirements(scope, ids).as('requirements'),
      selectJsonArray(
        eb
          .selectFrom('scopedAssignments as assignments')
          .select(ASSIGNMENT_RECORD_COLUMNS)
          .select([
            'overrideReason',
            'overrideTypeIds',
            STORED_UNQUALIFIED_REASON.as('unqualifiedReason'),
          ])
          .orderBy('createdAt')
          .orderBy('id'),
      ).as('assignments'),
      selectJsonArray(
        eb
          .selectFrom('scopedAssignments')
          .select([
            'shiftId',
            sql<string>`rate_snapshot::text`.as('rateSnapshot'),
            'unitSnapshot',
            'pricingSnapshot',
            sql<number>`count(*)`.as('workerCount'),
          ])
          .where('status', '=', 'accepted')
          .groupBy([
            'shiftId',
            'rateSnapshot',
            'unitSnapshot',
            'pricingSnapshot',
          ]),
      ).as('snapshotGroups'),
      selectJsonArray(
        eb
          .selectFrom('members')
          .select(['id', 'displayName', selectCoverage()])
          .where('orgId', '=', orgId)
          .where(matchAnyId('id', selectIds('scopedAssignments', 'memberId'))),
      ).as('assignees'),
    ]);
}
