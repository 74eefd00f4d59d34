import { timeOffEndpoints } from '@rotaloom/core/contract/timeOff';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { createLocation, listAuditEntries } from '@rotaloom/test/people';
import {
  assignMember,
  createAcceptedAssignment,
  createPublishedShift,
  createShift,
  getAssignment,
  getRota,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { approveTimeOff, createTimeOff } from '@rotaloom/test/timeOff';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let manager: TestMember;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager', displayName: 'Mo Khan' });
  worker = await agency.addMember({ displayName: 'Ann Reid' });
});

describe('requesting time off', () => {
  it('creates a pending request', async () => {
    const response = await worker.post('/time-off', {
      from: '2027-01-12',
      to: '2027-01-14',
      kind: 'holiday',
    });
    expect(response).toMatchObject({
      status: 201,
      body: {
        memberId: worker.id,
        status: 'pending',
        from: '2027-01-12',
        to: '2027-01-14',
      },
    });
  });

  it("notifies the member's manager", async () => {
    await createTimeOff(worker);
    expect(await listNotificationTexts(manager, 'time_off_requested')).toEqual([
      'Ann Reid asked for holiday on 12 January 2027.',
    ]);
  });

  it("sends a Manager's request to the Admins", async () => {
    await agency.addMember({ role: 'manager' });
    await createTimeOff(manager);
    expect(
      await listNotificationTexts(agency.admin, 'time_off_requested'),
    ).toHaveLength(1);
  });

  it.each([
    ['2027-01-11', 'The last day cannot be before the first'],
    ['2028-01-13', 'Choose at most 366 days'],
  ])('rejects a last day of %s', async (to, message) => {
    const response = await worker.post('/time-off', {
      from: '2027-01-12',
      to,
      kind: 'sick',
    });
    expect(response).toMatchObject({
      status: 400,
      body: { errors: { to: message } },
    });
  });

  it('rejects dates that an earlier request already covers', async () => {
    await createTimeOff(worker, { from: '2027-01-11', to: '2027-01-15' });
    await expect(createTimeOff(worker)).rejects.toThrow('time_off_exists');
  });

  it('leaves the member bookable while it is pending', async () => {
    await createTimeOff(worker);
    expect(
      await assignMember(agency, await createShift(agency), worker),
    ).toMatchObject({ status: 'draft' });
  });

  it("hides drafts from a worker's own conflicts", async () => {
    await assignMember(agency, await createShift(agency), worker);
    const response = await worker.get(
      `/members/${worker.id}/time-off-conflicts?from=2027-01-12&to=2027-01-12`,
    );
    expect(response.body).toEqual({ conflicts: [] });
  });

  it("does not show a worker a colleague's time off", async () => {
    const colleague = await agency.addMember();
    expect(
      (await colleague.get(`/time-off?memberId=${worker.id}`)).status,
    ).toBe(403);
  });
});

