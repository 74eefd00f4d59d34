import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { createJob, createLocation } from '@rotaloom/test/people';
import {
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  createPublishedShift,
  createRota,
  createShift,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember({ displayName: 'Wendy' });
});

const NEW_TIME = { start: '2027-01-12T10:00:00Z', end: '2027-01-12T19:00:00Z' };

function patchShift({ id }: { id: string }, changes: object) {
  return agency.admin.patch(`/shifts/${id}`, changes);
}

describe('creating a shift', () => {
  async function postShift(fields: object) {
    const { id: rotaId } = await createRota(agency);
    return agency.admin.post('/shifts', {
      rotaId,
      jobId: agency.jobId,
      start: '2027-01-12T09:00:00Z',
      end: '2027-01-12T17:00:00Z',
      headcount: 1,
      ...fields,
    });
  }

  test.each([
    ['2027-03-27T22:00:00Z', '2027-03-28T06:00:00+01:00', '84.00'],
    ['2027-10-30T22:00:00+01:00', '2027-10-31T06:00:00Z', '108.00'],
  ])('the night from %s to %s costs %s', async (start, end, cost) => {
    expect((await createShift(agency, { start, end })).cost).toBe(cost);
  });

  test('cost is rounded once for each person', async () => {
    const { id: jobId } = await createJob(agency, {
      payRate: '12.35',
      payUnit: 'hour',
    });
    expect(
      (await postShift({ jobId, end: '2027-01-12T16:30:00Z', headcount: 2 }))
        .body.cost,
    ).toBe('185.26');
  });

  test('an unpaid break costs nothing', async () => {
    expect((await postShift({ breakMinutes: 30 })).body.cost).toBe('90.00');
  });

  test('a job with no rate is rejected', async () => {
    expect(
      await postShift({ jobId: (await createJob(agency)).id }),
    ).toMatchObject({
      status: 409,
      body: { code: 'job_has_no_rate', detail: 'Job has no pay rate' },
    });
  });

  test.each([
    ['end', '2027-01-12T09:00:00Z', 'The end must be after the start'],
    ['end', '2027-01-13T09:01:00Z', 'A shift can last at most 24 hours'],
    ['breakMinutes', 480, 'The break must be shorter than the shift'],
    ['headcount', 51, 'Enter a number from 1 to 50'],
  ])('%s of %s is an error on its field', async (field, value, message) => {
    expect(await postShift({ [field]: value })).toMatchObject({
      status: 400,
      body: { errors: { [field]: message } },
    });
  });

  test("the date follows the location's zone", async () => {
    const timeZone = 'Pacific/Auckland';
    const { id: locationId } = await createLocation(agency, { timeZone });
    expect(
      (
        await createShift(agency, {
          locationId,
          timeZone,
          start: '2028-01-02T11:30:00Z',
        })
      ).date,
    ).toBe('2028-01-03');
  });
});

test("recent shift times are in the location's zone", async () => {
  const timeZone = 'Pacific/Auckland';
  const { id: locationId } = await createLocation(agency, { timeZone });
  await createShift(agency, {
    locationId,
    timeZone,
    start: '2028-01-02T11:30:00Z',
  });
  const { body } = await agency.admin.get(
    `/locations/${locationId}/recent-shift-times`,
  );
  expect(body.times).toMatchObject([{ start: '00:30' }]);
});

describe('editing a shift', () => {
  test('a new time returns an accepted assignment to offered', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker);
    expect((await patchShift(shift, NEW_TIME)).body.assignments).toMatchObject([
      { status: 'offered', rateSnapshot: null },
    ]);
  });

  test('without reconfirm a new time leaves it accepted', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker);
    expect(
      (await patchShift(shift, { ...NEW_TIME, reconfirm: false })).body,
    ).toMatchObject({ cost: '108.00', assignments: [{ status: 'accepted' }] });
  });

  test('a new job returns it to offered even without reconfirm', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker);
    const { id: jobId } = await createJob(agency, { parentId: agency.jobId });
    expect(
      (await patchShift(shift, { jobId, reconfirm: false })).body.assignments,
    ).toMatchObject([{ status: 'offered' }]);
  });

  test('the assignee is notified of the change', async () => {
    await patchShift(
      (await createAcceptedAssignment(agency, worker)).shift,
      NEW_TIME,
    );
    expect(await listNotificationTexts(worker, 'shift_changed')).toEqual([
      'Your shift as Carer at Elm House, Tue 12 Jan, 09:00–17:00 has changed: now Tue 12 Jan, 10:00–19:00. Please confirm it again.',
    ]);
  });

  test('the member of a draft is not notified', async () => {
    const shift = await createShift(agency);
    await assignMember(agency, shift, worker);
    await patchShift(shift, NEW_TIME);
    expect((await worker.get('/notifications')).body.items).toEqual([]);
  });

  test('an edit that would double-book is rejected, naming who', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker);
    await createAcceptedAssignment(agency, worker, {
      start: '2027-01-12T18:00:00Z',
    });
    expect((await patchShift(shift, NEW_TIME)).body).toMatchObject({
      code: 'not_eligible',
      detail: 'Wendy cannot work this shift. Booked 18:00–02:00 at Elm House.',
    });
  });

  test('a headcount below the assignees is rejected, naming them', async () => {
    const { shift } = await createOfferedAssignment(agency, worker, {
      headcount: 2,
    });
    await assignMember(
      agency,
      shift,
      await agency.addMember({ displayName: 'Bo' }),
    );
    expect((await patchShift(shift, { headcount: 1 })).body).toMatchObject({
      code: 'headcount_too_low',
      detail: expect.stringContaining('Bo and Wendy'),
    });
  });

  test('a save from a stale version overwrites nothing', async () => {
    const shift = await createShift(agency);
    await patchShift(shift, { notes: 'First', version: shift.version });
    expect(
      (await patchShift(shift, { notes: 'Second', version: shift.version }))
        .body.code,
    ).toBe('version_conflict');
    expect((await agency.admin.get(`/shifts/${shift.id}`)).body.notes).toBe(
      'First',
    );
  });

  test('the times cannot change once accepted work has started', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker);
    await server.setTime(shift.start);
    expect((await patchShift(shift, NEW_TIME)).body.code).toBe('shift_started');
  });
});

