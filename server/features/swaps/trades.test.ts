import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { createAcceptedAssignment } from '@rotaloom/test/scheduling';
import {
  acceptSwap,
  approveSwap,
  createSwapFixture,
  listAcceptedMemberIds,
  listSwaps,
  offerSwap,
  proposeTrade,
} from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();

/** The initiator has offered Tuesday 09:00–17:00 to the target, who then accepted a shift at `returnStart`. */
async function createTradeFixture(returnStart = '2027-01-14T09:00:00.000Z') {
  const fixture = await createSwapFixture(server);
  const { agency, initiator, target, assignment } = fixture;
  const swap = await offerSwap(initiator, assignment, target);
  const returnAssignment = await createAcceptedAssignment(agency, target, {
    start: returnStart,
  });
  return { ...fixture, swap, returnAssignment };
}

describe('a trade', () => {
  it('asks the initiator to respond', async () => {
    const { initiator, target, swap, returnAssignment } =
      await createTradeFixture();
    await proposeTrade(target, swap, returnAssignment);
    expect(await listNotificationTexts(initiator, 'swap_offered')).toEqual([
      'Ben Costa will take Carer at Elm House, Tue 12 Jan, 09:00–17:00 if you take Carer at Elm House, Thu 14 Jan, 09:00–17:00.',
    ]);
  });

  it('cannot be accepted by its proposer', async () => {
    const { target, swap, returnAssignment } = await createTradeFixture();
    await proposeTrade(target, swap, returnAssignment);
    expect((await target.post(`/swaps/${swap.id}/accept`)).body).toMatchObject({
      status: 409,
      code: 'swap_not_agreed',
    });
  });

  it.each([
    ['on different days', '2027-01-14T09:00:00.000Z'],
    ['that overlap', '2027-01-12T14:00:00.000Z'],
  ])('exchanges two shifts %s', async (_name, returnStart) => {
    const { agency, manager, initiator, target, swap, returnAssignment } =
      await createTradeFixture(returnStart);
    await proposeTrade(target, swap, returnAssignment);
    await approveSwap(manager, await acceptSwap(initiator, swap));
    expect(await listAcceptedMemberIds(agency, swap.shift)).toEqual([
      target.id,
    ]);
    expect(await listAcceptedMemberIds(agency, returnAssignment.shift)).toEqual(
      [initiator.id],
    );
  });

  it('is allowed between two people at their weekly caps', async () => {
    const { agency, manager, initiator, target, swap, returnAssignment } =
      await createTradeFixture();
    for (const { id } of [initiator, target])
      await agency.admin.patch(`/members/${id}`, { maxWeeklyHours: 8 });
    await proposeTrade(target, swap, returnAssignment);
    await acceptSwap(initiator, swap);
    expect((await approveSwap(manager, swap)).status).toBe('approved');
  });

  it('moves neither shift when the return half fails', async () => {
    const { agency, manager, initiator, target, swap, returnAssignment } =
      await createTradeFixture();
    await proposeTrade(target, swap, returnAssignment);
    await acceptSwap(initiator, swap);
    await createAcceptedAssignment(agency, initiator, {
      start: returnAssignment.shift.start,
    });

    expect(
      (await manager.post(`/swaps/${swap.id}/approve`)).body,
    ).toMatchObject({ code: 'not_eligible', reasons: ['overlap'] });
    expect(await listAcceptedMemberIds(agency, swap.shift)).toEqual([
      initiator.id,
    ]);
    expect(await listAcceptedMemberIds(agency, returnAssignment.shift)).toEqual(
      [target.id],
    );
  });

  it('stays a plain offer when the initiator cannot work the return shift', async () => {
    const { agency, initiator, target, swap, returnAssignment } =
      await createTradeFixture();
    await createAcceptedAssignment(agency, initiator, {
      start: returnAssignment.shift.start,
    });
    const { body } = await target.post(`/swaps/${swap.id}/trade`, {
      assignmentId: returnAssignment.id,
    });
    expect(body).toMatchObject({
      code: 'not_eligible',
      detail: 'Ann Reid cannot work this shift.',
    });
    expect(await listSwaps(target, 'mine')).toMatchObject([
      { status: 'pending_target', returnAssignmentId: null },
    ]);
  });

  it('rejects a return shift that is in another live swap', async () => {
    const { target, swap, returnAssignment } = await createTradeFixture();
    await offerSwap(target, returnAssignment);
    const { body } = await target.post(`/swaps/${swap.id}/trade`, {
      assignmentId: returnAssignment.id,
    });
    expect(body).toMatchObject({ code: 'swap_exists' });
  });

  it('keeps its return shift out of other swaps', async () => {
    const { target, swap, returnAssignment } = await createTradeFixture();
    await proposeTrade(target, swap, returnAssignment);
    expect(
      (await target.post('/swaps', { assignmentId: returnAssignment.id })).body,
    ).toMatchObject({ code: 'swap_exists' });
  });

  it('can be rejected by the initiator', async () => {
    const { initiator, target, swap, returnAssignment } =
      await createTradeFixture();
    await proposeTrade(target, swap, returnAssignment);
    expect(
      (await initiator.post(`/swaps/${swap.id}/reject`)).body,
    ).toMatchObject({
      status: 'rejected',
    });
  });

  it('is cancelled with its return shift', async () => {
    const { manager, initiator, target, swap, returnAssignment } =
      await createTradeFixture();
    await proposeTrade(target, swap, returnAssignment);
    await manager.post(`/shifts/${returnAssignment.shiftId}/cancel`);
    expect(await listSwaps(initiator, 'mine')).toMatchObject([
      { status: 'cancelled' },
    ]);
  });

  it('expires at the earlier start, after which the initiator can offer again', async () => {
    const { initiator, target, assignment, swap, returnAssignment } =
      await createTradeFixture('2027-01-11T09:00:00.000Z');
    await proposeTrade(target, swap, returnAssignment);
    await server.setTime(returnAssignment.shift.start);
    await offerSwap(initiator, assignment);
    expect(
      (await listSwaps(initiator, 'mine')).map(({ status }) => status),
    ).toEqual(['open', 'expired']);
  });

  it('needs an approver of both locations', async () => {
    const { agency, manager, initiator, target, assignment } =
      await createSwapFixture(server);
    const { id: locationId } = await agency.admin.call(
      locationEndpoints.create,
      { body: { name: 'Quayside' } },
    );
    for (const { id } of [initiator, target])
      await agency.admin.patch(`/members/${id}`, {
        locationIds: [agency.locationId, locationId],
      });
    const swap = await offerSwap(initiator, assignment, target);
    await proposeTrade(
      target,
      swap,
      await createAcceptedAssignment(agency, target, { locationId }),
    );
    await acceptSwap(initiator, swap);

    expect(await listSwaps(manager, 'approvals')).toEqual([]);
    expect((await manager.post(`/swaps/${swap.id}/approve`)).status).toBe(403);
    expect((await approveSwap(agency.admin, swap)).status).toBe('approved');
  });
});
