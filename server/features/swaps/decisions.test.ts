import { auditEndpoints } from '@rotaloom/core/contract/audit';
import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { requireComplianceType } from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import {
  acceptAssignment,
  createAcceptedAssignment,
  createPublishedShift,
} from '@rotaloom/test/scheduling';
import {
  approveSwap,
  createAgreedSwap,
  createSwapFixture,
  listAcceptedMemberIds,
  listSwaps,
  offerSwap,
} from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const SHIFT_TEXT = 'Carer at Elm House, Tue 12 Jan, 09:00–17:00';

async function createPendingFixture() {
  const fixture = await createSwapFixture(server);
  const { initiator, assignment, target } = fixture;
  return {
    ...fixture,
    swap: await createAgreedSwap(initiator, assignment, target),
  };
}

type PendingFixture = Awaited<ReturnType<typeof createPendingFixture>>;

describe('approving a swap', () => {
  it("snapshots the rate at completion for the target's assignment", async () => {
    const { agency, manager, target, swap } = await createPendingFixture();
    await agency.admin.patch(`/jobs/${agency.jobId}`, {
      payRate: '13.00',
      payUnit: 'hour',
    });
    await approveSwap(manager, swap);
    const { items } = await target.call(assignmentEndpoints.list);
    expect(items).toMatchObject([
      { shiftId: swap.shift.id, status: 'accepted', rateSnapshot: '13.00' },
    ]);
  });

  it('notifies both parties', async () => {
    const { manager, initiator, target, swap } = await createPendingFixture();
    await approveSwap(manager, swap);
    expect(await listNotificationTexts(initiator, 'swap_updated')).toContain(
      `Swap confirmed. Ben Costa now works ${SHIFT_TEXT}.`,
    );
    expect(await listNotificationTexts(target, 'swap_updated')).toEqual([
      `Swap confirmed. You now work ${SHIFT_TEXT}.`,
    ]);
  });

  it("records each step in the shift's history", async () => {
    const { manager, swap } = await createPendingFixture();
    await approveSwap(manager, swap);
    const { items } = await manager.call(auditEndpoints.listForShift, {
      params: { id: swap.shift.id },
    });
    expect(items.slice(0, 3).map(({ action }) => action)).toEqual([
      'swap.approved',
      'swap.accepted',
      'swap.offered',
    ]);
  });

  it('is possible a minute before the start', async () => {
    const { manager, swap } = await createPendingFixture();
    await server.setTime('2027-01-12T08:59:00Z');
    expect((await approveSwap(manager, swap)).status).toBe('approved');
  });

  it('is rejected at the start', async () => {
    const { manager, swap } = await createPendingFixture();
    await server.setTime(swap.shift.start);
    expect(
      (await manager.post(`/swaps/${swap.id}/approve`)).body,
    ).toMatchObject({ status: 409, code: 'too_late' });
  });

  it('is rejected before the target has accepted', async () => {
    const { manager, initiator, target, assignment } =
      await createSwapFixture(server);
    const swap = await offerSwap(initiator, assignment, target);
    expect(
      (await manager.post(`/swaps/${swap.id}/approve`)).body,
    ).toMatchObject({ status: 409, code: 'swap_not_agreed' });
  });

  it('gives the reason and leaves the shift with the initiator when the target has become ineligible', async () => {
    const { agency, manager, initiator, swap } = await createPendingFixture();
    await requireComplianceType(server, agency);
    expect(
      (await manager.post(`/swaps/${swap.id}/approve`)).body,
    ).toMatchObject({ code: 'not_eligible', reasons: ['compliance'] });
    expect(await listAcceptedMemberIds(agency, swap.shift)).toEqual([
      initiator.id,
    ]);
  });

  it('completes only one of two overlapping swaps to the same target', async () => {
    const { agency, manager, target, swap } = await createPendingFixture();
    const otherInitiator = await agency.addMember();
    const otherAssignment = await createAcceptedAssignment(
      agency,
      otherInitiator,
      {
        start: '2027-01-12T14:00:00.000Z',
      },
    );
    const otherSwap = await createAgreedSwap(
      otherInitiator,
      otherAssignment,
      target,
    );

    const responses = await Promise.all([
      manager.post(`/swaps/${swap.id}/approve`),
      agency.admin.post(`/swaps/${otherSwap.id}/approve`),
    ]);

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
      { status: 409, body: { code: 'not_eligible', reasons: ['overlap'] } },
    ]);
    expect((await target.call(assignmentEndpoints.list)).items).toHaveLength(1);
  });

  it('forbids a manager to approve their own swap', async () => {
    const { manager, initiator, assignment } = await createSwapFixture(server);
    const swap = await createAgreedSwap(initiator, assignment, manager);
    expect(
      (await manager.post(`/swaps/${swap.id}/approve`)).body,
    ).toMatchObject({ status: 403, code: 'own_approval' });
  });

  it('allows and audits self-approval when every approver is a party', async () => {
    const { agency, manager } = await createSwapFixture(server);
    const { admin, jobId, locationId } = agency;
    await admin.patch(`/members/${admin.id}`, {
      jobIds: [jobId],
      locationIds: [locationId],
    });
    const swap = await createAgreedSwap(
      admin,
      await createAcceptedAssignment(agency, admin),
      manager,
    );
    await approveSwap(admin, swap);
    const { items } = await admin.call(auditEndpoints.list);
    expect(items.slice(0, 2).map(({ action }) => action)).toEqual([
      'swap.approved',
      'member.self_approved',
    ]);
  });

  it("asks the Admin to approve the location manager's own swap", async () => {
    const { agency, manager, initiator, assignment } =
      await createSwapFixture(server);
    await createAgreedSwap(initiator, assignment, manager);
    expect(
      await listNotificationTexts(agency.admin, 'swap_pending_approval'),
    ).toHaveLength(1);
    expect(
      await listNotificationTexts(manager, 'swap_pending_approval'),
    ).toEqual([]);
  });
});

