import { clientEndpoints } from '@rotaloom/core/contract/clients';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import { reportEndpoints } from '@rotaloom/core/contract/reports';
import { repricingEndpoints } from '@rotaloom/core/contract/repricing';
import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import {
  upliftEndpoints,
  type NewUplift,
} from '@rotaloom/core/contract/uplifts';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  createApprovedTimesheet,
  createClient,
  createTimesheet,
  PAST_WEEK,
} from '@rotaloom/test/pay';
import { createLocation } from '@rotaloom/test/people';
import {
  createAcceptedAssignment,
  createPublishedShift,
  createShift,
} from '@rotaloom/test/scheduling';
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

/** Doubles pay on Tuesdays, the weekday of the default shift and timesheet. */
function createUplift(fields: Partial<NewUplift> = {}) {
  return admin.call(upliftEndpoints.create, {
    body: { name: 'Tuesday', multiplier: '2', weekdays: [2], ...fields },
  });
}

function createChildJob() {
  return admin.call(jobEndpoints.create, {
    body: { name: 'Senior carer', code: 'SENIOR', parentId: agency.jobId },
  });
}

function getTimesheet({ id }: { id: string }) {
  return admin.call(timesheetEndpoints.get, { params: { id } });
}

describe('uplifts', () => {
  test("an uplift raises a shift's cost", async () => {
    await createUplift({ start: '15:00', end: '23:00' });
    expect((await createShift(agency)).cost).toBe('120.00');
  });

  test("an uplift follows the location's clock", async () => {
    const timeZone = 'Pacific/Auckland';
    const { id: locationId } = await createLocation(agency, { timeZone });
    await createUplift();
    // The default shift is Tuesday 22:00 to Wednesday 06:00 there.
    expect((await createShift(agency, { locationId, timeZone })).cost).toBe(
      '120.00',
    );
  });

  test("an uplift for a job covers the job's descendants", async () => {
    await createUplift({ jobId: agency.jobId });
    expect(
      (await createShift(agency, { jobId: (await createChildJob()).id })).cost,
    ).toBe('192.00');
  });

  test('an uplift for a job leaves its ancestors alone', async () => {
    await createUplift({ jobId: (await createChildJob()).id });
    expect((await createShift(agency)).cost).toBe('96.00');
  });

  test("an uplift for a client covers only that client's locations", async () => {
    await createUplift({ clientId: (await createClient(agency)).id });
    expect((await createShift(agency)).cost).toBe('192.00');
    expect(
      (
        await createShift(agency, {
          locationId: (await createLocation(agency)).id,
        })
      ).cost,
    ).toBe('96.00');
  });

  test('an accepted shift keeps an uplift that is later deleted', async () => {
    const uplift = await createUplift();
    const timesheet = await createTimesheet(agency, worker);
    await admin.call(upliftEndpoints.delete, { params: uplift });
    expect((await getTimesheet(timesheet)).pay).toBe('192.00');
  });

  test('an uplift needs a weekday or a date', async () => {
    const { body } = await admin.post('/uplifts', {
      name: 'Never',
      multiplier: '2',
    });
    expect(body).toMatchObject({
      status: 400,
      errors: { weekdays: 'Choose at least one day or date' },
    });
  });

  test('an edit cannot leave a start without an end', async () => {
    const { id } = await createUplift({ start: '22:00', end: '06:00' });
    expect((await admin.patch(`/uplifts/${id}`, { end: null })).status).toBe(
      400,
    );
  });
});

