import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  createApprovedTimesheet,
  createTimesheet,
  PAST_WEEK,
} from '@rotaloom/test/pay';
import { createOfferedAssignment } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let admin: TestMember;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  admin = agency.admin;
  worker = await agency.addMember({ displayName: 'Ann Ash', payrollId: 'P1' });
});

/** A clock time on the day of the default timesheet, which is planned as 09:00–17:00. */
function toShiftInstant(clockTime: string): string {
  return `2026-12-29T${clockTime}:00.000Z`;
}

function sendClockEvent(
  id: string,
  direction: 'in' | 'out',
  clockTime: string,
  member = worker,
) {
  return member.post(`/assignments/${id}/clock-${direction}`, {
    at: toShiftInstant(clockTime),
  });
}

async function createClockedTimesheet(
  inTime: string,
  outTime: string,
  member = worker,
) {
  const timesheet = await createTimesheet(agency, member);
  await sendClockEvent(timesheet.id, 'in', inTime, member);
  await sendClockEvent(timesheet.id, 'out', outTime, member);
  return timesheet;
}

async function listWeek(member: TestMember) {
  const { items } = await member.call(timesheetEndpoints.list, {
    query: { weekStart: PAST_WEEK.from },
  });
  return items;
}

async function getLatestNotification(member: TestMember) {
  return (await member.call(notificationEndpoints.list)).items[0];
}

describe('the clock', () => {
  test('clocked times replace the plan and set the pay', async () => {
    const { id } = await createTimesheet(agency, worker, { breakMinutes: 30 });
    await sendClockEvent(id, 'in', '09:10');
    const response = await sendClockEvent(id, 'out', '17:00');
    expect(response).toMatchObject({
      status: 200,
      body: {
        assignmentId: id,
        source: 'clocked',
        paidMinutes: 440,
        pay: '88.00',
      },
    });
  });

  test.each([
    ['09:01', false],
    ['12:00', true],
  ])(
    'a 09:00 clock-in that arrives at %s keeps its time, with clockDelayed %s',
    async (arrivalTime, clockDelayed) => {
      const { id } = await createTimesheet(agency, worker);
      await server.setTime(toShiftInstant(arrivalTime));
      const { body } = await sendClockEvent(id, 'in', '09:00');
      expect(body).toMatchObject({
        clockedInAt: toShiftInstant('09:00'),
        clockDelayed,
      });
    },
  );

  test('a shift that has not started is listed only once it is clocked in', async () => {
    const { id } = await createTimesheet(agency, worker);
    await server.setTime(toShiftInstant('08:50'));
    expect(await listWeek(admin)).toEqual([]);
    await sendClockEvent(id, 'in', '08:50');
    expect(await listWeek(admin)).toMatchObject([
      { assignmentId: id, status: 'in_progress' },
    ]);
  });

  test('of simultaneous clock-ins only one succeeds', async () => {
    const { id } = await createTimesheet(agency, worker);
    const responses = await Promise.all(
      ['09:00', '09:01', '09:02'].map((time) => sendClockEvent(id, 'in', time)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 409, 409,
    ]);
  });

  test.each(['06:59', '17:00'])(
    'a clock-in at %s is outside the window',
    async (clockTime) => {
      const { id } = await createTimesheet(agency, worker);
      const { body } = await sendClockEvent(id, 'in', clockTime);
      expect(body).toMatchObject({ status: 409, code: 'outside_clock_window' });
    },
  );

  test('a time in the future is kept, marked and never matches the plan', async () => {
    const { id } = await createTimesheet(agency, worker);
    await server.setTime(toShiftInstant('09:00'));
    await sendClockEvent(id, 'in', '09:00');
    expect((await sendClockEvent(id, 'out', '17:00')).body).toMatchObject({
      clockedOutAt: toShiftInstant('17:00'),
      clockAhead: true,
      status: 'differing',
    });
  });

  test('a clock-in dated in the future does not prevent a cancellation', async () => {
    const { id, shiftId } = await createTimesheet(agency, worker);
    await server.setTime(toShiftInstant('01:00'));
    await sendClockEvent(id, 'in', '09:00');
    expect((await admin.post(`/shifts/${shiftId}/cancel`)).status).toBe(200);
  });

  test('approved hours dated in the future prevent a cancellation', async () => {
    const { id, shiftId } = await createTimesheet(agency, worker);
    await server.setTime(toShiftInstant('01:00'));
    await sendClockEvent(id, 'in', '09:00');
    await sendClockEvent(id, 'out', '17:00');
    await admin.post(`/timesheets/${id}/approve`);
    expect((await admin.post(`/shifts/${shiftId}/cancel`)).status).toBe(409);
  });

  test('hours that an early clock-in stretched past 24 are not approved', async () => {
    const { id } = await createTimesheet(agency, worker, {
      end: '2026-12-30T09:00:00.000Z',
    });
    await sendClockEvent(id, 'in', '08:00');
    expect((await admin.post(`/timesheets/${id}/approve`)).body).toMatchObject({
      code: 'hours_too_long',
    });
  });

  test('a clock-out before the clock-in is rejected', async () => {
    const { id } = await createTimesheet(agency, worker);
    await sendClockEvent(id, 'in', '09:00');
    expect((await sendClockEvent(id, 'out', '08:59')).status).toBe(400);
  });

  test('a clock-out needs a clock-in', async () => {
    const { id } = await createTimesheet(agency, worker);
    expect((await sendClockEvent(id, 'out', '17:00')).body).toMatchObject({
      code: 'not_clocked_in',
    });
  });

  test('an offer cannot be clocked in', async () => {
    const { id } = await createOfferedAssignment(agency, worker);
    expect(
      (await worker.post(`/assignments/${id}/clock-in`)).body,
    ).toMatchObject({ code: 'not_accepted' });
  });

  test('not even an Admin clocks in for someone else', async () => {
    const { id } = await createTimesheet(agency, worker);
    expect((await sendClockEvent(id, 'in', '09:00', admin)).status).toBe(403);
  });

  test("a late clock-out does not replace a manager's correction", async () => {
    const { id } = await createTimesheet(agency, worker);
    await sendClockEvent(id, 'in', '09:00');
    await admin.patch(`/timesheets/${id}`, {
      end: toShiftInstant('15:00'),
      reason: 'Left early',
    });
    const { body } = await sendClockEvent(id, 'out', '17:00');
    expect(body).toMatchObject({
      end: toShiftInstant('15:00'),
      clockedOutAt: toShiftInstant('17:00'),
    });
  });
});

