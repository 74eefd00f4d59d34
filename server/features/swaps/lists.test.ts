import { swapEndpoints } from '@rotaloom/core/contract/swaps';
import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import { createAcceptedAssignment } from '@rotaloom/test/scheduling';
import {
  approveSwap,
  createAgreedSwap,
  createSwapFixture,
  listSwaps,
  offerSwap,
} from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();

describe('the board', () => {
  it("shows the current pay and not the initiator's snapshot", async () => {
    const { agency, initiator, target, assignment } =
      await createSwapFixture(server);
    await offerSwap(initiator, assignment);
    await agency.admin.patch(`/jobs/${agency.jobId}`, {
      payRate: '13.00',
      payUnit: 'hour',
    });
    const swaps = await listSwaps(target, 'board');
    expect(swaps).toMatchObject([
      { fromDisplayName: 'Ann Reid', shift: { rate: '13.00', pay: '104.00' } },
    ]);
    expect(JSON.stringify(swaps)).not.toContain('"12.00"');
  });

  it("omits the viewer's own offer", async () => {
    const { initiator, assignment } = await createSwapFixture(server);
    await offerSwap(initiator, assignment);
    expect(await listSwaps(initiator, 'board')).toEqual([]);
  });

  it('omits an offer for which the viewer is ineligible', async () => {
    const { agency, initiator, assignment } = await createSwapFixture(server);
    await offerSwap(initiator, assignment);
    expect(
      await listSwaps(await agency.addMember({ jobIds: [] }), 'board'),
    ).toEqual([]);
  });

  it('omits an offer within the notice period', async () => {
    const { initiator, target, assignment } = await createSwapFixture(server);
    await offerSwap(initiator, assignment);
    await server.setTime('2027-01-12T07:00:00Z');
    expect(await listSwaps(target, 'board')).toEqual([]);
  });
});

describe("one's own swaps", () => {
  it('are listed for the two parties only', async () => {
    const { agency, initiator, target, assignment } =
      await createSwapFixture(server);
    const { id } = await offerSwap(initiator, assignment, target);
    expect(await listSwaps(initiator, 'mine')).toMatchObject([{ id }]);
    expect(await listSwaps(target, 'mine')).toMatchObject([{ id }]);
    expect(await listSwaps(await agency.addMember(), 'mine')).toEqual([]);
  });

  it('quote no pay once they are decided', async () => {
    const { manager, initiator, target, assignment } =
      await createSwapFixture(server);
    await approveSwap(
      manager,
      await createAgreedSwap(initiator, assignment, target),
    );
    expect(await listSwaps(target, 'mine')).toMatchObject([
      { shift: { rate: null, pay: null } },
    ]);
  });

  it("hide the target's rate from the initiator", async () => {
    const { manager, initiator, target, assignment } =
      await createSwapFixture(server);
    await approveSwap(
      manager,
      await createAgreedSwap(initiator, assignment, target),
    );
    expect(await listSwaps(initiator, 'mine')).toMatchObject([
      { shift: { rate: null, pay: null } },
    ]);
  });
});

describe('approvals', () => {
  it('are forbidden to workers', async () => {
    const { initiator } = await createSwapFixture(server);
    expect((await initiator.get('/swaps?view=approvals')).status).toBe(403);
  });

  it("omit other locations' swaps", async () => {
    const { agency, initiator, target, assignment } =
      await createSwapFixture(server);
    await createAgreedSwap(initiator, assignment, target);
    const otherManager = await agency.addMember({
      role: 'manager',
      locationIds: [],
    });
    expect(await listSwaps(otherManager, 'approvals')).toEqual([]);
  });

  it('show the cost of a rate that has risen since the initiator accepted', async () => {
    const { agency, manager, initiator, target, assignment } =
      await createSwapFixture(server);
    await createAgreedSwap(initiator, assignment, target);
    await agency.admin.patch(`/jobs/${agency.jobId}`, {
      payRate: '13.00',
      payUnit: 'hour',
    });
    expect(await listSwaps(manager, 'approvals')).toMatchObject([
      { impact: { costChange: '8.00', overtimeChange: '0.00' } },
    ]);
  });

  it("show the overtime and both people's hours when the target would pass 40 hours", async () => {
    const { agency, manager, initiator, target, assignment } =
      await createSwapFixture(server);
    await agency.admin.patch(`/jobs/${agency.jobId}`, {
      overtimeMultiplier: '1.5',
    });
    for (const day of [13, 14, 15, 16])
      await createAcceptedAssignment(agency, target, {
        start: `2027-01-${day}T09:00:00.000Z`,
        end: `2027-01-${day}T18:00:00.000Z`,
      });
    await createAgreedSwap(initiator, assignment, target);

    const [swap] = await listSwaps(manager, 'approvals');

    expect(swap?.impact).toMatchObject({
      costChange: '0.00',
      overtimeChange: '24.00',
      parties: [
        { displayName: 'Ann Reid', hoursBefore: 8, hoursAfter: 0 },
        { displayName: 'Ben Costa', hoursBefore: 36, hoursAfter: 44 },
      ],
    });
  });
});

it('pages 51 swaps without a gap or a repeat, on the board and for their initiator', async () => {
  const { agency, initiator, target, assignment } =
    await createSwapFixture(server);
  await Promise.all(
    Array.from({ length: 51 }, async (_, index) => {
      const start = addMilliseconds(
        assignment.shift.start,
        (index + 1) * 7 * DAY_MS,
      );
      return offerSwap(
        initiator,
        await createAcceptedAssignment(agency, initiator, { start }),
      );
    }),
  );

  for (const [member, view] of [
    [target, 'board'],
    [initiator, 'mine'],
  ] as const) {
    const firstPage = await member.call(swapEndpoints.list, {
      query: { view },
    });
    const lastPage = await member.call(swapEndpoints.list, {
      query: { view, cursor: firstPage.nextCursor! },
    });
    const swapIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect([firstPage.total, swapIds.length, new Set(swapIds).size]).toEqual([
      51, 51, 51,
    ]);
  }
});
