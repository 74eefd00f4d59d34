import { listNotificationTexts } from '@rotaloom/test/notifications';
import {
  assignMember,
  createOfferedAssignment,
} from '@rotaloom/test/scheduling';
import {
  acceptSwap,
  createAgreedSwap,
  createSwapFixture,
  listSwaps,
  offerSwap,
} from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const SHIFT_TEXT = 'Carer at Elm House, Tue 12 Jan, 09:00–17:00';

describe('offering a shift', () => {
  it('starts a board offer as open', async () => {
    const { agency, initiator, assignment } = await createSwapFixture(server);
    expect(
      await initiator.post('/swaps', { assignmentId: assignment.id }),
    ).toMatchObject({
      status: 201,
      body: {
        orgId: agency.id,
        assignmentId: assignment.id,
        fromMemberId: initiator.id,
        toMemberId: null,
        status: 'open',
        reason: null,
      },
    });
  });

  it('notifies an eligible colleague of a board offer', async () => {
    const { initiator, target, assignment } = await createSwapFixture(server);
    await offerSwap(initiator, assignment);
    expect(await listNotificationTexts(target, 'swap_posted')).toEqual([
      `Ann Reid has put a shift you can work on the board: ${SHIFT_TEXT}.`,
    ]);
  });

  it('does not notify an ineligible colleague of a board offer', async () => {
    const { agency, initiator, assignment } = await createSwapFixture(server);
    const colleague = await agency.addMember({ jobIds: [] });
    await offerSwap(initiator, assignment);
    expect(await listNotificationTexts(colleague, 'swap_posted')).toEqual([]);
  });

  it('does not notify again when a shift is posted a second time', async () => {
    const { initiator, target, assignment } = await createSwapFixture(server);
    const { id } = await offerSwap(initiator, assignment);
    await initiator.post(`/swaps/${id}/cancel`);
    await offerSwap(initiator, assignment);
    expect(await listNotificationTexts(target, 'swap_posted')).toHaveLength(1);
  });

  it('starts a directed offer as pending_target and notifies the target', async () => {
    const { initiator, target, assignment } = await createSwapFixture(server);
    expect(await offerSwap(initiator, assignment, target)).toMatchObject({
      status: 'pending_target',
      toMemberId: target.id,
    });
    expect(await listNotificationTexts(target, 'swap_offered')).toEqual([
      `Ann Reid has offered you a shift: ${SHIFT_TEXT}.`,
    ]);
  });

  it('rejects an ineligible target without revealing the reasons', async () => {
    const { agency, initiator, assignment } = await createSwapFixture(server);
    const colleague = await agency.addMember({
      displayName: 'Cy Lam',
      jobIds: [],
    });
    const { body } = await initiator.post('/swaps', {
      assignmentId: assignment.id,
      toMemberId: colleague.id,
    });
    expect(body).toEqual({
      status: 409,
      title: 'Conflict',
      code: 'not_eligible',
      detail: 'Cy Lam cannot work this shift.',
    });
  });

  it('rejects a target who is already on the shift', async () => {
    const { agency, initiator, target, assignment } = await createSwapFixture(
      server,
      { headcount: 2 },
    );
    await assignMember(agency, assignment.shift, target);
    const { body } = await initiator.post('/swaps', {
      assignmentId: assignment.id,
      toMemberId: target.id,
    });
    expect(body).toMatchObject({ status: 409, code: 'not_eligible' });
  });

  it('rejects the initiator as the target', async () => {
    const { initiator, assignment } = await createSwapFixture(server);
    const { body } = await initiator.post('/swaps', {
      assignmentId: assignment.id,
      toMemberId: initiator.id,
    });
    expect(body).toMatchObject({ status: 409, code: 'not_eligible' });
  });

  it('rejects an assignment that is not accepted', async () => {
    const { agency, target } = await createSwapFixture(server);
    const offer = await createOfferedAssignment(agency, target);
    const { body } = await target.post('/swaps', { assignmentId: offer.id });
    expect(body).toMatchObject({ status: 409, code: 'not_accepted' });
  });

  it("rejects a colleague's assignment", async () => {
    const { target, assignment } = await createSwapFixture(server);
    expect(
      (await target.post('/swaps', { assignmentId: assignment.id })).status,
    ).toBe(403);
  });

  it('creates one live swap from two simultaneous requests', async () => {
    const { initiator, target, assignment } = await createSwapFixture(server);
    const responses = await Promise.all([
      initiator.post('/swaps', { assignmentId: assignment.id }),
      initiator.post('/swaps', {
        assignmentId: assignment.id,
        toMemberId: target.id,
      }),
    ]);
    expect(responses.filter(({ status }) => status !== 201)).toMatchObject([
      { status: 409, body: { code: 'swap_exists' } },
    ]);
  });
});

describe('the notice period for a 12:00 start', () => {
  const start = '2027-01-12T12:00:00.000Z';
  const tooLate = { status: 409, body: { code: 'too_late' } };

  it.each([
    ['09:59', { status: 201 }],
    ['10:00', tooLate],
  ])('responds to an offer at %s with %j', async (time, expected) => {
    const { initiator, assignment } = await createSwapFixture(server, {
      start,
    });
    await server.setTime(`2027-01-12T${time}:00Z`);
    expect(
      await initiator.post('/swaps', { assignmentId: assignment.id }),
    ).toMatchObject(expected);
  });

  it.each([
    ['09:59', { status: 200 }],
    ['10:00', tooLate],
  ])('responds to an accept at %s with %j', async (time, expected) => {
    const { initiator, target, assignment } = await createSwapFixture(server, {
      start,
    });
    const swap = await offerSwap(initiator, assignment);
    await server.setTime(`2027-01-12T${time}:00Z`);
    expect(await target.post(`/swaps/${swap.id}/accept`)).toMatchObject(
      expected,
    );
  });
});

describe('cancelling a swap', () => {
  it('is possible until approval', async () => {
    const { initiator, target, assignment } = await createSwapFixture(server);
    const swap = await createAgreedSwap(initiator, assignment, target);
    expect(
      (await initiator.post(`/swaps/${swap.id}/cancel`)).body,
    ).toMatchObject({
      status: 'cancelled',
    });
  });

  it('notifies the target', async () => {
    const { initiator, target, assignment } = await createSwapFixture(server);
    const swap = await createAgreedSwap(initiator, assignment, target);
    await initiator.post(`/swaps/${swap.id}/cancel`);
    expect(await listNotificationTexts(target, 'swap_updated')).toEqual([
      `Ann Reid has cancelled the swap of ${SHIFT_TEXT}.`,
    ]);
  });

  it('is rejected after completion', async () => {
    const { initiator, target, assignment } = await createSwapFixture(server, {
      swapNeedsApproval: false,
    });
    const swap = await acceptSwap(
      target,
      await offerSwap(initiator, assignment),
    );
    expect(
      (await initiator.post(`/swaps/${swap.id}/cancel`)).body,
    ).toMatchObject({
      status: 409,
      code: 'swap_closed',
    });
  });

  it('allows the shift to be offered again', async () => {
    const { initiator, assignment } = await createSwapFixture(server);
    const swap = await offerSwap(initiator, assignment);
    await initiator.post(`/swaps/${swap.id}/cancel`);
    await offerSwap(initiator, assignment);
    expect(
      (await listSwaps(initiator, 'mine')).map(({ status }) => status),
    ).toEqual(['open', 'cancelled']);
  });
});
