import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import { swapEndpoints } from '@rotaloom/core/contract/swaps';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@rotaloom/core/rules/time';
import type { DemoAgency, DemoMember } from './context';

type SwapStage =
  'posted' | 'offered' | 'agreed' | 'traded' | 'approved' | 'rejected';

/** The giver's first accepted shift, at least two days away, that `target` could work. */
async function findSwappableAssignmentId(
  { now }: DemoAgency,
  giver: DemoMember,
  target: DemoMember,
): Promise<string | undefined> {
  const assignments = await giver.client.call(assignmentEndpoints.list);
  for (const { id, status, shift } of assignments.items) {
    if (status !== 'accepted' || shift.start < addMilliseconds(now, 2 * DAY_MS))
      continue;
    const candidates = await giver.client.call(shiftEndpoints.listCandidates, {
      params: { id: shift.id },
    });
    if (candidates.items.some(({ memberId }) => memberId === target.id))
      return id;
  }
  return undefined;
}

async function seedSwap(
  agency: DemoAgency,
  stage: SwapStage,
  giver: DemoMember,
  target: DemoMember,
): Promise<void> {
  const assignmentId = await findSwappableAssignmentId(agency, giver, target);
  if (!assignmentId) return;
  const { id } = await giver.client.call(swapEndpoints.create, {
    body: { assignmentId, toMemberId: stage === 'posted' ? null : target.id },
  });
  if (stage === 'posted' || stage === 'offered') return;

  const params = { id };
  const returnAssignmentId =
    stage === 'traded' &&
    (await findSwappableAssignmentId(agency, target, giver));
  if (returnAssignmentId) {
    await target.client.call(swapEndpoints.proposeTrade, {
      params,
      body: { assignmentId: returnAssignmentId },
    });
    await giver.client.call(swapEndpoints.accept, { params });
  } else {
    await target.client.call(swapEndpoints.accept, { params });
  }

  const { client } = agency.manager;
  if (stage === 'approved')
    await client.call(swapEndpoints.approve, { params });
  if (stage === 'rejected')
    await client.call(swapEndpoints.reject, {
      params,
      body: { reason: 'The family has asked for a familiar face that day.' },
    });
}

/** Makes the demo worker's last open shift one whose manager picks, and has colleagues ask for it. */
async function seedClaims(
  { worker, manager }: DemoAgency,
  colleagues: DemoMember[],
): Promise<void> {
  const shift = (await worker.client.call(openShiftEndpoints.list)).items.at(
    -1,
  );
  if (!shift) return;
  const params = { id: shift.id };
  await manager.client.call(openShiftEndpoints.openShift, {
    params,
    body: { open: 'manager_picks' },
  });
  for (const { client } of colleagues) {
    const { items } = await client.call(openShiftEndpoints.list);
    if (items.some(({ id }) => id === shift.id))
      await client.call(openShiftEndpoints.claim, { params });
  }
}

export async function seedSwaps(agency: DemoAgency): Promise<void> {
  const { worker, now } = agency;
  const colleagues = agency.workers.filter(
    ({ id, jobIds, locationIds }) =>
      id !== worker.id &&
      jobIds.some((jobId) => worker.jobIds.includes(jobId)) &&
      locationIds.some((locationId) => worker.locationIds.includes(locationId)),
  );

  // Each colleague is in one swap only, so that no two swaps conflict.
  function takeColleague(): DemoMember {
    const colleague = colleagues.shift();
    if (!colleague) throw new Error('The demo worker has too few colleagues');
    return colleague;
  }

  await agency.setTime(addMilliseconds(now, -16 * HOUR_MS));
  await seedSwap(agency, 'posted', worker, takeColleague());
  await seedSwap(agency, 'rejected', takeColleague(), worker);
  await seedSwap(agency, 'approved', takeColleague(), worker);

  await agency.setTime(addMilliseconds(now, -3 * HOUR_MS));
  await seedSwap(agency, 'posted', takeColleague(), worker);
  await seedSwap(agency, 'posted', takeColleague(), worker);
  await seedSwap(agency, 'traded', takeColleague(), takeColleague());
  await seedSwap(agency, 'agreed', takeColleague(), takeColleague());
  await seedClaims(agency, colleagues.slice(0, 3));

  await agency.setTime(addMilliseconds(now, -HOUR_MS));
  await seedSwap(agency, 'offered', takeColleague(), worker);
}