describe('entering and correcting', () => {
  test('with no recorded times the timesheet holds the plan and says so', async () => {
    await createTimesheet(agency, worker);
    expect(await listWeek(admin)).toMatchObject([
      { source: 'planned', status: 'planned', pay: '96.00' },
    ]);
  });

  test('a worker enters their times afterwards', async () => {
    const { id } = await createTimesheet(agency, worker);
    const { body } = await worker.patch(`/timesheets/${id}`, {
      start: toShiftInstant('09:00'),
      end: toShiftInstant('18:00'),
      breakMinutes: 30,
    });
    expect(body).toMatchObject({
      source: 'entered',
      status: 'differing',
      pay: '102.00',
    });
  });

  test.each([
    ['end', { end: '2026-12-29T09:00:00Z' }],
    ['end', { end: '2026-12-30T09:01:00Z' }],
    ['start', { start: '2026-12-20T09:00:00Z' }],
    ['breakMinutes', { breakMinutes: 480 }],
  ])('%s gets an error for %o', async (field, changes) => {
    const { id } = await createTimesheet(agency, worker);
    const { body } = await worker.patch(`/timesheets/${id}`, changes);
    expect(body).toMatchObject({
      status: 400,
      errors: { [field]: expect.any(String) },
    });
  });

  test("a manager's correction needs a reason", async () => {
    const { id } = await createTimesheet(agency, worker);
    const { body } = await admin.patch(`/timesheets/${id}`, {
      breakMinutes: 30,
    });
    expect(body).toMatchObject({
      status: 400,
      errors: { reason: 'Give a reason' },
    });
  });

  test('the worker is notified of a correction', async () => {
    const { id } = await createTimesheet(agency, worker);
    await admin.patch(`/timesheets/${id}`, {
      breakMinutes: 30,
      reason: 'Took lunch',
    });
    expect((await getLatestNotification(worker))?.text).toBe(
      'Your hours at Elm House were corrected to Tue 29 Dec, 09:00–17:00 with a break of 30 minutes. Reason: Took lunch',
    );
  });

  test("a worker cannot overwrite a manager's correction", async () => {
    const { id } = await createTimesheet(agency, worker);
    await admin.patch(`/timesheets/${id}`, {
      breakMinutes: 30,
      reason: 'Took lunch',
    });
    const { body } = await worker.patch(`/timesheets/${id}`, {
      breakMinutes: 0,
    });
    expect(body).toMatchObject({ code: 'timesheet_corrected' });
  });

  test('a worker cannot change approved hours, even with a reason', async () => {
    const { id } = await createApprovedTimesheet(agency, worker);
    const { body } = await worker.patch(`/timesheets/${id}`, {
      end: toShiftInstant('19:00'),
      reason: 'Stayed',
    });
    expect(body).toMatchObject({ code: 'timesheet_approved' });
  });
});

