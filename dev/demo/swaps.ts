import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import { swapEndpoints } from '@rotaloom/core/contract/swaps';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@rotaloom/core/rules/time';
import type { DemoAgency, DemoMember } from './context';

type SwapStage =
  'posted' | 'offered' | 'agreed' | 'traded' | 'approved' | 'rejected';

/** The initiator's first accepted shift, at least two days away, that `target` could work. */
async function findSwappableAssignmentId(
  { now }: DemoAgency,
  initiator: DemoMember,
  target: DemoMember,
): Promise<string | undefined> {
  const assignments = await initiator.client.call(assignmentEndpoints.list);
  for (const { id, status, shift } of assignments.items) {
    if (status !== 'accepted' || shift.start < addMilliseconds(now, 2 * DAY_MS))
      continue;
    const candidates = await initiator.client.call(
      shiftEndpoints.listCandidates,
      {
        params: { id: shift.id },
      },
    );
    if (candidates.items.some(({ memberId }) => memberId === target.id))
      return id;
  }
  return undefined;
}

async function seedSwap(
  agency: DemoAgency,
  stage: SwapStage,
  initiator: DemoMember,
  target: DemoMember,
): Promise<void> {
  const assignmentId = await findSwappableAssignmentId(
    agency,
    initiator,
    target,
  );
  if (!assignmentId) return;
  const { id } = await initiator.client.call(swapEndpoints.create, {
    body: { assignmentId, toMemberId: stage === 'posted' ? null : target.id },
  });
  if (stage === 'posted' || stage === 'offered') return;

  const params = { id };
  const returnAssignmentId =
    stage === 'traded' &&
    (await findSwappableAssignmentId(agency, target, initiator));
  if (returnAssignmentId) {
    await target.client.call(swapEndpoints.proposeTrade, {
      params,
      body: { assignmentId: returnAssignmentId },
    });
    await initiator.client.call(swapEndpoints.accept, { params });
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
  function dequeueColleague(): DemoMember {
    const colleague = colleagues.shift();
    if (!colleague) throw new Error('The demo worker has too few colleagues');
    return colleague;
  }

  await agency.setTime(addMilliseconds(now, -16 * HOUR_MS));
  await seedSwap(agency, 'posted', worker, dequeueColleague());
  await seedSwap(agency, 'rejected', dequeueColleague(), worker);
  await seedSwap(agency, 'approved', dequeueColleague(), worker);

  await agency.setTime(addMilliseconds(now, -3 * HOUR_MS));
  await seedSwap(agency, 'posted', dequeueColleague(), worker);
  await seedSwap(agency, 'posted', dequeueColleague(), worker);
  await seedSwap(agency, 'traded', dequeueColleague(), dequeueColleague());
  await seedSwap(agency, 'agreed', dequeueColleague(), dequeueColleague());
  await seedClaims(agency, colleagues.slice(0, 3));

  await agency.setTime(addMilliseconds(now, -HOUR_MS));
  await seedSwap(agency, 'offered', dequeueColleague(), worker);
}