it("does not pass the initiator's compliance override to the target", async () => {
  const { agency, initiator, target } = await createSwapFixture(server);
  await requireComplianceType(server, agency);
  const shift = await createPublishedShift(agency, {
    start: '2027-01-13T09:00:00.000Z',
  });
  const assignment = await agency.admin.call(assignmentEndpoints.create, {
    body: {
      shiftId: shift.id,
      memberId: initiator.id,
      overrideReason: 'Seen on paper',
    },
  });
  await acceptAssignment(initiator, assignment);
  const swap = await offerSwap(initiator, assignment);
  expect((await target.post(`/swaps/${swap.id}/accept`)).body).toMatchObject({
    code: 'not_eligible',
    reasons: ['compliance'],
  });
});

describe("a manager's rejection", () => {
  it('requires a reason', async () => {
    const { manager, swap } = await createPendingFixture();
    expect(
      (await manager.post(`/swaps/${swap.id}/reject`, { reason: ' ' })).body,
    ).toMatchObject({ status: 400, errors: { reason: 'Give a reason' } });
  });

  it('sends the reason to both parties', async () => {
    const { manager, initiator, target, swap } = await createPendingFixture();
    await manager.post(`/swaps/${swap.id}/reject`, {
      reason: 'Ben needs an induction.',
    });
    const expected = `Maya Patel turned down the swap of ${SHIFT_TEXT}. Reason: Ben needs an induction.`;
    expect(await listNotificationTexts(initiator, 'swap_updated')).toContain(
      expected,
    );
    expect(await listNotificationTexts(target, 'swap_updated')).toEqual([
      expected,
    ]);
  });
});

describe('expiry', () => {
  it('shows at the start although no job has run', async () => {
    const { manager, initiator, swap } = await createPendingFixture();
    await server.setTime(swap.shift.start);
    expect(await listSwaps(initiator, 'mine')).toMatchObject([
      { status: 'expired' },
    ]);
    expect(await listSwaps(manager, 'approvals')).toEqual([]);
  });

  it('notifies once although the job runs twice', async () => {
    const { target, swap } = await createPendingFixture();
    await server.setTime(swap.shift.start);
    await Promise.all([server.runNightlyJob(), server.runNightlyJob()]);
    expect(await listNotificationTexts(target, 'swap_updated')).toEqual([
      `The swap of ${SHIFT_TEXT} was not settled in time, so Ann Reid keeps the shift.`,
    ]);
  });
});

describe('a live swap', () => {
  const changes: Record<string, (fixture: PendingFixture) => Promise<unknown>> =
    {
      'the shift moves': ({ manager, swap }) =>
        manager.patch(`/shifts/${swap.shift.id}`, {
          start: '2027-01-12T10:00:00Z',
          reconfirm: false,
        }),
      'the shift is cancelled': ({ manager, swap }) =>
        manager.post(`/shifts/${swap.shift.id}/cancel`),
      'the initiator declines': ({ initiator, assignment }) =>
        initiator.post(`/assignments/${assignment.id}/decline`, {
          reason: 'Unwell',
        }),
      'the initiator is removed': ({ agency, initiator }) =>
        agency.admin.delete(`/members/${initiator.id}`),
    };

  it.each(Object.entries(changes))(
    'is cancelled, with one notification to the target, when %s',
    async (_name, applyChange) => {
      const fixture = await createPendingFixture();
      await applyChange(fixture);
      expect(await listSwaps(fixture.target, 'mine')).toMatchObject([
        { status: 'cancelled' },
      ]);
      expect(
        await listNotificationTexts(fixture.target, 'swap_updated'),
      ).toHaveLength(1);
    },
  );

  it('is cancelled when the target is removed', async () => {
    const { agency, initiator, target } = await createPendingFixture();
    await agency.admin.delete(`/members/${target.id}`);
    expect(await listSwaps(initiator, 'mine')).toMatchObject([
      { status: 'cancelled' },
    ]);
  });
});
