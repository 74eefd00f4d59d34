import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import { createAgency } from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import {
  assignMember,
  createAcceptedAssignment,
  createPublishedShift,
  createShift,
  publishRota,
} from '@rotaloom/test/scheduling';
import {
  addWorkers,
  claimShift,
  listAcceptedMemberIds,
} from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const FIRST_COME = { open: 'first_come' } as const;
const WEDNESDAY_START = '2027-01-13T09:00:00.000Z';

async function createFixture() {
  const agency = await createAgency(server);
  const worker = await agency.addMember({ displayName: 'Ann Reid' });
  return { agency, admin: agency.admin, worker };
}

describe('opening shifts', () => {
  it('notifies eligible workers only', async () => {
    const { agency, admin, worker } = await createFixture();
    await agency.addMember({ jobIds: [] });
    const shift = await createPublishedShift(agency);
    expect(
      (await admin.post(`/shifts/${shift.id}/open`, FIRST_COME)).body,
    ).toEqual({ shiftCount: 1, notifiedCount: 1 });
    expect(await listNotificationTexts(worker, 'shifts_opened')).toEqual([
      'A shift you can work is on the board: Carer at Elm House, Tue 12 Jan, 09:00–17:00.',
    ]);
  });

  it('notifies once although the shift is opened and its rota published again', async () => {
    const { agency, admin, worker } = await createFixture();
    const shift = await createPublishedShift(agency);
    await admin.patch(`/shifts/${shift.id}`, FIRST_COME);
    await publishRota(agency, shift.rotaId);
    expect(
      (await admin.post(`/shifts/${shift.id}/open`, FIRST_COME)).body,
    ).toMatchObject({ notifiedCount: 0 });
    expect(await listNotificationTexts(worker, 'shifts_opened')).toHaveLength(
      1,
    );
  });

  it('notifies again after a dropout, except the worker who dropped out', async () => {
    const { agency, admin, worker } = await createFixture();
    const colleague = await agency.addMember();
    const shift = await createPublishedShift(agency, FIRST_COME);
    const assignment = await claimShift(worker, shift);
    await worker.post(`/assignments/${assignment.id}/decline`, {
      reason: 'Unwell',
    });
    await admin.post(`/shifts/${shift.id}/open`, FIRST_COME);
    expect(
      await listNotificationTexts(colleague, 'shifts_opened'),
    ).toHaveLength(2);
    expect(await listNotificationTexts(worker, 'shifts_opened')).toHaveLength(
      1,
    );
  });

  it('notifies a worker whose draft on the shift was cancelled', async () => {
    const { agency, admin, worker } = await createFixture();
    const shift = await createShift(agency, FIRST_COME);
    const draft = await assignMember(agency, shift, worker);
    await admin.post(`/assignments/${draft.id}/cancel`);
    await publishRota(agency, shift.rotaId);
    expect(await listNotificationTexts(worker, 'shifts_opened')).toHaveLength(
      1,
    );
  });

  it('notifies again when a full shift gains a vacancy', async () => {
    const { agency, admin, worker } = await createFixture();
    const shift = await createPublishedShift(agency, FIRST_COME);
    await claimShift(await agency.addMember(), shift);
    await admin.patch(`/shifts/${shift.id}`, { headcount: 2 });
    expect(await listNotificationTexts(worker, 'shifts_opened')).toHaveLength(
      2,
    );
  });

  it('notifies a worker whom a new time makes eligible', async () => {
    const { agency, admin, worker } = await createFixture();
    await createAcceptedAssignment(agency, worker);
    const shift = await createShift(agency, FIRST_COME);
    await admin.patch(`/shifts/${shift.id}`, {
      start: WEDNESDAY_START,
      end: '2027-01-13T17:00:00Z',
    });
    expect(await listNotificationTexts(worker, 'shifts_opened')).toEqual([
      'A shift you can work is on the board: Carer at Elm House, Wed 13 Jan, 09:00–17:00.',
    ]);
  });

  it("notifies again when an assignee's removal leaves a vacancy", async () => {
    const { agency, admin, worker } = await createFixture();
    const assignee = await agency.addMember();
    await claimShift(assignee, await createPublishedShift(agency, FIRST_COME));
    await admin.delete(`/members/${assignee.id}`);
    expect(await listNotificationTexts(worker, 'shifts_opened')).toHaveLength(
      2,
    );
  });

  it("opens a week's vacancies with one notification", async () => {
    const { agency, admin, worker } = await createFixture();
    const { shift } = await createAcceptedAssignment(
      agency,
      await agency.addMember(),
    );
    await createShift(agency);
    await createShift(agency, { start: WEDNESDAY_START });
    expect(
      (await admin.post(`/rotas/${shift.rotaId}/open`, FIRST_COME)).body,
    ).toMatchObject({ shiftCount: 2 });
    expect(await listNotificationTexts(worker, 'shifts_opened')).toEqual([
      '2 shifts you can work at Elm House are on the board, from 12 January 2027.',
    ]);
  });

  it('rejects a draft rota', async () => {
    const { agency, admin } = await createFixture();
    const shift = await createShift(agency);
    expect(
      (await admin.post(`/rotas/${shift.rotaId}/open`, FIRST_COME)).body,
    ).toMatchObject({ code: 'rota_not_published' });
  });

  it('hides an open shift of a draft rota from workers', async () => {
    const { agency, worker } = await createFixture();
    const shift = await createShift(agency, FIRST_COME);
    expect((await worker.call(openShiftEndpoints.list)).items).toEqual([]);
    expect(await listNotificationTexts(worker, 'shifts_opened')).toEqual([]);
    expect((await worker.post(`/shifts/${shift.id}/claim`)).status).toBe(404);
  });
});