describe('cancelling a shift', () => {
  test('its assignees are released and notified', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker);
    expect(
      (await agency.admin.post(`/shifts/${shift.id}/cancel`)).body,
    ).toMatchObject({
      cancelled: true,
      assignments: [{ status: 'cancelled' }],
    });
    expect(await listNotificationTexts(worker, 'shift_cancelled')).toEqual([
      'Your shift has been cancelled: Carer at Elm House, Tue 12 Jan, 09:00–17:00.',
    ]);
  });

  test('it is rejected once accepted work has started', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker);
    await server.setTime(shift.start);
    expect(
      (await agency.admin.post(`/shifts/${shift.id}/cancel`)).body.code,
    ).toBe('shift_started');
  });
});

describe("a manager's view of a shift", () => {
  test('has the clock-in time of each assignee', async () => {
    const { id, shift } = await createAcceptedAssignment(agency, worker);
    await server.setTime('2027-01-12T09:07:00Z');
    await worker.post(`/assignments/${id}/clock-in`);
    expect((await agency.admin.get(`/shifts/${shift.id}`)).body).toMatchObject({
      assignments: [
        { clockedInAt: '2027-01-12T09:07:00.000Z', clockedOutAt: null },
      ],
    });
  });

  test.each([
    { isAtLocation: true, expectedPhone: '07700 900123' },
    { isAtLocation: false, expectedPhone: null },
  ])(
    'has phone $expectedPhone for an assignee with isAtLocation $isAtLocation',
    async ({ isAtLocation, expectedPhone }) => {
      const manager = await agency.addMember({ role: 'manager' });
      const { shift } = await createAcceptedAssignment(agency, worker);
      await agency.admin.patch(`/members/${worker.id}`, {
        phone: '07700 900123',
        locationIds: isAtLocation ? [agency.locationId] : [],
      });
      expect((await manager.get(`/shifts/${shift.id}`)).body).toMatchObject({
        assignments: [{ phone: expectedPhone }],
      });
    },
  );
});

describe("a worker's view of a shift", () => {
  test('it has their pay and only the names and jobs of colleagues', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker, {
      headcount: 2,
    });
    await assignMember(
      agency,
      shift,
      await agency.addMember({ displayName: 'Bo' }),
    );
    const { body } = await worker.get(`/shifts/${shift.id}`);
    expect([body.pay, body.cost, body.assignments]).toEqual([
      '96.00',
      undefined,
      undefined,
    ]);
    expect(body.colleagues).toEqual([{ displayName: 'Bo', jobName: 'Carer' }]);
  });

  test('a former assignee sees no colleagues', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();
    const { id, shift } = await createAcceptedAssignment(agency, worker);
    await agency.admin.post(`/assignments/${id}/cancel`);
    await assignMember(agency, shift, await agency.addMember());
    const { body } = await worker.get(`/shifts/${shift.id}`);
    expect(body.colleagues).toEqual([]);
  });

  test('a draft is not found', async () => {
    const shift = await createShift(agency, { open: 'first_come' });
    await assignMember(agency, shift, worker);
    expect((await worker.get(`/shifts/${shift.id}`)).status).toBe(404);
  });

  test.each([
    ['no', 404],
    ['first_come', 200],
  ] as const)(
    'an unassigned shift with open %s gives %i',
    async (open, status) => {
      const shift = await createPublishedShift(agency, { open });
      expect((await worker.get(`/shifts/${shift.id}`)).status).toBe(status);
    },
  );
});
