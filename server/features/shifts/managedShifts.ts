import {
  getRequired,
  groupByKey,
  removeDuplicates,
} from '@rotaloom/core/collections';
import type {
  ManagedAssignment,
  ManagedShift,
} from '@rotaloom/core/contract/shiftRecords';
import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import { listMissingTypes } from '@rotaloom/core/rules/eligibility';
import { getEffectiveRate } from '@rotaloom/core/rules/jobTree';
import type { Pricing } from '@rotaloom/core/rules/payTerms';
import { priceShift } from '@rotaloom/core/rules/shiftCost';
import { sql } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  ASSIGNMENT_RECORD_COLUMNS,
  type AssignmentRecord,
} from '../booking/assignmentRows';
import { getShiftSummary, type ShiftSummary } from '../booking/shiftSummaries';
import { loadCoverage } from '../eligibility/coverage';
import {
  listRequiredTypeIds,
  loadRequirements,
} from '../eligibility/requirements';
import { loadPricing } from '../pricing/loadPricing';

type StaffedAssignment = AssignmentRecord &
  ManagedAssignment & { overrideTypeIds: string[] | null };

/** What a manager sees of some shifts beyond their own rows. */
interface Staffing {
  pricing: Pricing;
  memberIds: string[];
  assignmentsByShiftId: ReadonlyMap<string, StaffedAssignment[]>;
}

async function loadStaffedAssignments(
  { db, orgId }: OrganisationContext,
  shiftIds: readonly string[],
): Promise<StaffedAssignment[]> {
  const rows = await db
    .selectFrom('assignments')
    .select([
      ...ASSIGNMENT_RECORD_COLUMNS,
      'overrideReason',
      sql<string[] | null>`nullif(override_type_ids, '{}')`.as(
        'overrideTypeIds',
      ),
      sql<string>`(select display_name from members where org_id = ${orgId} and id = member_id)`.as(
        'displayName',
      ),
    ])
    .where('orgId', '=', orgId)
    .where(matchAnyId('shiftId', shiftIds))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  // Rows are extended in place here and below: copying thousands of them was the slowest part of a week.
  return rows.map((row) => Object.assign(row, { atRiskTypeNames: [] }));
}

export async function loadStaffing(
  context: OrganisationContext,
  shifts: readonly ShiftSummary[],
): Promise<Staffing> {
  const [pricing, assignments, getRequirements] = await Promise.all([
    loadPricing(context, shifts),
    loadStaffedAssignments(
      context,
      shifts.map((shift) => shift.id),
    ),
    loadRequirements(context, shifts),
  ]);
  const assignmentsByShiftId = groupByKey(
    assignments,
    (assignment) => assignment.shiftId,
  );
  const memberIds = removeDuplicates(
    assignments.map((assignment) => assignment.memberId),
  );

  const upcomingShifts = shifts.filter((shift) => shift.end > context.now);
  const coverage = await loadCoverage(
    context,
    memberIds,
    listRequiredTypeIds(upcomingShifts.map(getRequirements)),
  );
  for (const shift of upcomingShifts) {
    const requirements = {
      date: shift.date,
      requiredTypes: getRequirements(shift).requiredTypes,
    };
    for (const assignment of assignmentsByShiftId
      .get(shift.id)
      ?.filter(isActiveAssignment) ?? []) {
      const missingTypes = listMissingTypes(
        getRequired(coverage, assignment.memberId),
        requirements,
        assignment.overrideTypeIds ?? [],
      );
      assignment.atRiskTypeNames = missingTypes.map((type) => type.name);
    }
  }
  return { pricing, memberIds, assignmentsByShiftId };
}

/** Adds the cost and the assignments to `shift`. */
export function addStaffing(
  shift: ShiftSummary,
  { pricing, assignmentsByShiftId }: Staffing,
): ManagedShift {
  const assignments = assignmentsByShiftId.get(shift.id) ?? [];
  const effectiveRate = getEffectiveRate(
    pricing.jobTree,
    shift.jobId,
    shift.date,
  );
  return Object.assign(shift, priceShift(pricing, shift, assignments), {
    jobRate: effectiveRate && {
      amount: effectiveRate.rate,
      unit: effectiveRate.unit,
    },
    assignments,
  });
}

export async function getManagedShift(
  context: OrganisationContext,
  shiftId: string,
): Promise<ManagedShift> {
  const shift = await getShiftSummary(context, shiftId);
  return addStaffing(shift, await loadStaffing(context, [shift]));
}