describe('the list of open shifts', () => {
  it('includes the pay and the vacancy count', async () => {
    const { agency, worker } = await createFixture();
    const shift = await createPublishedShift(agency, {
      ...FIRST_COME,
      headcount: 3,
    });
    await claimShift(await agency.addMember(), shift);
    expect(await worker.call(openShiftEndpoints.list)).toMatchObject({
      total: 1,
      items: [
        {
          id: shift.id,
          rate: '12.00',
          unit: 'hour',
          pay: '96.00',
          vacancyCount: 2,
        },
      ],
    });
  });

  it('omits shifts that the viewer works, cannot work, or that are full', async () => {
    const { agency, worker } = await createFixture();
    await claimShift(
      worker,
      await createPublishedShift(agency, { ...FIRST_COME, headcount: 2 }),
    );
    await createShift(agency, {
      ...FIRST_COME,
      start: '2027-01-12T14:00:00.000Z',
    });
    await claimShift(
      await agency.addMember(),
      await createShift(agency, { ...FIRST_COME, start: WEDNESDAY_START }),
    );
    expect((await worker.call(openShiftEndpoints.list)).items).toEqual([]);
  });
});

describe('a first-come claim', () => {
  it('creates an accepted assignment and notifies the managers', async () => {
    const { agency, admin, worker } = await createFixture();
    const shift = await createPublishedShift(agency, FIRST_COME);
    expect(await worker.post(`/shifts/${shift.id}/claim`)).toMatchObject({
      status: 201,
      body: {
        shiftId: shift.id,
        memberId: worker.id,
        status: 'accepted',
        rateSnapshot: '12.00',
        unitSnapshot: 'hour',
      },
    });
    expect(await listNotificationTexts(admin, 'shift_claimed')).toEqual([
      'Ann Reid has taken Carer at Elm House, Tue 12 Jan, 09:00–17:00.',
    ]);
  });

  it("does not reveal the worker's own draft", async () => {
    const { agency, admin, worker } = await createFixture();
    const shift = await createShift(agency, { ...FIRST_COME, headcount: 2 });
    await assignMember(agency, shift, worker);
    // Publishing leaves the assignment of an ineligible worker as a draft.
    await admin.patch(`/members/${worker.id}`, { jobIds: [] });
    await publishRota(agency, shift.rotaId);
    expect((await worker.post(`/shifts/${shift.id}/claim`)).body).toMatchObject(
      {
        code: 'not_eligible',
        detail: 'You cannot take this shift from the board.',
      },
    );
  });

  it('is rejected once the shift is off the board', async () => {
    const { agency, admin, worker } = await createFixture();
    const shift = await createPublishedShift(agency, FIRST_COME);
    await admin.post(`/shifts/${shift.id}/open`, { open: 'no' });
    expect((await worker.post(`/shifts/${shift.id}/claim`)).body).toMatchObject(
      { code: 'shift_not_open' },
    );
  });

  it.each([
    ['start', { status: 201 }],
    ['end', { status: 409, body: { code: 'shift_ended' } }],
  ] as const)("at the shift's %s gives %j", async (boundary, expected) => {
    const { agency, worker } = await createFixture();
    const shift = await createPublishedShift(agency, FIRST_COME);
    await server.setTime(shift[boundary]);
    expect(await worker.post(`/shifts/${shift.id}/claim`)).toMatchObject(
      expected,
    );
  });

  it('books nobody when the seen terms are out of date', async () => {
    const { agency, admin, worker } = await createFixture();
    const { id, start, end } = await createPublishedShift(agency, FIRST_COME);
    await admin.patch(`/shifts/${id}`, { end: '2027-01-12T18:00:00Z' });
    const { body } = await worker.post(`/shifts/${id}/claim`, {
      seen: { start, end, rate: '12.00' },
    });
    expect(body).toMatchObject({
      code: 'terms_changed',
      terms: { end: '2027-01-12T18:00:00.000Z' },
    });
    expect(await listAcceptedMemberIds(agency, { id })).toEqual([]);
  });

  it('fills exactly 3 vacancies from 200 simultaneous claims', async () => {
    const agency = await createAgency(server);
    const workers = await addWorkers(agency, 200);
    const shift = await createPublishedShift(agency, {
      ...FIRST_COME,
      headcount: 3,
    });
    const responses = await Promise.all(
      workers.map((worker) => worker.post(`/shifts/${shift.id}/claim`)),
    );
    expect(responses.filter(({ status }) => status !== 201)).toMatchObject(
      Array(197).fill({ status: 409, body: { code: 'shift_full' } }),
    );
    expect(await listAcceptedMemberIds(agency, shift)).toHaveLength(3);
  });

  it("keeps two simultaneous claims within the worker's weekly cap", async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember({ maxWeeklyHours: 12 });
    const shifts = [
      await createPublishedShift(agency, FIRST_COME),
      await createShift(agency, { ...FIRST_COME, start: WEDNESDAY_START }),
    ];
    const responses = await Promise.all(
      shifts.map(({ id }) => worker.post(`/shifts/${id}/claim`)),
    );
    expect(responses.filter(({ status }) => status !== 201)).toMatchObject([
      { status: 409, body: { code: 'not_eligible', reasons: ['hours'] } },
    ]);
  });
});