describe('clients', () => {
  test('a charge rate is inherited down the job tree', async () => {
    await createClient(agency);
    const timesheet = await createTimesheet(agency, worker, {
      jobId: (await createChildJob()).id,
    });
    expect(timesheet).toMatchObject({
      pay: '96.00',
      charge: '160.00',
      margin: '64.00',
    });
  });

  test('an accepted shift keeps its charge rate', async () => {
    const client = await createClient(agency);
    const timesheet = await createTimesheet(agency, worker);
    await admin.call(clientEndpoints.setChargeRate, {
      params: client,
      body: { jobId: agency.jobId, rate: '25.00' },
    });
    expect((await getTimesheet(timesheet)).charge).toBe('160.00');
  });

  test.each([
    [false, '160.00'],
    [true, '320.00'],
  ])(
    'an uplift with chargeable %s makes the charge %s',
    async (chargeable, expected) => {
      await createClient(agency);
      await createUplift({ chargeable });
      expect((await createTimesheet(agency, worker)).charge).toBe(expected);
    },
  );

  test('a repeated name is rejected', async () => {
    await createClient(agency);
    expect(
      (await admin.post('/clients', { name: 'elm care group' })).body,
    ).toMatchObject({ code: 'client_name_taken' });
  });

  test('a client with accepted shifts cannot be deleted, even without locations', async () => {
    const { id } = await createClient(agency);
    await createTimesheet(agency, worker);
    await admin.patch(`/locations/${agency.locationId}`, { clientId: null });
    expect((await admin.delete(`/clients/${id}`)).body).toMatchObject({
      code: 'client_in_use',
    });
  });

  test('an unused client can be deleted', async () => {
    const { id } = await admin.call(clientEndpoints.create, {
      body: { name: 'Typo' },
    });
    expect((await admin.delete(`/clients/${id}`)).status).toBe(204);
  });

  test('a Manager lists only the clients of their locations', async () => {
    await createClient(agency);
    await createClient(agency, {
      name: 'Oak Homes',
      locationId: (await createLocation(agency)).id,
    });
    const manager = await agency.addMember({ role: 'manager' });
    expect((await manager.call(clientEndpoints.list)).items).toMatchObject([
      { name: 'Elm Care Group' },
    ]);
  });

  test('no response to a worker holds a charge or margin', async () => {
    await createClient(agency, { rate: '77.77' });
    const upcoming = await createAcceptedAssignment(agency, worker);
    const { id, shiftId, start, end } = await createTimesheet(agency, worker);
    const responses = [
      await worker.post(`/assignments/${id}/clock-in`, { at: start }),
      await worker.post(`/assignments/${id}/clock-out`, { at: end }),
      await worker.patch(`/timesheets/${id}`, { breakMinutes: 0 }),
      await worker.post(`/timesheets/${id}/query`, {
        reason: 'Is this right?',
      }),
      await worker.post('/swaps', { assignmentId: upcoming.id }),
    ];
    await admin.post(`/timesheets/${id}/approve`);
    await admin.post('/pay-runs', PAST_WEEK);
    await admin.post('/charge-runs', PAST_WEEK);
    for (const path of [
      '/assignments?when=upcoming',
      '/assignments?when=past',
      `/shifts/${shiftId}`,
      `/timesheets/${id}`,
      `/timesheets?weekStart=${PAST_WEEK.from}`,
      `/earnings?from=${PAST_WEEK.from}&to=${PAST_WEEK.to}`,
      '/swaps?view=mine',
      '/locations',
      '/notifications',
    ])
      responses.push(await worker.get(path));

    expect(responses.filter(({ status }) => status >= 400)).toEqual([]);
    // 622.16 is the charge for 8 hours, and 526.16 the margin.
    expect(JSON.stringify(responses)).not.toMatch(
      /charge|margin|77\.77|622\.16|526\.16/i,
    );
  });
});

