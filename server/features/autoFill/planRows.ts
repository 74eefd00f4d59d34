import type { ProposedAssignment } from '@rotaloom/core/autoFill/problem';
import { groupByKey } from '@rotaloom/core/collections';
import {
  addBooking,
  type MemberFacts,
} from '@rotaloom/core/rules/eligibilityFacts';
import type { Insertable } from 'kysely';
import type { QueryContext } from '../../platform/actions/context';
import { buildBulkInsert } from '../../platform/database/bulk';
import type {
  AutoFillProposals,
  AutoFillShifts,
} from '../../platform/database/schema.generated';
import { explainUnfilledShift } from './exclusions';
import type { SnapshotShift, WeekSnapshot } from './weekSnapshot';
import { calculateWorkload, type WorkloadRow } from './workloads';

type RunRow<Table> = Omit<Insertable<Table>, 'orgId' | 'autoFillId'>;

interface PlanRows {
  shifts: RunRow<AutoFillShifts>[];
  proposals: RunRow<AutoFillProposals>[];
  workloads: WorkloadRow[];
}

function resolveIndexes(
  { shifts, members }: WeekSnapshot,
  { shiftIndex, workerIndex }: ProposedAssignment,
): { shift: SnapshotShift; member: MemberFacts } {
  const shift = shifts[shiftIndex];
  const member = members[workerIndex];
  if (!shift || !member)
    throw new Error(
      `shiftIndex ${shiftIndex} or workerIndex ${workerIndex} is out of range`,
    );
  return { shift, member };
}

function toShiftRow(
  shift: SnapshotShift,
  sequence: number,
  proposalCount: number,
): RunRow<AutoFillShifts> {
  const {
    id,
    jobId,
    jobName,
    locationName,
    timeZone,
    date,
    start,
    end,
    headcount,
  } = shift.summary;
  const unfilledCount = shift.vacancyCount - proposalCount;
  return {
    shiftId: id,
    sequence,
    jobId,
    jobName,
    locationName,
    timeZone,
    date,
    start,
    end,
    headcount,
    paidMinutes: shift.facts.paidMinutes,
    assignedCount: headcount - shift.vacancyCount,
    unfilledCount,
    ...(unfilledCount > 0 && explainUnfilledShift(shift)),
  };
}

/** Adds the proposals to the bookings of the snapshot's members, so that the explanations count them. */
export function buildPlanRows(
  snapshot: WeekSnapshot,
  plan: readonly ProposedAssignment[],
): PlanRows {
  const { pricing, bookingsByMemberId } = snapshot;
  const proposals = plan.map((proposal) => resolveIndexes(snapshot, proposal));
  for (const [sequence, { member, shift }] of proposals.entries())
    addBooking(member, shift.facts, {
      assignmentId: `proposal ${sequence}`,
      isAccepted: false,
    });

  const proposalsByShift = groupByKey(proposals, ({ shift }) => shift);
  return {
    shifts: snapshot.shifts.map((shift, sequence) =>
      toShiftRow(shift, sequence, proposalsByShift.get(shift)?.length ?? 0),
    ),
    proposals: proposals.map(({ shift, member }, sequence) => ({
      sequence,
      shiftId: shift.summary.id,
      memberId: member.id,
    })),
    workloads: [...groupByKey(proposals, ({ member }) => member.id)].map(
      ([memberId, memberProposals]) =>
        calculateWorkload(
          pricing,
          memberId,
          bookingsByMemberId.get(memberId) ?? [],
          memberProposals.map(({ shift }) => shift.summary),
        ),
    ),
  };
}

/** Saves nothing if the run was cancelled, or another attempt finished first. */
export async function savePlan(
  { db, orgId }: QueryContext,
  autoFillId: string,
  { shifts, proposals, workloads }: PlanRows,
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('autoFills')
    .set({ status: 'ready', progress: 1 })
    .where((eb) => eb.and({ orgId, id: autoFillId, status: 'running' }))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;

  const key = { orgId, autoFillId };
  if (shifts.length > 0)
    await buildBulkInsert(
      db,
      'autoFillShifts',
      shifts.map((row) => ({ ...key, ...row })),
    ).execute();
  if (proposals.length > 0) {
    await buildBulkInsert(
      db,
      'autoFillProposals',
      proposals.map((row) => ({ ...key, ...row })),
    ).execute();
    await buildBulkInsert(
      db,
      'autoFillWorkloads',
      workloads.map((row) => ({ ...key, ...row })),
    ).execute();
  }
}
