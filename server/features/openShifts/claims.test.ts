import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import { createAgency } from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import {
  assignMember,
  createAcceptedAssignment,
  createPublishedShift,
} from '@rotaloom/test/scheduling';
import { claimShift, listAcceptedMemberIds } from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const SHIFT_TEXT = 'Carer at Elm House, Tue 12 Jan, 09:00–17:00';

async function createClaimFixture() {
  const agency = await createAgency(server);
  const manager = await agency.addMember({ role: 'manager' });
  const worker = await agency.addMember({ displayName: 'Ann Reid' });
  const shift = await createPublishedShift(agency, { open: 'manager_picks' });
  return {
    agency,
    manager,
    worker,
    shift,
    claim: await claimShift(worker, shift),
  };
}

describe('a claim on a shift whose manager picks', () => {
  it('is pending and books nobody', async () => {
    const { agency, shift, claim } = await createClaimFixture();
    expect(claim.status).toBe('pending');
    expect(await listAcceptedMemberIds(agency, shift)).toEqual([]);
  });

  it("shows on the claimant's board", async () => {
    const { worker, claim } = await createClaimFixture();
    expect((await worker.call(openShiftEndpoints.list)).items).toMatchObject([
      { claimId: claim.id },
    ]);
  });

  it("is listed for the manager with the claimant's hours and warnings", async () => {
    const { agency, manager, worker, shift } = await createClaimFixture();
    await createAcceptedAssignment(agency, worker, {
      start: '2027-01-12T22:00:00.000Z',
    });
    const { items } = await manager.call(openShiftEndpoints.listClaims, {
      query: { shiftId: shift.id },
    });
    expect(items).toMatchObject([
      {
        displayName: 'Ann Reid',
        weekHours: 8,
        reasons: [],
        warnings: ['Only 5 h rest after this shift'],
      },
    ]);
  });

  it('cannot be repeated', async () => {
    const { worker, shift } = await createClaimFixture();
    expect((await worker.post(`/shifts/${shift.id}/claim`)).body).toMatchObject(
      { code: 'already_claimed' },
    );
  });

  it('requires eligibility', async () => {
    const { agency, shift } = await createClaimFixture();
    const colleague = await agency.addMember({ jobIds: [] });
    expect(
      (await colleague.post(`/shifts/${shift.id}/claim`)).body,
    ).toMatchObject({ code: 'not_eligible', reasons: ['job'] });
  });

  it('books and notifies the claimant when approved', async () => {
    const { agency, manager, worker, shift, claim } =
      await createClaimFixture();
    await manager.post(`/claims/${claim.id}/approve`);
    expect(await listAcceptedMemberIds(agency, shift)).toEqual([worker.id]);
    expect(await listNotificationTexts(worker, 'shift_booked')).toEqual([
      `The shift is yours: ${SHIFT_TEXT}.`,
    ]);
  });

  it('is rejected when another claimant gets the last vacancy', async () => {
    const { agency, manager, worker, shift } = await createClaimFixture();
    const otherClaim = await claimShift(await agency.addMember(), shift);
    await manager.post(`/claims/${otherClaim.id}/approve`);
    expect(await listNotificationTexts(worker, 'claim_rejected')).toEqual([
      `Your request has ended, as the shift was filled or changed: ${SHIFT_TEXT}.`,
    ]);
  });

  it('notifies the claimant when rejected', async () => {
    const { manager, worker, claim } = await createClaimFixture();
    await manager.post(`/claims/${claim.id}/reject`);
    expect(await listNotificationTexts(worker, 'claim_rejected')).toEqual([
      `You were not picked this time for ${SHIFT_TEXT}.`,
    ]);
  });

  it('cannot be approved after it is withdrawn', async () => {
    const { manager, worker, claim } = await createClaimFixture();
    await worker.post(`/claims/${claim.id}/withdraw`);
    expect(
      (await manager.post(`/claims/${claim.id}/approve`)).body,
    ).toMatchObject({ code: 'claim_closed' });
  });

  it('cannot be withdrawn by a colleague', async () => {
    const { agency, claim } = await createClaimFixture();
    const colleague = await agency.addMember();
    expect((await colleague.post(`/claims/${claim.id}/withdraw`)).status).toBe(
      403,
    );
  });

  it('cannot be approved after the shift has moved', async () => {
    const { manager, shift, claim } = await createClaimFixture();
    await manager.patch(`/shifts/${shift.id}`, {
      start: '2027-01-12T06:00:00Z',
    });
    expect(
      (await manager.post(`/claims/${claim.id}/approve`)).body,
    ).toMatchObject({ code: 'claim_closed' });
  });

  it('cannot be approved by its claimant', async () => {
    const { manager, shift } = await createClaimFixture();
    const claim = await claimShift(manager, shift);
    expect(
      (await manager.post(`/claims/${claim.id}/approve`)).body,
    ).toMatchObject({ status: 403, code: 'own_approval' });
  });

  it('ends without a rejection notice when the claimant is assigned directly', async () => {
    const { agency, manager, worker, shift } = await createClaimFixture();
    await assignMember(agency, shift, worker);
    await server.runNightlyJob();
    expect((await manager.call(openShiftEndpoints.listClaims)).items).toEqual(
      [],
    );
    expect(await listNotificationTexts(worker, 'claim_rejected')).toEqual([]);
  });

  it('is rejected by the background job after the shift has ended', async () => {
    const { worker, shift } = await createClaimFixture();
    await server.setTime(shift.end);
    await server.runNightlyJob();
    expect(await listNotificationTexts(worker, 'claim_rejected')).toHaveLength(
      1,
    );
  });
});