describe('queries', () => {
  test("a query alerts the location's manager", async () => {
    const manager = await agency.addMember({ role: 'manager' });
    const { id } = await createApprovedTimesheet(agency, worker);
    await worker.post(`/timesheets/${id}/query`, { reason: 'I stayed late' });
    expect(await getLatestNotification(manager)).toMatchObject({
      kind: 'timesheet_queried',
      refId: id,
    });
  });

  test('approving closes a query with the reply', async () => {
    const { id } = await createTimesheet(agency, worker);
    await worker.post(`/timesheets/${id}/query`, { reason: 'I stayed late' });
    const { body } = await admin.post(`/timesheets/${id}/approve`, {
      reason: 'The home says 17:00',
    });
    expect(body).toMatchObject({
      status: 'approved',
      queryText: null,
      managerNote: 'The home says 17:00',
    });
  });
});

describe('approval', () => {
  function approveMatching(manager = admin) {
    return manager.call(timesheetEndpoints.approveMatching, {
      body: { weekStart: PAST_WEEK.from },
    });
  }

  test('an approval with other times corrects them first', async () => {
    const { id } = await createTimesheet(agency, worker);
    const { body } = await admin.post(`/timesheets/${id}/approve`, {
      start: toShiftInstant('09:00'),
      end: toShiftInstant('16:00'),
      breakMinutes: 30,
      reason: 'Left early',
    });
    expect(body).toMatchObject({
      status: 'approved',
      source: 'corrected',
      pay: '78.00',
    });
  });

  test('an approval with other times needs a reason', async () => {
    const { id } = await createTimesheet(agency, worker);
    const { body } = await admin.post(`/timesheets/${id}/approve`, {
      breakMinutes: 30,
    });
    expect(body).toMatchObject({ errors: { reason: 'Give a reason' } });
  });

  test('hours that changed after the manager saw them are not approved', async () => {
    const { id, start, end, breakMinutes } = await createTimesheet(
      agency,
      worker,
    );
    await worker.patch(`/timesheets/${id}`, { end: toShiftInstant('20:00') });
    const { body } = await admin.post(`/timesheets/${id}/approve`, {
      seen: { start, end, breakMinutes },
    });
    expect(body).toMatchObject({ code: 'hours_changed' });
  });

  test('a Manager cannot approve their own hours', async () => {
    const manager = await agency.addMember({ role: 'manager' });
    const { id } = await createTimesheet(agency, manager);
    expect(
      (await manager.post(`/timesheets/${id}/approve`)).body,
    ).toMatchObject({ code: 'own_approval' });
  });

  test('a Manager cannot correct their own approved hours', async () => {
    const manager = await agency.addMember({ role: 'manager' });
    const { id } = await createApprovedTimesheet(agency, manager);
    await manager.patch(`/timesheets/${id}`, {
      end: toShiftInstant('20:00'),
      reason: 'Stayed',
    });
    expect(await listWeek(admin)).toMatchObject([{ pay: '96.00' }]);
  });

  test("bulk approval skips a Manager's own hours", async () => {
    const manager = await agency.addMember({ role: 'manager' });
    const { id } = await createClockedTimesheet('09:00', '17:00', manager);
    expect(await approveMatching(manager)).toMatchObject({
      approvedCount: 0,
      skipped: [{ id }],
    });
  });

  test('hours that overlap approved hours are not approved', async () => {
    await createApprovedTimesheet(agency, worker);
    const { id } = await createTimesheet(agency, worker, {
      start: toShiftInstant('17:00'),
    });
    await worker.patch(`/timesheets/${id}`, { start: toShiftInstant('16:30') });
    expect((await admin.post(`/timesheets/${id}/approve`)).body).toMatchObject({
      code: 'hours_overlap',
    });
  });

  test('bulk approval skips hours that overlap approved hours', async () => {
    await createApprovedTimesheet(agency, worker, {
      start: toShiftInstant('17:00'),
    });
    const { id } = await createClockedTimesheet('09:00', '17:04');
    expect(await approveMatching()).toMatchObject({
      approvedCount: 0,
      skipped: [{ id }],
    });
  });

  test('approving planned times skips hours that the worker has changed', async () => {
    const { id } = await createTimesheet(agency, worker);
    await worker.patch(`/timesheets/${id}`, { end: toShiftInstant('20:00') });
    const { body } = await admin.post('/timesheets/approve-planned', {
      timesheetIds: [id],
    });
    expect(body).toMatchObject({ approvedCount: 0, skipped: [{ id }] });
  });

  test('hours that only touch approved hours are approved', async () => {
    await createApprovedTimesheet(agency, worker);
    const { status } = await createApprovedTimesheet(agency, worker, {
      start: toShiftInstant('17:00'),
    });
    expect(status).toBe('approved');
  });

  test.each([
    ['08:55', '17:05', 1],
    ['09:06', '17:00', 0],
  ])(
    'clocking %s–%s makes %i match the plan',
    async (inTime, outTime, approvedCount) => {
      await createClockedTimesheet(inTime, outTime);
      expect(await approveMatching()).toEqual({ approvedCount, skipped: [] });
    },
  );

  test('planned times never count as matching', async () => {
    await createTimesheet(agency, worker);
    expect((await approveMatching()).approvedCount).toBe(0);
  });

  test('a clock-in without a clock-out never counts as matching', async () => {
    const { id } = await createTimesheet(agency, worker);
    await sendClockEvent(id, 'in', '09:00');
    expect((await approveMatching()).approvedCount).toBe(0);
  });

  test('approving planned times takes only the listed timesheets', async () => {
    const listed = await createTimesheet(agency, worker);
    await createTimesheet(agency, worker, {
      start: '2026-12-30T09:00:00.000Z',
    });
    await admin.post('/timesheets/approve-planned', {
      timesheetIds: [listed.id],
    });
    expect(await listWeek(admin)).toMatchObject([
      { status: 'approved' },
      { status: 'planned' },
    ]);
  });
});

