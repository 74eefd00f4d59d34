import { getRequired, groupByKey } from '@rotaloom/core/collections';
import type {
  ManagedAssignment,
  ManagedShift,
} from '@rotaloom/core/contract/shiftRecords';
import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import { listMissingTypes } from '@rotaloom/core/rules/eligibility';
import { getEffectiveRate } from '@rotaloom/core/rules/jobTree';
import type { Pricing } from '@rotaloom/core/rules/payTerms';
import { priceShift } from '@rotaloom/core/rules/shiftCost';
import type { Instant, PlainDate } from '@rotaloom/core/rules/time';
import type { OrganisationContext } from '../../platform/actions/context';
import { prepareOrganisationQuery } from '../../platform/actions/organisationQuery';
import { matchAnyId } from '../../platform/database/bulk';
import {
  getOnlyRow,
  type Placeholders,
} from '../../platform/database/preparedQuery';
import { getShiftSummary } from '../booking/shiftSummaries';
import {
  createRequirementLookup,
  type RequirementLookup,
} from '../eligibility/requirements';
import { toPricing } from '../pricing/loadPricing';
import { selectStaffing, type StaffingRow } from './staffingQuery';

type UnstaffedShift = Omit<
  ManagedShift,
  'jobRate' | 'cost' | 'charge' | 'margin' | 'assignments'
> & { locationId: string };

/** What a manager sees of some shifts beyond their own rows. */
interface Staffing {
  now: Instant;
  pricing: Pricing;
  getRequirements: RequirementLookup;
  assignmentsByShiftId: ReadonlyMap<string, StaffingRow['assignments']>;
  snapshotGroupsByShiftId: ReadonlyMap<string, StaffingRow['snapshotGroups']>;
  assigneesById: ReadonlyMap<
    string,
    { displayName: string; coverage: ReadonlyMap<string, PlainDate> }
  >;
}

export function toStaffing(
  context: OrganisationContext,
  {
    pricing,
    requirements,
    assignments,
    snapshotGroups,
    assignees,
  }: StaffingRow,
): Staffing {
  return {
    now: context.now,
    pricing: toPricing(pricing),
    getRequirements: createRequirementLookup(context, requirements),
    assignmentsByShiftId: groupByKey(assignments, ({ shiftId }) => shiftId),
    snapshotGroupsByShiftId: groupByKey(
      snapshotGroups,
      ({ shiftId }) => shiftId,
    ),
    assigneesById: new Map(
      assignees.map(({ id, displayName, coverage }) => [
        id,
        { displayName, coverage: new Map(coverage) },
      ]),
    ),
  };
}

const fetchStaffing = prepareOrganisationQuery(
  (scope, { shiftIds }: Placeholders<{ shiftIds: string[] }>) =>
    selectStaffing(scope, matchAnyId('id', shiftIds)),
);

export async function loadStaffing(
  context: OrganisationContext,
  shifts: readonly { id: string }[],
): Promise<Staffing> {
  const shiftIds = shifts.map((shift) => shift.id);
  return toStaffing(
    context,
    getOnlyRow(await fetchStaffing(context, { shiftIds })),
  );
}

function listManagedAssignments(
  shift: UnstaffedShift,
  { now, getRequirements, assignmentsByShiftId, assigneesById }: Staffing,
): ManagedAssignment[] {
  const isUpcoming = shift.end > now;
  const requirements = {
    date: shift.date,
    requiredTypes: isUpcoming ? getRequirements(shift).requiredTypes : [],
  };
  return (assignmentsByShiftId.get(shift.id) ?? []).map((assignment) => {
    const { displayName, coverage } = getRequired(
      assigneesById,
      assignment.memberId,
    );
    const canBeAtRisk = isUpcoming && isActiveAssignment(assignment);
    const missingTypes = canBeAtRisk
      ? listMissingTypes(coverage, requirements, assignment.overrideTypeIds)
      : [];
    // Rows are extended in place here and below: copying thousands of them is slow.
    return Object.assign(assignment, {
      displayName,
      atRiskTypeNames: missingTypes.map((type) => type.name),
      unqualifiedReason: canBeAtRisk ? assignment.unqualifiedReason : null,
    });
  });
}

/** Adds the cost and the assignments to `shift`. */
export function addStaffing(
  shift: UnstaffedShift,
  staffing: Staffing,
): ManagedShift {
  const { pricing, snapshotGroupsByShiftId } = staffing;
  const snapshotGroups = snapshotGroupsByShiftId.get(shift.id) ?? [];
  const effectiveRate = getEffectiveRate(
    pricing.jobTree,
    shift.jobId,
    shift.date,
  );
  return Object.assign(shift, priceShift(pricing, shift, snapshotGroups), {
    jobRate: effectiveRate && {
      amount: effectiveRate.rate,
      unit: effectiveRate.unit,
    },
    assignments: listManagedAssignments(shift, staffing),
  });
}

export async function getManagedShift(
  context: OrganisationContext,
  shiftId: string,
): Promise<ManagedShift> {
  const shift = await getShiftSummary(context, shiftId);
  return addStaffing(shift, await loadStaffing(context, [shift]));
}
