import {
  getRequired,
  groupByKey,
  indexById,
  removeDuplicates,
} from '@rotaloom/core/collections';
import type { ManagedShift } from '@rotaloom/core/contract/shiftRecords';
import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import { listMissingTypes } from '@rotaloom/core/rules/eligibility';
import { getEffectiveRate } from '@rotaloom/core/rules/jobTree';
import type { Pricing } from '@rotaloom/core/rules/payTerms';
import { priceShift, type Costing } from '@rotaloom/core/rules/shiftCost';
import { sql } from 'kysely';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type {
  MemberContext,
  OrganisationContext,
} from '../../platform/actions/context';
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

interface NamedAssignment extends AssignmentRecord {
  displayName: string;
  overrideReason: string | null;
  overrideTypeIds: string[];
}

/** What a manager sees of some shifts beyond their own rows. */
export interface Staffing {
  pricing: Pricing;
  assignmentsByShiftId: ReadonlyMap<string, NamedAssignment[]>;
  atRiskTypeNamesByAssignmentId: ReadonlyMap<string, string[]>;
}

function loadNamedAssignments(
  { db, orgId }: OrganisationContext,
  shiftIds: readonly string[],
): Promise<NamedAssignment[]> {
  return db
    .selectFrom('assignments')
    .select([
      ...ASSIGNMENT_RECORD_COLUMNS,
      'overrideReason',
      'overrideTypeIds',
      sql<string>`(select display_name from members where org_id = ${orgId} and id = member_id)`.as(
        'displayName',
      ),
    ])
    .where('orgId', '=', orgId)
    .where(matchAnyId('shiftId', shiftIds))
    .orderBy('createdAt')
    .orderBy('displayName')
    .$narrowType<Pick<AssignmentRecord, 'pricingSnapshot'>>()
    .execute();
}

/** For assignments to shifts that have not ended, the documents that will not be valid on the day. */
async function loadAtRiskTypeNames(
  context: OrganisationContext,
  shifts: readonly ShiftSummary[],
  assignments: readonly NamedAssignment[],
): Promise<Map<string, string[]>> {
  const upcomingShifts = indexById(
    shifts.filter((shift) => shift.end > context.now),
  );
  const bookings = assignments.filter(
    (row) => isActiveAssignment(row) && upcomingShifts.has(row.shiftId),
  );
  if (bookings.length === 0) return new Map();

  const getRequirements = await loadRequirements(context, shifts);
  const requirements = [...upcomingShifts.values()].map((shift) => ({
    id: shift.id,
    date: shift.date,
    ...getRequirements(shift),
  }));
  const requirementsByShiftId = indexById(requirements);
  const coverage = await loadCoverage(
    context,
    removeDuplicates(bookings.map((row) => row.memberId)),
    listRequiredTypeIds(requirements),
  );

  return new Map(
    bookings.map(({ id, memberId, shiftId, overrideTypeIds }) => {
      const missingTypes = listMissingTypes(
        getRequired(coverage, memberId),
        getRequired(requirementsByShiftId, shiftId),
        overrideTypeIds,
      );
      return [id, missingTypes.map((type) => type.name)];
    }),
  );
}

export async function loadStaffing(
  context: OrganisationContext,
  shifts: readonly ShiftSummary[],
): Promise<Staffing> {
  const [pricing, assignments] = await Promise.all([
    loadPricing(context, shifts),
    loadNamedAssignments(
      context,
      shifts.map((shift) => shift.id),
    ),
  ]);
  return {
    pricing,
    assignmentsByShiftId: groupByKey(
      assignments,
      (assignment) => assignment.shiftId,
    ),
    atRiskTypeNamesByAssignmentId: await loadAtRiskTypeNames(
      context,
      shifts,
      assignments,
    ),
  };
}

export function toManagedShift(
  shift: ShiftSummary,
  staffing: Staffing,
): ManagedShift & Costing {
  const { pricing, assignmentsByShiftId, atRiskTypeNamesByAssignmentId } =
    staffing;
  const assignments = assignmentsByShiftId.get(shift.id) ?? [];
  const effectiveRate = getEffectiveRate(
    pricing.jobTree,
    shift.jobId,
    shift.date,
  );
  return {
    ...shift,
    ...priceShift(pricing, shift, assignments),
    jobRate: effectiveRate && {
      amount: effectiveRate.rate,
      unit: effectiveRate.unit,
    },
    assignments: assignments.map((assignment) => ({
      ...assignment,
      atRiskTypeNames: atRiskTypeNamesByAssignmentId.get(assignment.id) ?? [],
    })),
  };
}

export async function getManagedShift(
  context: OrganisationContext,
  shiftId: string,
): Promise<ManagedShift> {
  const shift = await getShiftSummary(context, shiftId);
  return toManagedShift(shift, await loadStaffing(context, [shift]));
}

export async function authoriseShift(
  context: MemberContext,
  shiftId: string,
): Promise<ShiftSummary> {
  const shift = await getShiftSummary(context, shiftId);
  assertManagesLocation(context, shift.locationId);
  return shift;
}
