import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { requireComplianceType } from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { inviteMember, listAuditEntries } from '@rotaloom/test/people';
import {
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  createShift,
  getAssignment,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
const LATER_START = '2027-01-13T09:00:00.000Z';
let agency: Agency;
let manager: TestMember;
let worker: TestMember;
let offer: Awaited<ReturnType<typeof createOfferedAssignment>>;

beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager' });
  worker = await agency.addMember({ displayName: 'Ann Reid' });
  offer = await createOfferedAssignment(agency, worker, { headcount: 2 });
});

function acceptMany(assignments: { id: string }[], reason?: string) {
  return manager.call(assignmentEndpoints.acceptMany, {
    body: { assignmentIds: assignments.map(({ id }) => id), reason },
  });
}

describe('accepting many offers', () => {
  it('accepts each with a rate snapshot', async () => {
    const otherOffer = await assignMember(
      agency,
      offer.shift,
      await agency.addMember(),
    );
    expect(await acceptMany([offer, otherOffer])).toEqual({
      acceptedCount: 2,
      skipped: [],
    });
    expect(await getAssignment(agency, otherOffer)).toMatchObject({
      status: 'accepted',
      rateSnapshot: '12.00',
    });
  });

  it('snapshots the uplifts', async () => {
    const { body: uplift } = await agency.admin.post('/uplifts', {
      name: 'Tuesdays',
      multiplier: '1.5',
      weekdays: [2],
    });
    await acceptMany([offer]);
    await agency.admin.patch(`/uplifts/${uplift.id}`, { multiplier: '2' });
    const { items } = await worker.call(assignmentEndpoints.list);
    expect(items).toMatchObject([{ status: 'accepted', pay: '144.00' }]);
  });

  it('sends a worker one notification for all of their shifts', async () => {
    await acceptMany([
      await createOfferedAssignment(agency, worker, { start: LATER_START }),
      offer,
    ]);
    expect(await listNotificationTexts(worker, 'shift_booked')).toEqual([
      'Your manager has booked you on 2 shifts:\nCarer at Elm House, Tue 12 Jan, 09:00–17:00\nCarer at Elm House, Wed 13 Jan, 09:00–17:00',
    ]);
  });

  it('audits each acceptance once, also when it is repeated', async () => {
    await acceptMany([offer]);
    await acceptMany([offer]);
    expect(
      await listAuditEntries(server, agency, 'assignment.accepted_by_manager'),
    ).toMatchObject([{ actorId: manager.id, memberId: worker.id }]);
  });

  it('accepts only the earlier of two overlapping offers', async () => {
    const overlappingOffer = await createOfferedAssignment(agency, worker, {
      start: '2027-01-12T13:00:00.000Z',
    });
    expect(await acceptMany([overlappingOffer, offer])).toMatchObject({
      acceptedCount: 1,
      skipped: [{ code: 'not_eligible', shiftId: overlappingOffer.shiftId }],
    });
  });

  it('skips a worker who lacks a document', async () => {
    await requireComplianceType(server, agency);
    expect((await acceptMany([offer])).skipped).toMatchObject([
      { detail: 'Ann Reid cannot work this shift. No approved First aid.' },
    ]);
  });

  it('skips an offer that was declined', async () => {
    await worker.post(`/assignments/${offer.id}/decline`);
    expect((await acceptMany([offer])).skipped).toMatchObject([
      { code: 'offer_withdrawn' },
    ]);
  });

  it('skips a draft', async () => {
    const shift = await createShift(agency, {
      start: '2027-01-19T09:00:00.000Z',
    });
    const draft = await assignMember(agency, shift, worker);
    expect((await acceptMany([draft])).acceptedCount).toBe(0);
  });

  it('skips a shift that has ended if no reason is given', async () => {
    await server.setTime(offer.shift.end);
    expect((await acceptMany([offer])).skipped).toMatchObject([
      { code: 'shift_ended' },
    ]);
  });

  it('records a shift that has ended, with the reason', async () => {
    await server.setTime(offer.shift.end);
    await acceptMany([offer], 'Signed in on paper');
    expect(
      await listAuditEntries(server, agency, 'assignment.recorded'),
    ).toMatchObject([{ memberId: worker.id, reason: 'Signed in on paper' }]);
  });

  it("skips the manager's own past shift", async () => {
    const ownOffer = await assignMember(agency, offer.shift, manager);
    await server.setTime(offer.shift.end);
    expect((await acceptMany([ownOffer], 'Worked')).skipped).toMatchObject([
      { code: 'own_approval' },
    ]);
  });
});

describe("a rota's unanswered offers", () => {
  async function listUnanswered() {
    const params = { id: offer.shift.rotaId };
    return (await manager.call(assignmentEndpoints.listUnanswered, { params }))
      .items;
  }

  it('list a worker with no session first', async () => {
    const member = await inviteMember(agency, {
      displayName: 'Zoe Young',
      jobIds: [agency.jobId],
      locationIds: [agency.locationId],
    });
    await agency.admin.post('/members/activate', { memberIds: [member.id] });
    await assignMember(agency, offer.shift, member);
    expect(await listUnanswered()).toMatchObject([
      { displayName: 'Zoe Young', isSignedIn: false },
      { displayName: 'Ann Reid', isSignedIn: true },
    ]);
  });

  it('exclude accepted shifts', async () => {
    await createAcceptedAssignment(agency, worker, { start: LATER_START });
    expect(await listUnanswered()).toMatchObject([
      { offers: [{ id: offer.id, date: '2027-01-12' }] },
    ]);
  });

  it('exclude shifts that have ended', async () => {
    await server.setTime(offer.shift.end);
    expect(await listUnanswered()).toEqual([]);
  });
});