describe('the week', () => {
  test('a worker lists only their own timesheets', async () => {
    const own = await createTimesheet(agency, worker);
    await createTimesheet(agency, await agency.addMember());
    expect(await listWeek(worker)).toMatchObject([{ id: own.id }]);
  });

  test('the current list holds recent and upcoming shifts only', async () => {
    await createTimesheet(agency, worker);
    const recent = await createTimesheet(agency, worker, {
      start: '2027-01-03T09:00:00.000Z',
    });
    const upcoming = await createTimesheet(agency, worker, {
      start: '2027-01-12T09:00:00.000Z',
    });
    const { items } = await worker.call(timesheetEndpoints.listCurrent);
    expect(items.map(({ id }) => id)).toEqual([recent.id, upcoming.id]);
  });

  test('a Manager lists nothing of another location', async () => {
    await createTimesheet(agency, worker);
    const location = await admin.call(locationEndpoints.create, {
      body: { name: 'Oak Lodge' },
    });
    expect(
      await listWeek(
        await agency.addMember({ role: 'manager', locationIds: [location.id] }),
      ),
    ).toEqual([]);
  });

  test('a no-show leaves the list', async () => {
    const { id } = await createTimesheet(agency, worker);
    await admin.post(`/assignments/${id}/cancel`, { reason: 'Did not arrive' });
    expect(await listWeek(admin)).toEqual([]);
  });

  test('the totals compare planned with worked time', async () => {
    await createClockedTimesheet('09:00', '18:00');
    const { body } = await admin.get(
      `/timesheets/totals?weekStart=${PAST_WEEK.from}`,
    );
    expect(body).toEqual({
      plannedMinutes: 480,
      paidMinutes: 540,
      statuses: [{ status: 'differing', count: 1 }],
    });
  });
});
