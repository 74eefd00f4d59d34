import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import {
  swapEndpoints,
  type Swap,
  type SwapQuery,
} from '@rotaloom/core/contract/swaps';
import {
  createAgency,
  type Agency,
  type ServerHandle,
  type TestMember,
} from './agency';
import { createAcceptedAssignment, type ShiftOptions } from './scheduling';

/** An agency in which the initiator has accepted one shift that the target could work. */
export async function createSwapFixture(
  server: ServerHandle,
  {
    swapNeedsApproval,
    ...shiftOptions
  }: ShiftOptions & { swapNeedsApproval?: boolean } = {},
) {
  const agency = await createAgency(server);
  if (swapNeedsApproval !== undefined)
    await agency.admin.call(organisationEndpoints.update, {
      body: { swapNeedsApproval },
    });
  const manager = await agency.addMember({
    role: 'manager',
    displayName: 'Maya Patel',
  });
  const initiator = await agency.addMember({ displayName: 'Ann Reid' });
  const target = await agency.addMember({ displayName: 'Ben Costa' });
  const assignment = await createAcceptedAssignment(
    agency,
    initiator,
    shiftOptions,
  );
  return { agency, manager, initiator, target, assignment };
}

/** Without `target` the shift is posted to the board. */
export function offerSwap(
  initiator: TestMember,
  assignment: { id: string },
  target?: { id: string },
): Promise<Swap> {
  return initiator.call(swapEndpoints.create, {
    body: { assignmentId: assignment.id, toMemberId: target?.id },
  });
}

export function acceptSwap(
  member: TestMember,
  { id }: { id: string },
): Promise<Swap> {
  return member.call(swapEndpoints.accept, { params: { id } });
}

/** A directed swap that its target has accepted. */
export async function createAgreedSwap(
  initiator: TestMember,
  assignment: { id: string },
  target: TestMember,
): Promise<Swap> {
  return acceptSwap(target, await offerSwap(initiator, assignment, target));
}

export function proposeTrade(
  target: TestMember,
  { id }: { id: string },
  returnAssignment: { id: string },
): Promise<Swap> {
  return target.call(swapEndpoints.proposeTrade, {
    params: { id },
    body: { assignmentId: returnAssignment.id },
  });
}

export function approveSwap(
  manager: TestMember,
  { id }: { id: string },
): Promise<Swap> {
  return manager.call(swapEndpoints.approve, { params: { id } });
}

export async function listSwaps(
  member: TestMember,
  view: SwapQuery['view'],
): Promise<Swap[]> {
  const { items } = await member.call(swapEndpoints.list, { query: { view } });
  return items;
}

export function claimShift(member: TestMember, { id }: { id: string }) {
  return member.call(openShiftEndpoints.claim, { params: { id } });
}

export async function listAcceptedMemberIds(
  agency: Agency,
  { id }: { id: string },
): Promise<string[]> {
  const { assignments = [] } = await agency.admin.call(shiftEndpoints.get, {
    params: { id },
  });
  return assignments
    .filter(({ status }) => status === 'accepted')
    .map(({ memberId }) => memberId);
}

export function addWorkers(
  agency: Agency,
  count: number,
): Promise<TestMember[]> {
  return Promise.all(Array.from({ length: count }, () => agency.addMember()));
}