describe('approving time off', () => {
  it('lists the conflicting shifts beforehand', async () => {
    const { id } = await createAcceptedAssignment(agency, worker);
    await createTimeOff(worker);
    const { items } = await manager.call(timeOffEndpoints.list, {
      query: { view: 'approvals' },
    });
    expect(items).toMatchObject([
      {
        displayName: 'Ann Reid',
        conflicts: [{ assignmentId: id, locationName: 'Elm House' }],
      },
    ]);
  });

  it('makes the member ineligible', async () => {
    await approveTimeOff(manager, await createTimeOff(worker));
    const response = await manager.post('/assignments', {
      shiftId: (await createShift(agency)).id,
      memberId: worker.id,
    });
    expect(response.body).toMatchObject({
      code: 'not_eligible',
      reasons: ['time_off'],
    });
  });

  it.each([
    ['2027-01-11T16:00:00.000Z', 'accepted'],
    ['2027-01-11T22:00:00.000Z', 'cancelled'],
    ['2027-01-12T23:00:00.000Z', 'cancelled'],
    ['2027-01-13T00:00:00.000Z', 'accepted'],
  ])('for 12 January leaves 8 hours from %s %s', async (start, status) => {
    const assignment = await createAcceptedAssignment(agency, worker, {
      start,
    });
    await approveTimeOff(manager, await createTimeOff(worker));
    expect(await getAssignment(agency, assignment)).toMatchObject({ status });
  });

  it("reads the dates in the location's time zone", async () => {
    const timeZone = 'Pacific/Auckland';
    const { id: locationId } = await createLocation(agency, { timeZone });
    const member = await agency.addMember({ locationIds: [locationId] });
    const { id } = await createAcceptedAssignment(agency, member, {
      locationId,
      timeZone,
      start: '2027-01-11T12:00:00.000Z',
    });
    await createAcceptedAssignment(agency, member, {
      locationId,
      timeZone,
      start: '2027-01-12T12:00:00.000Z',
    });
    const { released } = await approveTimeOff(
      agency.admin,
      await createTimeOff(member),
    );
    expect(released).toMatchObject([{ assignmentId: id }]);
  });

  it('keeps a shift that has started', async () => {
    const assignment = await createAcceptedAssignment(agency, worker);
    await server.setTime('2027-01-12T10:00:00Z');
    await approveTimeOff(
      manager,
      await createTimeOff(worker, { kind: 'sick' }),
    );
    expect(await getAssignment(agency, assignment)).toMatchObject({
      status: 'accepted',
    });
  });

  it('notifies the member without counting drafts', async () => {
    await createAcceptedAssignment(agency, worker);
    await assignMember(
      agency,
      await createShift(agency, { start: '2027-01-19T09:00:00.000Z' }),
      worker,
    );
    await approveTimeOff(
      manager,
      await createTimeOff(worker, { to: '2027-01-19' }),
    );
    expect(await listNotificationTexts(worker, 'time_off_decided')).toEqual([
      'Mo Khan approved your holiday from 12 January 2027 to 19 January 2027. You have been taken off 1 shift.',
    ]);
  });

  it("alerts the location's manager when someone else approves", async () => {
    await createAcceptedAssignment(agency, worker);
    await approveTimeOff(agency.admin, await createTimeOff(worker));
    expect(await listNotificationTexts(manager, 'shift_declined')).toEqual([
      'Ann Reid has time off and can no longer work Carer at Elm House, Tue 12 Jan, 09:00–17:00.',
    ]);
  });

  it('leaves no active assignment when it races with an assign', async () => {
    const shift = await createPublishedShift(agency);
    const request = await createTimeOff(worker);
    await Promise.all([
      agency.admin.post('/assignments', {
        shiftId: shift.id,
        memberId: worker.id,
        accept: true,
      }),
      approveTimeOff(manager, request),
    ]);
    const { shifts } = await getRota(agency, shift.rotaId);
    expect(
      shifts[0]?.assignments.filter(({ status }) => status !== 'cancelled'),
    ).toEqual([]);
  });

  it("rejects approving one's own", async () => {
    const { id } = await createTimeOff(manager);
    expect(await manager.post(`/time-off/${id}/approve`)).toMatchObject({
      status: 403,
      body: { code: 'own_approval' },
    });
  });

  it('audits the only Admin approving their own', async () => {
    await approveTimeOff(agency.admin, await createTimeOff(agency.admin));
    expect(
      await listAuditEntries(server, agency, 'member.self_approved'),
    ).toHaveLength(1);
  });

  it('rejects a request that was cancelled', async () => {
    const { id } = await createTimeOff(worker);
    await worker.post(`/time-off/${id}/cancel`);
    expect(await manager.post(`/time-off/${id}/approve`)).toMatchObject({
      status: 409,
      body: { code: 'time_off_decided' },
    });
  });
});

describe('recording time off for another member', () => {
  it('approves it and releases their shifts at once', async () => {
    const { id } = await createAcceptedAssignment(agency, worker);
    expect(
      await createTimeOff(manager, { memberId: worker.id, kind: 'sick' }),
    ).toMatchObject({ status: 'approved', released: [{ assignmentId: id }] });
  });

  it('is forbidden to a worker', async () => {
    const colleague = await agency.addMember();
    await expect(
      createTimeOff(colleague, { memberId: worker.id }),
    ).rejects.toThrow('returned 403');
  });
});

describe('rejecting time off', () => {
  it('notifies the member when no reason is given', async () => {
    const { id } = await createTimeOff(worker);
    await manager.post(`/time-off/${id}/reject`);
    expect(await listNotificationTexts(worker, 'time_off_decided')).toEqual([
      'Mo Khan rejected your holiday on 12 January 2027.',
    ]);
  });

  it('sends the reason to the member', async () => {
    const { id } = await createTimeOff(worker);
    await manager.post(`/time-off/${id}/reject`, { reason: 'Too few staff' });
    expect(await listNotificationTexts(worker, 'time_off_decided')).toEqual([
      'Mo Khan rejected your holiday on 12 January 2027. Reason: Too few staff',
    ]);
  });
});

describe('cancelling approved time off', () => {
  it('makes the member bookable again', async () => {
    const { id } = await createTimeOff(manager, { memberId: worker.id });
    await worker.post(`/time-off/${id}/cancel`);
    expect(
      await assignMember(agency, await createShift(agency), worker),
    ).toMatchObject({ status: 'draft' });
  });

  it('needs a manager once it has begun', async () => {
    const { id } = await createTimeOff(manager, {
      memberId: worker.id,
      from: '2027-01-04',
    });
    expect((await worker.post(`/time-off/${id}/cancel`)).body).toMatchObject({
      code: 'time_off_started',
    });
    expect((await manager.post(`/time-off/${id}/cancel`)).body).toMatchObject({
      status: 'cancelled',
    });
  });
});

it('lists the approved time off of the team that is not over, soonest first', async () => {
  for (const from of ['2027-01-20', '2027-01-03', '2027-01-04'])
    await createTimeOff(manager, { memberId: worker.id, from });
  const { items } = await manager.call(timeOffEndpoints.list, {
    query: { view: 'team' },
  });
  expect(items.map(({ from }) => from)).toEqual(['2027-01-04', '2027-01-20']);
});