describe('repricing', () => {
  function applyRepricing(scope = {}) {
    return admin.call(repricingEndpoints.apply, {
      body: { ...PAST_WEEK, ...scope, reason: 'Pay rise' },
    });
  }

  function raisePayRate() {
    return admin.patch(`/jobs/${agency.jobId}`, {
      payRate: '13.00',
      payUnit: 'hour',
    });
  }

  async function listPayNotifications() {
    const { items } = await worker.call(notificationEndpoints.list);
    return items
      .filter(({ kind }) => kind === 'pay_changed')
      .map(({ text }) => text);
  }

  test('a preview shows the difference and changes nothing', async () => {
    const timesheet = await createTimesheet(agency, worker);
    await raisePayRate();
    const preview = await admin.call(repricingEndpoints.preview, {
      query: PAST_WEEK,
    });
    expect(preview).toMatchObject({
      assignmentCount: 1,
      payBefore: '96.00',
      payAfter: '104.00',
    });
    expect((await getTimesheet(timesheet)).pay).toBe('96.00');
  });

  test('a forgotten bank holiday is applied', async () => {
    const timesheet = await createTimesheet(agency, worker);
    await createUplift({ weekdays: [], dates: [timesheet.date] });
    await applyRepricing();
    expect((await getTimesheet(timesheet)).pay).toBe('192.00');
  });

  test('a new uplift outside the planned times prices a later overrun', async () => {
    const timesheet = await createTimesheet(agency, worker);
    await createUplift({ start: '17:00', end: '22:00' });
    await applyRepricing();
    await admin.patch(`/timesheets/${timesheet.id}`, {
      end: '2026-12-29T18:00:00Z',
      reason: 'Stayed late',
    });
    expect((await getTimesheet(timesheet)).pay).toBe('120.00');
  });

  test('repricing twice changes nothing the second time', async () => {
    await createTimesheet(agency, worker);
    await createUplift();
    await createUplift({ name: 'Evening', start: '17:00', end: '22:00' });
    await applyRepricing();
    expect((await applyRepricing()).assignmentCount).toBe(0);
  });

  test('a worker is notified once, however many shifts change', async () => {
    await createTimesheet(agency, worker);
    await createTimesheet(agency, worker, {
      start: '2026-12-30T09:00:00.000Z',
    });
    await raisePayRate();
    await applyRepricing();
    expect(await listPayNotifications()).toEqual([
      'Your pay for 2 shifts has changed from £192.00 to £208.00. Reason: Pay rise',
    ]);
  });

  test('a worker is not notified when only the charge changes', async () => {
    await createTimesheet(agency, worker);
    await createClient(agency);
    expect((await applyRepricing()).assignmentCount).toBe(1);
    expect(await listPayNotifications()).toEqual([]);
  });

  test('paid hours keep their pay but take a missing charge rate', async () => {
    const timesheet = await createApprovedTimesheet(agency, worker);
    await admin.post('/pay-runs', PAST_WEEK);
    await raisePayRate();
    await createClient(agency);
    await applyRepricing();
    expect(await getTimesheet(timesheet)).toMatchObject({
      pay: '96.00',
      charge: '160.00',
    });
  });

  test('shifts outside the chosen job are left alone', async () => {
    await createTimesheet(agency, worker);
    await raisePayRate();
    expect(
      (await applyRepricing({ jobId: (await createChildJob()).id }))
        .assignmentCount,
    ).toBe(0);
  });

  test('a rate under the minimum wage is counted', async () => {
    await createTimesheet(agency, worker);
    await raisePayRate();
    await admin.patch('/organisation', { minimumWage: '13.50' });
    expect((await applyRepricing()).belowMinimumWageCount).toBe(1);
  });
});

describe('reports', () => {
  function getReport(member = admin) {
    return member.call(reportEndpoints.get, {
      query: { from: '2026-12-21', to: PAST_WEEK.to },
    });
  }

  test('worked hours are totalled by week, client and job', async () => {
    await createClient(agency);
    const { id } = await createTimesheet(agency, worker, { headcount: 2 });
    await worker.patch(`/timesheets/${id}`, { breakMinutes: 60 });
    const figures = {
      headcount: 2,
      filledCount: 1,
      paidMinutes: 420,
      cost: '84.00',
      charge: '140.00',
      margin: '56.00',
    };
    expect(await getReport()).toMatchObject({
      totals: figures,
      byWeek: [
        { key: '2026-12-21', cost: '0.00' },
        { key: PAST_WEEK.from, ...figures },
      ],
      byClient: [{ name: 'Elm Care Group', ...figures }],
      byJob: [{ name: 'Carer', ...figures }],
    });
  });

  test('draft rotas do not count toward the fill rate', async () => {
    await createShift(agency, {
      start: '2026-12-22T09:00:00.000Z',
      headcount: 5,
    });
    await createPublishedShift(agency, { start: '2026-12-29T09:00:00.000Z' });
    expect((await getReport()).totals.headcount).toBe(1);
  });

  test('a Manager sees nothing of another location', async () => {
    await createTimesheet(agency, worker);
    const manager = await agency.addMember({
      role: 'manager',
      locationIds: [(await createLocation(agency)).id],
    });
    expect((await getReport(manager)).totals).toMatchObject({
      headcount: 0,
      cost: '0.00',
    });
  });
});
