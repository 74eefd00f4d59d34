import { listNotificationTexts } from '@rotaloom/test/notifications';
import {
  createAcceptedAssignment,
  getAssignment,
} from '@rotaloom/test/scheduling';
import {
  addWorkers,
  createAgreedSwap,
  createSwapFixture,
  listAcceptedMemberIds,
  offerSwap,
} from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const SHIFT_TEXT = 'Carer at Elm House, Tue 12 Jan, 09:00–17:00';

describe('responding to an offer', () => {
  it('completes at once when approval is off', async () => {
    const { agency, initiator, target, assignment } = await createSwapFixture(
      server,
      { swapNeedsApproval: false },
    );
    expect((await createAgreedSwap(initiator, assignment, target)).status).toBe(
      'approved',
    );
    expect((await getAssignment(agency, assignment))?.status).toBe(
      'swapped_out',
    );
    expect(await listAcceptedMemberIds(agency, assignment.shift)).toEqual([
      target.id,
    ]);
  });

  it('notifies the manager of a swap that needed no approval', async () => {
    const { manager, initiator, target, assignment } = await createSwapFixture(
      server,
      { swapNeedsApproval: false },
    );
    await createAgreedSwap(initiator, assignment, target);
    expect(await listNotificationTexts(manager, 'shift_swapped')).toEqual([
      `Ben Costa has taken over from Ann Reid: ${SHIFT_TEXT}.`,
    ]);
  });

  it('leaves the shift with the initiator while approval is pending', async () => {
    const { agency, initiator, target, assignment } =
      await createSwapFixture(server);
    expect((await createAgreedSwap(initiator, assignment, target)).status).toBe(
      'pending_manager',
    );
    expect(await listAcceptedMemberIds(agency, assignment.shift)).toEqual([
      initiator.id,
    ]);
  });

  it('notifies the initiator and the manager of an agreed swap', async () => {
    const { manager, initiator, target, assignment } =
      await createSwapFixture(server);
    await createAgreedSwap(initiator, assignment, target);
    expect(await listNotificationTexts(initiator, 'swap_updated')).toEqual([
      `Ben Costa has agreed to take ${SHIFT_TEXT}. It is yours until a manager approves.`,
    ]);
    expect(
      await listNotificationTexts(manager, 'swap_pending_approval'),
    ).toEqual([`Ann Reid would like Ben Costa to take ${SHIFT_TEXT}.`]);
  });

  it('lets the target reject without a reason', async () => {
    const { initiator, target, assignment } = await createSwapFixture(server);
    const swap = await offerSwap(initiator, assignment, target);
    expect((await target.post(`/swaps/${swap.id}/reject`)).body).toMatchObject({
      status: 'rejected',
    });
  });

  it('notifies the initiator when the target rejects', async () => {
    const { initiator, target, assignment } = await createSwapFixture(server);
    const swap = await offerSwap(initiator, assignment, target);
    await target.post(`/swaps/${swap.id}/reject`);
    expect(await listNotificationTexts(initiator, 'swap_updated')).toEqual([
      `Ben Costa turned down the swap of ${SHIFT_TEXT}.`,
    ]);
  });

  it.each(['accept', 'reject', 'cancel'])(
    'forbids a third worker to %s a directed offer',
    async (action) => {
      const { agency, initiator, target, assignment } =
        await createSwapFixture(server);
      const swap = await offerSwap(initiator, assignment, target);
      const colleague = await agency.addMember();
      expect((await colleague.post(`/swaps/${swap.id}/${action}`)).status).toBe(
        403,
      );
    },
  );

  it('rejects a target who is booked at the same time', async () => {
    const { agency, initiator, target, assignment } =
      await createSwapFixture(server);
    const swap = await offerSwap(initiator, assignment);
    await createAcceptedAssignment(agency, target);
    const { body } = await target.post(`/swaps/${swap.id}/accept`);
    expect(body).toMatchObject({ code: 'not_eligible', reasons: ['overlap'] });
  });

  it('rejects an accept whose seen rate is out of date', async () => {
    const { agency, initiator, target, assignment } =
      await createSwapFixture(server);
    const swap = await offerSwap(initiator, assignment);
    await agency.admin.patch(`/jobs/${agency.jobId}`, {
      payRate: '11.00',
      payUnit: 'hour',
    });
    const { start, end } = assignment.shift;
    const { body } = await target.post(`/swaps/${swap.id}/accept`, {
      seen: { start, end, rate: '12.00' },
    });
    expect(body).toMatchObject({
      code: 'terms_changed',
      terms: { rate: '11.00' },
    });
  });

  it.each([false, true])(
    'lets one of 50 simultaneous targets win when swapNeedsApproval is %s',
    async (swapNeedsApproval) => {
      const { agency, initiator, assignment } = await createSwapFixture(
        server,
        {
          swapNeedsApproval,
        },
      );
      const workers = await addWorkers(agency, 50);
      const { id } = await offerSwap(initiator, assignment);

      const responses = await Promise.all(
        workers.map((worker) => worker.post(`/swaps/${id}/accept`)),
      );

      const winnerIds = workers
        .filter((_, index) => responses[index]?.status === 200)
        .map((worker) => worker.id);
      expect(responses.filter(({ status }) => status !== 200)).toMatchObject(
        Array(49).fill({
          status: 409,
          body: {
            code: 'swap_taken',
            detail: 'Someone else took this shift first.',
          },
        }),
      );
      expect(await listAcceptedMemberIds(agency, assignment.shift)).toEqual(
        swapNeedsApproval ? [initiator.id] : winnerIds,
      );
    },
  );
});
